import { useEffect, useRef } from 'react';

/**
 * While `isFrozen`, returns the last value from before. A form uses it so that,
 * during its exit transition, it does not warn of the record that it just saved.
 */
export const useFrozenValue = (value, isFrozen) => {
  const lastValue = useRef(value);

  useEffect(() => {
    if (!isFrozen) {
      lastValue.current = value;
    }
  });

  return isFrozen ? lastValue.current : value;
};
