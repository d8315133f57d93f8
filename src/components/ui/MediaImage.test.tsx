import { expect, test } from '@jest/globals';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { DEV_MEDIA_URL_PREFIX } from '../../../dev/environment';
import { renderInApp } from '../../../test/jest/render';
import { MediaImage } from './MediaImage';

async function renderImage() {
  await renderInApp(
    <MediaImage url={`${DEV_MEDIA_URL_PREFIX}user/photos/file.jpg`} label="Foto" />,
  );
  return screen.getByLabelText('Foto');
}

function simulateReconnection() {
  act(() => {
    onlineManager.setOnline(false);
    onlineManager.setOnline(true);
  });
}

test('remounts an image that failed when the connection returns', async () => {
  const failedImage = await renderImage();
  fireEvent(failedImage, 'error', { nativeEvent: { error: 'No network' } });
  simulateReconnection();

  expect(screen.getByLabelText('Foto') === failedImage).toBe(false);
});

test('keeps an image that did not fail when the connection returns', async () => {
  const image = await renderImage();
  simulateReconnection();

  expect(screen.getByLabelText('Foto') === image).toBe(true);
});
