import { RuleError } from '../services/records/ruleError';
import { StorageWriteError } from './recordStorage';

/** Runs a user's action. Resolves { result } or { failure }, whose message is in the user's words. */
export const attemptThunk =
  thunk =>
  async (dispatch, _getState, { crashReports }) => {
    try {
      return { result: await dispatch(thunk) };
    } catch (error) {
      if (error instanceof RuleError) {
        return { failure: error };
      }
      if (error instanceof StorageWriteError) {
        return {
          failure: {
            message: 'Not saved. Your phone may be out of space.',
            isRetryable: true,
          },
        };
      }
      crashReports.captureError(error);
      return {
        failure: { message: 'Something went wrong.', isRetryable: true },
      };
    }
  };

/** Runs a thunk that no screen waits for, and reports its failure. */
export const runInBackground =
  thunk =>
  (dispatch, _getState, { crashReports }) =>
    dispatch(thunk).catch(error => crashReports.captureError(error));
