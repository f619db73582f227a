import { findMaxBy } from '../../utils/collections';
import { formatDate, formatLongDate } from '../../utils/dateFormats';
import { formatCount, formatList, joinDetails } from '../../utils/text';
import { coversPark, getParkName } from '../catalog/catalogService';
import { isHousehold } from '../passes/holderService';
import { formatHolderNames } from '../passes/passPresenter';
import { FIRST_HOLDER } from '../records/defaultRecords';
import { listPasses } from '../records/ledgerService';
import { findObstacles, listEquivalentParks } from './dayFinderService';
import { listEventsOnDate } from './eventService';
import { describeParkDay } from './parkDayPresenter';

export const HORIZON_OPTIONS = [
  { value: 14, label: '2 weeks' },
  { value: 30, label: '1 month' },
  { value: 90, label: '3 months' },
  { value: 365, label: '1 year' },
];

export const describeCriteria = (context, { holderIds, parkIds, dayCount }) =>
  joinDetails([
    formatHolderNames(context, holderIds),
    parkIds.length === 1
      ? getParkName(context.catalog, parkIds[0])
      : formatCount(parkIds.length, 'park'),
    `Next ${HORIZON_OPTIONS.find(({ value }) => value === dayCount).label.replace(/^1 /, '')}`,
  ]);

export const describeFoundDay = (context, criteria, day) => {
  const { date, park, admissions } = day;
  const otherNames = formatList(
    listEquivalentParks(context, criteria, day).map(({ name }) => name),
  );
  const row = describeParkDay(context, park, date, admissions);
  const dayEventNames = listEventsOnDate(context.catalog, [park.id], date)
    .filter(event => !event.open)
    .map(event => event.name);
  return {
    ...row,
    details: [
      ...dayEventNames,
      ...row.details,
      otherNames && `Just as good: ${otherNames}`,
    ].filter(Boolean),
  };
};

const describeObstacle = (
  context,
  { parkIds },
  { holder, status, returnDate, isAlwaysRefused },
) => {
  const subject =
    isHousehold(context) && holder.name !== FIRST_HOLDER.name
      ? `${holder.name}’s pass`
      : 'Your pass';
  if (status === 'notCovered') {
    return `${subject} doesn’t cover ${isAlwaysRefused ? 'these parks' : 'the parks that the others get into'}.`;
  }
  if (status === 'blocked') {
    return returnDate
      ? `${subject} is blocked on these days until ${formatDate(returnDate)}.`
      : `${subject} is blocked on all of these days for the rest of its term.`;
  }
  if (returnDate) {
    return `${subject} isn’t valid until ${formatDate(returnDate)}.`;
  }
  const passes = listPasses(context.ledgers).filter(
    pass =>
      pass.holderId === holder.id &&
      parkIds.some(parkId => coversPark(context.catalog, pass.tierId, parkId)),
  );
  const expiryDate =
    findMaxBy(passes, pass => pass.expiryDate)?.expiryDate ?? context.today;
  return `${subject} isn’t valid after ${formatDate(expiryDate)}.`;
};

/** Sentences that say why no day matches `criteria`. */
export const explainNoDays = (context, criteria) => {
  if (criteria.parkIds.length === 0) {
    return ['Choose at least one park.'];
  }
  const { obstacles, nextDate } = findObstacles(context, criteria);
  return [
    ...obstacles.map(obstacle => describeObstacle(context, criteria, obstacle)),
    obstacles.length === 0 && 'These parks are closed on all of these days.',
    nextDate && `The first day that may work is ${formatLongDate(nextDate)}.`,
  ].filter(Boolean);
};
