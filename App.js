import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import DialogHost from './components/common/DialogHost';
import ToastHost from './components/common/ToastHost';
import { AdaptersContext } from './context/AdaptersContext';
import AppRoot from './navigation/AppRoot';
import { colors } from './theme';

const App = ({ runtime: { adapters, store } }) => (
  <GestureHandlerRootView style={styles.root}>
    <StatusBar barStyle="light-content" />
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <Provider store={store}>
        <AdaptersContext value={adapters}>
          <DialogHost>
            <ToastHost>
              <AppRoot />
            </ToastHost>
          </DialogHost>
        </AdaptersContext>
      </Provider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.page },
});

export default App;
