import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { buildMediaPath, type MediaLocation } from '../../domain/media';
import type { MediaAdmin } from '../../functions/src/ports/mediaAdmin';
import { DEV_MEDIA_URL_PREFIX } from '../environment';

export interface MediaFiles extends MediaAdmin {
  getFilePath(location: MediaLocation): string;
  /** Returns the media URL. Rejects with `EEXIST` if the file exists: uploads are write-once. */
  writeFileOnce(location: MediaLocation, bytes: Uint8Array): Promise<string>;
}

/** Keeps uploads in a directory, so that every device on the local stack sees the same photos. */
export function createMediaFiles(stateDirectory: string): MediaFiles {
  const mediaDirectory = path.join(stateDirectory, 'media');

  function getFilePath(location: MediaLocation): string {
    return path.join(mediaDirectory, buildMediaPath(location));
  }

  return {
    urlPrefix: DEV_MEDIA_URL_PREFIX,
    getFilePath,
    async writeFileOnce(location, bytes) {
      const filePath = getFilePath(location);
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(filePath, bytes, { flag: 'wx' });
      return DEV_MEDIA_URL_PREFIX + buildMediaPath(location);
    },
    removeUserFiles: (userId) =>
      rm(path.join(mediaDirectory, userId), { recursive: true, force: true }),
  };
}
