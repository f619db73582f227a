import {
  findById,
  groupBy,
  indexById,
  subtractItems,
  upsertById,
} from '../../utils/collections';
import {
  coversPark,
  getParkName,
  listTierParks,
} from '../catalog/catalogService';
import { requireWritableLedger } from '../passes/subscriptionService';
import { assertWithinTerm, getTierIdOnDate } from '../passes/termService';
import {
  findOwningNight,
  requireLedger,
  updateLedger,
} from '../records/ledgerService';
import { VisitSchema } from '../records/recordSchemas';
import { RuleError, validateRecord } from '../records/ruleError';

export const FINISHED_NIGHT_MESSAGE =
  'This night is finished. Reopen it to make changes.';

export const assertNightOpen = night => {
  if (night?.state === 'finished') {
    throw new RuleError(FINISHED_NIGHT_MESSAGE);
  }
};

/** A visit at the default amounts, which revalueChangedDays fills in. `fields` has its ids, date and parks. */
export const createVisit = fields => ({
  entrySavingCents: 0,
  entrySource: 'default',
  extraSavingCents: 0,
  parkingUsed: false,
  parkingCents: 0,
  typedParkingCents: null,
  note: '',
  ...fields,
});

const assertParksCovered = (catalog, pass, visit, savedVisit) => {
  const tierId = getTierIdOnDate(pass, visit.date);
  // Without the tier's record there is no park to choose, and logging must still work.
  if (visit.parkIds.length === 0 && listTierParks(catalog, tierId).length > 0) {
    throw new RuleError('Choose at least one park.', { field: 'parkIds' });
  }
  // A saved park stays after the catalog drops it from the tier.
  const keptParkIds =
    savedVisit && getTierIdOnDate(pass, savedVisit.date) === tierId
      ? savedVisit.parkIds
      : [];
  const uncoveredParkId = visit.parkIds.find(
    parkId =>
      !coversPark(catalog, tierId, parkId) && !keptParkIds.includes(parkId),
  );
  if (uncoveredParkId) {
    throw new RuleError(
      `This pass doesn’t cover ${getParkName(catalog, uncoveredParkId)}.`,
      { field: 'parkIds' },
    );
  }
};

/** The rules for one visit. Returns it normalized. */
const validateVisit = (catalog, pass, fields, savedVisit) => {
  const visit = validateRecord(VisitSchema, fields);
  assertWithinTerm(pass, visit.date);
  assertParksCovered(catalog, pass, visit, savedVisit);
  return visit;
};

/** Every new visit on an event pass is a night, and a night follows its visit's date. */
export const syncNights = ({ createId }, ledger, changedVisits) => {
  const { pass, visits } = ledger;
  return changedVisits.reduce((nights, visit) => {
    const night = findOwningNight(ledger, visit.id);
    const isNewNight = pass.kind === 'event' && !findById(visits, visit.id);
    if (night?.date === visit.date || (!night && !isNewNight)) {
      return nights;
    }
    if (nights.some(({ date }) => date === visit.date)) {
      throw new RuleError('That night is already logged.', { field: 'date' });
    }
    const newNight = {
      id: createId(),
      passId: pass.id,
      eventId: pass.eventId,
      visitId: visit.id,
      state: 'open',
      finishedAt: null,
    };
    return upsertById(nights, { ...(night ?? newNight), date: visit.date });
  }, ledger.nights);
};

const putPassVisits = (context, passId, drafts, savedVisitsById) => {
  const ledger = requireWritableLedger(context, passId);
  const visits = drafts.map(draft =>
    validateVisit(
      context.catalog,
      ledger.pass,
      draft,
      savedVisitsById[draft.id],
    ),
  );
  return updateLedger(context.ledgers, passId, {
    visits: visits.reduce(upsertById, ledger.visits),
    nights: syncNights(context, ledger, visits),
  });
};

/**
 * Adds `visits` or, where they have the ids of `savedVisits`, replaces those. A saved visit
 * that has no replacement on its pass is removed. Returns the ledgers, not yet revalued.
 */
export const putVisits = (context, visits, savedVisits = []) => {
  savedVisits.forEach(({ id, passId }) =>
    assertNightOpen(
      findOwningNight(requireWritableLedger(context, passId), id),
    ),
  );
  const droppedVisits = savedVisits.filter(
    saved => findById(visits, saved.id)?.passId !== saved.passId,
  );
  return [...groupBy(visits, visit => visit.passId)].reduce(
    (ledgers, [passId, drafts]) =>
      putPassVisits(
        { ...context, ledgers },
        passId,
        drafts,
        indexById(savedVisits),
      ),
    removeActivities(context, droppedVisits).ledgers,
  );
};

const removeFromLedger = (context, ledger, activities) => {
  const ids = new Set(activities.map(activity => activity.id));
  const removedNights = ledger.nights.filter(night => ids.has(night.visitId));
  // Without Pro a night cannot be reopened, and must still be deletable.
  if (context.isPro) {
    removedNights.forEach(assertNightOpen);
  }
  const keepOthers = records =>
    records.some(({ id }) => ids.has(id))
      ? records.filter(({ id }) => !ids.has(id))
      : records;
  return {
    visits: keepOthers(ledger.visits),
    redemptions: keepOthers(ledger.redemptions),
    nights: subtractItems(ledger.nights, removedNights),
    stamps: ledger.stamps.filter(
      stamp => !findById(removedNights, stamp.nightId),
    ),
  };
};

/** Removes visits and perk uses. A visit takes its night and that night's stamps with it. */
export const removeActivities = (context, activities) => ({
  ledgers: [...groupBy(activities, activity => activity.passId)].reduce(
    (ledgers, [passId, group]) =>
      updateLedger(
        ledgers,
        passId,
        removeFromLedger(context, requireLedger(ledgers, passId), group),
      ),
    context.ledgers,
  ),
});
