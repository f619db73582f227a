import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { attemptThunk } from '../store/attemptThunks';
import { useToast } from '../utils/useToast';

/** Returns `runAction(thunk, onSuccess)`, which shows a failure as a toast. */
export const useAction = () => {
  const dispatch = useDispatch();
  const showToast = useToast();

  return useCallback(
    async function runAction(thunk, onSuccess) {
      const { result, failure } = await dispatch(attemptThunk(thunk));
      if (!failure) {
        onSuccess?.(result);
        return;
      }
      const retryAction = {
        label: 'Try again',
        onPress: () => runAction(thunk, onSuccess),
      };
      showToast({
        message: failure.message,
        isError: true,
        action: failure.isRetryable ? retryAction : undefined,
      });
    },
    [dispatch, showToast],
  );
};
