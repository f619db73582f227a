import { createEndpointHandler, requireJsonBody } from './endpointHandler.js';
import { limitBodySize, limitRequestRate } from './limitHandler.js';

// A phone registers about once a month, so a park's shared Wi-Fi stays far below this.
export const REGISTRATIONS_PER_MINUTE = 300;
const MAX_BODY_BYTES = 1024;

export const createRegisterInstallHandler = ({ installService }) =>
  createEndpointHandler(
    'POST',
    limitRequestRate(REGISTRATIONS_PER_MINUTE),
    limitBodySize(MAX_BODY_BYTES),
    requireJsonBody,
    async (request, response) => {
      await installService.registerInstall(request.body);
      response.status(204).end();
    },
  );
