import { useContext } from 'react';
import { WorkspaceContext } from '../context/WorkspaceContext';

/** The result of useServerWorkspace, with `showToast` and `signOut`. */
export const useWorkspace = () => useContext(WorkspaceContext);
