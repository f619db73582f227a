import { findById } from '../../utils/collections';
import { formatWeekdayDate } from '../../utils/dateFormats';
import { formatCount, joinDetails } from '../../utils/text';
import { getEventName } from '../catalog/catalogService';
import { getHolderName } from '../passes/holderService';
import { formatHolderNames } from '../passes/passPresenter';
import { getActivityHolderId } from '../visits/groupService';
import { listHouseStamps, listSeasonHouses } from './houseService';
import {
  getSeasonEventId,
  listNightStamps,
  summarizeSeason,
} from './seasonService';

export const RATING_NAMES = {
  1: 'Tame',
  2: 'Creepy',
  3: 'Scary',
  4: 'Terrifying',
  5: 'Pure nightmare',
};

export const formatRating = averageRating => averageRating?.toFixed(1) ?? '—';

/** "7 houses", with the walks where some were repeated. */
const formatHousesAndWalks = ({ tally, walkCount }) =>
  joinDetails([
    formatCount(tally, 'house'),
    walkCount > tally && formatCount(walkCount, 'walk'),
  ]);

export const listStampFigures = (
  tallyLabel,
  { tally, walkCount, averageRating },
) => [
  { label: tallyLabel, value: tally },
  { label: 'Walks', value: walkCount },
  { label: 'Average rating', value: formatRating(averageRating) },
];

export const describeStamp = ({ rating, walkCount }) =>
  joinDetails([
    RATING_NAMES[rating] ?? 'Walked',
    walkCount > 1 && formatCount(walkCount, 'walk'),
  ]);

const combineStamps = stamps =>
  stamps.length === 0
    ? undefined
    : {
        rating: (stamps.find(stamp => !stamp.isOwnRating) ?? stamps[0]).rating,
        walkCount: Math.max(...stamps.map(stamp => stamp.walkCount)),
      };

/** One row a house, for the people whose `nights` these are. It has their shared rating and their most walks. */
export const listHouseRows = (context, nights) => {
  const { ledgers } = context;
  const nightStamps = nights.flatMap(night => listNightStamps(ledgers, night));
  const seasonStamps = nights.flatMap(night => ledgers[night.passId].stamps);
  const getStampHolderId = stamp =>
    getActivityHolderId(ledgers, findById(nights, stamp.nightId));

  return listSeasonHouses(context, nights[0].eventId, nightStamps).map(
    house => {
      const stamps = listHouseStamps(house, nightStamps);
      const stamp = combineStamps(stamps);
      const isStamped =
        new Set(stamps.map(({ nightId }) => nightId)).size === nights.length;
      const isNewThisSeason =
        seasonStamps.length > nightStamps.length &&
        listHouseStamps(house, seasonStamps).length === 0;
      const ownRatings = stamps
        .filter(other => other.rating && other.rating !== stamp.rating)
        .map(
          other =>
            `${getHolderName(context, getStampHolderId(other))} ${other.rating}`,
        );
      const stampedCaption =
        stamp &&
        joinDetails([
          describeStamp(stamp),
          !isStamped &&
            `${formatHolderNames(context, stamps.map(getStampHolderId))} only`,
          ...ownRatings,
        ]);
      return {
        houseId: house.id,
        name: house.name,
        isOwn: house.isOwn,
        isStamped,
        isNewThisSeason,
        rating: stamp?.rating ?? null,
        walkCount: stamp?.walkCount ?? 0,
        caption:
          stampedCaption ??
          (isNewThisSeason ? 'Not walked yet this season' : 'Not walked'),
      };
    },
  );
};

/** What ScareSeasonSection shows. */
export const describeSeason = (context, ledger) => {
  const season = summarizeSeason(context, ledger);
  return {
    eventName: getEventName(context.catalog, getSeasonEventId(ledger)),
    figures: listStampFigures('Scare tally', season),
    rankedHouses: season.rankedHouses.map(
      ({ id, name, walkCount, averageRating }) => ({
        id,
        name,
        detail: formatCount(walkCount, 'walk'),
        ratingLabel: formatRating(averageRating),
      }),
    ),
    unwalkedNames: season.unwalkedHouses.map(house => house.name),
    nights: season.nights.map(night => ({
      id: night.id,
      isOpen: night.state === 'open',
      title: `Night ${night.number} · ${formatWeekdayDate(night.date)}`,
      detail: joinDetails([
        formatHousesAndWalks(night),
        night.state === 'open' && 'In progress',
      ]),
    })),
  };
};
