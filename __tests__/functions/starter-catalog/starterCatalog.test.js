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

  it('lists days of a month', () => {
    expect(expandDateRules(['2027-01: 3 15'])).toEqual([
      '2027-01-03',
      '2027-01-15',
    ]);
  });

  it.each([
    '2027-01-10..2027-01-01',
    '2027-01-01..2027-01-10 Sat Sunday',
    'July',
    '2027-02: 28 29',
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

  it('has a 2027 season, without houses, of every 2026 event', () => {
    const houseCounts = records.events
      .filter(({ id }) => id.endsWith('2026'))
      .map(({ id }) => findRecord('events', id.replace('2026', '2027')))
      .map(nextSeason => nextSeason?.houseIds.length);
    expect(new Set(houseCounts)).toEqual(new Set([0]));
  });

  it.each([
    ['howl-o-scream-orlando-2026', 23],
    ['not-so-scary-2026', 38],
    ['very-merry-2026', 25],
  ])('confirms %s with all %i nights', (id, nightCount) => {
    const { dates, provisional, partialDates } = findRecord('events', id);
    expect(dates).toHaveLength(nightCount);
    expect(provisional || partialDates).toBeFalsy();
  });

  it('marks an event that lists only its first and last nights', () => {
    expect(findRecord('events', 'not-so-scary-2027')).toMatchObject({
      provisional: true,
      partialDates: true,
    });
  });

  it('closes Magic Kingdom at 18:00 on exactly the confirmed party nights', () => {
    const partyDates = ['not-so-scary-2026', 'very-merry-2026'].flatMap(
      id => findRecord('events', id).dates,
    );
    expect(
      records.hoursExceptions.filter(
        ({ parkId }) => parkId === 'magic-kingdom',
      ),
    ).toMatchObject(partyDates.map(date => ({ date, close: '18:00' })));
  });

  it('credits the levels of the ten parks that have them', () => {
    expect(
      records.parks
        .filter(({ monthLevels }) => monthLevels)
        .map(({ levelsCredit }) => levelsCredit),
    ).toEqual(Array(10).fill('Queue-Times.com'));
  });

  it('gives every park a position', () => {
    expect(records.parks.filter(({ position }) => !position)).toEqual([]);
  });

  it.each([
    ['magic-kingdom', 3500],
    ['typhoon-lagoon', 0],
    ['aquatica', 3700],
    ['busch-gardens-tampa-bay', 3200],
  ])('charges for parking at %s %i cents', (parkId, expectedCents) => {
    const park = findRecord('parks', parkId);
    expect(
      park.parkingCents ?? findRecord('resorts', park.resortId).parkingCents,
    ).toBe(expectedCents);
  });

  it('gives every parking perk the terms that its title states', () => {
    const perks = records.perks.filter(
      ({ category }) => category === 'parking',
    );
    expect(
      perks.map(perk => [perk.percentOff, Boolean(perk.startsAfterFirstVisit)]),
    ).toEqual(
      perks.map(({ title }) => [
        title.startsWith('Half') ? 50 : 100,
        title.endsWith('after the first visit'),
      ]),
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
