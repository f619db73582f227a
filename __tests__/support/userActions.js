import { addDays, MAX_DATE } from '../../functions/contract/calendarDates';
import { toNightRef } from '../../services/nights/nightService';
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
import * as thunks from '../../store/ledgerThunks';
import { setReminderEnabled } from '../../store/permissionThunks';
import { commitImport, previewImport } from '../../store/spreadsheetThunks';
import { eraseAllData, loadStore } from '../../store/storageThunks';
import { purchasePro } from '../../store/subscriptionThunks';
import { checkOnProperty } from '../../store/visitReminderThunks';
import {
  buildPassFields,
  buildRedemption,
  createId,
  EVENT_PASS_FIELDS,
  TODAY,
} from './builders';
import { LAKESIDE_POSITION } from './testCatalog';
import { readBackupText } from './testHousehold';
import { readTable } from './testImport';
import { flushListeners } from './testPhone';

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
export const USER_ACTIONS = {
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

export const chooseTargets = (ledgers, number) => {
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
