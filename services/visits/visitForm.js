// In a form's values, null means "not typed": the field shows its prefill.
import { isValidDate } from '../../functions/contract/calendarDates';
import { listUnique } from '../../utils/collections';
import {
  formatAmount,
  formatMoney,
  parseMoney,
  parseOptionalMoney,
} from '../../utils/money';
import { getParkName, listTierParks } from '../catalog/catalogService';
import { clampToTerm } from '../passes/termService';
import {
  getDefaultEntrySaving,
  getTierParkingSaving,
  isParkingCounted,
} from './savingService';

const getLastParkIds = (catalog, { pass, visits }) => {
  const coveredIds = listTierParks(catalog, pass.tierId).map(park => park.id);
  const lastVisit = visits.reduce(
    (latest, visit) => (visit.date >= latest.date ? visit : latest),
    visits[0],
  );
  const lastParkId = lastVisit?.parkIds.find(parkId =>
    coveredIds.includes(parkId),
  );
  return lastParkId ? [lastParkId] : coveredIds.slice(0, 1);
};

/** The ledger's other visits on `date`. */
export const listSameDayVisits = ({ ledger, savedVisit }, date) =>
  ledger.visits.filter(
    visit => visit.date === date && visit.id !== savedVisit?.id,
  );

export const getEntrySavingText = (context, { date, parkIds, entrySaving }) => {
  const loggedParkIds = listSameDayVisits(context, date).flatMap(
    visit => visit.parkIds,
  );
  return (
    entrySaving ??
    formatAmount(
      getDefaultEntrySaving(
        context.catalog,
        context.ledger.pass,
        parkIds,
        loggedParkIds,
      ),
    )
  );
};

export const createVisitValues = (
  { catalog, today, ledger, savedVisit },
  requestedDate,
) => {
  if (savedVisit) {
    const { date, parkIds, parkingUsed, note } = savedVisit;
    const savedText = formatAmount(savedVisit.entrySavingCents);
    const defaultText = getEntrySavingText(
      { catalog, ledger, savedVisit },
      { date, parkIds },
    );
    const otherCents = savedVisit.extraSavingCents - savedVisit.parkingCents;
    return {
      date,
      parkIds,
      // An amount that is still the default follows a change of parks.
      entrySaving: savedText === defaultText ? null : savedText,
      parkingUsed,
      otherSaving: otherCents === 0 ? '' : formatAmount(otherCents),
      note,
      companionPassIds: [],
    };
  }
  return {
    date: clampToTerm(
      ledger.pass,
      isValidDate(requestedDate) ? requestedDate : today,
    ),
    parkIds: getLastParkIds(catalog, ledger),
    entrySaving: null,
    parkingUsed: false,
    otherSaving: '',
    note: '',
    companionPassIds: null,
  };
};

export const listParkOptions = ({ catalog, ledger, savedVisit }) =>
  listUnique([
    ...listTierParks(catalog, ledger.pass.tierId).map(park => park.id),
    ...(savedVisit?.parkIds ?? []),
  ]).map(parkId => ({ value: parkId, label: getParkName(catalog, parkId) }));

/** What "Parking used" is worth, and to which of `passes`: the first with the best parking perk. */
export const getParkingOffer = (context, passes, date) => {
  const { catalog, savedVisit } = context;
  if (savedVisit?.parkingUsed && savedVisit.date === date) {
    return {
      pass: passes[0],
      cents: savedVisit.parkingCents,
      detail: `Adds ${formatMoney(savedVisit.parkingCents)}`,
    };
  }
  if (
    isParkingCounted(context, {
      resortId: passes[0].resortId,
      date,
      excludedEntryId: savedVisit?.id,
    })
  ) {
    return {
      pass: passes[0],
      cents: 0,
      detail: 'Parking is already counted for this day',
    };
  }
  const savings = passes.map(pass =>
    getTierParkingSaving(catalog, pass.tierId, date),
  );
  const bestSaving = Math.max(...savings);
  const cents = savedVisit?.parkingCents || bestSaving;
  return {
    pass: passes[savings.indexOf(bestSaving)],
    cents,
    detail:
      cents === 0
        ? 'This pass saves nothing on parking'
        : `Adds ${formatMoney(cents)}`,
  };
};

/** Returns a message for each invalid field, and one visit (without an id) for each of `passes`. */
export const readVisitForm = (context, passes, values) => {
  const { date, parkIds } = values;
  const parking = getParkingOffer(context, passes, date);
  const otherSaving = parseOptionalMoney(values.otherSaving);
  const entrySavings = passes.map(pass =>
    parseMoney(
      getEntrySavingText(
        { ...context, ledger: context.ledgers[pass.id] },
        values,
      ),
    ),
  );
  const visits = passes.map((pass, index) => {
    const isCompanion = index > 0;
    const parkingUsed = values.parkingUsed && pass === parking.pass;
    const parkingCents = parkingUsed ? parking.cents : 0;
    return {
      passId: pass.id,
      date,
      parkIds,
      entrySavingCents: entrySavings[index].cents,
      extraSavingCents: parkingCents + (isCompanion ? 0 : otherSaving.cents),
      parkingUsed,
      parkingCents,
      note: isCompanion ? '' : values.note,
    };
  });
  return {
    errors: {
      entrySaving: entrySavings[0].error,
      otherSaving: otherSaving.error,
    },
    visits,
  };
};
