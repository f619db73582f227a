import {
  findById,
  groupBy,
  listUnique,
  upsertById,
} from '../../utils/collections';
import { getListName, isRedemption } from '../records/activityService';
import { revalueChangedDays } from './dayValueService';
import { getFirstVisitDate } from './parkingService';

/** Keeps `dates`, and the earliest other visit, which decides whether one of them is the first park day. */
const sliceForDates = (ledger, dates) => {
  const earliestOtherDate = getFirstVisitDate({
    ...ledger,
    visits: ledger.visits.filter(({ date }) => !dates.has(date)),
  });
  const isKept = ({ date }) => dates.has(date) || date === earliestOtherDate;
  return {
    ...ledger,
    visits: ledger.visits.filter(isKept),
    redemptions: ledger.redemptions.filter(isKept),
  };
};

const putDrafts = (ledger, drafts, savedActivities) => {
  const isKept = ({ id }) =>
    findById(drafts, id) || !findById(savedActivities, id);
  const putInList = (activities, listDrafts) =>
    listDrafts.reduce(upsertById, activities.filter(isKept));
  return {
    ...ledger,
    visits: putInList(
      ledger.visits,
      drafts.filter(draft => !isRedemption(draft)),
    ),
    redemptions: putInList(ledger.redemptions, drafts.filter(isRedemption)),
  };
};

/**
 * `drafts`, visits or perk uses, with the amounts that saving them in place of `savedActivities`
 * would give. It checks no rule, so a form can show amounts while it is incomplete.
 */
export const previewActivities = (
  { catalog, ledgers },
  drafts,
  savedActivities = [],
) => {
  const activities = [...drafts, ...savedActivities];
  const dates = new Set(activities.map(({ date }) => date));
  const draftsByPassId = groupBy(drafts, ({ passId }) => passId);
  const previousLedgers = { ...ledgers };
  const draftLedgers = { ...ledgers };
  listUnique(activities.map(({ passId }) => passId)).forEach(passId => {
    previousLedgers[passId] = sliceForDates(ledgers[passId], dates);
    draftLedgers[passId] = putDrafts(
      previousLedgers[passId],
      draftsByPassId.get(passId) ?? [],
      savedActivities,
    );
  });
  const revalued = revalueChangedDays(catalog, previousLedgers, draftLedgers);
  return drafts.map(draft =>
    findById(revalued[draft.passId][getListName(draft)], draft.id),
  );
};
