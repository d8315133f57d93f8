import { Directory, File, Paths } from 'expo-file-system';

const EXTENSION = '.jpg';

// The system purges the cache directory, and iOS moves the documents directory on each update,
// so files go in documents and their absolute paths are never stored.
function getDirectory(): Directory {
  return new Directory(Paths.document, 'outbox');
}

function getFile(itemId: string): File {
  return new File(getDirectory(), itemId + EXTENSION);
}

/** The photo files of outbox items, by item id. */
export const outboxPhotos = {
  async save(itemId: string, sourceUri: string): Promise<void> {
    getDirectory().create({ idempotent: true });
    await new File(sourceUri).copy(getFile(itemId));
  },

  async findUri(itemId: string): Promise<string | null> {
    const file = getFile(itemId);
    return file.exists ? file.uri : null;
  },

  async remove(itemId: string): Promise<void> {
    const file = getFile(itemId);
    if (file.exists) file.delete();
  },

  async listIds(): Promise<string[]> {
    const directory = getDirectory();
    return directory.exists ? directory.list().map(({ name }) => name.replace(EXTENSION, '')) : [];
  },
};
