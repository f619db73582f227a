import { runCommand } from './runCommand.js';

await runCommand(async ({ publishingService }) => {
  const records = await publishingService.republishRecords();
  return `Published ${Object.values(records).flat().length} records.`;
});
