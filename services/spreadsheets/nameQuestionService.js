import { sortBy } from '../../utils/collections';
import { toNameKey } from '../../utils/text';

const KIND_ORDER = ['holder', 'pass', 'park', 'perk'];

/**
 * @typedef {object} NameQuestion A name that is not recognized. One answer serves all of its rows.
 * @property {string} key
 * @property {'holder' | 'pass' | 'park' | 'perk'} kind
 * @property {string} name
 * @property {string | string[]} answer For a holder, a list of ids. An empty one leaves the name's rows out.
 */

/** Collects the questions that reading a table raises. `answers` maps their keys to the user's choices. */
export const createNameQuestions = answers => {
  const questions = new Map();
  return {
    /** Records the question, and returns its answer so far. */
    askName: (kind, name, defaultAnswer = '') => {
      const key = `${kind} ${toNameKey(name)}`;
      if (!questions.has(key)) {
        questions.set(key, {
          key,
          kind,
          name,
          answer: answers.get(key) ?? defaultAnswer,
        });
      }
      return questions.get(key).answer;
    },

    /** @returns {NameQuestion[]} */
    listQuestions: () =>
      sortBy(questions.values(), ({ kind }) => KIND_ORDER.indexOf(kind)),
  };
};
