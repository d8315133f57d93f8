import { useNavigation } from '@react-navigation/native';

import type { CaregiverPreview } from '../../../../domain/search/preview';
import { useFavorites } from '../../../hooks/search/useFavorites';
import { Carousel } from '../components/Carousel';
import { PreviewCard } from '../components/PreviewCard';

export function PreviewCarousel({ previews }: { previews: CaregiverPreview[] }) {
  const navigation = useNavigation();
  const { favoriteIds, toggleFavorite } = useFavorites();

  function renderPreview(preview: CaregiverPreview) {
    const { caregiverId } = preview.caregiver;
    return (
      <PreviewCard
        preview={preview}
        isFavorite={favoriteIds.includes(caregiverId)}
        onOpen={() => navigation.navigate('Caregiver', { caregiverId })}
        onToggleFavorite={() => toggleFavorite(caregiverId)}
      />
    );
  }

  return (
    <Carousel
      items={previews}
      getKey={({ caregiver }) => caregiver.caregiverId}
      renderItem={renderPreview}
    />
  );
}
