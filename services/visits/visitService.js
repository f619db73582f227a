import { findById, removeById, upsertById } from '../../utils/collections';
import {
  coversPark,
  getParkName,
  listTierParks,
} from '../catalog/catalogService';
import { assertWritable } from '../passes/subscriptionService';
import { assertWithinTerm } from '../passes/termService';
import { requireLedger, updateLedger } from '../records/ledgerService';
import { VisitSchema } from '../records/recordSchemas';
import { RuleError, validateRecord } from '../records/ruleError';

export const FINISHED_NIGHT_MESSAGE =
  'This night is finished. Reopen it to make changes.';

export const findOwningNight = (ledger, visitId) =>
  ledger.nights.find(night => night.visitId === visitId);

export const assertNightOpen = night => {
  if (night?.state === 'finished') {
    throw new RuleError(FINISHED_NIGHT_MESSAGE);
  }
};

const assertParksCovered = (catalog, pass, visit, savedVisit) => {
  // Without the tier's record there is no park to choose, and logging must still work.
  if (
    visit.parkIds.length === 0 &&
    listTierParks(catalog, pass.tierId).length > 0
  ) {
    throw new RuleError('Choose at least one park.', { field: 'parkIds' });
  }
  const uncoveredParkId = visit.parkIds.find(
    parkId =>
      !coversPark(catalog, pass.tierId, parkId) &&
      !savedVisit?.parkIds.includes(parkId),
  );
  if (uncoveredParkId) {
    throw new RuleError(
      `This pass doesn’t cover ${getParkName(catalog, uncoveredParkId)}.`,
      { field: 'parkIds' },
    );
  }
};

/** The rules for one visit, typed or imported. Returns it normalized. */
export const validateVisit = (catalog, pass, fields, savedVisit) => {
  const visit = validateRecord(VisitSchema, fields);
  assertWithinTerm(pass, visit.date);
  assertParksCovered(catalog, pass, visit, savedVisit);
  return visit;
};

/** Adds or edits a visit. Returns the new ledgers. */
export const applyVisit = (context, fields) => {
  const ledger = requireLedger(context.ledgers, fields.passId);
  const night = findOwningNight(ledger, fields.id);
  assertWritable(context, ledger.pass);
  assertNightOpen(night);
  const visit = validateVisit(
    context.catalog,
    ledger.pass,
    fields,
    findById(ledger.visits, fields.id),
  );
  if (night && night.date !== visit.date) {
    throw new RuleError(
      'A night keeps its date. Delete it and add the other night.',
      { field: 'date' },
    );
  }
  return updateLedger(context.ledgers, visit.passId, {
    visits: upsertById(ledger.visits, visit),
  });
};

/** Undoes a delete. The visit keeps parks that its pass's tier has since lost. */
export const reinstateVisit = (context, deletedVisit) => {
  const { pass, visits } = requireLedger(context.ledgers, deletedVisit.passId);
  assertWritable(context, pass);
  assertWithinTerm(pass, deletedVisit.date);
  return updateLedger(context.ledgers, pass.id, {
    visits: upsertById(visits, deletedVisit),
  });
};

/** Also removes the night that owns the visit, with its stamps. */
export const removeVisit = ({ ledgers }, { passId, id }) => {
  const ledger = requireLedger(ledgers, passId);
  const night = findOwningNight(ledger, id);
  assertNightOpen(night);
  return updateLedger(ledgers, passId, {
    visits: removeById(ledger.visits, id),
    nights: removeById(ledger.nights, night?.id),
    stamps: ledger.stamps.filter(stamp => stamp.nightId !== night?.id),
  });
};
