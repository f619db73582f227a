// Matches the text of a person cell to the people on this phone.
import { memoizeByKey } from '../../utils/collections';
import { toNameKey } from '../../utils/text';
import { findHolderByName } from '../passes/holderService';
import { listPasses } from '../records/ledgerService';

// These match name keys.
const EVERYONE_PATTERN =
  /^(every(one|body)|all(ofus|\d)?|us|(the)?(whole)?family)$/;
const PAIR_PATTERN = /^both(ofus)?$/;
const SELF_PATTERN = /^(me|i|myself|self|justme|solo)$/;
const NAME_SEPARATOR = /[,;+/&|\n]|\b(?:and|with)\b/i;

export const createHolderMatcher = ({ holders, ledgers }) => {
  const isEveryone = name => {
    const key = toNameKey(name);
    return (
      !findHolderByName(holders, name) &&
      (EVERYONE_PATTERN.test(key) ||
        (holders.length <= 2 && PAIR_PATTERN.test(key)))
    );
  };

  /** The ids of the people whom one name means. It is empty for an unknown name. */
  const findHolderIds = memoizeByKey(name => {
    const key = toNameKey(name);
    if (isEveryone(name)) {
      return holders.map(holder => holder.id);
    }
    const holderId =
      findHolderByName(holders, name)?.id ??
      listPasses(ledgers).find(pass => toNameKey(pass.nickname) === key)
        ?.holderId ??
      (SELF_PATTERN.test(key) ? holders[0].id : null);
    return holderId ? [holderId] : [];
  });

  const splitNames = text =>
    text && findHolderIds(text).length > 0
      ? [text]
      : text
          .split(NAME_SEPARATOR)
          .map(name => name.trim())
          .filter(Boolean);

  return { isEveryone, findHolderIds, splitNames };
};
