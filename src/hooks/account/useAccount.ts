import { createDocumentSource } from '../../services/listeners';
import { useUserId } from '../useCurrentUser';
import { useListener } from '../useListener';

/** The signed-in user's account record, which holds the sign-in address. */
export function useAccount() {
  return useListener(createDocumentSource('accounts', useUserId()));
}
