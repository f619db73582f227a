import * as v from 'valibot';
import { memoizeByKey } from '../../utils/collections';

const createFieldParser = schema => {
  if (schema.type !== 'array') {
    return memoizeByKey(value => v.safeParse(schema, value));
  }
  // Equal lists are distinct objects, so their key is their JSON.
  const parseListJson = memoizeByKey(json =>
    v.safeParse(schema, JSON.parse(json)),
  );
  return list => parseListJson(JSON.stringify(list ?? null));
};

/**
 * Returns a function from an input to the output of the object `schema`, or null where it is
 * invalid. Records repeat most of their values, so each distinct one is checked only once.
 */
export const createRecordParser = schema => {
  const fields = Object.keys(schema.entries).map(name => ({
    name,
    parseField: createFieldParser(schema.entries[name]),
  }));
  return input => {
    const record = {};
    for (const { name, parseField } of fields) {
      const { success, output } = parseField(input?.[name]);
      if (!success) {
        return null;
      }
      if (output !== undefined) {
        record[name] = output;
      }
    }
    return record;
  };
};
