import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSubmission } from '../../utils/useSubmission';
import { runWithInputBlocked } from '../navigation/inputBlocker';
import { useWorkspace } from './useWorkspace';

const preventUnload = event => event.preventDefault();

/** A form's saving state, for changes to the catalog. While `isDirty`, leaving asks first. */
export const useCatalogSubmission = isDirty => {
  const navigation = useNavigation();
  const { saveChanges, showToast } = useWorkspace();
  const { submitForm, requestExit, ...submission } = useSubmission();

  usePreventRemove(isDirty, ({ data }) =>
    requestExit(() => navigation.dispatch(data.action)),
  );

  useEffect(() => {
    if (isDirty) {
      window.addEventListener('beforeunload', preventUnload);
    }
    return () => window.removeEventListener('beforeunload', preventUnload);
  }, [isDirty]);

  /**
   * Shows `fieldErrors` if there are any; otherwise runs `save`, then `onSaved`.
   * `save` resolves {} or useSubmission's { refusal }, or rejects with a RequestError.
   */
  const runSubmission = ({
    fieldErrors,
    save,
    successMessage = 'Saved',
    onSaved = navigation.goBack,
  }) => {
    // An earlier form's "Saved" must not appear to be this one's outcome.
    showToast(null);
    return submitForm({
      fieldErrors,
      save: () =>
        runWithInputBlocked(save).catch(failure => ({
          refusal: { errors: failure.fieldErrors, failure },
        })),
      onSaved: () => {
        showToast({ message: successMessage });
        if (navigation.isFocused()) {
          onSaved();
        }
      },
    });
  };

  /** As runSubmission, for a save of `changes`. */
  const submit = ({ changes, ...options }) =>
    runSubmission({
      ...options,
      save: () => saveChanges(changes).then(() => ({})),
    });

  return { ...submission, runSubmission, submit };
};
