import { isRedemption, listOnDate } from '../records/activityService';
import { listPasses } from '../records/ledgerService';
import { isWithinTerm } from '../records/termRuleService';

/** The visits that were saved together with `visit`, itself included, oldest pass first. */
export const listGroupVisits = (ledgers, { groupId, date }) =>
  listPasses(ledgers)
    .filter(pass => isWithinTerm(pass, date))
    .flatMap(pass =>
      listOnDate(ledgers[pass.id].visits, date).filter(
        visit => visit.groupId === groupId,
      ),
    );

export const getActivityHolderId = (ledgers, activity) =>
  ledgers[activity.passId].pass.holderId;

/** The redemptions that were saved with `visits`, from the day's form. */
export const listGroupRedemptions = (ledgers, visits) =>
  visits.flatMap(({ passId, date, groupId }) =>
    listOnDate(ledgers[passId].redemptions, date).filter(
      use => use.visitGroupId === groupId,
    ),
  );

/** `activity` with the rest of its day, which are deleted and undone as one. */
export const listGroupActivities = (ledgers, activity) => {
  if (isRedemption(activity)) {
    return [activity];
  }
  const visits = listGroupVisits(ledgers, activity);
  return [...visits, ...listGroupRedemptions(ledgers, visits)];
};
