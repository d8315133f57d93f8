import type { Dog } from '../dog';
import type { Instant } from '../time';

/** Opening a thread reads one page. */
export const MESSAGE_PAGE_SIZE = 25;

/** The size lets a photo keep its space while it loads. */
export interface UploadedPhoto {
  url: string;
  width: number;
  height: number;
}

/** A copy of a dog's care notes at the time they were shared. */
export type DogCard = Pick<Dog, 'name' | 'photoUrl' | 'diet' | 'medication' | 'routine'>;

export interface MessageContent {
  /** The text, or a photo's caption. Empty for a dog card. */
  body: string;
  photo: UploadedPhoto | null;
  dogCard: DogCard | null;
}

export interface OutgoingMessage extends MessageContent {
  /** Chosen on the device, so that a repeated write cannot add a second message. */
  id: string;
  threadId: string;
  senderId: string;
}

/** Created by its sender, under `firestore.rules`. */
export interface Message extends OutgoingMessage {
  sentAt: Instant;
  /** The server stamps the newest message that the reader saw, which covers all before it. */
  readAt: Instant | null;
}

/** Firestore holds `sentAt` as a timestamp, the only form of server time that a client can write. */
export interface MessageDocument extends Omit<Message, 'sentAt'> {
  sentAt: { toMillis(): number };
}

export function toMessage(document: MessageDocument): Message {
  return { ...document, sentAt: Math.floor(document.sentAt.toMillis()) };
}

/** Oldest first, with ties ordered by id as Firestore orders them. */
export function compareMessages(
  first: Pick<Message, 'id' | 'sentAt'>,
  second: Pick<Message, 'id' | 'sentAt'>,
): number {
  if (first.sentAt !== second.sentAt) return first.sentAt - second.sentAt;
  return Number(first.id > second.id) - Number(first.id < second.id);
}

export function buildDogCard({ name, photoUrl, diet, medication, routine }: Dog): DogCard {
  return { name, photoUrl, diet, medication, routine };
}
