import { DateOrderSurvey } from '../../functions/contract/dateOrder';
import { forEachInSteps } from '../../utils/tasks';
import { getActivitySaving, isRedemption } from '../records/activityService';
import { listPasses } from '../records/ledgerService';
import {
  assertWithinLimits,
  countLoggedRecords,
} from '../records/limitService';
import { RuleError } from '../records/ruleError';
import { listAddedActivities } from './importCommitService';
import { LedgerDraft } from './ledgerDraftService';
import { getDefaultHolderId } from './passMatchingService';
import { createRepeatFinder } from './repeatService';
import { revalueInSteps } from './revaluationService';
import { RowReader } from './rowService';

/**
 * @typedef {object} ImportChoices The user's answers in the preview.
 * @property {Map<string, string | string[]>} nameAnswers By the key of a NameQuestion.
 * @property {'monthFirst' | 'dayFirst' | null} dateOrder null follows the file.
 * @property {?string} year For a date without one that fits several.
 * @property {string[]} holderIds The people of a row that names no one.
 * @property {boolean} areNights Whether a row that fits an event pass without naming it is a night.
 * @property {boolean} isEntrySplit Whether several people share a row's entry saving.
 * @property {Set<number>} keptLines The repeats to import.
 */

/** @returns {ImportChoices} */
export const createImportChoices = context => ({
  nameAnswers: new Map(),
  dateOrder: null,
  year: null,
  holderIds: [getDefaultHolderId(context)],
  areNights: listPasses(context.ledgers).every(pass => pass.kind === 'event'),
  isEntrySplit: false,
  keptLines: new Set(),
});

/** Returns the message of the RuleError that `runStep` throws, or null. */
const findRefusal = runStep => {
  try {
    runStep();
    return null;
  } catch (error) {
    if (error instanceof RuleError) {
      return error.message;
    }
    throw error;
  }
};

function* surveyDateOrder(reader, rows) {
  const survey = new DateOrderSurvey();
  yield* forEachInSteps(rows, row =>
    survey.addCell(
      row.line,
      reader.readDateCell(row),
      order => !findRefusal(() => reader.readRow(row, order)),
    ),
  );
  return survey.getResult();
}

/** Adds each RowDraft of `readRow` that is not refused or a repeat to a LedgerDraft. */
function* addRows(
  context,
  rows,
  readRow,
  { isExport, keptLines, repeatFinder },
) {
  const draft = new LedgerDraft(context);
  const { checkVisit, checkPerkUse } = repeatFinder;
  const report = { skippedRows: [], repeatedRows: [], changedRows: [] };
  const linesById = new Map();

  const addRow = ({ line, visits, perkUse, changes }) => {
    const isIncluded = repeat =>
      !repeat || (repeat.canKeep && keptLines.has(line));
    const perkRepeat = perkUse && checkPerkUse(perkUse, line);
    const isPerkUsed = perkUse && isIncluded(perkRepeat);
    if (isPerkUsed) {
      const { id, isNewPerk } = draft.addPerkUse(perkUse, {
        checksAllowance: !isExport,
      });
      linesById.set(id, line);
      if (isNewPerk) {
        report.changedRows.push({
          line,
          kind: 'newOwnPerk',
          title: perkUse.title,
        });
      }
    }
    const repeats = visits.map(visit => checkVisit(visit, line));
    const includedVisits = visits.filter((_visit, index) =>
      isIncluded(repeats[index]),
    );
    includedVisits.forEach(visit => {
      draft.addVisit(visit);
      linesById.set(visit.id, line);
    });
    const repeat = repeats.find(Boolean) ?? perkRepeat;
    if (repeat?.canKeep) {
      report.repeatedRows.push({
        line,
        ...repeat,
        perkUse,
        visits: visits.filter((_visit, index) => repeats[index]),
      });
    } else if (repeat) {
      report.skippedRows.push({
        line,
        reason: 'That night is already logged.',
      });
    }
    if (isPerkUsed || includedVisits.length > 0) {
      changes.forEach(change => report.changedRows.push({ line, ...change }));
    }
  };

  const steps = forEachInSteps(rows, row => {
    const reason = findRefusal(() => addRow(readRow(row)));
    if (reason) {
      report.skippedRows.push({ line: row.line, reason });
    }
  });
  for (const fraction of steps) {
    assertWithinLimits(draft);
    yield { progress: fraction };
  }
  assertWithinLimits(draft);
  return { draft, report, linesById };
}

