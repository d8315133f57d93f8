/**
 * Decodes `uri` upright, shrinks it to `maxSidePx`, and saves it with no metadata. The web build of
 * expo-image-manipulator resizes in JavaScript, which freezes the page for a camera photo.
 */
export async function encodeJpeg(uri: string, maxSidePx: number, quality: number) {
  const image = new Image();
  image.src = uri;
  await image.decode();

  const scale = Math.min(1, maxSidePx / Math.max(image.naturalWidth, image.naturalHeight));
  const width = Math.max(1, Math.round(image.naturalWidth * scale));
  const height = Math.max(1, Math.round(image.naturalHeight * scale));
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  if (!context) throw new Error('canvas.getContext returned null');

  // JPEG has no transparency, and transparent pixels would turn black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);

  const blob = await new Promise<Blob | null>((resolve) =>
    canvas.toBlob(resolve, 'image/jpeg', quality),
  );
  if (!blob) throw new Error(`canvas.toBlob returned null for width=${width}, height=${height}`);
  return { uri: URL.createObjectURL(blob), width, height };
}
