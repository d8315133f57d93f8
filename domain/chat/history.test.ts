import { describe, expect, it } from 'vitest';

import { mergeLatestPage, mergeOlderPage, toMessageHistory } from './history';

function buildHistory(ids, hasOlder = true) {
  return { messages: [...ids].map((id) => ({ id })), hasOlder };
}

describe('toMessageHistory', () => {
  it('leaves out a write that the server has not acknowledged', () => {
    const documents = [
      { id: 'b', sentAt: null },
      { id: 'a', sentAt: { toMillis: () => 5 } },
    ];
    expect(toMessageHistory(documents)).toEqual({
      messages: [{ id: 'a', sentAt: 5 }],
      hasOlder: false,
    });
  });
});

describe('mergeLatestPage', () => {
  it('keeps the messages that have left the page', () => {
    expect(mergeLatestPage(buildHistory('abc', false), buildHistory('cde'))).toEqual(
      buildHistory('abcde', false),
    );
  });

  it('starts again if messages may be missing in between', () => {
    expect(mergeLatestPage(buildHistory('abc', false), buildHistory('xyz'))).toEqual(
      buildHistory('xyz'),
    );
  });
});

describe('mergeOlderPage', () => {
  it('puts the page before the message it was fetched from', () => {
    expect(mergeOlderPage(buildHistory('cd'), buildHistory('ab', false), 'c')).toEqual(
      buildHistory('abcd', false),
    );
  });

  it('ignores a page that arrives after the history started again', () => {
    expect(mergeOlderPage(buildHistory('xy'), buildHistory('ab'), 'c')).toEqual(buildHistory('xy'));
  });
});
