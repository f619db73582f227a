import { buildCatalogResponse } from '../contract/catalogResponse.js';
import { ApiError } from './ApiError.js';
import { createCachedLoader } from './cacheService.js';
import { createPayload } from './payloadService.js';

export const createCatalogService = ({ recordRepository, clock, logger }) => {
  const readPublishedCatalog = async () => {
    const snapshot = await recordRepository.readCatalogSnapshot();
    if (!snapshot) {
      return null;
    }
    const catalog = buildCatalogResponse(
      snapshot.records,
      snapshot.publishedAt,
    );
    return { catalog, payload: createPayload(catalog) };
  };
  const loadPublishedCatalog = createCachedLoader(
    'the catalog',
    readPublishedCatalog,
    { clock, logger },
  );

  return {
    /** Returns { catalog, payload }, at most CACHE_TTL_MS old while Firestore answers. */
    async getPublishedCatalog() {
      const publishedCatalog = await loadPublishedCatalog();
      if (!publishedCatalog) {
        throw new ApiError(
          503,
          'catalog_not_published',
          'No catalog has been published yet.',
        );
      }
      return publishedCatalog;
    },
  };
};
