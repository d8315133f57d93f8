import { useEffect } from 'react';

import type { CaregiverPreview } from '../../../../domain/search/preview';
import { ResourceView } from '../../../components/ui/ResourceView';
import { Section } from '../../../components/ui/Section';
import { useFavorites } from '../../../hooks/search/useFavorites';
import { useRefetchOnFocus } from '../../../hooks/search/useRefetchOnFocus';
import { useSearchLocation } from '../../../hooks/search/useSearchLocation';
import { useActionQuery } from '../../../hooks/useActionQuery';
import { useCacheEntry } from '../../../hooks/useCacheEntry';
import { ownerHomeText } from '../../../i18n/ownerHome';
import { CarouselSkeleton } from '../components/CarouselSkeleton';
import { PreviewCarousel } from './PreviewCarousel';

const ACTION = 'search.listByIds';

export function FavoritesSection() {
  const { favoriteIds } = useFavorites();
  const { lat, lng } = useSearchLocation().location;
  const input = { location: { lat, lng }, caregiverIds: favoriteIds };
  const { data, error, retry } = useActionQuery(ACTION, favoriteIds.length > 0 ? input : null);
  useRefetchOnFocus(ACTION);

  // Each toggle changes the input. One entry for all inputs shows while the next reply loads.
  const { entry, saveEntry } = useCacheEntry<CaregiverPreview[]>(ACTION);
  useEffect(() => {
    if (data) saveEntry(data);
  }, [data, saveEntry]);
  const previews = (data ?? entry?.data)?.filter(({ caregiver }) =>
    favoriteIds.includes(caregiver.caregiverId),
  );

  if (favoriteIds.length === 0 || previews?.length === 0) return null;
  return (
    <Section title={ownerHomeText.favorites}>
      <ResourceView
        resource={{ data: previews, updatedAt: entry?.updatedAt ?? null, error, retry }}
        skeleton={<CarouselSkeleton />}
      >
        {(favorites) => <PreviewCarousel previews={favorites} />}
      </ResourceView>
    </Section>
  );
}
