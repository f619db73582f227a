// Reads a row's cells by the roles of their columns.
import { groupBy, sumBy } from '../../utils/collections';
import { MAX_NOTE_LENGTH } from '../records/recordSchemas';
import { RuleError } from '../records/ruleError';
import { isBlankCell, parseAmountCell } from './amountCellService';
import { AMOUNT_ROLES } from './columnNames';
import { unescapeFormula } from './exportService';

const YES_PATTERN =
  /^(y|yes|true|x|1|used|free|standard|preferred|prime|valet|[✓✔✅]\ufe0f?)$/i;
const NO_PATTERN = /^(n|no|false|0)$/i;
const CUT_AMOUNT_PATTERN = /^\$?\d{1,3},\d{2,3}(\.\d+)?$/;
const MAX_QUOTED_LENGTH = 40;

export const quoteCell = text =>
  `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}”`;

/**
 * @typedef {object} RowValues A row's amounts, each in cents or null where blank, and its other details.
 * @property {?number} savingCents
 * @property {?number} ticketCents
 * @property {?number} otherCents
 * @property {?number} totalCents
 * @property {?number} billCents
 * @property {?number} parkingFeeCents
 * @property {?number} parkingSavingCents
 * @property {boolean} parkingUsed
 * @property {string} note
 * @property {{ kind: string }[]} changes What was not taken as written. importPresenter.js has the kinds.
 */

export class CellReader {
  constructor({ headers, columns, rows }) {
    this.headerCount = headers.length || Infinity;
    // Some programs end every row but the header with a delimiter.
    const hasTrailingDelimiters =
      rows.length > 1 && rows.every(row => row.cellCount > this.headerCount);
    this.maxCellCount = this.headerCount + (hasTrailingDelimiters ? 1 : 0);
    this.columns = columns;
    this.columnsByRole = groupBy(columns, column => column.role);
  }

  listColumns(role) {
    return this.columnsByRole.get(role) ?? [];
  }

  /** The text of the row's columns of this role, or '' where there is none. */
  readText({ cells }, role, separator = ' + ') {
    return this.listColumns(role)
      .map(({ index }) => unescapeFormula(cells[index] ?? ''))
      .filter(Boolean)
      .join(separator);
  }

  isYes(row, role) {
    return YES_PATTERN.test(this.readText(row, role));
  }

  readQuantity(row) {
    const text = this.readText(row, 'quantity');
    if (isBlankCell(text)) {
      return 1;
    }
    if (!/^[1-9]\d{0,2}([.,]00?)?$/.test(text)) {
      throw new RuleError(
        `${quoteCell(text)} is not a number of uses from 1 to 999.`,
      );
    }
    return parseInt(text, 10);
  }

  /** The index of a cell that an unquoted delimiter cut from the one before it, or -1. */
  findExtraCell({ cells, cellCount }, isParkName) {
    if (cellCount === undefined) {
      return -1;
    }
    const isTooWide = cellCount > this.maxCellCount;
    const isCutAfter = ({ index, role }) => {
      const nextCell = cells[index + 1] ?? '';
      const nextRole = this.columns[index + 1]?.role;
      if (role === 'park') {
        return isTooWide && nextRole !== 'park' && isParkName(nextCell);
      }
      // In a row of the usual width, the digits must also be implausible as a cell of their own.
      const isSuspect =
        isTooWide ||
        /^0\d\d/.test(nextCell) ||
        (/^\$\d$/.test(cells[index]) && /^\d{3}/.test(nextCell)) ||
        (nextRole === 'note' && nextCell.length > 2);
      return (
        AMOUNT_ROLES.includes(role) &&
        isSuspect &&
        CUT_AMOUNT_PATTERN.test(`${cells[index]},${nextCell}`)
      );
    };
    const cutColumn = this.columns.find(isCutAfter);
    return cutColumn
      ? cutColumn.index + 1
      : cells.findIndex((cell, index) => cell && index >= this.headerCount);
  }

  assertNoExtraCell(row, isParkName) {
    const index = this.findExtraCell(row, isParkName);
    if (index >= 0) {
      throw new RuleError(
        `${quoteCell(row.cells[index])} is an extra cell. Put quotation marks around a value that has a comma in it.`,
      );
    }
  }

  /** The sum of the row's amounts of this role, or null where all are blank. */
  readAmount({ cells }, role, changes) {
    const columns = this.listColumns(role).filter(
      ({ index }) => !isBlankCell(cells[index] ?? ''),
    );
    const readCents = ({ index, header, decimalMark }) => {
      const text = cells[index];
      const { cents, error, isRounded } = parseAmountCell(text, decimalMark);
      if (error) {
        throw new RuleError(
          `${header || 'The amount'} ${quoteCell(text)}: ${error}`,
        );
      }
      if (isRounded) {
        changes.push({ kind: 'roundedAmount', text, cents });
      }
      return cents;
    };
    return columns.length > 0 ? sumBy(columns, readCents) : null;
  }

  /** The parking column holds yes, no or the fee. `isUsed` is null where it is blank. */
  readParking(row, changes) {
    const text = this.readText(row, 'parking');
    if (isBlankCell(text)) {
      return { isUsed: null, feeCents: null };
    }
    if (YES_PATTERN.test(text) || NO_PATTERN.test(text)) {
      return { isUsed: YES_PATTERN.test(text), feeCents: null };
    }
    if (
      parseAmountCell(text, this.listColumns('parking')[0].decimalMark).error
    ) {
      changes.push({ kind: 'unknownParking', text });
      return { isUsed: false, feeCents: null };
    }
    const feeCents = this.readAmount(row, 'parking', changes);
    return { isUsed: feeCents > 0, feeCents };
  }

  readNote(row, changes) {
    const note = this.readText(row, 'note', '\n');
    if (note.length <= MAX_NOTE_LENGTH) {
      return note;
    }
    changes.push({ kind: 'shortenedNote' });
    // Half of a surrogate pair is not valid text.
    return `${note.slice(0, MAX_NOTE_LENGTH - 1).replace(/[\ud800-\udbff]$/, '')}…`;
  }

  /** @returns {RowValues} Throws RuleError for an amount that cannot be read. */
  readValues(row) {
    const changes = row.hasStrayQuote ? [{ kind: 'strayQuote' }] : [];
    const parking = this.readParking(row, changes);
    const parkingSavingCents = this.readAmount(row, 'parkingSaving', changes);
    return {
      savingCents: this.readAmount(row, 'saving', changes),
      ticketCents: this.readAmount(row, 'ticket', changes),
      otherCents: this.readAmount(row, 'otherSaving', changes),
      totalCents: this.readAmount(row, 'total', changes),
      billCents: this.readAmount(row, 'bill', changes),
      parkingFeeCents: parking.feeCents,
      parkingSavingCents,
      parkingUsed: parking.isUsed ?? parkingSavingCents > 0,
      note: this.readNote(row, changes),
      changes,
    };
  }
}
