import {
  buildStarterRecords,
  STARTER_AUTHOR,
} from '../starter-catalog/index.js';
import { runCommand } from './runCommand.js';

const MAX_LISTED_IDS = 10;

const describeAdditions = additions =>
  [...new Set(additions.map(({ type }) => type))].map(type => {
    const ids = additions
      .filter(addition => addition.type === type)
      .map(({ record }) => record.id);
    return `  ${type}: ${ids.length > MAX_LISTED_IDS ? `${ids.length} records` : ids.join(', ')}`;
  });

const describeFields = ({ type, record, fields }) =>
  `  ${type}/${record.id}: ${fields.join(', ')}`;

await runCommand(async ({ publishingService }) => {
  const differences = await publishingService.seedRecords(
    STARTER_AUTHOR,
    buildStarterRecords(),
  );
  const [added, updated, kept] = ['added', 'updated', 'kept'].map(outcome =>
    differences.filter(difference => difference.outcome === outcome),
  );
  return [
    `Added ${added.length} records.`,
    ...describeAdditions(added),
    `Updated ${updated.length} records.`,
    ...updated.map(describeFields),
    `Kept ${kept.length} edited records that differ from the starter catalog.`,
    ...kept.map(
      difference =>
        `${describeFields(difference)} (saved by ${difference.changedBy})`,
    ),
  ].join('\n');
});
