import { useState } from 'react';
import { useSubmission } from '../../utils/useSubmission';
import ButtonRow from './ButtonRow';
import PillButton from './PillButton';
import TextField from './TextField';

/** NameDialog's content. `onSave(text)` resolves an error message, or nothing where it was saved. */
const NameForm = ({
  label,
  initialText = '',
  maxLength,
  saveLabel,
  onSave,
  onClose,
}) => {
  const [text, setText] = useState(initialText);
  const { errors, isSaving, submitForm, clearErrors } = useSubmission();

  const saveText = () =>
    submitForm({
      save: async () => {
        const error = await onSave(text);
        return error ? { refusal: { errors: { text: error } } } : {};
      },
      onSaved: onClose,
    });

  const changeText = newText => {
    setText(newText);
    clearErrors(['text']);
  };

  return (
    <>
      <TextField
        label={label}
        value={text}
        error={errors.text}
        maxLength={maxLength}
        autoCapitalize="words"
        autoFocus
        selectTextOnFocus
        onChange={changeText}
        onSubmitEditing={saveText}
      />
      <ButtonRow>
        <PillButton label="Cancel" variant="secondary" onPress={onClose} />
        <PillButton label={saveLabel} isBusy={isSaving} onPress={saveText} />
      </ButtonRow>
    </>
  );
};

export default NameForm;
