import type { Store } from '@reduxjs/toolkit';

import type { OutgoingMessage, UploadedPhoto } from '../../../domain/chat/message';
import type { ErrorCode, ErrorDetails } from '../../../domain/errors';
import type { Instant } from '../../../domain/time';
import type { MediaFile } from '../../ports/mediaStore';
import type { ServicePayload } from '../../services/tracking/servicePayloads';

interface MessagePayload {
  kind: 'message';
  message: Omit<OutgoingMessage, 'id' | 'photo'>;
}

export type OutboxPayload = MessagePayload | ServicePayload;

/** The file itself is in `OutboxPhotoStorage`, under the item's id. */
export interface OutboxPhoto {
  width: number;
  height: number;
  sizeBytes: number;
  /** Null until it has been uploaded. */
  url: string | null;
}

export interface OutboxItem {
  /** Becomes the id of the document on the server, which makes a repeated delivery harmless. */
  id: string;
  /** Items with the same key are delivered in order: a thread's id, or a booking's. */
  queueKey: string;
  payload: OutboxPayload;
  photo: OutboxPhoto | null;
  queuedAt: Instant;
  /** Set by a permanent failure. The item then waits for the user to retry or discard it. */
  failure: { code: ErrorCode; details: ErrorDetails } | null;
}

export interface DeliveredItem extends OutboxItem {
  deliveredAt: Instant;
}

export interface OutboxState {
  items: OutboxItem[];
  /** Items whose write to device storage is not confirmed. They are neither shown nor sent. */
  unconfirmedIds: string[];
  /** The latest deliveries, which stay on screen until a listener reports them. */
  delivered: DeliveredItem[];
}

export type OutboxStore = Pick<
  Store<{ outbox: OutboxState }>,
  'dispatch' | 'getState' | 'subscribe'
>;

export interface OutboxPhotoStorage {
  save(itemId: string, sourceUri: string): Promise<void>;
  /** Returns null if the file is gone. */
  findUri(itemId: string): Promise<string | null>;
  remove(itemId: string): Promise<void>;
  listIds(): Promise<string[]>;
}

/** Both calls must be idempotent for one `itemId`. */
export interface OutboxTransport {
  /** Returns the media URL. */
  uploadPhoto(itemId: string, file: MediaFile): Promise<string>;
  deliverPayload(
    itemId: string,
    payload: OutboxPayload,
    photo: UploadedPhoto | null,
  ): Promise<void>;
}
