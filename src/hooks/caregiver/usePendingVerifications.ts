import { createPendingVerificationsSource } from '../../services/operatorSources';
import { useListener } from '../useListener';

/** The operator's queue, oldest first. */
export function usePendingVerifications() {
  return useListener(createPendingVerificationsSource());
}
