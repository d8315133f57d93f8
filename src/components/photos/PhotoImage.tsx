import { useQuery } from '@tanstack/react-query';

import { outboxPhotos } from '../../services/outboxPhotos';
import { MediaImage } from '../ui/MediaImage';
import { LocalImage, type LocalImageProps } from './LocalImage';

export interface PhotoLocation {
  /** A MediaStore URL, public or private. Null until the photo has been uploaded. */
  url: string | null;
  /** Set while the outbox holds the photo's file, which then shows with no download. */
  outboxItemId?: string;
}

type ImageProps = Omit<LocalImageProps, 'uri'>;

function OutboxImage({ itemId, ...props }: ImageProps & { itemId: string }) {
  const { data: uri = null } = useQuery({
    queryKey: ['outboxPhotoUri', itemId],
    queryFn: () => outboxPhotos.findUri(itemId),
    staleTime: Infinity,
  });
  return <LocalImage uri={uri} {...props} />;
}

export function PhotoImage({ photo, ...props }: ImageProps & { photo: PhotoLocation }) {
  return photo.outboxItemId ? (
    <OutboxImage itemId={photo.outboxItemId} {...props} />
  ) : (
    <MediaImage url={photo.url} {...props} />
  );
}
