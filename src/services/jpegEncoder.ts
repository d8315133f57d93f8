import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/** Decodes `uri` upright, shrinks it to `maxSidePx`, and saves it with no metadata. */
export async function encodeJpeg(uri: string, maxSidePx: number, quality: number) {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const { width, height } = original;
  if (Math.max(width, height) > maxSidePx) {
    context.resize(width > height ? { width: maxSidePx } : { height: maxSidePx });
  }
  const resized = await context.renderAsync();
  const result = await resized.saveAsync({ format: SaveFormat.JPEG, compress: quality });

  // The native bitmaps would otherwise stay in memory until a garbage collection.
  [context, original, resized].forEach((sharedObject) => sharedObject.release());
  return { uri: result.uri, width: result.width, height: result.height };
}
