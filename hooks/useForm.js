import {
  useNavigation,
  usePreventRemove,
  useRoute,
} from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useDispatch } from 'react-redux';
import { attemptThunk } from '../store/attemptThunks';
import { useSubmission } from '../utils/useSubmission';
import { useAdapters } from './useAdapters';

// The order in which boxes were ticked is not a change.
const serializeValues = values =>
  JSON.stringify(values, (_key, value) =>
    Array.isArray(value) ? [...value].sort() : value,
  );

/**
 * A form's values, errors and saving state. It asks before changed values are discarded.
 * `resolveValues` fills in the fields that still show their prefill.
 */
export const useForm = (createValues, resolveValues = values => values) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const route = useRoute();
  const { haptics } = useAdapters();
  const { submitForm, clearErrors, requestExit, ...submission } =
    useSubmission();
  const [initialValues] = useState(createValues);
  const [initialText] = useState(() =>
    serializeValues(resolveValues(initialValues)),
  );
  const [enteredValues, setEnteredValues] = useState(initialValues);
  const values = resolveValues(enteredValues);

  const isDirty =
    enteredValues !== initialValues && serializeValues(values) !== initialText;
  usePreventRemove(isDirty || submission.isSaving, ({ data }) => {
    const isAsking = requestExit(() => navigation.dispatch(data.action));
    // The question is about this form, so the form must be the screen behind it.
    if (isAsking && !navigation.isFocused()) {
      navigation.popTo(route.name, route.params);
    }
  });

  const changeValues = changes => {
    setEnteredValues(current => ({ ...current, ...changes }));
    clearErrors(Object.keys(values));
  };

  const saveWithThunk = async (thunk, onRetry) => {
    const { result, failure } = await dispatch(attemptThunk(thunk));
    if (!failure) {
      haptics.playImpact();
      return { result };
    }
    if (failure.requiresPro) {
      navigation.navigate('Paywall');
      return { refusal: {} };
    }
    const { field, message, isRetryable } = failure;
    return {
      refusal:
        field in values
          ? { errors: { [field]: message } }
          : { failure: { message, isRetryable, onRetry } },
    };
  };

  /** `fieldErrors` has a message for each invalid field; `thunk` runs only where it has none. */
  const submitThunk = request => {
    const { fieldErrors, thunk, onSaved } = request;
    Keyboard.dismiss();
    return submitForm({
      fieldErrors,
      save: () => saveWithThunk(thunk, () => submitThunk(request)),
      onSaved,
    });
  };

  return {
    ...submission,
    values,
    changeValues,
    /** Leaves through `navigateAway` without saving or asking. */
    exitForm: navigateAway =>
      submitForm({ save: async () => ({}), onSaved: navigateAway }),
    submitThunk,
    getFieldProps: field => ({
      value: values[field],
      error: submission.errors[field],
      onChange: value => changeValues({ [field]: value }),
    }),
  };
};
