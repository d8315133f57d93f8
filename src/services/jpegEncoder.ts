import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/**
 * Decodes `uri` upright, shrinks it to `maxSidePx`, and saves it with no metadata. Transparent
 * pixels are not filled first: `extent`, the manipulator's only background option, is web-only.
 */
export async function encodeJpeg(uri: string, maxSidePx: number, quality: number) {
  // This downsamples as it decodes. The manipulator would decode a 50 MP photo into 200 MB.
  const decoded = await Image.loadAsync(uri, { maxWidth: maxSidePx, maxHeight: maxSidePx });
  const context = ImageManipulator.manipulate(decoded);
  const rendered = await context.renderAsync();
  const result = await rendered.saveAsync({ format: SaveFormat.JPEG, compress: quality });

  // The native bitmaps would otherwise stay in memory until a garbage collection.
  [decoded, context, rendered].forEach((sharedObject) => sharedObject.release());
  return { uri: result.uri, width: result.width, height: result.height };
}
