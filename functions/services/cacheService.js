import { LRUCache } from 'lru-cache';
import { ApiError } from './ApiError.js';

export const CACHE_TTL_MS = 30 * 1000;
export const STALE_FETCH_TIMEOUT_MS = 750;
// Firestore's client retries for a minute. The app's timeout is 10 s, cold start included.
export const LOAD_TIMEOUT_MS = 6000;

const loadWithTimeout = load => {
  let timer;
  const timeout = new Promise((_resolve, reject) => {
    timer = setTimeout(
      () => reject(new Error(`Timed out after ${LOAD_TIMEOUT_MS} ms.`)),
      LOAD_TIMEOUT_MS,
    );
  });
  return Promise.race([load(), timeout]).finally(() => clearTimeout(timer));
};

/**
 * Wraps `load` so that its result is reused for CACHE_TTL_MS, and concurrent callers
 * share one call. A reload that fails or is slow is logged under `name`, and gives the
 * last good result. Without one, a failure throws a 503.
 */
export const createCachedLoader = (name, load, { clock, logger }) => {
  const cache = new LRUCache({
    max: 1,
    ttl: CACHE_TTL_MS,
    ttlResolution: 0,
    perf: clock,
    allowStaleOnFetchRejection: true,
    staleFetchTimeout: STALE_FETCH_TIMEOUT_MS,
    fetchMethod: async () => {
      try {
        return { value: await loadWithTimeout(load) };
      } catch (error) {
        logger.error(`Loading ${name} failed.`, error);
        throw error;
      }
    },
  });

  return async () => {
    const status = {};
    const entry = await cache.fetch(name, { status });
    if (!entry) {
      throw new ApiError(
        503,
        'database_unavailable',
        `Loading ${name} failed, and this instance has no cached copy.`,
      );
    }
    if (status.fetchTimedOut) {
      logger.warn(
        `Loading ${name} exceeded ${STALE_FETCH_TIMEOUT_MS} ms. Serving the cached copy.`,
      );
    }
    return entry.value;
  };
};
