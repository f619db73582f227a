import { createEndpointHandler } from './endpointHandler.js';
import {
  createWriteHandlers,
  KEYED_REQUESTS_PER_MINUTE,
  requireKey,
} from './keyHandler.js';
import { limitRequestRate } from './limitHandler.js';

export const createWaitTimesHandler = ({ keyService, waitService }) =>
  createEndpointHandler(
    'POST',
    limitRequestRate(KEYED_REQUESTS_PER_MINUTE),
    requireKey(keyService, ['feed', 'editor']),
    ...createWriteHandlers(waitService.recordBatch),
  );
