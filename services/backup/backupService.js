import * as v from 'valibot';
import {
  IdSchema,
  TimestampSchema,
} from '../../functions/contract/fieldSchemas';
import { findIntegrityFault } from '../records/integrityService';
import { assertWithinLimits } from '../records/ledgerService';
import { ShallowLedgerSchema, LedgerSchema } from '../records/recordSchemas';
import { RuleError } from '../records/ruleError';

const BACKUP_FORMAT = 'gateworth-backup';
const BACKUP_VERSION = 1;

const RECORD_NAMES = {
  pass: 'a pass',
  visits: 'a visit',
  redemptions: 'a perk use',
  nights: 'a night',
  stamps: 'a house stamp',
};

const createBackupSchema = ledgerSchema =>
  v.object({
    version: v.literal(BACKUP_VERSION),
    createdAt: TimestampSchema,
    celebratedPassIds: v.array(IdSchema),
    ledgers: v.array(ledgerSchema),
  });

/** `content` is { createdAt, celebratedPassIds, ledgers }. */
export const serializeBackup = content =>
  JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    ...content,
  });

const parseJson = text => {
  try {
    // trim() also drops a byte-order mark.
    return JSON.parse(text.trim());
  } catch {
    if (text.slice(0, 100).includes(BACKUP_FORMAT)) {
      throw new RuleError(
        'This backup is cut off or damaged. Copy it to this phone again.',
      );
    }
    return null;
  }
};

const describeField = key => {
  if (/Cents$|^pricePaid$/.test(key)) {
    return 'amount';
  }
  if (/date$|At$/i.test(key)) {
    return 'date';
  }
  return ['note', 'nickname', 'rating'].includes(key) ? key : 'detail';
};

const parseContent = (ledgerSchema, content) => {
  const { success, output, issues } = v.safeParse(
    createBackupSchema(ledgerSchema),
    content,
    { abortEarly: true },
  );
  if (!success) {
    const keys = issues[0].path.map(({ key }) => key);
    const limit =
      issues[0].type === 'max_length' ? ` ${issues[0].message}` : '';
    throw new RuleError(
      `This backup can’t be restored: ${RECORD_NAMES[keys[2]] ?? 'the file'} has a missing or invalid ${describeField(keys.at(-1))}.${limit}`,
    );
  }
  return output;
};

/** Returns { createdAt, celebratedPassIds, ledgers }, or throws RuleError with the cause. */
export const parseBackup = text => {
  const content = parseJson(text);
  if (content?.format !== BACKUP_FORMAT) {
    throw new RuleError('This file isn’t a Gateworth backup.');
  }
  if (typeof content.version === 'number' && content.version > BACKUP_VERSION) {
    throw new RuleError(
      'This backup is from a newer version of Gateworth. Update the app, then try again.',
    );
  }
  // The outline is cheap to check, so an oversized file is refused before its records are read.
  assertWithinLimits(parseContent(ShallowLedgerSchema, content).ledgers);
  const backup = parseContent(LedgerSchema, content);
  const fault = findIntegrityFault(backup.ledgers);
  if (fault) {
    throw new RuleError(`This backup can’t be restored: ${fault}.`);
  }
  return backup;
};
