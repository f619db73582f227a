import {
  findById,
  removeById,
  toggleItem,
  upsertById,
} from '../../utils/collections';
import { listTierPerks } from '../catalog/catalogService';
import { requireWritableLedger } from '../passes/subscriptionService';
import { getTierIdOnDate, listTermsFrom } from '../passes/termService';
import { requireLedger, updatePass } from '../records/ledgerService';
import { OwnPerkSchema, PassSchema } from '../records/recordSchemas';
import { validateRecord } from '../records/ruleError';

export const isPerkOffered = ({ validFrom, validTo }, date) =>
  (!validFrom || validFrom <= date) && (!validTo || date <= validTo);

export const isLimited = perk => perk.usesPerPeriod !== null;

/** A catalog perk or one of the pass's own, retired or not. */
export const findPerk = (catalog, pass, perkId) =>
  catalog.perks[perkId] ?? findById(pass.ownPerks, perkId);

export const getPerkTitle = (catalog, pass, perkId) =>
  findPerk(catalog, pass, perkId)?.title ?? 'Unlisted perk';

const listActiveOwnPerks = pass => pass.ownPerks.filter(perk => !perk.retired);

/** The perks of the tier held on `date`, and the pass's own. It includes offers that are not running. */
export const listPassPerks = (catalog, pass, date) => [
  ...listTierPerks(catalog, getTierIdOnDate(pass, date)),
  ...listActiveOwnPerks(pass),
];

export const listOfferedPerks = (catalog, pass, date) =>
  listPassPerks(catalog, pass, date).filter(perk => isPerkOffered(perk, date));

/** True for a perk whose saving is a percentage of a bill. A parking perk's percentage is of the fee. */
export const isBillDiscount = perk =>
  Boolean(perk?.percentOff) && perk.category !== 'parking';

export const applyPerkMuting = ({ ledgers }, { passId, perkId, isMuted }) => {
  const { pass } = requireLedger(ledgers, passId);
  const mutedPerkIds = toggleItem(pass.mutedPerkIds, perkId, isMuted);
  return {
    ledgers: updatePass(
      ledgers,
      passId,
      validateRecord(PassSchema, { ...pass, mutedPerkIds }),
    ),
  };
};

// A renewal that is already recorded gets the change too.
const changeOwnPerks = (context, passId, getOwnPerks) => {
  const { pass } = requireWritableLedger(context, passId);
  const ledgers = listTermsFrom(context.ledgers, pass).reduce(
    (current, term) =>
      updatePass(
        current,
        term.id,
        validateRecord(PassSchema, {
          ...term,
          ownPerks: getOwnPerks(current[term.id]),
        }),
      ),
    context.ledgers,
  );
  return { ledgers };
};

/** Adds or edits one of the user's own perks. */
export const applyOwnPerk = (context, { passId, ...fields }) => {
  const perk = validateRecord(OwnPerkSchema, { ...fields, category: 'own' });
  return changeOwnPerks(context, passId, ({ pass }) =>
    upsertById(pass.ownPerks, perk),
  );
};

/** A perk that has uses is retired, so that they keep its title. */
export const removeOwnPerk = (context, { passId, id }) =>
  changeOwnPerks(context, passId, ({ pass, redemptions }) =>
    redemptions.some(({ perkId }) => perkId === id)
      ? pass.ownPerks.map(perk =>
          perk.id === id ? { ...perk, retired: true } : perk,
        )
      : removeById(pass.ownPerks, id),
  );
