import { createSelector } from '@reduxjs/toolkit';

import type { OutgoingMessage } from '../../../domain/chat/message';
import type { Instant } from '../../../domain/time';
import { selectDeliveredItems, selectOutboxItems } from '../outbox/slice';
import type { OutboxItem } from '../outbox/types';

export type DeliveryStatus = 'queued' | 'failed' | 'sent' | 'read';

/** A message as the screens show it, from the server or from the outbox. */
export interface DisplayMessage extends Omit<OutgoingMessage, 'photo'> {
  /** `url` is null until the upload. `outboxItemId` is set while the outbox holds the file. */
  photo: { url: string | null; outboxItemId?: string; width: number; height: number } | null;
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
  const localPhoto = photo && { ...photo, outboxItemId: id };
  return [{ ...payload.message, id, photo: localPhoto, sentAt, status, failure }];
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
