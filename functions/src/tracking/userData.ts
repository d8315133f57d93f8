import type { Firestore } from 'firebase-admin/firestore';

import type { ServerContext } from '../core/context';
import { deleteQueryResults, getCollection, getDocumentRef, readPages } from '../core/firestore';

async function deleteTrail(db: Firestore, bookingId: string): Promise<void> {
  await deleteQueryResults(getCollection(db, 'locationPoints').where('bookingId', '==', bookingId));
  // The trail is deleted last, because a retry finds the points through it.
  await getDocumentRef(db, 'trails', bookingId).delete();
}

/** Deletes the points, photos and notes of every booking of `userId`. Repeating it is safe. */
export async function deleteTrackingData({ db }: ServerContext, userId: string): Promise<void> {
  const queryByParticipant = (name: 'trails' | 'photos' | 'serviceNotes') =>
    getCollection(db, name).where('participantIds', 'array-contains', userId);

  await Promise.all([
    deleteQueryResults(queryByParticipant('photos')),
    deleteQueryResults(queryByParticipant('serviceNotes')),
  ]);
  for await (const trails of readPages(queryByParticipant('trails'))) {
    await Promise.all(trails.map(({ id }) => deleteTrail(db, id)));
  }
}
