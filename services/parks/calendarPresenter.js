import { listUnique } from '../../utils/collections';
import { formatLongDate } from '../../utils/dateFormats';
import { formatCount } from '../../utils/text';
import { listParks } from '../catalog/catalogService';
import { isHousehold } from '../passes/holderService';
import { formatHolderNames } from '../passes/passPresenter';
import { listPartyAdmissions } from './admissionService';
import { buildCalendarMonth } from './calendarService';
import { describeEvent } from './eventPresenter';
import { listEventsOnDate } from './eventService';
import {
  describeParkDay,
  describeParkNow,
  formatOutlook,
  groupRowsByResort,
} from './parkDayPresenter';

/** The park filter's options, each with its `parkIds`. The first is the default. */
export const listParkFilters = (catalog, heldParks) => {
  const allParks = listUnique([...heldParks, ...listParks(catalog)]);
  const createFilter = (value, label, parks) => ({
    value,
    label,
    parkIds: parks.map(park => park.id),
  });
  return [
    ...(heldParks.length > 0
      ? [createFilter('group:user', 'Your parks', heldParks)]
      : []),
    createFilter('group:all', 'All parks', allParks),
    ...allParks.map(park => createFilter(park.id, park.name, [park])),
  ];
};

/** The first letter of the name, with its last where another person has the same first. */
const getInitials = (holders, holder) => {
  const letters = [...holder.name];
  const isShared = holders.some(
    other => other !== holder && other.name.startsWith(letters[0]),
  );
  return isShared ? letters[0] + letters.at(-1) : letters[0];
};

const getBlockoutTag = (context, { blockedHolders, isFullyBlocked }) => {
  if (blockedHolders.length === 0 || isFullyBlocked) {
    return null;
  }
  if (!isHousehold(context)) {
    return '½';
  }
  const initials = blockedHolders.map(holder =>
    getInitials(context.holders, holder),
  );
  return initials.join('').length > 2 ? `${initials[0]}+` : initials.join('');
};

/** What a day's cell shows. `blockoutTag` marks a partial blockout, with the initials of those blocked. */
export const describeCalendarDay = (context, date, day) => {
  const {
    blockedHolders,
    isFullyBlocked,
    isClosed,
    isPlanned,
    outlook,
    markedEvents,
  } = day;
  const blockedNames = formatHolderNames(
    context,
    blockedHolders.map(({ id }) => id),
  );
  const blockoutLabel = [
    isFullyBlocked ? 'Fully blocked out' : 'Partly blocked out',
    blockedNames,
  ]
    .filter(Boolean)
    .join(': ');
  return {
    isToday: date === context.today,
    isFullyBlocked,
    isClosed,
    isPlanned,
    outlook,
    blockoutTag: getBlockoutTag(context, day),
    hasEvent: markedEvents.length > 0,
    label: [
      date === context.today && 'Today',
      formatLongDate(date),
      isPlanned && 'Planned',
      isClosed && 'Closed',
      outlook && formatOutlook(outlook),
      markedEvents.length > 0 &&
        formatCount(markedEvents.length, 'special event'),
      blockedHolders.length > 0 && blockoutLabel,
    ]
      .filter(Boolean)
      .join('. '),
  };
};

/** The legend's { tag, label } for the month's partial blockouts. */
const listBlockoutTags = (context, days) => {
  const holders = listUnique(
    Object.values(days).flatMap(day =>
      day.isFullyBlocked ? [] : day.blockedHolders,
    ),
  );
  const hasShortenedTag = Object.values(days).some(day =>
    getBlockoutTag(context, day)?.endsWith('+'),
  );
  const tags = holders.map(holder =>
    isHousehold(context)
      ? {
          tag: getInitials(context.holders, holder),
          label: `${holder.name} blocked`,
        }
      : { tag: '½', label: 'Partly blocked' },
  );
  return hasShortenedTag ? [...tags, { tag: '+', label: 'Others too' }] : tags;
};

/** What MonthCard and the list of events show. `holderId` is '' for everyone. */
export const describeCalendarMonth = (
  context,
  { parkIds, holderId },
  monthStart,
) => {
  const holderIds = holderId ? [holderId] : context.holders.map(({ id }) => id);
  const { days, ...month } = buildCalendarMonth(
    context,
    { parkIds, holderIds },
    monthStart,
  );
  return {
    ...month,
    cells: Object.fromEntries(
      Object.entries(days).map(([date, day]) => [
        date,
        describeCalendarDay(context, date, day),
      ]),
    ),
    blockoutTags: listBlockoutTags(context, days),
  };
};

/** The `groups` and `events` that DayDialog shows. */
export const describeSelectedDay = (
  context,
  { parkIds, holderId },
  { date, now },
) => {
  const { catalog } = context;
  const rows = parkIds.map(parkId => {
    const park = catalog.parks[parkId];
    const admissions = holderId
      ? listPartyAdmissions(context, [holderId], parkId, date)
      : undefined;
    return date === context.today
      ? describeParkNow(context, park, now, admissions)
      : describeParkDay(context, park, date, admissions);
  });
  return {
    groups: groupRowsByResort(catalog, rows),
    events: listEventsOnDate(catalog, parkIds, date).map(event =>
      describeEvent(catalog, event),
    ),
  };
};
