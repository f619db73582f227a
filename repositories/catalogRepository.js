import { parseCatalog, parseParkDays } from './catalogParser';

// A crash report keeps an error's name and drops its message.
class UnreadableCatalogRecordError extends Error {
  name = 'UnreadableCatalogRecordError';
}

/** Each method rejects where the reply is missing or is not of the expected kind. */
export const createCatalogRepository = (sendRequest, reportError) => {
  const readRecords = (response, parseBody) => {
    const { records, skippedCount } = parseBody(response.data);
    if (skippedCount > 0) {
      reportError(
        new UnreadableCatalogRecordError(
          `${response.config.url} returned ${skippedCount} unreadable records`,
        ),
      );
    }
    return records;
  };

  return {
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
        records: readRecords(response, parseCatalog),
        etag: response.headers.etag ?? null,
      };
    },

    // Always for all parks, so that the request tells nothing of the passes held.
    fetchParkDays: async (date, dayCount) => {
      const response = await sendRequest({
        url: '/parkDays',
        params: { date, days: dayCount },
      });
      return readRecords(response, parseParkDays);
    },
  };
};
