import {
  DarkTheme,
  NavigationContainer,
  useIsFocused,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import DialogHost from '../../components/common/DialogHost';
import { useToast } from '../../utils/useToast';
import ToastScope from '../../components/common/ToastScope';
import { WorkspaceContext } from '../context/WorkspaceContext';
import { useServerWorkspace } from '../hooks/useServerWorkspace';
import AttentionScreen from '../screens/AttentionScreen';
import HoursImportScreen from '../screens/HoursImportScreen';
import RecentChangesScreen from '../screens/RecentChangesScreen';
import RecordListScreen from '../screens/RecordListScreen';
import TilesScreen from '../screens/TilesScreen';
import TodayScreen from '../screens/TodayScreen';
import { linking } from './linking';
import PastHoursLoader from './PastHoursLoader';
import RecordRoute from './RecordRoute';

const Stack = createNativeStackNavigator();

const ScreenLayout = ({ route, children }) => (
  <ToastScope isFocused={useIsFocused()}>
    <PastHoursLoader route={route}>{children}</PastHoursLoader>
  </ToastScope>
);

const renderScreenLayout = props => <ScreenLayout {...props} />;

const WorkspaceRoot = ({ connection, onSignOut }) => {
  const workspace = useServerWorkspace(connection);
  const showToast = useToast();
  return (
    <WorkspaceContext value={{ ...workspace, showToast, signOut: onSignOut }}>
      <DialogHost>
        <NavigationContainer
          theme={DarkTheme}
          linking={linking}
          documentTitle={{ enabled: false }}
        >
          <Stack.Navigator
            screenOptions={{ headerShown: false }}
            screenLayout={renderScreenLayout}
          >
            <Stack.Screen name="Tiles" component={TilesScreen} />
            <Stack.Screen name="Today" component={TodayScreen} />
            <Stack.Screen name="Attention" component={AttentionScreen} />
            <Stack.Screen
              name="RecentChanges"
              component={RecentChangesScreen}
            />
            <Stack.Screen name="RecordList" component={RecordListScreen} />
            <Stack.Screen name="Record" component={RecordRoute} />
            <Stack.Screen name="HoursImport" component={HoursImportScreen} />
          </Stack.Navigator>
        </NavigationContainer>
      </DialogHost>
    </WorkspaceContext>
  );
};

export default WorkspaceRoot;
