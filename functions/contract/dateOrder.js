import { getRequiredOrder } from './dateParser.js';

const DOTTED_DATE_PATTERN = /\d\. ?\d/;
const MAJORITY_RATIO = 3;

const getOppositeOrder = order =>
  order === 'dayFirst' ? 'monthFirst' : 'dayFirst';

const isClearMajority = (count, otherCount) =>
  otherCount <= 1 || count >= MAJORITY_RATIO * otherCount;

/** One date in the unusual order may be a typo, so it takes two to overrule the usual one. */
const decideOrder = (datesByOrder, usualOrder) => {
  const unusualOrder = getOppositeOrder(usualOrder);
  const usualCount = datesByOrder[usualOrder].size;
  const unusualCount = datesByOrder[unusualOrder].size;
  if (unusualCount === 0) {
    return usualOrder;
  }
  if (unusualCount >= 2 && isClearMajority(unusualCount, usualCount)) {
    return unusualOrder;
  }
  return usualCount >= 1 && isClearMajority(usualCount, unusualCount)
    ? usualOrder
    : null;
};

// For each order, a Map from each date that requires it to a row that has it.
const createDateIndex = () => ({ monthFirst: new Map(), dayFirst: new Map() });

/**
 * @typedef {object} DateFormat The order of day and month in one file.
 * @property {'monthFirst' | 'dayFirst' | null} order null where the user must be asked.
 * @property {DateCell} example A cell that the order affects, valid in both orders if any is.
 * @property {?{ line: number, text: string, order: string }} outlier The row that raises the question.
 */

/** Collects a file's date cells, and decides once whether the day or the month comes first. */
export class DateOrderSurvey {
  example = null;
  acceptedDates = createDateIndex();
  allDates = createDateIndex();

  /** `isRowAccepted(order)` tells whether the cell's row can be imported in that order. */
  addCell(line, cell, isRowAccepted) {
    if (cell.monthFirst === cell.dayFirst) {
      return;
    }
    const order = getRequiredOrder(cell);
    if (!this.example || (!order && getRequiredOrder(this.example))) {
      this.example = cell;
    }
    if (!order || this.acceptedDates[order].has(cell[order])) {
      return;
    }
    const row = { line, text: cell.text, order };
    this.allDates[order].set(cell[order], row);
    if (isRowAccepted(order)) {
      this.acceptedDates[order].set(cell[order], row);
    }
  }

  /** @returns {?DateFormat} null where the order affects no cell. */
  getResult() {
    const { example, acceptedDates, allDates } = this;
    if (!example) {
      return null;
    }
    // Dots are the custom of countries that put the day first.
    const usualOrder = DOTTED_DATE_PATTERN.test(example.text)
      ? 'dayFirst'
      : 'monthFirst';
    const order = decideOrder(acceptedDates, usualOrder);
    // Refused rows never decide, but several that contradict the rest are worth a question.
    const orderOfAllRows = decideOrder(allDates, usualOrder) ?? order;
    if (order && order === orderOfAllRows) {
      return { order, example, outlier: null };
    }
    const [outlier] = order
      ? allDates[orderOfAllRows].values()
      : acceptedDates[getOppositeOrder(usualOrder)].values();
    return { order: null, example, outlier };
  }
}
