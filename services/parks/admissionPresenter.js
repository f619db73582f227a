import { groupBy, sortBy } from '../../utils/collections';
import { formatTime } from '../../utils/dateFormats';
import { formatList, joinDetails } from '../../utils/text';
import { getParkName, listTierParks } from '../catalog/catalogService';
import { getTierIdOnDate } from '../passes/termService';
import { isWithinTerm } from '../records/termRuleService';
import {
  getAdmission,
  getAdmissionRank,
  isBlockedOut,
} from './admissionService';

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

const getAdmissionLabel = ({ status, until, note }) =>
  joinDetails([
    until ? `From ${formatTime(until)}` : STATUS_BADGES[status].label,
    note,
  ]);

/**
 * One badge for each answer among people's `admissions`, best first. It names its people unless
 * it is everyone's answer, or `isNamed` is set.
 */
export const listAdmissionBadges = (admissions, { isNamed } = {}) => {
  const groups = [
    ...groupBy(
      sortBy(admissions, admission => -getAdmissionRank(admission)),
      getAdmissionLabel,
    ),
  ];
  const hasNames = groups.length > 1 || isNamed;
  return groups.map(([label, group]) => ({
    ...STATUS_BADGES[group[0].status],
    hasNames,
    label: hasNames
      ? `${formatList(group.map(({ holder }) => holder.name))}: ${label}`
      : label,
  }));
};

/** What keeps the pass out of these parks on this date, or null. */
export const describeRestriction = (catalog, pass, { parkIds, date }) => {
  const admissions = parkIds.map(parkId => ({
    parkName: getParkName(catalog, parkId),
    ...getAdmission(catalog, pass, parkId, date),
  }));
  if (
    isWithinTerm(pass, date) &&
    admissions.some(({ status }) => status === 'notValid')
  ) {
    return 'Not an event night';
  }
  const restrictions = admissions
    .filter(isBlockedOut)
    .map(({ parkName, until }) =>
      until ? `${parkName} until ${formatTime(until)}` : parkName,
    );
  return restrictions.length > 0
    ? `Blocked out at ${formatList(restrictions)} on this date`
    : null;
};

/** A badge for an annual pass's card on a day when it is blocked, or none. */
export const listBlockoutBadges = ({ catalog, today }, pass) => {
  const parks =
    pass.kind === 'annual'
      ? listTierParks(catalog, getTierIdOnDate(pass, today))
      : [];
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
