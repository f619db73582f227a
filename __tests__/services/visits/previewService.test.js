import { previewActivities } from '../../../services/visits/previewService';
import { createVisit } from '../../../services/visits/visitService';
import { TestHousehold } from '../../support/testHousehold';

const PARKED_DAY = { parkIds: ['islands-of-adventure'], parkingUsed: true };

let household;

// This tier saves on parking only after its first visit.
beforeEach(() => {
  household = new TestHousehold()
    .addPass('Ann', 'universal-2-park-preferred')
    .logDay('Ann', { ...PARKED_DAY, date: '2026-11-01' })
    .logDay('Ann', { ...PARKED_DAY, date: '2026-12-01' });
});

test.each([
  ['before the first visit', '2026-10-01', 0],
  ['after the first visit', '2026-11-15', 3500],
  ['on a day that has parking', '2026-12-01', 0],
])('parking %s, on %s, previews as %i cents', (_name, date, parkingCents) => {
  const draft = createVisit({ ...PARKED_DAY, id: 'new', passId: 'Ann', date });
  expect(previewActivities(household.context, [draft])).toMatchObject([
    { parkingCents },
  ]);
});

test('the first visit previews with parking once moved after the second', () => {
  const savedVisit = household.getVisit('Ann');
  expect(
    previewActivities(
      household.context,
      [{ ...savedVisit, date: '2026-12-15' }],
      [savedVisit],
    ),
  ).toMatchObject([{ parkingCents: 3500 }]);
});

test('a visit moved to a logged day previews with the amount that saving gives', () => {
  const savedVisit = household.getVisit('Ann');
  const [preview] = previewActivities(
    household.context,
    [{ ...savedVisit, date: '2026-12-01' }],
    [savedVisit],
  );
  household.editDay(savedVisit, { date: '2026-12-01' });
  expect(preview).toEqual(household.getVisit('Ann'));
});
