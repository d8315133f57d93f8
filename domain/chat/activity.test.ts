import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { applyMessage, MAX_UNREAD_MESSAGES, summarizeMessage } from './activity';
import { formatPreview } from './preview';

function buildMessage(index, overrides = {}) {
  return {
    id: `m${index}`,
    threadId: 'thread',
    senderId: 'owner',
    body: `Mensaje ${index}`,
    photo: null,
    dogCard: null,
    sentAt: index + 1,
    readAt: null,
    ...overrides,
  };
}

function applyMessages(messages) {
  return messages.reduce(
    (activity, message) => applyMessage(activity, message, message.senderId) ?? activity,
    undefined,
  );
}

describe('applyMessage', () => {
  it('gives the same activity for any order and any repeats', () => {
    const conversations = fc
      .array(fc.constantFrom('owner', 'caregiver'), { minLength: 1, maxLength: 30 })
      .map((senderIds) => senderIds.map((senderId, index) => buildMessage(index, { senderId })))
      .chain((messages) =>
        fc.tuple(
          fc.constant(messages),
          fc.shuffledSubarray([...messages, ...messages], { minLength: 2 * messages.length }),
        ),
      );

    fc.assert(
      fc.property(conversations, ([messages, events]) => {
        expect(applyMessages(events)).toEqual(applyMessages(messages));
      }),
    );
  });

  it('keeps only the newest unread messages, and ignores a repeat of an older one', () => {
    const messages = Array.from({ length: MAX_UNREAD_MESSAGES + 5 }, (_, index) =>
      buildMessage(index),
    );
    const activity = applyMessages(messages);

    expect(activity.unread.caregiver).toHaveLength(MAX_UNREAD_MESSAGES);
    expect(applyMessage(activity, messages[0], 'owner')).toBeNull();
  });
});

describe('a preview', () => {
  it.each([
    [{ body: ' Hola,\n\n¿cómo está? ' }, 'Hola, ¿cómo está?'],
    [{ body: '', photo: {} }, 'Foto'],
    [{ body: 'En el parque', photo: {} }, 'Foto: En el parque'],
    [{ body: '', dogCard: { name: 'Canela' } }, 'Cuidados de Canela'],
  ])('of %j is %j', (content, expected) => {
    expect(formatPreview(summarizeMessage(buildMessage(0, content)))).toBe(expected);
  });

  it('never ends in half an emoji', () => {
    const { preview } = summarizeMessage(buildMessage(0, { body: `a${'🐶'.repeat(200)}` }));
    expect(preview).toBe(`a${'🐶'.repeat(119)}`);
  });
});
