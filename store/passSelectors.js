import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import {
  listCurrentTerms,
  listPastTerms,
} from '../services/passes/termService';
import { summarizePass } from '../services/payback/paybackPresenter';
import { listExpiringAllowances } from '../services/perks/allowanceService';
import { listPerkExpiries } from '../services/perks/perkPresenter';
import {
  createLedger,
  indexLedgers,
  listPasses,
} from '../services/records/ledgerService';
import { listOpenPlannedVisits } from '../services/visits/plannedVisitService';
import { memoizeByObject } from '../utils/collections';
import { createViewContextSelector, selectViewContext } from './contexts';
import { selectLedgers } from './selectors';

export const PERK_WARNING_DAYS = 31;

const areListsEqual = (first, second) =>
  first.length === second.length &&
  first.every((item, index) => item === second[index]);

const STABLE_LIST_OPTIONS = {
  memoize: lruMemoize,
  memoizeOptions: { resultEqualityCheck: areListsEqual },
};

/** Selects one part of each ledger. The list keeps its identity while those parts do. */
const createLedgerPartSelector = partName =>
  createSelector(
    [selectLedgers],
    ledgers => Object.values(ledgers).map(ledger => ledger[partName]),
    STABLE_LIST_OPTIONS,
  );

export const selectPasses = createLedgerPartSelector('pass');

export const selectRedemptionLists = createLedgerPartSelector('redemptions');

/**
 * A ViewContext whose ledgers have no visits, nights or stamps. What does not depend on those
 * is derived from this one, so that saving a visit or a stamp does not recompute it.
 */
export const selectContextWithoutVisits = createViewContextSelector(
  createSelector(
    [selectPasses, selectRedemptionLists],
    (passes, redemptionLists) =>
      indexLedgers(
        passes.map((pass, index) => ({
          ...createLedger(pass),
          redemptions: redemptionLists[index],
        })),
      ),
  ),
);

const selectOpenPlannedVisits = createSelector(
  [selectViewContext],
  listOpenPlannedVisits,
  STABLE_LIST_OPTIONS,
);

/** As selectContextWithoutVisits, with only the planned days that have not been logged. */
export const selectCalendarContext = createSelector(
  [selectContextWithoutVisits, selectOpenPlannedVisits],
  (context, plannedVisits) => ({ ...context, plannedVisits }),
);

const selectCurrentTerms = createSelector(
  [selectContextWithoutVisits],
  listCurrentTerms,
);

export const selectPastTerms = createSelector(
  [selectContextWithoutVisits],
  listPastTerms,
);

// A save replaces one ledger object, so only that pass is summarized again.
const selectLedgerSummarizer = createSelector(
  [selectContextWithoutVisits],
  context => memoizeByObject(ledger => summarizePass(context, ledger)),
);

export const selectCurrentSummaries = createSelector(
  [selectLedgerSummarizer, selectLedgers, selectCurrentTerms],
  (summarizeLedger, ledgers, terms) =>
    terms.map(term => summarizeLedger(ledgers[term.id])),
);

export const selectNextPerkExpiry = createSelector(
  [selectContextWithoutVisits],
  context =>
    listPerkExpiries(listExpiringAllowances(context, PERK_WARNING_DAYS))[0],
);

const NO_SUMMARIES = [];

export const selectCelebratedSummaries = createSelector(
  [
    selectLedgerSummarizer,
    selectLedgers,
    state => state.transient.celebratingPassIds,
  ],
  (summarizeLedger, ledgers, passIds) =>
    passIds.length === 0
      ? NO_SUMMARIES
      : listPasses(ledgers)
          .filter(({ id }) => passIds.includes(id))
          .map(({ id }) => summarizeLedger(ledgers[id])),
);
