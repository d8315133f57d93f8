import { describe, expect, it } from 'vitest';

import { toInstant } from '../../../domain/time';
import { buildThreadRows, findFirstUnreadIndex, mergeMessages } from './threadRows';

function buildMessage(id, sentAt, overrides = {}) {
  return { id, sentAt, senderId: 'user', photo: null, readAt: null, ...overrides };
}

function listStatuses(messages, outboxMessages, hasOlder = false) {
  return mergeMessages({ messages, hasOlder }, outboxMessages, 'user').map(
    ({ id, status }) => `${id}:${status}`,
  );
}

describe('mergeMessages', () => {
  it('shows as read every own message up to the last one stamped', () => {
    const messages = [
      buildMessage('a', 1),
      buildMessage('b', 2, { readAt: 9 }),
      buildMessage('c', 3),
      buildMessage('d', 4, { senderId: 'other', readAt: 9 }),
    ];
    expect(listStatuses(messages, [])).toEqual(['a:read', 'b:read', 'c:sent', 'd:null']);
  });

  it('shows once a message that is both stored and still queued', () => {
    expect(
      listStatuses([buildMessage('a', 1)], [buildMessage('a', 1, { status: 'queued' })]),
    ).toEqual(['a:sent']);
  });

  it('keeps a delivered message on screen until the listener reports it', () => {
    expect(
      listStatuses([buildMessage('a', 1)], [buildMessage('b', 2, { status: 'sent' })]),
    ).toEqual(['a:sent', 'b:sent']);
  });

  it('leaves out a delivered message of an older page, but never an unsent one', () => {
    const outboxMessages = [
      buildMessage('a', 1, { status: 'sent' }),
      buildMessage('b', 2, { status: 'failed' }),
    ];
    expect(listStatuses([buildMessage('z', 50)], outboxMessages, true)).toEqual([
      'z:sent',
      'b:failed',
    ]);
  });
});

describe('buildThreadRows', () => {
  const messages = [
    buildMessage('a', toInstant('2030-03-04', '17:59')),
    buildMessage('b', toInstant('2030-03-04', '23:59')),
    buildMessage('c', toInstant('2030-03-05', '00:00')),
  ];
  const listKeys = (rows) => rows.map(({ key }) => key);

  it('starts with the introduction and separates days in Mexico City time', () => {
    expect(listKeys(buildThreadRows(messages, false, []))).toEqual([
      'intro',
      '2030-03-04',
      'a',
      'b',
      '2030-03-05',
      'c',
    ]);
  });

  it('puts nothing above the oldest message while there are older pages', () => {
    expect(listKeys(buildThreadRows(messages, true, []))).toEqual(['a', 'b', '2030-03-05', 'c']);
  });

  it('marks the first unread message', () => {
    expect(buildThreadRows(messages, true, messages.slice(1)).slice(1, 3)).toMatchObject([
      { type: 'unread', count: 2 },
      { key: 'b' },
    ]);
  });
});

describe('findFirstUnreadIndex', () => {
  const messages = ['a', 'b', 'c'].map((id, index) => buildMessage(id, index));

  it.each([
    ['nothing is unread', [], undefined],
    ['the marker is loaded', messages.slice(2), 2],
    ['the marker is on an older page', [buildMessage('older', -1), ...messages], 0],
  ])('when %s', (_name, unreadMessages, expectedIndex) => {
    const rows = buildThreadRows(messages, true, unreadMessages);
    expect(findFirstUnreadIndex(rows, unreadMessages)).toBe(expectedIndex);
  });
});
