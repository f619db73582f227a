import { getParkName } from '../catalog/catalogService';
import { getPerkTitle } from '../perks/perkService';
import { getActivitySaving, isRedemption } from '../records/activityService';
import { getPassName } from '../records/ledgerService';
import { listActivitiesByDate } from '../visits/historyService';

// Excel needs the mark to read the file as UTF-8.
const BYTE_ORDER_MARK = '\ufeff';
// Text that already starts with apostrophes is escaped too, so that importing can undo it exactly.
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

const LINE_BREAK = '\r\n';
const QUOTED_CHARACTERS = /["',;\t\r\n]/;

const COLUMNS = [
  'Date',
  'Pass',
  'Tier',
  'Park',
  'Perk',
  'Saving',
  'Parking used',
  'Parking saving',
  'Other saving',
  'Total',
  'Note',
];

export const unescapeFormula = text =>
  text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;

const formatDollars = cents => (cents / 100).toFixed(2);

const getVisitCells = (catalog, visit) => ({
  Park: visit.parkIds.map(parkId => getParkName(catalog, parkId)).join(' + '),
  Saving: formatDollars(visit.entrySavingCents),
  'Parking used': visit.parkingUsed ? 'Yes' : 'No',
  'Parking saving': formatDollars(visit.parkingCents),
  'Other saving': formatDollars(visit.extraSavingCents - visit.parkingCents),
  Note: visit.note,
});

const getRedemptionCells = (catalog, pass, redemption) => ({
  Perk: getPerkTitle(catalog, pass, redemption.perkId),
  Saving: formatDollars(redemption.savingCents),
});

// Not Papa.unparse, which is much slower on a long history.
const serializeCell = (text = '') => {
  const safeText = FORMULA_PATTERN.test(text) ? `'${text}` : text;
  return QUOTED_CHARACTERS.test(safeText)
    ? `"${safeText.replace(/"/g, '""')}"`
    : safeText;
};

const serializeEntry = ({ ledgers, catalog }, entry) => {
  const { pass } = ledgers[entry.passId];
  const commonCells = {
    Date: entry.date,
    Pass: getPassName(pass),
    Tier: pass.tierName,
    Total: formatDollars(getActivitySaving(entry)),
  };
  const entryCells = isRedemption(entry)
    ? getRedemptionCells(catalog, pass, entry)
    : getVisitCells(catalog, entry);
  return COLUMNS.map(column =>
    serializeCell(commonCells[column] ?? entryCells[column]),
  ).join(',');
};

export const serializeHistory = context => {
  // Joined a day at a time, so that the garbage collector can free each line early.
  const dayTexts = listActivitiesByDate(Object.values(context.ledgers)).map(
    entries =>
      entries.map(entry => serializeEntry(context, entry)).join(LINE_BREAK),
  );
  return (
    BYTE_ORDER_MARK + [COLUMNS.join(',')].concat(dayTexts).join(LINE_BREAK)
  );
};
