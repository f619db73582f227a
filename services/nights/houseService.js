import {
  findById,
  groupBy,
  listUnique,
  removeById,
  sumBy,
  upsertById,
} from '../../utils/collections';
import { toNameKey } from '../../utils/text';
import { resolveActiveRecords } from '../catalog/catalogService';
import { indexLedgers } from '../records/ledgerService';
import { OwnHouseSchema } from '../records/recordSchemas';
import { RuleError, validateRecord } from '../records/ruleError';

const MAX_OWN_HOUSES_PER_SEASON = 30;

const listCatalogHouses = (catalog, eventId) =>
  resolveActiveRecords(catalog.houses, catalog.events[eventId]?.houseIds);

const findHouseByName = (houses, name) =>
  houses.find(house => toNameKey(house.name) === toNameKey(name));

/**
 * @typedef {object} SeasonHouse
 * @property {string} id
 * @property {string} name
 * @property {string[]} houseIds Every id that its stamps may have: an own house and the catalog's
 * house of the same name are one.
 * @property {boolean} isOwn
 */

/** @returns {SeasonHouse[]} the event's houses, the user's own, and any other that `stamps` name. */
export const listSeasonHouses = (
  { catalog, ownHouses },
  eventId,
  stamps = [],
) => {
  const records = [
    ...listCatalogHouses(catalog, eventId),
    ...ownHouses.filter(house => house.eventId === eventId),
    ...listUnique(stamps.map(stamp => stamp.houseId)).map(
      id => catalog.houses[id] ?? findById(ownHouses, id) ?? { id },
    ),
  ];
  return [
    ...groupBy(records, house => toNameKey(house.name ?? house.id)).values(),
  ].map(group => ({
    id: group[0].id,
    name: group[0].name ?? 'Unlisted house',
    houseIds: listUnique(group.map(house => house.id)),
    isOwn: ownHouses.includes(group[0]),
  }));
};

export const listHouseStamps = (house, stamps) =>
  stamps.filter(stamp => house.houseIds.includes(stamp.houseId));

export const assertNightsWritable = ({ isPro }) => {
  // Checked by subscription, not by pass: an annual pass keeps its nights after a change of tier.
  if (!isPro) {
    throw new RuleError('Changing a night needs Pro.', { requiresPro: true });
  }
};

/** Leaves each night one stamp for the houses of `houseIds`, with all of their walks. */
const mergeHouseStamps = (ledger, houseIds) => {
  const groups = groupBy(ledger.stamps, stamp =>
    houseIds.includes(stamp.houseId) ? stamp.nightId : stamp,
  );
  if (groups.size === ledger.stamps.length) {
    return ledger;
  }
  const stamps = [...groups.values()].map(group => ({
    ...(group.find(stamp => stamp.rating) ?? group[0]),
    walkCount: sumBy(group, stamp => stamp.walkCount),
  }));
  return { ...ledger, stamps };
};

/** Adds or renames one of the user's own houses. */
export const applyOwnHouse = (context, fields) => {
  assertNightsWritable(context);
  const house = validateRecord(OwnHouseSchema, fields);
  const otherHouses = removeById(
    listSeasonHouses(context, house.eventId),
    house.id,
  );
  const duplicate = findHouseByName(otherHouses, house.name);
  const isNewHouse = !findById(context.ownHouses, house.id);
  // Renaming to a catalog house's name joins the two.
  if (duplicate && (duplicate.isOwn || isNewHouse)) {
    throw new RuleError('That house is already on the list.');
  }
  if (
    otherHouses.filter(({ isOwn }) => isOwn).length >= MAX_OWN_HOUSES_PER_SEASON
  ) {
    throw new RuleError(
      `A season holds at most ${MAX_OWN_HOUSES_PER_SEASON} houses of your own.`,
    );
  }
  return {
    ownHouses: upsertById(context.ownHouses, house),
    ...(duplicate && {
      ledgers: indexLedgers(
        Object.values(context.ledgers).map(ledger =>
          mergeHouseStamps(ledger, [house.id, ...duplicate.houseIds]),
        ),
      ),
    }),
  };
};

export const isHouseStamped = (ledgers, houseId) =>
  Object.values(ledgers).some(({ stamps }) =>
    stamps.some(stamp => stamp.houseId === houseId),
  );

export const removeOwnHouse = ({ ledgers, ownHouses }, houseId) => {
  if (isHouseStamped(ledgers, houseId)) {
    throw new RuleError('Remove this house’s stamps first.');
  }
  return { ownHouses: removeById(ownHouses, houseId) };
};
