import { normalizeName } from '../functions/contract/csvTable';
import { groupDigits } from './money';

// Leaves room for the number in a name of 40 characters.
const MAX_NUMBERED_NAME_LENGTH = 36;

/** "1 visit", "1,200 visits" */
export const formatCount = (count, singular, plural = `${singular}s`) =>
  `${groupDigits(count)} ${count === 1 ? singular : plural}`;

/** "A, B and C" */
export const formatList = items =>
  items.length < 2
    ? items.join('')
    : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;

/** Joins the parts that are present with a middle dot. */
export const joinDetails = parts => parts.filter(Boolean).join(' · ');

/** Lower case, without accents, spaces or ASCII punctuation. A name of punctuation alone stays as it is. */
export const toNameKey = name => normalizeName(name) || name.trim();

/** `name`, with the lowest number after it that makes it differ from all of `usedNames`. */
export const makeNameDistinct = (name, usedNames) => {
  const usedKeys = usedNames.map(toNameKey);
  let distinctName = name;
  for (
    let number = 2;
    usedKeys.includes(toNameKey(distinctName));
    number += 1
  ) {
    distinctName = `${name.slice(0, MAX_NUMBERED_NAME_LENGTH)} ${number}`;
  }
  return distinctName;
};
