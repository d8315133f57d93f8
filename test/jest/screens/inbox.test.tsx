import { describe, expect, it, jest } from '@jest/globals';
import { NavigationContainerRefContext } from '@react-navigation/native';
import { onlineManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { useInbox } from '../../../src/hooks/chat/useInbox';
import { useMessageToasts } from '../../../src/hooks/chat/useMessageToasts';
import { InboxScreen } from '../../../src/screens/inbox/containers/InboxScreen';
import { backend, emitSnapshots, PENDING } from '../backend';
import { pressButton } from '../press';
import { renderInApp } from '../render';
import { closeApp, HookHost, storeUnreadMessage, THREAD, THREAD_ID } from './chatFixtures';

const mockOpenThread = jest.fn();
jest.mock('../../../src/hooks/chat/useOpenThread', () => ({ useOpenThread: () => mockOpenThread }));

describe('inbox', () => {
  it('announces a thread with its unread count and last message', async () => {
    storeUnreadMessage();
    await renderInApp(<InboxScreen />);

    expect(
      await screen.findByLabelText(/^Mariana O\., 1 mensaje sin leer, Foto: Ya comió/),
    ).toBeOnTheScreen();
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
