import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { SECOND_MS } from '../../../domain/time';
import type { LocationAccess } from '../../../domain/tracking/locationAccess';
import {
  readLocationAccess,
  requestLocationAccess,
} from '../../services/tracking/locationPermissions';
import { useToast } from '../useToast';

const QUERY_KEY = ['locationAccess'];
// Android's quick settings turn location off without the app leaving the foreground.
const POLL_INTERVAL_MS = 15 * SECOND_MS;

/** Undefined until it has been read. It is read again whenever the app returns to the foreground. */
export function useLocationAccess(isEnabled = true): LocationAccess | undefined {
  const { data, isError } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: readLocationAccess,
    enabled: isEnabled,
    refetchInterval: POLL_INTERVAL_MS,
  });
  return data ?? (isError ? 'servicesOff' : undefined);
}

/** Takes the current access, shows the system's prompt or settings, and yields the new access. */
export function useLocationAccessRequest() {
  const queryClient = useQueryClient();
  const { showError } = useToast();
  return useMutation({
    async mutationFn(access: LocationAccess) {
      await requestLocationAccess(access);
      return readLocationAccess();
    },
    onSuccess: (access) => queryClient.setQueryData(QUERY_KEY, access),
    onError: showError,
  });
}
