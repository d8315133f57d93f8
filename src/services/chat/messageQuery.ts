import {
  documentId,
  limit,
  orderBy,
  startAfter,
  Timestamp,
  where,
  type QueryConstraint,
} from 'firebase/firestore';

import { MESSAGE_PAGE_SIZE } from '../../../domain/chat/message';
import type { MessageReference } from '../../../domain/chat/thread';

/** One page of a thread, newest first: the latest page, or the one older than `cursor`. */
export function buildMessagePageConstraints(
  threadId: string,
  cursor: MessageReference | null,
): QueryConstraint[] {
  return [
    where('threadId', '==', threadId),
    orderBy('sentAt', 'desc'),
    orderBy(documentId(), 'desc'),
    ...(cursor ? [startAfter(Timestamp.fromMillis(cursor.sentAt), cursor.id)] : []),
    limit(MESSAGE_PAGE_SIZE),
  ];
}
