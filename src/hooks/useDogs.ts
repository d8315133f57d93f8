import { createDogsSource } from '../services/dogs';
import { useUserId } from './useCurrentUser';
import { useListener } from './useListener';

/** The signed-in user's dogs that are not archived, by name. */
export function useDogs() {
  return useListener(createDogsSource(useUserId()));
}
