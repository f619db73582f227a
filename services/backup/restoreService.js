import { indexById, listUnique, subtractItems } from '../../utils/collections';
import { removeUnusedHolders } from '../passes/holderService';
import { findNextTerm } from '../passes/termService';
import { getActivitySaving, listActivities } from '../records/activityService';
import { indexLedgers } from '../records/ledgerService';
import { countLoggedRecords } from '../records/limitService';
import { PassSchema } from '../records/recordSchemas';
import { validateRecord } from '../records/ruleError';
import {
  findRenewalFault,
  listActivitiesOutsideTerm,
} from '../records/termRuleService';
import { revalueChangedDays } from '../visits/dayValueService';
import { mergeLedger } from './ledgerMergeService';
import {
  adoptFilePassId,
  listPassMatches,
  mergeHolders,
} from './matchingService';
import { addFileTerms } from './termLinkService';

const PASS_CONTENT = [
  'tierId',
  'nickname',
  'pricePaid',
  'monthlyCents',
  'purchaseDate',
  'expiryDate',
  'upgrades',
];

/**
 * @typedef {object} RestoreChoices
 * @property {string[]} separatedPassIds The file's passes to keep apart from their match.
 * @property {Object<string, 'phone' | 'file'>} sides By the id of a record that differs.
 */

/** @type {RestoreChoices} */
export const DEFAULT_RESTORE_CHOICES = { separatedPassIds: [], sides: {} };

const addMissingRecords = (records, otherRecords) => {
  const recordsById = indexById(records);
  const missingRecords = otherRecords.filter(({ id }) => !recordsById[id]);
  return missingRecords.length > 0 ? [...records, ...missingRecords] : records;
};

const canReplacePass = (ledgers, filePass) => {
  const ledger = ledgers[filePass.id];
  const previousTerm = ledgers[ledger.pass.renewedFromId]?.pass;
  const nextTerm = findNextTerm(ledgers, filePass.id);
  return (
    listActivitiesOutsideTerm(ledger, filePass).length === 0 &&
    !(previousTerm && findRenewalFault(previousTerm, filePass)) &&
    !(nextTerm && findRenewalFault(filePass, nextTerm))
  );
};

const mergeSharedLedger = (ledgers, fileLedger, log) => {
  const ledger = ledgers[fileLedger.pass.id];
  const { holderId, renewedFromId, createdAt } = ledger.pass;
  const isDifferent = PASS_CONTENT.some(
    field =>
      JSON.stringify(ledger.pass[field]) !==
      JSON.stringify(fileLedger.pass[field]),
  );
  const takesFile =
    isDifferent &&
    canReplacePass(ledgers, fileLedger.pass) &&
    log.prefersFile(ledger.pass, fileLedger.pass);
  const ownPerks = addMissingRecords(
    ledger.pass.ownPerks,
    fileLedger.pass.ownPerks,
  );
  const pass = {
    ...(takesFile ? fileLedger.pass : ledger.pass),
    holderId,
    renewedFromId,
    createdAt,
    ownPerks,
  };
  const isPassChanged = takesFile || ownPerks !== ledger.pass.ownPerks;
  return {
    ...ledgers,
    [pass.id]: mergeLedger(
      isPassChanged
        ? { ...ledger, pass: validateRecord(PassSchema, pass) }
        : ledger,
      fileLedger,
      log,
    ),
  };
};

/** The file's ledgers with the phone's holder ids, and without activities that the phone has moved to another term. */
const translateFileLedgers = (backup, phoneLedgers, holderIds) => {
  const phoneActivities = indexById(
    Object.values(phoneLedgers).flatMap(listActivities),
  );
  const isUnmoved = ({ id, passId }) =>
    (phoneActivities[id]?.passId ?? passId) === passId;
  return indexLedgers(
    Object.values(backup.ledgers).map(ledger => ({
      ...ledger,
      pass: { ...ledger.pass, holderId: holderIds.get(ledger.pass.holderId) },
      visits: ledger.visits.filter(isUnmoved),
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
 * Merges a backup into the phone's records, removing none. Returns the merged `records`, the pass
 * `matches` and the `joinedMatches` among them, the `differences` ({ phoneRecord, fileRecord, side })
 * and the `notes` ({ reason, record }).
 */
export const mergeBackup = (
  context,
  backup,
  choices = DEFAULT_RESTORE_CHOICES,
) => {
  const matches = listPassMatches(context, backup);
  const separatedMatches = matches.filter(({ filePass }) =>
    choices.separatedPassIds.includes(filePass.id),
  );
  const joinedMatches = subtractItems(matches, separatedMatches);
  const { holders, holderIds } = mergeHolders(context, backup, {
    joinedMatches,
    separatedMatches,
  });
  const phoneLedgers = joinedMatches.reduce(adoptFilePassId, context.ledgers);
  const fileLedgers = translateFileLedgers(backup, phoneLedgers, holderIds);

  const differences = [];
  const notes = [];
  const log = {
    addNote: (reason, record) => notes.push({ reason, record }),
    prefersFile: (phoneRecord, fileRecord) => {
      // A pass that was added again has guessed details, and the file has the original ones.
      const defaultSide = joinedMatches.some(
        ({ filePass }) => filePass.id === fileRecord.id,
      )
        ? 'file'
        : 'phone';
      const side = choices.sides[fileRecord.id] ?? defaultSide;
      differences.push({ phoneRecord, fileRecord, side });
      return side === 'file';
    },
  };
  const sharedLedgers = Object.values(fileLedgers)
    .filter(({ pass }) => phoneLedgers[pass.id])
    .reduce(
      (ledgers, fileLedger) => mergeSharedLedger(ledgers, fileLedger, log),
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
      plannedVisits: addMissingRecords(
        context.plannedVisits,
        filePlannedVisits,
      ),
    }),
    ownHouses: addMissingRecords(context.ownHouses, backup.ownHouses),
  };
  return { records, matches, joinedMatches, differences, notes };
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
