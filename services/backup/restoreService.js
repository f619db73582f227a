import {
  addMissingById,
  indexById,
  listUnique,
  subtractItems,
  sumBy,
} from '../../utils/collections';
import { removeUnusedHolders } from '../passes/holderService';
import {
  getActivitySaving,
  getOtherSaving,
  listActivities,
} from '../records/activityService';
import { indexLedgers } from '../records/ledgerService';
import { countLoggedRecords } from '../records/limitService';
import { revalueChangedDays } from '../visits/dayValueService';
import { listGroupVisits } from '../visits/groupService';
import {
  adoptFilePassId,
  listPassMatches,
  matchHolders,
  mergeHolders,
} from './matchingService';
import { mergeSharedLedger } from './passMergeService';
import { addFileTerms } from './termLinkService';

/**
 * @typedef {object} RestoreChoices
 * @property {string[]} separatedPassIds The file's passes to keep apart from their match.
 * @property {Object<string, 'phone' | 'file'>} sides By the id of a record that differs.
 * @property {Object<string, string>} holderIds The phone's holder id, or '' for none, by the file's.
 */

/** @type {RestoreChoices} */
export const DEFAULT_RESTORE_CHOICES = {
  separatedPassIds: [],
  sides: {},
  holderIds: {},
};

/** Taking someone off a day gives their other saving to the rest, so their restored `visit` must not repeat it. */
const omitReassignedSaving = (visit, phoneLedgers, fileLedgers) => {
  const sumOtherSavings = ledgers =>
    sumBy(listGroupVisits(ledgers, visit), getOtherSaving);
  return sumOtherSavings(phoneLedgers) >= sumOtherSavings(fileLedgers)
    ? { ...visit, extraSavingCents: visit.parkingCents }
    : visit;
};

/** The file's ledgers with the phone's holder ids, and without activities that the phone has moved to another term. */
const translateFileLedgers = (backup, phoneLedgers, holderIds) => {
  const phoneActivities = Object.values(phoneLedgers).flatMap(listActivities);
  const phonePassIds = new Map(
    phoneActivities.map(({ id, passId }) => [id, passId]),
  );
  const phoneGroupIds = new Set(phoneActivities.map(({ groupId }) => groupId));
  const isUnmoved = ({ id, passId }) =>
    (phonePassIds.get(id) ?? passId) === passId;
  return indexLedgers(
    Object.values(backup.ledgers).map(ledger => ({
      ...ledger,
      pass: { ...ledger.pass, holderId: holderIds.get(ledger.pass.holderId) },
      visits: ledger.visits
        .filter(isUnmoved)
        .map(visit =>
          phoneGroupIds.has(visit.groupId) && !phonePassIds.has(visit.id)
            ? omitReassignedSaving(visit, phoneLedgers, backup.ledgers)
            : visit,
        ),
      redemptions: ledger.redemptions.filter(isUnmoved),
    })),
  );
};

/** Returns a predicate for the resort days that differ from the file. Any other day keeps the file's amounts. */
const createMixedDayPredicate = (mergedLedgers, fileLedgers) => {
  const fileActivities = indexById(
    Object.values(fileLedgers).flatMap(listActivities),
  );
  const isAsInFile = activity => {
    const fileActivity = fileActivities[activity.id];
    return (
      fileActivity === activity ||
      (fileActivity &&
        getActivitySaving(fileActivity) === getActivitySaving(activity) &&
        fileActivity.date === activity.date)
    );
  };
  const phoneDays = new Set(
    Object.values(mergedLedgers).flatMap(ledger =>
      listActivities(ledger)
        .filter(activity => !isAsInFile(activity))
        .map(({ date }) => `${ledger.pass.resortId} ${date}`),
    ),
  );
  return (resortId, date) => phoneDays.has(`${resortId} ${date}`);
};

/**
 * Merges a backup into the phone's records, removing none. Returns the merged `records`, their
 * `holderIds` by the file's, the pass `matches` and the `joinedMatches` among them, the
 * `differences` ({ phoneRecord, fileRecord, side }) and the `notes` ({ reason, record }).
 */
export const mergeBackup = (
  context,
  backup,
  choices = DEFAULT_RESTORE_CHOICES,
) => {
  const phoneHolderIds = matchHolders(context, backup, choices.holderIds);
  const matches = listPassMatches(context, backup, phoneHolderIds);
  const separatedMatches = matches.filter(({ filePass }) =>
    choices.separatedPassIds.includes(filePass.id),
  );
  const joinedMatches = subtractItems(matches, separatedMatches);
  const { holders, holderIds } = mergeHolders(context, backup, {
    phoneHolderIds,
    joinedMatches,
    separatedMatches,
  });
  const phoneLedgers = joinedMatches.reduce(adoptFilePassId, context.ledgers);
  const fileLedgers = translateFileLedgers(backup, phoneLedgers, holderIds);

  const differences = [];
  const notes = [];
  const log = {
    addNote: (reason, record) => notes.push({ reason, record }),
    prefersFile: (phoneRecord, fileRecord, defaultSide = 'phone') => {
      const side = choices.sides[fileRecord.id] ?? defaultSide;
      differences.push({ phoneRecord, fileRecord, side });
      return side === 'file';
    },
  };
  const sharedLedgers = Object.values(fileLedgers)
    .filter(({ pass }) => phoneLedgers[pass.id])
    .reduce(
      (ledgers, fileLedger) =>
        mergeSharedLedger(ledgers, fileLedger, {
          isRetyped: joinedMatches.some(
            ({ filePass }) => filePass.id === fileLedger.pass.id,
          ),
          log,
        }),
      phoneLedgers,
    );
  const mergedLedgers = addFileTerms(
    context.catalog,
    sharedLedgers,
    fileLedgers,
  );
  const isPhoneEmpty = Object.values(phoneLedgers).every(
    ledger => countLoggedRecords(ledger) === 0,
  );
  const filePlannedVisits = backup.plannedVisits.map(plannedVisit => ({
    ...plannedVisit,
    holderIds: listUnique(plannedVisit.holderIds.map(id => holderIds.get(id))),
  }));

  const records = {
    ...removeUnusedHolders({
      ledgers: isPhoneEmpty
        ? mergedLedgers
        : revalueChangedDays(
            context.catalog,
            phoneLedgers,
            mergedLedgers,
            createMixedDayPredicate(mergedLedgers, fileLedgers),
          ),
      holders,
      plannedVisits: addMissingById(context.plannedVisits, filePlannedVisits),
    }),
    ownHouses: addMissingById(context.ownHouses, backup.ownHouses),
  };
  return { records, holderIds, matches, joinedMatches, differences, notes };
};

/** A joined pass takes the file's id, and stays celebrated under it. */
export const mergeCelebratedPassIds = (
  { celebratedPassIds },
  backup,
  { joinedMatches },
) => {
  const getMergedId = passId =>
    joinedMatches.find(({ phonePass }) => phonePass.id === passId)?.filePass
      .id ?? passId;
  return listUnique([
    ...celebratedPassIds.map(getMergedId),
    ...backup.celebratedPassIds,
  ]);
};
