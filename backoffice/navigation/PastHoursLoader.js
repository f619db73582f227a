import { useNavigation } from '@react-navigation/native';
import ScreenFrame from '../../components/common/ScreenFrame';
import ScrollBody from '../../components/common/ScrollBody';
import QueryStatus from '../components/QueryStatus';
import { usePastHours } from '../hooks/usePastHours';
import { useWorkspace } from '../hooks/useWorkspace';

// A park day's id ends with its date, and an import may name any date.
const needsPastHours = ({ name, params }, today) =>
  name === 'HoursImport' ||
  (params?.type === 'hoursExceptions' && params.id?.split('_').at(-1) < today);

/** Loads the past park days for a `route` that needs them, and then shows `children`. */
const PastHoursLoader = ({ route, children }) => {
  const navigation = useNavigation();
  const { index, today } = useWorkspace();
  const isNeeded = needsPastHours(route, today);
  const query = usePastHours(isNeeded);
  const isReady =
    !isNeeded || query.data || index.hoursExceptions.has(route.params?.id);
  return isReady ? (
    children
  ) : (
    <ScreenFrame title="Park days" onBack={navigation.goBack}>
      <ScrollBody>
        <QueryStatus query={query} loadingMessage="Loading park days…" />
      </ScrollBody>
    </ScreenFrame>
  );
};

export default PastHoursLoader;
