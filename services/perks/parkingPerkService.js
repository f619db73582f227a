// What a parking perk is worth. That parking counts once a day is in visits/parkingService.js.
import { getPercentOf } from '../../utils/money';
import { listTierPerks } from '../catalog/catalogService';
import { getParkingFee } from '../catalog/priceService';
import { isLimited, isPerkOffered } from './perkService';

export const isParkingPerk = (catalog, perkId) =>
  catalog.perks[perkId]?.category === 'parking';

/** `isFirstDay` is true on a new pass's first park day. */
export const getParkingPerkSaving = (
  catalog,
  perk,
  { parkIds, isFirstDay },
) => {
  if (perk.startsAfterFirstVisit && isFirstDay) {
    return 0;
  }
  const feeCents = getParkingFee(catalog, parkIds);
  return perk.percentOff
    ? getPercentOf(feeCents, perk.percentOff)
    : Math.min(perk.defaultSavingCents, feeCents);
};

/** What "Parking used" saves on a tier. A perk with limited uses counts only when logged as a use. */
export const getTierParkingSaving = (catalog, tierId, day) =>
  Math.max(
    0,
    ...listTierPerks(catalog, tierId)
      .filter(
        perk =>
          perk.category === 'parking' &&
          !isLimited(perk) &&
          isPerkOffered(perk, day.date),
      )
      .map(perk => getParkingPerkSaving(catalog, perk, day)),
  );
