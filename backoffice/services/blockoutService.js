// A tier's blockouts are edited as one list of dates for each rule, { parkIds?, until? }.
// The form's values are `blockoutsKnownThrough` and those lists, under their rule keys.
import { checkBlockoutEnd } from '../../functions/contract/plausibilityRules';
import { groupBy } from '../../utils/collections';
import { formatTime } from '../../utils/dateFormats';
import { formatList } from '../../utils/text';
import { readTypedTime } from './fieldKinds';

export const KNOWN_THROUGH_FIELD = {
  name: 'blockoutsKnownThrough',
  kind: 'date',
  label: 'Blockouts known through',
};

const getRuleKey = ({ parkIds, until }) =>
  JSON.stringify({ parkIds: parkIds && [...parkIds].sort(), until });

const ALL_DAY_RULE_KEY = getRuleKey({});

/** A rule for all of the tier's parks names none. */
export const buildRuleKey = (tierParkIds, parkIds, until) =>
  getRuleKey({
    parkIds: parkIds.length < tierParkIds.length ? parkIds : undefined,
    until,
  });

/** Returns { ruleKey } or { fieldErrors } for those of `tierParks` that `parkIds` lists. */
export const parseRule = (tierParks, parkIds, untilText) => {
  if (parkIds.length === 0) {
    return { fieldErrors: { parkIds: 'Choose at least one park.' } };
  }
  const { time: until, error } =
    untilText.trim() === '' ? {} : readTypedTime(untilText);
  const blockedParks = tierParks.filter(({ id }) => parkIds.includes(id));
  const untilError = until ? checkBlockoutEnd(blockedParks, until) : error;
  if (untilError) {
    return { fieldErrors: { until: untilError } };
  }
  const tierParkIds = tierParks.map(({ id }) => id);
  return { ruleKey: buildRuleKey(tierParkIds, parkIds, until) };
};

export const getBlockoutCalendar = (index, tierId) =>
  index.blockoutCalendars.get(tierId) ?? { id: tierId, blockouts: [] };

export const describeRule = (index, ruleKey) => {
  const { parkIds, until } = JSON.parse(ruleKey);
  const parks = parkIds
    ? formatList(parkIds.map(id => index.parks.get(id)?.name ?? 'another park'))
    : 'all parks';
  // The hours come first, as a narrow picker truncates the end.
  return `${until ? `Until ${formatTime(until)}` : 'All day'}, ${parks}`;
};

export const groupDatesByRule = blockouts =>
  Object.fromEntries(
    [...groupBy(blockouts, getRuleKey)].map(([ruleKey, ruleBlockouts]) => [
      ruleKey,
      ruleBlockouts.map(({ date }) => date).sort(),
    ]),
  );

export const createBlockoutValues = (index, tierId) => ({
  blockoutsKnownThrough: index.tiers.get(tierId).blockoutsKnownThrough ?? '',
  [ALL_DAY_RULE_KEY]: [],
  ...groupDatesByRule(getBlockoutCalendar(index, tierId).blockouts),
});

/** The fields of a blockout form's values, in the form of RECORD_FIELDS. */
export const listBlockoutFields = (
  index,
  { blockoutsKnownThrough, ...datesByRule },
) => [
  ...Object.keys(datesByRule).map(ruleKey => ({
    name: ruleKey,
    kind: 'dates',
    label: describeRule(index, ruleKey),
  })),
  KNOWN_THROUGH_FIELD,
];

/** The rule that the form opens on: the one with the most dates. */
export const chooseInitialRuleKey = datesByRule =>
  Object.keys(datesByRule).sort(
    (first, second) => datesByRule[second].length - datesByRule[first].length,
  )[0];
