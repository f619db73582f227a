import { getStateFromPath } from '@react-navigation/native';
import * as v from 'valibot';
import { IdSchema } from '../functions/contract/fieldSchemas';
import { findNightOnDate, toNightRef } from '../services/nights/nightService';
import { hasCoveringPass } from '../services/nights/seasonService';
import { LINK_PREFIX } from '../utils/links';

const MAX_LINK_LENGTH = 2000;

const LINKING_CONFIG = {
  screens: {
    PassDetail: 'pass/:passId',
    LogVisit: 'pass/:passId/visit/:date/:visitedParkId?',
    ParkDetail: 'park/:parkId',
    EventDetail: 'event/:eventId',
    HouseTrackerDemo: 'halloween/:halloweenEventId?',
  },
};

const parseLink = link => {
  if (
    link.length > MAX_LINK_LENGTH ||
    !link.toLowerCase().startsWith(LINK_PREFIX)
  ) {
    return undefined;
  }
  // The query is dropped, because React Navigation would turn it into route params.
  const [path] = link.slice(LINK_PREFIX.length).split(/[?#]/);
  const isWellFormed = path
    .split('/')
    .every(segment => segment === '' || v.is(IdSchema, segment));
  return isWellFormed
    ? getStateFromPath(path, LINKING_CONFIG)?.routes[0]
    : undefined;
};

const resolveRoute = (context, { name, params }) => {
  if (
    name === 'HouseTrackerDemo' &&
    hasCoveringPass(context, params?.halloweenEventId)
  ) {
    return undefined;
  }
  const ledger = context.ledgers[params?.passId];
  if (name === 'LogVisit' && ledger?.pass.kind === 'event') {
    const night = findNightOnDate(ledger, params.date);
    return night
      ? { name: 'NightDetail', params: toNightRef(night) }
      : { name: 'AddNight', params: { passId: params.passId } };
  }
  return { name, params };
};

/** The navigation state for a link: its screen with Home behind it, or Home alone. */
export const getLinkState = (context, link) => {
  const linkedRoute = parseLink(link);
  return {
    routes: [
      { name: 'Tabs' },
      linkedRoute && resolveRoute(context, linkedRoute),
    ].filter(Boolean),
  };
};
