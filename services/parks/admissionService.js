import {
  findMaxBy,
  listUnique,
  memoizeByKey,
  memoizeByObject,
  subtractItems,
} from '../../utils/collections';
import {
  areBlockoutsKnown,
  coversPark,
  listParks,
} from '../catalog/catalogService';
import { getTierIdOnDate, hasGracePeriodEnded } from '../passes/termService';
import { listPasses } from '../records/ledgerService';
import { isWithinTerm } from '../records/termRuleService';

// Every status, from the worst to the best.
const STATUSES = [
  'notCovered',
  'notValid',
  'blocked',
  'delayed',
  'unpublished',
  'allowed',
];

export const getAdmissionRank = ({ status }) => STATUSES.indexOf(status);

/** True where the holder gets in at some time that day, as far as is known. */
export const mayEnter = admission =>
  getAdmissionRank(admission) >= STATUSES.indexOf('delayed');

/** True where a blockout takes all or part of the day. */
export const isBlockedOut = ({ status, isEvent }) =>
  status === 'blocked' || (status === 'delayed' && !isEvent);

/** True where the holder is kept out for all or part of the day, for any reason. */
export const isRestricted = admission =>
  !mayEnter(admission) || isBlockedOut(admission);

/**
 * @typedef {object} Admission The one answer for a pass, a park and a date.
 * @property {string} status One of STATUSES.
 * @property {string} [until] For 'delayed', the time from which the pass gets in.
 * @property {boolean} [isEvent] True where `until` is an event's opening, not a blockout's end.
 * @property {string} [note] The tier's entry note, wherever the holder may enter.
 */

/** @returns {Admission} */
export const getAdmission = (catalog, pass, parkId, date) => {
  const tier = catalog.tiers[getTierIdOnDate(pass, date)];
  if (!tier?.parkIds.includes(parkId)) {
    return { status: 'notCovered' };
  }
  const event = catalog.events[pass.eventId];
  if (
    !isWithinTerm(pass, date) ||
    (pass.eventId && !event?.dates.includes(date))
  ) {
    return { status: 'notValid' };
  }
  const blockouts = (catalog.blockouts[tier.id]?.[date] ?? []).filter(
    ({ parkIds }) => !parkIds || parkIds.includes(parkId),
  );
  if (blockouts.some(({ until }) => !until)) {
    return { status: 'blocked' };
  }
  const note = tier.entryNote;
  const until = findMaxBy(blockouts, blockout => blockout.until)?.until;
  // A blockout that ends before the event opens does not delay its holder.
  if (until && (!event?.open || until > event.open)) {
    return { status: 'delayed', until, note };
  }
  if (!areBlockoutsKnown(catalog, tier, date)) {
    return { status: 'unpublished', note };
  }
  return event?.open
    ? { status: 'delayed', until: event.open, isEvent: true, note }
    : { status: 'allowed', note };
};

/** For a context, a function from a resort id to each person's { holder, annualPasses, eventPasses } there. */
const getResortHoldings = memoizeByObject(({ ledgers, holders, today }) =>
  memoizeByKey(resortId =>
    holders.map(holder => {
      const passes = listPasses(ledgers).filter(
        pass => pass.holderId === holder.id && pass.resortId === resortId,
      );
      const annualPasses = passes.filter(pass => pass.kind === 'annual');
      return {
        holder,
        annualPasses: annualPasses.every(pass =>
          hasGracePeriodEnded(pass, today),
        )
          ? []
          : annualPasses,
        eventPasses: subtractItems(passes, annualPasses),
      };
    }),
  ),
);

const listRelevantPasses = (
  catalog,
  { annualPasses, eventPasses },
  parkId,
  date,
) => {
  const validPasses = annualPasses.filter(pass => isWithinTerm(pass, date));
  return (validPasses.length > 0 ? validPasses : annualPasses).concat(
    eventPasses.filter(
      pass =>
        coversPark(catalog, pass.tierId, parkId) &&
        catalog.events[pass.eventId]?.dates.includes(date),
    ),
  );
};

/** For each person who counts at the park's resort, the best of their passes' Admissions, with its `holder`. */
export const listPersonAdmissions = (context, parkId, date) => {
  const { catalog } = context;
  return getResortHoldings(context)(catalog.parks[parkId]?.resortId).flatMap(
    holding => {
      const admissions = listRelevantPasses(catalog, holding, parkId, date).map(
        pass => getAdmission(catalog, pass, parkId, date),
      );
      return admissions.length > 0
        ? [
            {
              holder: holding.holder,
              ...findMaxBy(admissions, getAdmissionRank),
            },
          ]
        : [];
    },
  );
};

/** As listPersonAdmissions, for exactly these people. One with no pass at the resort is not covered. */
export const listPartyAdmissions = (context, holderIds, parkId, date) => {
  const admissions = listPersonAdmissions(context, parkId, date);
  return context.holders
    .filter(holder => holderIds.includes(holder.id))
    .map(
      holder =>
        admissions.find(admission => admission.holder === holder) ?? {
          holder,
          status: 'notCovered',
        },
    );
};

/** The parks of the passes that have not expired. `holderIds` is optional. */
export const listHeldParks = ({ catalog, ledgers, today }, holderIds) => {
  const tierIds = listPasses(ledgers)
    .filter(
      pass =>
        pass.expiryDate >= today &&
        (holderIds?.includes(pass.holderId) ?? true),
    )
    .flatMap(pass => [pass.tierId, getTierIdOnDate(pass, today)]);
  const parkIds = listUnique(tierIds).flatMap(
    tierId => catalog.tiers[tierId]?.parkIds ?? [],
  );
  return listParks(catalog).filter(park => parkIds.includes(park.id));
};
