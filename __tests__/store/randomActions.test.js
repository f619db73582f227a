import fc from 'fast-check';
import { addDays } from '../../functions/contract/calendarDates';
import { parseBackup } from '../../services/backup/backupService';
import { findIntegrityFault } from '../../services/records/integrityService';
import { RuleError } from '../../services/records/ruleError';
import { readSpreadsheet } from '../../services/spreadsheets/spreadsheetService';
import { restoreBackup, shareBackup } from '../../store/backupThunks';
import * as thunks from '../../store/ledgerThunks';
import { checkOnProperty } from '../../store/notificationThunks';
import { getPassSummary } from '../../store/passSelectors';
import { setReminderEnabled } from '../../store/permissionThunks';
import { readRecords, StorageWriteError } from '../../store/recordStorage';
import { selectContext } from '../../store/selectors';
import { commitImport, previewImport } from '../../store/spreadsheetThunks';
import { eraseAllData, loadStore } from '../../store/storageThunks';
import { purchasePro } from '../../store/subscriptionThunks';
import {
  buildPassFields,
  buildRedemption,
  buildVisit,
  EVENT_PASS_FIELDS,
  TODAY,
} from '../support/builders';
import { LAKESIDE_POSITION } from '../support/testCatalog';
import { flushListeners, launchPhone } from '../support/testPhone';

jest.useFakeTimers();

// Each takes a step's random choices, and returns a thunk or, where it has no target, nothing.
const USER_ACTIONS = {
  addPass: ({ id, number }) =>
    thunks.savePass(buildPassFields({ id, pricePaid: number * 50 })),
  addEventPass: ({ id }) =>
    thunks.savePass(buildPassFields({ ...EVENT_PASS_FIELDS, id })),
  editDates: ({ pass, date }) =>
    pass && thunks.savePass({ id: pass.id, expiryDate: addDays(date, 20) }),
  editTier: ({ pass }) =>
    pass &&
    thunks.savePass({
      id: pass.id,
      tierId: 'silver',
      kind: 'annual',
      eventId: null,
    }),
  renewPass: ({ id, pass }) =>
    pass &&
    thunks.savePass(
      buildPassFields({
        id,
        renewedFromId: pass.id,
        purchaseDate: addDays(pass.expiryDate, 1),
        expiryDate: addDays(pass.expiryDate, 365),
      }),
    ),
  deletePass: ({ pass }) => pass && thunks.deletePass(pass.id),
  logVisit: ({ pass, date, number }) =>
    pass &&
    thunks.logVisits([
      buildVisit({ passId: pass.id, date, parkingCents: number }),
    ]),
  logFamilyVisit: ({ passes, date }) =>
    passes.length > 1 &&
    thunks.logVisits(
      passes.slice(0, 2).map(({ id }) => buildVisit({ passId: id, date })),
    ),
  editVisit: ({ visit, date, number }) =>
    visit && thunks.editVisit({ ...visit, date, entrySavingCents: number }),
  logPerkUse: ({ pass, date }) =>
    pass && thunks.saveRedemption(buildRedemption({ passId: pass.id, date })),
  editPerkUse: ({ redemption, date }) =>
    redemption && thunks.saveRedemption({ ...redemption, date }),
  mutePerk: ({ pass, number }) =>
    pass &&
    thunks.setPerkMuted({
      passId: pass.id,
      perkId: 'snack',
      isMuted: number % 2 === 0,
    }),
  deleteEntry: ({ entry, memory }) => {
    memory.deletedEntry = entry;
    return entry && thunks.deleteEntry(entry);
  },
  undoDelete: ({ memory }) =>
    memory.deletedEntry && thunks.undoDeleteEntry(memory.deletedEntry),
  addNight: ({ id, pass, date }) =>
    pass && thunks.addNight({ id, passId: pass.id, date }),
  stampHouse: ({ house }) => house && thunks.stampHouse(house),
  rateHouse: ({ house, number }) =>
    house && thunks.rateHouse({ ...house, rating: (number % 5) + 1 }),
  unstampHouse: ({ house }) => house && thunks.unstampHouse(house),
  setNightState: ({ house, number }) =>
    house &&
    thunks.setNightState({ ...house, state: number % 3 ? 'open' : 'finished' }),
  importSheet:
    ({ date }) =>
    async dispatch =>
      dispatch(
        commitImport(
          await dispatch(
            previewImport(readSpreadsheet(`Date,Park,Parking\n${date},FP,yes`)),
          ),
        ),
      ),
  backUp:
    ({ phone, memory }) =>
    async dispatch => {
      await dispatch(shareBackup());
      memory.backupText = phone.getSharedText();
    },
  restore: ({ memory }) =>
    memory.backupText && restoreBackup(parseBackup(memory.backupText)),
  eraseAllData: ({ number }) => number % 3 === 0 && eraseAllData(),
  purchasePro,
  lapsePlan:
    ({ phone }) =>
    () =>
      phone.adapters.billing.lapsePlan(),
  enableReminder: () => setReminderEnabled('notifyOnProperty', true),
  arriveAtResort: () => checkOnProperty(LAKESIDE_POSITION),
  moveClock:
    ({ phone, number }) =>
    () =>
      phone.setClock(addDays(TODAY, (number % 500) - 50), '12:00'),
  restart:
    ({ phone }) =>
    () =>
      phone.launchApp(),
  restartWithReadError:
    ({ phone }) =>
    async () => {
      phone.device.setState({ failsReads: true });
      await phone.launchApp();
      phone.device.setState({ failsReads: false });
      await phone.dispatch(loadStore());
    },
};

const chooseTargets = (ledgers, number) => {
  const chooseItem = items => items[number % items.length];
  const listRecords = kind =>
    Object.values(ledgers).flatMap(ledger => ledger[kind]);
  const pass = chooseItem(listRecords('pass'));
  const night = chooseItem(listRecords('nights'));
  return {
    pass,
    passes: listRecords('pass'),
    date: addDays(pass?.purchaseDate ?? TODAY, number % 23),
    visit: chooseItem(listRecords('visits')),
    redemption: chooseItem(listRecords('redemptions')),
    entry: chooseItem([
      ...listRecords('visits'),
      ...listRecords('redemptions'),
    ]),
    house: night && {
      passId: night.passId,
      nightId: night.id,
      houseId: chooseItem(['crypt', 'swamp']),
    },
  };
};

const recountTotal = ({ visits, redemptions }) =>
  [
    ...visits.flatMap(visit => [
      visit.entrySavingCents,
      visit.extraSavingCents,
    ]),
    ...redemptions.map(use => use.savingCents),
  ].reduce((total, cents) => total + cents, 0);

const expectInvariants = async phone => {
  const records = phone.getRecords();
  const ledgerList = Object.values(records.ledgers);
  const context = phone.select(selectContext);
  expect((await readRecords(phone.storage, records)).ledgers).toEqual(
    records.ledgers,
  );
  expect(findIntegrityFault(ledgerList)).toBeNull();
  expect(
    records.settings.celebratedPassIds.filter(
      passId => !records.ledgers[passId],
    ),
  ).toEqual([]);
  expect(
    ledgerList.map(
      ({ pass }) => getPassSummary(context, pass).payback.recoveredCents,
    ),
  ).toEqual(ledgerList.map(recountTotal));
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
  name: fc.constantFrom(...Object.keys(USER_ACTIONS)),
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
    { seed: 8, numRuns: 60 },
  );
  expect([...acceptedNames].sort()).toEqual(Object.keys(USER_ACTIONS).sort());
});
