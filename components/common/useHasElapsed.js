import { useEffect, useState } from 'react';

/** True once `delayMs` has passed since the component mounted or `resetKey` changed. */
export const useHasElapsed = (delayMs, resetKey = null) => {
  const [elapsed, setElapsed] = useState(null);

  useEffect(() => {
    const timer = setTimeout(() => setElapsed({ resetKey }), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs, resetKey]);

  return elapsed?.resetKey === resetKey;
};
