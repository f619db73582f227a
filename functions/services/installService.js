import { DAY_MS } from '../contract/calendarDates.js';
import { InstallRegistrationSchema } from '../contract/catalogSchemas.js';
import { ApiError } from './ApiError.js';
import { parseInput } from './inputService.js';

// The app registers again every 30 days, so only an unused install expires.
const INSTALL_TTL_MS = 180 * DAY_MS;

export const createInstallService = ({
  catalogService,
  installRepository,
  clock,
}) => {
  const assertKnownResorts = async resortIds => {
    const { catalog } = await catalogService.getPublishedCatalog();
    const unknownId = resortIds.find(
      resortId => !catalog.resorts.some(({ id }) => id === resortId),
    );
    if (unknownId) {
      throw new ApiError(
        400,
        'unknown_resort',
        `resortIds: Unknown resort "${unknownId}".`,
      );
    }
  };

  return {
    /** Stores the registration in an unparsed `body`; empty `resortIds` deletes it. */
    async registerInstall(body) {
      const { installId, resortIds } = parseInput(
        InstallRegistrationSchema,
        body,
        'invalid_body',
      );
      // UUIDs are case-insensitive; document ids are not.
      const documentId = installId.toLowerCase();
      if (resortIds.length === 0) {
        await installRepository.deleteInstall(documentId);
        return;
      }
      await assertKnownResorts(resortIds);
      await installRepository.saveInstall(documentId, {
        resortIds,
        expiresAt: new Date(clock.now() + INSTALL_TTL_MS),
      });
    },
  };
};
