// Decides what saving a form does, given what others have saved since it opened.
import { formatCount } from '../../utils/text';
import { applyChanges, areChangesStored, listReversals } from './changeService';
import {
  describeContent,
  describeDifferences,
  describePath,
} from './fieldPresenter';
import {
  areEqual,
  getAtPath,
  readFormValues,
  setAtPath,
  toFormValues,
} from './formValueService';
import { mergeContent } from './mergeService';

const MAX_LISTED_DIFFERENCES = 2;
const CLASH_ERRORS = { clashes: 'Choose which to keep.' };

/**
 * @typedef {object} FormModel How one kind of form reads and saves its records.
 * @property {string[]} errorFields The fields under which the form can show an error.
 * @property {function} createValues (index, recordId) to the form's values.
 * @property {function} listFields (index, values) to the fields of those values.
 * @property {function} findRecord (index, draft) to the stored record that the draft would replace, if any.
 * @property {function} buildChanges (workspace, draft, answers) to { changes }, { fieldErrors } or { question }.
 */

/**
 * @typedef {object} Clash Something to which two editors gave different values.
 * @property {string} label
 * @property {string[][]} paths
 * @property {{ label: string, values: object }[]} options Mine, then theirs.
 * @property {boolean} isResolved
 */

/**
 * @typedef {object} Submission A save that was sent, which may be stored even if it failed.
 * @property {string} id That of the form's own record.
 * @property {object} values
 * @property {object[]} changes
 * @property {object} baseIndex The records that `changes` were built from.
 */

/**
 * @typedef {object} Draft A form's state.
 * @property {string} [recordId] Omitted while the record is new.
 * @property {object} baseIndex The records that `baseValues` were read from.
 * @property {object} baseValues
 * @property {object} values
 * @property {Clash[]} clashes
 * @property {Submission} [submitted] The latest one.
 */

/** @returns {Draft} */
export const createDraft = (model, index, recordId) => {
  const values = model.createValues(index, recordId);
  return {
    recordId,
    baseIndex: index,
    baseValues: values,
    values,
    clashes: [],
  };
};

const matchAtPaths = (paths, first, second) =>
  paths.every(path =>
    areEqual(getAtPath(first, path), getAtPath(second, path)),
  );

/** Typing over a clashing value resolves its clash. */
export const changeDraftValues = (draft, changedValues) => {
  const values = { ...draft.values, ...changedValues };
  const clashes = draft.clashes.map(clash =>
    matchAtPaths(clash.paths, draft.values, values)
      ? clash
      : { ...clash, isResolved: true },
  );
  return { ...draft, values, clashes };
};

export const resolveClash = (draft, clash, option) => ({
  ...draft,
  values: clash.paths.reduce(
    (values, path) => setAtPath(values, path, getAtPath(option.values, path)),
    draft.values,
  ),
  clashes: draft.clashes.map(other =>
    other === clash ? { ...clash, isResolved: true } : other,
  ),
});

export const findChosenOption = ({ paths, options, isResolved }, values) =>
  options.find(
    option => isResolved && matchAtPaths(paths, option.values, values),
  );

const describeConflict = ({ author, isNew, differences, hasClashes }) => {
  const opening = `Not saved: ${author} ${isNew ? 'already added this, so you are now editing theirs' : 'changed this first'}.`;
  if (hasClashes) {
    return `${opening} Choose what to keep and save again.`;
  }
  const omittedCount = differences.length - MAX_LISTED_DIFFERENCES;
  const sentences = [
    ...differences.slice(0, MAX_LISTED_DIFFERENCES),
    ...(omittedCount > 0
      ? [`And ${formatCount(omittedCount, 'more change')}`]
      : []),
    'Your changes are kept too. Check and save again.',
  ];
  return `${opening} ${sentences.join('. ')}`;
};

/** Returns { draft, message, fieldErrors? } on top of `record`, or null if saving would overwrite nobody's edit. */
const rebaseDraft = (model, index, draft, record) => {
  const latest = createDraft(model, index, record.id);
  const fields = model.listFields(index, { ...draft.values, ...latest.values });
  const readContent = values => readFormValues(fields, values).content;
  const [base, mine, theirs] = [
    draft.baseValues,
    draft.values,
    latest.values,
  ].map(readContent);
  const isStored = content =>
    describeDifferences(index, fields, content, theirs).length === 0;
  const submitted = readContent(draft.submitted?.values ?? draft.values);
  if ([base, mine, submitted].some(isStored)) {
    return null;
  }

  const { content, clashPaths } = mergeContent(fields, { base, mine, theirs });
  const isNew = !draft.recordId;
  // A perk's tiers can change without the perk itself being saved.
  const author =
    isNew ||
    record.changedAt !== model.findRecord(draft.baseIndex, draft).changedAt
      ? record.changedBy
      : 'Someone else';
  const buildOption = (owner, ownContent, paths) => ({
    label: `${owner}: ${describeContent(index, fields, ownContent, paths)}`,
    values: toFormValues(fields, ownContent),
  });
  const clashes = clashPaths.map(paths => ({
    label: describePath(fields, paths[0]),
    paths,
    options: [
      buildOption('Yours', mine, paths),
      buildOption(author, theirs, paths),
    ],
    isResolved: false,
  }));
  const hasClashes = clashes.length > 0;
  const differences = describeDifferences(index, fields, mine, content);
  return {
    draft: { ...latest, values: toFormValues(fields, content), clashes },
    message: describeConflict({ author, isNew, differences, hasClashes }),
    ...(hasClashes && { fieldErrors: CLASH_ERRORS }),
  };
};

/**
 * A stored submission whose response was lost is reversed first, so that a correction also
 * reaches the other records that it changed.
 */
const buildSubmission = (model, workspace, draft, answers) => {
  const { index } = workspace;
  const { submitted, values } = draft;
  const reversals =
    submitted && areChangesStored(index, submitted.changes)
      ? listReversals(index, submitted.changes, submitted.baseIndex)
      : [];
  const baseIndex = applyChanges(index, reversals);
  const result = model.buildChanges(
    { ...workspace, index: baseIndex },
    draft,
    answers,
  );
  if (!result.changes) {
    return result;
  }
  const isReplaced = reversal =>
    result.changes.some(
      ({ type, record }) =>
        type === reversal.type && record.id === reversal.record.id,
    );
  const changes = [
    ...result.changes,
    ...reversals.filter(reversal => !isReplaced(reversal)),
  ];
  return {
    changes,
    submitted: { id: changes[0].record.id, values, changes, baseIndex },
  };
};

/**
 * Returns { changes, submitted }, { fieldErrors } or { question } against `workspace.index`,
 * or the result of rebaseDraft where someone else has changed one of the form's fields.
 */
export const prepareSave = (model, workspace, draft, answers = {}) => {
  if (draft.clashes.some(({ isResolved }) => !isResolved)) {
    return { fieldErrors: CLASH_ERRORS };
  }
  const record = model.findRecord(workspace.index, draft);
  if (draft.recordId && !record) {
    return {
      message: 'This has moved to a resort that your key doesn’t cover.',
    };
  }
  const result = buildSubmission(
    model,
    workspace,
    { ...draft, recordId: record?.id },
    answers,
  );
  if (result.fieldErrors || !record) {
    return result;
  }
  return rebaseDraft(model, workspace.index, draft, record) ?? result;
};
