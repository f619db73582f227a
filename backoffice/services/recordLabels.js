// How each type of record is named and summarized. Tiles follow this order.
import { buildParkDay } from '../../functions/contract/parkDays';
import { getParkTime } from '../../functions/contract/parkTime';
import {
  formatDate,
  formatDateRange,
  formatHours,
  formatShortWeekday,
  formatTime,
  formatTimestamp,
} from '../../utils/dateFormats';
import { formatMoney } from '../../utils/money';
import { formatCount, joinDetails } from '../../utils/text';
import { PERK_CATEGORY_LABELS } from './recordFields';

export const describeHours = parkDay =>
  parkDay.closed ? 'Closed all day' : formatHours(parkDay);

const describeBlockouts = ({ id, blockouts }, { index, today }) => {
  const { blockoutsKnownThrough } = index.tiers.get(id);
  const upcomingDates = new Set(
    blockouts.map(({ date }) => date).filter(date => date >= today),
  );
  return joinDetails([
    formatCount(upcomingDates.size, 'upcoming day'),
    blockoutsKnownThrough &&
      `Known through ${formatDate(blockoutsKnownThrough)}`,
  ]);
};

const describeValidity = ({ validFrom, validTo }) => {
  if (validFrom && validTo) {
    return formatDateRange(validFrom, validTo);
  }
  return validFrom
    ? `From ${formatDate(validFrom)}`
    : validTo && `Through ${formatDate(validTo)}`;
};

const getEventLastDate = ({ eventId }, index) =>
  index.events.get(eventId)?.dates.at(-1);

export const RECORD_LABELS = {
  resorts: {
    title: 'Resorts',
    noun: 'resort',
    icon: 'business-outline',
    describe: ({ id }, { index }) =>
      formatCount(
        [...index.parks.values()].filter(({ resortId }) => resortId === id)
          .length,
        'park',
      ),
  },
  parks: {
    title: 'Parks',
    noun: 'park',
    icon: 'map-outline',
    describe: park => `${formatMoney(park.gatePriceCents)} a day`,
  },
  tiers: {
    title: 'Tiers',
    noun: 'tier',
    icon: 'ticket-outline',
    getLastDate: getEventLastDate,
    describe: tier =>
      joinDetails([
        formatMoney(tier.listPriceCents),
        formatCount(tier.perkIds.length, 'perk'),
      ]),
  },
  perks: {
    title: 'Perks',
    noun: 'perk',
    icon: 'gift-outline',
    getLastDate: ({ validTo }) => validTo,
    describe: perk =>
      joinDetails([
        PERK_CATEGORY_LABELS[perk.category],
        formatMoney(perk.defaultSavingCents),
        perk.usesPerPeriod && formatCount(perk.usesPerPeriod, 'use'),
        describeValidity(perk),
      ]),
  },
  blockoutCalendars: {
    title: 'Blockouts',
    noun: 'calendar',
    icon: 'ban-outline',
    getName: ({ id }, index) => index.tiers.get(id).name,
    getLastDate: ({ id }, index) =>
      getEventLastDate(index.tiers.get(id), index),
    describe: describeBlockouts,
  },
  events: {
    title: 'Events',
    noun: 'event',
    icon: 'sparkles-outline',
    getLastDate: ({ dates }) => dates.at(-1),
    describe: ({ dates, provisional }) =>
      joinDetails([
        formatDateRange(dates[0], dates.at(-1)),
        provisional && 'To be confirmed',
      ]),
  },
  houses: {
    title: 'Houses',
    noun: 'house',
    icon: 'skull-outline',
    getLastDate: getEventLastDate,
    describe: ({ eventId }, { index }) => index.events.get(eventId).name,
  },
  hoursExceptions: {
    title: 'Park days',
    noun: 'park day',
    icon: 'time-outline',
    getName: ({ parkId, date }, index) =>
      joinDetails([
        `${formatShortWeekday(date)}, ${formatDate(date)}`,
        index.parks.get(parkId).name,
      ]),
    getLastDate: ({ date }) => date,
    describe: (exception, { index }) => {
      const parkDay = buildParkDay(
        index.parks.get(exception.parkId),
        exception.date,
        exception,
      );
      return joinDetails([
        describeHours(parkDay),
        parkDay.earlyClose && 'Closes early',
      ]);
    },
  },
};

export const getRecordName = (index, type, record) =>
  RECORD_LABELS[type].getName?.(record, index) ?? record.name ?? record.title;

export const describeLastChange = ({ changedBy, changedAt }) =>
  `Saved by ${changedBy}, ${formatTimestamp(changedAt)}, ${formatTime(getParkTime(Date.parse(changedAt)))}`;
