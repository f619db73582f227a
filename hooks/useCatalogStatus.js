import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { refreshParkData } from '../store/catalogThunks';
import {
  selectHasCatalog,
  selectIsRefreshing,
  selectNow,
  selectRefreshStatus,
  selectUpdatedAt,
} from '../store/selectors';
import { formatAge } from '../utils/dateFormats';

const selectAgeLabel = state =>
  selectUpdatedAt(state) &&
  formatAge(selectNow(state) - selectUpdatedAt(state));

export const useCatalogStatus = () => {
  const dispatch = useDispatch();
  // Only a refresh that the user asked for shows the pull-down spinner.
  const [isPulling, setIsPulling] = useState(false);

  const refresh = async () => {
    setIsPulling(true);
    await dispatch(refreshParkData());
    setIsPulling(false);
  };

  return {
    hasCatalog: useSelector(selectHasCatalog),
    isLoading: useSelector(selectIsRefreshing),
    hasFailed: useSelector(selectRefreshStatus) === 'failed',
    ageLabel: useSelector(selectAgeLabel),
    isPulling,
    refresh,
  };
};
