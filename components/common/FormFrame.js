import { statusColors } from '../../theme';
import AppText from './AppText';
import ConfirmDialog from './ConfirmDialog';
import Notice from './Notice';
import PillButton from './PillButton';
import ScreenFrame from './ScreenFrame';
import ScrollBody from './ScrollBody';

/** A form's screen, with its save button, failure and discard question. `form` comes from useForm. */
const FormFrame = ({
  form,
  saveLabel,
  isSaveDisabled,
  onSave,
  children,
  ...frameProps
}) => {
  const { errors, failure, isSaving, discardPrompt } = form;
  const footer = (
    <>
      {failure && (
        <Notice
          tone="error"
          message={failure.message}
          action={
            failure.isRetryable && { label: 'Try again', onPress: onSave }
          }
        />
      )}
      {Object.values(errors).some(Boolean) && (
        <AppText color={statusColors.error.onDark} isCentered>
          Fix what is marked in red above.
        </AppText>
      )}
      <PillButton
        label={saveLabel}
        isBusy={isSaving}
        disabled={isSaveDisabled}
        onPress={onSave}
      />
    </>
  );
  return (
    <ScreenFrame footer={footer} {...frameProps}>
      <ScrollBody>{children}</ScrollBody>
      {discardPrompt && (
        <ConfirmDialog
          title="Discard your changes?"
          message="What you entered here hasn’t been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          {...discardPrompt}
        />
      )}
    </ScreenFrame>
  );
};

export default FormFrame;
