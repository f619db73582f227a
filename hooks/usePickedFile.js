import { useEffect, useState } from 'react';
import { useStore } from 'react-redux';
import { pickedFileChanged } from '../store/transientSlice';

/** Takes the picked file out of the store, so that it is freed with the screen. */
export const usePickedFile = () => {
  const store = useStore();
  const [file] = useState(() => store.getState().transient.pickedFile);

  useEffect(() => {
    store.dispatch(pickedFileChanged(null));
  }, [store]);

  return file;
};
