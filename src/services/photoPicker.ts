import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { AppError } from '../../domain/errors';
import { LIMITS } from '../../domain/limits';
import type { MediaFile } from '../ports/mediaStore';
import { readFileSize } from './fileSize';

const MAX_SIDE_PX = 1600;
const JPEG_QUALITY = 0.8;

export type PhotoSource = 'camera' | 'frontCamera' | 'library';

/** A shrunk, upright JPEG with no metadata. */
export interface PreparedPhoto extends MediaFile {
  width: number;
  height: number;
}

/** Returns no assets if the user cancels. */
export async function launchPhotoPicker(
  source: PhotoSource,
  selectionLimit: number,
): Promise<ImagePicker.ImagePickerAsset[]> {
  if (source === 'library') {
    const allowsMultipleSelection = selectionLimit > 1;
    const result = await ImagePicker.launchImageLibraryAsync({
      allowsMultipleSelection,
      selectionLimit,
    });
    return result.assets ?? [];
  }

  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new AppError('cameraDenied');
  const { front, back } = ImagePicker.CameraType;
  const result = await ImagePicker.launchCameraAsync({
    cameraType: source === 'camera' ? back : front,
  });
  return result.assets ?? [];
}

async function encodeJpeg(uri: string) {
  const context = ImageManipulator.manipulate(uri);
  const { width, height } = await context.renderAsync();
  if (Math.max(width, height) > MAX_SIDE_PX) {
    context.resize(width > height ? { width: MAX_SIDE_PX } : { height: MAX_SIDE_PX });
  }
  const image = await context.renderAsync();
  return image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
}

/** Always re-encodes, because that is what drops the GPS tags. */
export async function preparePhoto(asset: ImagePicker.ImagePickerAsset): Promise<PreparedPhoto> {
  if ((asset.fileSize ?? 0) > LIMITS.pickedFileBytes) throw new AppError('pickedFileTooLarge');

  const { uri, width, height } = await encodeJpeg(asset.uri).catch(() => {
    const isHeic = /\.hei[cf]$/i.test(asset.fileName ?? '');
    throw new AppError(isHeic ? 'heicUnsupported' : 'fileNotImage');
  });
  return { uri, width, height, sizeBytes: await readFileSize(uri) };
}
