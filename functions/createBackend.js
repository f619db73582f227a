import * as functionsLogger from 'firebase-functions/logger';
import { createChangeLogRepository } from './repositories/changeLogRepository.js';
import { createCrowdRepository } from './repositories/crowdRepository.js';
import { createInstallRepository } from './repositories/installRepository.js';
import { createKeyRepository } from './repositories/keyRepository.js';
import * as partitionRepository from './repositories/partitionRepository.js';
import { createRecordRepository } from './repositories/recordRepository.js';
import { createWaitRepository } from './repositories/waitRepository.js';
import { createBaselineService } from './services/baselineService.js';
import { createCatalogService } from './services/catalogService.js';
import { createChangeLogService } from './services/changeLogService.js';
import { createEditorService } from './services/editorService.js';
import { createInstallService } from './services/installService.js';
import { createKeyService } from './services/keyService.js';
import { createParkDayService } from './services/parkDayService.js';
import { createPublishingService } from './services/publishingService.js';
import { createWaitHistoryService } from './services/waitHistoryService.js';
import { createWaitService } from './services/waitService.js';

/** Builds the repositories and services. `clock.now()` returns epoch milliseconds. */
export const createBackend = (
  firestore,
  clock = Date,
  logger = functionsLogger,
) => {
  const changeLogRepository = createChangeLogRepository(firestore);
  const crowdRepository = createCrowdRepository(firestore);
  const repositories = {
    changeLogRepository,
    crowdRepository,
    installRepository: createInstallRepository(firestore),
    keyRepository: createKeyRepository(firestore),
    partitionRepository,
    recordRepository: createRecordRepository(firestore, changeLogRepository),
    waitRepository: createWaitRepository(firestore, crowdRepository),
  };
  const catalogService = createCatalogService({
    ...repositories,
    clock,
    logger,
  });
  const publishingService = createPublishingService({ ...repositories, clock });
  const dependencies = {
    ...repositories,
    catalogService,
    publishingService,
    baselineService: createBaselineService(repositories),
    clock,
    logger,
  };
  return {
    ...repositories,
    catalogService,
    publishingService,
    changeLogService: createChangeLogService(dependencies),
    editorService: createEditorService(dependencies),
    installService: createInstallService(dependencies),
    keyService: createKeyService(dependencies),
    parkDayService: createParkDayService(dependencies),
    waitHistoryService: createWaitHistoryService(dependencies),
    waitService: createWaitService(dependencies),
  };
};
