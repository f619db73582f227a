import {
  changeDraftValues,
  resolveClash,
} from '../../backoffice/services/draftService';
import { setAtPath } from '../../backoffice/services/formValueService';
import {
  createWorkspaceAfter,
  openForm,
  saveForm,
  submitForm,
} from '../support/backOfficeForms';
import {
  createChange,
  createWorkspace,
  STORED_INDEX,
} from '../support/storedRecords';

const EPCOT_VALUES = openForm('parks', 'epcot').draft.values;
const MONDAY_CLOSE = ['usualHours', 1, 'close'];

/** Ana saves first. Returns the second editor's refused form, with its `message` and `workspace`. */
const saveAfterAna = (type, id, theirValues, myValues) => {
  const workspace = createWorkspaceAfter(
    submitForm(type, id, theirValues).changes,
  );
  const form = openForm(type, id, myValues);
  return { ...form, ...saveForm(form, workspace), workspace };
};

const editEpcot = (theirEdit, myEdit) =>
  saveAfterAna(
    'parks',
    'epcot',
    setAtPath(EPCOT_VALUES, ...theirEdit),
    setAtPath(EPCOT_VALUES, ...myEdit),
  );

const listClashTexts = ({ clashes }) =>
  clashes.map(({ label, options }) => [
    label,
    ...options.map(option => option.label),
  ]);

describe('changing Saturday’s close after Ana changed Monday’s', () => {
  const form = editEpcot(
    [MONDAY_CLOSE, '10pm'],
    [['usualHours', 6, 'close'], '11pm'],
  );

  it('says what she changed', () => {
    expect(form.message).toContain(
      'Ana changed this first. Monday’s close: from 9:00 PM to 10:00 PM.',
    );
  });

  it('keeps both on the second save', () => {
    const { usualHours } = saveForm(form, form.workspace).changes[0].record;
    expect([usualHours[1].close, usualHours[6].close]).toEqual([
      '22:00',
      '23:00',
    ]);
  });
});

it.each([
  [
    [MONDAY_CLOSE, '10pm'],
    [MONDAY_CLOSE, '8pm'],
    ['Monday’s close', 'Yours: 8:00 PM', 'Ana: 10:00 PM'],
  ],
  [
    [['usualHours', 1, 'isOpen'], false],
    [MONDAY_CLOSE, '8pm'],
    ['Monday’s hours', 'Yours: 9:00 AM – 8:00 PM', 'Ana: closed'],
  ],
  [
    [['monthLevels', 2], '1'],
    [['monthLevels', 2], '2'],
    ['Crowds by month, March', 'Yours: 2', 'Ana: 1'],
  ],
  [
    [['levelsCredit'], ''],
    [['levelsCredit'], 'Us'],
    ['Source of the crowd levels', 'Yours: “Us”', 'Ana: blank'],
  ],
])('%j against %j shows both values', (theirEdit, myEdit, expectedTexts) => {
  expect(listClashTexts(editEpcot(theirEdit, myEdit).draft)).toEqual([
    expectedTexts,
  ]);
});

describe('a clash', () => {
  const { model, draft, workspace } = editEpcot(
    [MONDAY_CLOSE, '10pm'],
    [MONDAY_CLOSE, '8pm'],
  );
  const [clash] = draft.clashes;

  it('refuses another save until it is resolved', () => {
    expect(saveForm({ model, draft }, workspace)).toEqual({
      fieldErrors: { clashes: 'Choose which to keep.' },
    });
  });

  it.each([
    ['choosing mine', resolveClash(draft, clash, clash.options[0]), '20:00'],
    ['choosing theirs', resolveClash(draft, clash, clash.options[1]), '22:00'],
    [
      'typing a third value',
      changeDraftValues(draft, setAtPath(draft.values, MONDAY_CLOSE, '7pm')),
      '19:00',
    ],
  ])('is resolved by %s', (_description, resolvedDraft, expectedClose) => {
    const { changes } = saveForm({ model, draft: resolvedDraft }, workspace);
    expect(changes[0].record.usualHours[1].close).toBe(expectedClose);
  });
});

it('saves at once where both typed the same time differently', () => {
  expect(
    editEpcot([MONDAY_CLOSE, '10pm'], [MONDAY_CLOSE, '22:00']).changes,
  ).toMatchObject([{ baseVersion: 2 }]);
});

it('saves at once over a change outside the form, and keeps it', () => {
  const workspace = createWorkspaceAfter([
    createChange('parks', 'epcot', { retired: true }),
  ]);
  expect(
    saveForm(openForm('parks', 'epcot', { name: 'New' }), workspace).changes,
  ).toMatchObject([{ record: { name: 'New', retired: true }, baseVersion: 2 }]);
});

describe('adding a park day that Ana has added', () => {
  const DAY = { parkId: 'epcot', date: '2027-03-14' };
  const addDay = (theirHours, myHours) =>
    saveAfterAna(
      'hoursExceptions',
      undefined,
      { ...DAY, ...theirHours },
      { ...DAY, ...myHours },
    );

  it('turns the form into her record', () => {
    expect(addDay({ open: '8am' }, { close: '11pm' }).draft).toMatchObject({
      recordId: 'epcot_2027-03-14',
      values: { open: '8:00 AM', close: '11:00 PM' },
    });
  });

  it('shows her closure and my hours as one clash', () => {
    expect(
      listClashTexts(addDay({ closed: true }, { close: '11pm' }).draft),
    ).toEqual([
      ['Closed all day', 'Yours: Closes 11:00 PM', 'Ana: Closed all day'],
    ]);
  });
});

it('keeps a lost save’s blockouts where its event has gained a house since', () => {
  const { id, dates } = STORED_INDEX.events.get('horror-nights-2027');
  const form = openForm('events', id, { dates: [...dates, '2027-11-01'] });
  const allowedNights = Object.fromEntries(
    saveForm(form).question.tiers.map(tier => [tier.id, []]),
  );
  const { changes, submitted } = saveForm(form, createWorkspace(), {
    allowedNights,
  });
  const workspace = createWorkspaceAfter([
    ...changes,
    createChange('houses', 'crypt', { name: 'Crypt', eventId: id }),
    createChange('events', id, { ...changes[0].record, houseIds: ['crypt'] }),
  ]);
  const retry = saveForm(
    { ...form, draft: { ...form.draft, submitted } },
    workspace,
  );
  expect(retry.changes.map(({ type }) => type)).toEqual(['events']);
});
