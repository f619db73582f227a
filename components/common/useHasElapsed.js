import { useEffect, useState } from 'react';

/** A control that appears under the finger ignores taps for this long. */
export const DOUBLE_TAP_MS = 400;

/** True once `delayMs` has passed since the component mounted or `resetKey` changed. */
export const useHasElapsed = (delayMs, resetKey = null) => {
  const [elapsed, setElapsed] = useState(null);

  useEffect(() => {
    const timer = setTimeout(() => setElapsed({ resetKey }), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs, resetKey]);

  return elapsed?.resetKey === resetKey;
};
