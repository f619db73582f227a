// Turns a row's amounts into the typed amounts of its visits. Blank ones are left to revalueChangedDays.
import { getTierIdOnDate } from '../passes/termService';
import { getTierParkingSaving } from '../perks/parkingPerkService';

const getEntryCents = ({ ticketCents, savingCents }) =>
  ticketCents === null ? savingCents : ticketCents + (savingCents ?? 0);

/** Returns `amounts` with the rest of the row's total as its entry saving or, where it has one, as other saving. */
const applyTotal = (amounts, values, { ticketCount, tierParkingCents }) => {
  const { entryCents, otherCents } = amounts;
  const { totalCents, parkingUsed, parkingSavingCents, parkingFeeCents } =
    values;
  const statedParkingCents = parkingUsed
    ? (parkingSavingCents ?? parkingFeeCents)
    : 0;
  // A total beside several people's ticket price may hold one ticket or all of them.
  const holdsAllTickets =
    totalCents - otherCents >= (entryCents ?? 0) * ticketCount;
  const restCents =
    totalCents -
    otherCents -
    (entryCents ?? 0) * (holdsAllTickets ? ticketCount : 1);
  if (restCents < 0) {
    return { ...amounts, change: { kind: 'ignoredTotal', cents: totalCents } };
  }
  const parkingCents = Math.min(
    statedParkingCents ?? tierParkingCents,
    restCents,
  );
  const unexplainedCents = restCents - parkingCents;
  if (entryCents === null) {
    return { entryCents: unexplainedCents, otherCents, parkingCents };
  }
  const statedAmounts = { entryCents, otherCents, parkingCents };
  if (unexplainedCents === 0) {
    return statedAmounts;
  }
  // A family's total also holds the tickets of people who have no pass here.
  if (entryCents > 0 && unexplainedCents % entryCents === 0) {
    return { ...statedAmounts, change: { kind: 'otherTickets' } };
  }
  return {
    ...statedAmounts,
    otherCents: otherCents + unexplainedCents,
    change: { kind: 'unexplainedTotal' },
  };
};

/** Returns the row's { entryCents, otherCents, parkingCents }, null for a default, with any `change`. */
const readRowAmounts = (values, limits) => {
  const { totalCents, parkingSavingCents, parkingFeeCents } = values;
  const amounts = {
    entryCents: getEntryCents(values),
    otherCents: values.otherCents ?? 0,
    parkingCents: parkingSavingCents,
  };
  // A fee may have been paid, so it saves no more than the pass does.
  if (parkingSavingCents === null && parkingFeeCents > 0) {
    amounts.parkingCents = Math.min(parkingFeeCents, limits.tierParkingCents);
    if (amounts.parkingCents < parkingFeeCents) {
      amounts.change = {
        kind: 'reducedParking',
        cents: amounts.parkingCents,
        feeCents: parkingFeeCents,
      };
    }
  }
  return totalCents === null ? amounts : applyTotal(amounts, values, limits);
};

/** The first shares take the cents that do not divide. */
const getShare = (cents, shareCount, index) =>
  Math.floor(cents / shareCount) + (index < cents % shareCount ? 1 : 0);

/**
 * `admissions` has one { pass, date, parkIds } a person. The entry saving is each person's
 * unless `isEntrySplit`; the other saving counts once. Returns the amount fields of each
 * visit as `fieldsList`, and a `change` where an amount was not taken as written.
 */
export const readVisitAmounts = (catalog, values, admissions, isEntrySplit) => {
  const getParkingSaving = ({ pass, date, parkIds }) =>
    values.parkingUsed
      ? getTierParkingSaving(catalog, getTierIdOnDate(pass, date), {
          date,
          parkIds,
        })
      : 0;
  const parkingSavings = admissions.map(getParkingSaving);
  const tierParkingCents = Math.max(...parkingSavings);
  const { entryCents, otherCents, parkingCents, change } = readRowAmounts(
    values,
    {
      ticketCount: isEntrySplit ? 1 : admissions.length,
      tierParkingCents,
    },
  );
  const parkingIndex = parkingSavings.indexOf(tierParkingCents);

  const fieldsList = admissions.map((_admission, index) => ({
    ...(entryCents !== null && {
      entrySource: 'typed',
      entrySavingCents: isEntrySplit
        ? getShare(entryCents, admissions.length, index)
        : entryCents,
    }),
    ...(parkingCents !== null && {
      typedParkingCents: index === parkingIndex ? parkingCents : 0,
    }),
    extraSavingCents: index === 0 ? otherCents : 0,
    parkingUsed: values.parkingUsed,
  }));
  return { fieldsList, change };
};
