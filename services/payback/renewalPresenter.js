import { formatDate, formatDateList } from '../../utils/dateFormats';
import { formatMoney } from '../../utils/money';
import { formatCount, formatList } from '../../utils/text';
import { formatHolderObject } from '../passes/passPresenter';
import { getRenewalOfferDate, isOpenEnded } from '../passes/termService';
import { MIN_VISITS_FOR_VERDICT } from './renewalService';

const MAX_LISTED_DATE_RANGES = 12;

const describeMargin = ({ winner, runnerUp }) => {
  if (!runnerUp) {
    return 'It is the only choice whose blockouts are known for the days that you went.';
  }
  const marginCents = runnerUp.totalCents - winner.totalCents;
  return marginCents === 0
    ? `For the days that you went, it ties with ${runnerUp.name}.`
    : `For the days that you went, it beats ${runnerUp.name} by ${formatMoney(marginCents)}.`;
};

/** The verdict's { title, reason }, with a `caveat` where a cheaper tier's blockouts are unknown. */
export const describeVerdict = ({ today }, { pass, visits }, comparison) => {
  const { options, winner, optionToCheck } = comparison;
  if (!winner) {
    return {
      title: 'No verdict yet',
      reason:
        options.length > 1
          ? `It takes at least ${MIN_VISITS_FOR_VERDICT} visits to tell, and this term has ${visits.length}.`
          : 'There are no passes of this resort to compare.',
    };
  }
  const isMidTerm = !isOpenEnded(pass) && today < getRenewalOfferDate(pass);
  const midTermNote = isMidTerm
    ? ` This term runs through ${formatDate(pass.expiryDate)}, so more visits may change that.`
    : '';
  return {
    title: `${isMidTerm || isOpenEnded(pass) ? 'Best so far' : 'Best for you'}: ${winner.name}`,
    reason: describeMargin(comparison) + midTermNote,
    caveat:
      optionToCheck &&
      `${optionToCheck.name} could save another ${formatMoney(winner.totalCents - optionToCheck.totalCents)}, but its blockouts aren’t known. Check it for ${formatDateList(optionToCheck.unknownDates, MAX_LISTED_DATE_RANGES)}.`,
  };
};

const describeTickets = ({ tierId, blockedDayCount, uncoveredDayCount }) => {
  if (!tierId) {
    return `Tickets for ${formatCount(uncoveredDayCount, 'day')}`;
  }
  const causes = [
    blockedDayCount > 0 && formatCount(blockedDayCount, 'blocked day'),
    uncoveredDayCount > 0 &&
      `${formatCount(uncoveredDayCount, 'day')} not covered`,
  ].filter(Boolean);
  return causes.length > 0
    ? `Tickets for ${formatList(causes)}`
    : 'Extra tickets';
};

/** What RenewalOptionCard shows. */
export const describeRenewalOption = (context, pass, option, winner) => ({
  name: option.name,
  totalCents: option.totalCents,
  isWinner: option === winner,
  badges: [
    option === winner && {
      label: 'Best value',
      tone: 'paidBack',
      isFilled: true,
    },
    option.tierId === pass.tierId && { label: 'Your tier', tone: 'success' },
    option.unknownDates.length > 0 && {
      label: `Blockouts unknown for ${formatCount(option.unknownDates.length, 'day')}`,
      tone: 'warning',
    },
    option.missedSharedDayCount > 0 && {
      label: `Leaves ${formatHolderObject(context, pass.holderId)} out on ${formatCount(option.missedSharedDayCount, 'shared day')}`,
      tone: 'error',
    },
  ].filter(Boolean),
  amounts: [
    option.tierId && { label: 'Pass', cents: option.priceCents },
    { label: describeTickets(option), cents: option.ticketCents },
    { label: 'Parking', cents: option.parkingCents },
  ].filter(Boolean),
});
