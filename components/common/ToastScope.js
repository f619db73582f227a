import { useContext } from 'react';
import { VisibleToastContext } from './ToastHost';

/** Hides the toast from a screen that is mounted but not `isFocused`. */
const ToastScope = ({ isFocused, children }) => {
  const toast = useContext(VisibleToastContext);
  return (
    <VisibleToastContext value={isFocused ? toast : null}>
      {children}
    </VisibleToastContext>
  );
};

export default ToastScope;
