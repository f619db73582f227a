// The figures and the list of the import preview.
import { groupBy, listUnique } from '../../utils/collections';
import { formatDate } from '../../utils/dateFormats';
import { formatMoney, groupDigits } from '../../utils/money';
import { formatCount, formatList, joinDetails } from '../../utils/text';
import { getParkNames } from '../catalog/catalogService';
import { getHolderName } from '../passes/holderService';
import { MAX_NOTE_LENGTH } from '../records/recordSchemas';
import {
  describeActivities,
  formatActivityHolders,
} from '../visits/historyPresenter';
import { quoteCell } from './cellService';

const MAX_LISTED_LINE_COUNT = 8;
const COLLAPSED_ITEM_COUNT = 5;

const CHANGE_MESSAGES = {
  roundedAmount: ({ text, cents }) =>
    `${quoteCell(text)} is rounded to ${formatMoney(cents)}.`,
  shortenedNote: () => `The note is cut to ${MAX_NOTE_LENGTH} characters.`,
  strayQuote: () => 'A quotation mark is read as part of the text.',
  unknownParking: ({ text }) =>
    `Parking ${quoteCell(text)} is read as no parking.`,
  reducedParking: ({ cents, feeCents }) =>
    `Parking of ${formatMoney(feeCents)} counts as ${formatMoney(cents)}, which is what the pass saves.`,
  repeatedParking: () => 'Parking counts once a day, so not again here.',
  ignoredTotal: ({ cents }) =>
    `The total of ${formatMoney(cents)} is ignored, as the row’s amounts come to more.`,
  otherTickets: () =>
    'The total includes other people’s tickets, which are left out.',
  unexplainedTotal: () =>
    'The total is more than the row’s amounts, and the rest counts as other saving.',
  lowEntry: () =>
    'Entry counts as far less than the gate price. If the amount is a discount, change its column to Other saving.',
  highEntry: () =>
    'Entry counts as far more than the gate price. Check that the amount is for one person and one day.',
  perkOnly: () => 'Read as a perk use, not as a visit to its park.',
  nightOnly: () => 'Read as an event night, without a day visit to its park.',
  ignoredRemark: () => 'The text in parentheses beside the park is ignored.',
  newOwnPerk: ({ title }) => `${quoteCell(title)} is added as your own perk.`,
  uncoveredPark: () =>
    'The visit is kept, though the pass doesn’t cover that park now.',
  unknownHolder: ({ name }) => `${quoteCell(name)} is left out.`,
  refusedHolder: ({ holderId, reason }, context) =>
    `${getHolderName(context, holderId)} is left out. ${reason}`,
};

export const describeChange = (context, change) =>
  CHANGE_MESSAGES[change.kind](change, context);

const formatLines = rows => {
  const lines = listUnique(rows.map(row => row.line));
  const labels = lines.slice(0, MAX_LISTED_LINE_COUNT);
  if (lines.length > labels.length) {
    labels.push(`${groupDigits(lines.length - labels.length)} more`);
  }
  return `${lines.length > 1 ? 'Lines' : 'Line'} ${formatList(labels)}`;
};

/** A message's title and detail, from a [message, rows] pair. */
export const describeMessage = ([message, rows]) => ({
  title: formatLines(rows),
  detail: message,
});

export const describeRepeat = (
  context,
  { line, firstLine, visits, perkUse },
) => {
  const [subject, date] =
    visits.length > 0
      ? [getParkNames(context.catalog, visits[0].parkIds), visits[0].date]
      : [perkUse.title, perkUse.date];
  return {
    label: `Keep line ${line}`,
    detail: joinDetails([
      formatDate(date),
      subject,
      formatActivityHolders(context, visits),
      firstLine ? `Also on line ${firstLine}` : 'Already logged',
    ]),
  };
};

/** What ActivityRow shows. The preview's ledgers have the new nights and own perks. */
export const describeAddition = (context, { ledgers }, activities) => {
  const row = describeActivities({ ...context, ledgers }, activities);
  return { ...row, detail: joinDetails([formatDate(row.date), row.detail]) };
};

/**
 * The preview's list, as { key, kind, value } items. A section shows its first items until
 * its kind is in `expandedKinds`. Rows with the same message share one item.
 */
export const listPreviewItems = (context, preview, expandedKinds) => {
  const { questions, skippedRows, repeatedRows, changedRows, activityGroups } =
    preview;
  const listSection = (kind, heading, values) => {
    const isCollapsed =
      values.length > COLLAPSED_ITEM_COUNT + 1 && !expandedKinds.includes(kind);
    const shownValues = isCollapsed
      ? values.slice(0, COLLAPSED_ITEM_COUNT)
      : values;
    const expander = { kind, label: `Show all ${groupDigits(values.length)}` };
    return [].concat(
      values.length > 0 ? { key: kind, kind: 'heading', value: heading } : [],
      shownValues.map((value, index) => ({
        key: `${kind} ${value.key ?? index}`,
        kind,
        value,
      })),
      isCollapsed
        ? { key: `${kind} expander`, kind: 'expander', value: expander }
        : [],
    );
  };
  const countRows = rows =>
    formatCount(new Set(rows.map(row => row.line)).size, 'row');

  return [].concat(
    listSection('name', { title: 'Names to match' }, questions.names),
    listSection(
      'skipped',
      { title: 'Left out', detail: countRows(skippedRows) },
      [...groupBy(skippedRows, row => row.reason)],
    ),
    listSection(
      'repeat',
      { title: 'Repeats', detail: 'Left out unless kept' },
      repeatedRows,
    ),
    repeatedRows.length > 1 ? { key: 'allRepeats', kind: 'allRepeats' } : [],
    listSection(
      'changed',
      { title: 'Changed', detail: countRows(changedRows) },
      [...groupBy(changedRows, change => describeChange(context, change))],
    ),
    listSection('addition', { title: 'Coming in' }, activityGroups),
  );
};

/** The `figures` above the list, and a `caption` that counts the rows to check. */
export const summarizePreview = ({
  activityGroups,
  totalCents,
  skippedRows,
  repeatedRows,
  changedRows,
}) => ({
  figures: [
    { label: 'Entries to import', value: groupDigits(activityGroups.length) },
    { label: 'Total saving', value: formatMoney(totalCents) },
  ],
  caption: joinDetails([
    skippedRows.length > 0 &&
      `${formatCount(skippedRows.length, 'row')} left out`,
    repeatedRows.length > 0 && formatCount(repeatedRows.length, 'repeat'),
    changedRows.length > 0 && formatCount(changedRows.length, 'change'),
  ]),
});

/** As summarizePreview, while a question keeps the rows from being read. */
export const summarizeTable = ({ rows }) => ({
  caption: `Answer below to preview ${formatCount(rows.length, 'row')}.`,
});
