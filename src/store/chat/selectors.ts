import { createSelector } from '@reduxjs/toolkit';

import type { OutgoingMessage } from '../../../domain/chat/message';
import type { Instant } from '../../../domain/time';
import { selectDeliveredItems, selectOutboxItems } from '../outbox/slice';
import type { OutboxItem } from '../outbox/types';

export type DeliveryStatus = 'queued' | 'failed' | 'sent' | 'read';

/** A message as the screens show it, from the server or from the outbox. */
export interface DisplayMessage extends Omit<OutgoingMessage, 'photo'> {
  /** `url` is null until the photo has been uploaded. */
  photo: { url: string | null; width: number; height: number } | null;
  /** Whether the outbox still holds the photo's file. */
  hasLocalPhoto: boolean;
  sentAt: Instant;
  /** Null for a received message. */
  status: DeliveryStatus | null;
  failure: OutboxItem['failure'];
}

function toDisplayMessages(
  { id, payload, photo, failure }: OutboxItem,
  status: DeliveryStatus,
  sentAt: Instant,
): DisplayMessage[] {
  if (payload.kind !== 'message') return [];
  return [
    { ...payload.message, id, photo, hasLocalPhoto: photo !== null, sentAt, status, failure },
  ];
}

/** The outbox's messages in all threads: the recently delivered, then the unsent. */
export const selectOutboxMessages = createSelector(
  [selectDeliveredItems, selectOutboxItems],
  (deliveredItems, items) => [
    ...deliveredItems.flatMap((item) => toDisplayMessages(item, 'sent', item.deliveredAt)),
    ...items.flatMap((item) =>
      toDisplayMessages(item, item.failure ? 'failed' : 'queued', item.queuedAt),
    ),
  ],
);
