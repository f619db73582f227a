// The route is kept in the query string, as the page's own path depends on the deployment.
import { RECORD_LABELS } from '../services/recordLabels';

const buildListRoute = type => ({ name: 'RecordList', params: { type } });

/** The stack above the tiles, so that Back from a reloaded form still leads to its list. */
const listLinkedRoutes = (name, params) => {
  const isKnownType = Object.hasOwn(RECORD_LABELS, params.type);
  switch (name) {
    case 'Today':
    case 'Attention':
    case 'RecentChanges':
      return [{ name }];
    case 'HoursImport':
      return [buildListRoute('hoursExceptions'), { name }];
    case 'RecordList':
      return isKnownType ? [buildListRoute(params.type)] : [];
    case 'Record':
      return isKnownType ? [buildListRoute(params.type), { name, params }] : [];
    default:
      return [];
  }
};

export const linking = {
  prefixes: [],

  getPathFromState({ routes }) {
    const { name, params = {} } = routes.at(-1);
    const query =
      name === 'Tiles'
        ? ''
        : `?${new URLSearchParams({ screen: name, ...params })}`;
    return location.pathname + query;
  },

  getStateFromPath(path) {
    const { screen, ...params } = Object.fromEntries(
      new URL(path, location.origin).searchParams,
    );
    return { routes: [{ name: 'Tiles' }, ...listLinkedRoutes(screen, params)] };
  },
};
