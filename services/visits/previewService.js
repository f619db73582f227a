import { findById, removeById, upsertById } from '../../utils/collections';
import { getListName } from '../records/activityService';
import { updateLedger } from '../records/ledgerService';
import { revalueChangedDays } from './dayValueService';

/**
 * `drafts`, visits or perk uses, with the amounts that saving them in place of `savedActivities`
 * would give. It checks no rule, so a form can show amounts while it is incomplete.
 */
export const previewActivities = (
  { catalog, ledgers },
  drafts,
  savedActivities = [],
) => {
  const changeList = (current, activity, getList) =>
    updateLedger(current, activity.passId, {
      [getListName(activity)]: getList(
        current[activity.passId][getListName(activity)],
      ),
    });
  const withoutDropped = savedActivities
    .filter(saved => findById(drafts, saved.id)?.passId !== saved.passId)
    .reduce(
      (current, saved) =>
        changeList(current, saved, list => removeById(list, saved.id)),
      ledgers,
    );
  const withDrafts = drafts.reduce(
    (current, draft) =>
      changeList(current, draft, list => upsertById(list, draft)),
    withoutDropped,
  );
  const revalued = revalueChangedDays(catalog, ledgers, withDrafts);
  return drafts.map(draft =>
    findById(revalued[draft.passId][getListName(draft)], draft.id),
  );
};
