import fc from 'fast-check';
import {
  isFieldShown,
  setAtPath,
} from '../../backoffice/services/formValueService';
import { listOptions } from '../../backoffice/services/recordFormService';
import { RECORD_TYPES } from '../../functions/contract/recordTypes';
import { toggleItem } from '../../utils/collections';
import {
  createWorkspaceAfter,
  openForm,
  saveForm,
} from '../support/backOfficeForms';
import {
  createWorkspace,
  STORED_INDEX,
  STORED_RECORDS,
} from '../support/storedRecords';

// Each of these decides which other fields exist, so an edit to it is not independent.
const CONTROLLING_FIELDS = ['resortId', 'closed', 'category'];

const TYPED_INPUTS = {
  text: 'Edited',
  money: '12.34',
  number: '37',
  date: '2027-02-02',
};
const TYPED_TIMES = { open: '8:05 am', close: '11:05 pm' };

const ANSWERS = {
  isPastIntended: true,
  allowedNights: Object.fromEntries(
    STORED_RECORDS.tiers.map(({ id }) => [id, []]),
  ),
};

/** One function from values to values for each part of `field` that can be edited alone. */
const listFieldEdits = (field, baseValues) => {
  const { name, kind } = field;
  const baseValue = baseValues[name];
  const setPart = (subPath, input) => values =>
    setAtPath(values, [name, ...subPath], input);
  const toggleMember = item => values => ({
    ...values,
    [name]: toggleItem(values[name], item, !baseValue.includes(item)),
  });
  const listChoices = () =>
    listOptions(createWorkspace(), field, baseValues).map(({ value }) => value);
  switch (kind) {
    case 'flag':
      return [setPart([], !baseValue)];
    case 'time':
      return [setPart([], TYPED_TIMES[name])];
    case 'select':
      return [
        setPart(
          [],
          listChoices().find(value => value !== baseValue),
        ),
      ];
    case 'checkboxes':
    case 'chips':
      return listChoices().map(toggleMember);
    case 'dates':
      return ['2029-01-01', '2029-01-02', ...baseValue.slice(0, 2)].map(
        toggleMember,
      );
    case 'names':
      return ['First', 'Second'].map(alias => values => ({
        ...values,
        [name]: `${values[name]}, ${alias}`,
      }));
    case 'numberGroup':
    case 'numberList':
      return Object.keys(baseValue).map(part => setPart([part], '77'));
    case 'weeklyHours':
      return baseValue.flatMap((_day, weekday) =>
        Object.entries(TYPED_TIMES).map(([part, input]) =>
          setPart([weekday, part], input),
        ),
      );
    default:
      return [setPart([], TYPED_INPUTS[kind])];
  }
};

/** Two different edits to the record's form, often within one field. */
const createEditPairArbitrary = (type, id) => {
  const { model, draft } = openForm(type, id);
  const editsByField = model
    .listFields(STORED_INDEX, draft.values)
    .filter(
      field =>
        !field.isFixed &&
        !CONTROLLING_FIELDS.includes(field.name) &&
        isFieldShown(field, draft.values),
    )
    .map(field => listFieldEdits(field, draft.values));
  const choosePair = edits =>
    fc.shuffledSubarray(edits, { minLength: 2, maxLength: 2 });
  return fc.oneof(
    { arbitrary: choosePair(editsByField.flat()), weight: 3 },
    ...editsByField.filter(edits => edits.length > 1).map(choosePair),
  );
};

// The order of a list of names, ids or dates has no meaning.
const readSortedValues = (type, id, changes) => {
  const { values } = openForm(
    type,
    id,
    {},
    createWorkspaceAfter(changes).index,
  ).draft;
  return Object.fromEntries(
    Object.entries({ ...values, aliases: values.aliases?.split(', ') }).map(
      ([name, value]) => [
        name,
        Array.isArray(value) && name !== 'usualHours'
          ? [...value].sort()
          : value,
      ],
    ),
  );
};

it.each(RECORD_TYPES)(
  'two editors’ edits to different parts of %s equal one editor making both',
  type => {
    const ids = STORED_RECORDS[type]
      .filter(({ closed }) => !closed)
      .map(({ id }) => id);
    const arbitraryCase = fc
      .constantFrom(...ids)
      .chain(id =>
        fc.tuple(fc.constant(id), createEditPairArbitrary(type, id)),
      );
    fc.assert(
      fc.property(arbitraryCase, ([id, [theirEdit, myEdit]]) => {
        const { values } = openForm(type, id).draft;
        const saveValues = (typedValues, workspace) =>
          saveForm(openForm(type, id, typedValues), workspace, ANSWERS);
        const theirs = saveValues(theirEdit(values));
        const expected = saveValues(myEdit(theirEdit(values)));
        fc.pre(
          [theirs, saveValues(myEdit(values)), expected].every(
            ({ changes }) => changes,
          ),
        );

        const workspace = createWorkspaceAfter(theirs.changes);
        const { draft } = saveValues(myEdit(values), workspace);
        const { changes } = saveForm(
          { ...openForm(type, id), draft },
          workspace,
          ANSWERS,
        );
        expect(
          readSortedValues(type, id, [...theirs.changes, ...changes]),
        ).toEqual(readSortedValues(type, id, expected.changes));
      }),
      { seed: 20, numRuns: 200 },
    );
  },
);
