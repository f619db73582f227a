import Papa from 'papaparse';
import { getParkName, getPerkTitle } from './catalogService';
import { getEntrySaving, isRedemption, listEntries } from './historyService';
import { getPassName } from './ledgerService';

// Excel needs the mark to read the file as UTF-8.
const BYTE_ORDER_MARK = '\ufeff';
// Text that already starts with apostrophes is escaped too, so that importing can undo it exactly.
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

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

const getRedemptionCells = (catalog, redemption) => ({
  Perk: getPerkTitle(catalog, redemption.perkId),
  Saving: formatDollars(redemption.savingCents),
});

export const serializeHistory = ({ ledgers, catalog }) => {
  const rows = listEntries(Object.values(ledgers)).map(entry => ({
    Date: entry.date,
    Pass: getPassName(ledgers[entry.passId].pass),
    Tier: ledgers[entry.passId].pass.tierName,
    Total: formatDollars(getEntrySaving(entry)),
    ...(isRedemption(entry)
      ? getRedemptionCells(catalog, entry)
      : getVisitCells(catalog, entry)),
  }));
  return (
    BYTE_ORDER_MARK +
    Papa.unparse(
      { fields: COLUMNS, data: rows },
      { escapeFormulae: FORMULA_PATTERN },
    )
  );
};
