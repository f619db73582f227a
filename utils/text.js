import { groupDigits } from './money';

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
