import { useState } from 'react';
import AppText from '../../components/common/AppText';
import Dialog from '../../components/common/Dialog';
import Notice from '../../components/common/Notice';
import PillButton from '../../components/common/PillButton';
import { describeUndoConflict } from '../services/recentChangePresenter';
import DialogButtons from './DialogButtons';

/** Confirms undoing a `change` from describeChange. `onUndo(skipChanged)` rejects with a RequestError. */
const UndoDialog = ({ change, index, onUndo, onClose }) => {
  const [isBusy, setIsBusy] = useState(false);
  const [conflict, setConflict] = useState(null);
  const [errorMessage, setErrorMessage] = useState(null);

  const undoChange = async () => {
    setIsBusy(true);
    setErrorMessage(null);
    try {
      await onUndo(Boolean(conflict));
    } catch (failure) {
      setIsBusy(false);
      if (failure.code === 'changed_since') {
        setConflict(failure.details);
      } else {
        setErrorMessage(failure.message);
      }
    }
  };

  // A failure after closing would have nowhere to appear.
  const closeUnlessBusy = () => {
    if (!isBusy) {
      onClose();
    }
  };

  return (
    <Dialog
      title={conflict ? 'Changed since' : 'Undo this change?'}
      onClose={closeUnlessBusy}
    >
      <AppText aria-live="polite" isCentered>
        {conflict ? describeUndoConflict(index, conflict) : change.undoMessage}
      </AppText>
      {errorMessage && <Notice tone="error" message={errorMessage} />}
      {conflict && !conflict.canSkipChanged ? (
        <PillButton label="Close" variant="secondary" onPress={onClose} />
      ) : (
        <DialogButtons
          // A new button, so that a double click cannot confirm both steps.
          key={Boolean(conflict)}
          label={conflict ? 'Undo the rest' : 'Undo change'}
          isBusy={isBusy}
          onConfirm={undoChange}
          onCancel={closeUnlessBusy}
        />
      )}
    </Dialog>
  );
};

export default UndoDialog;
