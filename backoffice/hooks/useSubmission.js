import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useWorkspace } from './useWorkspace';

const preventUnload = event => event.preventDefault();

// Screens lower in the stack stay mounted but hidden, and have no offsetParent.
const scrollToFirstError = () =>
  [...document.querySelectorAll('[role="alert"]')]
    .find(element => element.offsetParent)
    ?.scrollIntoView({ block: 'center' });

/** The saving state that FormFrame shows. While `isDirty`, leaving asks first. */
export const useSubmission = isDirty => {
  const navigation = useNavigation();
  const { saveChanges, showToast } = useWorkspace();
  const [state, setState] = useState({});
  const [failureCount, setFailureCount] = useState(0);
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

  useEffect(() => {
    if (failureCount > 0) {
      scrollToFirstError();
    }
  }, [failureCount]);

  const showFailure = (errors, failure) => {
    setState({ errors, failure });
    setFailureCount(count => count + 1);
  };

  /** Shows `fieldErrors` if there are any; otherwise saves `changes` and goes back. */
  const submit = async ({ changes, fieldErrors, successMessage = 'Saved' }) => {
    if (status.current !== 'idle') {
      return;
    }
    // An earlier form's "Saved" must not appear to be this one's outcome.
    showToast(null);
    if (fieldErrors) {
      showFailure(fieldErrors);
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
      showFailure(error.fieldErrors, error);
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
