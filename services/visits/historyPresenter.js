import { listUnique } from '../../utils/collections';
import { formatMoney } from '../../utils/money';
import { formatCount, joinDetails } from '../../utils/text';
import { getEventName, getParkNames } from '../catalog/catalogService';
import { formatHolderNames } from '../passes/passPresenter';
import { PERK_ICONS } from '../perks/perkPresenter';
import { findPerk, getPerkTitle } from '../perks/perkService';
import {
  isRedemption,
  listVisitedParkIds,
  sumSavings,
} from '../records/activityService';
import { findOwningNight } from '../records/ledgerService';
import { getActivityHolderId, listGroupVisits } from './groupService';

const describeRedemption = (
  catalog,
  pass,
  { perkId, quantity, billCents },
) => ({
  icon: PERK_ICONS[findPerk(catalog, pass, perkId)?.category ?? 'other'],
  title: getPerkTitle(catalog, pass, perkId),
  details: [
    quantity > 1 ? `${quantity} uses` : 'Perk',
    billCents !== null && `${formatMoney(billCents)} bill`,
  ],
});

const describeNight = (catalog, ledger, night) => ({
  icon: 'moon',
  isNight: true,
  title: getEventName(catalog, night.eventId),
  details: [
    formatCount(
      ledger.stamps.filter(stamp => stamp.nightId === night.id).length,
      'house',
    ),
    night.state === 'finished' && 'Finished',
  ],
});

const describeVisits = (catalog, visits) => {
  const parkIds = listVisitedParkIds(visits);
  return {
    park: catalog.parks[parkIds[0]],
    title: getParkNames(catalog, parkIds) || 'Park visit',
    details: [visits.some(visit => visit.parkingUsed) && 'Parking'],
  };
};

const describeSubject = (catalog, ledger, activities) => {
  if (isRedemption(activities[0])) {
    return describeRedemption(catalog, ledger.pass, activities[0]);
  }
  const night = findOwningNight(ledger, activities[0].id);
  return night
    ? describeNight(catalog, ledger, night)
    : describeVisits(catalog, activities);
};

/** The names of those whose activities or nights these are, or '' with one person. */
export const formatActivityHolders = (context, activities) =>
  formatHolderNames(
    context,
    activities.map(activity => getActivityHolderId(context.ledgers, activity)),
  );

/** What ActivityRow shows for a group's visits or for one perk use. */
export const describeActivities = (context, activities, party = activities) => {
  const { catalog, ledgers } = context;
  const { details, ...subject } = describeSubject(
    catalog,
    ledgers[activities[0].passId],
    activities,
  );
  return {
    ...subject,
    date: activities[0].date,
    cents: sumSavings(activities),
    detail: joinDetails([formatActivityHolders(context, party), ...details]),
    note: joinDetails(listUnique(activities.map(activity => activity.note))),
  };
};

/** One pass's share of a day, with the names of everyone who was there. */
export const describeOwnVisit = (context, visit) =>
  describeActivities(context, [visit], listGroupVisits(context.ledgers, visit));

/** The screen that shows or edits `activity`, as the arguments of `navigate`. */
export const getActivityRoute = (ledgers, activity) => {
  const { id, passId } = activity;
  if (isRedemption(activity)) {
    return ['LogPerkUse', { passId, redemptionId: id }];
  }
  const night = findOwningNight(ledgers[passId], id);
  return night
    ? ['NightDetail', { passId, nightId: night.id }]
    : ['LogVisit', { passId, visitId: id }];
};
