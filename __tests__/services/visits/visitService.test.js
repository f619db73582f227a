import { indexCatalog } from '../../../services/catalog/catalogService';
import { putVisits } from '../../../services/visits/visitService';
import { buildContext, buildLedger, buildVisit } from '../../support/builders';

const context = buildContext([buildLedger({ tierId: 'silver' })]);

test.each([
  ['a future date', '2027-01-09'],
  ['a blockout date', '2026-07-04'],
])('saves %s', (_name, date) => {
  expect(putVisits(context, [buildVisit({ date })]).pass.visits).toHaveLength(
    1,
  );
});

test.each([
  [{ date: '2026-01-09' }, /within this pass’s term/],
  [{ date: '2027-01-10' }, /within this pass’s term/],
  [{ date: '' }, /Choose a date/],
  [{ parkIds: [] }, /at least one park/],
  [{ parkIds: ['reef'] }, /doesn’t cover Reef Park/],
  [{ note: 'x'.repeat(201) }, /at most 200 characters/],
])('refuses %j', (fields, message) => {
  expect(() => putVisits(context, [buildVisit(fields)])).toThrow(message);
});

test('a visit to a park missing from the catalog can be edited', () => {
  const visit = buildVisit({ parkIds: ['demolished'] });
  const ledgers = putVisits(
    buildContext([buildLedger({}, { visits: [visit] })]),
    [{ ...visit, note: 'Last day' }],
    [visit],
  );
  expect(ledgers.pass.visits).toEqual([{ ...visit, note: 'Last day' }]);
});

test('a visit saves with no catalog', () => {
  expect(
    putVisits({ ...context, catalog: indexCatalog({}) }, [
      buildVisit({ parkIds: [] }),
    ]).pass.visits,
  ).toHaveLength(1);
});
