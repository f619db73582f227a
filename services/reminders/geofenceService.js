import { getParkTime } from '../../functions/contract/parkTime';
import { getAdmission, isValidOnDate } from '../parks/admissionService';
import { listWritablePasses } from '../passes/subscriptionService';

const EARTH_RADIUS_M = 6371000;
const FIRST_REMINDER_TIME = '08:00';
const LAST_REMINDER_TIME = '23:00';

const toRadians = degrees => (degrees * Math.PI) / 180;

// The equirectangular approximation is exact to a meter at a geofence's scale.
const isInsideGeofence = (position, { lat, lon, radiusM }) =>
  EARTH_RADIUS_M *
    Math.hypot(
      toRadians(position.lat - lat),
      toRadians(position.lon - lon) * Math.cos(toRadians(lat)),
    ) <=
  radiusM;

/** The passes that a visit reminder could be for now. With none, the position need not be read. */
export const listRemindablePasses = context => {
  const { ledgers, catalog, settings, deliveryLog, today, now } = context;
  const time = getParkTime(now);
  const isReminderAllowed =
    settings.notifyOnProperty &&
    time >= FIRST_REMINDER_TIME &&
    time <= LAST_REMINDER_TIME &&
    deliveryLog.lastVisitReminderDate !== today &&
    !Object.values(ledgers).some(({ visits }) =>
      visits.some(visit => visit.date === today),
    );
  return isReminderAllowed
    ? listWritablePasses(context).filter(pass =>
        isValidOnDate(catalog, pass, today),
      )
    : [];
};

/** A pass of the resort at `position`, preferring one that gets into the park there today. */
export const findPassAtPosition = ({ catalog, today }, passes, position) => {
  const nearbyParks = Object.values(catalog.parks).filter(park => {
    const geofence = park.geofence ?? catalog.resorts[park.resortId]?.geofence;
    return geofence && isInsideGeofence(position, geofence);
  });
  return (
    passes.find(pass =>
      nearbyParks.some(
        park =>
          !['notCovered', 'blocked'].includes(
            getAdmission(catalog, pass, park.id, today).status,
          ),
      ),
    ) ??
    passes.find(pass =>
      nearbyParks.some(park => park.resortId === pass.resortId),
    )
  );
};
