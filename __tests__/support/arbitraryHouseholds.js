import fc from 'fast-check';
import { addDays } from '../../functions/contract/calendarDates';
import {
  applyOwnPerk,
  listOfferedPerks,
} from '../../services/perks/perkService';
import {
  createLedger,
  indexLedgers,
} from '../../services/records/ledgerService';
import { RuleError } from '../../services/records/ruleError';
import { applyDay } from '../../services/visits/dayService';
import { createVisit } from '../../services/visits/visitService';
import { createId } from './builders';
import { TestHousehold } from './testHousehold';

/** `context` with the same passes, but nothing logged and no own perks. */
export const emptyLedgers = context => ({
  ...context,
  ledgers: indexLedgers(
    Object.values(context.ledgers).map(({ pass }) =>
      createLedger({ ...pass, ownPerks: [] }),
    ),
  ),
});

// The Universal tiers differ in parking, which starts after a pass's first visit.
const createHousehold = () =>
  new TestHousehold()
    .addPass('Mom', 'universal-2-park-power', {
      holderName: '=Mom, "M"',
      nickname: '-',
    })
    .addPass('Dad', 'universal-2-park-preferred', { holderName: 'Dad & Zoë' })
    .addPass('Dad', 'seaworld-platinum', { id: 'Sea' })
    .applyRule(applyOwnPerk, {
      passId: 'Sea',
      id: 'own',
      title: 'Free parking',
      defaultSavingCents: 700,
      usesPerPeriod: null,
      period: 'none',
    });

const logArbitrary = fc.record({
  passId: fc.constantFrom('Mom', 'Dad', 'Sea'),
  date: fc.nat(4).map(dayCount => addDays('2026-07-01', dayCount)),
  parkIndexes: fc.shuffledSubarray([0, 1], { minLength: 1 }),
  perkIndex: fc.option(fc.nat(50), { freq: 2 }),
  typedCents: fc.option(fc.nat(500000), { freq: 2 }),
  otherCents: fc.nat(9000),
  parkingUsed: fc.boolean(),
  quantity: fc.integer({ min: 1, max: 3 }),
  note: fc.oneof(
    fc.string({ unit: 'grapheme', maxLength: 20 }),
    fc.stringMatching(/^['=+@\-,;"\n\t a1]{0,8}$/),
  ),
});

const logVisit = (
  household,
  { passId, date, parkIndexes, typedCents, otherCents, parkingUsed, note },
) => {
  const { parkIds } =
    household.context.catalog.tiers[household.getLedger(passId).pass.tierId];
  const visit = createVisit({
    id: createId(),
    groupId: createId(),
    passId,
    date,
    parkIds: parkIndexes.map(index => parkIds[index]),
    ...(typedCents !== null && {
      entrySource: 'typed',
      entrySavingCents: typedCents,
    }),
    extraSavingCents: otherCents,
    parkingUsed,
    note,
  });
  household.applyRule(applyDay, { visits: [visit] });
};

const logPerkUse = (
  household,
  { passId, date, perkIndex, typedCents, otherCents, quantity, note },
) => {
  const perks = listOfferedPerks(
    household.context.catalog,
    household.getLedger(passId).pass,
    date,
  );
  try {
    household.logPerkUse(passId, {
      perkId: perks[perkIndex % perks.length].id,
      saving: typedCents === null ? null : String(typedCents / 100),
      bill: String(otherCents / 100),
      date,
      quantity,
      note,
    });
  } catch (error) {
    // A use beyond the allowance is refused.
    if (!(error instanceof RuleError)) {
      throw error;
    }
  }
};

/** The context of a family after random visits and perk uses on five days. */
export const householdArbitrary = fc
  .array(logArbitrary, { minLength: 8, maxLength: 20 })
  .map(logs => {
    const household = createHousehold();
    logs.forEach(log =>
      log.perkIndex === null
        ? logVisit(household, log)
        : logPerkUse(household, log),
    );
    return household.context;
  });
