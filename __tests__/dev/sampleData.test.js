import { buildSampleCrowdWords } from '../../dev/sampleData/sampleCrowds.mjs';
import { SAMPLE_FACTS } from '../../dev/sampleData/sampleFacts.mjs';
import { buildSampleRecords } from '../../dev/sampleData/sampleRecords.mjs';
import { createSampleRefresher } from '../../dev/sampleData/sampleRefresher.mjs';
import { MINUTE_MS } from '../../functions/contract/calendarDates';
import { buildStarterRecords } from '../../functions/starter-catalog';
import { STORED_INDEX } from '../support/storedRecords';

const starterRecords = buildStarterRecords();

describe('SAMPLE_FACTS', () => {
  it.each(['blockedTier', 'perkTier'])(
    'names %s as the starter catalog does',
    fact => {
      const { tierId, tierName, resortName } = SAMPLE_FACTS[fact];
      const resort = starterRecords.resorts.find(
        ({ name }) => name === resortName,
      );
      expect(starterRecords.tiers).toContainEqual(
        expect.objectContaining({
          id: tierId,
          name: tierName,
          resortId: resort.id,
          residentOnly: false,
        }),
      );
    },
  );
});

describe('buildSampleRecords', () => {
  it('blocks every park on a date that had a one-park blockout', () => {
    const [{ blockouts }] = buildSampleRecords(
      starterRecords,
      '2026-02-07',
    ).blockoutCalendars;
    expect(blockouts.filter(({ date }) => date === '2026-02-07')).toEqual([
      { date: '2026-02-07' },
    ]);
  });

  it('runs both seasons from 20 days before today to 20 days after', () => {
    const { events } = buildSampleRecords(starterRecords, '2031-01-01');
    expect(events.map(({ dates }) => [dates[0], dates.at(-1)])).toEqual(
      Array(2).fill(['2030-12-12', '2031-01-21']),
    );
  });

  it('keeps a house that an editor added to a sample season', () => {
    const { eventId } = SAMPLE_FACTS.seasons[0];
    const { events } = buildSampleRecords(
      { ...starterRecords, houses: [{ id: 'added', eventId, name: 'Added' }] },
      '2027-01-08',
    );
    expect(events[0].houseIds).toContain('added');
  });

  it('does not repeat the perks of a tier kept from an earlier day', () => {
    const { tiers } = buildSampleRecords(starterRecords, '2027-01-08');
    expect(
      buildSampleRecords({ ...starterRecords, tiers }, '2027-06-01').tiers,
    ).toEqual(tiers);
  });
});

describe('buildSampleCrowdWords', () => {
  const updatedAt = '2027-01-08T17:00:00.000Z';
  const word = { date: '2027-01-08', crowd: 'packed', updatedAt };
  const buildWords = storedWords =>
    buildSampleCrowdWords(
      STORED_INDEX,
      { epcot: storedWords },
      Date.parse(updatedAt),
    );

  it('withdraws its word once waits give one', () => {
    expect(buildWords({ computed: word }).epcot).toBeNull();
  });

  it('keeps a word that an editor set', () => {
    expect(
      buildWords({ editor: { ...word, changedBy: 'Test editor' } }),
    ).not.toHaveProperty('epcot');
  });
});

describe('createSampleRefresher', () => {
  let now;
  let saveRecords;
  let saveEditorWords;
  let refreshSampleData;

  beforeEach(async () => {
    now = Date.parse('2027-01-08T23:45-05:00');
    saveRecords = jest.fn((_author, buildChanges) =>
      buildChanges(starterRecords),
    );
    saveEditorWords = jest.fn();
    refreshSampleData = createSampleRefresher(
      {
        publishingService: { saveRecords },
        waitHistoryService: { loadHistory: jest.fn() },
        recordRepository: { readRecords: () => starterRecords },
        crowdRepository: { saveEditorWords, readCrowdWords: () => ({}) },
      },
      jest.fn(),
      { now: () => now },
    );
    await refreshSampleData();
    jest.clearAllMocks();
  });

  it('writes nothing while the data is current', async () => {
    now += MINUTE_MS;
    await refreshSampleData();
    expect(saveRecords).not.toHaveBeenCalled();
    expect(saveEditorWords).not.toHaveBeenCalled();
  });

  it('renews only the crowd words after ten minutes', async () => {
    now += 10 * MINUTE_MS;
    await refreshSampleData();
    expect(saveRecords).not.toHaveBeenCalled();
    expect(saveEditorWords).toHaveBeenCalledTimes(1);
  });

  it('moves to the new date at midnight in Florida', async () => {
    now += 15 * MINUTE_MS;
    await refreshSampleData();
    expect(saveRecords.mock.results[0].value.hoursExceptions).toMatchObject([
      { date: '2027-01-09' },
    ]);
    expect(saveEditorWords.mock.lastCall[0].epcot.date).toBe('2027-01-09');
  });
});
