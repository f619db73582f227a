import { useState } from 'react';
import {
  changeDraftValues,
  createDraft,
  prepareSave,
  resolveClash,
} from '../services/draftService';
import { areEqual } from '../services/formValueService';
import { useCatalogSubmission } from './useCatalogSubmission';
import { useWorkspace } from './useWorkspace';

/**
 * The state of a form with the FormModel `model`, for the record `recordId` or a new one.
 * `hasOtherEdits` tells of unsaved input outside the form's values.
 */
export const useDraftForm = (model, recordId, hasOtherEdits = false) => {
  const workspace = useWorkspace();
  const { index } = workspace;
  const [draft, setDraft] = useState(() => createDraft(model, index, recordId));
  const [inputErrors, setInputErrors] = useState({});
  const [pendingSave, setPendingSave] = useState(null);
  const isDirty =
    hasOtherEdits ||
    Object.values(inputErrors).some(Boolean) ||
    !areEqual(draft.baseValues, draft.values);
  const { runSubmission, ...submission } = useCatalogSubmission(isDirty);

  // An untouched form follows what others save.
  if (
    !isDirty &&
    draft.baseIndex !== index &&
    draft.recordId &&
    model.findRecord(index, draft)
  ) {
    setDraft(createDraft(model, index, draft.recordId));
  }

  const attemptSave = async options => {
    const latestWorkspace = { ...workspace, index: workspace.getLatestIndex() };
    const outcome = prepareSave(model, latestWorkspace, draft, options.answers);
    const { changes, submitted, fieldErrors, message, question } = outcome;
    if (changes) {
      setDraft({ ...draft, submitted });
      await workspace.saveChanges(changes);
      return {};
    }
    setDraft(outcome.draft ?? draft);
    setPendingSave(question ? { question, options } : null);
    return {
      refusal: { errors: fieldErrors, failure: message && { message } },
    };
  };

  /** `options` are { onSaved?, answers? }. A refusal of outdated records is retried once. */
  const save = (options = {}) =>
    runSubmission({
      fieldErrors: inputErrors,
      onSaved: options.onSaved,
      save: async () => {
        // Only the server knows whether the last attempt was stored.
        if (draft.submitted) {
          await workspace.refetchRecords(draft.submitted.changes);
        }
        return attemptSave(options).catch(failure =>
          failure.mayBeOutdated
            ? attemptSave(options)
            : Promise.reject(failure),
        );
      },
    });

  const answerQuestion = answer => {
    const { question, options } = pendingSave;
    setPendingSave(null);
    save({
      ...options,
      answers: { ...options.answers, [question.id]: answer },
    });
  };

  // An error in a related record has no field to appear under.
  const shownFields = ['clashes', ...model.errorFields];
  const [, otherMessage] =
    Object.entries(submission.errors).find(
      ([path]) => !shownFields.includes(path.split('.')[0]),
    ) ?? [];

  return {
    ...submission,
    ...draft,
    failure: submission.failure ?? (otherMessage && { message: otherMessage }),
    isDirty,
    save,
    questionPrompt: pendingSave && {
      question: pendingSave.question,
      onAnswer: answerQuestion,
      onCancel: () => setPendingSave(null),
    },
    changeValues: changedValues => {
      setDraft(current => changeDraftValues(current, changedValues));
      submission.clearErrors(['clashes', ...Object.keys(changedValues)]);
    },
    /** While a field has a `message`, saving is refused with it. */
    changeInputError: (name, message) => {
      setInputErrors(current => ({ ...current, [name]: message }));
      submission.clearErrors([name]);
    },
    chooseClashOption: (clash, option) => {
      setDraft(resolveClash(draft, clash, option));
      submission.clearErrors(['clashes']);
    },
  };
};
