// Matches the names in a spreadsheet to parks and passes.
import { normalizeName } from '../../functions/contract/csvTable';
import { listUnique, memoizeByKey } from '../../utils/collections';
import { formatDate } from '../../utils/dateFormats';
import { listWritablePasses } from '../passes/subscriptionService';
import { getFirstTerm } from '../passes/termService';
import { getPassName, listPasses } from '../records/ledgerService';
import { RuleError } from '../records/ruleError';
import { isWithinTerm } from '../records/termRuleService';
import { quoteCell } from './spreadsheetService';

const MIN_PARTIAL_NAME_LENGTH = 5;
const PARENTHESIZED_REMARK = /\([^()]*\)/g;
const PARK_SEPARATOR = /[,;+/&|>→\n]|\b(?:and|then)\b/i;

/** Returns a function from a cell to one list of possible parks for each name in it. */
export const createParkMatcher = catalog => {
  const parks = Object.values(catalog.parks);
  const findParks = memoizeByKey(text => {
    const name = normalizeName(text);
    const exactMatches = parks.filter(park =>
      [park.name, ...park.aliases].map(normalizeName).includes(name),
    );
    return exactMatches.length > 0 || name.length < MIN_PARTIAL_NAME_LENGTH
      ? exactMatches
      : parks.filter(park => normalizeName(park.name).includes(name));
  });

  return memoizeByKey(cell => {
    const text =
      findParks(cell).length > 0
        ? cell
        : cell.replace(PARENTHESIZED_REMARK, '');
    const names =
      findParks(text).length > 0
        ? [text]
        : text.split(PARK_SEPARATOR).filter(normalizeName);
    const unknownName = names.find(name => findParks(name).length === 0);
    if (names.length === 0) {
      throw new RuleError('The park is missing.');
    }
    if (unknownName) {
      throw new RuleError(
        `No park is called ${quoteCell(unknownName.trim())}.`,
      );
    }
    return listUnique(names).map(findParks);
  });
};

const filterByName = (passes, name) => {
  const exactMatches = passes.filter(pass => getPassName(pass) === name);
  return exactMatches.length > 0
    ? exactMatches
    : passes.filter(pass =>
        [getPassName(pass), pass.tierName]
          .map(normalizeName)
          .includes(normalizeName(name)),
      );
};

/**
 * Returns a function from a row to the terms that hold its date, best first: the
 * terms of `preferredPassId`, then writable passes, oldest first.
 */
export const createPassMatcher = (context, preferredPassId) => {
  const { ledgers } = context;
  const passes = listPasses(ledgers);
  const rankedPasses = listUnique([
    ...passes.filter(
      pass => getFirstTerm(ledgers, pass).id === preferredPassId,
    ),
    ...listWritablePasses(context),
    ...passes,
  ]);
  // A daytime visit must not land on an event pass unless the row or the user chose it.
  const defaultPasses = rankedPasses.filter(
    pass => pass.kind === 'annual' || pass.id === preferredPassId,
  );
  const listNamedPasses = memoizeByKey(name =>
    name ? filterByName(rankedPasses, name) : defaultPasses,
  );

  return (texts, date) => {
    const namedPasses = listNamedPasses(texts.pass);
    if (texts.pass && namedPasses.length === 0) {
      throw new RuleError(
        `None of your passes is called ${quoteCell(texts.pass)}.`,
      );
    }
    const terms = namedPasses.filter(pass => isWithinTerm(pass, date));
    if (terms.length === 0) {
      throw new RuleError(
        `${formatDate(date)} is outside the dates of ${texts.pass ? quoteCell(texts.pass) : 'your passes'}.`,
      );
    }
    const sameTierTerms = terms.filter(pass => pass.tierName === texts.tier);
    return sameTierTerms.length > 0 ? sameTierTerms : terms;
  };
};
