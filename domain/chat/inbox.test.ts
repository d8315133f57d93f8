import { describe, expect, it } from 'vitest';

import { listThreadsWithNewMessage } from './inbox';

function buildThread(id, sentAt, senderId = 'caregiver') {
  return {
    id,
    ownerId: 'owner',
    activity: { lastMessage: { sentAt, senderId }, unread: { owner: [{}], caregiver: [] } },
  };
}

describe('listThreadsWithNewMessage', () => {
  const previous = [buildThread('a', 20), buildThread('b', 10)];

  it.each([
    ['includes a reply', buildThread('b', 30), 1],
    ['includes a new thread', buildThread('c', 30), 1],
    ['leaves out an unchanged thread', buildThread('a', 20), 0],
    ["leaves out the user's own message", buildThread('a', 30, 'owner'), 0],
    ['leaves out an old thread that moved into the limit', buildThread('c', 5), 0],
  ])('%s', (_description, thread, expectedCount) => {
    expect(listThreadsWithNewMessage(previous, [thread], 'owner')).toHaveLength(expectedCount);
  });
});
