import { configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import { createTaskQueue } from '../utils/tasks';
import { catalogSlice } from './catalogSlice';
import { createListeners } from './listeners';
import { parkDaysSlice } from './parkDaysSlice';
import { recordsReducer } from './recordsSlice';
import { transientSlice } from './transientSlice';

const CACHE_VERSION = 1;

const discardOtherVersions = async state =>
  state?._persist?.version === CACHE_VERSION ? state : undefined;

/** `dependencies` are the adapters and repositories, which thunks get as their third argument. */
export const createStore = dependencies => {
  const { crashReports, storage } = dependencies;

  const persistCache = ({ name, reducer }) =>
    persistReducer(
      {
        key: name,
        keyPrefix: 'cache:',
        version: CACHE_VERSION,
        migrate: discardOtherVersions,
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
      catalog: persistCache(catalogSlice),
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
