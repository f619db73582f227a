// A tier's blockouts are edited as one list of dates for each rule, { parkIds?, until? }.
// The form's values are `blockoutsKnownThrough` and those lists, under their rule keys.
import {
  compareDates,
  isValidDate,
} from '../../functions/contract/calendarDates';
import { parseTime } from '../../functions/contract/timeParser';
import { groupBy } from '../../utils/collections';
import { formatTime } from '../../utils/dateFormats';
import { formatList } from '../../utils/text';
import { buildChange, validateChanges } from './changeService';
import { DATE_MESSAGE, TIME_MESSAGE } from './fieldKinds';

const getRuleKey = ({ parkIds, until }) =>
  JSON.stringify({ parkIds: parkIds && [...parkIds].sort(), until });

const ALL_DAY_RULE_KEY = getRuleKey({});

/** Returns { ruleKey } or { fieldErrors }. A rule for all of the tier's parks names none. */
export const parseRule = (tierParkIds, parkIds, untilText) => {
  const until = untilText.trim() === '' ? undefined : parseTime(untilText);
  if (parkIds.length === 0) {
    return { fieldErrors: { parkIds: 'Choose at least one park.' } };
  }
  if (until === null) {
    return { fieldErrors: { until: TIME_MESSAGE } };
  }
  return {
    ruleKey: getRuleKey({
      parkIds: parkIds.length < tierParkIds.length ? parkIds : undefined,
      until,
    }),
  };
};

export const getBlockoutCalendar = (index, tierId) =>
  index.blockoutCalendars.get(tierId) ?? { id: tierId, blockouts: [] };

export const describeRule = (index, ruleKey) => {
  const { parkIds, until } = JSON.parse(ruleKey);
  const parks = parkIds
    ? formatList(parkIds.map(id => index.parks.get(id).name))
    : 'all parks';
  // The hours come first, as a narrow picker truncates the end.
  return `${until ? `Until ${formatTime(until)}` : 'All day'}, ${parks}`;
};

export const createBlockoutValues = (index, tierId) => {
  const blockoutsByRule = groupBy(
    getBlockoutCalendar(index, tierId).blockouts,
    getRuleKey,
  );
  return {
    blockoutsKnownThrough: index.tiers.get(tierId).blockoutsKnownThrough ?? '',
    [ALL_DAY_RULE_KEY]: [],
    ...Object.fromEntries(
      [...blockoutsByRule].map(([ruleKey, blockouts]) => [
        ruleKey,
        blockouts.map(({ date }) => date).sort(),
      ]),
    ),
  };
};

/** The rule that the form opens on: the one with the most dates. */
export const chooseInitialRuleKey = datesByRule =>
  Object.keys(datesByRule).sort(
    (first, second) => datesByRule[second].length - datesByRule[first].length,
  )[0];

/** Returns { changes } or { fieldErrors }. */
export const buildBlockoutChanges = (
  index,
  tierId,
  { blockoutsKnownThrough, ...datesByRule },
) => {
  if (blockoutsKnownThrough && !isValidDate(blockoutsKnownThrough)) {
    return { fieldErrors: { blockoutsKnownThrough: DATE_MESSAGE } };
  }
  const tier = index.tiers.get(tierId);
  const blockouts = Object.entries(datesByRule)
    .flatMap(([ruleKey, dates]) =>
      dates.map(date => ({ date, ...JSON.parse(ruleKey) })),
    )
    .sort((first, second) => compareDates(first.date, second.date));
  const changes = [
    buildChange('blockoutCalendars', getBlockoutCalendar(index, tierId), {
      blockouts,
    }),
  ];
  const knownThrough = blockoutsKnownThrough || undefined;
  if (knownThrough !== tier.blockoutsKnownThrough) {
    changes.push(
      buildChange('tiers', tier, { blockoutsKnownThrough: knownThrough }),
    );
  }
  return validateChanges(index, changes);
};
