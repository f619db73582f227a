import EmptyState from '../common/EmptyState';
import Illustration from '../common/Illustration';
import PillButton from '../common/PillButton';

/** `restoreAction` has the Restore backup button's props. */
const NoPassesState = ({ hasPastPasses, onAddPass, restoreAction }) => (
  <EmptyState
    artwork={<Illustration scene="payback" size={160} />}
    title="Has your pass paid for itself?"
    message="Add it, log your park days and watch the cost per visit fall."
  >
    <PillButton
      label={hasPastPasses ? 'Add pass' : 'Add your first pass'}
      icon="add"
      onPress={onAddPass}
    />
    <PillButton label="Restore backup" variant="secondary" {...restoreAction} />
  </EmptyState>
);

export default NoPassesState;
