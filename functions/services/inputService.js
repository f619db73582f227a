import * as v from 'valibot';
import { ApiError } from './ApiError.js';

const MAX_MESSAGE_LENGTH = 200;

/** Returns the parsed `input`, or throws a 400 with `errorCode` that names the first bad field. */
export const parseInput = (schema, input, errorCode) => {
  const { success, output, issues } = v.safeParse(schema, input, {
    abortEarly: true,
  });
  if (success) {
    return output;
  }
  const [issue] = issues;
  const field = v.getDotPath(issue);
  const message = field ? `${field}: ${issue.message}` : issue.message;
  throw new ApiError(400, errorCode, message.slice(0, MAX_MESSAGE_LENGTH));
};

/** Returns the park with `parkId`, or throws a 404 that names the input `field`. */
export const getPark = (parks, parkId, field) => {
  const park = parks.find(({ id }) => id === parkId);
  if (!park) {
    throw new ApiError(
      404,
      'unknown_park',
      `${field}: Unknown park "${parkId}".`,
    );
  }
  return park;
};
