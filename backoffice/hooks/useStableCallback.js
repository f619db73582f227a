import { useCallback, useLayoutEffect, useRef } from 'react';

/** A function whose identity never changes, and that calls the latest `callback`. */
export const useStableCallback = callback => {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...values) => callbackRef.current(...values), []);
};
