import { useCallback, useLayoutEffect, useRef } from 'react';

/** A function of constant identity that calls the latest `callback`, so that memoized children do not render again. */
export const useStableCallback = callback => {
  const latestCallback = useRef(callback);

  useLayoutEffect(() => {
    latestCallback.current = callback;
  });

  return useCallback(
    (...parameters) => latestCallback.current(...parameters),
    [],
  );
};
