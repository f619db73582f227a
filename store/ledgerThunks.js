import { applyOwnHouse, removeOwnHouse } from '../services/nights/houseService';
import {
  applyNights,
  applyNightState,
  applyRating,
  applyStamp,
  applyWalk,
  removeStamp,
} from '../services/nights/nightService';
import { applyHolder } from '../services/passes/holderService';
import { applyPass, removePass } from '../services/passes/passService';
import { applyUpgrade, removeUpgrade } from '../services/passes/upgradeService';
import {
  applyOwnPerk,
  applyPerkMuting,
  removeOwnPerk,
} from '../services/perks/perkService';
import { putRedemption } from '../services/perks/redemptionService';
import { applyDay } from '../services/visits/dayService';
import {
  applyPastVisits,
  revertPastVisits,
} from '../services/visits/pastVisitsService';
import {
  applyPlannedVisit,
  applyPlannedVisitLog,
  removePlannedVisit,
  revertPlannedVisitLog,
} from '../services/visits/plannedVisitService';
import { reinstateActivities } from '../services/visits/undoService';
import { removeActivities } from '../services/visits/visitService';
import { commitRule, mergeChanges } from './commitThunks';

const createRuleThunk = applyRule => payload => commitRule(applyRule, payload);

// A link can reach Add Pass before onboarding.
export const savePass = createRuleThunk((context, fields) => ({
  ...applyPass(context, fields),
  settings: mergeChanges(context.settings, { hasOnboarded: true }),
}));
export const deletePass = createRuleThunk(removePass);
export const renameHolder = createRuleThunk(applyHolder);
export const saveUpgrade = createRuleThunk(applyUpgrade);
export const deleteUpgrade = createRuleThunk(removeUpgrade);

export const setPerkMuted = createRuleThunk(applyPerkMuting);
export const saveOwnPerk = createRuleThunk(applyOwnPerk);
export const deleteOwnPerk = createRuleThunk(removeOwnPerk);
export const saveRedemption = (redemption, savedRedemption) =>
  commitRule(context => ({
    ledgers: putRedemption(context, redemption, savedRedemption),
  }));

export const saveDay = createRuleThunk(applyDay);
export const savePastVisits = createRuleThunk(applyPastVisits);
export const undoPastVisits = createRuleThunk(revertPastVisits);
export const deleteActivities = createRuleThunk(removeActivities);
export const undoDeletes = createRuleThunk(reinstateActivities);

export const savePlannedVisit = createRuleThunk(applyPlannedVisit);
export const dropPlannedVisit = createRuleThunk(removePlannedVisit);
export const logPlannedVisit = createRuleThunk(applyPlannedVisitLog);
export const undoPlannedVisitLog = createRuleThunk(revertPlannedVisitLog);

export const addNights = createRuleThunk(applyNights);
export const setNightState = createRuleThunk(applyNightState);
export const stampHouse = createRuleThunk(applyStamp);
export const rateHouse = createRuleThunk(applyRating);
export const countHouseWalk = createRuleThunk(applyWalk);
export const unstampHouse = createRuleThunk(removeStamp);
export const saveOwnHouse = createRuleThunk(applyOwnHouse);
export const deleteOwnHouse = createRuleThunk(removeOwnHouse);
