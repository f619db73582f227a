import { useRef, useState } from 'react';

const IDLE_STATE = { errors: {}, failure: null, isSaving: false };

/**
 * The saving state that FormFrame shows, for the app's forms and the back office's.
 * `errors` maps a field's path to its message; `failure` belongs to no field.
 */
export const useSubmission = () => {
  const [state, setState] = useState(IDLE_STATE);
  const [refusalCount, setRefusalCount] = useState(0);
  const [pendingExit, setPendingExit] = useState(null);
  // A ref, because a second tap can arrive before the state has rendered.
  const status = useRef('idle');

  const showRefusal = ({ errors = {}, failure = null }) => {
    status.current = 'idle';
    setState({ errors, failure, isSaving: false });
    setRefusalCount(count => count + 1);
  };

  /** `save` runs unless `fieldErrors` has a message. It resolves { result } or { refusal: { errors?, failure? } }. */
  const submitForm = async ({ fieldErrors, save, onSaved }) => {
    if (status.current !== 'idle') {
      return;
    }
    if (Object.values(fieldErrors ?? {}).some(Boolean)) {
      showRefusal({ errors: fieldErrors });
      return;
    }
    status.current = 'saving';
    setState({ ...IDLE_STATE, isSaving: true });
    const { result, refusal } = await save();
    if (refusal) {
      showRefusal(refusal);
    } else {
      status.current = 'saved';
      onSaved(result);
    }
  };

  const clearErrors = fields =>
    setState(({ errors, isSaving }) => ({
      isSaving,
      failure: null,
      errors: Object.fromEntries(
        Object.entries(errors).filter(
          ([path]) => !fields.includes(path.split('.')[0]),
        ),
      ),
    }));

  /** Calls `exitForm` once saved, or after the user confirms. Returns whether it asked. */
  const requestExit = exitForm => {
    if (status.current === 'saved') {
      exitForm();
    } else if (status.current === 'idle') {
      setPendingExit({ exitForm });
    }
    return status.current === 'idle';
  };

  return {
    ...state,
    refusalCount,
    submitForm,
    clearErrors,
    requestExit,
    discardPrompt: pendingExit && {
      onConfirm: () => {
        setPendingExit(null);
        pendingExit.exitForm();
      },
      onCancel: () => setPendingExit(null),
    },
  };
};
