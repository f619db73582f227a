import { removeById, upsertById } from '../../utils/collections';
import { getTierPrice } from '../catalog/catalogService';
import { requireLedger } from '../records/ledgerService';
import { UpgradeSchema } from '../records/recordSchemas';
import { RuleError, validateRecord } from '../records/ruleError';
import { applyPass, sumUpgradeCosts } from './passService';
import { assertWithinTerm } from './termService';

/** The pass's upgrades, each with the `tierId`, `tierName` and `monthlyCents` that it leads to. */
export const listUpgradeSteps = ({
  upgrades,
  tierId,
  tierName,
  monthlyCents,
}) =>
  upgrades.map((upgrade, index) => ({
    ...upgrade,
    tierId: upgrades[index + 1]?.fromTierId ?? tierId,
    tierName: upgrades[index + 1]?.fromTierName ?? tierName,
    monthlyCents: upgrades[index + 1]?.fromMonthlyCents ?? monthlyCents,
  }));

/** The tier that `savedStep`, or else a new upgrade, starts from. */
export const getFromTierId = (pass, savedStep) =>
  savedStep?.fromTierId ?? pass.tierId;

export const getPriceDifference = (catalog, { pass, savedStep }, tier) => {
  const fromTier = catalog.tiers[getFromTierId(pass, savedStep)];
  return (
    getTierPrice(tier, pass.isResident) -
    (fromTier ? getTierPrice(fromTier, pass.isResident) : pass.pricePaid)
  );
};

/** The stored form of `step`, which leaves the given tier and monthly payment. */
export const createUpgrade = (step, { tierId, tierName, monthlyCents }) =>
  validateRecord(UpgradeSchema, {
    ...step,
    fromTierId: tierId,
    fromTierName: tierName,
    fromMonthlyCents: monthlyCents,
  });

const replaceUpgradeSteps = (context, pass, steps) => {
  const [firstUpgrade] = pass.upgrades;
  const tiers = [
    firstUpgrade
      ? {
          tierId: firstUpgrade.fromTierId,
          tierName: firstUpgrade.fromTierName,
          monthlyCents: firstUpgrade.fromMonthlyCents,
        }
      : pass,
    ...steps,
  ];
  const upgrades = steps.map((step, index) =>
    createUpgrade(step, tiers[index]),
  );
  return applyPass(context, {
    id: pass.id,
    upgrades,
    tierId: tiers.at(-1).tierId,
    tierName: tiers.at(-1).tierName,
    monthlyCents: tiers.at(-1).monthlyCents ?? pass.monthlyCents,
    pricePaid:
      pass.pricePaid -
      sumUpgradeCosts(pass.upgrades) +
      sumUpgradeCosts(upgrades),
  });
};

/** Adds or corrects an upgrade. `step` is { id, date, tierId, tierName, extraCents, monthlyCents? }. */
export const applyUpgrade = (context, { passId, ...step }) => {
  const { pass } = requireLedger(context.ledgers, passId);
  assertWithinTerm(pass, step.date);
  const steps = upsertById(listUpgradeSteps(pass), step);
  const index = steps.indexOf(step);
  if (
    steps[index - 1]?.date > step.date ||
    steps[index + 1]?.date < step.date
  ) {
    throw new RuleError(
      'Keep this pass’s upgrades in the order in which you made them.',
      { field: 'date' },
    );
  }
  return replaceUpgradeSteps(context, pass, steps);
};

export const removeUpgrade = (context, { passId, id }) => {
  const { pass } = requireLedger(context.ledgers, passId);
  return replaceUpgradeSteps(
    context,
    pass,
    removeById(listUpgradeSteps(pass), id),
  );
};

/** True where choosing `tierId` in Edit Pass looks like an upgrade, not a correction. */
export const mayBeUpgrade = ({ catalog, ledgers }, savedPass, tierId) =>
  savedPass?.kind === 'annual' &&
  tierId !== savedPass.tierId &&
  catalog.tiers[tierId]?.resortId === savedPass.resortId &&
  !catalog.tiers[tierId].eventId &&
  ledgers[savedPass.id].visits.length > 0;
