import { LRUCache } from 'lru-cache';

export const CACHE_TTL_MS = 30 * 1000;

/**
 * Wraps `load` so that it runs at most once per CACHE_TTL_MS. Concurrent callers
 * share one call, and a failure is not cached.
 */
export const createCachedLoader = (load, clock) => {
  const cache = new LRUCache({
    max: 1,
    ttl: CACHE_TTL_MS,
    ttlResolution: 0,
    perf: clock,
    fetchMethod: async () => ({ value: await load() }),
  });
  return async () => (await cache.fetch('value')).value;
};
