import fc from 'fast-check';
import { addDays, MAX_DATE } from '../../functions/contract/calendarDates';
import { serializeBackup } from '../../services/backup/backupService';
import { toNightRef } from '../../services/nights/nightService';
import { summarizePass } from '../../services/payback/paybackPresenter';
import {
  indexByDate,
  listActivities,
  listVisitedParkIds,
} from '../../services/records/activityService';
import { RuleError } from '../../services/records/ruleError';
import {
  listGroupActivities,
  listGroupVisits,
} from '../../services/visits/groupService';
import { buildPlannedVisits } from '../../services/visits/plannedVisitService';
import { listPlacements } from '../../services/visits/undoService';
import {
  createSavedVisitValues,
  createVisitValues,
  prefillVisitValues,
} from '../../services/visits/visitForm';
import { readVisitForm } from '../../services/visits/visitFormReader';
import { restoreBackup, saveBackup } from '../../store/backupThunks';
import { selectViewContext } from '../../store/contexts';
import * as thunks from '../../store/ledgerThunks';
import { setReminderEnabled } from '../../store/permissionThunks';
import { readRecords, StorageWriteError } from '../../store/recordStorage';
import { commitImport, previewImport } from '../../store/spreadsheetThunks';
import { eraseAllData, loadStore } from '../../store/storageThunks';
import { purchasePro } from '../../store/subscriptionThunks';
import { checkOnProperty } from '../../store/visitReminderThunks';
import { listUnique, sumBy } from '../../utils/collections';
import {
  buildPassFields,
  buildRedemption,
  createId,
  EVENT_PASS_FIELDS,
  TODAY,
} from '../support/builders';
import { LAKESIDE_POSITION } from '../support/testCatalog';
import { readBackupText } from '../support/testHousehold';
import { readTable } from '../support/testImport';
import { flushListeners, launchPhone } from '../support/testPhone';

jest.useFakeTimers();

const saveVisitForm = (context, savedVisits, values) => {
  const { errors, day } = readVisitForm(
    context,
    savedVisits,
    prefillVisitValues(context, values),
    createId,
  );
  return !Object.values(errors).some(Boolean) && thunks.saveDay(day);
};

const chooseDayValues = ({ context, date, number }) => ({
  date,
  parkIds: [['castle'], ['future'], ['future', 'castle']][number % 3],
  parkingUsed: number % 5 < 3,
  holderIds: context.holders
    .filter((_holder, index) => (number >> index) % 4 > 0)
    .map(({ id }) => id),
  entrySaving: number % 7 === 0 ? String(number) : null,
});

