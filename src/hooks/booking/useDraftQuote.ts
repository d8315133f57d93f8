import { useActionQuery } from '../useActionQuery';
import { useBookingDraft } from './useBookingDraft';

/** The draft as a request to one caregiver, and its quote. `request` is null while incomplete. */
export function useDraftQuote(caregiverId: string) {
  const { schedule, dogs } = useBookingDraft();
  const dogIds = dogs.map((dog) => dog.id);
  const request = schedule && dogIds.length > 0 ? { ...schedule, caregiverId, dogIds } : null;
  const quote = useActionQuery('bookings.getQuote', request);
  return { request, quote };
}
