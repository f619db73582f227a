import { useSelector } from 'react-redux';
import ErrorBoundary from '../components/common/ErrorBoundary';
import LoadingState from '../components/common/LoadingState';
import { useAdapters } from '../hooks/useAdapters';
import { useIncomingLinks } from '../hooks/useIncomingLinks';
import CrashScreen from '../screens/CrashScreen';
import LoadFailureScreen from '../screens/LoadFailureScreen';
import { selectLoadStatus } from '../store/selectors';
import AppNavigator from './AppNavigator';

/** Mounts the screens only once the user's records have loaded. */
const AppRoot = () => {
  const { crashReports } = useAdapters();
  const loadStatus = useSelector(selectLoadStatus);
  useIncomingLinks();

  if (loadStatus === 'loading') {
    return <LoadingState message="Opening your passes…" />;
  }
  if (loadStatus !== 'ready') {
    return <LoadFailureScreen loadStatus={loadStatus} />;
  }
  return (
    <ErrorBoundary
      onError={error => crashReports.captureError(error)}
      renderFallback={reset => <CrashScreen onReset={reset} />}
    >
      <AppNavigator />
    </ErrorBoundary>
  );
};

export default AppRoot;
