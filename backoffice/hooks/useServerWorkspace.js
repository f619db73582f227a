import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { indexRecords } from '../../functions/contract/editingRules';
import { getParkDate } from '../../functions/contract/parkTime';
import { mergeRecordSets } from '../../functions/contract/recordTypes';
import { areChangesStored } from '../services/changeService';

const REFRESH_INTERVAL_MS = 60 * 1000;

/** Holds the editor's records and crowd words, keeps them current and saves changes to them. */
export const useServerWorkspace = ({ repository, initialWorkspace }) => {
  const [workspace, setWorkspace] = useState(initialWorkspace);
  const [refreshError, setRefreshError] = useState(null);
  // Incremented by each save and refresh, so that an older response is discarded.
  const generation = useRef(0);

  /** Returns the fetched workspace, or null where the request fails. */
  const refresh = useCallback(async () => {
    generation.current += 1;
    const requestGeneration = generation.current;
    try {
      const latestWorkspace = await repository.fetchWorkspace();
      if (generation.current === requestGeneration) {
        setWorkspace(latestWorkspace);
      }
      setRefreshError(null);
      return latestWorkspace;
    } catch (error) {
      setRefreshError(error.message);
      return null;
    }
  }, [repository]);

  useEffect(() => {
    const refreshIfVisible = () => document.hidden || refresh();
    const timer = setInterval(refreshIfVisible, REFRESH_INTERVAL_MS);
    document.addEventListener('visibilitychange', refreshIfVisible);
    return () => {
      clearInterval(timer);
      document.removeEventListener('visibilitychange', refreshIfVisible);
    };
  }, [refresh]);

  const applySave = getSavedFields => {
    generation.current += 1;
    setWorkspace(current => ({ ...current, ...getSavedFields(current) }));
  };

  const saveChanges = async changes => {
    try {
      const { records } = await repository.saveChanges(changes);
      // indexRecords keeps the last record of each id.
      applySave(current => ({
        records: mergeRecordSets([current.records, records]),
      }));
    } catch (error) {
      const latestWorkspace =
        error.code === 'version_conflict' ? await refresh() : null;
      // A retry after a lost response conflicts with its own first attempt.
      const isAlreadySaved =
        latestWorkspace &&
        areChangesStored(indexRecords(latestWorkspace.records), changes);
      if (!isAlreadySaved) {
        throw error;
      }
    }
  };

  const saveCrowdWord = async (parkId, crowd) => {
    const { crowdWords } = await repository.saveCrowdWord(parkId, crowd);
    applySave(current => ({
      crowdWords: { ...current.crowdWords, ...crowdWords },
    }));
  };

  const { editor, crowdWords, records, serverTime } = workspace;
  const index = useMemo(() => indexRecords(records), [records]);
  const now = Date.parse(serverTime);
  return {
    editor,
    crowdWords,
    index,
    now,
    today: getParkDate(now),
    refreshError,
    refresh,
    saveChanges,
    saveCrowdWord,
  };
};
