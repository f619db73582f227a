import { getEventName } from '../services/catalog/catalogService';
import {
  listNightHouses,
  summarizeStamps,
} from '../services/nights/seasonService';
import { findById } from '../utils/collections';
import { usePassContext } from './usePassContext';

export const useNight = ({ passId, nightId }) => {
  const { catalog, ledger, lockReason } = usePassContext(passId);
  const night = findById(ledger.nights, nightId);
  const stamps = ledger.stamps.filter(stamp => stamp.nightId === nightId);
  return {
    night,
    lockReason,
    visit: findById(ledger.visits, night.visitId),
    eventName: getEventName(catalog, night.eventId),
    houses: listNightHouses(catalog, night, stamps),
    ...summarizeStamps(stamps),
  };
};
