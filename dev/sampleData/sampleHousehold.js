// A family of four with a year of history, entered through the app's own thunks.
import { addDays, addYears } from '../../functions/contract/calendarDates';
import { getTierPrice } from '../../services/catalog/catalogService';
import {
  findNightOnDate,
  toNightRef,
} from '../../services/nights/nightService';
import { getDefaultExpiryDate } from '../../services/passes/termService';
import { applyDay } from '../../services/visits/dayService';
import { countEnterableParks } from '../../services/visits/partyService';
import { createVisit } from '../../services/visits/visitService';
import { commitRule, updateSettings } from '../../store/commitThunks';
import { createRecordId, selectViewContext } from '../../store/contexts';
import {
  addNights,
  rateHouse,
  savePass,
  setNightState,
} from '../../store/ledgerThunks';
import { selectLedgers } from '../../store/selectors';
import { eraseAllData } from '../../store/storageThunks';
import { purchasePro } from '../../store/subscriptionThunks';
import { celebrationChanged } from '../../store/transientSlice';
import { listUnique } from '../../utils/collections';
import { SAMPLE_FACTS } from './sampleFacts.mjs';

const TERM_AGE_DAYS = 300;
const DISNEY_PARK_IDS = [
  'magic-kingdom',
  'epcot',
  'hollywood-studios',
  'epcot',
  'animal-kingdom',
  'magic-kingdom',
  'epcot',
];
const NOTES = [
  'Stayed for the fireworks',
  '',
  '',
  'Rain cleared the lines',
  '',
  'Birthday dinner',
  '',
  '',
];

const PEOPLE = [
  { holderId: 'me', holderName: 'Mom', tierId: 'disney-incredi-pass' },
  { holderId: 'sample-dad', holderName: 'Dad', tierId: 'disney-sorcerer' },
  { holderId: 'sample-teen', holderName: 'Teen', tierId: 'disney-pirate' },
  { holderId: 'sample-kid', holderName: 'Kid', tierId: 'disney-pirate' },
];

const createPassFields = (catalog, { tierId, ...fields }) => {
  const tier = catalog.tiers[tierId];
  return {
    id: createRecordId(),
    resortId: tier.resortId,
    tierId,
    tierName: tier.name,
    nickname: '',
    pricePaid: getTierPrice(tier, true),
    isResident: true,
    kind: tier.eventId ? 'event' : 'annual',
    eventId: tier.eventId ?? null,
    ...fields,
  };
};

/** One day for everyone whose pass gets in. */
const createDayVisits = (catalog, passes, date, dayIndex) => {
  const parkIds = listUnique([
    DISNEY_PARK_IDS[dayIndex % DISNEY_PARK_IDS.length],
    ...(dayIndex % 5 === 4 ? ['epcot'] : []),
  ]);
  const groupId = createRecordId();
  return passes
    .slice(0, dayIndex % 3 === 0 ? passes.length : 1 + (dayIndex % 2))
    .filter(pass => countEnterableParks(catalog, pass, { parkIds, date }) > 0)
    .map(pass =>
      createVisit({
        id: createRecordId(),
        passId: pass.id,
        groupId,
        date,
        parkIds,
        parkingUsed: true,
        note: NOTES[dayIndex % NOTES.length],
      }),
    );
};

const addAnnualPasses =
  ({ catalog, today }) =>
  async dispatch => {
    const purchaseDate = addDays(today, -TERM_AGE_DAYS);
    const createTerm = (person, startDate) =>
      createPassFields(catalog, {
        ...person,
        purchaseDate: startDate,
        expiryDate: getDefaultExpiryDate(startDate),
      });
    const lastTerm = createTerm(PEOPLE[0], addYears(purchaseDate, -1));
    const passes = PEOPLE.map(person => createTerm(person, purchaseDate));
    for (const fields of [
      lastTerm,
      { ...passes[0], renewedFromId: lastTerm.id },
      ...passes.slice(1),
    ]) {
      await dispatch(savePass(fields));
    }
    await dispatch(
      commitRule(context => {
        const createTermVisits = (terms, dayCount, intervalDays) =>
          Array.from({ length: dayCount }).flatMap((_, index) =>
            createDayVisits(
              catalog,
              terms.map(({ id }) => context.ledgers[id].pass),
              addDays(
                terms[0].purchaseDate,
                index * intervalDays + ((index * 5) % 9),
              ),
              index,
            ),
          );
        return applyDay(context, {
          visits: [
            ...createTermVisits([lastTerm], 11, 32),
            ...createTermVisits(passes, 22, 13),
          ],
        });
      }),
    );
  };

const addScareSeason =
  ({ catalog, today }) =>
  async (dispatch, getState) => {
    const [{ tierId, eventId }] = SAMPLE_FACTS.seasons;
    const { dates, houseIds } = catalog.events[eventId];
    const pass = createPassFields(catalog, {
      ...PEOPLE[0],
      tierId,
      purchaseDate: dates[0],
      expiryDate: dates.at(-1),
    });
    await dispatch(savePass(pass));
    for (const [nightIndex, date] of [-15, -9, -6, -2]
      .map(offset => addDays(today, offset))
      .filter(day => dates.includes(day))
      .entries()) {
      await dispatch(addNights({ passIds: [pass.id], date }));
      const nightRefs = [
        toNightRef(findNightOnDate(selectLedgers(getState())[pass.id], date)),
      ];
      for (const [houseIndex, houseId] of houseIds
        .slice(0, 2 + nightIndex)
        .entries()) {
        await dispatch(
          rateHouse({
            nightRefs,
            houseId,
            rating: 5 - ((houseIndex + nightIndex) % 3),
          }),
        );
      }
      await dispatch(setNightState({ nightRefs, state: 'finished' }));
    }
  };

/** Replaces all records. It needs the catalog, and a billing stand-in that approves the purchase. */
export const loadSampleHousehold = () => async (dispatch, getState) => {
  const context = selectViewContext(getState());
  for (const thunk of [
    eraseAllData(),
    updateSettings({ hasOnboarded: true }),
    purchasePro(),
    addAnnualPasses(context),
    addScareSeason(context),
  ]) {
    await dispatch(thunk);
  }
  dispatch(celebrationChanged([]));
};
