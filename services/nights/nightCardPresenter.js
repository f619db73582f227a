// Each returns a ShareCard, whose typedef is in payback/paybackCardPresenter.js.
import { findById, sumBy } from '../../utils/collections';
import { formatDateRange, formatLongDate } from '../../utils/dateFormats';
import { formatMoney, groupDigits } from '../../utils/money';
import { formatCount, joinDetails } from '../../utils/text';
import { getEventName } from '../catalog/catalogService';
import { formatCardName } from '../passes/passPresenter';
import { getCostPerVisit } from '../passes/termService';
import { listHouseStamps, listSeasonHouses } from './houseService';
import { formatRating } from './nightPresenter';
import {
  getSeasonEventId,
  listNightStamps,
  summarizeSeason,
} from './seasonService';

const createHouseLine = ({ id, name, walkCount }, ratingLabel) => ({
  id,
  name,
  walksLabel: walkCount > 1 ? `×${walkCount}` : '',
  ratingLabel,
});

const createCountFigure = (count, singular, plural) => ({
  value: groupDigits(count),
  label: count === 1 ? singular : plural,
});

export const buildNightCard = (context, { passId, nightId }, { hasNames }) => {
  const ledger = context.ledgers[passId];
  const season = summarizeSeason(context, ledger);
  const night = findById(season.nights, nightId);
  const stamps = listNightStamps(context.ledgers, night);
  const tallySoFar = sumBy(
    season.nights.filter(({ date }) => date <= night.date),
    ({ tally }) => tally,
  );
  const names = formatCardName(context, ledger.pass);
  return {
    theme: 'halloween',
    fileName: `night-${night.date}`,
    offersNames: Boolean(names),
    headline: `Night ${night.number}`,
    subheadline: `Season tally ${tallySoFar}`,
    title: getEventName(context.catalog, night.eventId),
    subtitle: joinDetails([formatLongDate(night.date), hasNames && names]),
    houses: listSeasonHouses(context, night.eventId, stamps).flatMap(house =>
      listHouseStamps(house, stamps).map(stamp =>
        createHouseLine({ ...stamp, name: house.name }, stamp.rating),
      ),
    ),
    emptyText: 'No houses tonight. Just the fog, the scare zones and me.',
    figures: [
      createCountFigure(night.tally, 'house walked', 'houses walked'),
      night.walkCount > night.tally &&
        createCountFigure(night.walkCount, 'walk', 'walks'),
      { value: formatRating(night.averageRating), label: 'average rating' },
    ].filter(Boolean),
  };
};

const TOP_HOUSE_COUNT = 5;

export const buildSeasonCard = (
  context,
  { passId },
  { hasNames, hasAmounts },
) => {
  const ledger = context.ledgers[passId];
  const season = summarizeSeason(context, ledger);
  const names = formatCardName(context, ledger.pass);
  return {
    theme: 'halloween',
    fileName: `season-${season.nights[0].date}`,
    offersNames: Boolean(names),
    offersAmounts: true,
    headline: formatCount(season.nights.length, 'night'),
    subheadline: `Scare tally ${season.tally}`,
    title: getEventName(context.catalog, getSeasonEventId(ledger)),
    subtitle: joinDetails([
      formatDateRange(season.nights.at(-1).date, season.nights[0].date),
      hasNames && names,
    ]),
    houses: season.rankedHouses
      .slice(0, TOP_HOUSE_COUNT)
      .map((house, index) =>
        createHouseLine(
          { ...house, name: `${index + 1}. ${house.name}` },
          house.averageRating?.toFixed(1),
        ),
      ),
    emptyText: 'No houses yet. The fog is still rolling in.',
    figures: [
      createCountFigure(season.walkCount, 'walk', 'walks'),
      { value: formatRating(season.averageRating), label: 'average rating' },
      hasAmounts && {
        value: formatMoney(getCostPerVisit(ledger, context.today)),
        label: 'a night',
      },
    ].filter(Boolean),
  };
};
