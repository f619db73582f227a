import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useWorkspace } from './useWorkspace';

const preventUnload = event => event.preventDefault();

/** The saving state that FormFrame shows. While `isDirty`, leaving asks first. */
export const useSubmission = isDirty => {
  const navigation = useNavigation();
  const { saveChanges, showToast } = useWorkspace();
  const [state, setState] = useState({});
  const [blockedAction, setBlockedAction] = useState(null);
  // A ref, because a second click can arrive before the state has rendered.
  const status = useRef('idle');

  usePreventRemove(isDirty, ({ data }) =>
    status.current === 'saved'
      ? navigation.dispatch(data.action)
      : setBlockedAction(data.action),
  );

  useEffect(() => {
    if (isDirty) {
      window.addEventListener('beforeunload', preventUnload);
    }
    return () => window.removeEventListener('beforeunload', preventUnload);
  }, [isDirty]);

  /** Shows `fieldErrors` if there are any; otherwise saves `changes` and goes back. */
  const submit = async ({ changes, fieldErrors, successMessage = 'Saved' }) => {
    if (status.current !== 'idle') {
      return;
    }
    // An earlier form's "Saved" must not appear to be this one's outcome.
    showToast(null);
    if (fieldErrors) {
      setState({ errors: fieldErrors });
      return;
    }
    status.current = 'saving';
    setState({ isSaving: true });
    try {
      await saveChanges(changes);
      status.current = 'saved';
      showToast({ message: successMessage });
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    } catch (error) {
      status.current = 'idle';
      setState({ errors: error.fieldErrors, failure: error });
    }
  };

  const clearErrors = fields =>
    setState(({ isSaving, errors = {} }) => ({
      isSaving,
      errors: Object.fromEntries(
        Object.entries(errors).filter(
          ([path]) => !fields.includes(path.split('.')[0]),
        ),
      ),
    }));

  return {
    ...state,
    errors: state.errors ?? {},
    submit,
    clearErrors,
    discardPrompt: blockedAction && {
      onConfirm: () => navigation.dispatch(blockedAction),
      onCancel: () => setBlockedAction(null),
    },
  };
};
