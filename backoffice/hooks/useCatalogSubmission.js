import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSubmission } from '../../utils/useSubmission';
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

  /** Shows `fieldErrors` if there are any; otherwise saves `changes` and goes back. */
  const submit = ({ changes, fieldErrors, successMessage = 'Saved' }) => {
    // An earlier form's "Saved" must not appear to be this one's outcome.
    showToast(null);
    return submitForm({
      fieldErrors,
      save: () =>
        saveChanges(changes).then(
          result => ({ result }),
          failure => ({ refusal: { errors: failure.fieldErrors, failure } }),
        ),
      onSaved: () => {
        showToast({ message: successMessage });
        if (navigation.isFocused()) {
          navigation.goBack();
        }
      },
    });
  };

  return { ...submission, submit };
};
