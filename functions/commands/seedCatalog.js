import {
  buildStarterRecords,
  STARTER_AUTHOR,
} from '../starter-catalog/index.js';
import { runCommand } from './runCommand.js';

await runCommand(async ({ publishingService }) => {
  const addedRecords = await publishingService.addMissingRecords(
    STARTER_AUTHOR,
    buildStarterRecords(),
  );
  return `Added ${Object.values(addedRecords).flat().length} records. Existing records were not changed.`;
});
