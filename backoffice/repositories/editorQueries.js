// The TanStack Query definitions for the reads of an editor `repository`.
import {
  infiniteQueryOptions,
  QueryClient,
  queryOptions,
} from '@tanstack/react-query';
import { MINUTE_MS } from '../../functions/contract/calendarDates';

// Without 'always', a request made offline would wait silently instead of failing.
const NETWORK_MODE = 'always';

export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: NETWORK_MODE,
        refetchInterval: MINUTE_MS,
        refetchOnReconnect: true,
        retry: false,
      },
      mutations: { networkMode: NETWORK_MODE },
    },
  });

export const createEditorQueries = repository => ({
  workspace: queryOptions({
    queryKey: ['workspace'],
    queryFn: ({ signal }) => repository.fetchWorkspace(signal),
    // Signing in has just fetched it.
    refetchOnMount: false,
  }),
  pastHours: queryOptions({
    queryKey: ['pastHours'],
    queryFn: ({ signal }) => repository.fetchPastHours(signal),
  }),
  recentChanges: infiniteQueryOptions({
    queryKey: ['recentChanges'],
    queryFn: ({ pageParam, signal }) =>
      repository.fetchRecentChanges(pageParam, signal),
    initialPageParam: null,
    getNextPageParam: ({ nextBefore }) => nextBefore,
  }),
});
