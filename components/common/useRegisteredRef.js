import { useEffect, useRef } from 'react';

/** Returns a ref whose node is in the Set `registry` while mounted. `registry` is optional. */
export const useRegisteredRef = registry => {
  const ref = useRef(null);

  useEffect(() => {
    const node = ref.current;
    registry?.add(node);
    return () => registry?.delete(node);
  }, [registry]);

  return ref;
};
