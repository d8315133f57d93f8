import type { Party, PartyIds, PublicIdentity } from '../party';
import type { Day, Instant } from '../time';
import type { Message } from './message';

export type MessageReference = Pick<Message, 'id' | 'sentAt'>;

export interface LastMessage extends MessageReference {
  senderId: string;
  kind: 'text' | 'photo' | 'dogCard';
  /** One short line, for the inbox and notifications. */
  preview: string;
}

/** What the server derives from a thread's messages. */
export interface ThreadActivity {
  lastMessage: LastMessage;
  /** By recipient, oldest first. Unlike a counter, a list can tell a repeated trigger from a new one. */
  unread: Record<Party, MessageReference[]>;
  /** By reader: the `sentAt` of the newest message that they have read. */
  readThrough: Record<Party, Instant>;
  sentCounts: Record<Party, number>;
}

/**
 * The conversation of one owner and one caregiver. Written by the server alone. Messages and
 * bookings each merge in their own fields, so those are optional.
 */
export interface Thread extends PartyIds {
  id: string;
  participantIds: string[];
  owner: PublicIdentity;
  caregiver: PublicIdentity;
  activity?: ThreadActivity;
  /** True once the caregiver has accepted a booking. */
  hasBooking?: boolean;
  /** The pair's bookings that are paid or active. */
  paidBookingIds?: string[];
  /** Until when a dog may still be in care after the last completed booking. */
  careEndsAt?: Instant;
}

/** How many threads an owner opened on `day`, by message or by request. Stored under their id. */
export interface ThreadQuota {
  day: Day;
  threadCount: number;
}

const UUID_PATTERN = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';
const THREAD_ID = new RegExp(`^(${UUID_PATTERN})_(${UUID_PATTERN})$`);

/** The id is derived from the pair, so that a thread can be started with no connection. */
export function buildThreadId({ ownerId, caregiverId }: PartyIds): string {
  return `${ownerId}_${caregiverId}`;
}

export function parseThreadId(threadId: string): PartyIds | null {
  const [, ownerId, caregiverId] = THREAD_ID.exec(threadId) ?? [];
  return ownerId && caregiverId ? { ownerId, caregiverId } : null;
}

export function listUnreadMessages(thread: Thread | null, party: Party): MessageReference[] {
  return thread?.activity?.unread[party] ?? [];
}

/** `userId` must be a participant. */
export function getThreadParty({ ownerId }: PartyIds, userId: string): Party {
  return userId === ownerId ? 'owner' : 'caregiver';
}

export function getCounterpart(thread: Thread, userId: string): PublicIdentity {
  return userId === thread.ownerId ? thread.caregiver : thread.owner;
}
