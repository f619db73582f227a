import { sumNumbers } from '../../utils/collections';
import { groupDigits } from '../../utils/money';
import { RuleError } from './ruleError';

const MAX_PASS_COUNT = 200;
const MAX_LOGGED_RECORDS_PER_PASS = 2000;
export const MAX_LOGGED_RECORD_COUNT = 30000;
const MAX_PLANNED_VISIT_COUNT = 200;
const MAX_OWN_HOUSE_COUNT = 2000;

// Stamps count too, so that the limits bound the size of a stored value and a backup.
export const countLoggedRecords = ({ visits, redemptions, stamps }) =>
  visits.length + redemptions.length + stamps.length;

const assertAtMost = (count, maxCount, subject, noun) => {
  if (count > maxCount) {
    throw new RuleError(
      `${subject} holds at most ${groupDigits(maxCount)} ${noun}.`,
    );
  }
};

/** Checks Records, or a Snapshot, whose lists may be missing. */
export const assertWithinLimits = ({
  ledgers,
  holders,
  plannedVisits,
  ownHouses,
}) => {
  const counts = Object.values(ledgers).map(countLoggedRecords);
  assertAtMost(counts.length, MAX_PASS_COUNT, 'Gateworth', 'passes');
  assertAtMost(holders?.length ?? 0, MAX_PASS_COUNT, 'Gateworth', 'people');
  assertAtMost(
    Math.max(0, ...counts),
    MAX_LOGGED_RECORDS_PER_PASS,
    'A pass',
    'entries',
  );
  assertAtMost(
    sumNumbers(counts),
    MAX_LOGGED_RECORD_COUNT,
    'Gateworth',
    'entries in all',
  );
  assertAtMost(
    plannedVisits?.length ?? 0,
    MAX_PLANNED_VISIT_COUNT,
    'Gateworth',
    'planned days',
  );
  assertAtMost(
    ownHouses?.length ?? 0,
    MAX_OWN_HOUSE_COUNT,
    'Gateworth',
    'houses of your own',
  );
};
