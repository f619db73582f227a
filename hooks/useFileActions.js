import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { pickBackup, shareBackup } from '../store/backupThunks';
import { pickSpreadsheet, shareHistory } from '../store/spreadsheetThunks';
import { waitForDelay } from '../utils/tasks';
import { useAction } from './useAction';

/** The four file actions, each as { isBusy, onPress }. One runs at a time. */
export const useFileActions = () => {
  const navigation = useNavigation();
  const runAction = useAction();
  const [runningAction, setRunningAction] = useState(null);

  const createAction = (createThunk, previewScreen) => ({
    isBusy: runningAction?.createThunk === createThunk,
    onPress: async () => {
      if (runningAction) {
        return;
      }
      setRunningAction({ createThunk });
      // Lets the spinner render before a large file blocks the thread.
      await waitForDelay(0);
      await runAction(
        createThunk(),
        isPicked =>
          previewScreen && isPicked && navigation.navigate(previewScreen),
      );
      setRunningAction(null);
    },
  });

  return {
    backUp: createAction(shareBackup),
    restoreBackup: createAction(pickBackup, 'RestoreBackup'),
    exportHistory: createAction(shareHistory),
    importVisits: createAction(pickSpreadsheet, 'ImportVisits'),
  };
};
