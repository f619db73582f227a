// Matches the text of a park cell to parks, or to the nights of an event pass.
import { normalizeName } from '../../functions/contract/csvTable';
import { groupBy, listUnique, memoizeByKey } from '../../utils/collections';
import { getEventName, getParkName } from '../catalog/catalogService';
import { listPasses } from '../records/ledgerService';
import { isBlankCell } from './amountCellService';

const MIN_PARTIAL_NAME_LENGTH = 5;
const MAX_CELL_LENGTH = 1000;
const FILLER_WORDS = [
  'the',
  'at',
  'in',
  'park',
  'theme',
  'resort',
  'am',
  'pm',
  'morning',
  'afternoon',
  'evening',
];
const REMARK_PATTERN = /\([^()]*\)/g;
// Tried in order, because a park's own name can hold a later one.
const SEPARATORS = [
  /\+/,
  /[,;/&|>→\n]|\s[-–—]\s|\b(?:and|then|to|hop|hopped)\b/i,
];

/** The id for an exported park or perk that the catalog does not have. */
export const UNLISTED_ID = 'unlisted';

/**
 * @typedef {object} Place A catalog park, or the event nights of one resort.
 * @property {string} id
 * @property {string} resortId
 * @property {string} name
 * @property {string[]} aliases
 * @property {boolean} [isEvent]
 */

const removeYear = name => name.replace(/\s*\b20\d\d\b/, '');

const getInitials = name => name.match(/\b\w/g)?.join('') ?? '';

// One place serves every season, because a row's date picks the pass.
const listEventPlaces = ({ catalog, ledgers }) =>
  [
    ...groupBy(
      listPasses(ledgers).filter(pass => pass.kind === 'event'),
      pass => pass.resortId,
    ),
  ].map(([resortId, passes]) => {
    const names = listUnique(
      passes.map(pass => removeYear(getEventName(catalog, pass.eventId))),
    );
    return {
      id: `event ${resortId}`,
      resortId,
      isEvent: true,
      name: names.join(' or '),
      aliases: [
        ...names,
        ...names.map(getInitials),
        ...passes.map(pass => removeYear(pass.tierName)),
      ],
    };
  });

/** @returns {Place[]} those at the resorts of the user's passes, retired parks included. */
export const listHeldPlaces = context => {
  const resortIds = new Set(
    listPasses(context.ledgers).map(pass => pass.resortId),
  );
  return [
    ...Object.values(context.catalog.parks).filter(park =>
      resortIds.has(park.resortId),
    ),
    ...listEventPlaces(context),
  ];
};

const splitWords = text =>
  removeYear(text)
    .replace(/['’]s\b/gi, '')
    .split(/\s+/)
    .map(normalizeName);

const getOnlyItem = items => (items.length === 1 ? items[0] : undefined);

/** Returns a function from a text to the one place with that name or alias, or undefined. */
const createExactFinder = places => {
  const keyLists = places.map(place =>
    [place.name, ...place.aliases].map(normalizeName),
  );
  return text => {
    const key = normalizeName(text);
    return getOnlyItem(
      places.filter((_place, index) => key && keyLists[index].includes(key)),
    );
  };
};

/** As createExactFinder, but for part of a name, or a name with filler words or its resort's. */
const createLooseFinder = (catalog, places) => {
  const testsByPlace = new Map(
    places.map(place => {
      const resortName = catalog.resorts[place.resortId]?.name ?? '';
      const ignoredWords = new Set([
        ...FILLER_WORDS,
        ...splitWords(resortName),
        getInitials(resortName).toLowerCase(),
      ]);
      // "Disney’s Magic Kingdom Park" and "The Magic Kingdom" have the same key.
      const getKey = words =>
        words.filter(word => !ignoredWords.has(word)).join('');
      const keys = [place.name, ...place.aliases].map(name =>
        getKey(splitWords(name)),
      );
      const isMatch = words => {
        const key = getKey(words);
        return (
          key &&
          (keys.includes(key) ||
            (key.length >= MIN_PARTIAL_NAME_LENGTH && keys[0].includes(key)))
        );
      };
      return [place, isMatch];
    }),
  );
  return text => {
    const words = splitWords(text);
    return getOnlyItem(places.filter(place => testsByPlace.get(place)(words)));
  };
};

/** What a cell says that will not be imported, as the `changes` of RowValues. */
const listCellChanges = (text, places) =>
  [
    text.match(REMARK_PATTERN) && { kind: 'ignoredRemark' },
    places.length > 1 &&
      places.some(place => place.isEvent) && { kind: 'nightOnly' },
  ].filter(Boolean);

/**
 * `matchCell(text)` returns a cell's `places` and `changes`, and the `unknownName` that still needs an answer, if any.
 * In an export (`isExport`), a park that the catalog lacks comes in as an unlisted one.
 */
export const createPlaceMatcher = (context, { askName }, isExport) => {
  const unlistedPark = {
    id: UNLISTED_ID,
    name: getParkName(context.catalog, UNLISTED_ID),
    aliases: [],
  };
  const places = [
    ...Object.values(context.catalog.parks),
    ...listEventPlaces(context),
    ...(isExport ? [unlistedPark] : []),
  ];
  const findExactPlace = createExactFinder(places);
  const findLoosePlace = createLooseFinder(
    context.catalog,
    listHeldPlaces(context),
  );
  const findPlace = memoizeByKey(
    name => findExactPlace(name) ?? findLoosePlace(name),
  );

  const splitNames = (text, [separator, ...laterSeparators]) => {
    if (findExactPlace(text)) {
      return [text];
    }
    if (!separator) {
      return (
        [[text], text.split(/[-–—]/), text.split(/\s+/)].find(names =>
          names.every(findPlace),
        ) ?? [text]
      );
    }
    const names = text
      .replace(REMARK_PATTERN, '')
      .split(separator)
      .map(piece => piece.trim())
      .filter(piece => normalizeName(piece) && !isBlankCell(piece))
      .flatMap(piece => splitNames(piece, laterSeparators));
    // In "Disney - EPCOT", the first name is the resort's.
    const hasResortPrefix =
      text.includes(' - ') && !names.every(findPlace) && findPlace(text);
    return hasResortPrefix ? [text] : names;
  };

  const splitCell = text =>
    splitNames(text.slice(0, MAX_CELL_LENGTH), SEPARATORS);

  const askPlace = name => {
    const placeId = askName('park', name, isExport ? UNLISTED_ID : '');
    return places.find(place => place.id === placeId);
  };

  return {
    isPlaceName: text => Boolean(text && findPlace(text)),
    listKnownPlaces: memoizeByKey(text =>
      splitCell(text).map(findPlace).filter(Boolean),
    ),
    matchCell: memoizeByKey(text => {
      const names = splitCell(text);
      const matches = names.map(name => findPlace(name) ?? askPlace(name));
      const matchedPlaces = listUnique(matches.filter(Boolean));
      return {
        places: matchedPlaces,
        unknownName: names[matches.indexOf(undefined)],
        changes: listCellChanges(text, matchedPlaces),
      };
    }),
  };
};
