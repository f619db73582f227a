// Matches a row's person, pass and tier cells, its "owner", to the passes that can take it.
import { listUnique, memoizeByKey, sortBy } from '../../utils/collections';
import { toNameKey } from '../../utils/text';
import { listWritablePasses } from '../passes/subscriptionService';
import { getFirstTerm, listTerms } from '../passes/termService';
import { getPassName, listPasses } from '../records/ledgerService';
import { createHolderMatcher } from './holderMatchingService';

/**
 * @typedef {object} Party The people of one row.
 * @property {{ holderId: string, terms: object[] }[]} members Each with their possible terms, best first.
 * @property {string[]} unknownNames People or passes that still need an answer.
 * @property {boolean} isNamed False where the row means everyone, or names no one.
 * @property {'annual' | 'event' | undefined} kind The kind of pass, where the row shows it.
 */

/** The person who gets the rows that name no one, until the user chooses. */
export const getDefaultHolderId = context => {
  const [pass] = sortBy(
    listWritablePasses(context),
    ({ kind }) => kind === 'event',
  );
  return pass?.holderId ?? context.holders[0].id;
};

export class PassMatcher {
  /** True once a row has needed `defaultHolderIds`. */
  usesDefaultHolders = false;

  holderKeys = new Set();
  passKeys = new Set();
  // The first terms of the passes that the table's pass names stand for.
  claimedPassIds = new Set();
  hasKnownHolder = false;
  getKey = memoizeByKey(toNameKey);

  constructor(context, { askName }, defaultHolderIds) {
    this.context = context;
    this.askName = askName;
    this.defaultHolderIds = defaultHolderIds;
    this.holderMatcher = createHolderMatcher(context);
    this.passes = listUnique([
      ...listWritablePasses(context),
      ...listPasses(context.ledgers),
    ]);
  }

  filterPasses(getName, name) {
    return name
      ? this.passes.filter(
          pass => this.getKey(getName(pass)) === this.getKey(name),
        )
      : [];
  }

  listFirstTermIds(passes) {
    return listUnique(
      passes.map(pass => getFirstTerm(this.context.ledgers, pass).id),
    );
  }

  /** The passes with this nickname or tier, those with its exact spelling first. */
  findNamedPasses(name) {
    return sortBy(
      listUnique([
        ...this.filterPasses(getPassName, name),
        ...this.filterPasses(pass => pass.tierName, name),
      ]),
      pass => getPassName(pass) !== name,
    );
  }

  /** A pass column often holds people's names. */
  normalizeOwner(owner) {
    const { splitNames, findHolderIds } = this.holderMatcher;
    const namesPeople =
      !owner.holder &&
      this.findNamedPasses(owner.pass).length === 0 &&
      splitNames(owner.pass).some(name => findHolderIds(name).length > 0);
    return namesPeople ? { ...owner, holder: owner.pass, pass: '' } : owner;
  }

  /** Call for each of the table's owners before matchOwner, because a name's default depends on the others. */
  addOwner(ownerCells) {
    const { holder, pass } = this.normalizeOwner(ownerCells);
    this.holderMatcher.splitNames(holder).forEach(name => {
      if (!this.holderMatcher.isEveryone(name)) {
        this.holderKeys.add(this.getKey(name));
        this.hasKnownHolder ||=
          this.holderMatcher.findHolderIds(name).length > 0;
      }
    });
    if (pass) {
      this.passKeys.add(this.getKey(pass));
      this.listFirstTermIds(this.findNamedPasses(pass)).forEach(id =>
        this.claimedPassIds.add(id),
      );
    }
  }

  /** On a phone with one person, the first name of a table that has no known one is that person. */
  matchHolderName(name) {
    const knownIds = this.holderMatcher.findHolderIds(name);
    if (knownIds.length > 0) {
      return knownIds;
    }
    const { holders } = this.context;
    const [firstKey] = this.holderKeys;
    const isUser =
      holders.length === 1 &&
      !this.hasKnownHolder &&
      this.getKey(name) === firstKey;
    const defaultIds = isUser ? [holders[0].id] : [];
    return isUser && this.holderKeys.size === 1
      ? defaultIds
      : this.askName('holder', name, defaultIds);
  }

