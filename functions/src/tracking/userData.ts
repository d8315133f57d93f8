import type { ServerContext } from '../core/context';
import { deleteQueryResults, getCollection, readPages } from '../core/firestore';

/** Deletes the points, photos and notes of every booking of `userId`. Repeating it is safe. */
export async function deleteTrackingData({ db }: ServerContext, userId: string): Promise<void> {
  const queryByParticipant = (name: 'trails' | 'photos' | 'serviceNotes') =>
    getCollection(db, name).where('participantIds', 'array-contains', userId);

  await deleteQueryResults(queryByParticipant('photos'));
  await deleteQueryResults(queryByParticipant('serviceNotes'));
  for await (const trails of readPages(queryByParticipant('trails'))) {
    for (const trail of trails) {
      // The trail is deleted last, because a retry finds the points through it.
      await deleteQueryResults(
        getCollection(db, 'locationPoints').where('bookingId', '==', trail.id),
      );
      await trail.ref.delete();
    }
  }
}
