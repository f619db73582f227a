// Reads one row of a table as visits or a perk use. It changes no ledger.
import { isValidDate } from '../../functions/contract/calendarDates';
import {
  applyDateOrder,
  parseDateCell,
} from '../../functions/contract/dateParser';
import { memoizeByKey, sortBy } from '../../utils/collections';
import { formatDate, formatShortDate } from '../../utils/dateFormats';
import { getLockReason } from '../passes/subscriptionService';
import { RuleError } from '../records/ruleError';
import { isWithinTerm } from '../records/termRuleService';
import { isBlankCell } from './amountCellService';
import { CellReader, quoteCell } from './cellService';
import { isHistoryExport } from './exportService';
import { createNameQuestions } from './nameQuestionService';
import { PassMatcher } from './passMatchingService';
import { createPerkMatcher } from './perkMatchingService';
import { createPlaceMatcher } from './placeMatchingService';
import { VisitRowReader } from './visitRowService';

/**
 * @typedef {object} RowDraft What one row would add.
 * @property {number} line
 * @property {object[]} visits One a person, each in a group of its own.
 * @property {object} [perkUse] { pass, date, perk, title, quantity, billCents, typedSavingCents, note,
 * isPartOfVisit }. `perk` is undefined for one of the user's own, which the pass may not have yet.
 * @property {object[]} changes As in RowValues.
 */

const describeUnmatchedName = name => `${quoteCell(name)} isn’t matched.`;

/** The dates with the day and month of `placeholderDate` within `terms`, without future ones if any is past. */
const listFittingDates = (placeholderDate, terms, today) => {
  const dates = [];
  for (let year = 2000; year <= Number(today.slice(0, 4)) + 1; year += 1) {
    const date = year + placeholderDate.slice(4);
    if (terms.some(term => isWithinTerm(term, date)) && isValidDate(date)) {
      dates.push(date);
    }
  }
  return dates[0] <= today ? dates.filter(date => date <= today) : dates;
};

export class RowReader {
  /** The years between which some date without one could not be decided. */
  possibleYears = new Set();

  ownersByKey = new Map();
  parseDateText = memoizeByKey(parseDateCell);

  /** `choices` are ImportChoices with their defaults filled in. */
  constructor(context, table, choices) {
    const isExport = isHistoryExport(table.headers);
    this.context = context;
    this.isExport = isExport;
    this.year = choices.year;
    this.cellReader = new CellReader(table);
    this.nameQuestions = createNameQuestions(choices.nameAnswers);
    this.placeMatcher = createPlaceMatcher(
      context,
      this.nameQuestions,
      isExport,
    );
    this.perkMatcher = createPerkMatcher(context, this.nameQuestions, isExport);
    this.passMatcher = new PassMatcher(
      context,
      this.nameQuestions,
      choices.holderIds,
    );
    this.visitReader = new VisitRowReader(context, { ...choices, isExport });
    this.matchOwner = memoizeByKey(owner => this.passMatcher.matchOwner(owner));
  }

  /** Returns one object for each distinct person, pass and tier. Call it for every row before readRow. */
  registerOwner(row) {
    const [holder, pass, tier] = ['holder', 'pass', 'tier'].map(role =>
      this.cellReader.readText(row, role),
    );
    const key = `${holder}\0${pass}\0${tier}`;
    if (!this.ownersByKey.has(key)) {
      this.ownersByKey.set(key, { holder, pass, tier });
      this.passMatcher.addOwner({ holder, pass, tier });
    }
    return this.ownersByKey.get(key);
  }

  /** @returns {DateCell} */
  readDateCell(row) {
    return this.parseDateText(this.cellReader.readText(row, 'date', ' '));
  }

  addYear(placeholderDate, party) {
    const dates = listFittingDates(
      placeholderDate,
      party.members.flatMap(({ terms }) => terms),
      this.context.today,
    );
    if (dates.length === 0) {
      throw new RuleError(
        `${formatShortDate(placeholderDate)} is outside the pass’s dates.`,
      );
    }
    if (dates.length === 1) {
      return dates[0];
    }
    dates.forEach(date => this.possibleYears.add(date.slice(0, 4)));
    const chosenDate = dates.find(date => date.slice(0, 4) === this.year);
    if (!chosenDate) {
      throw new RuleError('The date fits more than one year. Choose the year.');
    }
    return chosenDate;
  }

