import { memoizeByObject, sortBy } from '../../utils/collections';
import { RuleError } from './ruleError';

/**
 * @typedef {object} Ledger One term of a pass, with every record that belongs to it.
 * @property {object} pass
 * @property {object[]} visits In the order in which they were saved.
 * @property {object[]} redemptions
 * @property {object[]} nights
 * @property {object[]} stamps
 */

/** @returns {Ledger} */
export const createLedger = pass => ({
  pass,
  visits: [],
  redemptions: [],
  nights: [],
  stamps: [],
});

export const indexLedgers = ledgerList =>
  Object.fromEntries(ledgerList.map(ledger => [ledger.pass.id, ledger]));

/** Oldest first. The id breaks ties, so that the order survives a restart. */
export const listPasses = memoizeByObject(ledgers =>
  Object.freeze(
    sortBy(
      Object.values(ledgers).map(ledger => ledger.pass),
      pass => pass.createdAt,
      pass => pass.id,
    ),
  ),
);

export const getPassName = pass => pass.nickname || pass.tierName;

/** A house is stamped at most once a night, so this key is unique. */
export const getStampKey = stamp => `${stamp.nightId} ${stamp.houseId}`;

export const findOwningNight = (ledger, visitId) =>
  ledger.nights.find(night => night.visitId === visitId);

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
