import { colors } from '../theme';
import AppText from './AppText';
import ConfirmDialog from './ConfirmDialog';
import FormFrame from './FormFrame';
import IconButton from './IconButton';
import LockNotice from './LockNotice';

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
