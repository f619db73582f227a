import { buildCatalogResponse } from '../../functions/contract/catalogResponse';
import { indexCatalog } from '../../services/catalog/catalogService';
import { STORED_RECORDS } from './storedRecords';

const index = indexCatalog(
  buildCatalogResponse(STORED_RECORDS, '2027-01-08T17:00:00.000Z'),
);

/** The starter catalog, with the $80 hopper that the rules' examples assume. */
export const starterCatalog = {
  ...index,
  resorts: {
    ...index.resorts,
    disney: { ...index.resorts.disney, hopCents: 8000 },
  },
};
