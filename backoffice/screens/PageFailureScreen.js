import EmptyState from '../../components/common/EmptyState';
import PillButton from '../../components/common/PillButton';
import ScrollBody from '../../components/common/ScrollBody';

const PageFailureScreen = ({ onRetry }) => (
  <ScrollBody>
    <EmptyState
      icon="alert-circle-outline"
      title="This page hit a problem"
      message="Everything you already saved is published."
    >
      <PillButton label="Try again" onPress={onRetry} />
    </EmptyState>
  </ScrollBody>
);

export default PageFailureScreen;
