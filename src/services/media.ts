import { AppError } from '../../domain/errors';
import { LIMITS } from '../../domain/limits';
import { buildMediaPath, parseMediaUrl, type MediaLocation } from '../../domain/media';
import { MINUTE_MS } from '../../domain/time';
import type { MediaFile, MediaStore } from '../ports/mediaStore';
import { getConfiguration } from './configuration';
import { assertOnline } from './connectivity';
import { raceTimeout } from './timeout';

export const UPLOAD_TIMEOUT_MS = 2 * MINUTE_MS;

export function requireMediaStore(): MediaStore {
  const { mediaStore } = getConfiguration();
  if (!mediaStore) throw new AppError('mediaUnavailable');
  return mediaStore;
}

/** Returns the media URL. Repeating an upload with the same `location` is safe. */
export async function uploadMedia(file: MediaFile, location: MediaLocation): Promise<string> {
  const mediaStore = requireMediaStore();
  if (file.sizeBytes > LIMITS.uploadBytes) throw new AppError('uploadTooLarge');
  assertOnline();

  try {
    return await raceTimeout(mediaStore.upload(file, buildMediaPath(location)), UPLOAD_TIMEOUT_MS);
  } catch (error) {
    throw error instanceof AppError ? error : new AppError('unreachable');
  }
}

/** Returns null for a URL outside the media prefix, so that no message can point a phone elsewhere. */
export function resolveMediaUrl(url: string): { uri: string; isPrivate: boolean } | null {
  const { mediaStore } = getConfiguration();
  const location = mediaStore && parseMediaUrl(url, mediaStore.urlPrefix);
  if (!location) return null;
  return { uri: mediaStore.getDownloadUri(url), isPrivate: location.directory === 'private' };
}

/** Best effort: a file that is left behind is removed with the account. */
export function discardMedia(url: string): void {
  getConfiguration()
    .mediaStore?.remove(url)
    .catch(() => {});
}
