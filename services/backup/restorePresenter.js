import {
  findById,
  groupBy,
  listUnique,
  subtractItems,
  sumBy,
} from '../../utils/collections';
import { formatDate, formatDateList } from '../../utils/dateFormats';
import { formatMoney, groupDigits } from '../../utils/money';
import { formatList, joinDetails } from '../../utils/text';
import { isHousehold } from '../passes/holderService';
import { formatPassTitle, listHolderOptions } from '../passes/passPresenter';
import { listWritablePasses } from '../passes/subscriptionService';
import { formatTerm, isMonthly } from '../passes/termService';
import { listPasses } from '../records/ledgerService';
import { countLoggedRecords } from '../records/limitService';
import { describeActivities } from '../visits/historyPresenter';

const MAX_LISTED_DATE_RANGES = 4;
const MAX_NAMED_DAMAGED_RECORDS = 3;

const DAMAGED_RECORD_NAMES = {
  pass: 'a pass',
  visit: 'a visit',
  redemption: 'a perk use',
  night: 'a night',
  stamp: 'a house stamp',
  holder: 'a person’s name',
  ownHouse: 'a house',
  plannedVisit: 'a planned day',
};

/** "a visit of Mar 4, 2026 on Gold and 2 more" */
export const formatDamagedRecords = damagedRecords => {
  const names = damagedRecords
    .slice(0, MAX_NAMED_DAMAGED_RECORDS)
    .map(({ kind, date, passName }) =>
      [
        DAMAGED_RECORD_NAMES[kind],
        date && `of ${formatDate(date)}`,
        passName && `on “${passName}”`,
      ]
        .filter(Boolean)
        .join(' '),
    );
  const omittedCount = damagedRecords.length - names.length;
  return formatList(
    omittedCount > 0 ? [...names, `${groupDigits(omittedCount)} more`] : names,
  );
};

const NOTE_SENTENCES = {
  repeat: 'Already logged on this phone, so counted once',
  joined:
    'Partly logged on this phone, so the backup’s other parks join that visit',
  outsideTerm: 'Left out, because the pass’s dates have changed on this phone',
  finishedNight:
    'House stamps left out, because the night was finished without them',
};

const describeNotes = notes =>
  [...groupBy(notes, note => note.reason)].map(([reason, group]) => {
    const dates = listUnique(group.map(({ record }) => record.date)).sort();
    return `${NOTE_SENTENCES[reason]}: ${formatDateList(dates, MAX_LISTED_DATE_RANGES)}.`;
  });

const describePassVersion = pass =>
  joinDetails([
    pass.nickname,
    pass.tierName,
    isMonthly(pass)
      ? `${formatMoney(pass.monthlyCents)} a month`
      : formatMoney(pass.pricePaid),
    formatTerm(pass),
  ]);

const describeActivityVersion = (context, activity) => {
  const { title, cents, note } = describeActivities(context, [activity]);
  return joinDetails([
    formatMoney(cents),
    title,
    formatDate(activity.date),
    note,
  ]);
};

/** The two versions of a record that differs. `context` has the merged records. */
export const describeDifference = (
  context,
  { phoneRecord, fileRecord, side },
) => {
  const describeVersion = record =>
    record.passId
      ? describeActivityVersion(context, record)
      : describePassVersion(record);
  return {
    id: fileRecord.id,
    side,
    title: formatPassTitle(
      context,
      context.ledgers[phoneRecord.passId ?? phoneRecord.id].pass,
    ),
    phoneText: describeVersion(phoneRecord),
    fileText: describeVersion(fileRecord),
  };
};

/** The preview of `merge`, the result of mergeBackup. */
export const describeRestore = (context, { records, notes }) => {
  const mergedContext = { ...context, ...records };
  const countRecords = ({ ledgers }) =>
    sumBy(Object.values(ledgers), countLoggedRecords);
  const lockedPasses = subtractItems(
    listPasses(records.ledgers),
    listWritablePasses(mergedContext),
  );
  return {
    mergedContext,
    addedPassCount:
      Object.keys(records.ledgers).length - Object.keys(context.ledgers).length,
    addedRecordCount: countRecords(records) - countRecords(context),
    hasChanges:
      Object.keys(records.ledgers).some(
        passId => records.ledgers[passId] !== context.ledgers[passId],
      ) ||
      records.plannedVisits.length > context.plannedVisits.length ||
      records.ownHouses.length > context.ownHouses.length,
    sentences: describeNotes(notes),
    lockedNames: formatList(
      listUnique(
        lockedPasses.map(pass => formatPassTitle(mergedContext, pass)),
      ),
    ),
  };
};

/** HolderMatcher's props, or null where shared passes already tell who is who, or each side has one person. */
export const describeHolderMatches = (
  { holders, ledgers },
  backup,
  { holderIds },
) => {
  const knownIds = listPasses(backup.ledgers)
    .filter(pass => ledgers[pass.id])
    .map(pass => pass.holderId);
  const rows = backup.holders
    .filter(({ id }) => !knownIds.includes(id))
    .map(({ id, name }) => ({
      fileId: id,
      name,
      phoneId: findById(holders, holderIds.get(id))?.id ?? '',
    }));
  if (
    rows.length === 0 ||
    holders.length === 0 ||
    !(isHousehold({ holders }) || isHousehold(backup))
  ) {
    return null;
  }
  return {
    rows,
    options: listHolderOptions(holders),
    isInitiallyOpen: holders.some(
      ({ id }) => ![...holderIds.values()].includes(id),
    ),
  };
};
