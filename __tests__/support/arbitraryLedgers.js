import fc from 'fast-check';
import { addDays } from '../../functions/contract/calendarDates';
import { putRedemption } from '../../services/perks/redemptionService';
import { putVisits } from '../../services/visits/visitService';
import {
  buildContext,
  buildLedger,
  buildRedemption,
  buildVisit,
} from './builders';

const emptyPassesContext = buildContext(
  [
    buildLedger({ nickname: '=Mom, "M"' }),
    buildLedger({ id: 'second', holderId: 'Zoe', nickname: 'Zoë' }),
  ],
  { isPro: true },
);

const centsArbitrary = fc.integer({ min: 0, max: 500000 });

const entryArbitrary = fc.record({
  passId: fc.constantFrom('pass', 'second'),
  date: fc
    .integer({ min: 0, max: 364 })
    .map(dayCount => addDays('2026-01-10', dayCount)),
  parkIds: fc.shuffledSubarray(['castle', 'future'], { minLength: 1 }),
  entrySavingCents: centsArbitrary,
  parkingCents: fc.constantFrom(0, 100, 3500),
  otherCents: centsArbitrary,
  hasPerkUse: fc.boolean(),
  note: fc.oneof(
    fc.string({ unit: 'grapheme', maxLength: 20 }),
    fc.stringMatching(/^['=+@\-,;"\n\t a1]{0,8}$/),
  ),
});

/** The ledgers of `emptyPassesContext` after random visits and perk uses. */
export const ledgersArbitrary = fc
  .uniqueArray(entryArbitrary, {
    minLength: 1,
    maxLength: 15,
    selector: entry => entry.date,
  })
  .map(entries =>
    entries.reduce((previousLedgers, { otherCents, hasPerkUse, ...fields }) => {
      const visit = buildVisit({
        ...fields,
        extraSavingCents: fields.parkingCents + otherCents,
      });
      const ledgers = putVisits(
        { ...emptyPassesContext, ledgers: previousLedgers },
        [visit],
      );
      const redemption = buildRedemption({
        passId: visit.passId,
        date: visit.date,
        perkId: 'dining',
        savingCents: otherCents,
        typedSavingCents: otherCents,
      });
      return hasPerkUse
        ? putRedemption({ ...emptyPassesContext, ledgers }, redemption)
        : ledgers;
    }, emptyPassesContext.ledgers),
  );
