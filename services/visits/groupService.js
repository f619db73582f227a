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

/** `activity` with the rest of its group, which are shown, deleted and undone as one. */
export const listGroupActivities = (ledgers, activity) =>
  isRedemption(activity) ? [activity] : listGroupVisits(ledgers, activity);
