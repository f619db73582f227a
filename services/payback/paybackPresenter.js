import { formatDate, formatMonth } from '../../utils/dateFormats';
import { formatMoney } from '../../utils/money';
import { formatCount, joinDetails } from '../../utils/text';
import { getPassName } from '../records/ledgerService';
import { projectPayback } from './paybackService';

const describeGap = ({ remainingCents }, { visitsNeeded }) =>
  visitsNeeded
    ? `${formatCount(visitsNeeded, 'more visit')} would close the ${formatMoney(remainingCents)} gap.`
    : `${formatMoney(remainingCents)} to go.`;

const describeProjection = (pass, payback, projection) => {
  const { remainingCents } = payback;
  switch (projection.status) {
    case 'paidBack':
      return remainingCents === 0
        ? 'This pass has broken even.'
        : `You’re ${formatMoney(-remainingCents)} ahead of what you paid.`;
    case 'expired':
      return `It ended ${formatMoney(remainingCents)} short of its price.`;
    case 'unknown':
      return `${formatMoney(remainingCents)} to go. A projection needs two visits with a saving.`;
    case 'onTrack':
      return `On track. ${describeGap(payback, projection)}`;
    default: {
      const outcome = projection.projectedDate
        ? `pays back in ${formatMonth(projection.projectedDate)}, after`
        : 'won’t pay back before';
      return `At this pace it ${outcome} it expires on ${formatDate(pass.expiryDate)}. ${describeGap(payback, projection)}`;
    }
  }
};

const describeBreakEven = ({ breakEvenDate }, { status, projectedDate }) => {
  if (breakEvenDate) {
    return { label: 'Break-even', value: formatDate(breakEvenDate) };
  }
  if (status === 'expired') {
    return { label: 'Break-even', value: 'Not reached' };
  }
  return {
    label: 'Projected break-even',
    value: projectedDate ? formatDate(projectedDate) : '—',
  };
};

const describeTermStatus = ({ purchaseDate, expiryDate }, today) => {
  if (today < purchaseDate) {
    return `Starts ${formatDate(purchaseDate)}`;
  }
  return `${today > expiryDate ? 'Expired' : 'Expires'} ${formatDate(expiryDate)}`;
};

/** Everything that a pass's card shows. */
export const summarizePass = (context, pass, payback) => {
  const { catalog } = context;
  // An event pass's day runs past midnight.
  const today = pass.kind === 'event' ? context.tonightDate : context.today;
  const projection = projectPayback(pass, payback, today);
  return {
    pass,
    payback,
    projection,
    name: getPassName(pass),
    subtitle: joinDetails([
      pass.nickname && pass.tierName,
      catalog.resorts[pass.resortId]?.name,
    ]),
    termStatus: describeTermStatus(pass, today),
    breakEven: describeBreakEven(payback, projection),
    outlook: describeProjection(pass, payback, projection),
  };
};

/** A picker's option. The tier and year tell apart passes and terms that share a name. */
export const createPassOption = pass => ({
  value: pass.id,
  label: joinDetails([
    pass.nickname,
    pass.tierName,
    pass.kind === 'annual' && pass.purchaseDate.slice(0, 4),
  ]),
});
