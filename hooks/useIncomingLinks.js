import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { pendingLinkChanged } from '../store/transientSlice';
import { useAdapters } from './useAdapters';

/** Holds the launch link and later ones in the store, until the navigator can open them. */
export const useIncomingLinks = () => {
  const dispatch = useDispatch();
  const { linking } = useAdapters();

  useEffect(() => {
    const holdLink = url => url && dispatch(pendingLinkChanged(url));
    linking.getInitialURL().then(holdLink);
    const subscription = linking.addEventListener('url', ({ url }) =>
      holdLink(url),
    );
    return () => subscription.remove();
  }, [dispatch, linking]);
};
