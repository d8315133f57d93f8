import type { DogSize } from '../../../domain/dog';
import type { CareQuery } from '../../../domain/search/search';
import { useBookingDraft } from '../booking/useBookingDraft';
import { useSearchLocation } from './useSearchLocation';

/** Lets an owner see prices before choosing a dog. The screens say so. */
const FALLBACK_DOG_SIZES: DogSize[] = ['medium'];

/** Returns null while there are no valid dates or the owner's dogs are still loading. */
export function useCareQuery(): CareQuery | null {
  const { schedule, dogs, ownerDogs } = useBookingDraft();
  const { lat, lng, borough } = useSearchLocation().location;

  const areDogsLoading = ownerDogs.data === undefined && ownerDogs.error === null;
  if (!schedule || areDogsLoading) return null;
  return {
    schedule,
    dogSizes: dogs.length > 0 ? dogs.map((dog) => dog.size) : FALLBACK_DOG_SIZES,
    location: { lat, lng, borough },
  };
}
