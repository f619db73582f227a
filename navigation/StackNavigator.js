import { createNativeStackNavigator } from '@react-navigation/native-stack';
import AddNightScreen from '../screens/AddNightScreen';
import EventDetailScreen from '../screens/EventDetailScreen';
import FindDayScreen from '../screens/FindDayScreen';
import HouseTrackerDemoScreen from '../screens/HouseTrackerDemoScreen';
import ImportVisitsScreen from '../screens/ImportVisitsScreen';
import LogPerkUseScreen from '../screens/LogPerkUseScreen';
import LogVisitScreen from '../screens/LogVisitScreen';
import NightDetailScreen from '../screens/NightDetailScreen';
import OwnPerkScreen from '../screens/OwnPerkScreen';
import ParkDetailScreen from '../screens/ParkDetailScreen';
import PassDetailScreen from '../screens/PassDetailScreen';
import PassFormScreen from '../screens/PassFormScreen';
import PastPassesScreen from '../screens/PastPassesScreen';
import PastVisitsScreen from '../screens/PastVisitsScreen';
import PaywallScreen from '../screens/PaywallScreen';
import PlanVisitScreen from '../screens/PlanVisitScreen';
import PrivacyScreen from '../screens/PrivacyScreen';
import RecapScreen from '../screens/RecapScreen';
import RenewalAdviceScreen from '../screens/RenewalAdviceScreen';
import RestoreBackupScreen from '../screens/RestoreBackupScreen';
import SettingsScreen from '../screens/SettingsScreen';
import ShareCardScreen from '../screens/ShareCardScreen';
import UpgradePassScreen from '../screens/UpgradePassScreen';
import ScreenLayout from './ScreenLayout';
import TabNavigator from './TabNavigator';
import TargetGuard from './TargetGuard';

const Stack = createNativeStackNavigator();

const SCREEN_OPTIONS = { headerShown: false };

const renderGuardedScreen = props => (
  <ScreenLayout>
    <TargetGuard {...props} />
  </ScreenLayout>
);

const StackNavigator = () => (
  <Stack.Navigator
    screenOptions={SCREEN_OPTIONS}
    screenLayout={renderGuardedScreen}
  >
    <Stack.Screen name="Tabs" component={TabNavigator} />
    <Stack.Screen name="AddNight" component={AddNightScreen} />
    <Stack.Screen name="EventDetail" component={EventDetailScreen} />
    <Stack.Screen name="FindDay" component={FindDayScreen} />
    <Stack.Screen name="HouseTrackerDemo" component={HouseTrackerDemoScreen} />
    <Stack.Screen name="ImportVisits" component={ImportVisitsScreen} />
    <Stack.Screen name="LogPerkUse" component={LogPerkUseScreen} />
    <Stack.Screen name="LogVisit" component={LogVisitScreen} />
    <Stack.Screen name="NightDetail" component={NightDetailScreen} />
    <Stack.Screen name="OwnPerk" component={OwnPerkScreen} />
    <Stack.Screen name="ParkDetail" component={ParkDetailScreen} />
    <Stack.Screen name="PassDetail" component={PassDetailScreen} />
    <Stack.Screen name="PassForm" component={PassFormScreen} />
    <Stack.Screen name="PastPasses" component={PastPassesScreen} />
    <Stack.Screen name="PastVisits" component={PastVisitsScreen} />
    <Stack.Screen name="Paywall" component={PaywallScreen} />
    <Stack.Screen name="PlanVisit" component={PlanVisitScreen} />
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
    <Stack.Screen name="Recap" component={RecapScreen} />
    <Stack.Screen name="RenewalAdvice" component={RenewalAdviceScreen} />
    <Stack.Screen name="RestoreBackup" component={RestoreBackupScreen} />
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="ShareCard" component={ShareCardScreen} />
    <Stack.Screen name="UpgradePass" component={UpgradePassScreen} />
  </Stack.Navigator>
);

export default StackNavigator;
