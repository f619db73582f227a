import { colors } from '../../theme';
import AppText from '../common/AppText';
import ConfirmDialog from '../common/ConfirmDialog';
import FormFrame from '../common/FormFrame';
import IconButton from '../common/IconButton';
import LockNotice from '../passes/LockNotice';

/** The frame of a logging form. `activityName` is "visit" or "perk use". `onDelete` makes it an edit. */
const ActivityFormFrame = ({
  activityName,
  heading,
  lockReason,
  deletePrompt,
  onDelete,
  onUpgrade,
  children,
  ...frameProps
}) => (
  <FormFrame
    title={`${onDelete ? 'Edit' : 'Log'} ${activityName}`}
    headerActions={
      onDelete && (
        <IconButton
          label={`Delete ${activityName}`}
          icon="trash-outline"
          onPress={onDelete}
        />
      )
    }
    saveLabel={`Save ${activityName}`}
    {...frameProps}
  >
    {heading && (
      <AppText variant="cardTitle" color={colors.sage}>
        {heading}
      </AppText>
    )}
    <LockNotice reason={lockReason} onUpgrade={onUpgrade} />
    {children}
    {deletePrompt && <ConfirmDialog {...deletePrompt} />}
  </FormFrame>
);

export default ActivityFormFrame;