// Each takes a step's random choices, and returns a thunk or, where it has no target, nothing.
const USER_ACTIONS = {
  addPass: ({ id, number }) =>
    thunks.savePass(
      buildPassFields({
        id,
        pricePaid: number * 50,
        holderId: `holder-${number % 3}`,
        holderName: `Holder ${number % 3}`,
        tierId: number % 4 ? 'gold' : 'silver',
      }),
    ),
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
  continueMonthly: ({ id, pass }) =>
    pass &&
    thunks.savePass(
      buildPassFields({
        id,
        renewedFromId: pass.id,
        purchaseDate: addDays(pass.expiryDate, 1),
        expiryDate: MAX_DATE,
        pricePaid: 0,
        monthlyCents: 4200,
      }),
    ),
  upgradePass: ({ id, pass, date, number }) =>
    pass &&
    thunks.saveUpgrade({
      id,
      passId: pass.id,
      date,
      tierId: 'gold',
      tierName: 'Gold',
      extraCents: number,
    }),
  removeUpgrade: ({ passes }) => {
    const pass = passes.find(({ upgrades }) => upgrades.length > 0);
    return (
      pass && thunks.deleteUpgrade({ passId: pass.id, id: pass.upgrades[0].id })
    );
  },
  addOwnPerk: ({ pass }) =>
    pass &&
    thunks.saveOwnPerk({
      id: 'photo',
      passId: pass.id,
      title: 'Photo',
      defaultSavingCents: 900,
      usesPerPeriod: 3,
      period: 'month',
    }),
  useOwnPerk: ({ passes }) => {
    const pass = passes.find(({ ownPerks }) => ownPerks.length > 0);
    return (
      pass &&
      thunks.saveRedemption(
        buildRedemption({
          passId: pass.id,
          date: pass.purchaseDate,
          perkId: 'photo',
          quantity: 2,
        }),
      )
    );
  },
  removeOwnPerk: ({ pass }) =>
    pass && thunks.deleteOwnPerk({ passId: pass.id, id: 'photo' }),
  logDay: step =>
    step.pass &&
    saveVisitForm(step.context, [], {
      ...createVisitValues(step.context, { passId: step.pass.id }),
      ...chooseDayValues(step),
    }),
  editDay: step => {
    const savedVisits =
      step.visit && listGroupVisits(step.context.ledgers, step.visit);
    return (
      savedVisits &&
      saveVisitForm(step.context, savedVisits, {
        ...createSavedVisitValues(step.context, savedVisits),
        ...chooseDayValues(step),
      })
    );
  },
  planDay: step =>
    thunks.savePlannedVisit({
      ...chooseDayValues(step),
      id: step.id,
      hasReservation: false,
      note: '',
    }),
  logPlannedDay: ({ context }) => {
    const [plannedVisit] = context.plannedVisits;
    return (
      plannedVisit &&
      thunks.logPlannedVisit({
        id: plannedVisit.id,
        visits: buildPlannedVisits(context, plannedVisit, createId),
      })
    );
  },
  logPerkUse: ({ pass, date, number }) =>
    pass &&
    thunks.saveRedemption(
      buildRedemption({
        passId: pass.id,
        date,
        perkId: number % 2 ? 'snack' : 'parking',
      }),
    ),
  editPerkUse: ({ redemption, date }) =>
    redemption && thunks.saveRedemption({ ...redemption, date }, redemption),
  mutePerk: ({ pass, number }) =>
    pass &&
    thunks.setPerkMuted({
      passId: pass.id,
      perkId: 'snack',
      isMuted: number % 2 === 0,
    }),
  deleteActivity: ({ context, activity, memory }) => {
    const activities = activity
      ? listGroupActivities(context.ledgers, activity)
      : [];
    memory.placements = listPlacements(context.ledgers, activities);
    return activity && thunks.deleteActivities(activities);
  },
  undoDelete: ({ memory }) =>
    memory.placements && thunks.undoDeletes(memory.placements),
  addNight: ({ pass, date }) =>
    pass && thunks.addNights({ passIds: [pass.id], date }),
  stampHouse: ({ house }) => house && thunks.stampHouse(house),
  rateHouse: ({ house, number }) =>
    house && thunks.rateHouse({ ...house, rating: (number % 5) + 1 }),
  unstampHouse: ({ house }) => house && thunks.unstampHouse(house),
  setNightState: ({ house, number }) =>
    house &&
    thunks.setNightState({ ...house, state: number % 3 ? 'open' : 'finished' }),
  importSpreadsheet: ({ pass, date }) =>
    pass &&
    (async dispatch => {
      // Reading pauses on timers.
      const [preview] = await Promise.all([
        readTable(`Date,Park,Parking\n${date},FP,yes`).then(table =>
          dispatch(previewImport(table)),
        ),
        flushListeners(),
      ]);
      return dispatch(commitImport(preview));
    }),
  backUp:
    ({ phone, memory }) =>
    async dispatch => {
      await dispatch(saveBackup());
      memory.backupText = phone.getSavedText();
    },
  restore: ({ memory }) =>
    memory.backupText && restoreBackup(readBackupText(memory.backupText)),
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
    date: addDays(pass?.purchaseDate ?? TODAY, number % 4),
    visit: chooseItem(listRecords('visits')),
    redemption: chooseItem(listRecords('redemptions')),
    activity: chooseItem([
      ...listRecords('visits'),
      ...listRecords('redemptions'),
    ]),
    house: night && {
      nightRefs: [toNightRef(night)],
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
  expect((await readRecords(phone.storage, records)).records).toEqual(
    expect.objectContaining(expectedParts),
  );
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
    { seed: 8, numRuns: 60 },
  );
  expect([...acceptedNames].sort()).toEqual(Object.keys(USER_ACTIONS).sort());
});
