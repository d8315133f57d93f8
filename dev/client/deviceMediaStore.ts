import { File, Paths } from 'expo-file-system';

import type { MediaStore } from '../../src/ports/mediaStore';
import { DEV_MEDIA_URL_PREFIX } from '../environment';

function getStoredFile(url: string): File {
  return new File(Paths.document, url.replace(DEV_MEDIA_URL_PREFIX, 'media/'));
}

/** Keeps files on the phone and loads them by file URL. No other device can see them. */
export const deviceMediaStore: MediaStore = {
  urlPrefix: DEV_MEDIA_URL_PREFIX,
  getDownloadUri: (url) => getStoredFile(url).uri,

  async upload(file, path) {
    const url = DEV_MEDIA_URL_PREFIX + path;
    const storedFile = getStoredFile(url);
    if (!storedFile.exists) {
      storedFile.parentDirectory.create({ intermediates: true, idempotent: true });
      await new File(file.uri).copy(storedFile);
    }
    return url;
  },

  async remove(url) {
    const storedFile = getStoredFile(url);
    if (storedFile.exists) storedFile.write('');
  },
};
