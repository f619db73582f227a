import {
  buildParkDay,
  CROWD_MAX_AGE_MS,
  getFreshCrowd,
} from '../../../functions/contract/parkDays';

const FRIDAY = '2027-01-08';
const SUNDAY = '2027-01-10';
const PARK = {
  id: 'park',
  usualHours: [null, ...Array(6).fill({ open: '09:00', close: '21:00' })],
  closedMonths: [2],
};

describe('buildParkDay', () => {
  it.each([
    [
      'uses the usual hours',
      FRIDAY,
      undefined,
      { open: '09:00', close: '21:00', closed: false, earlyClose: false },
    ],
    [
      'marks an early close',
      FRIDAY,
      { close: '17:00' },
      { close: '17:00', usualClose: '21:00', earlyClose: true },
    ],
    [
      'treats 01:00 as the next morning',
      FRIDAY,
      { close: '01:00' },
      { earlyClose: false },
    ],
    [
      'marks a close that cuts short the scheduled one',
      FRIDAY,
      { close: '21:00', scheduledClose: '00:00' },
      { close: '21:00', usualClose: '21:00', earlyClose: true },
    ],
    [
      'closes for an exception',
      FRIDAY,
      { closed: true },
      { closed: true, earlyClose: false },
    ],
    ['closes on a weekday without hours', SUNDAY, undefined, { closed: true }],
    ['closes in a closed month', '2027-02-05', undefined, { closed: true }],
    [
      'opens a closed day for an exception',
      SUNDAY,
      { open: '10:00', close: '14:00' },
      { closed: false, earlyClose: false },
    ],
  ])('%s', (_description, date, exception, expected) => {
    expect(buildParkDay(PARK, date, exception)).toMatchObject(expected);
  });
});

describe('getFreshCrowd', () => {
  const parkDay = { crowd: 'quiet', updatedAt: '2027-01-08T15:00:00.000Z' };
  const expiryTime = Date.parse(parkDay.updatedAt) + CROWD_MAX_AGE_MS;

  it('returns a word that is two hours old', () => {
    expect(getFreshCrowd(parkDay, expiryTime)).toBe('quiet');
  });

  it('returns null for an older word', () => {
    expect(getFreshCrowd(parkDay, expiryTime + 1)).toBeNull();
  });

  it('returns null without a word', () => {
    expect(getFreshCrowd({}, expiryTime)).toBeNull();
  });
});
