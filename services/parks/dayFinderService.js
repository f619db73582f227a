import {
  addDays,
  getWeekday,
  listDates,
} from '../../functions/contract/calendarDates';
import { buildParkDay } from '../../functions/contract/parkDays';
import {
  findMaxBy,
  groupBy,
  listUnique,
  sortBy,
} from '../../utils/collections';
import {
  coversPark,
  listParks,
  resolveActiveRecords,
} from '../catalog/catalogService';
import { listCurrentTerms } from '../passes/termService';
import { listPasses } from '../records/ledgerService';
import {
  getAdmissionRank,
  listHeldParks,
  listPartyAdmissions,
  mayEnter,
} from './admissionService';
import { findSchedule } from './parkDayService';

const MAX_RESULT_COUNT = 10;
const YEAR_DAY_COUNT = 365;
const WEEKEND_DAYS = [0, 6];

// A day without an outlook ranks between normal and packed.
const OUTLOOK_ORDER = ['quiet', 'normal', undefined, 'packed'];

/**
 * @typedef {object} DayCriteria
 * @property {string[]} holderIds
 * @property {string[]} parkIds
 * @property {boolean} isWeekendOnly
 * @property {number} dayCount How far ahead to look, from tomorrow.
 */

/** The unexpired annual passes or, without any, the passes on Home. */
const listSearchedPasses = context => {
  const annualPasses = listPasses(context.ledgers).filter(
    pass => pass.kind === 'annual' && pass.expiryDate >= context.today,
  );
  return annualPasses.length > 0 ? annualPasses : listCurrentTerms(context);
};

const listCoveredParks = (catalog, passes) =>
  listParks(catalog).filter(
    park =>
      passes.length === 0 ||
      passes.some(pass => coversPark(catalog, pass.tierId, park.id)),
  );

/** The user's parks or, without a pass, all parks. */
export const listSearchableParks = context =>
  listUnique([
    ...listCoveredParks(context.catalog, listSearchedPasses(context)),
    ...listHeldParks(context),
  ]);

/** @returns {DayCriteria} for everyone with an annual pass, at their theme parks, on the coming weekends. */
export const createDayCriteria = context => {
  const passes = listSearchedPasses(context);
  const parks = listCoveredParks(context.catalog, passes);
  const themeParks = parks.filter(park => !park.isWaterPark);
  return {
    holderIds: listUnique(passes.map(pass => pass.holderId)),
    parkIds: (themeParks.length > 0 ? themeParks : parks).map(park => park.id),
    isWeekendOnly: true,
    dayCount: 90,
  };
};

const listCandidateDates = (today, { isWeekendOnly, dayCount }) =>
  listDates(addDays(today, 1), addDays(today, dayCount)).filter(
    date => !isWeekendOnly || WEEKEND_DAYS.includes(getWeekday(date)),
  );

/** { date, park, outlook, earlyClose } for each open park on each of `dates`. */
const listOpenOptions = ({ catalog, parkDays }, parkIds, dates) => {
  const parks = resolveActiveRecords(catalog.parks, parkIds);
  const options = [];
  dates.forEach(date =>
    parks.forEach(park => {
      const { closed, outlook, earlyClose } =
        findSchedule(parkDays, park.id, date) ?? buildParkDay(park, date);
      if (!closed) {
        options.push({ date, park, outlook, earlyClose });
      }
    }),
  );
  return options;
};

const getOptionRank = ({ outlook, earlyClose }) =>
  2 * OUTLOOK_ORDER.indexOf(outlook) + Number(earlyClose);

/**
 * The best days on which everyone gets in, quietest first, each as { date, park, admissions }
 * at its best park. Days whose blockouts are unknown come after all others.
 */
export const findBestDays = (context, criteria) => {
  const options = listOpenOptions(
    context,
    criteria.parkIds,
    listCandidateDates(context.today, criteria),
  );
  const optionsByRank = groupBy(options, getOptionRank);
  const rankedOptions = sortBy([...optionsByRank.keys()], Number).flatMap(
    rank => optionsByRank.get(rank),
  );

  const confirmedDays = new Map();
  const unconfirmedDays = new Map();
  for (const { date, park } of rankedOptions) {
    if (confirmedDays.size === MAX_RESULT_COUNT) {
      break;
    }
    if (confirmedDays.has(date)) {
      continue;
    }
    const admissions = listPartyAdmissions(
      context,
      criteria.holderIds,
      park.id,
      date,
    );
    if (admissions.every(mayEnter)) {
      const days = admissions.some(({ status }) => status === 'unpublished')
        ? unconfirmedDays
        : confirmedDays;
      days.set(date, days.get(date) ?? { date, park, admissions });
    }
  }
  return [...confirmedDays.values()]
    .concat(
      [...unconfirmedDays.values()].filter(
        ({ date }) => !confirmedDays.has(date),
      ),
    )
    .slice(0, MAX_RESULT_COUNT);
};

/** The other parks that match the found day's in outlook, hours and everyone's admission. */
export const listEquivalentParks = (
  context,
  { holderIds, parkIds },
  { date, park, admissions },
) => {
  const options = listOpenOptions(context, parkIds, [date]);
  const bestRank = getOptionRank(options.find(option => option.park === park));
  const hasEquivalentAdmissions = parkId =>
    listPartyAdmissions(context, holderIds, parkId, date).every(
      (admission, index) =>
        getAdmissionRank(admission) >= getAdmissionRank(admissions[index]),
    );
  return options
    .filter(
      option =>
        option.park !== park &&
        getOptionRank(option) === bestRank &&
        hasEquivalentAdmissions(option.park.id),
    )
    .map(option => option.park);
};

/**
 * Explains an empty result. `obstacles` are the people who get in on the fewest of the days, each
 * with the `status` of their refusals and the `returnDate` on which they next get in.
 * `nextDate` is the first day within a year that works for everyone.
 */
export const findObstacles = (context, criteria) => {
  const lastDate = addDays(context.today, criteria.dayCount);
  const yearDates = listCandidateDates(context.today, {
    ...criteria,
    dayCount: YEAR_DAY_COUNT,
  });
  const options = listOpenOptions(context, criteria.parkIds, yearDates).map(
    ({ date, park }) => ({
      date,
      admissions: listPartyAdmissions(
        context,
        criteria.holderIds,
        park.id,
        date,
      ),
    }),
  );
  const answers = options.flatMap(({ date, admissions }) =>
    admissions.map(admission => ({ date, ...admission })),
  );
  const people = [...groupBy(answers, answer => answer.holder)].map(
    ([holder, holderAnswers]) => ({
      holder,
      refusals: holderAnswers.filter(
        answer => answer.date <= lastDate && !mayEnter(answer),
      ),
      returnDate: holderAnswers.find(
        answer => answer.date > lastDate && mayEnter(answer),
      )?.date,
      isAlwaysRefused: !holderAnswers.some(
        answer => answer.date <= lastDate && mayEnter(answer),
      ),
    }),
  );
  const maxRefusalCount = Math.max(
    1,
    ...people.map(({ refusals }) => refusals.length),
  );
  return {
    nextDate: options.find(({ admissions }) => admissions.every(mayEnter))
      ?.date,
    obstacles: people
      .filter(({ refusals }) => refusals.length === maxRefusalCount)
      .map(({ refusals, ...person }) => ({
        ...person,
        status: findMaxBy(refusals, getAdmissionRank).status,
      })),
  };
};
