import { addDays, addMonths } from '../../functions/contract/calendarDates';
import { toTimestamp } from '../../functions/contract/parkTime';
import { findById, groupBy, sortBy } from '../../utils/collections';
import {
  getRenewalOfferDate,
  isMonthly,
  isRenewable,
} from '../passes/termService';
import { listExpiringAllowances } from '../perks/allowanceService';
import { listPerkExpiries } from '../perks/perkPresenter';
import { listOnDate } from '../records/activityService';
import { listPasses } from '../records/ledgerService';
import { isWithinTerm } from '../records/termRuleService';
import { listClosures } from './closureService';
import {
  describeClosure,
  describePerkExpiry,
  describeRenewal,
  getVisitReminderId,
  RECEIPT_ID_PREFIX,
} from './reminderPresenter';

// Android allows 50 pending notifications and iOS 64.
const MAX_PENDING_COUNT = 48;

const PERK_LEAD_DAYS = 3;
const PERK_HORIZON_DAYS = 366;
const REMINDER_TIME = '10:00';

const listPerkReminders = context => {
  const allowances = listExpiringAllowances(context, PERK_HORIZON_DAYS);
  const createReminders = (idPrefix, group, getFireDate) =>
    listPerkExpiries(group).map(expiry => ({
      id: `${idPrefix}:${expiry.endDate}`,
      ...describePerkExpiry(expiry),
      fireAt: toTimestamp(getFireDate(expiry.endDate), REMINDER_TIME),
    }));
  return [
    ...createReminders('perks', allowances, endDate =>
      addDays(endDate, -PERK_LEAD_DAYS),
    ),
    // Three days is too late to invite a guest.
    ...createReminders(
      'yearly-perks',
      allowances.filter(({ perk }) => perk.period === 'year'),
      endDate => addMonths(endDate, -1),
    ),
  ];
};

const listRenewalReminders = context => {
  const { ledgers, today } = context;
  const passes = listPasses(ledgers).filter(
    pass =>
      pass.expiryDate >= today &&
      !isMonthly(pass) &&
      isRenewable(ledgers, pass),
  );
  return [...groupBy(passes, pass => pass.expiryDate)].map(
    ([expiryDate, group]) => ({
      id: `renewal:${expiryDate}`,
      ...describeRenewal(context, group),
      fireAt: toTimestamp(getRenewalOfferDate(group[0]), REMINDER_TIME),
    }),
  );
};

/** The ids that the last visit reminder may have, for the passes that have not logged its day. */
export const listUnansweredReminderIds = (ledgers, date) =>
  Object.values(ledgers)
    .filter(
      ({ pass, visits }) =>
        date &&
        isWithinTerm(pass, date) &&
        listOnDate(visits, date).length === 0,
    )
    .map(({ pass }) => getVisitReminderId(pass.id, date));

/**
 * @typedef {object} NotificationSchedule
 * @property {Notification[]} pending To be scheduled, nearest first.
 * @property {Notification[]} due Those whose time has come and whose cause still holds. They may
 * stay on screen, or still be waiting on an inexact alarm.
 * @property {Notification[]} late The closures among `due` that became known after their time, to be shown now.
 * @property {string[]} keptIds Other notifications that may stay on screen.
 * @property {Object<string, number>} alertTimes The delivery log's `earlyCloseAlertTimes` afterwards.
 */

/** @returns {NotificationSchedule} */
export const buildNotificationSchedule = context => {
  const { catalog, ledgers, settings, deliveryLog, now } = context;
  const closures = settings.notifyEarlyClose ? listClosures(context) : [];
  const notifications = [
    ...(settings.notifyPerks ? listPerkReminders(context) : []),
    ...(settings.notifyRenewal ? listRenewalReminders(context) : []),
    ...closures.map(({ id, parkDay, fireAt }) => ({
      id,
      ...describeClosure(catalog, parkDay),
      fireAt,
    })),
  ];
  const pending = sortBy(
    notifications.filter(({ fireAt }) => fireAt > now),
    ({ fireAt }) => fireAt,
  ).slice(0, MAX_PENDING_COUNT);
  const hasAlerted = ({ id }) => deliveryLog.earlyCloseAlertTimes[id] <= now;
  const lateClosures = closures.filter(
    closure =>
      !hasAlerted(closure) && closure.fireAt <= now && now < closure.endAt,
  );
  return {
    pending,
    due: notifications.filter(({ fireAt }) => fireAt <= now),
    late: lateClosures.map(({ id }) => findById(notifications, id)),
    keptIds: [
      ...listPasses(ledgers).map(pass => RECEIPT_ID_PREFIX + pass.id),
      ...(settings.notifyOnProperty
        ? listUnansweredReminderIds(ledgers, deliveryLog.lastVisitReminderDate)
        : []),
    ],
    alertTimes: Object.fromEntries(
      closures
        .filter(
          closure =>
            hasAlerted(closure) ||
            lateClosures.includes(closure) ||
            findById(pending, closure.id),
        )
        .map(({ id, fireAt }) => [id, fireAt]),
    ),
  };
};
