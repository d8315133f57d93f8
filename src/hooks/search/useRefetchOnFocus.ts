import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { ActionName } from '../../../domain/contract';

/** A tab stays mounted, so its queries would otherwise never learn of changes made meanwhile. */
export function useRefetchOnFocus(action: ActionName): void {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      void queryClient.invalidateQueries({ queryKey: [action] }, { cancelRefetch: false });
    }, [queryClient, action]),
  );
}
