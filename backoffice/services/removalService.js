import { formatCount } from '../../utils/text';
import { buildChange } from './changeService';
import { RECORD_LABELS } from './recordLabels';

/** "it", or "it and its 4 passes" for an event. */
const describeAffectedRecords = (index, type, { id }) => {
  const passCount = [...index.tiers.values()].filter(
    ({ eventId, retired }) => type === 'events' && eventId === id && !retired,
  ).length;
  return passCount > 0
    ? `it and its ${formatCount(passCount, 'pass', 'passes')}`
    : 'it';
};

/** The wording and the change that take `record` out of the app, or bring it back. */
export const describeRemoval = (index, type, record) => {
  const { noun } = RECORD_LABELS[type];
  const buildChanges = fields => [buildChange(type, record, fields)];
  if (type === 'hoursExceptions') {
    return {
      label: 'Use usual hours',
      message: 'This day’s own hours will be removed.',
      successMessage: 'Back to the usual hours',
      changes: buildChanges({
        closed: undefined,
        open: undefined,
        close: undefined,
        scheduledClose: undefined,
      }),
    };
  }
  const affectedRecords = describeAffectedRecords(index, type, record);
  return record.retired
    ? {
        label: `Restore ${noun}`,
        message: `The app will offer ${affectedRecords} again.`,
        successMessage: 'Restored',
        changes: buildChanges({ retired: undefined }),
      }
    : {
        label: `Retire ${noun}`,
        message: `The app will stop offering ${affectedRecords}. Passes and history that use it keep its name, and you can restore it.`,
        successMessage: 'Retired',
        changes: buildChanges({ retired: true }),
      };
};
