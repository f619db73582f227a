import { createContext, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { ShowToastContext } from '../../utils/useToast';
import { IsDialogOpenContext } from './DialogHost';
import { FADE_DURATION_MS } from './FadeView';
import { useReducedMotion } from './useReducedMotion';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 8000;

export const VisibleToastContext = createContext(null);

/** Holds one toast at a time, so that it outlives a navigation. Snackbar displays it. */
const ToastHost = ({ children }) => {
  const fadeMs = useReducedMotion() ? 0 : FADE_DURATION_MS;
  const [toast, showToast] = useState(null);

  const isDialogOpen = useContext(IsDialogOpenContext);

  useEffect(() => {
    // The timer waits for a dialog to close, so that Undo outlasts a celebration.
    if (!toast || isDialogOpen) {
      return undefined;
    }
    if (toast.isClosing) {
      const timer = setTimeout(() => showToast(null), fadeMs);
      return () => clearTimeout(timer);
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const defaultDurationMs =
      toast.action || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(
      () => showToast({ ...toast, isClosing: true }),
      toast.durationMs ?? defaultDurationMs,
    );
    return () => clearTimeout(timer);
  }, [fadeMs, isDialogOpen, toast]);

  return (
    <ShowToastContext value={showToast}>
      <VisibleToastContext value={toast && { ...toast, fadeMs }}>
        {children}
      </VisibleToastContext>
    </ShowToastContext>
  );
};

export default ToastHost;
