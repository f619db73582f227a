import * as v from 'valibot';
import {
  CatalogResponseSchema,
  ParkDaysResponseSchema,
} from '../functions/contract/catalogSchemas';

/** Each method rejects where the reply is missing or does not match its schema. */
export const createCatalogRepository = sendRequest => ({
  /** Resolves null where the catalog with this `etag` is still current. */
  fetchCatalog: async etag => {
    const response = await sendRequest({
      url: '/catalog',
      headers: etag ? { 'If-None-Match': etag } : {},
    });
    if (etag && response.status === 304) {
      return null;
    }
    return {
      records: v.parse(CatalogResponseSchema, response.data, {
        abortEarly: true,
      }),
      etag: response.headers.etag ?? null,
    };
  },

  // Always for all parks, so that the request tells nothing of the passes held.
  fetchParkDays: async (date, dayCount) => {
    const response = await sendRequest({
      url: '/parkDays',
      params: { date, days: dayCount },
    });
    return v.parse(ParkDaysResponseSchema, response.data, { abortEarly: true })
      .parkDays;
  },
});
