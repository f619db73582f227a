import { groupBy } from '../../utils/collections';
import { formatTime } from '../../utils/dateFormats';
import { formatList, joinDetails } from '../../utils/text';
import {
  areBlockoutsKnown,
  coversPark,
  getParkName,
  listTierParks,
} from '../catalog/catalogService';
import { getPassName, isWithinTerm } from '../records/ledgerService';

const STATUS_BADGES = {
  notCovered: {
    label: 'Not covered',
    tone: 'neutral',
    icon: 'remove-circle-outline',
  },
  notValid: {
    label: 'Not valid on this date',
    tone: 'neutral',
    icon: 'remove-circle-outline',
  },
  blocked: { label: 'Blocked for your pass', tone: 'error', icon: 'ban' },
  delayed: { tone: 'warning', icon: 'time-outline' },
  unpublished: {
    label: 'Blockouts not published yet',
    tone: 'neutral',
    icon: 'help-circle-outline',
  },
  allowed: { label: 'Allowed', tone: 'success', icon: 'checkmark-circle' },
};

export const isValidOnDate = (catalog, pass, date) =>
  isWithinTerm(pass, date) &&
  (catalog.events[pass.eventId]?.dates.includes(date) ?? true);

/** The one answer for a pass, a park and a date: { status, until?, note? }. */
export const getAdmission = (catalog, pass, parkId, date) => {
  if (!coversPark(catalog, pass.tierId, parkId)) {
    return { status: 'notCovered' };
  }
  if (!isValidOnDate(catalog, pass, date)) {
    return { status: 'notValid' };
  }
  const tier = catalog.tiers[pass.tierId];
  const blockouts = (catalog.blockouts[tier.id]?.[date] ?? []).filter(
    ({ parkIds }) => !parkIds || parkIds.includes(parkId),
  );
  if (blockouts.some(({ until }) => !until)) {
    return { status: 'blocked' };
  }
  if (blockouts.length > 0) {
    return {
      status: 'delayed',
      until: blockouts
        .map(({ until }) => until)
        .sort()
        .at(-1),
    };
  }
  if (!areBlockoutsKnown(catalog, tier, date)) {
    return { status: 'unpublished' };
  }
  return { status: 'allowed', note: tier.entryNote };
};

export const isRestricted = ({ status }) =>
  status === 'blocked' || status === 'delayed';

export const getAdmissionBadge = ({ status, until, note }) => ({
  ...STATUS_BADGES[status],
  label: until
    ? `From ${formatTime(until)}`
    : joinDetails([STATUS_BADGES[status].label, note]),
});

/** The answers of the passes that cover the park. One that is not valid counts only where none is. */
export const listAdmissions = (catalog, passes, parkId, date) => {
  const admissions = passes
    .filter(pass => coversPark(catalog, pass.tierId, parkId))
    .map(pass => ({ pass, ...getAdmission(catalog, pass, parkId, date) }));
  const validAdmissions = admissions.filter(
    ({ status }) => status !== 'notValid',
  );
  return validAdmissions.length > 0 ? validAdmissions : admissions;
};

/** One badge where the passes agree; otherwise one for each answer, naming its passes. */
export const listAdmissionBadges = admissions => {
  const groups = [
    ...groupBy(admissions, admission => getAdmissionBadge(admission).label),
  ];
  return groups.map(([label, group]) => ({
    ...getAdmissionBadge(group[0]),
    label:
      groups.length === 1
        ? label
        : `${label}: ${formatList(group.map(({ pass }) => getPassName(pass)))}`,
  }));
};

export const describeRestriction = (catalog, pass, { parkIds, date }) => {
  if (isWithinTerm(pass, date) && !isValidOnDate(catalog, pass, date)) {
    return 'Not an event night';
  }
  const restrictions = parkIds
    .map(parkId => ({
      parkName: getParkName(catalog, parkId),
      ...getAdmission(catalog, pass, parkId, date),
    }))
    .filter(isRestricted)
    .map(({ parkName, until }) =>
      until ? `${parkName} until ${formatTime(until)}` : parkName,
    );
  return restrictions.length > 0
    ? `Blocked out at ${formatList(restrictions)} on this date`
    : null;
};

/** Log Visit's warnings: one sentence for each restriction, naming its passes. */
export const listAdmissionWarnings = (catalog, passes, day) =>
  [...groupBy(passes, pass => describeRestriction(catalog, pass, day))]
    .filter(([restriction]) => restriction)
    .map(
      ([restriction, group]) =>
        `${restriction} for ${formatList(group.map(getPassName))}.`,
    );

/** A badge for an annual pass's card on a day when it is blocked, or none. */
export const listBlockoutBadges = ({ catalog, today }, pass) => {
  const parks =
    pass.kind === 'annual' ? listTierParks(catalog, pass.tierId) : [];
  const blockedParks = parks.filter(
    park => getAdmission(catalog, pass, park.id, today).status === 'blocked',
  );
  const scope =
    blockedParks.length < parks.length
      ? ` at ${formatList(blockedParks.map(park => park.name))}`
      : '';
  return blockedParks.length > 0
    ? [{ ...STATUS_BADGES.blocked, label: `Blocked today${scope}` }]
    : [];
};
