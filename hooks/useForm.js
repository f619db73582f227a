import {
  useNavigation,
  usePreventRemove,
  useRoute,
} from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useDispatch } from 'react-redux';
import { attemptThunk } from '../store/attemptThunks';

/** A form's values, errors and saving state. It asks before typed values are discarded. */
export const useForm = createValues => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const route = useRoute();
  const [initialValues] = useState(createValues);
  const [values, setValues] = useState(initialValues);
  const [errors, setErrors] = useState({});
  const [failure, setFailure] = useState(null);
  const [isSaving, setIsSaving] = useState(false);
  const [blockedAction, setBlockedAction] = useState(null);
  // A ref, because a second tap can arrive before the state has rendered.
  const saveStatus = useRef('editing');

  const isDirty = Object.keys(values).some(
    field => values[field] !== initialValues[field],
  );
  usePreventRemove(isDirty || isSaving, ({ data }) => {
    if (saveStatus.current === 'saved') {
      navigation.dispatch(data.action);
    } else if (saveStatus.current === 'editing') {
      // The discard dialog is visible only while this screen is on top.
      if (!navigation.isFocused()) {
        navigation.popTo(route.name, route.params);
      }
      setBlockedAction(data.action);
    }
  });

  const changeValues = changes => {
    setValues(current => ({ ...current, ...changes }));
    setErrors({});
  };

  /** `fieldErrors` has a message for each invalid field; `thunk` runs only where it has none. */
  const submit = async ({ fieldErrors, thunk, onSaved }) => {
    if (saveStatus.current !== 'editing') {
      return;
    }
    Keyboard.dismiss();
    setErrors(fieldErrors);
    setFailure(null);
    if (Object.values(fieldErrors).some(Boolean)) {
      return;
    }
    saveStatus.current = 'saving';
    setIsSaving(true);
    const outcome = await dispatch(attemptThunk(thunk));
    if (!outcome.failure) {
      saveStatus.current = 'saved';
      onSaved();
      return;
    }
    saveStatus.current = 'editing';
    setIsSaving(false);
    if (outcome.failure.requiresPro) {
      navigation.navigate('Paywall');
    } else if (outcome.failure.field in values) {
      setErrors({ [outcome.failure.field]: outcome.failure.message });
    } else {
      setFailure(outcome.failure);
    }
  };

  return {
    values,
    errors,
    failure,
    isSaving,
    changeValues,
    submit,
    getFieldProps: field => ({
      value: values[field],
      error: errors[field],
      onChange: value => changeValues({ [field]: value }),
    }),
    discardPrompt: blockedAction && {
      onConfirm: () => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      },
      onCancel: () => setBlockedAction(null),
    },
  };
};
