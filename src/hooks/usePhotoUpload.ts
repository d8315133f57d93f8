import { useIsMutating, useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import type { MediaDirectory } from '../../domain/media';
import { uploadMedia } from '../services/media';
import type { PhotoSource, PreparedPhoto } from '../services/photoPicker';
import { useUserId } from './useCurrentUser';
import { PHOTO_MUTATION_KEY, usePhotoPicker } from './usePhotoPicker';

interface PendingUpload {
  photo: PreparedPhoto;
  fileId: string;
}

/** Picks and uploads a form's photos. After a failure, `retry` sends the same photos again. */
export function usePhotoUpload(directory: MediaDirectory, onUploaded: (urls: string[]) => void) {
  const userId = useUserId();
  const { pickPhotos, isPreparing } = usePhotoPicker();
  const mutation = useMutation({
    mutationKey: PHOTO_MUTATION_KEY,
    mutationFn: (uploads: PendingUpload[]) =>
      Promise.all(
        uploads.map(({ photo, fileId }) => uploadMedia(photo, { userId, directory, fileId })),
      ),
    onSuccess: (urls) => onUploaded(urls),
  });

  async function pickAndUpload(source: PhotoSource, limit = 1): Promise<void> {
    const photos = await pickPhotos(source, limit);
    if (photos.length > 0)
      mutation.mutate(photos.map((photo) => ({ photo, fileId: randomUUID() })));
  }

  return {
    pickAndUpload,
    isUploading: isPreparing || mutation.isPending,
    error: mutation.error,
    retry: () => mutation.variables && mutation.mutate(mutation.variables),
  };
}

/** A form must not be saved while this is true, or it would lose the photo. */
export function useIsUploadingPhoto(): boolean {
  return useIsMutating({ mutationKey: PHOTO_MUTATION_KEY }) > 0;
}
