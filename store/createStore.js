import { configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import { indexCatalog } from '../services/catalog/catalogService';
import { createTaskQueue } from '../utils/tasks';
import { catalogSlice } from './catalogSlice';
import { createListeners } from './listeners';
import { parkDaysSlice } from './parkDaysSlice';
import { recordsReducer } from './recordsSlice';
import { transientSlice } from './transientSlice';

const CACHE_VERSION = 2;

// An older version dropped the fields that it did not know. Clearing the ETag downloads them.
const upgradeCatalogCache = state => ({
  ...state,
  index: { ...indexCatalog({}), ...state.index },
  etag: null,
});

const createCacheMigration = upgradeCache => async state => {
  const version = state?._persist?.version;
  if (version < CACHE_VERSION) {
    return upgradeCache(state);
  }
  return version === CACHE_VERSION ? state : undefined;
};

/** `dependencies` are the adapters and repositories, which thunks get as their third argument. */
export const createStore = dependencies => {
  const { crashReports, storage } = dependencies;

  const persistCache = ({ name, reducer }, upgradeCache = state => state) =>
    persistReducer(
      {
        key: name,
        keyPrefix: 'cache:',
        version: CACHE_VERSION,
        migrate: createCacheMigration(upgradeCache),
        blacklist: ['hasServerData'],
        timeout: 0,
        storage: {
          getItem: key => storage.getItem(key),
          // redux-persist writes after a failed read too, which would replace the cache with nothing.
          setItem: async (key, text) => {
            if (store.getState()[name].hasServerData) {
              await storage
                .setItem(key, text)
                .catch(error => crashReports.captureError(error));
            }
          },
        },
      },
      reducer,
    );

  let cacheLoad;
  const loadCaches = () => {
    cacheLoad ??= new Promise(resolve => persistStore(store, null, resolve));
    return cacheLoad;
  };

  const extraArgument = {
    ...dependencies,
    loadCaches,
    writeQueue: createTaskQueue(),
    requestQueue: createTaskQueue(),
    notificationQueue: createTaskQueue(),
  };

  const store = configureStore({
    reducer: {
      records: recordsReducer,
      catalog: persistCache(catalogSlice, upgradeCatalogCache),
      parkDays: persistCache(parkDaysSlice),
      transient: transientSlice.reducer,
    },
    devTools: false,
    middleware: getDefaultMiddleware =>
      // Both checks traverse the whole catalog and every entry on each action.
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(createListeners(dependencies)),
  });
  return store;
};
