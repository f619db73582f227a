import { isValidDate } from '../../functions/contract/calendarDates';
import { groupBy, listUnique, subtractItems } from '../../utils/collections';
import { formatNearbyDate, formatTime } from '../../utils/dateFormats';
import { joinDetails } from '../../utils/text';
import {
  getParkNames,
  listParks,
  resolveActiveRecords,
} from '../catalog/catalogService';
import {
  isBlockedOut,
  isRestricted,
  listHeldParks,
  listPartyAdmissions,
} from '../parks/admissionService';
import { resolveParkDay } from '../parks/parkDayService';
import { formatHolderNames } from '../passes/passPresenter';
import { listWritablePasses } from '../passes/subscriptionService';
import { createParkOption } from './visitPresenter';

/** The user's parks, or all parks where they have none, and any others in `chosenParkIds`. */
export const listPlannableParkOptions = (context, chosenParkIds) => {
  const { catalog } = context;
  const heldParks = listHeldParks(context);
  const parks = heldParks.length > 0 ? heldParks : listParks(catalog);
  return listUnique([...parks.map(park => park.id), ...chosenParkIds]).map(
    parkId => createParkOption(catalog, parkId),
  );
};

const describeRefusal = (context, park, refusals) => {
  const [refusal] = refusals;
  const names = formatHolderNames(
    context,
    refusals.map(({ holder }) => holder.id),
  );
  if (!isBlockedOut(refusal)) {
    return `No pass gets ${names || 'you'} into ${park.name} that day.`;
  }
  const end = refusal.until ? ` until ${formatTime(refusal.until)}` : '';
  return `Blocked for ${names || 'your pass'} at ${park.name}${end}.`;
};

/** Sentences on what is now in the way of the planned day: a closure, an early close or a pass. */
export const listPlannedVisitWarnings = (
  context,
  { date, parkIds, holderIds },
) => {
  const { catalog, parkDays } = context;
  if (!isValidDate(date)) {
    return [];
  }
  return resolveActiveRecords(catalog.parks, parkIds).flatMap(park => {
    const { closed, earlyClose, close } = resolveParkDay(parkDays, park, date);
    if (closed) {
      return [`${park.name} is closed that day.`];
    }
    const refusals = listPartyAdmissions(
      context,
      holderIds,
      park.id,
      date,
    ).filter(isRestricted);
    const refusalsByCause = groupBy(
      refusals,
      ({ status, until }) => `${status} ${until}`,
    );
    return [
      ...[...refusalsByCause.values()].map(group =>
        describeRefusal(context, park, group),
      ),
      ...(earlyClose
        ? [`${park.name} closes early, at ${formatTime(close)}.`]
        : []),
    ];
  });
};

const needsReservation = (context, { date, parkIds, holderIds }) =>
  parkIds.some(parkId =>
    listPartyAdmissions(context, holderIds, parkId, date).some(({ note }) =>
      /reservation/i.test(note),
    ),
  );

const describeLockedHolders = (context, holderIds) => {
  const names = formatHolderNames(
    context,
    subtractItems(
      holderIds,
      listWritablePasses(context).map(pass => pass.holderId),
    ),
  );
  return names && `Without Pro, it can’t be logged for ${names}.`;
};

export const describePlannedVisit = (context, plannedVisit) => {
  const { catalog, today } = context;
  const { date, parkIds, holderIds, hasReservation, note } = plannedVisit;
  const isPast = date < today;
  const reservationLabel = hasReservation
    ? 'Reservation made'
    : needsReservation(context, plannedVisit) && 'Reservation needed';
  return {
    plannedVisit,
    park: catalog.parks[parkIds[0]],
    title: `${date === today ? 'Today' : formatNearbyDate(date, today)}: ${getParkNames(catalog, parkIds)}`,
    detail: joinDetails([
      isPast ? 'Did you go?' : 'Planned',
      formatHolderNames(context, holderIds),
      !isPast && reservationLabel,
      note,
    ]),
    warning: [
      ...listPlannedVisitWarnings(context, plannedVisit),
      describeLockedHolders(context, holderIds),
    ]
      .filter(Boolean)
      .join(' '),
    isPast,
    isDue: date <= today,
  };
};
