import { addDays, MINUTE_MS } from '../../functions/contract/calendarDates';
import { toTimestamp } from '../../functions/contract/parkTime';
import { groupBy } from '../../utils/collections';
import {
  formatDate,
  formatTime,
  formatWeekdayDate,
} from '../../utils/dateFormats';
import { createLink } from '../../utils/links';
import { formatList } from '../../utils/text';
import { getParkName } from '../catalog/catalogService';
import { getAdmission } from '../parks/admissionService';
import { hasClosedForToday } from '../parks/parkDayService';
import { listWritablePasses } from '../passes/subscriptionService';
import { getRenewalOfferDate, isRenewable } from '../passes/termService';
import { listPerkExpiries } from '../perks/perkExpiryService';
import { getPassName, listPasses } from '../records/ledgerService';

// Android allows 50 pending notifications and iOS 64.
const MAX_PENDING_COUNT = 48;

const PERK_LEAD_DAYS = 3;
const PERK_HORIZON_DAYS = 366;
const DAYTIME = '10:00';
const MORNING_TIME = '08:00';

const listPerkReminders = context =>
  listPerkExpiries(context, addDays(context.today, PERK_HORIZON_DAYS)).map(
    ({ endDate, passId, title, detail }) => ({
      id: `perks:${endDate}`,
      title,
      body: `Still unused: ${detail}.`,
      link: createLink('pass', passId),
      fireAt: toTimestamp(addDays(endDate, -PERK_LEAD_DAYS), DAYTIME),
    }),
  );

const listRenewalReminders = context => {
  const renewablePasses = listWritablePasses(context).filter(
    pass =>
      pass.expiryDate >= context.today && isRenewable(context.ledgers, pass),
  );
  return [...groupBy(renewablePasses, pass => pass.expiryDate)].map(
    ([expiryDate, passes]) => ({
      id: `renewal:${expiryDate}`,
      title: 'Is it worth renewing?',
      body: `The term ends on ${formatDate(expiryDate)} for ${formatList(passes.map(getPassName))}.`,
      link: createLink('pass', passes[0].id),
      fireAt: toTimestamp(getRenewalOfferDate(passes[0]), DAYTIME),
    }),
  );
};

/** An early close matters to an annual pass that covers the park on that date. */
export const isEarlyCloseRelevant = (
  { ledgers, catalog, today },
  { parkId, date },
) =>
  date >= today &&
  listPasses(ledgers).some(
    pass =>
      pass.kind === 'annual' &&
      !['notCovered', 'notValid'].includes(
        getAdmission(catalog, pass, parkId, date).status,
      ),
  );

export const createEarlyCloseAlert = (catalog, { parkId, date, close }) => ({
  id: `early-close:${parkId}:${date}`,
  title: `${getParkName(catalog, parkId)} closes early`,
  body: `It closes at ${formatTime(close)} on ${formatWeekdayDate(date)}.`,
  link: createLink('park', parkId),
});

const parseAlertId = alertId => {
  const [kind, parkId, date] = alertId.split(':');
  return { kind, parkId, date };
};

export const wasAlertDelivered = ({ deliveryLog, now }, alertId) =>
  deliveryLog.earlyCloseAlertTimes[alertId] <= now;

// An early close that becomes known after the morning is announced at once, while the park is open.
const chooseAlertTime = ({ now }, parkDay) => {
  const morning = toTimestamp(parkDay.date, MORNING_TIME);
  return morning > now || hasClosedForToday(parkDay, now)
    ? morning
    : now + MINUTE_MS;
};

const listEarlyCloseAlerts = context =>
  Object.values(context.parkDays)
    .flatMap(Object.values)
    .filter(
      parkDay => parkDay.earlyClose && isEarlyCloseRelevant(context, parkDay),
    )
    .map(parkDay => {
      const alert = createEarlyCloseAlert(context.catalog, parkDay);
      return {
        ...alert,
        fireAt:
          context.deliveryLog.earlyCloseAlertTimes[alert.id] ??
          chooseAlertTime(context, parkDay),
      };
    });

// A pushed alert can arrive before the cached park days know of its early close.
const listDeliveredAlertIds = context =>
  Object.keys(context.deliveryLog.earlyCloseAlertTimes).filter(
    alertId =>
      wasAlertDelivered(context, alertId) &&
      isEarlyCloseRelevant(context, parseAlertId(alertId)),
  );

/** The delivery log's early-close times once `pending` is scheduled. Past dates are dropped. */
export const getAlertTimes = (context, pending) =>
  Object.fromEntries([
    ...Object.entries(context.deliveryLog.earlyCloseAlertTimes).filter(
      ([alertId]) =>
        wasAlertDelivered(context, alertId) &&
        parseAlertId(alertId).date >= context.today,
    ),
    ...pending
      .filter(({ id }) => parseAlertId(id).kind === 'early-close')
      .map(({ id, fireAt }) => [id, fireAt]),
  ]);

export const createVisitReminder = (catalog, pass, date) => ({
  id: `visit:${pass.id}:${date}`,
  title: "Log today's visit?",
  body: `It looks like you’re at ${catalog.resorts[pass.resortId]?.name ?? 'the parks'}.`,
  link: createLink('pass', pass.id, 'visit', date),
});

const listUnansweredVisitReminderIds = context => {
  const date = context.deliveryLog.lastVisitReminderDate;
  return listWritablePasses(context)
    .filter(
      pass =>
        date &&
        !context.ledgers[pass.id].visits.some(visit => visit.date === date),
    )
    .map(pass => createVisitReminder(context.catalog, pass, date).id);
};

/**
 * `pending` are the notifications that should be scheduled, nearest first.
 * `dueIds` are those whose time has come and whose cause still holds: they may
 * stay on screen, or still be waiting on an inexact alarm.
 */
export const buildNotificationSchedule = context => {
  const { settings, now } = context;
  const notifications = [
    ...(settings.notifyPerks ? listPerkReminders(context) : []),
    ...(settings.notifyRenewal ? listRenewalReminders(context) : []),
    ...(settings.notifyEarlyClose ? listEarlyCloseAlerts(context) : []),
  ];
  return {
    pending: notifications
      .filter(({ fireAt }) => fireAt > now)
      .sort((first, second) => first.fireAt - second.fireAt)
      .slice(0, MAX_PENDING_COUNT),
    dueIds: [
      ...notifications
        .filter(({ fireAt }) => fireAt <= now)
        .map(({ id }) => id),
      ...(settings.notifyEarlyClose ? listDeliveredAlertIds(context) : []),
      ...(settings.notifyOnProperty
        ? listUnansweredVisitReminderIds(context)
        : []),
    ],
  };
};
