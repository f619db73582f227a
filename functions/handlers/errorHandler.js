import { error as logError } from 'firebase-functions/logger';
import { ApiError } from '../services/ApiError.js';

const sendError = (response, { status, code, message }) =>
  response
    .status(status)
    .set('Cache-Control', 'no-store')
    .json({ error: { code, message } });

/** Express error middleware. An unexpected error is logged, and its details are not sent. */
export const handleError = (error, _request, response, _next) => {
  if (error instanceof ApiError) {
    sendError(response, error);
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
