import { focusManager, MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { getErrorCode } from '../../domain/errors';
import { subscribeToForeground } from './connectivity';
import { reportUnexpectedError } from './crashReports';

focusManager.setEventListener(subscribeToForeground);

// `networkMode: 'always'` fails at once when offline. The default would hold a booking or a
// payment and send it later, unannounced.
export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: reportUnexpectedError }),
  mutationCache: new MutationCache({ onError: reportUnexpectedError }),
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: (failureCount, error) => failureCount < 1 && getErrorCode(error) === 'unreachable',
    },
    mutations: { networkMode: 'always' },
  },
});
