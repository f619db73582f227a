import fc from 'fast-check';
import { serializeBackup } from '../../services/backup/backupService';
import { summarizePass } from '../../services/payback/paybackPresenter';
import {
  indexByDate,
  listActivities,
  listVisitedParkIds,
} from '../../services/records/activityService';
import { RuleError } from '../../services/records/ruleError';
import { selectViewContext } from '../../store/contexts';
import {
  parseRawRecords,
  readRawRecords,
  StorageWriteError,
} from '../../store/recordStorage';
import { listUnique, sumBy } from '../../utils/collections';
import { EVENT_PASS_FIELDS } from '../support/builders';
import { readBackupText } from '../support/testHousehold';
import { flushListeners, launchPhone } from '../support/testPhone';
import { chooseTargets, USER_ACTIONS } from '../support/userActions';

jest.useFakeTimers();

const recountTotal = ({ visits, redemptions }) =>
  [
    ...visits.flatMap(visit => [
      visit.entrySavingCents,
      visit.extraSavingCents,
    ]),
    ...redemptions.map(use => use.savingCents),
  ].reduce((total, cents) => total + cents, 0);

const expectParkingOnceADay = ledgerList => {
  const parkedDays = ledgerList.flatMap(ledger =>
    listActivities(ledger)
      .filter(
        ({ parkingCents, perkId, savingCents }) =>
          parkingCents > 0 || (perkId === 'parking' && savingCents > 0),
      )
      .map(({ date }) => `${ledger.pass.resortId} ${date}`),
  );
  expect(parkedDays).toEqual(listUnique(parkedDays));
};

const DAY_PRICES = { castle: 16900, future: 15900, 'castle,future': 24900 };

// A pass corrected from an event pass keeps its nights' amounts.
const expectDefaultsToAddUp = ledgerList =>
  ledgerList
    .filter(({ pass }) => pass.purchaseDate !== EVENT_PASS_FIELDS.purchaseDate)
    .flatMap(({ visits }) => [...indexByDate(visits).values()])
    .filter(visits =>
      visits.every(({ entrySource }) => entrySource === 'default'),
    )
    .forEach(visits =>
      expect(sumBy(visits, visit => visit.entrySavingCents)).toBe(
        DAY_PRICES[listVisitedParkIds(visits).sort()],
      ),
    );

const expectInvariants = async phone => {
  const records = phone.getRecords();
  const { ledgers, holders, plannedVisits, settings } = records;
  const ledgerList = Object.values(ledgers);
  const context = phone.select(selectViewContext);
  const expectedParts = { ledgers, holders, plannedVisits, damagedRecords: [] };
  expect(
    parseRawRecords(await readRawRecords(phone.storage), records).records,
  ).toEqual(expect.objectContaining(expectedParts));
  expect(
    readBackupText(serializeBackup(records, '2026-10-01T16:00:00.000Z')),
  ).toEqual(expect.objectContaining(expectedParts));
  expect(settings.celebratedPassIds.filter(passId => !ledgers[passId])).toEqual(
    [],
  );
  expect(
    ledgerList.map(
      ledger => summarizePass(context, ledger).payback.recoveredCents,
    ),
  ).toEqual(ledgerList.map(recountTotal));
  expectParkingOnceADay(ledgerList);
  expectDefaultsToAddUp(ledgerList);
};

/** Resolves true where the action ran and was accepted. */
const runAction = async (phone, thunk) => {
  try {
    await phone.dispatch(thunk);
    return true;
  } catch (error) {
    if (!(error instanceof RuleError || error instanceof StorageWriteError)) {
      throw error;
    }
    await flushListeners();
    return false;
  }
};

const stepArbitrary = fc.record({
  name: fc.constantFrom(
    ...Object.keys(USER_ACTIONS),
    ...Array(8).fill('logDay'),
    ...Array(3).fill('editDay'),
  ),
  number: fc.noBias(fc.nat(1000)),
  failsWrites: fc.constantFrom(false, false, false, false, false, true),
});

const SETUP_STEPS = ['purchasePro', 'addEventPass', 'addPass', 'addNight'].map(
  name => ({ name, number: 400, failsWrites: false }),
);

test('random actions and faults never lose, orphan or miscount a record', async () => {
  const acceptedNames = new Set();
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 40, maxLength: 60 }),
      async steps => {
        const phone = await launchPhone();
        const memory = {};
        for (const [index, { name, number, failsWrites }] of [
          ...SETUP_STEPS,
          ...steps,
        ].entries()) {
          const { ledgers } = phone.getRecords();
          phone.device.setState({ failsWrites });
          const thunk = USER_ACTIONS[name]({
            phone,
            memory,
            context: phone.select(selectViewContext),
            number,
            id: `step-${index}`,
            ...chooseTargets(ledgers, number),
          });
          const isAccepted = thunk && (await runAction(phone, thunk));
          if (isAccepted) {
            acceptedNames.add(name);
          }
          if (!isAccepted || name.startsWith('restart')) {
            expect(phone.getRecords().ledgers).toEqual(ledgers);
          }
          await expectInvariants(phone);
        }
      },
    ),
    { seed: 8, numRuns: 30 },
  );
  expect([...acceptedNames].sort()).toEqual(Object.keys(USER_ACTIONS).sort());
});
