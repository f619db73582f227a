import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { useForegroundRefresh } from '../hooks/useForegroundRefresh';
import { selectViewContext } from '../store/contexts';
import { appBackgrounded } from '../store/listeners';
import { selectPendingLink } from '../store/selectors';
import { pendingLinkChanged } from '../store/transientSlice';
import { colors } from '../theme';
import CelebrationHost from './CelebrationHost';
import { getLinkState } from './linking';
import StackNavigator from './StackNavigator';

const THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    background: colors.page,
    primary: colors.sage,
  },
};

const AppNavigator = () => {
  const dispatch = useDispatch();
  const store = useStore();
  const navigationRef = useNavigationContainerRef();
  const pendingLink = useSelector(selectPendingLink);
  const [isReady, setIsReady] = useState(false);
  useForegroundRefresh();

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'background') {
        dispatch(appBackgrounded());
      }
    });
    return () => subscription.remove();
  }, [dispatch]);

  // The container's own `linking` prop drops a link that arrives before the store has loaded.
  useEffect(() => {
    if (isReady && pendingLink) {
      dispatch(pendingLinkChanged(null));
      navigationRef.resetRoot(
        getLinkState(selectViewContext(store.getState()), pendingLink),
      );
    }
  }, [isReady, pendingLink, dispatch, navigationRef, store]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={THEME}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <StackNavigator />
      <CelebrationHost />
    </NavigationContainer>
  );
};

export default AppNavigator;
