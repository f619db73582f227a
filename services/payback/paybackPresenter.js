import { sortBy, sumBy, sumNumbers } from '../../utils/collections';
import { formatDate, formatMonth } from '../../utils/dateFormats';
import { formatMoney } from '../../utils/money';
import { formatCount, joinDetails } from '../../utils/text';
import {
  describePassAttention,
  describeTermStatus,
  formatPassTitle,
} from '../passes/passPresenter';
import { getNextPaymentDate, listPayments } from '../passes/termService';
import { findPerk } from '../perks/perkService';
import { getOtherSaving } from '../records/activityService';
import { computePayback, projectPayback } from './paybackService';

const describeGap = (pass, { remainingCents }, { visitsNeeded }) =>
  visitsNeeded
    ? `${formatCount(visitsNeeded, pass.kind === 'event' ? 'more night' : 'more visit')} would close the ${formatMoney(remainingCents)} gap.`
    : `${formatMoney(remainingCents)} to go.`;

const describeBalance = ({ remainingCents }) =>
  `${formatMoney(Math.abs(remainingCents))} ${remainingCents > 0 ? 'behind' : 'ahead'}`;

const describeMonthlyTerm = (pass, today) => {
  const nextDate = getNextPaymentDate(pass, today);
  const nextPayment =
    nextDate <= pass.expiryDate
      ? ` The next is on ${formatDate(nextDate)}.`
      : '';
  const payments = listPayments(pass, today);
  const count = formatCount(payments.length, 'payment');
  return payments.every(cents => cents === pass.monthlyCents)
    ? `${count} of ${formatMoney(pass.monthlyCents)} made.${nextPayment}`
    : `${count} made, ${formatMoney(sumNumbers(payments))} in all.${nextPayment}`;
};

const describeProgress = ({ pass, payback, projection }, today) => {
  const { remainingCents } = payback;
  const gap = describeGap(pass, payback, projection);
  switch (projection.status) {
    case 'monthly':
      return describeMonthlyTerm(pass, today);
    case 'paidBack':
      return remainingCents === 0
        ? 'This pass has broken even.'
        : `You’re ${formatMoney(-remainingCents)} ahead of what you paid.`;
    case 'expired':
      return `It ended ${formatMoney(remainingCents)} short of its price.`;
    case 'unknown':
      return gap;
    case 'onTrack':
      return `On track. ${gap}`;
    default: {
      const outcome = projection.projectedDate
        ? `pays back in ${formatMonth(projection.projectedDate)}, after`
        : 'won’t pay back before';
      return `At this pace it ${outcome} it expires on ${formatDate(pass.expiryDate)}. ${gap}`;
    }
  }
};

const describeBreakEven = ({
  payback,
  projection: { status, projectedDate },
}) => {
  if (status === 'monthly') {
    return { label: 'Against payments', value: describeBalance(payback) };
  }
  if (payback.breakEvenDate) {
    return { label: 'Break-even', value: formatDate(payback.breakEvenDate) };
  }
  if (status === 'expired') {
    return { label: 'Break-even', value: 'Not reached' };
  }
  return {
    label: 'Projected break-even',
    value: projectedDate ? formatDate(projectedDate) : '—',
  };
};

/** Everything that a pass's card shows. */
export const summarizePass = (context, ledger) => {
  const { pass } = ledger;
  const { catalog, ledgers } = context;
  // An event pass's day runs past midnight.
  const today = pass.kind === 'event' ? context.tonightDate : context.today;
  const payback = computePayback(ledger, today);
  const figures = {
    pass,
    payback,
    projection: projectPayback(pass, payback, today),
  };
  const name = formatPassTitle(context, pass);
  return {
    ...figures,
    name,
    subtitle: joinDetails([
      !name.includes(pass.tierName) && pass.tierName,
      catalog.resorts[pass.resortId]?.name,
    ]),
    termStatus: describeTermStatus(ledgers, pass, today),
    attentionLabel: describePassAttention(context, pass),
    breakEven: describeBreakEven(figures),
    progressNote: describeProgress(figures, today),
  };
};

const PERK_SOURCE_LABELS = {
  parking: 'Parking',
  dining: 'Dining',
  merch: 'Merchandise',
  guest: 'Guest tickets',
  own: 'Your own perks',
};

/** Where the recovered value came from: { label, cents }, largest first. */
export const listSavingSources = (catalog, { pass, visits, redemptions }) => {
  const centsByLabel = {
    Entry: sumBy(visits, visit => visit.entrySavingCents),
    Parking: sumBy(visits, visit => visit.parkingCents),
    'Other savings': sumBy(visits, getOtherSaving),
  };
  redemptions.forEach(({ perkId, savingCents }) => {
    const label =
      PERK_SOURCE_LABELS[findPerk(catalog, pass, perkId)?.category] ??
      'Rewards and offers';
    centsByLabel[label] = (centsByLabel[label] ?? 0) + savingCents;
  });
  const sources = Object.entries(centsByLabel).map(([label, cents]) => ({
    label,
    cents,
  }));
  return sortBy(
    sources.filter(({ cents }) => cents > 0),
    ({ cents }) => -cents,
  );
};
