import {
  applyNight,
  applyNightState,
  applyRating,
  applyStamp,
  removeStamp,
} from '../services/nights/nightService';
import { applyPass, removePass } from '../services/passes/passService';
import { applyPerkMuting } from '../services/perks/perkService';
import {
  applyRedemption,
  reinstateRedemption,
  removeRedemption,
} from '../services/perks/redemptionService';
import { applyGroupVisit } from '../services/visits/familyService';
import { isRedemption } from '../services/visits/historyService';
import {
  applyVisit,
  reinstateVisit,
  removeVisit,
} from '../services/visits/visitService';
import { commitRecords, createRecordId, mergeChanges } from './commitThunks';

const commitLedgers = (applyChange, payload) =>
  commitRecords(context => ({ ledgers: applyChange(context, payload) }));

// A link can reach Add Pass before onboarding.
export const savePass = fields =>
  commitRecords(context => ({
    ledgers: applyPass(context, fields),
    settings: mergeChanges(context.settings, { hasOnboarded: true }),
  }));

export const deletePass = passId => commitLedgers(removePass, passId);

export const setPerkMuted = payload => commitLedgers(applyPerkMuting, payload);

/** The first visit is the user's own; the rest are their companions'. */
export const logVisits = visits =>
  commitLedgers(
    applyGroupVisit,
    visits.map(visit => ({ id: createRecordId(), ...visit })),
  );

export const editVisit = visit => commitLedgers(applyVisit, visit);

export const saveRedemption = fields =>
  commitLedgers(applyRedemption, {
    ...fields,
    id: fields.id ?? createRecordId(),
  });

export const deleteEntry = entry =>
  commitLedgers(isRedemption(entry) ? removeRedemption : removeVisit, entry);

export const undoDeleteEntry = entry =>
  commitLedgers(
    isRedemption(entry) ? reinstateRedemption : reinstateVisit,
    entry,
  );

export const addNight = night =>
  commitLedgers(applyNight, { ...night, visitId: createRecordId() });

export const setNightState = payload => commitLedgers(applyNightState, payload);

export const stampHouse = target =>
  commitLedgers(applyStamp, { ...target, id: createRecordId() });

export const rateHouse = payload => commitLedgers(applyRating, payload);

export const unstampHouse = target => commitLedgers(removeStamp, target);
