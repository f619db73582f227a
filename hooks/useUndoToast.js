import { useToast } from '../utils/useToast';
import { useAction } from './useAction';

/** Returns `showUndoToast(message, undoThunk)`. */
export const useUndoToast = () => {
  const runAction = useAction();
  const showToast = useToast();
  return (message, undoThunk) =>
    showToast({
      message,
      action: { label: 'Undo', onPress: () => runAction(undoThunk) },
    });
};
