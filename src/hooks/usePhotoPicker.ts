import { commonText } from '../i18n/common';
import { requireMediaStore } from '../services/media';
import {
  launchPhotoPicker,
  preparePhoto,
  type PhotoSource,
  type PreparedPhoto,
} from '../services/photoPicker';
import { useToast } from './useToast';

/** Returns a function that picks and prepares photos. A refused file gets a toast and is skipped. */
export function usePhotoPicker() {
  const { showToast, showError } = useToast();

  return async function pickPhotos(source: PhotoSource, limit = 1): Promise<PreparedPhoto[]> {
    const photos: PreparedPhoto[] = [];
    try {
      requireMediaStore();
      const assets = await launchPhotoPicker(source, limit);
      if (assets.length > limit)
        showToast({ text: commonText.photo.tooMany(limit), tone: 'danger' });

      // One at a time, because a decoded camera photo takes about 50 MB.
      for (const asset of assets.slice(0, limit)) {
        await preparePhoto(asset).then((photo) => photos.push(photo), showError);
      }
    } catch (error) {
      showError(error);
    }
    return photos;
  };
}
