import ButtonRow from './ButtonRow';
import ConfirmDialog from './ConfirmDialog';
import FormBody from './FormBody';
import Notice from './Notice';
import PillButton from './PillButton';
import ScreenFrame from './ScreenFrame';

/**
 * A form's screen, with its save button, failure and discard question. `form` comes from
 * useSubmission. `summary` goes above the save button, and `primaryButton` before it.
 */
const FormFrame = ({
  form,
  saveLabel,
  isSaveDisabled,
  summary,
  primaryButton,
  onSave,
  children,
  ...frameProps
}) => {
  const { failure, isSaving, refusalCount, discardPrompt } = form;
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
      {summary}
      <ButtonRow>
        {primaryButton}
        <PillButton
          label={saveLabel}
          variant={primaryButton ? 'secondary' : 'primary'}
          isBusy={isSaving}
          disabled={isSaveDisabled}
          onPress={onSave}
        />
      </ButtonRow>
    </>
  );
  return (
    <ScreenFrame footer={footer} {...frameProps}>
      <FormBody refusalCount={refusalCount}>{children}</FormBody>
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
