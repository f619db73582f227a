import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { addDays, compareDates } from '../functions/contract/calendarDates';
import { compareCreationTimes } from '../services/passes/subscriptionService';
import { isPastTerm } from '../services/passes/termService';
import { summarizePass } from '../services/payback/paybackPresenter';
import { computePayback } from '../services/payback/paybackService';
import { listPerkExpiries } from '../services/perks/perkExpiryService';
import { isWithinTerm, listPasses } from '../services/records/ledgerService';
import { selectContext, selectLedgers, selectToday } from './selectors';

const PERK_WARNING_DAYS = 31;

// A save replaces one ledger object, so only that pass is recomputed.
const getPayback = weakMapMemoize(computePayback);

export const getPassSummary = (context, pass) =>
  summarizePass(context, pass, getPayback(context.ledgers[pass.id]));

/** The passes on Home: those valid today first, then oldest first. */
export const selectCurrentPasses = createSelector(
  [selectLedgers, selectToday],
  (ledgers, today) =>
    listPasses(ledgers)
      .filter(pass => !isPastTerm(ledgers, pass, today))
      .sort(
        (first, second) =>
          isWithinTerm(second, today) - isWithinTerm(first, today) ||
          compareCreationTimes(first, second),
      ),
);

export const selectPastPasses = createSelector(
  [selectLedgers, selectToday],
  (ledgers, today) =>
    listPasses(ledgers)
      .filter(pass => isPastTerm(ledgers, pass, today))
      .sort((first, second) =>
        compareDates(second.expiryDate, first.expiryDate),
      ),
);

export const selectCurrentSummaries = createSelector(
  [selectContext, selectCurrentPasses],
  (context, passes) => passes.map(pass => getPassSummary(context, pass)),
);

export const selectPerkExpiries = createSelector([selectContext], context =>
  listPerkExpiries(context, addDays(context.today, PERK_WARNING_DAYS)),
);

export const selectCelebratedSummaries = createSelector(
  [selectContext, state => state.transient.celebratingPassIds],
  (context, passIds) =>
    listPasses(context.ledgers)
      .filter(pass => passIds.includes(pass.id))
      .map(pass => getPassSummary(context, pass)),
);
