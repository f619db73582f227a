import {
  listRangeDates,
  listWeekdayDates,
  paintDates,
} from '../../backoffice/services/paintService';
import {
  buildSeasonCopy,
  findNextSeason,
} from '../../backoffice/services/seasonCopyService';
import { getWeekday } from '../../functions/contract/calendarDates';
import {
  approveChanges,
  parseChanges,
} from '../../functions/services/changeService';
import { STORED_INDEX, STORED_RECORDS } from '../support/storedRecords';

describe('painting', () => {
  it('lists the chosen weekdays of a range given backwards', () => {
    expect(listRangeDates('2027-02-06', '2027-01-29', [5, 6])).toEqual([
      '2027-01-29',
      '2027-01-30',
      '2027-02-05',
      '2027-02-06',
    ]);
  });

  it('lists a weekday’s dates in the month', () => {
    expect(listWeekdayDates('2027-02-15')).toEqual([
      '2027-02-01',
      '2027-02-08',
      '2027-02-15',
      '2027-02-22',
    ]);
  });

  it.each([
    [true, ['2027-01-01', '2027-01-02', '2027-01-03']],
    [false, ['2027-01-03']],
  ])('sets overlapping dates to %s', (isPainted, expectedDates) => {
    expect(
      paintDates(
        ['2027-01-02', '2027-01-03'],
        ['2027-01-01', '2027-01-02'],
        isPainted,
      ),
    ).toEqual(expectedDates);
  });
});

describe('copying to next season', () => {
  const event = STORED_INDEX.events.get('horror-nights-2027');
  const changes = parseChanges({
    changes: buildSeasonCopy(STORED_INDEX, event, 'abc'),
  });
  const {
    events: [copy],
    tiers,
    blockoutCalendars,
  } = approveChanges({ resortIds: ['universal'] }, changes, STORED_RECORDS);

  it('makes a provisional event without houses', () => {
    expect(copy).toMatchObject({
      name: 'Halloween Horror Nights 2028',
      provisional: true,
      houseIds: [],
    });
  });

  it('keeps each date’s weekday', () => {
    expect(copy.dates[0]).toBe('2028-08-25');
    expect(copy.dates.map(getWeekday)).toEqual(event.dates.map(getWeekday));
  });

  it('points the copied tiers at the copy', () => {
    expect(tiers).toMatchObject(
      Array(4).fill({
        eventId: copy.id,
        name: expect.stringMatching(/ 2028$/),
      }),
    );
  });

  it('moves blockouts onto the copy’s nights', () => {
    const blockedDates = blockoutCalendars.flatMap(({ blockouts }) =>
      blockouts.map(({ date }) => date),
    );
    expect(blockedDates).not.toHaveLength(0);
    expect(copy.dates).toEqual(expect.arrayContaining(blockedDates));
  });

  it('finds a season that already exists', () => {
    expect(
      findNextSeason(
        STORED_INDEX,
        STORED_INDEX.events.get('horror-nights-2026'),
      ),
    ).toBe(event);
  });
});
