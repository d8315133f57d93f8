import { Paths } from 'expo-file-system';
import { Image } from 'expo-image';

// The picker and the manipulator leave copies, ID photos among them, in a directory each.
// On iOS the picker can also write to the cache's root.
const PHOTO_COPY_NAME = /^(ImagePicker|ImageManipulator)$|\.(jpe?g|png|hei[cf]|webp)$/i;

export async function clearImageCaches(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  for (const entry of Paths.cache.list()) {
    if (PHOTO_COPY_NAME.test(entry.name)) entry.delete();
  }
}
