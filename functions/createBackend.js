import { createCrowdRepository } from './repositories/crowdRepository.js';
import { createInstallRepository } from './repositories/installRepository.js';
import { createRecordRepository } from './repositories/recordRepository.js';
import { createCatalogService } from './services/catalogService.js';
import { createInstallService } from './services/installService.js';
import { createParkDayService } from './services/parkDayService.js';
import { createPublishingService } from './services/publishingService.js';

/** Builds the repositories and services. `clock.now()` returns epoch milliseconds. */
export const createBackend = (firestore, clock = Date) => {
  const repositories = {
    crowdRepository: createCrowdRepository(firestore),
    installRepository: createInstallRepository(firestore),
    recordRepository: createRecordRepository(firestore),
  };
  const catalogService = createCatalogService({ ...repositories, clock });
  const dependencies = { ...repositories, catalogService, clock };
  return {
    ...repositories,
    catalogService,
    installService: createInstallService(dependencies),
    parkDayService: createParkDayService(dependencies),
    publishingService: createPublishingService(dependencies),
  };
};
