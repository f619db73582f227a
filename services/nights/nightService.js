import { findById, upsertById } from '../../utils/collections';
import { assertWritable } from '../passes/subscriptionService';
import { assertWithinTerm } from '../passes/termService';
import { requireLedger, updateLedger } from '../records/ledgerService';
import { StampSchema } from '../records/recordSchemas';
import { RuleError, validateRecord } from '../records/ruleError';
import { getDefaultEntrySaving } from '../visits/savingService';
import { assertNightOpen } from '../visits/visitService';

/** Adds a night with its visit, adopting a visit that is already logged on the date. */
export const applyNight = (context, { id, visitId, passId, date }) => {
  const { pass, visits, nights } = requireLedger(context.ledgers, passId);
  const event = context.catalog.events[pass.eventId];
  assertWritable(context, pass);
  assertWithinTerm(pass, date);
  if (!event?.dates.includes(date)) {
    throw new RuleError('The event doesn’t run on that date.');
  }
  if (nights.some(night => night.date === date)) {
    throw new RuleError('That night is already logged.');
  }
  const visit = visits.find(candidate => candidate.date === date) ?? {
    id: visitId,
    passId,
    date,
    parkIds: event.parkIds,
    entrySavingCents: getDefaultEntrySaving(
      context.catalog,
      pass,
      event.parkIds,
      [],
    ),
    extraSavingCents: 0,
    parkingUsed: false,
    parkingCents: 0,
    note: '',
  };
  const night = {
    id,
    passId,
    eventId: event.id,
    visitId: visit.id,
    date,
    state: 'open',
    finishedAt: null,
  };
  return updateLedger(context.ledgers, passId, {
    visits: upsertById(visits, visit),
    nights: [...nights, night],
  });
};

const requireWritableNight = (context, { passId, nightId }) => {
  const ledger = requireLedger(context.ledgers, passId);
  const night = findById(ledger.nights, nightId);
  // Checked by plan, not by pass: an annual pass keeps its nights after a change of tier.
  if (!context.isPro) {
    throw new RuleError('Changing a night needs Pro.', { requiresPro: true });
  }
  if (!night) {
    throw new RuleError('That night has been deleted.');
  }
  return { ledger, night };
};

/** `state` is 'open' or 'finished'. */
export const applyNightState = (context, { passId, nightId, state }) => {
  const { ledger, night } = requireWritableNight(context, { passId, nightId });
  const finishedAt =
    state === 'finished' ? new Date(context.now).toISOString() : null;
  return updateLedger(context.ledgers, passId, {
    nights: upsertById(ledger.nights, { ...night, state, finishedAt }),
  });
};

const changeStamps = (context, { passId, nightId, houseId }, getStamps) => {
  const { ledger, night } = requireWritableNight(context, { passId, nightId });
  assertNightOpen(night);
  const savedStamp = ledger.stamps.find(
    stamp => stamp.nightId === nightId && stamp.houseId === houseId,
  );
  const stamps = getStamps(ledger.stamps, savedStamp);
  return stamps === ledger.stamps
    ? context.ledgers
    : updateLedger(context.ledgers, passId, { stamps });
};

/** Does nothing where the house is already stamped. */
export const applyStamp = (context, target) =>
  changeStamps(context, target, (stamps, savedStamp) =>
    savedStamp
      ? stamps
      : [
          ...stamps,
          validateRecord(StampSchema, {
            ...target,
            stampedAt: new Date(context.now).toISOString(),
            rating: null,
          }),
        ],
  );

export const applyRating = (context, { rating, ...target }) =>
  changeStamps(context, target, (stamps, savedStamp) =>
    savedStamp
      ? upsertById(
          stamps,
          validateRecord(StampSchema, { ...savedStamp, rating }),
        )
      : stamps,
  );

export const removeStamp = (context, target) =>
  changeStamps(context, target, (stamps, savedStamp) =>
    stamps.filter(stamp => stamp !== savedStamp),
  );
