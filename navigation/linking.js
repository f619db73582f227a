import { getStateFromPath } from '@react-navigation/native';
import * as v from 'valibot';
import { IdSchema } from '../functions/contract/fieldSchemas';
import { isCoveringPass } from '../services/nights/seasonService';
import { listPasses } from '../services/records/ledgerService';
import { LINK_PREFIX } from '../utils/links';

const MAX_LINK_LENGTH = 2000;

const LINKING_CONFIG = {
  screens: {
    PassDetail: 'pass/:passId',
    LogVisit: 'pass/:passId/visit/:date',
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

/** The navigation state for a link: its screen with Home behind it, or Home alone. */
export const getLinkState = ({ catalog, ledgers }, link) => {
  const homeRoute = { name: 'Tabs' };
  const route = parseLink(link);
  const isDemoRedundant =
    route?.name === 'HouseTrackerDemo' &&
    listPasses(ledgers).some(pass =>
      isCoveringPass(catalog, pass, route.params?.halloweenEventId),
    );
  return {
    routes:
      route && !isDemoRedundant
        ? [homeRoute, { name: route.name, params: route.params }]
        : [homeRoute],
  };
};
