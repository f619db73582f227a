import { findById, removeById, upsertById } from '../../utils/collections';
import { listTierParks } from '../catalog/catalogService';
import {
  findOwningNight,
  requireLedger,
  updateLedger,
} from '../records/ledgerService';
import { StampSchema } from '../records/recordSchemas';
import { RuleError, validateRecord } from '../records/ruleError';
import { listGroupVisits } from '../visits/groupService';
import {
  assertNightOpen,
  createVisit,
  putVisits,
} from '../visits/visitService';
import {
  assertNightsWritable,
  listHouseStamps,
  listSeasonHouses,
} from './houseService';

/**
 * @typedef {object} NightRef One person's night.
 * @property {string} passId
 * @property {string} nightId
 */

/** @returns {NightRef} */
export const toNightRef = night => ({
  passId: night.passId,
  nightId: night.id,
});

/** The nights of everyone who went together with `night`, itself included. */
export const listGroupNights = (ledgers, night) =>
  listGroupVisits(
    ledgers,
    findById(ledgers[night.passId].visits, night.visitId),
  )
    .map(visit => findOwningNight(ledgers[visit.passId], visit.id))
    .filter(Boolean);

export const findNightOnDate = ({ nights }, date) =>
  nights.find(night => night.date === date);

/** Adds one night, with its visit, to each of `passIds`. */
export const applyNights = (context, { passIds, date }) => {
  const { catalog, ledgers, createId } = context;
  const groupId = createId();
  const visits = passIds.map(passId => {
    const { pass } = requireLedger(ledgers, passId);
    if (!catalog.events[pass.eventId]?.dates.includes(date)) {
      throw new RuleError('The event doesn’t run on that date.');
    }
    const parkIds = listTierParks(catalog, pass.tierId).map(park => park.id);
    return createVisit({ id: createId(), passId, groupId, date, parkIds });
  });
  return { ledgers: putVisits(context, visits) };
};

/** Applies `getChanges(ledger, night)` to each of `nightRefs`. */
const changeNights = (context, nightRefs, getChanges) => {
  assertNightsWritable(context);
  return {
    ledgers: nightRefs.reduce((ledgers, { passId, nightId }) => {
      const ledger = requireLedger(ledgers, passId);
      const night = findById(ledger.nights, nightId);
      if (!night) {
        throw new RuleError('That night has been deleted.');
      }
      const changes = getChanges(ledger, night);
      return changes ? updateLedger(ledgers, passId, changes) : ledgers;
    }, context.ledgers),
  };
};

/** `state` is 'open' or 'finished'. */
export const applyNightState = (context, { nightRefs, state }) => {
  const finishedAt =
    state === 'finished' ? new Date(context.now).toISOString() : null;
  return changeNights(context, nightRefs, (ledger, night) => ({
    nights: upsertById(ledger.nights, { ...night, state, finishedAt }),
  }));
};

const findHouseStamp = (context, { passId, nightId }, houseId) => {
  const { nights, stamps } = requireLedger(context.ledgers, passId);
  const house = listSeasonHouses(context, findById(nights, nightId)?.eventId, [
    { houseId },
  ]).find(({ houseIds }) => houseIds.includes(houseId));
  return listHouseStamps(house, stamps).find(
    stamp => stamp.nightId === nightId,
  );
};

/** `getStamp(savedStamp, newStamp)` returns each night's stamp of the house, or undefined for none. */
const changeStamps = (context, { nightRefs, houseId }, getStamp) =>
  changeNights(context, nightRefs, ({ stamps }, night) => {
    assertNightOpen(night);
    const savedStamp = findHouseStamp(context, toNightRef(night), houseId);
    const stamp = getStamp(savedStamp, {
      id: context.createId(),
      nightId: night.id,
      houseId,
      stampedAt: new Date(context.now).toISOString(),
      walkCount: 1,
      rating: null,
    });
    if (stamp === savedStamp) {
      return null;
    }
    return {
      stamps: stamp
        ? upsertById(stamps, validateRecord(StampSchema, stamp))
        : removeById(stamps, savedStamp.id),
    };
  });

/** Does nothing where the house is already stamped. */
export const applyStamp = (context, target) =>
  changeStamps(
    context,
    target,
    (savedStamp, newStamp) => savedStamp ?? newStamp,
  );

/** Rates the house, stamping it where needed. A group's rating replaces people's own only where all have one. */
export const applyRating = (context, { rating, ...target }) => {
  const isForEveryone = target.nightRefs.length > 1;
  const keepsOwnRatings =
    isForEveryone &&
    !target.nightRefs.every(
      nightRef =>
        findHouseStamp(context, nightRef, target.houseId)?.isOwnRating,
    );
  return changeStamps(context, target, (savedStamp, newStamp) => {
    const stamp = savedStamp ?? newStamp;
    return (keepsOwnRatings && stamp.isOwnRating) || stamp.rating === rating
      ? savedStamp
      : { ...stamp, rating, isOwnRating: !isForEveryone && rating !== null };
  });
};

/** `step` is 1 for another walk and -1 to take one back. */
export const applyWalk = (context, { step, ...target }) =>
  changeStamps(
    context,
    target,
    savedStamp =>
      savedStamp && {
        ...savedStamp,
        walkCount: Math.max(savedStamp.walkCount + step, 1),
      },
  );

export const removeStamp = (context, target) =>
  changeStamps(context, target, () => undefined);
