import { writeFile } from 'node:fs/promises';

import sharp from 'sharp';

import { DEV_MEDIA_URL_PREFIX } from '../../dev/environment';
import { LIMITS } from '../../domain/limits';
import { parseMediaUrl } from '../../domain/media';
import { createChatPair, readMessages } from '../support/chat';
import { attachPhotos, chooseFiles, createImage, getStatuses, sendText } from './support/chat';
import { expect, test } from './support/fixtures';

const EXIF_ROTATE_CLOCKWISE = 6;

async function createCameraFile() {
  const buffer = await createImage(3200, 2400)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '19/1 23/1 36/1' } })
    .withMetadata({ orientation: EXIF_ROTATE_CLOCKWISE })
    .jpeg()
    .toBuffer();
  return { name: 'camera.jpg', mimeType: 'image/jpeg', buffer };
}

async function createTransparentFile() {
  const buffer = await createImage(200, 200, '#00000000').png().toBuffer();
  return { name: 'sticker.png', mimeType: 'image/png', buffer };
}

async function createOversizedFile() {
  const filePath = test.info().outputPath('oversized.jpg');
  await writeFile(filePath, Buffer.alloc(LIMITS.pickedFileBytes + 1));
  return filePath;
}

test('photos arrive shrunk, upright, with no metadata and no black background', async ({
  server,
  openApp,
}) => {
  const { owner, threadId } = await createChatPair(server);
  const page = await openApp(owner, `/chat/${threadId}`);

  await attachPhotos(page, [await createCameraFile(), await createTransparentFile()]);
  await sendText(page, 'Mira');
  await expect(getStatuses(page, 'Enviado')).toHaveCount(2);

  const [cameraPhoto, transparentPhoto] = (await readMessages(server, threadId)).map(({ photo }) =>
    sharp(server.mediaFiles.getFilePath(parseMediaUrl(photo.url, DEV_MEDIA_URL_PREFIX))),
  );
  const { format, width, height, exif } = await cameraPhoto.metadata();
  expect({ format, width, height, exif }).toEqual({ format: 'jpeg', width: 1200, height: 1600 });
  expect((await transparentPhoto.stats()).channels.map(({ min }) => min)).toEqual([255, 255, 255]);
});

test('a file that cannot be sent gets a message that names the cause', async ({
  server,
  openApp,
}) => {
  const { owner, threadId } = await createChatPair(server);
  const page = await openApp(owner, `/chat/${threadId}`);
  const buffer = Buffer.from('not an image');
  const refusals = [
    [{ name: 'receta.pdf', mimeType: 'application/pdf', buffer }, 'no es una imagen'],
    [{ name: 'iphone.heic', mimeType: 'image/heic', buffer }, 'no podemos abrir fotos HEIC'],
    [{ name: 'rota.jpg', mimeType: 'image/jpeg', buffer }, 'no es una imagen'],
    [await createOversizedFile(), 'más de 40 MB'],
  ];

  for (const [file, expectedText] of refusals) {
    await chooseFiles(page, file);
    await expect(page.getByRole('alert')).toContainText(expectedText);
  }
  await expect(page.getByRole('button', { name: /Quitar foto/ })).toHaveCount(0);
});
