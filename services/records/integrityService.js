// Checks records that come from storage or a file. One that fails is set aside, and costs no other.
import * as v from 'valibot';
import { isValidDate } from '../../functions/contract/calendarDates';
import { findById, indexById, memoizeByKey } from '../../utils/collections';
import { makeNameDistinct } from '../../utils/text';
import { getOtherSaving, listOnDate } from './activityService';
import {
  getPassName,
  getStampKey,
  indexLedgers,
  listPasses,
  updatePass,
} from './ledgerService';
import { createRecordParser } from './recordParser';
import {
  HolderSchema,
  NightSchema,
  OwnHouseSchema,
  PassSchema,
  PlannedVisitSchema,
  RedemptionSchema,
  StampSchema,
  VisitSchema,
} from './recordSchemas';
import {
  findRenewalFault,
  hasOrderedDates,
  isWithinTerm,
} from './termRuleService';

const hasRecordLists = ledger =>
  ['visits', 'redemptions', 'nights', 'stamps'].every(listName =>
    Array.isArray(ledger[listName]),
  );

// The fields that a pass has in every version.
const PassIdentitySchema = v.pick(PassSchema, [
  'id',
  'resortId',
  'kind',
  'nickname',
  'purchaseDate',
  'expiryDate',
  'createdAt',
]);

/** True where `value` is a ledger of any version, whatever its lists hold. */
export const hasLedgerShape = value =>
  v.is(PassIdentitySchema, value?.pass) && hasRecordLists(value);

export const createDamagedRecord = (kind, input, pass) => ({
  kind,
  passName: pass ? getPassName(pass) : null,
  date: isValidDate(input?.date) ? input.date : null,
  json: JSON.stringify(input ?? null),
});

/** Returns a function that is true only for the first occurrence of each key. */
const createUniquenessCheck = () => {
  const keys = new Set();
  return key => {
    const isNew = !keys.has(key);
    keys.add(key);
    return isNew;
  };
};

const SCHEMAS_BY_KIND = {
  pass: PassSchema,
  visit: VisitSchema,
  redemption: RedemptionSchema,
  night: NightSchema,
  stamp: StampSchema,
  holder: HolderSchema,
  ownHouse: OwnHouseSchema,
  plannedVisit: PlannedVisitSchema,
};

/** Returns `filterValidRecords(kind, inputs, options)`, which adds each invalid input to `damagedRecords`. */
const createRecordFilter = damagedRecords => {
  const getIdCheck = memoizeByKey(createUniquenessCheck);
  const getParser = memoizeByKey(createRecordParser);
  return (kind, inputs, { pass, isConsistent = () => true } = {}) => {
    // Visits and perk uses share one id space, because activities are looked up by id alone.
    const isNewId = getIdCheck(kind === 'redemption' ? 'visit' : kind);
    const parseInput = getParser(SCHEMAS_BY_KIND[kind]);
    const records = [];
    [].concat(inputs ?? []).forEach(input => {
      const record = parseInput(input);
      if (record && isConsistent(record) && isNewId(record.id)) {
        records.push(record);
      } else {
        damagedRecords.push(createDamagedRecord(kind, input, pass));
      }
    });
    return records;
  };
};

const checkLedger = (ledger, filterValidRecords) => {
  const [pass] = filterValidRecords('pass', [ledger.pass], {
    isConsistent: candidate =>
      hasOrderedDates(candidate) &&
      (candidate.kind === 'event') === Boolean(candidate.eventId),
  });
  if (!pass) {
    return null;
  }
  const belongsToTerm = record =>
    record.passId === pass.id && isWithinTerm(pass, record.date);
  const visits = filterValidRecords('visit', ledger.visits, {
    pass,
    isConsistent: visit => belongsToTerm(visit) && getOtherSaving(visit) >= 0,
  });
  const redemptions = filterValidRecords('redemption', ledger.redemptions, {
    pass,
    isConsistent: belongsToTerm,
  });
  const isNewKey = createUniquenessCheck();
  const nights = filterValidRecords('night', ledger.nights, {
    pass,
    isConsistent: night =>
      belongsToTerm(night) &&
      findById(listOnDate(visits, night.date), night.visitId) &&
      isNewKey(night.date),
  });
  const nightsById = indexById(nights);
  const stamps = filterValidRecords('stamp', ledger.stamps, {
    pass,
    isConsistent: stamp =>
      nightsById[stamp.nightId] && isNewKey(getStampKey(stamp)),
  });
  return { pass, visits, redemptions, nights, stamps };
};

/** A term whose link to the term before it is invalid becomes a pass of its own. */
const unlinkInvalidRenewals = ledgers => {
  const isFirstRenewal = createUniquenessCheck();
  const hasValidLink = pass => {
    const previousTerm = ledgers[pass.renewedFromId]?.pass;
    return (
      previousTerm &&
      !findRenewalFault(previousTerm, pass) &&
      isFirstRenewal(previousTerm.id)
    );
  };
  return listPasses(ledgers)
    .filter(pass => pass.renewedFromId && !hasValidLink(pass))
    .reduce(
      (current, pass) => updatePass(current, pass.id, { renewedFromId: null }),
      ledgers,
    );
};

const addMissingHolders = (holders, ledgers) =>
  listPasses(ledgers).reduce(
    (current, { holderId, nickname }) =>
      findById(current, holderId)
        ? current
        : [
            ...current,
            {
              id: holderId,
              name: makeNameDistinct(
                nickname || 'Someone',
                current.map(({ name }) => name),
              ),
            },
          ],
    holders,
  );

/**
 * A generator that yields between ledgers. `snapshot` is of the current version. Returns
 * the valid { ledgers, holders, ownHouses, plannedVisits }, and the rest as `damagedRecords`.
 */
export function* separateDamagedRecords(snapshot) {
  const damagedRecords = [];
  const filterValidRecords = createRecordFilter(damagedRecords);
  const ledgerList = [];
  for (const ledger of snapshot.ledgers) {
    ledgerList.push(checkLedger(ledger, filterValidRecords));
    yield;
  }
  const ledgers = unlinkInvalidRenewals(
    indexLedgers(ledgerList.filter(Boolean)),
  );
  const holders = addMissingHolders(
    filterValidRecords('holder', snapshot.holders),
    ledgers,
  );
  return {
    ledgers,
    holders,
    ownHouses: filterValidRecords('ownHouse', snapshot.ownHouses),
    plannedVisits: filterValidRecords('plannedVisit', snapshot.plannedVisits, {
      isConsistent: ({ holderIds }) =>
        holderIds.every(id => findById(holders, id)),
    }),
    damagedRecords,
  };
}
