import EmptyState from '../components/common/EmptyState';
import PillButton from '../components/common/PillButton';
import ScreenFrame from '../components/common/ScreenFrame';
import ScrollBody from '../components/common/ScrollBody';

const CrashScreen = ({ onReset }) => (
  <ScreenFrame title="Gateworth">
    <ScrollBody>
      <EmptyState
        icon="construct-outline"
        title="That screen ran into a problem"
        message="Everything you saved is safe."
      >
        <PillButton label="Back to Home" onPress={onReset} />
      </EmptyState>
    </ScrollBody>
  </ScreenFrame>
);

export default CrashScreen;
