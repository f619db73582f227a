import { listDates } from '../../../functions/contract/calendarDates';
import { toTimestamp } from '../../../functions/contract/parkTime';
import {
  applyNight,
  applyNightState,
  applyRating,
  applyStamp,
  removeStamp,
} from '../../../services/nights/nightService';
import {
  getTonightDate,
  isCoveringPass,
  listNightOptions,
  summarizeSeason,
} from '../../../services/nights/seasonService';
import { computePayback } from '../../../services/payback/paybackService';
import { applyVisit, removeVisit } from '../../../services/visits/visitService';
import {
  buildContext,
  buildLedger,
  buildPass,
  buildVisit,
  EVENT_PASS_FIELDS,
  TODAY,
} from '../../support/builders';
import { catalog } from '../../support/testCatalog';

const passId = EVENT_PASS_FIELDS.id;
const nightId = `night-${TODAY}`;
let context;

const getLedger = () => context.ledgers[passId];
const commitChange = (applyChange, payload) => {
  context = {
    ...context,
    ledgers: applyChange(context, { passId, ...payload }),
  };
};
const addNight = date =>
  commitChange(applyNight, {
    id: `night-${date}`,
    visitId: `visit-${date}`,
    date,
  });
const stampHouse = (houseId, rating = null) => {
  commitChange(applyStamp, { id: `stamp-${houseId}`, nightId, houseId });
  commitChange(applyRating, { nightId, houseId, rating });
};

beforeEach(() => {
  context = buildContext([buildLedger(EVENT_PASS_FIELDS)], { isPro: true });
  addNight(TODAY);
});

test('twelve $90 nights pay back a $240 pass on the third', () => {
  listDates('2026-10-02', '2026-10-12').forEach(addNight);
  expect(computePayback(getLedger())).toMatchObject({
    recoveredCents: 108000,
    costPerVisitCents: 2000,
    breakEvenDate: '2026-10-03',
  });
});

test('a visit already logged on the date becomes the night’s', () => {
  commitChange(
    applyVisit,
    buildVisit({ id: 'typed', passId, date: '2026-10-02' }),
  );
  addNight('2026-10-02');
  expect(getLedger().nights.map(night => night.visitId)).toEqual(
    getLedger().visits.map(visit => visit.id),
  );
});

test('a date has one night', () => {
  expect(() => addNight(TODAY)).toThrow('That night is already logged.');
});

test('a night needs Pro', () => {
  context.isPro = false;
  expect(() => addNight('2026-10-02')).toThrow(/need Pro/);
});

test('stamping a house again changes nothing', () => {
  stampHouse('crypt', 5);
  expect(
    applyStamp(context, { id: 'again', passId, nightId, houseId: 'crypt' }),
  ).toBe(context.ledgers);
});

test('the average counts only rated stamps', () => {
  stampHouse('crypt', 5);
  stampHouse('asylum', 2);
  stampHouse('swamp');
  expect(summarizeSeason(catalog, getLedger())).toMatchObject({
    tally: 3,
    averageLabel: '3.5',
  });
});

test('the average is a dash with no rating', () => {
  stampHouse('swamp');
  expect(summarizeSeason(catalog, getLedger()).averageLabel).toBe('—');
});

test('houses are ranked by rating, apart from those not walked', () => {
  stampHouse('swamp');
  stampHouse('asylum', 2);
  stampHouse('crypt', 5);
  expect(summarizeSeason(catalog, getLedger())).toMatchObject({
    rankedHouses: [{ id: 'crypt' }, { id: 'asylum' }, { id: 'swamp' }],
    unwalkedHouses: [{ id: 'attic' }],
  });
});

test('deleting the visit deletes the night and its stamps', () => {
  stampHouse('crypt');
  commitChange(removeVisit, getLedger().visits[0]);
  expect(getLedger()).toEqual(buildLedger(EVENT_PASS_FIELDS));
});

test.each(
  [applyStamp, applyRating, removeStamp, applyVisit, removeVisit].map(
    change => [change.name, change],
  ),
)('a finished night refuses %s', (_name, applyChange) => {
  stampHouse('crypt');
  commitChange(applyNightState, { nightId, state: 'finished' });
  expect(() =>
    commitChange(applyChange, {
      ...getLedger().visits[0],
      nightId,
      houseId: 'crypt',
      rating: 3,
    }),
  ).toThrow(/finished/);
});

test('a reopened night takes stamps', () => {
  commitChange(applyNightState, { nightId, state: 'finished' });
  commitChange(applyNightState, { nightId, state: 'open' });
  stampHouse('crypt');
  expect(getLedger().stamps).toHaveLength(1);
});

test.each([
  ['00:40', '2026-10-01'],
  ['03:59', '2026-10-01'],
  ['04:00', '2026-10-02'],
])('at %s on October 2 tonight is %s', (time, date) => {
  expect(getTonightDate(toTimestamp('2026-10-02', time))).toBe(date);
});

test('the options start with tonight and mark skipped and logged nights', () => {
  expect(
    listNightOptions(catalog, getLedger(), '2026-10-03').slice(0, 3),
  ).toMatchObject([
    { date: '2026-10-03', isTonight: true, isSkipped: true },
    { date: '2026-10-02', isSkipped: false, loggedNightId: undefined },
    { date: TODAY, loggedNightId: nightId },
  ]);
});

test.each([
  [undefined, true],
  ['fright', true],
  ['another-event', false],
])('the event pass covers a link to %s: %s', (eventId, expected) => {
  expect(isCoveringPass(catalog, buildPass(EVENT_PASS_FIELDS), eventId)).toBe(
    expected,
  );
});

test('a night on an annual pass cannot be stamped without Pro', () => {
  getLedger().pass.kind = 'annual';
  context.isPro = false;
  expect(() => stampHouse('crypt')).toThrow(/needs Pro/);
});
