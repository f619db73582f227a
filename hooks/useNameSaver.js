import { useDispatch } from 'react-redux';
import { attemptThunk } from '../store/attemptThunks';

/** Returns a function that runs a thunk and resolves its error message, as NameDialog's `onSave` does. */
export const useNameSaver = () => {
  const dispatch = useDispatch();
  return async thunk => (await dispatch(attemptThunk(thunk))).failure?.message;
};
