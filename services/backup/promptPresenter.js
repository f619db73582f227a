import { sumBy } from '../../utils/collections';
import { formatDate } from '../../utils/dateFormats';
import { formatCount } from '../../utils/text';
import { formatPassTitle } from '../passes/passPresenter';
import { listJustEndedTerms } from '../payback/recapService';
import { formatDamagedRecords } from './restorePresenter';

const VISITS_BEFORE_BACKUP_QUESTION = 3;
const RECORDS_PER_BACKUP_SUGGESTION = 20;

export const describeDamage = damagedRecords =>
  `Damaged, and not counted: ${formatDamagedRecords(damagedRecords)}. Everything else is fine, and your backups keep what is left of it.`;

const describeBackupQuestion = hasFoundDeviceBackup => {
  const explanation =
    'With Yes, your passes and visits go into your own iCloud or Google backup and come along to a new phone. With No, they never leave this phone unless you use Back up.';
  return hasFoundDeviceBackup
    ? `${explanation} Either answer discards the copy that came with this phone, so restore it first to keep it.`
    : explanation;
};

/** In order of priority, because Home shows one at a time. One that does not apply is false. */
const listPrompts = (
  context,
  { settings, damagedRecords },
  hasFoundDeviceBackup,
) => {
  const visitCount = sumBy(
    Object.values(context.ledgers),
    ({ visits }) => visits.length,
  );
  return [
    hasFoundDeviceBackup && {
      id: 'foundBackup',
      kind: 'foundBackup',
      icon: 'cloud-download-outline',
      title: 'Your passes came with this phone',
      message: 'The phone’s backup has a copy of your Gateworth records.',
    },
    damagedRecords.length > 0 && {
      id: `damage:${damagedRecords.length}`,
      kind: 'damage',
      icon: 'warning-outline',
      title: 'Something couldn’t be read',
      message: describeDamage(damagedRecords),
    },
    settings.deviceBackup === 'unanswered' &&
      visitCount >= VISITS_BEFORE_BACKUP_QUESTION && {
        id: 'backupQuestion',
        kind: 'backupQuestion',
        icon: 'cloud-outline',
        title: 'Keep a copy in this phone’s backup?',
        message: describeBackupQuestion(hasFoundDeviceBackup),
      },
    ...listJustEndedTerms(context).map(pass => ({
      // A household's terms that end together share one offer.
      id: `recap:${pass.expiryDate}`,
      kind: 'recap',
      icon: 'sparkles-outline',
      title: 'Your recap is ready',
      message: `${formatPassTitle(context, pass)} ended on ${formatDate(pass.expiryDate)}.`,
      passId: pass.id,
    })),
    settings.deviceBackup === 'off' &&
      settings.unbackedRecordCount >= RECORDS_PER_BACKUP_SUGGESTION && {
        id: 'backupSuggestion',
        kind: 'backupSuggestion',
        icon: 'save-outline',
        title: 'Time to back up?',
        message: `Your last ${formatCount(settings.unbackedRecordCount, 'entry', 'entries')} are only on this phone.`,
      },
  ];
};

/** { id, kind, icon, title, message, passId? }, or undefined where there is nothing to ask. */
export const findHomePrompt = (context, records, hasFoundDeviceBackup) =>
  listPrompts(context, records, hasFoundDeviceBackup).find(
    prompt =>
      prompt && !records.settings.dismissedPromptIds.includes(prompt.id),
  );
