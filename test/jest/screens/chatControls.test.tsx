import { afterEach, describe, expect, it, jest } from '@jest/globals';
import { NavigationContainerRefContext } from '@react-navigation/native';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { Text } from 'react-native';

import { useMessageToasts } from '../../../src/hooks/chat/useMessageToasts';
import { InboxScreen } from '../../../src/screens/inbox/containers/InboxScreen';
import { ThreadScreen } from '../../../src/screens/thread/containers/ThreadScreen';
import { saveBlock } from '../../../src/services/chat/blocks';
import { backend, listenersMock } from '../backend';
import { TEST_CAREGIVER_USER } from '../builders';
import { renderInApp, TEST_USER } from '../render';

const mockOpenThread = jest.fn();
jest.mock('../../../src/hooks/chat/useOpenThread', () => ({ useOpenThread: () => mockOpenThread }));
jest.mock('../../../src/services/chat/blocks', () => ({
  ...jest.requireActual('../../../src/services/chat/blocks'),
  saveBlock: jest.fn(async () => {}),
}));

const THREAD_ID = `${TEST_USER.id}_${TEST_CAREGIVER_USER.id}`;
const LAST_MESSAGE = {
  id: 'message',
  sentAt: Date.now(),
  senderId: TEST_CAREGIVER_USER.id,
  kind: 'text',
  preview: 'Ya comió',
};
const THREAD = {
  id: THREAD_ID,
  ownerId: TEST_USER.id,
  caregiverId: TEST_CAREGIVER_USER.id,
  caregiver: { displayName: 'Mariana O.', photoUrl: null },
  activity: {
    lastMessage: LAST_MESSAGE,
    unread: { owner: [LAST_MESSAGE], caregiver: [] },
    readThrough: { owner: 0, caregiver: 0 },
  },
};

function renderThread() {
  return renderInApp(<ThreadScreen route={{ params: { threadId: THREAD_ID } }} />);
}

async function pressText(text) {
  const element = await screen.findByText(text);
  await act(async () => fireEvent.press(element));
}

async function closeApp({ store }) {
  screen.unmount();
  await store.dispatch((_dispatch, _getState, { flushStorage }) => flushStorage());
}

describe('the thread menu', () => {
  async function selectMenuOption(title) {
    await renderThread();
    fireEvent.press(await screen.findByRole('button', { name: 'Opciones del chat' }));
    await pressText(title);
  }

  it('blocks the other party only after a confirmation', async () => {
    await selectMenuOption('Bloquear');
    expect(saveBlock).not.toHaveBeenCalled();

    await pressText('Bloquear');

    expect(saveBlock).toHaveBeenCalledWith(TEST_USER.id, TEST_CAREGIVER_USER.id, true);
  });

  it('reports the thread with the chosen reason', async () => {
    const reportThread = (backend.actions['chat.reportThread'] = jest.fn());
    await selectMenuOption('Reportar');

    await pressText('Spam o fraude');
    await pressText('Enviar reporte');

    await waitFor(() =>
      expect(reportThread).toHaveBeenCalledWith({
        threadId: THREAD_ID,
        reason: 'spam',
        comment: '',
      }),
    );
  });
});

describe('a new message', () => {
  function MessageReceiver() {
    const [threads, setThreads] = useState([]);
    useMessageToasts(threads);
    return <Text onPress={() => setThreads([THREAD])}>Receive</Text>;
  }

  async function receiveMessage(routeParams) {
    await renderInApp(
      <NavigationContainerRefContext value={{ getCurrentRoute: () => ({ params: routeParams }) }}>
        <MessageReceiver />
      </NavigationContainerRefContext>,
    );
    await pressText('Receive');
  }

  it('shows a toast that opens its thread', async () => {
    await receiveMessage({});

    await pressText('Ya comió');

    expect(mockOpenThread).toHaveBeenCalledWith(THREAD, THREAD.caregiver);
  });

  it('shows no toast while its thread is open', async () => {
    await receiveMessage({ threadId: THREAD_ID });

    expect(screen.queryByText('Ya comió')).toBeNull();
  });
});

describe('after a restart', () => {
  let querySourceSpy;

  afterEach(() => {
    querySourceSpy?.mockRestore();
    act(() => onlineManager.setOnline(true));
  });

  it('the composer still holds its draft', async () => {
    const app = await renderThread();
    fireEvent.changeText(await screen.findByLabelText('Mensaje'), 'Llego a las 6');
    await closeApp(app);

    await renderThread();

    expect(await screen.findByDisplayValue('Llego a las 6')).toBeOnTheScreen();
  });

  it('the inbox is readable with no connection, under a banner', async () => {
    backend.queries.threads = [THREAD];
    const app = await renderInApp(<InboxScreen />);
    await screen.findByText('Ya comió');
    await closeApp(app);
    backend.queries.threads = [];
    onlineManager.setOnline(false);
    querySourceSpy = jest
      .spyOn(listenersMock, 'createQuerySource')
      .mockImplementation((name, key) => ({ key: `${name}?${key}`, subscribe: () => () => {} }));

    await renderInApp(<InboxScreen />);

    expect(await screen.findByText('Ya comió')).toBeOnTheScreen();
    expect(screen.getByText(/^Sin conexión\./)).toBeOnTheScreen();
  });
});
