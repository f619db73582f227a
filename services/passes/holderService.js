import {
  findById,
  listUnique,
  removeById,
  upsertById,
} from '../../utils/collections';
import { toNameKey } from '../../utils/text';
import { listPasses } from '../records/ledgerService';
import { HolderSchema } from '../records/recordSchemas';
import { RuleError, validateRecord } from '../records/ruleError';

/** With one person, no screen shows a name. */
export const isHousehold = ({ holders }) => holders.length > 1;

export const getHolderName = ({ holders }, holderId) =>
  findById(holders, holderId).name;

export const findHolderByName = (holders, name) =>
  holders.find(holder => toNameKey(holder.name) === toNameKey(name));

/** The name of a new person for whom the user typed none. */
export const createPlaceholderName = holders => {
  let number = holders.length + 1;
  while (findHolderByName(holders, `Person ${number}`)) {
    number += 1;
  }
  return `Person ${number}`;
};

export const hasPlaceholderName = holder => /^Person \d+$/.test(holder.name);

/** Adds or renames a person. */
export const applyHolder = ({ holders }, fields) => {
  const holder = validateRecord(HolderSchema, fields);
  if (findHolderByName(removeById(holders, holder.id), holder.name)) {
    throw new RuleError('Someone else has that name.', { field: 'name' });
  }
  return { holders: upsertById(holders, holder) };
};

/** Removes the people who hold no pass. In planned days, `replacementId` takes their place if given. */
export const removeUnusedHolders = (
  { ledgers, holders, plannedVisits },
  replacementId,
) => {
  const usedIds = new Set(listPasses(ledgers).map(pass => pass.holderId));
  if (usedIds.size === holders.length) {
    return { ledgers, holders, plannedVisits };
  }
  return {
    ledgers,
    holders: holders.filter(holder => usedIds.has(holder.id)),
    plannedVisits: plannedVisits
      .map(plannedVisit => ({
        ...plannedVisit,
        holderIds: listUnique(
          plannedVisit.holderIds
            .map(id => (usedIds.has(id) ? id : replacementId))
            .filter(Boolean),
        ),
      }))
      .filter(({ holderIds }) => holderIds.length > 0),
  };
};
