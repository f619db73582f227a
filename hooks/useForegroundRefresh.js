import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import { MINUTE_MS } from '../functions/contract/calendarDates';
import { refreshExternalState } from '../store/foregroundThunks';

const REFRESH_INTERVAL_MS = 5 * MINUTE_MS;

/** Refreshes on opening, on return to the app, and every five minutes while it is in view. */
export const useForegroundRefresh = () => {
  const dispatch = useDispatch();

  useEffect(() => {
    const refreshIfVisible = () => {
      if (!['background', 'inactive'].includes(AppState.currentState)) {
        dispatch(refreshExternalState());
      }
    };
    refreshIfVisible();
    const timer = setInterval(refreshIfVisible, REFRESH_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', refreshIfVisible);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [dispatch]);
};