const hasLostParking = activity =>
  isRedemption(activity)
    ? activity.typedSavingCents > activity.savingCents
    : activity.typedParkingCents > activity.parkingCents;

/** Groups the added activities as History will show them, and finds those that lost their stated parking. */
function* summarizeAdditions(sourceLedgers, ledgers) {
  const groupsByDate = {};
  const lostParkingIds = [];
  let totalCents = 0;
  const addLedger = ledger =>
    listAddedActivities(sourceLedgers[ledger.pass.id], ledger).forEach(
      activity => {
        const groups = (groupsByDate[activity.date] ??= new Map());
        const key = activity.groupId ?? activity.id;
        groups.set(key, [...(groups.get(key) ?? []), activity]);
        totalCents += getActivitySaving(activity);
        if (hasLostParking(activity)) {
          lostParkingIds.push(activity.id);
        }
      },
    );
  yield* forEachInSteps(Object.values(ledgers), addLedger, countLoggedRecords);
  const activityGroups = Object.keys(groupsByDate)
    .sort()
    .flatMap(date => [...groupsByDate[date].values()]);
  return { activityGroups, totalCents, lostParkingIds };
}

/**
 * @typedef {object} ImportPreview
 * @property {Object<string, Ledger>} sourceLedgers The ledgers before the import.
 * @property {Object<string, Ledger>} ledgers The ledgers after it, revalued.
 * @property {object[][]} activityGroups What is added, one list for each row of History, oldest first.
 * @property {number} totalCents
 * @property {{ line: number, reason: string }[]} skippedRows
 * @property {object[]} repeatedRows Each a Repeat with its `line`, `visits` and `perkUse`, kept or not.
 * @property {{ line: number, kind: string }[]} changedRows
 * @property {object} questions What the table leaves open, for ImportChoices to answer.
 */

/** A generator, which yields { progress } at times. `context` is an ActionContext. @returns {ImportPreview} */
export function* buildImportPreview(context, table, choices) {
  const { rows } = table;
  const reader = new RowReader(context, table, choices);
  yield* forEachInSteps(rows, row => reader.registerOwner(row));
  const dateFormat = yield* surveyDateOrder(reader, rows);
  const readRow = row =>
    reader.readRow(row, choices.dateOrder ?? dateFormat?.order);
  const repeatFinder = createRepeatFinder(context, reader.isExport);
  yield* forEachInSteps(rows, row => {
    if (reader.hasPerk(row)) {
      // addRows reports a refusal.
      findRefusal(() =>
        repeatFinder.registerPerkUse(readRow(row).perkUse, row.line),
      );
    }
  });
  const { draft, report, linesById } = yield* addRows(context, rows, readRow, {
    isExport: reader.isExport,
    keptLines: choices.keptLines,
    repeatFinder,
  });

  const draftLedgers = {};
  yield* forEachInSteps(
    Object.values(draft.ledgers),
    ({ pass }) => {
      draftLedgers[pass.id] = draft.finishLedger(pass.id);
    },
    countLoggedRecords,
  );
  const ledgers = yield* revalueInSteps(
    context.catalog,
    context.ledgers,
    draftLedgers,
  );
  const { lostParkingIds, ...additions } = yield* summarizeAdditions(
    context.ledgers,
    ledgers,
  );
  lostParkingIds.forEach(id =>
    report.changedRows.push({
      line: linesById.get(id),
      kind: 'repeatedParking',
    }),
  );

  return {
    ...report,
    ...additions,
    sourceLedgers: context.ledgers,
    ledgers,
    questions: {
      dateFormat,
      isExport: reader.isExport,
      names: reader.nameQuestions.listQuestions(),
      years: [...reader.possibleYears].sort(),
      asksHolders: reader.passMatcher.usesDefaultHolders,
      asksNights:
        reader.visitReader.hasPossibleNights &&
        !createImportChoices(context).areNights,
      asksEntrySplit: reader.visitReader.hasSharedEntrySavings,
    },
  };
}
