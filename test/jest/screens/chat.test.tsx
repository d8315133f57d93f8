import { afterEach, describe, expect, it, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { NavigationContainerRefContext } from '@react-navigation/native';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { DeviceEventEmitter } from 'react-native';

import { DEV_MEDIA_URL_PREFIX } from '../../../dev/environment';
import { AppError } from '../../../domain/errors';
import { LIMITS } from '../../../domain/limits';
import { useInbox } from '../../../src/hooks/chat/useInbox';
import { useMessageToasts } from '../../../src/hooks/chat/useMessageToasts';
import { useOutboxSender } from '../../../src/hooks/chat/useOutboxSender';
import { usePhotoRecovery } from '../../../src/hooks/chat/usePhotoRecovery';
import { InboxScreen } from '../../../src/screens/inbox/containers/InboxScreen';
import { ThreadScreen } from '../../../src/screens/thread/containers/ThreadScreen';
import { saveBlock } from '../../../src/services/chat/blocks';
import { readFileSize } from '../../../src/services/fileSize';
import { outboxItemDelivered, selectOutboxItems } from '../../../src/store/outbox/slice';
import { backend, emitSnapshots, PENDING } from '../backend';
import { buildBooking, TEST_CAREGIVER_USER } from '../builders';
import { renderInApp, TEST_USER } from '../render';

const mockOpenThread = jest.fn();
jest.mock('../../../src/hooks/chat/useOpenThread', () => ({ useOpenThread: () => mockOpenThread }));
jest.mock('../../../src/services/chat/blocks', () => ({ saveBlock: jest.fn(async () => {}) }));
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

async function closeApp({ store }) {
  screen.unmount();
  await store.dispatch((_dispatch, _getState, { flushStorage }) => flushStorage());
}

/** Puts `MESSAGE` on the server, unread. Returns the mock of `chat.markRead`. */
function storeUnreadMessage() {
  backend.documents[`threads/${THREAD_ID}`] = THREAD;
  backend.queries.threads = [THREAD];
  backend.queries.messages = [MESSAGE];
  backend.actions['chat.markRead'] = jest.fn();
  return backend.actions['chat.markRead'];
}

function scrollMessageList(distanceToEnd) {
  fireEvent.scroll(screen.getByLabelText('Mensajes del chat'), {
    nativeEvent: {
      contentSize: { width: 400, height: 3000 },
      layoutMeasurement: { width: 400, height: 600 },
      contentOffset: { x: 0, y: 2400 - distanceToEnd },
    },
  });
}

afterEach(() =>
  act(() => {
    onlineManager.setOnline(true);
    DeviceEventEmitter.emit('keyboardDidHide');
  }),
);

describe('inbox', () => {
  it('announces a thread with its unread count and last message', async () => {
    storeUnreadMessage();
    await renderInApp(<InboxScreen />);

    expect(
      await screen.findByLabelText(/^Mariana O\., 1 mensaje sin leer, Foto: Ya comió/),
    ).toBeOnTheScreen();
  });
});

describe('thread', () => {
  it('marks its messages as read', async () => {
    const markRead = storeUnreadMessage();
    await renderThread();

    expect(markRead).toHaveBeenCalledWith({ threadId: THREAD_ID, lastSentAt: SENT_AT });
  });

  it('shows a marker at the first unread message', async () => {
    storeUnreadMessage();
    await renderThread();

    expect(await screen.findByText('1 mensaje sin leer')).toBeOnTheScreen();
  });

  it('marks nothing as read until the server has said where the marker goes', async () => {
    const markRead = storeUnreadMessage();
    backend.documents[`threads/${THREAD_ID}`] = PENDING;
    await renderThread();

    expect(markRead).not.toHaveBeenCalled();
  });

  it('does not look like a new thread when its history fails to load', async () => {
    backend.queries.messages = new AppError('unreachable');
    await renderThread();

    expect(screen.getByRole('button', { name: 'Reintentar' })).toBeOnTheScreen();
    expect(screen.queryByText('Pónganse de acuerdo')).toBeNull();
  });

  it('keeps showing a message that is delivered before the history has loaded', async () => {
    backend.queries.messages = PENDING;
    const { store } = await renderThread();
    fireEvent.changeText(screen.getByLabelText('Mensaje'), 'Hola');
    await pressButton('Enviar');
    const [{ id }] = selectOutboxItems(store.getState());

    await act(async () => store.dispatch(outboxItemDelivered({ id, deliveredAt: Date.now() })));

    expect(screen.getByText('Hola')).toBeOnTheScreen();
  });

  it("pins the pair's booking", async () => {
    backend.queries.bookings = [buildBooking()];
    await renderThread();

    expect(await screen.findByText(/^Hospedaje · /)).toBeOnTheScreen();
  });

  it('hides the pinned booking while the keyboard is open', async () => {
    backend.queries.bookings = [buildBooking()];
    await renderThread();

    act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 260 } }));

    expect(screen.queryByText(/^Hospedaje · /)).toBeNull();
  });

  it('opens a photo that has not been uploaded', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue(PICKER_RESULT);
    await renderThread();
    await pressButton('Elegir fotos');
    await pressButton('Enviar');

    await pressButton('Ver foto');

    expect(await screen.findByLabelText('Foto 1 de 1')).toBeOnTheScreen();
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

describe('a message that arrives while the user reads earlier ones', () => {
  async function receiveWhileScrolledUp() {
    await renderThread();
    scrollMessageList(1000);
    const markRead = storeUnreadMessage();
    await emitSnapshots();
    return markRead;
  }

  it('is counted on the button that goes to the end', async () => {
    await receiveWhileScrolledUp();

    expect(screen.getByLabelText('Ir al último mensaje, 1 sin leer')).toBeOnTheScreen();
  });

  it('is marked as read only once the user scrolls to it', async () => {
    const markRead = await receiveWhileScrolledUp();
    expect(markRead).not.toHaveBeenCalled();

    await act(async () => scrollMessageList(0));

    expect(markRead).toHaveBeenCalledTimes(1);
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

describe('the thread menu', () => {
  async function selectMenuOption(name) {
    await renderThread();
    await pressButton('Opciones del chat');
    await pressButton(name);
  }

  it('blocks the other party only after a confirmation', async () => {
    await selectMenuOption(/^Bloquear/);
    expect(saveBlock).not.toHaveBeenCalled();

    await pressButton('Bloquear');

    expect(saveBlock).toHaveBeenCalledWith(TEST_USER.id, TEST_CAREGIVER_USER.id, true);
  });

  it('reports the thread with the chosen reason', async () => {
    backend.actions['chat.reportThread'] = jest.fn();
    await selectMenuOption(/^Reportar/);

    await act(async () => fireEvent.press(screen.getByText('Spam o fraude')));
    await pressButton('Enviar reporte');

    expect(backend.actions['chat.reportThread']).toHaveBeenCalledWith({
      threadId: THREAD_ID,
      reason: 'spam',
      comment: '',
    });
  });
});

describe('the toast for a new message', () => {
  function useInboxToasts() {
    useMessageToasts(useInbox().data);
  }

  async function receiveMessage(routeParams) {
    await renderInApp(
      <NavigationContainerRefContext value={{ getCurrentRoute: () => ({ params: routeParams }) }}>
        <HookHost useHook={useInboxToasts} />
      </NavigationContainerRefContext>,
    );
    storeUnreadMessage();
    await emitSnapshots();
  }

  it('opens its thread', async () => {
    await receiveMessage({});

    await pressButton(/Ya comió/);

    expect(mockOpenThread).toHaveBeenCalledWith(THREAD, THREAD.caregiver);
  });

  it('does not show while its thread is open', async () => {
    await receiveMessage({ threadId: THREAD_ID });

    expect(screen.queryByText(/Ya comió/)).toBeNull();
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

  it('the inbox is readable with no connection, under a banner', async () => {
    storeUnreadMessage();
    await closeApp(await renderInApp(<InboxScreen />));
    backend.queries.threads = PENDING;
    onlineManager.setOnline(false);

    await renderInApp(<InboxScreen />);

    expect(await screen.findByText(/Ya comió/)).toBeOnTheScreen();
    expect(screen.getByText(/^Sin conexión\./)).toBeOnTheScreen();
  });
});
