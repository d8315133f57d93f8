import { useState } from 'react';

import { ResourceView } from '../../../components/ui/ResourceView';
import { Section } from '../../../components/ui/Section';
import { useFavorites } from '../../../hooks/search/useFavorites';
import { useRefetchOnFocus } from '../../../hooks/search/useRefetchOnFocus';
import { useSearchLocation } from '../../../hooks/search/useSearchLocation';
import { useActionQuery } from '../../../hooks/useActionQuery';
import { ownerHomeText } from '../../../i18n/ownerHome';
import { CarouselSkeleton } from '../components/CarouselSkeleton';
import { PreviewCarousel } from './PreviewCarousel';

const ACTION = 'search.listByIds';

export function FavoritesSection() {
  const { favoriteIds } = useFavorites();
  const { lat, lng } = useSearchLocation().location;
  const input = { location: { lat, lng }, caregiverIds: favoriteIds };
  const favorites = useActionQuery(ACTION, favoriteIds.length > 0 ? input : null, {
    persist: true,
  });
  useRefetchOnFocus(ACTION);

  // Each heart changes the query. The last answer stays up meanwhile, so the carousel does not flash.
  const [lastPreviews, setLastPreviews] = useState(favorites.data);
  if (favorites.data && favorites.data !== lastPreviews) setLastPreviews(favorites.data);
  const previews = lastPreviews?.filter(({ caregiver }) =>
    favoriteIds.includes(caregiver.caregiverId),
  );

  if (favoriteIds.length === 0 || previews?.length === 0) return null;
  return (
    <Section title={ownerHomeText.favorites}>
      <ResourceView resource={{ ...favorites, data: previews }} skeleton={<CarouselSkeleton />}>
        {(data) => <PreviewCarousel previews={data} />}
      </ResourceView>
    </Section>
  );
}
