import { addDays, compareDates } from '../../functions/contract/calendarDates';
import { getParkDate, getParkTime } from '../../functions/contract/parkTime';
import { groupBy, listUnique, sumBy } from '../../utils/collections';
import {
  compareNames,
  getHouseName,
  resolveActiveRecords,
} from '../catalog/catalogService';
import { getAdmission } from '../parks/admissionService';
import { isWithinTerm } from '../records/ledgerService';

const NIGHT_END_TIME = '04:00';

export const getTonightDate = now =>
  getParkTime(now) < NIGHT_END_TIME
    ? addDays(getParkDate(now), -1)
    : getParkDate(now);

const getAverageRating = stamps => {
  const ratedStamps = stamps.filter(stamp => stamp.rating !== null);
  return ratedStamps.length === 0
    ? null
    : sumBy(ratedStamps, stamp => stamp.rating) / ratedStamps.length;
};

export const summarizeStamps = stamps => ({
  tally: stamps.length,
  averageLabel: getAverageRating(stamps)?.toFixed(1) ?? '—',
});

/** The event's houses, plus any stamped house that the catalog has since dropped. */
const listHouses = (catalog, eventId, stamps) =>
  listUnique([
    ...resolveActiveRecords(
      catalog.houses,
      catalog.events[eventId]?.houseIds,
    ).map(house => house.id),
    ...stamps.map(stamp => stamp.houseId),
  ]).map(id => ({ id, name: getHouseName(catalog, id) }));

/** Each house with its `stamp` of that night, where it has one. */
export const listNightHouses = (catalog, night, nightStamps) =>
  listHouses(catalog, night.eventId, nightStamps).map(house => ({
    ...house,
    stamp: nightStamps.find(stamp => stamp.houseId === house.id),
  }));

export const summarizeSeason = (catalog, { pass, nights, stamps }) => {
  const stampsByNight = groupBy(stamps, stamp => stamp.nightId);
  const stampsByHouse = groupBy(stamps, stamp => stamp.houseId);
  const houses = listHouses(catalog, pass.eventId, stamps);
  const getHouseRating = house =>
    getAverageRating(stampsByHouse.get(house.id)) ?? 0;
  return {
    ...summarizeStamps(stamps),
    nights: nights
      .map(night => ({
        ...night,
        ...summarizeStamps(stampsByNight.get(night.id) ?? []),
      }))
      .sort((first, second) => compareDates(second.date, first.date)),
    rankedHouses: houses
      .filter(house => stampsByHouse.has(house.id))
      .map(house => ({
        ...house,
        ...summarizeStamps(stampsByHouse.get(house.id)),
      }))
      .sort(
        (first, second) =>
          getHouseRating(second) - getHouseRating(first) ||
          second.tally - first.tally ||
          compareNames(first, second),
      ),
    unwalkedHouses: houses.filter(house => !stampsByHouse.has(house.id)),
  };
};

/** The event's dates: tonight, then earlier nights (latest first), then later ones. */
export const listNightOptions = (catalog, { pass, nights }, tonightDate) => {
  const { dates = [], parkIds = [] } = catalog.events[pass.eventId] ?? {};
  return [
    ...dates.filter(date => date <= tonightDate).reverse(),
    ...dates.filter(date => date > tonightDate),
  ].map(date => ({
    date,
    isTonight: date === tonightDate,
    isUpcoming: date > tonightDate,
    isWithinTerm: isWithinTerm(pass, date),
    isSkipped: parkIds.some(
      parkId => getAdmission(catalog, pass, parkId, date).status === 'blocked',
    ),
    loggedNightId: nights.find(night => night.date === date)?.id,
  }));
};

/** True for an event pass of `eventId` or, with no `eventId`, of any Halloween event. */
export const isCoveringPass = (catalog, pass, eventId) =>
  eventId
    ? pass.eventId === eventId
    : pass.kind === 'event' &&
      (catalog.events[pass.eventId]?.kind ?? 'halloween') === 'halloween';
