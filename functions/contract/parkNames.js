import { normalizeName } from './csvTable.js';

export const PARK_COLUMN_NAMES = ['park', 'park id', 'park code', 'park name'];

/** Returns the id of the one park with `name` as its id, name or alias, else undefined. */
export const matchParkId = (parks, name) => {
  if (parks.some(({ id }) => id === name)) {
    return name;
  }
  const matches = parks.filter(park =>
    [park.id, park.name, ...park.aliases]
      .map(normalizeName)
      .includes(normalizeName(name)),
  );
  return matches.length === 1 ? matches[0].id : undefined;
};
