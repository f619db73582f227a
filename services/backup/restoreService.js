// Merges a backup into the phone's ledgers. The phone's copy of a record always wins.
import { compareDates } from '../../functions/contract/calendarDates';
import { sumBy } from '../../utils/collections';
import { getDistinctNickname } from '../passes/passService';
import { doTermsOverlap, listTerms } from '../passes/termService';
import {
  countEntries,
  indexLedgers,
  listPasses,
  updatePass,
} from '../records/ledgerService';
import { mergeLedger } from './ledgerMergeService';

const compareStartDates = (first, second) =>
  compareDates(first.purchaseDate, second.purchaseDate);

const chainTerms = (ledgers, terms) =>
  [...terms]
    .sort(compareStartDates)
    .reduce((current, term, index, sortedTerms) => {
      const renewedFromId = sortedTerms[index - 1]?.id ?? null;
      return term.renewedFromId === renewedFromId
        ? current
        : updatePass(current, term.id, { renewedFromId });
    }, ledgers);

// A user with a new phone may add this year's term before restoring last year's.
const findRetypedTerm = (savedLedgers, backupLedgers, pass) =>
  listPasses(savedLedgers).find(
    saved =>
      !backupLedgers[saved.id] &&
      saved.kind === pass.kind &&
      saved.resortId === pass.resortId &&
      saved.nickname === pass.nickname,
  );

/** Links the term to its other terms on the phone. Where it overlaps one, it becomes a separate pass. */
const addLedger = (savedLedgers, backupLedgers, pass) => {
  const nickname = getDistinctNickname(savedLedgers, pass);
  const ledgers = updatePass(
    { ...savedLedgers, [pass.id]: backupLedgers[pass.id] },
    pass.id,
    { nickname },
  );
  const relatedTerm =
    listTerms(backupLedgers, pass).find(term => savedLedgers[term.id]) ??
    findRetypedTerm(savedLedgers, backupLedgers, pass);
  const savedTerms = relatedTerm
    ? listTerms(savedLedgers, savedLedgers[relatedTerm.id].pass)
    : [];
  const canLink = savedTerms.every(
    term => term.kind === 'annual' && !doTermsOverlap(term, pass),
  );
  return chainTerms(ledgers, canLink ? [...savedTerms, pass] : [pass]);
};

/** `conflictCount` is the number of entries that repeat or contradict the phone's records and are left out. */
export const mergeBackup = (savedLedgers, backup) => {
  const backupLedgers = indexLedgers(backup.ledgers);
  let ledgers = { ...savedLedgers };
  let conflictCount = 0;
  listPasses(backupLedgers).forEach(pass => {
    if (ledgers[pass.id]) {
      const result = mergeLedger(ledgers[pass.id], backupLedgers[pass.id]);
      ledgers[pass.id] = result.ledger;
      conflictCount += result.conflictCount;
    } else {
      ledgers = addLedger(ledgers, backupLedgers, pass);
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
