import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import { MINUTE_MS } from '../functions/contract/calendarDates';
import { refreshExternalState } from '../store/foregroundThunks';
import { useAdapters } from './useAdapters';

const REFRESH_INTERVAL_MS = 5 * MINUTE_MS;

/** Refreshes on opening, on return to the app, when the connection returns, and every five minutes while it is in view. */
export const useForegroundRefresh = () => {
  const dispatch = useDispatch();
  const { network } = useAdapters();

  useEffect(() => {
    const refreshIfVisible = () => {
      if (!['background', 'inactive'].includes(AppState.currentState)) {
        dispatch(refreshExternalState());
      }
    };
    refreshIfVisible();
    const timer = setInterval(refreshIfVisible, REFRESH_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', refreshIfVisible);
    const unsubscribeFromNetwork = network.onReconnect(refreshIfVisible);
    return () => {
      unsubscribeFromNetwork();
      clearInterval(timer);
      subscription.remove();
    };
  }, [dispatch, network]);
};
