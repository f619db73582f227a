// Chooses the pass for each person of a row, and builds their visits.
import { listUnique, sortBy } from '../../utils/collections';
import { formatList } from '../../utils/text';
import { coversPark, listTierParks } from '../catalog/catalogService';
import { getTicketPrice } from '../catalog/priceService';
import { getLockReason } from '../passes/subscriptionService';
import { getTierIdOnDate } from '../passes/termService';
import { VisitSchema } from '../records/recordSchemas';
import { RuleError, validateRecord } from '../records/ruleError';
import { createVisit } from '../visits/visitService';
import { readVisitAmounts } from './visitAmountService';

const MIN_GATE_PRICE_RATIO = 0.25;
const MAX_GATE_PRICE_RATIO = 2;

const coversPlace = (catalog, pass, date, place) =>
  place.isEvent
    ? pass.kind === 'event' && pass.resortId === place.resortId
    : coversPark(catalog, getTierIdOnDate(pass, date), place.id);

const listParkIds = (catalog, pass, places) =>
  listUnique(
    places
      .flatMap(place =>
        place.isEvent ? listTierParks(catalog, pass.tierId) : place,
      )
      .map(({ id }) => id),
  );

/** An entry saving far from the gate price is usually a discount, a family's total or a running total. */
const checkEntrySaving = (catalog, { entrySavingCents, parkIds }) => {
  if (entrySavingCents === 0) {
    return null;
  }
  const ratio = entrySavingCents / getTicketPrice(catalog, parkIds);
  if (ratio < MIN_GATE_PRICE_RATIO) {
    return { kind: 'lowEntry' };
  }
  return ratio > MAX_GATE_PRICE_RATIO ? { kind: 'highEntry' } : null;
};

export class VisitRowReader {
  /** True once a row has fitted an event pass without naming it. */
  hasPossibleNights = false;
  /** True once a row has had one entry saving for several people. */
  hasSharedEntrySavings = false;

  constructor(context, { isExport, areNights, isEntrySplit }) {
    this.context = context;
    this.isExport = isExport;
    this.areNights = areNights;
    this.isEntrySplit = isEntrySplit;
  }

  coversPlaces(pass, { date, places }) {
    return places.every(place =>
      coversPlace(this.context.catalog, pass, date, place),
    );
  }

  /** An exported visit was valid when it was logged, so its tier need not cover it now. */
  findExportedPass(terms, day) {
    const hasTier = pass => pass.tierName === day.tierName;
    const isAtResort = pass =>
      day.places.some(place => place.resortId === pass.resortId);
    return sortBy(
      terms.filter(pass => hasTier(pass) || isAtResort(pass)),
      pass => !isAtResort(pass),
      pass => !hasTier(pass),
      pass => !this.coversPlaces(pass, day),
    )[0];
  }

  findCoveringPass(terms, day) {
    const coveringTerms = terms.filter(pass => this.coversPlaces(pass, day));
    const eventPass = coveringTerms.find(pass =>
      this.context.catalog.events[pass.eventId]?.dates.includes(day.date),
    );
    if (day.party.kind === 'event' || day.places.some(place => place.isEvent)) {
      return eventPass;
    }
    this.hasPossibleNights ||= Boolean(eventPass);
    return eventPass && this.areNights
      ? eventPass
      : coveringTerms.find(pass => pass.kind === 'annual');
  }

  /** Returns { pass, date, parkIds } for one person, or the `reason` that they are left out. */
  admitMember({ holderId, terms }, day) {
    const { date, places } = day;
    const pass = this.isExport
      ? this.findExportedPass(terms, day)
      : this.findCoveringPass(terms, day);
    const reason = pass
      ? getLockReason(this.context, pass)
      : `No pass covers ${formatList(places.map(place => place.name)) || 'this visit'} on that date.`;
    return reason
      ? { holderId, reason }
      : {
          pass,
          date,
          parkIds: listParkIds(this.context.catalog, pass, places),
        };
  }

  /** `day` is { date, party, places, tierName }. Returns { visits, changes }, or throws RuleError. */
  readVisits(day, values) {
    const { catalog, createId } = this.context;
    const results = day.party.members.map(member =>
      this.admitMember(member, day),
    );
    const admissions = results.filter(({ pass }) => pass);
    if (admissions.length === 0) {
      throw new RuleError(results[0].reason);
    }
    const { fieldsList, change } = readVisitAmounts(
      catalog,
      values,
      admissions,
      this.isEntrySplit,
    );
    const visits = admissions.map(({ pass, date, parkIds }, index) => {
      const id = createId();
      const fields = {
        id,
        groupId: id,
        passId: pass.id,
        date,
        parkIds,
        note: values.note,
      };
      return validateRecord(
        VisitSchema,
        createVisit({ ...fields, ...fieldsList[index] }),
      );
    });
    this.hasSharedEntrySavings ||=
      visits.length > 1 && visits[0].entrySource === 'typed';

    const refusals = day.party.isNamed
      ? results.filter(({ reason }) => reason)
      : [];
    const isUncovered = admissions.some(
      ({ pass }) => !this.coversPlaces(pass, day),
    );
    const changes = [
      change,
      !this.isExport && checkEntrySaving(catalog, visits[0]),
      isUncovered && { kind: 'uncoveredPark' },
      ...refusals.map(refusal => ({ kind: 'refusedHolder', ...refusal })),
    ];
    return { visits, changes: changes.filter(Boolean) };
  }
}
