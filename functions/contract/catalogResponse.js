import * as v from 'valibot';
import { CatalogResponseSchema } from './catalogSchemas.js';

/** Builds the body of `GET catalog` from a record set. Parsing strips the audit fields. */
export const buildCatalogResponse = (records, serverTime) =>
  v.parse(CatalogResponseSchema, {
    ...records,
    serverTime,
    blockouts: records.blockoutCalendars.flatMap(({ id, blockouts }) =>
      blockouts.map(blockout => ({ tierId: id, ...blockout })),
    ),
  });
