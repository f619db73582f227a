import express from 'express';
import { ApiError } from '../services/ApiError.js';
import { handleError } from './errorHandler.js';

export const requireMethod = method => (request, response, next) => {
  if (request.method !== method) {
    response.set('Allow', method);
    throw new ApiError(
      405,
      'method_not_allowed',
      `Method ${request.method} is not allowed; use ${method}.`,
    );
  }
  next();
};

export const requireJsonBody = (request, _response, next) => {
  if (!request.is('application/json')) {
    throw new ApiError(
      415,
      'unsupported_media_type',
      'Expected a body with Content-Type application/json.',
    );
  }
  next();
};

/** Builds the Express app of a function that runs `middleware`. */
export const createExpressApp = (...middleware) =>
  express()
    .disable('x-powered-by')
    // Google's front end appends the caller's address to X-Forwarded-For.
    .set('trust proxy', 1)
    .use(...middleware, handleError);

/** As createExpressApp, for one HTTP `method`. */
export const createEndpointHandler = (method, ...middleware) =>
  createExpressApp(requireMethod(method), ...middleware);
