import { describe, expect, it, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';

import { LIMITS } from '../../../domain/limits';
import { useOutboxSender } from '../../../src/hooks/chat/useOutboxSender';
import { usePhotoRecovery } from '../../../src/hooks/chat/usePhotoRecovery';
import { readFileSize } from '../../../src/services/fileSize';
import { selectOutboxItems } from '../../../src/store/outbox/slice';
import { pressButton } from '../press';
import { renderInApp } from '../render';
import { closeApp, HookHost, renderThread } from './chatFixtures';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('../../../src/services/fileSize', () => ({ readFileSize: jest.fn(async () => 1000) }));
jest.mock('../../../src/services/jpegEncoder', () => ({
  encodeJpeg: async (uri) => ({ uri, width: 1600, height: 1200 }),
}));
jest.mock('../../../src/services/outboxPhotos', () => ({
  outboxPhotos: jest.requireActual('../../support/outboxDevice').createDeviceStorage().photoStorage,
}));

const PICKER_RESULT = { assets: [{ uri: 'file:///cache/picked.jpg', fileSize: 1000 }] };

describe('composer', () => {
  it('keeps the text and says so if the device cannot store it', async () => {
    const { store } = await renderThread();
    fireEvent.changeText(screen.getByLabelText('Mensaje'), 'Hola');
    AsyncStorage.getItem.mockRejectedValueOnce(new Error('Row too big'));

    await pressButton('Enviar');

    expect(await screen.findByText(/No pudimos guardarlo/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Mensaje')).toHaveDisplayValue('Hola');
    expect(selectOutboxItems(store.getState())).toEqual([]);
  });

  it('says how far a text is over the limit', async () => {
    await renderThread();

    fireEvent.changeText(screen.getByLabelText('Mensaje'), 'a'.repeat(LIMITS.messageLength + 7));

    expect(screen.getByText(/Quita 7/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Enviar' })).toBeDisabled();
  });

  it('opens a photo that has not been uploaded', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue(PICKER_RESULT);
    await renderThread();
    await pressButton('Elegir fotos');
    await pressButton('Enviar');

    await pressButton('Ver foto');

    expect(await screen.findByLabelText('Foto 1 de 1')).toBeOnTheScreen();
  });

  it('fails an upload over 10 MB with its cause, and lets the user discard it', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue(PICKER_RESULT);
    readFileSize.mockResolvedValueOnce(LIMITS.uploadBytes + 1);
    await renderThread({ useHook: useOutboxSender });

    await pressButton('Elegir fotos');
    await pressButton('Enviar');
    expect(await screen.findByText(/La foto pesa más de 10 MB/)).toBeOnTheScreen();

    await pressButton('Descartar');
    expect(screen.queryByTestId('message')).not.toBeOnTheScreen();
  });
});

describe('after Android ended the app behind the camera', () => {
  it('queues the photo for the service that it was taken in', async () => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(PICKER_RESULT);
    const photoTarget = JSON.stringify({ bookingId: 'booking' });
    await AsyncStorage.setItem('persist:chat', JSON.stringify({ photoTarget }));

    const { store } = await renderInApp(<HookHost useHook={usePhotoRecovery} />);

    await waitFor(() =>
      expect(selectOutboxItems(store.getState())).toMatchObject([
        { payload: { kind: 'servicePhoto', bookingId: 'booking' } },
      ]),
    );
  });
});

describe('after a restart', () => {
  it('the composer still holds its draft', async () => {
    const app = await renderThread();
    fireEvent.changeText(screen.getByLabelText('Mensaje'), 'Llego a las 6');
    await closeApp(app);

    await renderThread();

    expect(await screen.findByDisplayValue('Llego a las 6')).toBeOnTheScreen();
  });
});
