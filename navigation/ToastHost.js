import { useCallback, useState } from 'react';
import Snackbar from '../components/common/Snackbar';
import { ToastContext } from '../context/ToastContext';

/** Shows one toast at a time, above the screens, so that it outlives a navigation. */
const ToastHost = ({ children }) => {
  const [toast, setToast] = useState(null);
  const showToast = useCallback(
    content =>
      setToast(previous => ({ ...content, id: (previous?.id ?? 0) + 1 })),
    [],
  );
  const dismissToast = useCallback(() => setToast(null), []);

  const runToastAction = () => {
    dismissToast();
    toast.action.onPress();
  };

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <Snackbar
          key={toast.id}
          message={toast.message}
          isError={toast.isError}
          action={
            toast.action && {
              label: toast.action.label,
              onPress: runToastAction,
            }
          }
          onDismiss={dismissToast}
        />
      )}
    </ToastContext>
  );
};

export default ToastHost;
