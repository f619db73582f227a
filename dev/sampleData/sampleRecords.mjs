import { addDays, listDates } from '../../functions/contract/calendarDates.js';
import { mergeRecordSets } from '../../functions/contract/recordTypes.js';
import { SAMPLE_FACTS } from './sampleFacts.mjs';

const SEASON_RADIUS_DAYS = 20;

const findById = (records, recordId) =>
  records.find(({ id }) => id === recordId);

const buildEarlyClose = today => {
  const { parkId, close } = SAMPLE_FACTS.earlyClose;
  return { hoursExceptions: [{ parkId, date: today, close }] };
};

const buildBlockout = (currentRecords, today) => {
  const { id, blockouts } = findById(
    currentRecords.blockoutCalendars,
    SAMPLE_FACTS.blockedTier.tierId,
  );
  const otherBlockouts = blockouts.filter(({ date }) => date !== today);
  return {
    blockoutCalendars: [
      { id, blockouts: [...otherBlockouts, { date: today }] },
    ],
  };
};

const buildPerks = (currentRecords, today) => {
  const { tierId, perkTitle, offerTitle } = SAMPLE_FACTS.perkTier;
  const tier = findById(currentRecords.tiers, tierId);
  const perks = [
    {
      id: 'sample-snack-credit',
      resortId: tier.resortId,
      title: perkTitle,
      category: 'monthly',
      defaultSavingCents: 1200,
      usesPerPeriod: 2,
      period: 'month',
    },
    {
      id: 'sample-offer',
      resortId: tier.resortId,
      title: offerTitle,
      category: 'offer',
      defaultSavingCents: 1500,
      usesPerPeriod: 1,
      period: 'none',
      validFrom: addDays(today, -3),
      validTo: addDays(today, 40),
    },
  ];
  const perkIds = [...new Set([...tier.perkIds, ...perks.map(({ id }) => id)])];
  return { perks, tiers: [{ ...tier, perkIds }] };
};

const buildSeason = (currentRecords, today, season) => {
  const { parkId, eventId, eventName, tierId, tierName, houseNames } = season;
  const { resortId } = findById(currentRecords.parks, parkId);
  const houses = houseNames.map((name, index) => ({
    id: `${eventId}-house-${index + 1}`,
    eventId,
    name,
  }));
  const storedHouses = currentRecords.houses.filter(
    house => house.eventId === eventId,
  );
  const event = {
    id: eventId,
    resortId,
    name: eventName,
    kind: 'halloween',
    parkIds: [parkId],
    dates: listDates(
      addDays(today, -SEASON_RADIUS_DAYS),
      addDays(today, SEASON_RADIUS_DAYS),
    ),
    houseIds: [...new Set([...houses, ...storedHouses].map(({ id }) => id))],
    open: '18:30',
    close: '02:00',
    nightPriceCents: 9000,
    separateTicket: true,
  };
  const tier = {
    id: tierId,
    resortId,
    name: tierName,
    eventId,
    parkIds: [parkId],
    residentOnly: false,
    listPriceCents: 24000,
    perkIds: [],
    featured: true,
  };
  return { events: [event], houses, tiers: [tier] };
};

/**
 * Returns the changes to `currentRecords` that make SAMPLE_FACTS true on `today`.
 * Earlier days keep the blockout and the early close that they were given.
 */
export const buildSampleRecords = (currentRecords, today) =>
  mergeRecordSets([
    buildEarlyClose(today),
    buildBlockout(currentRecords, today),
    buildPerks(currentRecords, today),
    ...SAMPLE_FACTS.seasons.map(season =>
      buildSeason(currentRecords, today, season),
    ),
  ]);
