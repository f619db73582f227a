import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { attemptThunk } from '../store/attemptThunks';
import { previewImport } from '../store/spreadsheetThunks';

/** Returns { progress }, then { preview } or { failure }. It starts over when an argument changes. */
export const useImportPreview = (rows, columnIndexes, preferredPassId) => {
  const dispatch = useDispatch();
  const [status, setStatus] = useState({ progress: 0 });

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const onProgress = progress => setStatus({ progress });
    onProgress(0);
    dispatch(
      attemptThunk(
        previewImport(
          { rows, columnIndexes, preferredPassId },
          { onProgress, signal },
        ),
      ),
    ).then(
      ({ result, failure }) =>
        signal.aborted || setStatus({ preview: result, failure }),
    );
    return () => controller.abort();
  }, [dispatch, rows, columnIndexes, preferredPassId]);

  return status;
};
