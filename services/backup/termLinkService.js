// Joins the terms that a restore adds to the phone's terms of the same pass.
import { sortBy, subtractItems } from '../../utils/collections';
import { coversPark, listTierParks } from '../catalog/catalogService';
import { listTerms, listTermsFrom } from '../passes/termService';
import { indexLedgers, listPasses, updatePass } from '../records/ledgerService';
import { doTermsOverlap } from '../records/termRuleService';

const chainTerms = (ledgers, terms, holderId) =>
  sortBy(terms, term => term.purchaseDate).reduce(
    (current, term, index, sortedTerms) => {
      const renewedFromId = sortedTerms[index - 1]?.id ?? null;
      const isUnchanged =
        term.renewedFromId === renewedFromId && term.holderId === holderId;
      return isUnchanged
        ? current
        : updatePass(current, term.id, { renewedFromId, holderId });
    },
    ledgers,
  );

const doTiersSharePark = (catalog, first, second) =>
  first.tierId === second.tierId ||
  listTierParks(catalog, first.tierId).some(park =>
    coversPark(catalog, second.tierId, park.id),
  );

const canJoinTerms = (terms, pass) =>
  pass.kind === 'annual' &&
  terms.every(term => term.kind === 'annual' && !doTermsOverlap(term, pass));

// A user with a new phone may add this year's term before restoring last year's.
const findContinuingTerm = (catalog, ledgers, fileLedgers, fileTerms) =>
  listPasses(ledgers).find(pass => {
    const phoneTerms = listTerms(ledgers, pass);
    return (
      pass.holderId === fileTerms[0].holderId &&
      doTiersSharePark(catalog, pass, fileTerms.at(-1)) &&
      phoneTerms.every(term => !fileLedgers[term.id]) &&
      fileTerms.every(term => canJoinTerms(phoneTerms, term))
    );
  });

/** Adds the terms that only `fileLedgers` holds. One that overlaps the phone's terms becomes a separate pass. */
export const addFileTerms = (catalog, phoneLedgers, fileLedgers) =>
  listPasses(fileLedgers)
    .filter(pass => !pass.renewedFromId)
    .reduce((ledgers, firstTerm) => {
      const fileTerms = listTermsFrom(fileLedgers, firstTerm);
      const newTerms = fileTerms.filter(term => !ledgers[term.id]);
      const relatedTerm =
        ledgers[subtractItems(fileTerms, newTerms)[0]?.id]?.pass ??
        findContinuingTerm(catalog, ledgers, fileLedgers, fileTerms);
      const phoneTerms = relatedTerm ? listTerms(ledgers, relatedTerm) : [];
      const joiningTerms = relatedTerm
        ? newTerms.filter(term => canJoinTerms(phoneTerms, term))
        : [];
      const withNewTerms = {
        ...ledgers,
        ...indexLedgers(newTerms.map(term => fileLedgers[term.id])),
      };
      return chainTerms(
        chainTerms(
          withNewTerms,
          [...phoneTerms, ...joiningTerms],
          relatedTerm?.holderId,
        ),
        subtractItems(newTerms, joiningTerms),
        firstTerm.holderId,
      );
    }, phoneLedgers);
