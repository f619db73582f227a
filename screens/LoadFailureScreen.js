import { useState } from 'react';
import ConfirmDialog from '../components/common/ConfirmDialog';
import EmptyState from '../components/common/EmptyState';
import PillButton from '../components/common/PillButton';
import ScreenFrame from '../components/common/ScreenFrame';
import ScrollBody from '../components/common/ScrollBody';
import { useAction } from '../hooks/useAction';
import { shareRawData } from '../store/backupThunks';
import { eraseAllData, loadStore } from '../store/storageThunks';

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

const LoadFailureScreen = ({ loadStatus }) => {
  const runAction = useAction();
  const [hasSavedRawData, setHasSavedRawData] = useState(false);
  const [isConfirmingErase, setIsConfirmingErase] = useState(false);

  const confirmErase = () => {
    setIsConfirmingErase(false);
    runAction(eraseAllData());
  };

  return (
    <ScreenFrame title="Gateworth">
      <ScrollBody>
        <EmptyState {...EXPLANATIONS[loadStatus]}>
          <PillButton label="Retry" onPress={() => runAction(loadStore())} />
          <PillButton
            label="Save raw data"
            variant="secondary"
            onPress={() => runAction(shareRawData(), setHasSavedRawData)}
          />
          {hasSavedRawData && loadStatus === 'unreadable' && (
            <PillButton
              label="Start over"
              variant="danger"
              onPress={() => setIsConfirmingErase(true)}
            />
          )}
        </EmptyState>
      </ScrollBody>
      {isConfirmingErase && (
        <ConfirmDialog
          title="Erase and start over?"
          message="Check that the raw data file arrived. Restore backup can then bring back every pass in it that isn’t damaged."
          confirmLabel="Erase"
          onConfirm={confirmErase}
          onCancel={() => setIsConfirmingErase(false)}
        />
      )}
    </ScreenFrame>
  );
};

export default LoadFailureScreen;
