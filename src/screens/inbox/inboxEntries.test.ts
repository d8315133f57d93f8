import { describe, expect, it } from 'vitest';

import { HOUR_MS } from '../../../domain/time';
import { buildInboxEntries } from './inboxEntries';

const NOW = 10 * HOUR_MS;
const THREAD = {
  id: 'existing',
  ownerId: 'user',
  caregiver: { displayName: 'Mariana O.' },
  activity: {
    lastMessage: { id: 'last', senderId: 'user', sentAt: NOW - 10, kind: 'text', preview: 'Hola' },
    unread: { owner: [], caregiver: [] },
    readThrough: { owner: 0, caregiver: NOW - 10 },
  },
};

function buildEntries(overrides) {
  const message = {
    id: 'new',
    threadId: 'existing',
    body: 'Otro',
    sentAt: NOW,
    status: 'queued',
    ...overrides,
  };
  const counterparts = { unsent: { displayName: 'Diego R.' } };
  return buildInboxEntries({
    userId: 'user',
    threads: [THREAD],
    outboxMessages: [message],
    counterparts,
    now: NOW,
  });
}

describe('buildInboxEntries', () => {
  it('lists first a thread that exists only in the outbox', () => {
    expect(buildEntries({ threadId: 'unsent' })).toMatchObject([
      { counterpart: { displayName: 'Diego R.' }, status: 'queued' },
      { counterpart: { displayName: 'Mariana O.' }, status: 'read' },
    ]);
  });

  it.each(['queued', 'failed', 'sent'])('previews a newer %s message', (status) => {
    expect(buildEntries({ status })).toMatchObject([{ lastMessage: { preview: 'Otro' }, status }]);
  });

  it("prefers the server's state of a delivered message", () => {
    expect(buildEntries({ id: 'last', status: 'sent' })).toMatchObject([{ status: 'read' }]);
  });

  it('does not bring back a deleted thread from an old delivery', () => {
    expect(
      buildEntries({ threadId: 'deleted', status: 'sent', sentAt: NOW - HOUR_MS }),
    ).toHaveLength(1);
  });
});
