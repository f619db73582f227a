import { revertImport } from '../../../services/spreadsheets/importCommitService';
import { createDisneyHousehold, previewFile } from '../../support/testImport';

test('Undo removes an imported visit that has moved to another term', async () => {
  const household = createDisneyHousehold('Me').addPass(
    'Me',
    'disney-incredi-pass',
    {
      id: 'renewal',
      renewedFromId: 'Me',
      purchaseDate: '2027-02-01',
      expiryDate: '2028-01-31',
    },
  );
  const preview = await previewFile('Date,Park\n2026-03-04,MK', {
    context: household.context,
  });
  household
    .changeContext({ ledgers: preview.ledgers })
    .editDay(preview.activities[0], { date: '2027-03-04' })
    .applyRule(revertImport, preview);
  expect(household.getLedger('renewal').visits).toEqual([]);
});
