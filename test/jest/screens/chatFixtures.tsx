import { jest } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { DEV_MEDIA_URL_PREFIX } from '../../../dev/environment';
import { ThreadScreen } from '../../../src/screens/thread/containers/ThreadScreen';
import { backend } from '../backend';
import { TEST_CAREGIVER_USER } from '../builders';
import { renderInApp, TEST_USER } from '../render';

export const THREAD_ID = `${TEST_USER.id}_${TEST_CAREGIVER_USER.id}`;
export const SENT_AT = Date.now();
export const MESSAGE = {
  id: 'message',
  threadId: THREAD_ID,
  senderId: TEST_CAREGIVER_USER.id,
  body: 'Ya comió',
  photo: { url: `${DEV_MEDIA_URL_PREFIX}user/photos/file.jpg`, width: 800, height: 600 },
  dogCard: null,
  sentAt: { toMillis: () => SENT_AT },
  readAt: null,
};
export const THREAD = {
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

export function HookHost({ useHook }) {
  useHook();
  return null;
}

export function renderThread({ threadId = THREAD_ID, useHook = () => {} } = {}) {
  return renderInApp(
    <>
      <HookHost useHook={useHook} />
      <ThreadScreen route={{ params: { threadId } }} />
    </>,
  );
}

export async function closeApp({ store }) {
  screen.unmount();
  await store.dispatch((_dispatch, _getState, { flushStorage }) => flushStorage());
}

/** Puts `MESSAGE` on the server, unread. Returns the mock of `chat.markRead`. */
export function storeUnreadMessage() {
  backend.documents[`threads/${THREAD_ID}`] = THREAD;
  backend.queries.threads = [THREAD];
  backend.queries.messages = [MESSAGE];
  backend.actions['chat.markRead'] = jest.fn();
  return backend.actions['chat.markRead'];
}
