import { parseTime } from '../../../functions/contract/timeParser';

it.each([
  ['9', '09:00'],
  ['9am', '09:00'],
  ['5:30 p.m.', '17:30'],
  ['12 AM', '00:00'],
  ['12:15 PM', '12:15'],
  ['17:30:00', '17:30'],
  ['1730', '17:30'],
  ['24:00', '00:00'],
  ['25:00', '01:00'],
  ['Midnight', '00:00'],
])('reads %s as %s', (text, expectedTime) => {
  expect(parseTime(text)).toBe(expectedTime);
});

it.each(['', '13 PM', '0am', '9:60', '29:00', '9:5', '0.375', 'late'])(
  'refuses "%s"',
  text => {
    expect(parseTime(text)).toBeNull();
  },
);
