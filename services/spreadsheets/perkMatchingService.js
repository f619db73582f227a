// Matches the text of a perk cell to a pass's perk. Tiers have different perks under one title.
import { listUnique, memoizeByKey } from '../../utils/collections';
import { toNameKey } from '../../utils/text';
import { listTierPerks } from '../catalog/catalogService';
import { listHeldTierIds } from '../passes/termService';
import { getPerkTitle, listOfferedPerks } from '../perks/perkService';
import { listPasses } from '../records/ledgerService';
import { UNLISTED_ID } from './placeMatchingService';

const MIN_PARTIAL_TITLE_LENGTH = 5;

/** The answer that adds an unknown perk as the user's own. No title starts with a space. */
export const OWN_PERK_ANSWER = ' own perk';

export const listHeldPerkTitles = ({ catalog, ledgers }) =>
  listUnique(
    listPasses(ledgers)
      .flatMap(pass => [
        ...listHeldTierIds(pass).flatMap(tierId =>
          listTierPerks(catalog, tierId),
        ),
        ...pass.ownPerks,
      ])
      .map(perk => perk.title),
  );

/** An export (`isExport`) can name a perk that its pass no longer has. */
export const createPerkMatcher = (context, { askName }, isExport) => {
  const { catalog } = context;
  const getKey = memoizeByKey(toNameKey);
  const heldTitles = listHeldPerkTitles(context);
  // A new perk takes its first spelling.
  const ownTitles = new Map();
  const unlistedPerk = {
    id: UNLISTED_ID,
    title: getPerkTitle(catalog, { ownPerks: [] }, UNLISTED_ID),
    defaultSavingCents: 0,
  };
  const formerPerks = isExport
    ? [...Object.values(catalog.perks), unlistedPerk]
    : [];

  const findByTitle = (perks, title) =>
    perks.find(perk => perk.title === title) ??
    perks.find(perk => getKey(perk.title) === getKey(title));

  const isKnownTitle = memoizeByKey(
    text =>
      heldTitles.some(title => getKey(title) === getKey(text)) ||
      Boolean(findByTitle(formerPerks, text)),
  );

  const findFullTitle = (text, terms, date) => {
    const key = getKey(text);
    const titles = listUnique(
      terms
        .flatMap(term => listOfferedPerks(catalog, term, date))
        .map(perk => perk.title),
    ).filter(title => getKey(title).includes(key));
    return !isExport &&
      key.length >= MIN_PARTIAL_TITLE_LENGTH &&
      titles.length === 1
      ? titles[0]
      : null;
  };

  return {
    /** Returns { title, isOwn }, or null while the text needs an answer. `terms` can take the row. */
    matchCell: (text, terms, date) => {
      if (isKnownTitle(text)) {
        return { title: text, isOwn: false };
      }
      const title =
        findFullTitle(text, terms, date) ??
        askName('perk', text, isExport ? OWN_PERK_ANSWER : '');
      if (title === OWN_PERK_ANSWER) {
        if (!ownTitles.has(getKey(text))) {
          ownTitles.set(getKey(text), text);
        }
        return { title: ownTitles.get(getKey(text)), isOwn: true };
      }
      return title ? { title, isOwn: false } : null;
    },

    findPerk: (pass, date, title) =>
      findByTitle(listOfferedPerks(catalog, pass, date), title) ??
      findByTitle(
        formerPerks.filter(perk => perk.resortId === pass.resortId),
        title,
      ) ??
      findByTitle(formerPerks, title),
  };
};
