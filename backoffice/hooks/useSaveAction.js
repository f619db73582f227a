import { useWorkspace } from './useWorkspace';

/** Returns `runSave(promise, successMessage)`, which shows progress and the outcome as toasts and returns whether it succeeded. */
export const useSaveAction = () => {
  const { showToast } = useWorkspace();
  return async (promise, successMessage) => {
    showToast({ message: 'Saving…' });
    try {
      await promise;
      showToast({ message: successMessage });
      return true;
    } catch (error) {
      showToast({ message: error.message, isError: true });
      return false;
    }
  };
};
