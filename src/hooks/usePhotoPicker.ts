import { useMutation } from '@tanstack/react-query';

import { commonText } from '../i18n/common';
import { requireMediaStore } from '../services/media';
import {
  launchPhotoPicker,
  preparePhotos,
  type PhotoSource,
  type PickedPhoto,
  type PreparedPhoto,
} from '../services/photoPicker';
import { photoTargetChanged, type PhotoTarget } from '../store/chat/slice';
import { savePhotoTarget } from '../store/chat/thunks';
import { useAppDispatch } from '../store/hooks';
import { useToast } from './useToast';

/** Shared by a photo's preparation and its upload. */
export const PHOTO_MUTATION_KEY = ['photo'];

/**
 * `pickPhotos` picks and prepares photos. A refused file gets a toast and is skipped.
 * With a `target`, the photos reach it even if Android ends the app while the picker is open.
 */
export function usePhotoPicker(target: PhotoTarget | null = null) {
  const dispatch = useAppDispatch();
  const { showToast, showError } = useToast();

  const preparation = useMutation({
    mutationKey: PHOTO_MUTATION_KEY,
    mutationFn: (pickedPhotos: PickedPhoto[]) => preparePhotos(pickedPhotos, showError),
  });

  async function pickPhotos(source: PhotoSource, limit = 1): Promise<PreparedPhoto[]> {
    try {
      requireMediaStore();
      dispatch(savePhotoTarget(target));
      const pickedPhotos = await launchPhotoPicker(source, limit);
      if (pickedPhotos.length > limit) {
        showToast({ text: commonText.photo.tooMany(limit), tone: 'danger' });
      }
      return await preparation.mutateAsync(pickedPhotos.slice(0, limit));
    } catch (error) {
      showError(error);
      return [];
    } finally {
      dispatch(photoTargetChanged(null));
    }
  }

  return { pickPhotos, isPreparing: preparation.isPending };
}
