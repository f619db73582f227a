import { useState } from 'react';
import { useSelector } from 'react-redux';
import ConfirmDialog from '../components/common/ConfirmDialog';
import EmptyState from '../components/common/EmptyState';
import LinkButton from '../components/common/LinkButton';
import PillButton from '../components/common/PillButton';
import ScreenFrame from '../components/common/ScreenFrame';
import ScrollBody from '../components/common/ScrollBody';
import { useAction } from '../hooks/useAction';
import { exportRawData, recoverFromDeviceBackup } from '../store/backupThunks';
import { saveTextFile, shareTextFile } from '../store/fileThunks';
import { selectHasFoundDeviceBackup } from '../store/selectors';
import { eraseStoredRecords, loadStore } from '../store/storageThunks';

const EXPLANATIONS = {
  unreadable: {
    icon: 'alert-circle-outline',
    title: 'Your passes couldn’t be opened',
    message:
      'Nothing has been changed or erased. Try again, or save a copy of the raw data to keep it safe.',
  },
  newer: {
    icon: 'arrow-up-circle-outline',
    title: 'Update Gateworth to continue',
    message:
      'Your passes were saved by a newer version of the app. They have been left exactly as they are.',
  },
};

const START_OVER_REQUEST = {
  title: 'Erase and start over?',
  message:
    'Check that the raw data file arrived. Restore backup can then bring back everything in it that isn’t damaged.',
  confirmLabel: 'Erase',
  createThunk: eraseStoredRecords,
};

const RESTORE_REQUEST = {
  title: 'Restore from the phone’s backup?',
  message:
    'The copy replaces the data that couldn’t be opened. To keep that too, save the raw data first.',
  confirmLabel: 'Restore',
  createThunk: recoverFromDeviceBackup,
};

const LoadFailureScreen = ({ loadStatus }) => {
  const runAction = useAction();
  const hasDeviceBackup = useSelector(selectHasFoundDeviceBackup);
  const [hasRawData, setHasRawData] = useState(false);
  const [request, setRequest] = useState(null);
  const isUnreadable = loadStatus === 'unreadable';

  const saveRawData = () =>
    runAction(
      exportRawData(saveTextFile),
      isSaved => isSaved && setHasRawData(true),
    );
  const sendRawData = () =>
    runAction(
      exportRawData(shareTextFile),
      outcome => outcome !== 'cancelled' && setHasRawData(true),
    );

  const confirmRequest = () => {
    setRequest(null);
    runAction(request.createThunk());
  };

  return (
    <ScreenFrame title="Gateworth">
      <ScrollBody>
        <EmptyState {...EXPLANATIONS[loadStatus]}>
          <PillButton label="Retry" onPress={() => runAction(loadStore())} />
          {hasDeviceBackup && isUnreadable && (
            <PillButton
              label="Restore my passes"
              variant="secondary"
              onPress={() => setRequest(RESTORE_REQUEST)}
            />
          )}
          <PillButton
            label="Save raw data"
            variant="secondary"
            onPress={saveRawData}
          />
          <LinkButton
            label="Send raw data to another app"
            isCentered
            onPress={sendRawData}
          />
          {hasRawData && isUnreadable && (
            <PillButton
              label="Start over"
              variant="danger"
              onPress={() => setRequest(START_OVER_REQUEST)}
            />
          )}
        </EmptyState>
      </ScrollBody>
      {request && (
        <ConfirmDialog
          {...request}
          onConfirm={confirmRequest}
          onCancel={() => setRequest(null)}
        />
      )}
    </ScreenFrame>
  );
};

export default LoadFailureScreen;
