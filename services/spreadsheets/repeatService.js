// Finds the rows that repeat a saved activity or an earlier row.
import { memoizeByKey } from '../../utils/collections';
import { getPerkTitle } from '../perks/perkService';
import { listOnDate } from '../records/activityService';

/**
 * @typedef {object} Repeat
 * @property {?number} firstLine The row that it repeats, or null for a saved activity.
 * @property {boolean} canKeep False for a night, of which a pass has one a date.
 */

const shareParks = (first, second) =>
  first.parkIds.length + second.parkIds.length === 0 ||
  first.parkIds.some(parkId => second.parkIds.includes(parkId));

/** In an export (`isExport`) every row was a separate activity, so only saved ones are repeated. */
export const createRepeatFinder = ({ catalog, ledgers }, isExport) => {
  const listImportedVisits = memoizeByKey(() => []);
  const matchedRedemptions = new Set();
  const repeatedLines = new Set();

  // Equal uses are common, so each saved use accounts for one row only.
  const matchSavedUse = ({ pass, date, perk, title }, line, isMatch) => {
    const savedUse = listOnDate(ledgers[pass.id].redemptions, date).find(
      use =>
        !matchedRedemptions.has(use) &&
        getPerkTitle(catalog, pass, use.perkId) === (perk?.title ?? title) &&
        isMatch(use),
    );
    if (savedUse && !repeatedLines.has(line)) {
      matchedRedemptions.add(savedUse);
      repeatedLines.add(line);
    }
  };

  return {
    /** @returns {?Repeat} A visit that is not one is remembered. */
    checkVisit: (visit, line) => {
      const { pass, visits } = ledgers[visit.passId];
      const canKeep = pass.kind === 'annual';
      if (
        listOnDate(visits, visit.date).some(
          saved => !canKeep || shareParks(saved, visit),
        )
      ) {
        return { firstLine: null, canKeep };
      }
      if (isExport) {
        return null;
      }
      const earlierVisits = listImportedVisits(`${pass.id} ${visit.date}`);
      const firstVisit = earlierVisits.find(
        earlier => !canKeep || shareParks(earlier, visit),
      );
      if (firstVisit) {
        return { firstLine: firstVisit.line, canKeep };
      }
      earlierVisits.push({ parkIds: visit.parkIds, line });
      return null;
    },

    /** Call it for every perk use before checkPerkUse, so that a saved use goes to the row with its amount. */
    registerPerkUse: (perkUse, line) =>
      matchSavedUse(perkUse, line, use =>
        perkUse.typedSavingCents === null
          ? use.billCents === perkUse.billCents
          : use.savingCents === perkUse.typedSavingCents,
      ),

    /** @returns {?Repeat} */
    checkPerkUse: (perkUse, line) => {
      matchSavedUse(perkUse, line, () => true);
      return repeatedLines.has(line)
        ? { firstLine: null, canKeep: true }
        : null;
    },
  };
};
