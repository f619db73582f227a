import { createEndpointHandler } from './endpointHandler.js';
import { createPayloadHandler } from './payloadHandler.js';

export const createParkDaysHandler = ({ parkDayService }) =>
  createEndpointHandler(
    'GET',
    createPayloadHandler(request =>
      parkDayService.getParkDaysPayload(request.query),
    ),
  );
