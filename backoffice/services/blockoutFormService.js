// The blockout form edits one tier, and can repeat its strokes on others of the resort.
import {
  compareDates,
  isValidDate,
} from '../../functions/contract/calendarDates';
import { listUnique, subtractItems } from '../../utils/collections';
import { formatCount, joinDetails } from '../../utils/text';
import {
  buildRuleKey,
  createBlockoutValues,
  getBlockoutCalendar,
  listBlockoutFields,
} from './blockoutService';
import { buildChange, validateChanges } from './changeService';
import { DATE_MESSAGE } from './fieldKinds';
import { paintDates } from './paintService';

/**
 * @typedef {object} Stroke One day that the editor painted or cleared.
 * @property {string} ruleKey
 * @property {string} date
 * @property {boolean} isPainted
 */

/**
 * Adds the strokes of painting or clearing `dates`. Returning a day to how it is in
 * `baseDates` cancels its stroke, so that a corrected slip changes no other tier.
 */
export const addStrokes = (
  strokes,
  { ruleKey, dates, isPainted },
  baseDates,
) => {
  const replacedStrokes = strokes.filter(
    stroke => stroke.ruleKey === ruleKey && dates.includes(stroke.date),
  );
  const canceledDates = replacedStrokes
    .filter(
      stroke =>
        stroke.isPainted !== isPainted &&
        baseDates.includes(stroke.date) === isPainted,
    )
    .map(({ date }) => date);
  return [
    ...subtractItems(strokes, replacedStrokes),
    ...subtractItems(dates, canceledDates).map(date => ({
      ruleKey,
      date,
      isPainted,
    })),
  ];
};

/** The current tiers that share a park with `tier`, and are passes for the same event or for none. */
export const listRelatedTiers = (index, tier) =>
  [...index.tiers.values()].filter(
    other =>
      other.id !== tier.id &&
      !other.retired &&
      other.eventId === tier.eventId &&
      other.parkIds.some(id => tier.parkIds.includes(id)),
  );

/** The rule that blocks the same parks on `otherTier`, or null if it has none of them. */
const translateRuleKey = (ruleKey, tier, otherTier) => {
  const { parkIds = tier.parkIds, until } = JSON.parse(ruleKey);
  const sharedIds = parkIds.filter(id => otherTier.parkIds.includes(id));
  return sharedIds.length > 0
    ? buildRuleKey(otherTier.parkIds, sharedIds, until)
    : null;
};

/** The values of `otherTierId` after the `strokes`, and the draft's new known-through date. */
const repeatEdits = (index, draft, strokes, otherTierId) => {
  const values = createBlockoutValues(index, otherTierId);
  const tier = index.tiers.get(draft.recordId);
  for (const { ruleKey, date, isPainted } of strokes) {
    const key = translateRuleKey(ruleKey, tier, index.tiers.get(otherTierId));
    if (key) {
      values[key] = paintDates(values[key] ?? [], [date], isPainted);
    }
  }
  const { blockoutsKnownThrough } = draft.values;
  return blockoutsKnownThrough === draft.baseValues.blockoutsKnownThrough
    ? values
    : { ...values, blockoutsKnownThrough };
};

/** What saving would do to `otherTierId`: "Blocks 3 days · Clears 1 day" */
export const describeRepeatedEdits = (index, draft, strokes, otherTierId) => {
  const { blockoutsKnownThrough: knownBefore, ...before } =
    createBlockoutValues(index, otherTierId);
  const { blockoutsKnownThrough: knownAfter, ...after } = repeatEdits(
    index,
    draft,
    strokes,
    otherTierId,
  );
  const countExtraDates = (first, second) =>
    listUnique(
      Object.keys(first).flatMap(key =>
        subtractItems(first[key], second[key] ?? []),
      ),
    ).length;
  const addedCount = countExtraDates(after, before);
  const clearedCount = countExtraDates(before, after);
  return (
    joinDetails([
      addedCount > 0 && `Blocks ${formatCount(addedCount, 'day')}`,
      clearedCount > 0 && `Clears ${formatCount(clearedCount, 'day')}`,
      knownAfter !== knownBefore && 'Same “known through” date',
    ]) || 'No change yet'
  );
};

const listTierChanges = (
  index,
  tierId,
  { blockoutsKnownThrough, ...datesByRule },
) => {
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
  return changes;
};

/**
 * The draft's `recordId` is its tier's id. `strokes` are repeated on `otherTierIds`.
 * @returns {import('./draftService').FormModel}
 */
export const createBlockoutFormModel = ({
  strokes = [],
  otherTierIds = [],
} = {}) => ({
  errorFields: ['blockouts', 'blockoutsKnownThrough'],
  createValues: createBlockoutValues,
  listFields: listBlockoutFields,

  // The form edits both records, so the one saved last names the other editor.
  findRecord(index, { recordId }) {
    const tier = index.tiers.get(recordId);
    const calendar = index.blockoutCalendars.get(recordId);
    return calendar?.changedAt > tier?.changedAt ? calendar : tier;
  },

  buildChanges({ index }, draft) {
    const { blockoutsKnownThrough } = draft.values;
    if (blockoutsKnownThrough && !isValidDate(blockoutsKnownThrough)) {
      return { fieldErrors: { blockoutsKnownThrough: DATE_MESSAGE } };
    }
    return validateChanges(index, [
      ...listTierChanges(index, draft.recordId, draft.values),
      ...otherTierIds
        .filter(id => index.tiers.has(id))
        .flatMap(id =>
          listTierChanges(index, id, repeatEdits(index, draft, strokes, id)),
        ),
    ]);
  },
});
