import express from 'express';
import { ApiError } from '../services/ApiError.js';
import { handleError } from './errorHandler.js';

const requireMethod = method => (request, response, next) => {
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

/** Builds the Express app of a function that runs `middleware` for one HTTP `method`. */
export const createEndpointHandler = (method, ...middleware) =>
  express()
    .disable('x-powered-by')
    // Google's front end appends the caller's address to X-Forwarded-For.
    .set('trust proxy', 1)
    .use(requireMethod(method), ...middleware, handleError);
