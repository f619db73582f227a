import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import { MINUTE_MS } from '../contract/calendarDates.js';
import { ApiError } from '../services/ApiError.js';

/** Builds middleware that limits each client address, counted in this instance's memory. */
export const limitRequestRate = requestsPerMinute =>
  rateLimit({
    windowMs: MINUTE_MS,
    limit: requestsPerMinute,
    standardHeaders: true,
    legacyHeaders: false,
    // `request.ip` is undefined on a closed connection or a Unix socket.
    keyGenerator: request => ipKeyGenerator(request.ip ?? 'unknown'),
    handler: (_request, _response, next) =>
      next(
        new ApiError(
          429,
          'rate_limited',
          `The limit is ${requestsPerMinute} requests a minute.`,
        ),
      ),
  });

/** Cloud Functions parses a body before any handler runs, so this checks `rawBody`. */
export const limitBodySize = maxBytes => (request, _response, next) => {
  if (request.rawBody?.length > maxBytes) {
    throw new ApiError(
      413,
      'body_too_large',
      `The body exceeds ${maxBytes} bytes.`,
    );
  }
  next();
};
