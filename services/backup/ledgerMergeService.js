import { indexById } from '../../utils/collections';
import {
  countEntries,
  getStampKey,
  isWithinTerm,
  listEntryKeys,
} from '../records/ledgerService';

const subtractRecords = (records, excludedRecords) => {
  const excludedIds = new Set(excludedRecords.map(record => record.id));
  return records.filter(record => !excludedIds.has(record.id));
};

// An entry that was typed again after the backup has a new id, so it is matched by content.
const mergeEntries = (pass, savedEntries, backupEntries) => {
  const retypedKeys = new Set(
    subtractRecords(savedEntries, backupEntries).flatMap(listEntryKeys),
  );
  const isRetyped = entry =>
    listEntryKeys(entry).some(key => retypedKeys.has(key));
  return [
    ...savedEntries,
    ...subtractRecords(backupEntries, savedEntries).filter(
      entry => isWithinTerm(pass, entry.date) && !isRetyped(entry),
    ),
  ];
};

/** Adds to `saved` the records that only `backup`, a copy of the same pass, holds. */
export const mergeLedger = (saved, backup) => {
  const visits = mergeEntries(saved.pass, saved.visits, backup.visits);
  const visitsById = indexById(visits);
  const savedNightDates = new Set(saved.nights.map(night => night.date));
  const addedNights = subtractRecords(backup.nights, saved.nights).filter(
    night =>
      !savedNightDates.has(night.date) &&
      visitsById[night.visitId]?.date === night.date,
  );

  const stampableNights = indexById([
    ...saved.nights.filter(night => night.state === 'open'),
    ...addedNights,
  ]);
  const savedStampKeys = new Set(saved.stamps.map(getStampKey));
  const addedStamps = subtractRecords(backup.stamps, saved.stamps).filter(
    stamp =>
      stampableNights[stamp.nightId] && !savedStampKeys.has(getStampKey(stamp)),
  );

  const merged = {
    pass: saved.pass,
    visits,
    redemptions: mergeEntries(
      saved.pass,
      saved.redemptions,
      backup.redemptions,
    ),
    nights: [...saved.nights, ...addedNights],
    stamps: [...saved.stamps, ...addedStamps],
  };
  const hasChanges =
    countEntries(merged) > countEntries(saved) || addedNights.length > 0;
  return {
    ledger: hasChanges ? merged : saved,
    conflictCount: ['visits', 'redemptions', 'stamps'].flatMap(kind =>
      subtractRecords(backup[kind], merged[kind]),
    ).length,
  };
};
