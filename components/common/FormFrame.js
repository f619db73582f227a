import { View } from 'react-native';
import { layout } from '../../theme';
import ButtonRow from './ButtonRow';
import ConfirmDialog from './ConfirmDialog';
import FormBody from './FormBody';
import Notice from './Notice';
import PillButton from './PillButton';
import ScreenFrame from './ScreenFrame';

/**
 * A form's screen, with its save button, failure and discard question. `form` comes from
 * useSubmission. `header` is pinned above the fields, `summary` above the save button, and
 * `primaryButton` goes before it. A failure's `onRetry` repeats whichever of the two was pressed.
 */
const FormFrame = ({
  form,
  saveLabel,
  isSaveDisabled,
  header,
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
            failure.isRetryable && {
              label: 'Try again',
              onPress: failure.onRetry ?? onSave,
            }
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
      {header && <View style={layout.column}>{header}</View>}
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
