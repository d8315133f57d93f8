import { createStore, del, get, keys, set } from 'idb-keyval';

// A `blob:` URL dies on reload, so the bytes go in IndexedDB. Private Safari refuses Blob values.
const database = createStore('outbox', 'photos');
const objectUrls = new Map<string, string>();

/** The photo files of outbox items, by item id. */
export const outboxPhotos = {
  async save(itemId: string, sourceUri: string): Promise<void> {
    const response = await fetch(sourceUri);
    await set(itemId, await response.arrayBuffer(), database);
  },

  async findUri(itemId: string): Promise<string | null> {
    const bytes = await get<ArrayBuffer>(itemId, database);
    if (!bytes) return null;

    const url =
      objectUrls.get(itemId) ?? URL.createObjectURL(new Blob([bytes], { type: 'image/jpeg' }));
    objectUrls.set(itemId, url);
    return url;
  },

  async remove(itemId: string): Promise<void> {
    await del(itemId, database);
    const url = objectUrls.get(itemId);
    if (url) URL.revokeObjectURL(url);
    objectUrls.delete(itemId);
  },

  listIds(): Promise<string[]> {
    return keys<string>(database);
  },
};
