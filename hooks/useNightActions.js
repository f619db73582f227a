import { useMemo } from 'react';
import { toNightRef } from '../services/nights/nightService';
import {
  countHouseWalk,
  rateHouse,
  stampHouse,
  unstampHouse,
} from '../store/ledgerThunks';
import { useAction } from './useAction';
import { useAdapters } from './useAdapters';
import { useStableValue } from './useStableValue';

/** Night Detail's actions on a house, for the people whose `nights` these are. They are stable, so that a stamp redraws only its row. */
export const useNightActions = (nights, openOptions) => {
  const runAction = useAction();
  const { haptics } = useAdapters();
  const nightRefs = useStableValue(nights.map(toNightRef));

  return useMemo(() => {
    const runWithHaptic = thunk =>
      runAction(thunk, isWritten => isWritten && haptics.playImpact());
    return {
      openOptions,
      stampHouse: houseId => runWithHaptic(stampHouse({ nightRefs, houseId })),
      rateHouse: (houseId, rating) =>
        runWithHaptic(rateHouse({ nightRefs, houseId, rating })),
      countWalk: (houseId, step) =>
        runWithHaptic(countHouseWalk({ nightRefs, houseId, step })),
      unstampHouse: houseId => runAction(unstampHouse({ nightRefs, houseId })),
    };
  }, [haptics, nightRefs, openOptions, runAction]);
};
