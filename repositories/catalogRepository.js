import { parseCatalog, parseParkDays } from './catalogParser';

// A crash report keeps an error's name and drops its message.
class UnreadableCatalogRecordError extends Error {
  name = 'UnreadableCatalogRecordError';
}

/**
 * Each method resolves { records, etag }, or null where the reply with the given `etag` is
 * still current. It rejects where the reply is missing or is not of the expected kind.
 */
export const createCatalogRepository = (sendRequest, reportError) => {
  const fetchRecords = async (request, etag, parseBody) => {
    const response = await sendRequest({
      ...request,
      headers: etag ? { 'If-None-Match': etag } : {},
    });
    if (etag && response.status === 304) {
      return null;
    }
    const { records, skippedCount } = parseBody(response.data);
    if (skippedCount > 0) {
      reportError(
        new UnreadableCatalogRecordError(
          `${request.url} returned ${skippedCount} unreadable records`,
        ),
      );
    }
    return { records, etag: response.headers.etag ?? null };
  };

  return {
    fetchCatalog: etag => fetchRecords({ url: '/catalog' }, etag, parseCatalog),

    // Always for all parks, so that the request tells nothing of the passes held.
    fetchParkDays: (date, dayCount, etag) =>
      fetchRecords(
        { url: '/parkDays', params: { date, days: dayCount } },
        etag,
        parseParkDays,
      ),
  };
};
