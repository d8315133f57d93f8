import * as ImagePicker from 'expo-image-picker';

import { AppError } from '../../domain/errors';
import { LIMITS } from '../../domain/limits';
import type { MediaFile } from '../ports/mediaStore';
import { readFileSize } from './fileSize';
import { encodeJpeg } from './jpegEncoder';

const MAX_SIDE_PX = 1600;
const JPEG_QUALITY = 0.8;

export type PhotoSource = 'camera' | 'frontCamera' | 'library';
export type PickedPhoto = ImagePicker.ImagePickerAsset;

/** A shrunk, upright JPEG with no metadata. */
export interface PreparedPhoto extends MediaFile {
  width: number;
  height: number;
}

async function openPicker(source: PhotoSource, selectionLimit: number) {
  if (source === 'library') {
    return ImagePicker.launchImageLibraryAsync({
      allowsMultipleSelection: selectionLimit > 1,
      orderedSelection: true,
      selectionLimit,
    });
  }

  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new AppError('cameraDenied');
  const { front, back } = ImagePicker.CameraType;
  return ImagePicker.launchCameraAsync({ cameraType: source === 'camera' ? back : front });
}

/** Returns no photos if the user cancels. */
export async function launchPhotoPicker(
  source: PhotoSource,
  selectionLimit: number,
): Promise<PickedPhoto[]> {
  try {
    const { assets } = await openPicker(source, selectionLimit);
    return assets ?? [];
  } catch (error) {
    // A browser's dialog lets the user choose any file. The picker's error for that has no code.
    const isWrongType = error instanceof Error && error.message.startsWith('Unsupported file type');
    throw isWrongType ? new AppError('fileNotImage') : error;
  }
}

/** Returns what was picked if Android ended the app while the picker was open, or nothing. */
export async function recoverPickedPhotos(): Promise<PickedPhoto[]> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'assets' in result ? (result.assets ?? []) : [];
}

/** Always re-encodes, because that is what drops the GPS tags. */
async function preparePhoto(picked: PickedPhoto): Promise<PreparedPhoto> {
  const pickedBytes = picked.fileSize ?? (await readFileSize(picked.uri));
  if (pickedBytes > LIMITS.pickedFileBytes) throw new AppError('pickedFileTooLarge');

  const jpeg = await encodeJpeg(picked.uri, MAX_SIDE_PX, JPEG_QUALITY).catch(() => {
    const isHeic = /\.hei[cf]$/i.test(picked.fileName ?? '');
    throw new AppError(isHeic ? 'heicUnsupported' : 'fileNotImage');
  });
  return { ...jpeg, sizeBytes: await readFileSize(jpeg.uri) };
}

/** A photo that cannot be prepared is passed to `onRefused` as an error, and skipped. */
export async function preparePhotos(
  pickedPhotos: PickedPhoto[],
  onRefused: (error: unknown) => void,
): Promise<PreparedPhoto[]> {
  const photos: PreparedPhoto[] = [];
  // One at a time, so that only one decoded photo is in memory.
  for (const picked of pickedPhotos) {
    await preparePhoto(picked).then((photo) => photos.push(photo), onRefused);
  }
  return photos;
}
