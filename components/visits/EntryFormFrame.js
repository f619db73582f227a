import { colors } from '../../theme';
import AppText from '../common/AppText';
import ConfirmDialog from '../common/ConfirmDialog';
import FormFrame from '../common/FormFrame';
import IconButton from '../common/IconButton';
import LockNotice from '../passes/LockNotice';

/** The frame of a logging form. `entryName` is "visit" or "perk use"; `deletion` comes from useEntryDeletion. */
const EntryFormFrame = ({
  entryName,
  savedEntry,
  passName,
  lockReason,
  deletion,
  onUpgrade,
  children,
  ...frameProps
}) => (
  <FormFrame
    title={`${savedEntry ? 'Edit' : 'Log'} ${entryName}`}
    headerActions={
      savedEntry && (
        <IconButton
          label={`Delete ${entryName}`}
          icon="trash-outline"
          onPress={() => deletion.requestDelete(savedEntry)}
        />
      )
    }
    saveLabel={`Save ${entryName}`}
    {...frameProps}
  >
    <AppText variant="cardTitle" color={colors.sage}>
      {passName}
    </AppText>
    <LockNotice reason={lockReason} onUpgrade={onUpgrade} />
    {children}
    {deletion.prompt && <ConfirmDialog {...deletion.prompt} />}
  </FormFrame>
);

export default EntryFormFrame;
