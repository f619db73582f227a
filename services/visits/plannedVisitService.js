import {
  findById,
  groupBy,
  removeById,
  sortBy,
  upsertById,
} from '../../utils/collections';
import { listWritablePasses } from '../passes/subscriptionService';
import { listPasses } from '../records/ledgerService';
import { PlannedVisitSchema } from '../records/recordSchemas';
import { RuleError, validateRecord } from '../records/ruleError';
import {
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

export const isPlannedVisitLogged = (ledgers, { date, holderIds, parkIds }) =>
  listPasses(ledgers).some(
    pass =>
      holderIds.includes(pass.holderId) &&
      listUnloggedParkIds(ledgers[pass.id], { date, parkIds }).length <
        parkIds.length,
  );

/** The planned days that have not been logged by other means, earliest first. */
export const listOpenPlannedVisits = ({ ledgers, plannedVisits }) =>
  sortBy(
    plannedVisits.filter(
      plannedVisit => !isPlannedVisitLogged(ledgers, plannedVisit),
    ),
    ({ date }) => date,
  );

/** For each person and resort, the pass that would log the day, with the parks that it covers. */
export const listPlannedPasses = (context, { date, holderIds, parkIds }) => {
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

/** The planned day as visits: one group a resort, with parking as on the last visit there. */
export const buildPlannedVisits = (context, plannedVisit, createId) => {
  const { date, note } = plannedVisit;
  const parties = groupBy(
    listPlannedPasses(context, plannedVisit),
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

export const revertPlannedVisitLog = (context, { plannedVisit, visits }) => ({
  ...removeActivities(context, visits),
  ...applyPlannedVisit(context, plannedVisit),
});
