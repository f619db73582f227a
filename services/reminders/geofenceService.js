import { getParkTime, toMinutes } from '../../functions/contract/parkTime';
import { findMaxBy, sortBy } from '../../utils/collections';
import { listParks } from '../catalog/catalogService';
import {
  getAdmission,
  getAdmissionRank,
  mayEnter,
} from '../parks/admissionService';
import { listWritablePasses } from '../passes/subscriptionService';
import { listOnDate } from '../records/activityService';
import { isWithinTerm } from '../records/termRuleService';

const EARTH_RADIUS_M = 6371000;
const FIRST_REMINDER_TIME = '08:00';
const LAST_REMINDER_TIME = '23:00';
// A position this close to a park's center is inside that park.
const PARK_RADIUS_M = 500;
// Neighboring parks' centers can be closer together than a position is accurate.
const POSITION_TOLERANCE_M = 200;
// Guests arrive before an event opens.
const EVENT_ARRIVAL_MINUTES = 120;

const toRadians = degrees => (degrees * Math.PI) / 180;

// The equirectangular approximation is exact to a meter at a geofence's scale.
const getDistanceM = (position, { lat, lon }) =>
  EARTH_RADIUS_M *
  Math.hypot(
    toRadians(position.lat - lat),
    toRadians(position.lon - lon) * Math.cos(toRadians(lat)),
  );

/** The passes that a visit reminder could be for now. With none, the position need not be read. */
export const listRemindablePasses = context => {
  const { ledgers, settings, deliveryLog, today, now } = context;
  const time = getParkTime(now);
  const isReminderAllowed =
    settings.notifyOnProperty &&
    time >= FIRST_REMINDER_TIME &&
    time <= LAST_REMINDER_TIME &&
    deliveryLog.lastVisitReminderDate !== today &&
    !Object.values(ledgers).some(
      ({ visits }) => listOnDate(visits, today).length > 0,
    );
  return isReminderAllowed
    ? listWritablePasses(context).filter(pass => isWithinTerm(pass, today))
    : [];
};

/** The parks whose geofence holds `position`, as { park, distanceM }, nearest first. */
const listNearbyParks = (catalog, position) => {
  const nearbyParks = listParks(catalog).flatMap(park => {
    const geofence = park.geofence ?? catalog.resorts[park.resortId]?.geofence;
    const isInside =
      geofence && getDistanceM(position, geofence) <= geofence.radiusM;
    return isInside
      ? [{ park, distanceM: getDistanceM(position, park.position ?? geofence) }]
      : [];
  });
  return sortBy(nearbyParks, ({ distanceM }) => distanceM);
};

/** An event pass during its event, or else the annual pass with the best answer. */
const findPassForPark = ({ catalog, today, now }, passes, park) => {
  const getParkAdmission = pass => getAdmission(catalog, pass, park.id, today);
  const isEventOn = pass =>
    mayEnter(getParkAdmission(pass)) &&
    toMinutes(getParkTime(now)) >=
      toMinutes(catalog.events[pass.eventId].open ?? '00:00') -
        EVENT_ARRIVAL_MINUTES;
  const annualPasses = passes.filter(
    pass =>
      pass.kind === 'annual' && getParkAdmission(pass).status !== 'notCovered',
  );
  return (
    passes.find(pass => pass.kind === 'event' && isEventOn(pass)) ??
    findMaxBy(annualPasses, pass => getAdmissionRank(getParkAdmission(pass)))
  );
};

/** The nearest covered park, as { park, pass }. Undefined away from the resorts and inside a park that no pass covers. */
export const findVisitAtPosition = (context, position) => {
  const passes = listRemindablePasses(context);
  const candidates = listNearbyParks(context.catalog, position).map(nearby => ({
    ...nearby,
    pass: findPassForPark(context, passes, nearby.park),
  }));
  const [nearest] = candidates;
  const covered = candidates.find(({ pass }) => pass);
  const isInsideOtherPark =
    covered &&
    nearest.distanceM <= PARK_RADIUS_M &&
    covered.distanceM - nearest.distanceM > POSITION_TOLERANCE_M;
  return isInsideOtherPark ? undefined : covered;
};
