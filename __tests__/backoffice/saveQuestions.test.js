import {
  getLatestClose,
  listEarlyCloseTimes,
  validateEarlyClose,
} from '../../backoffice/services/earlyCloseService';
import { completeImportChanges } from '../../backoffice/services/hoursImportService';
import {
  createWorkspaceAfter,
  openForm,
  saveForm,
  submitForm,
} from '../support/backOfficeForms';
import {
  createHoursChange,
  createWorkspace,
  STORED_INDEX,
} from '../support/storedRecords';

describe('changing an event’s nights', () => {
  const { id, dates } = STORED_INDEX.events.get('horror-nights-2027');
  const NIGHT = '2027-11-01';
  const form = openForm('events', id, { dates: [...dates, NIGHT] });

  it('asks about each tier that skips nights', () => {
    expect(saveForm(form).question).toMatchObject({
      dates: [NIGHT],
      tiers: [
        { name: 'Rush of Fear 2027' },
        { name: 'Frequent Fear 2027' },
        { name: 'Frequent Fear Plus 2027' },
      ],
    });
  });

  it('blocks the night for the tiers that are not allowed', () => {
    const { changes } = saveForm(form, createWorkspace(), {
      allowedNights: {
        'rush-of-fear-2027': [],
        'frequent-fear-2027': [],
        'frequent-fear-plus-2027': [NIGHT],
      },
    });
    expect(
      changes
        .filter(({ record }) =>
          record.blockouts?.some(({ date }) => date === NIGHT),
        )
        .map(({ record }) => record.id),
    ).toEqual(['rush-of-fear-2027', 'frequent-fear-2027']);
  });

  it('asks nothing when a night is removed', () => {
    expect(
      submitForm('events', id, { dates: dates.slice(1) }).changes,
    ).toHaveLength(1);
  });
});

it.each([
  ['2026-03-14', '5pm', 'That day has passed'],
  ['2027-01-08', '1pm', 'That time has passed'],
  ['2027-01-08', '3pm', undefined],
  ['2027-01-08', '1am', undefined],
])(
  'at 2 PM on January 8, a close on %s at %s asks: %s',
  (date, close, expectedTitle) => {
    const { question, changes } = submitForm('hoursExceptions', undefined, {
      parkId: 'epcot',
      date,
      close,
    });
    expect(question?.title).toBe(expectedTitle);
    expect(Boolean(changes)).toBe(!expectedTitle);
  },
);

it('asks once about all of an import’s past days', () => {
  const changes = ['2026-04-01', '2026-04-02', '2027-04-03'].map(date =>
    createHoursChange('epcot', date),
  );
  expect(
    completeImportChanges(createWorkspace(), changes, {}).question,
  ).toMatchObject({
    title: 'That day has passed',
    message: expect.stringContaining('also applies to 1 more day'),
  });
});

describe('cutting short a day published until midnight', () => {
  const workspace = createWorkspaceAfter(
    submitForm('hoursExceptions', undefined, {
      parkId: 'epcot',
      date: '2027-03-14',
      close: 'midnight',
    }).changes,
  );
  const form = openForm(
    'hoursExceptions',
    'epcot_2027-03-14',
    { close: '9pm' },
    workspace.index,
  );

  it('asks whether it is an early close', () => {
    expect(saveForm(form, workspace).question.title).toBe(
      'Is this an early close?',
    );
  });

  describe('to before the usual close', () => {
    const saveClose = (close, currentWorkspace) =>
      saveForm(
        openForm(
          'hoursExceptions',
          'epcot_2027-03-14',
          { close },
          currentWorkspace.index,
        ),
        currentWorkspace,
      );
    const { changes } = saveClose('7pm', workspace);

    it('keeps the midnight close without asking', () => {
      expect(changes[0].record.scheduledClose).toBe('00:00');
    });

    it('asks when the close then moves to the usual one', () => {
      expect(saveClose('9pm', createWorkspaceAfter(changes)).question.id).toBe(
        'isEarlyClose',
      );
    });
  });

  describe('in an import', () => {
    const changes = [
      createHoursChange('epcot', '2027-03-14', { close: '21:00' }),
    ];

    it('asks about that day', () => {
      expect(
        completeImportChanges(workspace, changes, {}).question.message,
      ).toMatch(/^Sun, Mar 14, 2027 · EPCOT: This day was published until/);
    });

    it('keeps the midnight close for an early close', () => {
      expect(
        completeImportChanges(workspace, changes, { isEarlyClose: true })
          .changes,
      ).toMatchObject([{ record: { scheduledClose: '00:00' } }]);
    });
  });

  it.each([
    [true, '00:00'],
    [false, undefined],
  ])(
    'with the answer %s keeps the scheduled close %s',
    (isEarlyClose, scheduledClose) => {
      expect(saveForm(form, workspace, { isEarlyClose }).changes).toMatchObject(
        [{ record: { close: '21:00', scheduledClose } }],
      );
    },
  );
});

describe('Close early', () => {
  it('offers the whole hours before a close after midnight', () => {
    expect(listEarlyCloseTimes('21:30', '01:00')).toEqual([
      '22:00',
      '23:00',
      '00:00',
    ]);
  });

  it.each([
    ['16:00', '21:00', true],
    ['04:00', '21:00', false],
    ['22:00', '21:00', false],
    ['22:00', '23:00', true],
    ['18:00', '17:00', true],
  ])(
    'at %s on a day that closes at %s is valid: %s',
    (time, close, expected) => {
      const latestClose = getLatestClose({
        open: '09:00',
        close,
        usualClose: '21:00',
      });
      expect(validateEarlyClose('09:00', latestClose, time) === null).toBe(
        expected,
      );
    },
  );
});
