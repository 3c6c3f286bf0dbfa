import { MutationCache, QueryClient } from '@tanstack/react-query';

/** Starts the key of everything read from the database. */
export const BOOKS_KEY = 'books';

export function createQueryClient() {
  const client: QueryClient = new QueryClient({
    defaultOptions: {
      // The data is local: it needs no network and changes only when the app writes.
      queries: { networkMode: 'always', staleTime: Infinity, retry: false, throwOnError: true },
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      // Hidden screens forget what they read, and read again when they come back into view.
      onSuccess: () => {
        client.removeQueries({ queryKey: [BOOKS_KEY], type: 'inactive' });
        return client.invalidateQueries({ queryKey: [BOOKS_KEY] });
      },
    }),
  });
  return client;
}
