import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { waitForDelay } from '../utils/tasks';
import { useToast } from '../utils/useToast';
import { useAction } from './useAction';

// Long enough to look through History first.
const UNDO_DURATION_MS = 60000;

/** Stores a previewed file's records, then shows Home. With an `undoThunk`, the toast offers Undo. */
export const useFileCommit = () => {
  const navigation = useNavigation();
  const runAction = useAction();
  const showToast = useToast();
  const [isSaving, setIsSaving] = useState(false);

  const commitFile = async (thunk, successMessage, undoThunk) => {
    const action = undoThunk && {
      label: 'Undo',
      onPress: () => runAction(undoThunk),
    };
    setIsSaving(true);
    // Lets the spinner render before a large write blocks the thread.
    await waitForDelay(0);
    await runAction(thunk, () => {
      showToast({
        message: successMessage,
        action,
        durationMs: action && UNDO_DURATION_MS,
      });
      navigation.popTo('Tabs', { screen: 'Home' });
    });
    setIsSaving(false);
  };

  return { isSaving, commitFile };
};
