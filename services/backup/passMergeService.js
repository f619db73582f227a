import { addMissingById, findById } from '../../utils/collections';
import { toNameKey } from '../../utils/text';
import { findNextTerm, isOpenEnded } from '../passes/termService';
import { PassSchema } from '../records/recordSchemas';
import { validateRecord } from '../records/ruleError';
import {
  findRenewalFault,
  listActivitiesOutsideTerm,
} from '../records/termRuleService';
import { mergeLedger } from './ledgerMergeService';

// Merges two versions of one pass.
const PASS_CONTENT = [
  'tierId',
  'nickname',
  'pricePaid',
  'monthlyCents',
  'purchaseDate',
  'expiryDate',
  'upgrades',
];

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

/** True where `pass` has an upgrade or a monthly stop that `otherPass` lacks. */
const isLaterVersion = (pass, otherPass) =>
  pass.upgrades.length > otherPass.upgrades.length ||
  (isOpenEnded(otherPass) && !isOpenEnded(pass));

/** With `isRetyped`, the phone's pass was added again, so the file has the original details. */
const choosePassVersion = (ledgers, fileLedger, { isRetyped, log }) => {
  const filePass = fileLedger.pass;
  const { pass } = ledgers[filePass.id];
  if (!canReplacePass(ledgers, filePass)) {
    return pass;
  }
  const needsFileDates =
    isRetyped && listActivitiesOutsideTerm(fileLedger, pass).length > 0;
  const phonePass = needsFileDates
    ? {
        ...pass,
        purchaseDate: filePass.purchaseDate,
        expiryDate: filePass.expiryDate,
      }
    : pass;
  const isDifferent = PASS_CONTENT.some(
    field =>
      JSON.stringify(phonePass[field]) !== JSON.stringify(filePass[field]),
  );
  const defaultSide =
    isRetyped || isLaterVersion(filePass, phonePass) ? 'file' : 'phone';
  return isDifferent && log.prefersFile(phonePass, filePass, defaultSide)
    ? filePass
    : phonePass;
};

/** `fileLedger` with the phone's id for each own perk that both sides have under one title. */
const adoptPhonePerkIds = (fileLedger, phonePass) => {
  const { pass, redemptions } = fileLedger;
  const getPhoneId = perkId => {
    const perk = findById(pass.ownPerks, perkId);
    const twin = phonePass.ownPerks.find(
      other =>
        perk &&
        !findById(pass.ownPerks, other.id) &&
        toNameKey(other.title) === toNameKey(perk.title),
    );
    return findById(phonePass.ownPerks, perkId) ? perkId : (twin?.id ?? perkId);
  };
  return {
    ...fileLedger,
    pass: {
      ...pass,
      ownPerks: pass.ownPerks.map(perk => ({
        ...perk,
        id: getPhoneId(perk.id),
      })),
    },
    redemptions: redemptions.map(use => ({
      ...use,
      perkId: getPhoneId(use.perkId),
    })),
  };
};

/** Returns `ledgers` with `fileLedger` merged into the ledger of the same id. `options` is { isRetyped, log }. */
export const mergeSharedLedger = (ledgers, fileLedger, options) => {
  const ledger = ledgers[fileLedger.pass.id];
  const { id, holderId, renewedFromId, createdAt } = ledger.pass;
  const matchedLedger = adoptPhonePerkIds(fileLedger, ledger.pass);
  const chosenPass = choosePassVersion(ledgers, matchedLedger, options);
  const ownPerks = addMissingById(
    ledger.pass.ownPerks,
    matchedLedger.pass.ownPerks,
  );
  const isPassKept =
    chosenPass === ledger.pass && ownPerks === ledger.pass.ownPerks;
  const pass = validateRecord(PassSchema, {
    ...chosenPass,
    holderId,
    renewedFromId,
    createdAt,
    ownPerks,
  });
  return {
    ...ledgers,
    [id]: mergeLedger(
      isPassKept ? ledger : { ...ledger, pass },
      matchedLedger,
      options.log,
    ),
  };
};
