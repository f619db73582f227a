import {
  groupBy,
  indexById,
  listUnique,
  sortBy,
  sumBy,
} from '../../utils/collections';
import { makeNameDistinct, toNameKey } from '../../utils/text';
import { FIRST_HOLDER } from './defaultRecords';
import { arePassesParallel } from './termRuleService';

const isText = value => typeof value === 'string';

/** Each pass as a list of its terms. */
const listTermChains = passes => {
  const passesById = indexById(passes);
  const findFirstTerm = pass => {
    const previousTerm = passesById[pass.renewedFromId];
    return previousTerm?.purchaseDate < pass.purchaseDate
      ? findFirstTerm(previousTerm)
      : pass;
  };
  return [...groupBy(passes, findFirstTerm).values()];
};

const haveParallelTerms = (terms, otherTerms) =>
  terms.some(term =>
    otherTerms.some(other => other !== term && arePassesParallel(term, other)),
  );

/** Returns { id, name, terms } for each person. */
const inferHolders = passes => {
  if (!haveParallelTerms(passes, passes)) {
    return passes.length > 0 ? [{ ...FIRST_HOLDER, terms: passes }] : [];
  }
  const people = [];
  listTermChains(passes).forEach(terms => {
    const nickname = String(terms[0].nickname || FIRST_HOLDER.name);
    const key = toNameKey(nickname);
    const person = people.find(
      other => other.key === key && !haveParallelTerms(other.terms, terms),
    );
    if (person) {
      person.terms.push(...terms);
    } else {
      people.push({
        key,
        terms,
        name: makeNameDistinct(
          nickname,
          people.map(({ name }) => name),
        ),
      });
    }
  });
  const user =
    people.find(({ name }) => name === FIRST_HOLDER.name) ?? people[0];
  return listUnique([user, ...people]).map(({ name, terms }, index) => ({
    id: index === 0 ? FIRST_HOLDER.id : `holder-${terms[0].id}`,
    name,
    terms,
  }));
};

/** Returns a function that gives different people's visits of one date and parks the same id. */
const createGroupAssigner = () => {
  const groupsByDay = new Map();
  return (pass, { id, date, parkIds }) => {
    const key = JSON.stringify([
      date,
      pass.kind,
      [].concat(parkIds).filter(isText).sort(),
    ]);
    if (!groupsByDay.has(key)) {
      groupsByDay.set(key, { groupIds: [], visitCounts: new Map() });
    }
    // A person's second visit of the day joins the others' second visits.
    const { groupIds, visitCounts } = groupsByDay.get(key);
    const position = visitCounts.get(pass.holderId) ?? 0;
    visitCounts.set(pass.holderId, position + 1);
    groupIds[position] ??= id;
    return groupIds[position];
  };
};

const hasId = record => isText(record?.id);

const addFields = (records, getFields) =>
  records.map(record =>
    hasId(record) ? { ...record, ...getFields(record) } : record,
  );

// Version 1 could log a visit on an event pass without a night.
const addMissingNights = ({ pass, visits, nights }) => {
  const nightDates = new Set(nights.map(night => night?.date));
  const visitsWithoutNight = visits.filter(
    visit => hasId(visit) && !nightDates.has(visit.date),
  );
  return nights.concat(
    [...groupBy(visitsWithoutNight, visit => visit.date)].map(
      ([date, [visit]]) => ({
        id: `night-${visit.id}`,
        passId: pass.id,
        eventId: pass.eventId,
        visitId: visit.id,
        date,
        state: 'open',
        finishedAt: null,
      }),
    ),
  );
};

const migrateLedger = (ledger, holderId, assignGroupId) => {
  // The usual companions now follow from the visit groups.
  const { companionPassIds, ...passFields } = ledger.pass;
  const pass = {
    ...passFields,
    holderId,
    monthlyCents: null,
    upgrades: [],
    ownPerks: [],
  };
  return {
    pass,
    visits: addFields(ledger.visits, visit => ({
      groupId: assignGroupId(pass, visit),
      entrySource: 'typed',
      typedParkingCents: visit.parkingCents || null,
    })),
    redemptions: addFields(ledger.redemptions, redemption => ({
      quantity: 1,
      billCents: null,
      typedSavingCents: redemption.savingCents,
      note: '',
    })),
    nights: pass.kind === 'event' ? addMissingNights(ledger) : ledger.nights,
    stamps: addFields(ledger.stamps, () => ({ walkCount: 1 })),
  };
};

const migrateSettings = (settings, ledgers) => ({
  ...settings,
  unbackedRecordCount: sumBy(
    ledgers,
    ({ visits }) =>
      visits.filter(
        visit =>
          isText(visit?.date) && visit.date > (settings.lastBackupAt ?? ''),
      ).length,
  ),
  deviceBackup: 'unanswered',
  dismissedPromptIds: [],
});

/** Adds people and visit groups, marks every amount as typed, and defaults the other new fields. */
export const migrateToVersion2 = ({
  ledgers: unsortedLedgers,
  settings,
  deliveryLog,
}) => {
  // Sorted, so that a store and its backup get the same ids.
  const ledgers = sortBy(
    unsortedLedgers,
    ({ pass }) => pass.createdAt,
    ({ pass }) => pass.id,
  );
  const holders = inferHolders(ledgers.map(ledger => ledger.pass));
  const assignGroupId = createGroupAssigner();
  return {
    ledgers: ledgers.map(ledger =>
      migrateLedger(
        ledger,
        holders.find(({ terms }) => terms.includes(ledger.pass)).id,
        assignGroupId,
      ),
    ),
    holders: holders.map(({ id, name }) => ({ id, name })),
    settings: settings && migrateSettings(settings, ledgers),
    deliveryLog,
  };
};
