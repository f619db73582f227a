// Converts between a form's `values`, as typed, and its `content`, as stored.
import { FIELD_KINDS } from './fieldKinds';

export const areEqual = (first, second) =>
  JSON.stringify(first) === JSON.stringify(second);

/** Whether `value` has parts that are edited separately, such as a week's days. */
export const hasParts = value => typeof value === 'object' && value !== null;

export const isFieldShown = ({ shownWhen }, values) =>
  !shownWhen || values[shownWhen.name] === shownWhen.value;

export const toFormValues = (fields, content) =>
  Object.fromEntries(
    fields.map(field => [
      field.name,
      FIELD_KINDS[field.kind].toInput(
        content[field.name] ?? field.defaultValue,
        field,
      ),
    ]),
  );

/** Returns { content, inputErrors }, the errors by dot path. A hidden field is undefined. */
export const readFormValues = (fields, values) => {
  const inputErrors = {};
  const entries = fields.map(field => {
    const { name, kind } = field;
    const reportError = (message, ...subPath) => {
      inputErrors[[name, ...subPath].join('.')] = message;
    };
    return [
      name,
      isFieldShown(field, values)
        ? FIELD_KINDS[kind].fromInput(values[name], reportError)
        : undefined,
    ];
  });
  return { content: Object.fromEntries(entries), inputErrors };
};

/** `path` is a field's name, then the keys of its parts. */
export const getAtPath = (object, path) =>
  path.reduce((value, key) => value?.[key], object);

/** Returns a copy of `object` with `value` at `path`. */
export const setAtPath = (object, [key, ...subPath], value) => {
  const part =
    subPath.length > 0 ? setAtPath(object[key], subPath, value) : value;
  return Array.isArray(object)
    ? object.with(key, part)
    : { ...object, [key]: part };
};
