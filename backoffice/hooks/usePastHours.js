import { useQuery } from '@tanstack/react-query';
import { useWorkspace } from './useWorkspace';

/** While `isEnabled`, loads past park days into the workspace's index. Returns the query. */
export const usePastHours = isEnabled =>
  useQuery({ ...useWorkspace().queries.pastHours, enabled: isEnabled });
