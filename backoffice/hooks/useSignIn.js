import { useCallback, useEffect, useState } from 'react';
import {
  createEditorQueries,
  createQueryClient,
} from '../repositories/editorQueries';
import { createEditorRepository } from '../repositories/editorRepository';

// In sessionStorage, so the key survives a reload but not the tab.
const STORAGE_KEY = 'gateworth-editor-key';

/** `connection` is { repository, queries, queryClient } once the server has accepted a key. */
export const useSignIn = () => {
  const [storedKey] = useState(() => sessionStorage.getItem(STORAGE_KEY));
  const [state, setState] = useState({ isRestoring: Boolean(storedKey) });

  const connect = useCallback(async key => {
    try {
      const repository = createEditorRepository(key);
      const queries = createEditorQueries(repository);
      // A client for each key, so that no editor sees another's cached records.
      const queryClient = createQueryClient();
      await queryClient.fetchQuery(queries.workspace);
      sessionStorage.setItem(STORAGE_KEY, key);
      setState({ connection: { repository, queries, queryClient } });
    } catch (error) {
      setState({ error: error.message });
    }
  }, []);

  useEffect(() => {
    if (storedKey) {
      connect(storedKey);
    }
  }, [storedKey, connect]);

  const onSignIn = typedKey => {
    const key = typedKey.trim();
    setState(key ? { isBusy: true } : { error: 'Enter your editor key.' });
    if (key) {
      connect(key);
    }
  };

  const signOut = () => {
    sessionStorage.removeItem(STORAGE_KEY);
    setState({});
  };

  return { ...state, onSignIn, signOut };
};
