import { QueryClient } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // Queries also run offline, where they read the device's copy or fail at once.
        networkMode: 'always',
        refetchOnReconnect: true,
        // The server has already waited 10 s for the source; the shopper decides on another try.
        retry: false,
      },
    },
  });
}
