import { addDays } from '../../functions/contract/calendarDates';
import { buildParkDay, getFreshCrowd } from '../../functions/contract/parkDays';
import {
  getParkTime,
  toClosingMinutes,
  toMinutes,
} from '../../functions/contract/parkTime';
import { formatHours, formatTime } from '../../utils/dateFormats';
import { coversPark, listParks } from '../catalog/catalogService';
import { listAdmissionBadges, listAdmissions } from './admissionService';
import { listEventsOnDate } from './eventService';

export const FORECAST_DAY_COUNT = 14;

const CROWD_LABELS = { quiet: 'Quiet', normal: 'Normal', packed: 'Packed' };

/** Indexes park days by date, then by park id. */
export const indexParkDays = parkDays => {
  const index = {};
  parkDays.forEach(parkDay => {
    index[parkDay.date] ??= {};
    index[parkDay.date][parkDay.parkId] = parkDay;
  });
  return index;
};

export const listCoveredParks = (catalog, passes) =>
  listParks(catalog).filter(park =>
    passes.some(pass => coversPark(catalog, pass.tierId, park.id)),
  );

/** The server's record or, marked `isEstimate`, the park's usual hours. */
const getParkDay = (parkDays, park, date) =>
  parkDays[date]?.[park.id] ?? {
    ...buildParkDay(park, date),
    isEstimate: true,
  };

const describeHours = parkDay => {
  if (parkDay.closed) {
    return parkDay.isEstimate ? 'Usually closed' : 'Closed';
  }
  return parkDay.isEstimate
    ? `Usually ${formatHours(parkDay)}`
    : formatHours(parkDay);
};

export const getCrowdBadge = (parkDay, now) => {
  const crowd = getFreshCrowd(parkDay, now);
  if (crowd) {
    return {
      label: CROWD_LABELS[crowd],
      tone: crowd,
      icon: 'people',
      isFilled: true,
    };
  }
  return parkDay.closed
    ? null
    : { label: 'Crowd unavailable', tone: 'neutral', icon: 'people-outline' };
};

/** One park on one date, for the holder of `passes`. */
export const describeParkDay = ({ catalog, parkDays, passes }, park, date) => {
  const parkDay = getParkDay(parkDays, park, date);
  const admissions = parkDay.closed
    ? []
    : listAdmissions(catalog, passes, park.id, date);
  const earlyCloseBadges = parkDay.earlyClose
    ? [
        {
          label: `Closes early at ${formatTime(parkDay.close)}`,
          tone: 'warning',
          icon: 'alarm-outline',
        },
      ]
    : [];
  return {
    park,
    date,
    parkDay,
    hours: describeHours(parkDay),
    eventHours: listEventsOnDate(catalog, [park.id], date)
      .filter(event => event.open && event.close)
      .map(event => `${event.name}: ${formatHours(event)}`),
    badges: [...listAdmissionBadges(admissions), ...earlyCloseBadges],
    earlyCloseBadges,
    admitsAllPasses:
      admissions.length > 0 &&
      admissions.every(({ status }) => status === 'allowed'),
  };
};

export const listForecastDates = today =>
  Array.from({ length: FORECAST_DAY_COUNT }, (_, index) =>
    addDays(today, index + 1),
  );

/** True once today's `parkDay` has no open hours left. */
export const hasClosedForToday = ({ closed, open, close }, now) =>
  closed || toMinutes(getParkTime(now)) >= toClosingMinutes(open, close);