  /** Returns the row's `date`, and its `party` with only the terms that hold that date. */
  readDay(row, party, dateOrder) {
    const cell = this.readDateCell(row);
    const result = applyDateOrder(cell, dateOrder);
    if (result.error) {
      throw new RuleError(result.error);
    }
    if (party.members.length === 0) {
      const [name] = party.unknownNames;
      throw new RuleError(
        name ? describeUnmatchedName(name) : 'Choose whose visits these are.',
      );
    }
    const date = cell.hasYear ? result.date : this.addYear(result.date, party);
    const members = party.members.map(({ holderId, terms }) => ({
      holderId,
      terms: terms.filter(term => isWithinTerm(term, date)),
    }));
    if (members.every(({ terms }) => terms.length === 0)) {
      throw new RuleError(`${formatDate(date)} is outside the pass’s dates.`);
    }
    return { date, party: { ...party, members } };
  }

  readVisits(row, day, values) {
    const {
      places,
      unknownName,
      changes: cellChanges,
    } = this.placeMatcher.matchCell(this.cellReader.readText(row, 'park'));
    if (unknownName) {
      throw new RuleError(describeUnmatchedName(unknownName));
    }
    // A visit that was logged without the tier's catalog record has no park.
    if (places.length === 0 && !this.isExport) {
      throw new RuleError('The park is missing.');
    }
    const { visits, changes } = this.visitReader.readVisits(
      { ...day, places, tierName: this.cellReader.readText(row, 'tier') },
      values,
    );
    return { visits, changes: [...cellChanges, ...changes] };
  }

  /** The terms that can take the row's perk use, those that cover its park first. */
  listPerkTerms(row, { date, party }) {
    const terms = party.members.flatMap(member => member.terms);
    const places = this.placeMatcher.listKnownPlaces(
      this.cellReader.readText(row, 'park'),
    );
    return sortBy(
      terms.filter(term =>
        places.every(place => place.resortId === term.resortId),
      ),
      term => !this.visitReader.coversPlaces(term, { date, places }),
    );
  }

  /** A perk is used once, by the first of the row's people who has it. */
  readPerkUse(row, day, values) {
    const { date } = day;
    const terms = this.listPerkTerms(row, day);
    const text = this.cellReader.readText(row, 'perk');
    const match = this.cellReader.isYes(row, 'ownPerk')
      ? { title: text, isOwn: true }
      : this.perkMatcher.matchCell(text, terms, date);
    if (!match) {
      throw new RuleError(describeUnmatchedName(text));
    }
    const findPerk = term =>
      match.isOwn
        ? undefined
        : this.perkMatcher.findPerk(term, date, match.title);
    const pass = terms.find(term => match.isOwn || findPerk(term));
    const reason = pass
      ? getLockReason(this.context, pass)
      : `No pass has ${quoteCell(match.title)} on that date.`;
    if (reason) {
      throw new RuleError(reason);
    }
    return {
      pass,
      date,
      perk: findPerk(pass),
      title: match.title,
      quantity: this.cellReader.readQuantity(row),
      billCents: values.billCents,
      typedSavingCents:
        values.savingCents ??
        values.otherCents ??
        values.totalCents ??
        values.ticketCents,
      note: values.note,
      isPartOfVisit: this.cellReader.isYes(row, 'partOfVisit'),
    };
  }

  hasPerk(row) {
    return (
      !isBlankCell(this.cellReader.readText(row, 'perk')) ||
      this.cellReader.isYes(row, 'ownPerk')
    );
  }

  readActivities(row, day, values) {
    if (!this.hasPerk(row)) {
      return this.readVisits(row, day, values);
    }
    const hasPark = !isBlankCell(this.cellReader.readText(row, 'park'));
    if (!hasPark || !values.ticketCents) {
      return {
        visits: [],
        perkUse: this.readPerkUse(row, day, values),
        changes: hasPark ? [{ kind: 'perkOnly' }] : [],
      };
    }
    // With a ticket price the row is a visit too, and its other saving is the perk's.
    const { visits, changes } = this.readVisits(row, day, values);
    return {
      changes,
      visits: visits.map(visit => ({ ...visit, extraSavingCents: 0 })),
      perkUse: {
        ...this.readPerkUse(row, day, values),
        typedSavingCents: visits[0].extraSavingCents || null,
      },
    };
  }

  /** Returns a RowDraft, or throws RuleError with the reason that the row is left out. */
  readRow(row, dateOrder) {
    this.cellReader.assertNoExtraCell(row, this.placeMatcher.isPlaceName);
    const party = this.matchOwner(this.registerOwner(row));
    const day = this.readDay(row, party, dateOrder);
    const values = this.cellReader.readValues(row);
    const { visits, perkUse, changes } = this.readActivities(row, day, values);
    const nameChanges = party.unknownNames.map(name => ({
      kind: 'unknownHolder',
      name,
    }));
    return {
      line: row.line,
      visits,
      perkUse,
      changes: [...values.changes, ...changes, ...nameChanges],
    };
  }
}
