import { describeChange } from '../../services/spreadsheets/importPresenter';
import {
  buildImportPreview,
  createImportChoices,
} from '../../services/spreadsheets/importService';
import { readSpreadsheet } from '../../services/spreadsheets/spreadsheetService';
import { runToCompletion } from '../../utils/tasks';
import { TestHousehold } from './testHousehold';

export const TERM_2026 = {
  purchaseDate: '2026-02-01',
  expiryDate: '2027-01-31',
};

/** A household in which each of `names` has a Disney pass for TERM_2026. */
export const createDisneyHousehold = (...names) =>
  names.reduce(
    (household, name) =>
      household.addPass(name, 'disney-incredi-pass', TERM_2026),
    new TestHousehold(),
  );

const { context: ONE_PASS_CONTEXT } = createDisneyHousehold('Me');

/** `content` is CSV text, or a file's bytes. */
export const readTable = async content => {
  const [table] = await readSpreadsheet(new Uint8Array(Buffer.from(content)));
  return table;
};

/** Resolves the ImportPreview, with its `activities` in one list and its changes as `changeMessages`. */
export const previewFile = async (
  content,
  { context = ONE_PASS_CONTEXT, ...choices } = {},
) => {
  const preview = runToCompletion(
    buildImportPreview(context, await readTable(content), {
      ...createImportChoices(context),
      ...choices,
    }),
  );
  return {
    ...preview,
    activities: preview.activityGroups.flat(),
    changeMessages: preview.changedRows.map(change =>
      describeChange(context, change),
    ),
  };
};

/** As previewFile, after giving `answers` to the name questions in order. */
export const previewWithAnswers = async (content, answers, options) => {
  const { questions } = await previewFile(content, options);
  const nameAnswers = new Map(
    answers.map((answer, index) => [questions.names[index].key, answer]),
  );
  return previewFile(content, { ...options, nameAnswers });
};
