import { sumBy } from '../../utils/collections';
import { groupDigits } from '../../utils/money';
import { RuleError } from './ruleError';

const MAX_PASS_COUNT = 200;
const MAX_ENTRIES_PER_PASS = 2000;
export const MAX_ENTRY_COUNT = 30000;

export const createLedger = pass => ({
  pass,
  visits: [],
  redemptions: [],
  nights: [],
  stamps: [],
});

export const indexLedgers = ledgerList =>
  Object.fromEntries(ledgerList.map(ledger => [ledger.pass.id, ledger]));

export const listPasses = ledgers =>
  Object.values(ledgers).map(ledger => ledger.pass);

export const getPassName = pass => pass.nickname || pass.tierName;

export const isWithinTerm = (pass, date) =>
  pass.purchaseDate <= date && date <= pass.expiryDate;

export const getVisitSaving = visit =>
  visit.entrySavingCents + visit.extraSavingCents;

/** One key for each park or perk of an entry. Entries that share a key log the same thing. */
export const listEntryKeys = ({ passId, date, parkIds, perkId }) =>
  (parkIds ?? [perkId]).map(id => `${passId} ${date} ${id}`);

/** A house is stamped at most once a night, so this key is unique. */
export const getStampKey = stamp => `${stamp.nightId} ${stamp.houseId}`;

export const requireLedger = (ledgers, passId) => {
  if (!ledgers[passId]) {
    throw new RuleError('That pass has been deleted.');
  }
  return ledgers[passId];
};

export const updateLedger = (ledgers, passId, changes) => ({
  ...ledgers,
  [passId]: { ...requireLedger(ledgers, passId), ...changes },
});

export const updatePass = (ledgers, passId, changes) =>
  updateLedger(ledgers, passId, {
    pass: { ...requireLedger(ledgers, passId).pass, ...changes },
  });

// Stamps count too, so that the limits bound the size of a stored value and a backup.
export const countEntries = ({ visits, redemptions, stamps }) =>
  visits.length + redemptions.length + stamps.length;

export const assertWithinLimits = ledgerList => {
  if (ledgerList.length > MAX_PASS_COUNT) {
    throw new RuleError(`Gateworth holds at most ${MAX_PASS_COUNT} passes.`);
  }
  if (ledgerList.some(ledger => countEntries(ledger) > MAX_ENTRIES_PER_PASS)) {
    throw new RuleError(
      `A pass holds at most ${groupDigits(MAX_ENTRIES_PER_PASS)} entries.`,
    );
  }
  if (sumBy(ledgerList, countEntries) > MAX_ENTRY_COUNT) {
    throw new RuleError(
      `Gateworth holds at most ${groupDigits(MAX_ENTRY_COUNT)} entries in all.`,
    );
  }
};
