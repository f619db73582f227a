import { createEtag, createPayload } from '../services/payloadService.js';

const removeWeakPrefix = etag => etag.trim().replace(/^W\//, '');

// `request.fresh` is false with `Cache-Control: no-cache`, which fetch adds to
// every conditional request.
const matchesEtag = (request, etag) =>
  (request.get('If-None-Match') ?? '')
    .split(',')
    .map(removeWeakPrefix)
    .includes(removeWeakPrefix(etag));

const sendPayload = (request, response, { json, gzippedJson }) => {
  if (request.acceptsEncodings('gzip')) {
    response.type('json').set('Content-Encoding', 'gzip').send(gzippedJson);
  } else {
    response.type('json').send(json);
  }
};

/** Builds middleware that sends the result of `getPayload(request)`, or a 304. */
export const createPayloadHandler = getPayload => async (request, response) => {
  const payload = await getPayload(request);
  response.vary('Accept-Encoding').set({
    'Access-Control-Expose-Headers': 'ETag',
    'Cache-Control': 'no-cache',
    ETag: payload.etag,
  });
  if (matchesEtag(request, payload.etag)) {
    response.status(304).end();
  } else {
    sendPayload(request, response, payload);
  }
};

/**
 * Builds the middleware, for use after requireKey, that sends the result of `read(key, query)`,
 * or a 304. The ETag omits its `serverTime`, which a 304 carries in the Date header.
 */
export const createReadHandler = read => async (request, response) => {
  const body = await read(response.locals.key, request.query);
  const { serverTime, ...content } = body;
  const etag = createEtag(JSON.stringify(content));
  response.set({ Date: new Date(serverTime).toUTCString(), ETag: etag });
  if (matchesEtag(request, etag)) {
    response.status(304).end();
  } else {
    sendPayload(request, response, createPayload(body));
  }
};
