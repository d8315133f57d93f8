import { useQuery } from '@tanstack/react-query';

import { outboxPhotos } from '../../services/outboxPhotos';
import { LocalImage, type LocalImageProps } from './LocalImage';

/** The photo of an outbox item, from the device's own copy. */
export function OutboxImage({
  itemId,
  ...props
}: Omit<LocalImageProps, 'uri'> & { itemId: string }) {
  const { data: uri = null } = useQuery({
    queryKey: ['outboxPhotoUri', itemId],
    queryFn: () => outboxPhotos.findUri(itemId),
    staleTime: Infinity,
  });
  return <LocalImage uri={uri} {...props} />;
}
