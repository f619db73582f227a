import {
  formatDate,
  formatTime,
  formatWeekdayDate,
} from '../../utils/dateFormats';
import { createLink, LINK_PREFIX } from '../../utils/links';
import { formatMoney } from '../../utils/money';
import { formatList } from '../../utils/text';
import {
  getEventName,
  getParkName,
  getParkNames,
} from '../catalog/catalogService';
import { formatPassTitle } from '../passes/passPresenter';
import { getTermPrice } from '../passes/termService';
import { listVisitedParkIds, sumSavings } from '../records/activityService';
import { listGroupVisits } from '../visits/groupService';
import { formatActivityHolders } from '../visits/historyPresenter';

/**
 * @typedef {object} Notification
 * @property {string} id A notification replaces any other of the same id.
 * @property {string} title
 * @property {string} body
 * @property {string} link
 * @property {number} [fireAt] Epoch milliseconds.
 * @property {string} [actionLabel]
 */

export const RECEIPT_ID_PREFIX = 'receipt:';

export const describePerkExpiry = ({ passId, title, detail }) => ({
  title,
  body: `Still unused: ${detail}.`,
  link: createLink('pass', passId),
});

export const describeRenewal = (context, passes) => ({
  title: 'Is it worth renewing?',
  body: `The term ends on ${formatDate(passes[0].expiryDate)} for ${formatList(passes.map(pass => formatPassTitle(context, pass)))}.`,
  link: createLink('pass', passes[0].id),
});

export const describeClosure = (catalog, { parkId, date, closed, close }) => ({
  title: `${getParkName(catalog, parkId)} ${closed ? 'is closed' : 'closes early'}`,
  body: closed
    ? `It is shut all day on ${formatWeekdayDate(date)}.`
    : `It closes at ${formatTime(close)} on ${formatWeekdayDate(date)}.`,
  link: createLink('park', parkId),
});

export const getVisitReminderId = (passId, date) => `visit:${passId}:${date}`;

/** @returns {Notification} */
export const createVisitReminder = ({ catalog, today }, { pass, park }) => {
  const isNight = pass.kind === 'event';
  return {
    id: getVisitReminderId(pass.id, today),
    title: "Log today's visit?",
    body: `It looks like you’re at ${isNight ? getEventName(catalog, pass.eventId) : park.name}.`,
    link: createLink('pass', pass.id, 'visit', today, park.id),
    actionLabel: 'Log it',
  };
};

/** The { passId, date, parkId } in a visit reminder's link. */
export const parseVisitLink = link => {
  const [, passId, , date, parkId] = link.slice(LINK_PREFIX.length).split('/');
  return { passId, date, parkId };
};

/** @returns {Notification} that confirms "Log it". `recoveredCents` is the pass's new total. */
export const createVisitReceipt = (context, visit, recoveredCents) => {
  const { catalog, ledgers, today } = context;
  const { pass } = ledgers[visit.passId];
  const visits = listGroupVisits(ledgers, visit);
  const names = formatActivityHolders(context, visits);
  return {
    id: RECEIPT_ID_PREFIX + pass.id,
    title: `Logged: ${getParkNames(catalog, listVisitedParkIds(visits))}, ${formatMoney(sumSavings(visits))}`,
    body: `${visits.length > 1 ? `For ${names}. ` : ''}${formatPassTitle(context, pass)} has recovered ${formatMoney(recoveredCents)} of ${formatMoney(getTermPrice(pass, today))}.`,
    link:
      pass.kind === 'event'
        ? createLink('pass', pass.id, 'visit', visit.date)
        : createLink('pass', pass.id),
  };
};

/** @returns {Notification} that says why "Log it" failed. It opens the form. */
export const createVisitFailureNotice = (link, message) => ({
  id: RECEIPT_ID_PREFIX + parseVisitLink(link).passId,
  title: 'Your visit wasn’t logged',
  body: `${message} Tap to log it in the app.`,
  link,
});
