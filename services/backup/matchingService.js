// Recognizes the people and passes that the user added again before restoring.
import { findById } from '../../utils/collections';
import { makeNameDistinct } from '../../utils/text';
import { findHolderByName, hasPlaceholderName } from '../passes/holderService';
import { findNextTerm, listHeldTierIds } from '../passes/termService';
import { listPasses, updatePass } from '../records/ledgerService';
import {
  arePassesParallel,
  listActivitiesOutsideTerm,
} from '../records/termRuleService';

const listUnsharedPasses = (ledgers, otherLedgers) =>
  listPasses(ledgers).filter(pass => !otherLedgers[pass.id]);

/**
 * A Map from the backup's holder ids to the phone's: by a shared pass, by the user's choice in
 * `chosenIds`, by name, and then by id.
 */
export const matchHolders = ({ ledgers, holders }, backup, chosenIds = {}) => {
  const phoneIds = new Map(
    Object.entries(chosenIds).filter(([, phoneId]) => phoneId),
  );
  listPasses(backup.ledgers)
    .filter(pass => ledgers[pass.id])
    .forEach(pass =>
      phoneIds.set(pass.holderId, ledgers[pass.id].pass.holderId),
    );
  [
    holder => findHolderByName(holders, holder.name),
    holder => findById(holders, holder.id),
  ].forEach(findMatch =>
    backup.holders
      .filter(holder => !phoneIds.has(holder.id) && !(holder.id in chosenIds))
      .forEach(holder => {
        const match = findMatch(holder);
        if (match && ![...phoneIds.values()].includes(match.id)) {
          phoneIds.set(holder.id, match.id);
        }
      }),
  );
  return phoneIds;
};

const isSameTerm = (phoneLedger, filePass) =>
  arePassesParallel(phoneLedger.pass, filePass) &&
  listHeldTierIds(filePass).some(tierId =>
    listHeldTierIds(phoneLedger.pass).includes(tierId),
  ) &&
  listActivitiesOutsideTerm(phoneLedger, filePass).length === 0;

/** { phonePass, filePass } for each term that both sides hold under different ids. */
export const listPassMatches = (context, backup, phoneHolderIds) => {
  const { ledgers, holders } = context;
  const isSamePerson = (phonePass, filePass) =>
    phoneHolderIds.get(filePass.holderId) === phonePass.holderId;
  const isUnnamedPerson = (phonePass, filePass) =>
    !phoneHolderIds.has(filePass.holderId) &&
    ![...phoneHolderIds.values()].includes(phonePass.holderId) &&
    hasPlaceholderName(findById(holders, phonePass.holderId));

  const matches = [];
  [isSamePerson, isUnnamedPerson].forEach(isPersonMatch =>
    listUnsharedPasses(backup.ledgers, ledgers).forEach(filePass => {
      const phonePass = listUnsharedPasses(ledgers, backup.ledgers).find(
        pass =>
          !matches.some(
            match => match.phonePass === pass || match.filePass === filePass,
          ) &&
          isPersonMatch(pass, filePass) &&
          isSameTerm(ledgers[pass.id], filePass),
      );
      if (phonePass) {
        matches.push({ phonePass, filePass });
      }
    }),
  );
  return matches;
};

/**
 * Returns the merged `holders`, and `holderIds` from the backup's ids to theirs. The holder of a
 * pass that the user keeps apart from its match is another person.
 */
export const mergeHolders = (
  context,
  backup,
  { phoneHolderIds, joinedMatches, separatedMatches },
) => {
  const holderIds = new Map(phoneHolderIds);
  separatedMatches.forEach(({ filePass }) =>
    holderIds.delete(filePass.holderId),
  );
  joinedMatches.forEach(({ filePass, phonePass }) =>
    holderIds.set(filePass.holderId, phonePass.holderId),
  );
  let { holders } = context;
  backup.holders
    .filter(holder => !holderIds.has(holder.id))
    .forEach(holder => {
      const id = findById(holders, holder.id)
        ? `holder-${holders.length}-${Date.parse(backup.createdAt)}`
        : holder.id;
      holderIds.set(holder.id, id);
      holders = [
        ...holders,
        {
          id,
          name: makeNameDistinct(
            holder.name,
            holders.map(({ name }) => name),
          ),
        },
      ];
    });
  return { holders, holderIds };
};

/** Gives the phone's pass the file's id and age, so that any later restore recognizes it. */
export const adoptFilePassId = (ledgers, { phonePass, filePass }) => {
  const { [phonePass.id]: ledger, ...otherLedgers } = ledgers;
  const replacePassId = records =>
    records.map(record => ({ ...record, passId: filePass.id }));
  const nextTerm = findNextTerm(ledgers, phonePass.id);
  return {
    ...(nextTerm
      ? updatePass(otherLedgers, nextTerm.id, { renewedFromId: filePass.id })
      : otherLedgers),
    [filePass.id]: {
      pass: { ...ledger.pass, id: filePass.id, createdAt: filePass.createdAt },
      visits: replacePassId(ledger.visits),
      redemptions: replacePassId(ledger.redemptions),
      nights: replacePassId(ledger.nights),
      stamps: ledger.stamps,
    },
  };
};
