import * as v from 'valibot';
import { normalizeName } from '../../../functions/contract/csvTable';
import {
  RECORD_SCHEMAS,
  RECORD_TYPES,
} from '../../../functions/contract/recordTypes';
import { buildStarterRecords } from '../../../functions/starter-catalog';
import { expandDateRules } from '../../../functions/starter-catalog/dateRules';

const records = buildStarterRecords();

const findRecord = (type, recordId) =>
  records[type].find(({ id }) => id === recordId);

describe('expandDateRules', () => {
  it('merges dates, ranges and weekdays in order', () => {
    expect(
      expandDateRules([
        '2027-01-20',
        '2027-01-01..2027-01-02',
        '2027-01-01..2027-01-10 Sat',
      ]),
    ).toEqual(['2027-01-01', '2027-01-02', '2027-01-09', '2027-01-20']);
  });

  it.each([
    '2027-01-10..2027-01-01',
    '2027-01-01..2027-01-10 Sat Sunday',
    'July',
  ])('rejects %s', rule => {
    expect(() => expandDateRules([rule])).toThrow(rule);
  });
});

describe('the starter catalog', () => {
  it.each(RECORD_TYPES)('has valid %s with distinct ids', type => {
    const ids = records[type].map(
      record => v.parse(RECORD_SCHEMAS[type], record).id,
    );
    expect(ids).toEqual([...new Set(ids)]);
  });

  it.each([
    ['tiers', 'parkIds', 'parks'],
    ['tiers', 'perkIds', 'perks'],
    ['tiers', 'eventId', 'events'],
    ['events', 'parkIds', 'parks'],
  ])('points %s.%s to %s of the same resort', (type, field, targetType) => {
    const brokenRecords = records[type].filter(record =>
      [record[field] ?? []]
        .flat()
        .some(id => findRecord(targetType, id)?.resortId !== record.resortId),
    );
    expect(brokenRecords).toEqual([]);
  });

  it('blocks out only parks that the tier covers', () => {
    const uncoveredParkIds = records.blockoutCalendars.flatMap(
      ({ id, blockouts }) =>
        blockouts
          .flatMap(({ parkIds = [] }) => parkIds)
          .filter(parkId => !findRecord('tiers', id).parkIds.includes(parkId)),
    );
    expect(uncoveredParkIds).toEqual([]);
  });

  it('gives every perk to a tier', () => {
    const usedPerkIds = records.tiers.flatMap(({ perkIds }) => perkIds);
    expect(records.perks.filter(({ id }) => !usedPerkIds.includes(id))).toEqual(
      [],
    );
  });

  it('has no name or alias that matches two parks', () => {
    const names = records.parks.flatMap(({ name, aliases }) =>
      [name, ...aliases].map(normalizeName),
    );
    expect(names).toEqual([...new Set(names)]);
  });

  it('has the 48 nights and ten houses of Horror Nights 2026', () => {
    const { dates, houseIds } = findRecord('events', 'horror-nights-2026');
    expect(dates).toHaveLength(48);
    expect(houseIds).toHaveLength(10);
  });

  it('projects every event to 2027, provisional and without houses', () => {
    const projectedEvents = records.events.filter(({ name }) =>
      name.endsWith('2027'),
    );
    expect(projectedEvents).toMatchObject(
      Array(records.events.length / 2).fill({
        provisional: true,
        houseIds: [],
      }),
    );
  });

  it('blocks out the Saturdays that Frequent Fear Plus skips', () => {
    const { blockouts } = findRecord(
      'blockoutCalendars',
      'frequent-fear-plus-2026',
    );
    expect(blockouts.map(({ date }) => date)).toEqual(
      expandDateRules(['2026-09-05..2026-10-24 Sat']),
    );
  });
});
