import {
  findById,
  groupBy,
  listUnique,
  removeById,
  sortBy,
  upsertById,
} from '../../utils/collections';
import { listWritablePasses } from '../passes/subscriptionService';
import { findOwningNight, requireLedger } from '../records/ledgerService';
import { PlannedVisitSchema } from '../records/recordSchemas';
import { RuleError, validateRecord } from '../records/ruleError';
import {
  countEnterableParks,
  findBestPass,
  listCoveredParkIds,
  listUnloggedParkIds,
  wasParkingUsedLastVisit,
} from './partyService';
import { createVisit, putVisits, removeActivities } from './visitService';

export const applyPlannedVisit = ({ plannedVisits, holders }, fields) => {
  const holderIds = fields.holderIds.filter(id => findById(holders, id));
  return {
    plannedVisits: upsertById(
      plannedVisits,
      validateRecord(PlannedVisitSchema, { ...fields, holderIds }),
    ),
  };
};

export const removePlannedVisit = ({ plannedVisits }, id) => ({
  plannedVisits: removeById(plannedVisits, id),
});

/** For each person and resort, the pass that would log the day, with the parks that it covers. */
const listPlannedShares = (context, { date, holderIds, parkIds }) => {
  const { catalog } = context;
  const writablePasses = sortBy(
    listWritablePasses(context),
    pass => pass.kind === 'event',
  );
  return [
    ...groupBy(parkIds, parkId => catalog.parks[parkId]?.resortId).values(),
  ].flatMap(resortParkIds =>
    holderIds.flatMap(holderId => {
      const day = { date, parkIds: resortParkIds };
      const pass = findBestPass(
        catalog,
        writablePasses.filter(other => other.holderId === holderId),
        day,
      );
      const coveredIds = pass ? listCoveredParkIds(catalog, pass, day) : [];
      return coveredIds.length > 0 ? [{ pass, parkIds: coveredIds }] : [];
    }),
  );
};

/** Those who get in or, where nobody does, everyone. */
const omitBlockedShares = (catalog, shares, date) => {
  const admittedShares = shares.filter(
    ({ pass, parkIds }) =>
      countEnterableParks(catalog, pass, { date, parkIds }) > 0,
  );
  return admittedShares.length > 0 ? admittedShares : shares;
};

const isShareLogged = (ledgers, { pass, parkIds }, date) =>
  listUnloggedParkIds(ledgers[pass.id], { date, parkIds }).length <
  parkIds.length;

/** The planned day's shares, as { pass, parkIds }, of which no park has been logged. */
export const listOpenShares = (context, plannedVisit) =>
  listPlannedShares(context, plannedVisit).filter(
    share => !isShareLogged(context.ledgers, share, plannedVisit.date),
  );

/** The planned days that someone has yet to log, earliest first. */
export const listOpenPlannedVisits = context =>
  sortBy(
    context.plannedVisits.filter(
      plannedVisit =>
        listOpenShares(context, plannedVisit).length > 0 ||
        listPlannedShares(context, plannedVisit).length === 0,
    ),
    ({ date }) => date,
  );

/** The unlogged part of a day planned at the resort of `pass`, as { parkIds, holderIds, note }, or undefined. */
export const findPlannedDay = (context, pass, date) =>
  context.plannedVisits
    .filter(plannedVisit => plannedVisit.date === date)
    .map(plannedVisit => {
      const shares = omitBlockedShares(
        context.catalog,
        listOpenShares(context, plannedVisit).filter(
          share =>
            share.pass.resortId === pass.resortId &&
            share.pass.kind === pass.kind,
        ),
        date,
      );
      return {
        parkIds: listUnique(shares.flatMap(share => share.parkIds)),
        holderIds: shares.map(share => share.pass.holderId),
        note: plannedVisit.note,
      };
    })
    .find(({ holderIds }) => holderIds.length > 0);

/** The planned day's open shares as visits: one group a resort, with parking as on the last visit there. */
export const buildPlannedVisits = (context, plannedVisit, createId) => {
  const { date, note } = plannedVisit;
  const parties = groupBy(
    omitBlockedShares(
      context.catalog,
      listOpenShares(context, plannedVisit),
      date,
    ),
    ({ pass }) => pass.eventId ?? pass.resortId,
  );
  return [...parties.values()].flatMap(party => {
    const groupId = createId();
    const parkingUsed = wasParkingUsedLastVisit(context, party[0].pass);
    return party.map(({ pass, parkIds }) =>
      createVisit({
        id: createId(),
        passId: pass.id,
        groupId,
        date,
        parkIds,
        parkingUsed,
        note,
      }),
    );
  });
};

/** Replaces a planned day with its `visits`. Does nothing where it is no longer planned. */
export const applyPlannedVisitLog = (context, { id, visits }) => {
  if (!findById(context.plannedVisits, id)) {
    return {};
  }
  if (visits.length === 0) {
    throw new RuleError(
      'No pass can log these parks on that date. Change the plan, or drop it.',
    );
  }
  return {
    ledgers: putVisits(context, visits),
    ...removePlannedVisit(context, id),
  };
};

const hasStamps = (ledger, visitId) => {
  const night = findOwningNight(ledger, visitId);
  return ledger.stamps.some(stamp => stamp.nightId === night?.id);
};

export const revertPlannedVisitLog = (context, { plannedVisit, visits }) => {
  if (
    visits.some(({ id, passId }) =>
      hasStamps(requireLedger(context.ledgers, passId), id),
    )
  ) {
    throw new RuleError(
      'This night has house stamps now. To remove it, open it and delete it.',
    );
  }
  return {
    ...removeActivities(context, visits),
    ...applyPlannedVisit(context, plannedVisit),
  };
};
