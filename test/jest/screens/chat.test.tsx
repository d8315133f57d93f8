import { describe, expect, it, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { AppState } from 'react-native';

import { DEV_MEDIA_URL_PREFIX } from '../../../dev/environment';
import { LIMITS } from '../../../domain/limits';
import { useOutboxSender } from '../../../src/hooks/chat/useOutboxSender';
import { usePhotoRecovery } from '../../../src/hooks/chat/usePhotoRecovery';
import { InboxScreen } from '../../../src/screens/inbox/containers/InboxScreen';
import { ThreadScreen } from '../../../src/screens/thread/containers/ThreadScreen';
import { readFileSize } from '../../../src/services/fileSize';
import { selectOutboxItems } from '../../../src/store/outbox/slice';
import { backend } from '../backend';
import { buildBooking, TEST_CAREGIVER_USER } from '../builders';
import { renderInApp, TEST_USER } from '../render';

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

const THREAD_ID = `${TEST_USER.id}_${TEST_CAREGIVER_USER.id}`;
const SENT_AT = Date.now();
const PICKER_RESULT = { assets: [{ uri: 'file:///cache/picked.jpg', fileSize: 1000 }] };
const MESSAGE = {
  id: 'message',
  threadId: THREAD_ID,
  senderId: TEST_CAREGIVER_USER.id,
  body: 'Ya comió',
  photo: { url: `${DEV_MEDIA_URL_PREFIX}user/photos/file.jpg`, width: 800, height: 600 },
  dogCard: null,
  sentAt: { toMillis: () => SENT_AT },
  readAt: null,
};
const THREAD = {
  id: THREAD_ID,
  ownerId: TEST_USER.id,
  caregiverId: TEST_CAREGIVER_USER.id,
  caregiver: { displayName: 'Mariana O.', photoUrl: null },
  activity: {
    lastMessage: { ...MESSAGE, sentAt: SENT_AT, kind: 'photo', preview: MESSAGE.body },
    unread: { owner: [{ id: MESSAGE.id, sentAt: SENT_AT }], caregiver: [] },
    readThrough: { owner: 0, caregiver: 0 },
  },
};

function HookHost({ useHook }) {
  useHook();
  return null;
}

function renderThread({ threadId = THREAD_ID, useHook = () => {} } = {}) {
  return renderInApp(
    <>
      <HookHost useHook={useHook} />
      <ThreadScreen route={{ params: { threadId } }} />
    </>,
  );
}

async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

describe('inbox', () => {
  it('announces a thread with its unread count and last message', async () => {
    backend.queries.threads = [THREAD];
    await renderInApp(<InboxScreen />);

    expect(
      await screen.findByLabelText(/^Mariana O\., 1 mensaje sin leer, Foto: Ya comió/),
    ).toBeOnTheScreen();
  });
});

describe('thread', () => {
  it('shows the unread marker and marks the messages as read', async () => {
    backend.documents[`threads/${THREAD_ID}`] = THREAD;
    backend.queries.messages = [MESSAGE];
    AppState.currentState = 'active';
    const markRead = (backend.actions['chat.markRead'] = jest.fn());
    await renderThread();

    expect(await screen.findByText('1 mensaje sin leer')).toBeOnTheScreen();
    await waitFor(() =>
      expect(markRead).toHaveBeenCalledWith({ threadId: THREAD_ID, lastSentAt: SENT_AT }),
    );
  });

  it("pins the pair's booking", async () => {
    backend.queries.bookings = [buildBooking()];
    await renderThread();

    expect(await screen.findByText(/^Hospedaje · /)).toBeOnTheScreen();
  });

  it('opens a photo in a viewer that zooms', async () => {
    backend.queries.messages = [MESSAGE];
    await renderThread();

    await pressButton('Ver foto');
    await pressButton('Acercar');

    expect(await screen.findByRole('button', { name: 'Alejar' })).toBeOnTheScreen();
  });

  it("does not open another pair's thread", async () => {
    await renderThread({ threadId: `${buildBooking().id}_${TEST_CAREGIVER_USER.id}` });

    expect(screen.getByText('No encontramos este chat')).toBeOnTheScreen();
  });
});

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
