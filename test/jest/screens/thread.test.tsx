import { afterEach, describe, expect, it, jest } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { AppError } from '../../../domain/errors';
import { saveBlock } from '../../../src/services/chat/blocks';
import { outboxItemDelivered, selectOutboxItems } from '../../../src/store/outbox/slice';
import { backend, emitSnapshots, PENDING } from '../backend';
import { buildBooking, TEST_CAREGIVER_USER } from '../builders';
import { pressButton } from '../press';
import { TEST_USER } from '../render';
import { MESSAGE, renderThread, SENT_AT, storeUnreadMessage, THREAD_ID } from './chatFixtures';

jest.mock('../../../src/services/chat/blocks', () => ({ saveBlock: jest.fn(async () => {}) }));

function scrollMessageList(distanceToEnd) {
  fireEvent.scroll(screen.getByLabelText('Mensajes del chat'), {
    nativeEvent: {
      contentSize: { width: 400, height: 3000 },
      layoutMeasurement: { width: 400, height: 600 },
      contentOffset: { x: 0, y: 2400 - distanceToEnd },
    },
  });
}

afterEach(() => act(() => DeviceEventEmitter.emit('keyboardDidHide')));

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
