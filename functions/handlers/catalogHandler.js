import { createEndpointHandler } from './endpointHandler.js';
import { createPayloadHandler } from './payloadHandler.js';

export const createCatalogHandler = ({ catalogService }) =>
  createEndpointHandler(
    'GET',
    createPayloadHandler(async () => {
      const { payload } = await catalogService.getPublishedCatalog();
      return payload;
    }),
  );
