import { requireJsonBody } from './endpointHandler.js';
import { limitBodySize } from './limitHandler.js';

export const KEYED_REQUESTS_PER_MINUTE = 300;
export const MAX_KEYED_BODY_BYTES = 1024 * 1024;

/** Builds middleware that puts the bearer's key in `response.locals.key`. */
export const requireKey =
  (keyService, allowedRoles) => async (request, response, next) => {
    const secret = /^Bearer (\S+)$/i.exec(
      request.get('Authorization') ?? '',
    )?.[1];
    response.set({ 'Cache-Control': 'no-store', 'WWW-Authenticate': 'Bearer' });
    response.locals.key = await keyService.authenticateKey(
      secret,
      allowedRoles,
    );
    next();
  };

/** Builds the middleware, for use after requireKey, that sends the result of `write(key, body)`. */
export const createWriteHandlers = write => [
  limitBodySize(MAX_KEYED_BODY_BYTES),
  requireJsonBody,
  async (request, response) => {
    response.json(await write(response.locals.key, request.body));
  },
];
