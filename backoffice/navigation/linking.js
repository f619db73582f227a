// The route is kept in the query string, as the page's own path depends on the deployment.
import { RECORD_LABELS } from '../services/recordLabels';

const TYPED_SCREENS = ['RecordList', 'Record'];
const OTHER_SCREENS = ['Today', 'Attention', 'HoursImport'];

const isKnownRoute = (screen, { type }) =>
  TYPED_SCREENS.includes(screen)
    ? Object.hasOwn(RECORD_LABELS, type)
    : OTHER_SCREENS.includes(screen);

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
    const linkedRoutes = isKnownRoute(screen, params)
      ? [{ name: screen, params }]
      : [];
    return { routes: [{ name: 'Tiles' }, ...linkedRoutes] };
  },
};
