import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
  confirmBackupSent,
  pickBackup,
  saveBackup,
  shareBackup,
} from '../store/backupThunks';
import { openDeviceBackup } from '../store/deviceBackupThunks';
import { pickSpreadsheet, shareHistory } from '../store/spreadsheetThunks';
import { waitForDelay } from '../utils/tasks';
import { useToast } from '../utils/useToast';
import { useAction } from './useAction';

/** The file actions, each as { isBusy, onPress }. One runs at a time. */
export const useFileActions = () => {
  const navigation = useNavigation();
  const runAction = useAction();
  const showToast = useToast();
  const [runningAction, setRunningAction] = useState(null);

  const createAction = (createThunk, onDone) => ({
    isBusy: runningAction?.createThunk === createThunk,
    onPress: async () => {
      if (runningAction) {
        return;
      }
      setRunningAction({ createThunk });
      // Lets the spinner render before a large file blocks the thread.
      await waitForDelay(0);
      await runAction(createThunk(), onDone);
      setRunningAction(null);
    },
  });

  const createPreviewOpener = screenName => isPicked =>
    isPicked && navigation.navigate(screenName);

  const askIfSent = outcome =>
    outcome === 'unknown' &&
    showToast({
      message: 'Did you send the backup?',
      action: { label: 'Yes', onPress: () => runAction(confirmBackupSent()) },
    });

  return {
    backUp: createAction(
      saveBackup,
      isSaved => isSaved && showToast({ message: 'Backup saved' }),
    ),
    sendBackup: createAction(shareBackup, askIfSent),
    restoreBackup: createAction(
      pickBackup,
      createPreviewOpener('RestoreBackup'),
    ),
    restoreDeviceBackup: createAction(
      openDeviceBackup,
      createPreviewOpener('RestoreBackup'),
    ),
    exportHistory: createAction(shareHistory),
    importVisits: createAction(
      pickSpreadsheet,
      createPreviewOpener('ImportVisits'),
    ),
  };
};
