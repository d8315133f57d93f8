import type { Firestore, Query } from 'firebase-admin/firestore';

import type { Thread } from '../../../domain/chat/thread';
import { findParty } from '../../../domain/party';
import { toPublicIdentity, type User } from '../../../domain/user';
import type { ServerContext } from '../core/context';
import { deleteQueryResults, getCollection, getDocumentRef, readPages } from '../core/firestore';
import { eraseBlocks } from './blocks';

function queryThreads(db: Firestore, userId: string): Query<Thread> {
  return getCollection(db, 'threads').where('participantIds', 'array-contains', userId);
}

/** Copies a changed name or photo to the user's threads. */
export async function syncThreadIdentities({ db }: ServerContext, user: User): Promise<void> {
  for await (const page of readPages(queryThreads(db, user.id))) {
    const batch = db.batch();
    for (const thread of page) {
      const party = findParty(thread.data(), user.id);
      if (party) batch.update(thread.ref, party, toPublicIdentity(user));
    }
    await batch.commit();
  }
}

async function deleteThread(db: Firestore, threadId: string): Promise<void> {
  const messages = getCollection(db, 'messages').where('threadId', '==', threadId);
  // The thread outlasts its messages, so that a repeat after a crash still finds them.
  await deleteQueryResults(messages);
  await getDocumentRef(db, 'threads', threadId).delete();
  // Rules accepted messages until the thread was gone.
  await deleteQueryResults(messages);
}

/** Deletes a user's threads with all their messages, blocks and report excerpts. Safe to repeat. */
export async function eraseChatData({ db }: ServerContext, userId: string): Promise<void> {
  for await (const threads of readPages(queryThreads(db, userId))) {
    await Promise.all(threads.map(({ id }) => deleteThread(db, id)));
  }
  await getDocumentRef(db, 'threadQuotas', userId).delete();
  await eraseBlocks(db, userId);
  await deleteQueryResults(
    getCollection(db, 'chatExcerpts').where('participantIds', 'array-contains', userId),
  );
}
