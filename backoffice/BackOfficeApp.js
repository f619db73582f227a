import { QueryClientProvider } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import ErrorBoundary from '../components/common/ErrorBoundary';
import LoadingState from '../components/common/LoadingState';
import ToastHost from '../components/common/ToastHost';
import { colors } from '../theme';
import { useSignIn } from './hooks/useSignIn';
import WorkspaceRoot from './navigation/WorkspaceRoot';
import PageFailureScreen from './screens/PageFailureScreen';
import SignInScreen from './screens/SignInScreen';

const BackOfficeApp = () => {
  const { connection, isRestoring, signOut, ...signInProps } = useSignIn();
  return (
    <SafeAreaProvider style={styles.root}>
      <ErrorBoundary
        onError={reportError}
        renderFallback={() => (
          <PageFailureScreen
            onRetry={() => location.assign(location.pathname)}
          />
        )}
      >
        {isRestoring && <LoadingState message="Loading the catalog…" />}
        {connection && (
          <QueryClientProvider client={connection.queryClient}>
            <ToastHost>
              <WorkspaceRoot connection={connection} onSignOut={signOut} />
            </ToastHost>
          </QueryClientProvider>
        )}
        {!isRestoring && !connection && <SignInScreen {...signInProps} />}
      </ErrorBoundary>
    </SafeAreaProvider>
  );
};

const styles = StyleSheet.create({
  root: { backgroundColor: colors.page },
});

export default BackOfficeApp;
