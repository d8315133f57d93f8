import { randomUUID } from 'node:crypto';

import { buildMediaPath } from '../../domain/media';

export function buildUniquePath(userId, directory = 'photos') {
  return buildMediaPath({ userId, directory, fileId: randomUUID() });
}

/**
 * The checks that every MediaStore must pass, by title. Each takes the runner's `expect` and
 * `{ store, userId, createFile(text), readUrl(url) }`. `readUrl` gives '' for a missing file.
 */
export const MEDIA_STORE_CONTRACT = {
  async 'returns the prefix followed by the path'(expect, { store, userId, createFile }) {
    const path = buildUniquePath(userId);
    expect(await store.upload(createFile('first'), path)).toBe(store.urlPrefix + path);
  },

  async 'keeps the first upload of a path'(expect, { store, userId, createFile, readUrl }) {
    const path = buildUniquePath(userId);
    await store.upload(createFile('first'), path);
    expect(await readUrl(await store.upload(createFile('second'), path))).toBe('first');
  },

  async 'serves nothing from a removed path, even after a new upload'(
    expect,
    { store, userId, createFile, readUrl },
  ) {
    const path = buildUniquePath(userId);
    await store.remove(await store.upload(createFile('first'), path));
    expect(await readUrl(await store.upload(createFile('second'), path))).toBe('');
  },
};
