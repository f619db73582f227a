import * as v from 'valibot';
import {
  BlockoutSchema,
  EventSchema,
  HouseSchema,
  ParkDaysResponseSchema,
} from '../../../functions/contract/catalogSchemas';
import {
  CentsSchema,
  IdSchema,
  TimeSchema,
} from '../../../functions/contract/fieldSchemas';
import { HoursExceptionSchema } from '../../../functions/contract/recordTypes';

const BLOCKOUT = { tierId: 'tier', date: '2027-01-08' };
const HOUSE = { id: 'house', eventId: 'event', name: 'Static' };
const PARK_DATE = { parkId: 'epcot', date: '2027-01-08' };

describe('schemas', () => {
  it.each([
    ['a negative amount', CentsSchema, -1],
    ['a fraction of a cent', CentsSchema, 1.5],
    ['an amount over $100,000', CentsSchema, 10000001],
    ['an id with a slash', IdSchema, 'a/b'],
    ['an id that every object inherits', IdSchema, 'constructor'],
    ['the time 24:00', TimeSchema, '24:00'],
    ['a blank name', HouseSchema, { ...HOUSE, name: ' ' }],
    ['a blockout of no parks', BlockoutSchema, { ...BLOCKOUT, parkIds: [] }],
    [
      'a park listed twice',
      BlockoutSchema,
      { ...BLOCKOUT, parkIds: ['a', 'a'] },
    ],
    [
      'an open day without hours',
      ParkDaysResponseSchema,
      { parkDays: [{ ...PARK_DATE, closed: false, earlyClose: false }] },
    ],
  ])('reject %s', (_description, schema, input) => {
    expect(v.is(schema, input)).toBe(false);
  });

  it('strip unknown fields', () => {
    expect(v.parse(HouseSchema, { ...HOUSE, addedLater: true })).toEqual(HOUSE);
  });

  it('sort the dates of an event', () => {
    expect(
      v.parse(EventSchema.entries.dates, ['2027-01-09', '2027-01-08']),
    ).toEqual(['2027-01-08', '2027-01-09']);
  });

  it('derive the id of an hours exception from its park and date', () => {
    expect(
      v.parse(HoursExceptionSchema, { ...PARK_DATE, id: 'other' }).id,
    ).toBe('epcot_2027-01-08');
  });
});
