import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSelector } from 'react-redux';
import CalendarScreen from '../screens/CalendarScreen';
import HistoryScreen from '../screens/HistoryScreen';
import HomeScreen from '../screens/HomeScreen';
import OnboardingScreen from '../screens/OnboardingScreen';
import ParksScreen from '../screens/ParksScreen';
import { selectSettings } from '../store/selectors';
import ScreenLayout from './ScreenLayout';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

const SCREEN_OPTIONS = { headerShown: false, freezeOnBlur: true };

const renderScreenLayout = props => <ScreenLayout {...props} />;
const renderTabBar = props => <TabBar {...props} />;

// Onboarding takes the tabs' place at the bottom of the stack, so that a link can open above it.
const TabNavigator = () => {
  const hasOnboarded = useSelector(state => selectSettings(state).hasOnboarded);
  if (!hasOnboarded) {
    return <OnboardingScreen />;
  }
  return (
    <Tab.Navigator
      screenOptions={SCREEN_OPTIONS}
      screenLayout={renderScreenLayout}
      tabBar={renderTabBar}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Parks" component={ParksScreen} />
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
    </Tab.Navigator>
  );
};

export default TabNavigator;
