import {
  notifyManager,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { indexRecords } from '../../functions/contract/editingRules';
import { getParkDate } from '../../functions/contract/parkTime';
import { mergeRecordSets } from '../../functions/contract/recordTypes';
import { areChangesStored } from '../services/changeService';

// indexRecords keeps the last record of each id.
const buildIndex = (records, pastExceptions) =>
  indexRecords(mergeRecordSets([{ hoursExceptions: pastExceptions }, records]));

// Cache updates reach components a task later. A screen opened by a save needs them first.
const waitForObservers = () =>
  new Promise(resolve => notifyManager.schedule(resolve));

/**
 * The editor's records and crowd words, and the saves that change them.
 * `index` has park days before yesterday only once usePastHours has loaded them.
 */
export const useServerWorkspace = ({ repository, queries }) => {
  const queryClient = useQueryClient();
  const workspaceKey = queries.workspace.queryKey;
  const pastHoursKey = queries.pastHours.queryKey;
  const { data: workspace, error, refetch } = useQuery(queries.workspace);
  const { data: pastHours } = useQuery({
    ...queries.pastHours,
    enabled: false,
  });
  const { editor, crowdWords, records, serverTime } = workspace;
  const index = useMemo(
    () => buildIndex(records, pastHours),
    [records, pastHours],
  );
  const now = Date.parse(serverTime);
  const today = getParkDate(now);

  /** As `index`, including responses that have not rendered yet. */
  const getLatestIndex = () =>
    buildIndex(
      queryClient.getQueryData(workspaceKey).records,
      queryClient.getQueryData(pastHoursKey),
    );

  const applySavedData = async saved => {
    // A response already on its way may predate the save.
    await queryClient.cancelQueries();
    queryClient.setQueryData(workspaceKey, current => ({
      ...current,
      records: mergeRecordSets([current.records, saved.records ?? {}]),
      crowdWords: { ...current.crowdWords, ...saved.crowdWords },
    }));
    const savedPastHours = (saved.records?.hoursExceptions ?? []).filter(
      ({ date }) => date < today,
    );
    queryClient.setQueryData(pastHoursKey, current =>
      current?.concat(savedPastHours),
    );
    queryClient.invalidateQueries();
    await waitForObservers();
  };

  const changesMutation = useMutation({
    mutationFn: repository.saveChanges,
    onSuccess: applySavedData,
  });
  const undoMutation = useMutation({
    mutationFn: repository.undoChange,
    onSuccess: applySavedData,
    onError: () => queryClient.invalidateQueries(),
  });
  const crowdWordMutation = useMutation({
    mutationFn: repository.saveCrowdWord,
    onSuccess: applySavedData,
  });

  /** Includes the past park days where `changes` has one. */
  const refetchRecords = async changes => {
    await Promise.all([
      refetch({ throwOnError: true }),
      changes.some(({ record }) => record.date < today) &&
        queryClient.fetchQuery(queries.pastHours),
    ]);
    await waitForObservers();
  };

  /** After a failure that `mayBeOutdated`, getLatestIndex has the records that caused it. */
  const saveChanges = async changes => {
    try {
      await changesMutation.mutateAsync(changes);
    } catch (failure) {
      if (!failure.mayBeOutdated) {
        throw failure;
      }
      await refetchRecords(changes);
      // A retry after a lost response conflicts with its own first attempt.
      if (!areChangesStored(getLatestIndex(), changes)) {
        throw failure;
      }
    }
  };

  return {
    editor,
    crowdWords,
    index,
    now,
    today,
    queries,
    refreshError: error?.message,
    refresh: refetch,
    getLatestIndex,
    refetchRecords,
    saveChanges,
    undoChange: undoMutation.mutateAsync,
    saveCrowdWord: crowdWordMutation.mutateAsync,
  };
};
