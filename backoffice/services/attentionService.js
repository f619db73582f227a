import { addDays, compareDates } from '../../functions/contract/calendarDates';
import { isRetired } from '../../functions/contract/editingRules';
import { formatDate } from '../../utils/dateFormats';
import { joinDetails } from '../../utils/text';
import { listParkStatuses } from './todayService';

const NOTICE_DAYS = 60;

const listActive = recordsById =>
  [...recordsById.values()].filter(({ retired }) => !retired);

const listExpiringBlockouts = ({ index, today }) =>
  [...index.tiers.values()]
    .filter(tier => !isRetired(index, 'tiers', tier))
    .filter(({ eventId, blockoutsKnownThrough }) => {
      const lastDate = index.events.get(eventId)?.dates.at(-1);
      const needsMoreDates =
        !lastDate || (lastDate >= today && lastDate > blockoutsKnownThrough);
      return (
        needsMoreDates && blockoutsKnownThrough <= addDays(today, NOTICE_DAYS)
      );
    })
    .map(({ id, name, resortId, blockoutsKnownThrough }) => ({
      id,
      title: name,
      detail: joinDetails([
        index.resorts.get(resortId).name,
        `${blockoutsKnownThrough < today ? 'Ran' : 'Run'} out on ${formatDate(blockoutsKnownThrough)}`,
      ]),
      route: ['Record', { type: 'blockoutCalendars', id }],
    }));

const listEventItems = ({ index, today }, needsAttention, getParams) =>
  listActive(index.events)
    .filter(event => event.dates.at(-1) >= today && needsAttention(event))
    .sort((first, second) => compareDates(first.dates[0], second.dates[0]))
    .map(({ id, name, dates }) => ({
      id,
      title: name,
      detail: `${dates[0] < today ? 'Started' : 'Starts'} on ${formatDate(dates[0])}`,
      route: ['Record', getParams(id)],
    }));

// Houses are stamped only on an event pass.
const needsHouses = (index, { id, kind }) => {
  const belongsToEvent = ({ eventId }) => eventId === id;
  return (
    kind === 'halloween' &&
    listActive(index.tiers).some(belongsToEvent) &&
    !listActive(index.houses).some(belongsToEvent)
  );
};

const listStaleCrowds = workspace =>
  listParkStatuses(workspace)
    .filter(({ isOpenNow, crowd }) => isOpenNow && !crowd)
    .map(({ park, wordDetail }) => ({
      id: park.id,
      title: park.name,
      detail: wordDetail,
      route: ['Today'],
    }));

/** The non-empty sections of "Needs attention". An item's `route` opens the screen that resolves it. */
export const listAttentionSections = workspace =>
  [
    {
      title: 'Stale crowd words',
      icon: 'people-outline',
      items: listStaleCrowds(workspace),
    },
    {
      title: 'Dates to confirm',
      icon: 'sparkles-outline',
      items: listEventItems(
        workspace,
        ({ provisional, dates }) =>
          provisional && dates[0] <= addDays(workspace.today, NOTICE_DAYS),
        id => ({ type: 'events', id }),
      ),
    },
    {
      title: 'Blockouts running out',
      icon: 'ban-outline',
      items: listExpiringBlockouts(workspace),
    },
    {
      title: 'No houses yet',
      icon: 'skull-outline',
      items: listEventItems(
        workspace,
        event => needsHouses(workspace.index, event),
        eventId => ({ type: 'houses', eventId }),
      ),
    },
  ].filter(({ items }) => items.length > 0);
