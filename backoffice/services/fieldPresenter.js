// Puts the stored values of a form's fields, and changes to them, into words.
import { groupBy, subtractItems } from '../../utils/collections';
import {
  formatDate,
  formatDateList,
  formatHours,
  formatTime,
  WEEKDAY_NAMES,
} from '../../utils/dateFormats';
import { formatMoney } from '../../utils/money';
import { formatList, joinDetails } from '../../utils/text';
import { FIELD_KINDS } from './fieldKinds';
import { areEqual, getAtPath, hasParts } from './formValueService';

const MAX_DATE_RANGE_COUNT = 5;
const HOURS_PART_NAMES = { open: 'opening', close: 'close' };

const findField = (fields, [name]) => fields.find(field => field.name === name);

const describeOption = (index, { source, options }, value) => {
  if (!source) {
    return options.find(option => option.value === value).label;
  }
  const record = index[source].get(value);
  return record?.name ?? record?.title ?? 'one of another resort';
};

const describeValue = (index, field, value) => {
  if (field.kind === 'weeklyHours') {
    if (value === null) {
      return 'closed';
    }
    return hasParts(value) ? formatHours(value) : formatTime(value);
  }
  if (field.kind === 'flag') {
    return value ? 'on' : 'off';
  }
  if (value === undefined) {
    return 'blank';
  }
  switch (field.kind) {
    case 'money':
      return formatMoney(value);
    case 'time':
      return formatTime(value);
    case 'date':
      return formatDate(value);
    case 'text':
    case 'names':
      return `“${value}”`;
    case 'select':
    case 'checkboxes':
    case 'chips':
      return describeOption(index, field, value);
    default:
      return hasParts(value) ? Object.values(value).join(', ') : String(value);
  }
};

/** "Oct 31, 2027", or "Dec 24–31 in 2027 and Jan 1, 2028" */
export const describeDates = dates =>
  formatList(
    [...groupBy([...dates].sort(), date => date.slice(0, 4))].map(
      ([year, yearDates]) =>
        yearDates.length === 1
          ? formatDate(yearDates[0])
          : `${formatDateList(yearDates, MAX_DATE_RANGE_COUNT)} in ${year}`,
    ),
  );

/** "Price", "Monday’s close" or "Crowds by month, March" */
export const describePath = (fields, path) => {
  const { kind, label, partLabels } = findField(fields, path);
  const [, part, hoursPart] = path;
  if (part === undefined) {
    return label;
  }
  return kind === 'weeklyHours'
    ? `${WEEKDAY_NAMES[part]}’s ${HOURS_PART_NAMES[hoursPart] ?? 'hours'}`
    : `${label}, ${partLabels[part]}`;
};

/** What `content` holds at `paths`. With several paths, each value that is set is labeled. */
export const describeContent = (index, fields, content, paths) => {
  const describeAt = path =>
    describeValue(index, findField(fields, path), getAtPath(content, path));
  if (paths.length === 1) {
    return describeAt(paths[0]);
  }
  const descriptions = paths
    .filter(path => getAtPath(content, path))
    .map(path =>
      getAtPath(content, path) === true
        ? describePath(fields, path)
        : `${describePath(fields, path)} ${describeAt(path)}`,
    );
  return joinDetails(descriptions) || 'blank';
};

const listChangedPaths = (before, after, path) => {
  if (hasParts(before) && hasParts(after)) {
    return Object.keys(after).flatMap(key =>
      listChangedPaths(before[key], after[key], [...path, key]),
    );
  }
  return areEqual(before, after) ? [] : [path];
};

const describeSetChanges = (index, field, before = [], after = []) => {
  const describeItems = items =>
    field.kind === 'dates'
      ? describeDates(items)
      : formatList(items.map(item => describeValue(index, field, item)));
  return Object.entries({
    added: subtractItems(after, before),
    removed: subtractItems(before, after),
  })
    .filter(([, items]) => items.length > 0)
    .map(([verb, items]) => `${field.label}: ${verb} ${describeItems(items)}`);
};

const describeValueChange = (index, field, before, after) => {
  const [beforeText, afterText] = [before, after].map(value =>
    describeValue(index, field, value),
  );
  if (before === undefined) {
    return `set to ${afterText}`;
  }
  return after === undefined
    ? `cleared (was ${beforeText})`
    : `from ${beforeText} to ${afterText}`;
};

/** One line for each difference between two results of readFormValues, such as "Price: from $299 to $333". */
export const describeDifferences = (index, fields, before, after) =>
  fields.flatMap(field => {
    const { name, kind, label } = field;
    if (FIELD_KINDS[kind].isSet) {
      return describeSetChanges(index, field, before[name], after[name]);
    }
    if (kind === 'flag') {
      return Boolean(before[name]) === Boolean(after[name])
        ? []
        : `${label}: turned ${describeValue(index, field, after[name])}`;
    }
    return listChangedPaths(before[name], after[name], [name]).map(
      path =>
        `${describePath(fields, path)}: ${describeValueChange(index, field, getAtPath(before, path), getAtPath(after, path))}`,
    );
  });
