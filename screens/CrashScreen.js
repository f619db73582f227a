import EmptyState from '../components/EmptyState';
import PillButton from '../components/PillButton';
import ScreenFrame from '../components/ScreenFrame';
import ScrollBody from '../components/ScrollBody';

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
