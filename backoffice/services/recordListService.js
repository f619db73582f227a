import { compareDates } from '../../functions/contract/calendarDates';
import { normalizeName } from '../../functions/contract/csvTable';
import { getResortId, isRetired } from '../../functions/contract/editingRules';
import { listUnique, memoizeByKey } from '../../utils/collections';
import { formatLongDate } from '../../utils/dateFormats';
import { joinDetails } from '../../utils/text';
import { getBlockoutCalendar } from './blockoutService';
import { parseDateQuery } from './dateQueryService';
import { getRecordName, RECORD_LABELS } from './recordLabels';

/** A resort that the editor's key owns but that has not been added yet. */
export const findUnusedResortId = ({ editor, index }) =>
  editor.resortIds.find(id => !index.resorts.has(id));

export const canAddRecord = (workspace, type) =>
  type === 'resorts'
    ? Boolean(findUnusedResortId(workspace))
    : type !== 'blockoutCalendars';

export const hasSpecialHours = ({ closed, open, close }) =>
  Boolean(closed || open || close);

/** Every tier has a blockout calendar, stored or not. A park day with its usual hours is left out. */
export const listRecords = (index, type) => {
  if (type === 'blockoutCalendars') {
    return [...index.tiers.values()].map(({ id }) =>
      getBlockoutCalendar(index, id),
    );
  }
  const records = [...index[type].values()];
  return type === 'hoursExceptions' ? records.filter(hasSpecialHours) : records;
};

const splitWords = text => text.split(/[\s-]+/);

const listOtherNames = (index, type, record) =>
  type === 'hoursExceptions'
    ? [formatLongDate(record.date), ...index.parks.get(record.parkId).aliases]
    : (record.aliases ?? []);

// Upcoming rows run forwards in time, and past rows backwards.
const compareRows = (first, second) =>
  first.isRetired - second.isRetired ||
  first.isPast - second.isPast ||
  compareDates(first.lastDate, second.lastDate) * (first.isPast ? -1 : 1);

export const listRows = (workspace, type) => {
  const { index, today } = workspace;
  const { describe, getLastDate } = RECORD_LABELS[type];
  const showsResort = type !== 'resorts' && index.resorts.size > 1;
  // Years of park days share a few hundred words.
  const normalizeWord = memoizeByKey(normalizeName);
  const buildRow = record => {
    const resortId = getResortId(index, type, record);
    const name = getRecordName(index, type, record);
    const detail = joinDetails([
      showsResort && index.resorts.get(resortId).name,
      describe(record, workspace),
    ]);
    const lastDate = getLastDate?.(record, index) ?? today;
    return {
      record,
      name,
      detail,
      lastDate,
      isPast: lastDate < today,
      isRetired: isRetired(index, type, record),
      searchWords: splitWords(
        [name, detail, ...listOtherNames(index, type, record)].join(' '),
      ).map(normalizeWord),
    };
  };
  return listRecords(index, type).map(buildRow).sort(compareRows);
};

/** Keeps the rows in which each word of `query` starts a word. Names that contain all of `query` come first. */
export const searchRows = (rows, query) => {
  const queryWords = splitWords(query).map(normalizeName);
  const matches = rows.filter(({ searchWords }) =>
    queryWords.every(queryWord =>
      searchWords.some(word => word.startsWith(queryWord)),
    ),
  );
  const isNameMatch = ({ name }) =>
    normalizeName(name).includes(queryWords.join(''));
  return listUnique([...matches.filter(isNameMatch), ...matches]);
};

/** As searchRows, where a date in `query` must be the row's own. */
export const searchParkDayRows = (rows, query) => {
  const { matchesDate, otherText } = parseDateQuery(query);
  return searchRows(
    rows.filter(({ record }) => matchesDate(record.date)),
    otherText,
  );
};
