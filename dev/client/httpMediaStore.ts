import { AppError } from '../../domain/errors';
import type { MediaStore } from '../../src/ports/mediaStore';
import { DEV_MEDIA_URL_PREFIX } from '../environment';

const HTTP_CONFLICT = 409;
const HTTP_CONTENT_TOO_LARGE = 413;

interface HttpMediaStoreOptions {
  functionsUrl: string;
  getIdToken: () => Promise<string>;
  readFileBytes: (uri: string) => Promise<ArrayBuffer>;
}

/** Stores files through the `devMedia` function, so that every device sees the same photos. */
export function createHttpMediaStore({
  functionsUrl,
  getIdToken,
  readFileBytes,
}: HttpMediaStoreOptions): MediaStore {
  function getDownloadUri(url: string): string {
    return url.replace(DEV_MEDIA_URL_PREFIX, `${functionsUrl}/devMedia/`);
  }

  async function sendRequest(method: string, url: string, body?: ArrayBuffer): Promise<void> {
    const headers = { Authorization: `Bearer ${await getIdToken()}`, 'Content-Type': 'image/jpeg' };
    const { ok, status } = await fetch(getDownloadUri(url), { method, headers, body });
    if (status === HTTP_CONTENT_TOO_LARGE) throw new AppError('uploadTooLarge');
    if (!ok && status !== HTTP_CONFLICT)
      throw new Error(`${method} ${url} failed with status=${status}`);
  }

  return {
    urlPrefix: DEV_MEDIA_URL_PREFIX,
    getDownloadUri,
    async upload(file, path) {
      const url = DEV_MEDIA_URL_PREFIX + path;
      await sendRequest('PUT', url, await readFileBytes(file.uri));
      return url;
    },
    remove: (url) => sendRequest('DELETE', url),
  };
}
