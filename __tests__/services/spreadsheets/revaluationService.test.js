import fc from 'fast-check';
import { addDays } from '../../../functions/contract/calendarDates';
import { indexLedgers } from '../../../services/records/ledgerService';
import { revalueInSteps } from '../../../services/spreadsheets/revaluationService';
import { revalueChangedDays } from '../../../services/visits/dayValueService';
import { createVisit } from '../../../services/visits/visitService';
import { runToCompletion } from '../../../utils/tasks';
import { householdArbitrary } from '../../support/arbitraryHouseholds';
import { createId } from '../../support/builders';

// Some are before the household's first visits, which moves each pass's first day.
const visitArbitrary = fc
  .record({
    passId: fc.constantFrom('Mom', 'Dad'),
    date: fc
      .noBias(fc.nat(300))
      .map(dayCount => addDays('2026-06-29', dayCount)),
    parkingUsed: fc.boolean(),
  })
  .map(fields =>
    createVisit({
      ...fields,
      id: createId(),
      parkIds: ['islands-of-adventure'],
    }),
  );

test('revaluing in steps equals revaluing at once', () => {
  fc.assert(
    fc.property(
      householdArbitrary,
      fc.array(visitArbitrary, { minLength: 300, maxLength: 600 }),
      (context, visits) => {
        const ledgers = indexLedgers(
          Object.values(context.ledgers).map(ledger => ({
            ...ledger,
            visits: ledger.visits.concat(
              visits.filter(({ passId }) => passId === ledger.pass.id),
            ),
          })),
        );
        const expectedLedgers = revalueChangedDays(
          context.catalog,
          context.ledgers,
          ledgers,
        );
        expect(
          expectedLedgers.Dad.visits.some(visit => visit.parkingCents > 0),
        ).toBe(true);
        expect(
          runToCompletion(
            revalueInSteps(context.catalog, context.ledgers, ledgers),
          ),
        ).toEqual(expectedLedgers);
      },
    ),
    { seed: 11, numRuns: 25 },
  );
});
