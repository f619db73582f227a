import { error as logError } from 'firebase-functions/logger';
import { ApiError } from '../services/ApiError.js';

const sendError = (response, { status, code, message, details }) =>
  response
    .status(status)
    .set('Cache-Control', 'no-store')
    .json({ error: { code, message, ...details } });

/** Express error middleware. An unexpected error is logged, and its details are not sent. */
export const handleError = (error, _request, response, _next) => {
  if (error instanceof ApiError) {
    sendError(response, error);
    return;
  }
  // Express reports a malformed path or an unsatisfiable header with a 4xx `status`.
  if (error.status >= 400 && error.status < 500) {
    sendError(
      response,
      new ApiError(
        error.status,
        'invalid_request',
        'The path or a header is invalid.',
      ),
    );
    return;
  }
  logError(error);
  sendError(
    response,
    new ApiError(
      500,
      'internal_error',
      'The server failed to handle the request.',
    ),
  );
};