  /** An unknown name defaults to the one pass of its tier that no other name stands for. */
  askPassName({ pass: name, tier }, tierPasses) {
    const { ledgers } = this.context;
    const allIds = this.listFirstTermIds(this.passes);
    if (allIds.length === 1 && this.passKeys.size === 1) {
      return this.passes;
    }
    const freeIds = (tier ? this.listFirstTermIds(tierPasses) : allIds).filter(
      id => !this.claimedPassIds.has(id),
    );
    const passId = this.askName(
      'pass',
      name,
      freeIds.length === 1 ? freeIds[0] : '',
    );
    this.claimedPassIds.add(passId);
    return ledgers[passId] ? [ledgers[passId].pass] : [];
  }

  /** The passes that the pass and tier cells point to, or null where they point to none. */
  matchPassCells(owner, tierPasses) {
    const namedPasses = this.findNamedPasses(owner.pass);
    if (namedPasses.length > 0) {
      return namedPasses;
    }
    // A person and a tier identify a pass whatever it was called.
    if (tierPasses.length > 0 && (owner.holder || !owner.pass)) {
      return tierPasses;
    }
    return owner.pass ? this.askPassName(owner, tierPasses) : null;
  }

  /** For a row without a person: the holder of its pass or, where that is not one person, the default ones. */
  chooseHolderIds(owner, namedPasses) {
    const exactPasses = namedPasses?.filter(
      pass => getPassName(pass) === owner.pass,
    );
    const passes =
      exactPasses?.length > 0 ? exactPasses : (namedPasses ?? this.passes);
    const holderIds = listUnique(passes.map(pass => pass.holderId));
    this.usesDefaultHolders ||= holderIds.length > 1;
    return holderIds.length > 1
      ? holderIds.filter(id => this.defaultHolderIds.includes(id))
      : holderIds;
  }

  findKind(owner, tierPasses, namedPasses) {
    const tier = Object.values(this.context.catalog.tiers).find(
      ({ name }) => name === owner.tier,
    );
    if (tierPasses.length > 0) {
      return tierPasses[0].kind;
    }
    if (tier) {
      return tier.eventId ? 'event' : 'annual';
    }
    return namedPasses?.every(pass => pass.kind === 'event')
      ? 'event'
      : undefined;
  }

  /** @returns {Party} for `ownerCells`, the texts { holder, pass, tier }. */
  matchOwner(ownerCells) {
    const owner = this.normalizeOwner(ownerCells);
    const tierPasses = this.filterPasses(pass => pass.tierName, owner.tier);
    const names = this.holderMatcher.splitNames(owner.holder);
    const holderIdLists = names.map(name => this.matchHolderName(name));
    const namedPasses = this.matchPassCells(owner, tierPasses);
    if (namedPasses?.length === 0) {
      return { members: [], unknownNames: [owner.pass] };
    }
    const kind = this.findKind(owner, tierPasses, namedPasses);
    const namedTerms = new Set(
      namedPasses?.flatMap(pass => listTerms(this.context.ledgers, pass)),
    );
    const terms = sortBy(
      this.passes.filter(pass => pass.kind === (kind ?? pass.kind)),
      pass => !namedTerms.has(pass),
      pass => !tierPasses.includes(pass),
    );
    const holderIds =
      names.length > 0
        ? listUnique(holderIdLists.flat())
        : this.chooseHolderIds(owner, namedPasses);
    return {
      kind,
      members: holderIds.map(holderId => ({
        holderId,
        terms: terms.filter(pass => pass.holderId === holderId),
      })),
      unknownNames: names.filter(
        (_name, index) => holderIdLists[index].length === 0,
      ),
      isNamed: names.length > 0 && !names.some(this.holderMatcher.isEveryone),
    };
  }
}
