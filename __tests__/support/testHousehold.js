import {
  parseBackup,
  serializeBackup,
} from '../../services/backup/backupService';
import { applyPass } from '../../services/passes/passService';
import { summarizePass } from '../../services/payback/paybackPresenter';
import { getRecoveredCents } from '../../services/payback/paybackService';
import {
  createRedemptionValues,
  readRedemptionForm,
} from '../../services/perks/redemptionForm';
import { putRedemption } from '../../services/perks/redemptionService';
import { separateDamagedRecords } from '../../services/records/integrityService';
import { RuleError } from '../../services/records/ruleError';
import { applyDay } from '../../services/visits/dayService';
import { revalueChangedDays } from '../../services/visits/dayValueService';
import { listGroupVisits } from '../../services/visits/groupService';
import {
  listPlacements,
  reinstateActivities,
} from '../../services/visits/undoService';
import {
  createSavedVisitValues,
  createVisitValues,
  prefillVisitValues,
} from '../../services/visits/visitForm';
import { readVisitForm } from '../../services/visits/visitFormReader';
import { removeActivities } from '../../services/visits/visitService';
import { sumBy } from '../../utils/collections';
import { runToCompletion } from '../../utils/tasks';
import { buildContext, buildPassFields, createId } from './builders';
import { starterCatalog } from './starterCatalog';

export const readBackupText = text => runToCompletion(parseBackup(text));

export const listDamagedRecords = records =>
  runToCompletion(
    separateDamagedRecords({
      ...records,
      ledgers: Object.values(records.ledgers),
    }),
  ).damagedRecords;

/** A household on the starter catalog, changed through the forms and rules but without the store. */
export class TestHousehold {
  constructor({ today = '2027-01-08', ...fields } = {}) {
    this.context = buildContext([], {
      catalog: starterCatalog,
      isPro: true,
      today,
      ...fields,
    });
  }

  changeContext(changes) {
    this.context = { ...this.context, ...changes };
    return this;
  }

  applyRule(getChanges, payload) {
    const { context } = this;
    const changes = getChanges(context, payload);
    const ledgers = revalueChangedDays(
      context.catalog,
      context.ledgers,
      changes.ledgers ?? context.ledgers,
    );
    return this.changeContext({ ...changes, ledgers, now: context.now + 1 });
  }

  /** `name` is the person's name and id and, unless `fields` has one, the pass's id. */
  addPass(name, tierId, fields) {
    const tier = this.context.catalog.tiers[tierId];
    return this.applyRule(applyPass, {
      ...buildPassFields({
        purchaseDate: '2026-06-01',
        expiryDate: '2027-05-31',
      }),
      id: name,
      holderId: name,
      holderName: name,
      resortId: tier.resortId,
      tierId,
      tierName: tier.name,
      pricePaid: tier.listPriceCents,
      kind: tier.eventId ? 'event' : 'annual',
      eventId: tier.eventId ?? null,
      ...fields,
    });
  }

  saveVisitForm(savedVisits, values) {
    const { errors, day } = readVisitForm(
      this.context,
      savedVisits,
      prefillVisitValues(this.context, values),
      createId,
    );
    const error = Object.values(errors).find(Boolean);
    if (error) {
      throw new RuleError(error);
    }
    return this.applyRule(applyDay, day);
  }

  logDay(passId, values) {
    return this.saveVisitForm([], {
      ...createVisitValues(this.context, { passId }),
      ...values,
    });
  }

  editDay(visit, changes) {
    const savedVisits = listGroupVisits(this.context.ledgers, visit);
    return this.saveVisitForm(savedVisits, {
      ...createSavedVisitValues(this.context, savedVisits),
      ...changes,
    });
  }

  logPerkUse(passId, changes, savedRedemption) {
    const target = { pass: this.getLedger(passId).pass, savedRedemption };
    const values = {
      ...createRedemptionValues(this.context, target),
      ...changes,
    };
    const { redemption } = readRedemptionForm(
      this.context,
      target,
      values,
      createId(),
    );
    return this.applyRule(context => ({
      ledgers: putRedemption(context, redemption, savedRedemption),
    }));
  }

  /** Returns a function that undoes the delete. */
  deleteActivity(activity) {
    const placements = listPlacements(this.context.ledgers, [activity]);
    this.applyRule(removeActivities, [activity]);
    return () => this.applyRule(reinstateActivities, placements);
  }

  getLedger(passId) {
    return this.context.ledgers[passId];
  }

  getVisit(passId, index = 0) {
    return this.getLedger(passId).visits[index];
  }

  listVisitValues(passId, field) {
    return this.getLedger(passId).visits.map(visit => visit[field]);
  }

  getTotal() {
    return sumBy(Object.values(this.context.ledgers), getRecoveredCents);
  }

  getSummary(passId) {
    return summarizePass(this.context, this.getLedger(passId));
  }

  createBackup() {
    return readBackupText(
      serializeBackup(this.context, '2027-01-08T17:00:00.000Z'),
    );
  }
}
