// The controls of the import preview: columns, choices and names.
import { formatList } from '../../utils/text';
import { formatPassTitle, listHolderOptions } from '../passes/passPresenter';
import { listPasses } from '../records/ledgerService';
import { quoteCell } from './cellService';
import { hasRequiredRoles } from './columnService';
import { listHeldPerkTitles, OWN_PERK_ANSWER } from './perkMatchingService';
import { listHeldPlaces, UNLISTED_ID } from './placeMatchingService';

const ROLE_OPTIONS = Object.entries({
  '': 'Ignore this column',
  date: 'Date',
  park: 'Park',
  saving: 'Entry or perk saving',
  ticket: 'Ticket price',
  parking: 'Parking (yes, no or the fee)',
  parkingSaving: 'Parking saving',
  otherSaving: 'Other saving',
  total: 'The row’s total',
  note: 'Note',
  holder: 'Who went',
  pass: 'Pass',
  tier: 'Tier',
  perk: 'Perk',
  quantity: 'How many uses',
  bill: 'Bill before discount',
  ownPerk: 'Your own perk (yes or no)',
  partOfVisit: 'Bill is part of a visit (yes or no)',
}).map(([value, label]) => ({ value, label }));

const LEAVE_OUT_OPTION = { value: '', label: 'Leave out' };

const getColumnName = ({ header, index }) =>
  header ? quoteCell(header) : `Column ${index + 1}`;

/** What ColumnMapper shows. An ignored column that is empty is not worth naming. */
export const describeColumns = columns => {
  const shownColumns = columns.filter(
    ({ header, example }) => header || example,
  );
  const ignoredColumns = columns.filter(
    ({ role, example }) => !role && example,
  );
  return {
    isIncomplete: !hasRequiredRoles(columns),
    summary:
      ignoredColumns.length > 0
        ? `Ignoring ${formatList(ignoredColumns.map(getColumnName))}`
        : 'All columns are read',
    options: ROLE_OPTIONS,
    fields: shownColumns.map(column => ({
      index: column.index,
      label: getColumnName(column),
      hint: column.example && `For example ${quoteCell(column.example)}`,
      value: column.role ?? '',
    })),
  };
};

/** The props of a ChipField, with the column's `index`, or undefined where no column is in doubt. */
export const describeTotalQuestion = columns => {
  const column = columns.find(({ mayBeTotal }) => mayBeTotal);
  return (
    column && {
      index: column.index,
      label: `${getColumnName(column)} is`,
      value: column.role,
      options: [
        { value: 'otherSaving', label: 'An extra saving' },
        { value: 'total', label: 'The total' },
      ],
    }
  );
};

/** The props of a ChipField for each open choice, with the `name` of its field in ImportChoices. */
export const listChoiceQuestions = (
  { holders },
  { asksHolders, asksEntrySplit, asksNights, years },
) =>
  [
    asksHolders && {
      name: 'holderIds',
      label: 'Whose visits?',
      hint: 'For rows that name no one.',
      options: listHolderOptions(holders),
    },
    asksEntrySplit && {
      name: 'isEntrySplit',
      label: 'A group’s entry saving is',
      options: [
        { value: false, label: 'For each' },
        { value: true, label: 'For all together' },
      ],
    },
    asksNights && {
      name: 'areNights',
      label: 'Rows on your event’s dates are',
      options: [
        { value: false, label: 'Day visits' },
        { value: true, label: 'Event nights' },
      ],
    },
    years.length > 0 && {
      name: 'year',
      label: 'Which year?',
      hint: 'For dates without a year that fit more than one.',
      options: years.map(year => ({ value: year, label: year })),
    },
  ].filter(Boolean);

const NAME_FIELDS = {
  pass: {
    question: 'Which pass is',
    listOptions: context =>
      listPasses(context.ledgers)
        .filter(pass => !pass.renewedFromId)
        .map(pass => ({
          value: pass.id,
          label: formatPassTitle(context, pass),
        })),
  },
  park: {
    question: 'Which park is',
    listOptions: (context, isExport) => [
      ...listHeldPlaces(context).map(({ id, name }) => ({
        value: id,
        label: name,
      })),
      ...(isExport
        ? [{ value: UNLISTED_ID, label: 'A park that isn’t listed' }]
        : []),
    ],
  },
  perk: {
    question: 'Which perk is',
    listOptions: context => [
      { value: OWN_PERK_ANSWER, label: 'Add as your own perk' },
      ...listHeldPerkTitles(context).map(title => ({
        value: title,
        label: title,
      })),
    ],
  },
};

/** The props of a ChipField, because a name such as "Kids" stands for several people. */
export const describeHolderQuestion = ({ holders }, { name }) => ({
  label: `Who is ${quoteCell(name)}?`,
  hint: 'Choose no one to leave this name out.',
  options: listHolderOptions(holders),
});

/** The props of a SelectField for any other NameQuestion. */
export const describeNameQuestion = (context, { kind, name }, isExport) => ({
  label: `${NAME_FIELDS[kind].question} ${quoteCell(name)}?`,
  options: [
    LEAVE_OUT_OPTION,
    ...NAME_FIELDS[kind].listOptions(context, isExport),
  ],
});
