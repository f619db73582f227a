import { groupBy, sumBy } from '../../utils/collections';
import { formatCount, formatList, joinDetails } from '../../utils/text';
import {
  getEventName,
  getParkName,
  getPerkTitle,
} from '../catalog/catalogService';
import { getPassName, getVisitSaving } from '../records/ledgerService';
import { findOwningNight } from './visitService';

/** An entry is a visit or a redemption. */
export const isRedemption = entry => 'perkId' in entry;

export const getEntrySaving = entry =>
  isRedemption(entry) ? entry.savingCents : getVisitSaving(entry);

/** One list of entries a date, oldest first. In each, visits come before perk uses. */
export const listEntriesByDate = ledgerList => {
  const entries = [].concat(
    ...ledgerList.map(ledger => ledger.visits),
    ...ledgerList.map(ledger => ledger.redemptions),
  );
  const entriesByDate = groupBy(entries, entry => entry.date);
  return [...entriesByDate.keys()].sort().map(date => entriesByDate.get(date));
};

/** One section a month, newest first. */
export const listHistorySections = ledgerList => {
  const daysByMonth = groupBy(listEntriesByDate(ledgerList), ([entry]) =>
    entry.date.slice(0, 7),
  );
  return [...daysByMonth].reverse().map(([month, days]) => {
    const entries = [].concat(...days).reverse();
    return {
      key: month,
      totalCents: sumBy(entries, getEntrySaving),
      data: entries,
    };
  });
};

/** What an entry's row shows. `kind` is 'visit', 'perk' or 'night'. */
export const describeEntry = ({ ledgers, catalog }, entry) => {
  const ledger = ledgers[entry.passId];
  const passName = getPassName(ledger.pass);
  const common = {
    date: entry.date,
    cents: getEntrySaving(entry),
    note: entry.note,
  };
  if (isRedemption(entry)) {
    return {
      ...common,
      kind: 'perk',
      title: getPerkTitle(catalog, entry.perkId),
      detail: joinDetails([passName, 'Perk']),
    };
  }
  const night = findOwningNight(ledger, entry.id);
  if (night) {
    const houseCount = ledger.stamps.filter(
      stamp => stamp.nightId === night.id,
    ).length;
    return {
      ...common,
      kind: 'night',
      title: getEventName(catalog, night.eventId),
      detail: joinDetails([
        passName,
        formatCount(houseCount, 'house'),
        night.state === 'finished' && 'Finished',
      ]),
    };
  }
  return {
    ...common,
    kind: 'visit',
    title:
      formatList(entry.parkIds.map(parkId => getParkName(catalog, parkId))) ||
      'Park visit',
    detail: joinDetails([passName, entry.parkingUsed && 'Parking']),
  };
};
