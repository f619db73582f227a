import { useMemo } from 'react';

/** A copy of the JSON `value` that keeps its identity while its content is unchanged. */
export const useStableValue = value => {
  const json = JSON.stringify(value);
  return useMemo(() => JSON.parse(json), [json]);
};
