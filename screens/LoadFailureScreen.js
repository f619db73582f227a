import EmptyState from '../components/EmptyState';
import PillButton from '../components/PillButton';
import ScreenFrame from '../components/ScreenFrame';
import ScrollBody from '../components/ScrollBody';
import { useAction } from '../hooks/useAction';
import { shareRawData } from '../store/fileThunks';
import { loadStore } from '../store/storageThunks';

const EXPLANATIONS = {
  unreadable: {
    icon: 'alert-circle-outline',
    title: 'Your passes couldn’t be opened',
    message:
      'Nothing has been changed or erased. Try again, or save a copy of the raw data to keep it safe.',
  },
  newer: {
    icon: 'arrow-up-circle-outline',
    title: 'Update Gateworth to continue',
    message:
      'Your passes were saved by a newer version of the app. They have been left exactly as they are.',
  },
};

const LoadFailureScreen = ({ loadStatus }) => {
  const runAction = useAction();
  return (
    <ScreenFrame title="Gateworth">
      <ScrollBody>
        <EmptyState {...EXPLANATIONS[loadStatus]}>
          <PillButton label="Retry" onPress={() => runAction(loadStore())} />
          <PillButton
            label="Save raw data"
            variant="secondary"
            onPress={() => runAction(shareRawData())}
          />
        </EmptyState>
      </ScrollBody>
    </ScreenFrame>
  );
};

export default LoadFailureScreen;
