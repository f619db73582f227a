// Merges a backup into the phone's ledgers. The phone's copy of a record always wins.
import { compareDates } from '../functions/contract/calendarDates';
import { indexById, sumBy } from '../utils/collections';
import { countEntries } from './ledgerService';
import { isRenewable, isWithinTerm } from './termService';

const listMissingRecords = (savedRecords, backupRecords) => {
  const savedIds = new Set(savedRecords.map(record => record.id));
  return backupRecords.filter(record => !savedIds.has(record.id));
};

const mergeLedger = (saved, backup) => {
  const isInTerm = record => isWithinTerm(saved.pass, record.date);
  const missing = {
    visits: listMissingRecords(saved.visits, backup.visits),
    redemptions: listMissingRecords(saved.redemptions, backup.redemptions),
    nights: listMissingRecords(saved.nights, backup.nights),
    stamps: listMissingRecords(saved.stamps, backup.stamps),
  };

  // A date has one night, so a night that was logged again keeps the phone's version.
  const savedNightDates = new Set(saved.nights.map(night => night.date));
  const supersededVisitIds = new Set(
    missing.nights
      .filter(night => savedNightDates.has(night.date))
      .map(night => night.visitId),
  );
  const visits = [
    ...saved.visits,
    ...missing.visits.filter(
      visit => isInTerm(visit) && !supersededVisitIds.has(visit.id),
    ),
  ];
  const visitsById = indexById(visits);
  const addedNights = missing.nights.filter(
    night =>
      !savedNightDates.has(night.date) &&
      visitsById[night.visitId]?.date === night.date,
  );

  const stampableNights = indexById([
    ...saved.nights.filter(night => night.state === 'open'),
    ...addedNights,
  ]);
  const getStampKey = stamp => `${stamp.nightId} ${stamp.houseId}`;
  const savedStampKeys = new Set(saved.stamps.map(getStampKey));
  const addedStamps = missing.stamps.filter(
    stamp =>
      stampableNights[stamp.nightId] && !savedStampKeys.has(getStampKey(stamp)),
  );

  const merged = {
    pass: saved.pass,
    visits,
    redemptions: [
      ...saved.redemptions,
      ...missing.redemptions.filter(isInTerm),
    ],
    nights: [...saved.nights, ...addedNights],
    stamps: [...saved.stamps, ...addedStamps],
  };
  const addedCount = countEntries(merged) - countEntries(saved);
  return {
    ledger: addedCount + addedNights.length === 0 ? saved : merged,
    conflictCount: countEntries(missing) - addedCount,
  };
};

// A renewal that no longer follows its previous term comes back as a pass of its own.
const attachLedger = (ledgers, ledger) => {
  const previousTerm =
    ledger.pass.renewedFromId && ledgers[ledger.pass.renewedFromId].pass;
  const isDetached =
    previousTerm &&
    (!isRenewable(ledgers, previousTerm) ||
      previousTerm.expiryDate >= ledger.pass.purchaseDate);
  return isDetached
    ? { ...ledger, pass: { ...ledger.pass, renewedFromId: null } }
    : ledger;
};

/** `conflictCount` is the number of entries that contradict the phone's records and are left out. */
export const mergeBackup = (savedLedgers, backup) => {
  const ledgers = { ...savedLedgers };
  let conflictCount = 0;
  [...backup.ledgers]
    .sort((first, second) =>
      compareDates(first.pass.purchaseDate, second.pass.purchaseDate),
    )
    .forEach(backupLedger => {
      const passId = backupLedger.pass.id;
      if (ledgers[passId]) {
        const result = mergeLedger(ledgers[passId], backupLedger);
        ledgers[passId] = result.ledger;
        conflictCount += result.conflictCount;
      } else {
        ledgers[passId] = attachLedger(ledgers, backupLedger);
      }
    });
  const countAllEntries = ledgersById =>
    sumBy(Object.values(ledgersById), countEntries);
  return {
    ledgers,
    conflictCount,
    addedPassCount:
      Object.keys(ledgers).length - Object.keys(savedLedgers).length,
    addedEntryCount: countAllEntries(ledgers) - countAllEntries(savedLedgers),
    hasChanges: Object.keys(ledgers).some(
      passId => ledgers[passId] !== savedLedgers[passId],
    ),
  };
};
