import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { attemptThunk } from '../store/attemptThunks';
import { previewImport } from '../store/spreadsheetThunks';

const PROGRESS_STEP_PERCENT = 5;

/**
 * Returns { preview, failure, isCurrent, percent }. After a change of `table` or `choices`, and
 * after a failure, the last preview stays, so that its controls do not leave the screen.
 */
export const useImportPreview = (table, choices) => {
  const dispatch = useDispatch();
  const [outcome, setOutcome] = useState({});
  const [percent, setPercent] = useState(0);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const onProgress = fraction =>
      setPercent(
        Math.floor((fraction * 100) / PROGRESS_STEP_PERCENT) *
          PROGRESS_STEP_PERCENT,
      );
    dispatch(
      attemptThunk(previewImport(table, { choices, onProgress, signal })),
    ).then(({ result, failure }) => {
      if (!signal.aborted) {
        setOutcome(({ preview }) => ({
          table,
          choices,
          failure,
          preview: result ?? preview,
        }));
      }
    });
    return () => controller.abort();
  }, [dispatch, table, choices]);

  const { preview, failure } = outcome;
  return {
    preview,
    failure,
    percent,
    isCurrent: outcome.table === table && outcome.choices === choices,
  };
};
