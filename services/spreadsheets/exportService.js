import { normalizeName } from '../../functions/contract/csvTable';
import { findById } from '../../utils/collections';
import { getParkName } from '../catalog/catalogService';
import { getHolderName } from '../passes/holderService';
import { getPerkTitle } from '../perks/perkService';
import {
  getActivitySaving,
  getOtherSaving,
  isRedemption,
} from '../records/activityService';
import { getPassName } from '../records/ledgerService';
import { listActivitiesByDate } from '../visits/historyService';

// Excel needs the mark to read the file as UTF-8.
const BYTE_ORDER_MARK = '\ufeff';
// Text that already starts with apostrophes is escaped too, so that importing can undo it exactly.
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;
const LINE_BREAK = '\r\n';

// In some regions a spreadsheet app also splits at semicolons or tabs.
const QUOTED_CHARACTERS = /["',;\t\r\n]/;

// Users' formulas point at these, so they keep their names and order.
const VERSION_1_HEADERS = [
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
const HEADERS = [
  ...VERSION_1_HEADERS,
  'Person',
  'Quantity',
  'Bill',
  'Own perk',
  'Part of visit',
];

/** True for the headers of an export from any release. */
export const isHistoryExport = headers => {
  const keys = new Set(headers.filter(Boolean).map(normalizeName));
  return VERSION_1_HEADERS.every(header => keys.has(normalizeName(header)));
};

export const unescapeFormula = text =>
  text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;

const formatDollars = cents => (cents / 100).toFixed(2);

const getVisitCells = (catalog, visit) => ({
  Park: visit.parkIds.map(parkId => getParkName(catalog, parkId)).join(' + '),
  Saving: formatDollars(visit.entrySavingCents),
  'Parking used': visit.parkingUsed ? 'Yes' : 'No',
  'Parking saving': formatDollars(visit.parkingCents),
  'Other saving': formatDollars(getOtherSaving(visit)),
});

const getRedemptionCells = (
  catalog,
  pass,
  { perkId, savingCents, quantity, billCents, visitGroupId },
) => ({
  Perk: getPerkTitle(catalog, pass, perkId),
  Saving: formatDollars(savingCents),
  Quantity: String(quantity),
  Bill: billCents === null ? '' : formatDollars(billCents),
  'Own perk': findById(pass.ownPerks, perkId) ? 'Yes' : 'No',
  'Part of visit': visitGroupId ? 'Yes' : 'No',
});

const listActivityCells = (context, activity) => {
  const { pass } = context.ledgers[activity.passId];
  const commonCells = {
    Date: activity.date,
    Pass: getPassName(pass),
    Tier: pass.tierName,
    Total: formatDollars(getActivitySaving(activity)),
    Note: activity.note,
    Person: getHolderName(context, pass.holderId),
  };
  const ownCells = isRedemption(activity)
    ? getRedemptionCells(context.catalog, pass, activity)
    : getVisitCells(context.catalog, activity);
  return HEADERS.map(header => commonCells[header] ?? ownCells[header]);
};

// Not Papa.unparse, which makes a long export two to three times as slow.
const serializeCell = (text = '') => {
  const safeText = FORMULA_PATTERN.test(text) ? `'${text}` : text;
  return QUOTED_CHARACTERS.test(safeText)
    ? `"${safeText.replace(/"/g, '""')}"`
    : safeText;
};

const serializeRows = rows =>
  rows.map(cells => cells.map(serializeCell).join(',')).join(LINE_BREAK);

/** The CSV text of every visit and perk use in a ViewContext, oldest first. */
export const serializeHistory = context => {
  // Serialized a day at a time, so that the garbage collector can free each row early.
  const dayTexts = listActivitiesByDate(Object.values(context.ledgers)).map(
    activities =>
      serializeRows(
        activities.map(activity => listActivityCells(context, activity)),
      ),
  );
  return (
    BYTE_ORDER_MARK +
    [serializeRows([HEADERS])].concat(dayTexts).join(LINE_BREAK)
  );
};
