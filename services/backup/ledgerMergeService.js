// Merges two copies of one pass's records.
import {
  findById,
  groupBy,
  haveSameItems,
  indexById,
  listUnique,
} from '../../utils/collections';
import {
  getOtherSaving,
  isRedemption,
  listOnDate,
} from '../records/activityService';
import { findOwningNight, getStampKey } from '../records/ledgerService';
import { MAX_NOTE_LENGTH } from '../records/recordSchemas';
import { isWithinTerm } from '../records/termRuleService';

/**
 * @typedef {object} MergeLog
 * @property {(phoneRecord: object, fileRecord: object) => boolean} prefersFile Logs the difference,
 * and returns true where the file's version is chosen.
 * @property {(reason: string, record: object) => void} addNote `reason` is 'repeat', 'joined',
 * 'outsideTerm' or 'finishedNight'.
 */

const VISIT_CONTENT = [
  'date',
  'parkIds',
  'entrySavingCents',
  'extraSavingCents',
  'note',
];
const REDEMPTION_CONTENT = [
  'date',
  'perkId',
  'quantity',
  'savingCents',
  'note',
];

const resolveActivity = (ledger, phoneActivity, fileActivity, log) => {
  const fields = isRedemption(phoneActivity)
    ? REDEMPTION_CONTENT
    : VISIT_CONTENT;
  const isSame = fields.every(field =>
    haveSameItems(
      [].concat(phoneActivity[field]),
      [].concat(fileActivity[field]),
    ),
  );
  const canMove =
    isWithinTerm(ledger.pass, fileActivity.date) &&
    !findOwningNight(ledger, phoneActivity.id);
  const isReplaceable =
    !isSame && (phoneActivity.date === fileActivity.date || canMove);
  if (isSame && phoneActivity.id !== fileActivity.id) {
    log.addNote('repeat', fileActivity);
  }
  return isReplaceable && log.prefersFile(phoneActivity, fileActivity)
    ? { ...fileActivity, id: phoneActivity.id }
    : phoneActivity;
};

/** One visit with the parks of both. The file's amount stands where it is for all of them. */
const joinVisits = (phoneVisit, fileVisit, addedParkIds) => {
  const parkIds = [...phoneVisit.parkIds, ...addedParkIds];
  const parkingCents = Math.max(
    phoneVisit.parkingCents,
    fileVisit.parkingCents,
  );
  return {
    ...fileVisit,
    ...(!haveSameItems(parkIds, fileVisit.parkIds) && {
      parkIds,
      entrySource: 'default',
    }),
    id: phoneVisit.id,
    parkingUsed: phoneVisit.parkingUsed || fileVisit.parkingUsed,
    parkingCents,
    extraSavingCents:
      parkingCents +
      Math.max(getOtherSaving(phoneVisit), getOtherSaving(fileVisit)),
    note: listUnique([phoneVisit.note, fileVisit.note])
      .join('\n')
      .slice(0, MAX_NOTE_LENGTH)
      .trim(),
  };
};

// An activity that was typed again has a new id, so it is recognized by its date and park or perk.
const listContentKeys = ({ date, parkIds, perkId }) =>
  (parkIds ?? [perkId]).map(id => `${date} ${id}`);

const mergeActivities = (ledger, phoneActivities, fileActivities, log) => {
  const fileIds = new Set(fileActivities.map(({ id }) => id));
  const mergedById = new Map(
    phoneActivities.map(activity => [activity.id, activity]),
  );
  const retypedByKey = groupBy(
    phoneActivities
      .filter(({ id }) => !fileIds.has(id))
      .flatMap(activity =>
        listContentKeys(activity).map(key => ({ key, id: activity.id })),
      ),
    ({ key }) => key,
  );

  const mergeNewActivity = fileActivity => {
    // Each of the phone's parks and perk uses accounts for one of the file's.
    const duplicateIds = listContentKeys(fileActivity).map(
      key => retypedByKey.get(key)?.shift()?.id,
    );
    const duplicate = mergedById.get(duplicateIds.find(Boolean));
    if (!duplicate) {
      return fileActivity;
    }
    if (!duplicateIds.every(Boolean)) {
      log.addNote('joined', fileActivity);
      return joinVisits(
        duplicate,
        fileActivity,
        fileActivity.parkIds.filter(
          (id, index) =>
            !duplicateIds[index] && !duplicate.parkIds.includes(id),
        ),
      );
    }
    if (
      haveSameItems(listContentKeys(duplicate), listContentKeys(fileActivity))
    ) {
      return resolveActivity(ledger, duplicate, fileActivity, log);
    }
    log.addNote('repeat', fileActivity);
    return duplicate;
  };

  fileActivities.forEach(fileActivity => {
    if (mergedById.has(fileActivity.id)) {
      mergedById.set(
        fileActivity.id,
        resolveActivity(
          ledger,
          mergedById.get(fileActivity.id),
          fileActivity,
          log,
        ),
      );
    } else if (isWithinTerm(ledger.pass, fileActivity.date)) {
      const merged =
        retypedByKey.size > 0 ? mergeNewActivity(fileActivity) : fileActivity;
      mergedById.set(merged.id, merged);
    } else {
      log.addNote('outsideTerm', fileActivity);
    }
  });
  return [...mergedById.values()];
};

const mergeNights = (phone, file, visits) =>
  file.nights.reduce((nights, night) => {
    const dayVisits = listOnDate(visits, night.date);
    const visit = findById(dayVisits, night.visitId) ?? dayVisits[0];
    const isKnown = nights.some(
      ({ id, date }) => id === night.id || date === night.date,
    );
    return visit && !isKnown
      ? [...nights, { ...night, visitId: visit.id }]
      : nights;
  }, phone.nights);

const mergeStamps = (phone, file, nights, log) => {
  const phoneKeys = new Set(
    phone.stamps.flatMap(stamp => [stamp.id, getStampKey(stamp)]),
  );
  const fileNightsById = indexById(file.nights);
  const addedStamps = file.stamps.flatMap(fileStamp => {
    const fileNight = fileNightsById[fileStamp.nightId];
    const night =
      findById(nights, fileNight.id) ??
      nights.find(({ date }) => date === fileNight.date);
    const stamp = { ...fileStamp, nightId: night?.id };
    if (
      !night ||
      phoneKeys.has(stamp.id) ||
      phoneKeys.has(getStampKey(stamp))
    ) {
      return [];
    }
    // A stamp that the phone's own finished night lacks was removed on purpose.
    if (
      night.id === fileNight.id &&
      night.state === 'finished' &&
      phone.nights.includes(night)
    ) {
      log.addNote('finishedNight', night);
      return [];
    }
    return [stamp];
  });
  return phone.stamps.concat(addedStamps);
};

/** Adds to the `phone` ledger what only the `file` ledger holds. Returns `phone` itself where nothing changes. */
export const mergeLedger = (phone, file, log) => {
  const visits = mergeActivities(phone, phone.visits, file.visits, log);
  const nights = mergeNights(phone, file, visits);
  const lists = {
    visits,
    redemptions: mergeActivities(
      phone,
      phone.redemptions,
      file.redemptions,
      log,
    ),
    nights,
    stamps: mergeStamps(phone, file, nights, log),
  };
  const hasChanges = Object.entries(lists).some(([name, records]) =>
    records.some((record, index) => record !== phone[name][index]),
  );
  return hasChanges ? { ...phone, ...lists } : phone;
};
