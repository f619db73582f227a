import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useCallback, useState } from 'react';
import Snackbar from '../../components/common/Snackbar';
import { WorkspaceContext } from '../context/WorkspaceContext';
import { useServerWorkspace } from '../hooks/useServerWorkspace';
import AttentionScreen from '../screens/AttentionScreen';
import HoursImportScreen from '../screens/HoursImportScreen';
import RecordListScreen from '../screens/RecordListScreen';
import TilesScreen from '../screens/TilesScreen';
import TodayScreen from '../screens/TodayScreen';
import { linking } from './linking';
import RecordRoute from './RecordRoute';

const Stack = createNativeStackNavigator();

const WorkspaceRoot = ({ connection, onSignOut }) => {
  const workspace = useServerWorkspace(connection);
  const [toast, showToast] = useState(null);
  const dismissToast = useCallback(() => showToast(null), []);
  return (
    <WorkspaceContext value={{ ...workspace, showToast, signOut: onSignOut }}>
      <NavigationContainer
        theme={DarkTheme}
        linking={linking}
        documentTitle={{ enabled: false }}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tiles" component={TilesScreen} />
          <Stack.Screen name="Today" component={TodayScreen} />
          <Stack.Screen name="Attention" component={AttentionScreen} />
          <Stack.Screen name="RecordList" component={RecordListScreen} />
          <Stack.Screen name="Record" component={RecordRoute} />
          <Stack.Screen name="HoursImport" component={HoursImportScreen} />
        </Stack.Navigator>
      </NavigationContainer>
      {toast && (
        <Snackbar key={toast.message} {...toast} onDismiss={dismissToast} />
      )}
    </WorkspaceContext>
  );
};

export default WorkspaceRoot;
