import type { DocumentData, Firestore } from 'firebase-admin/firestore';

/** The documents of every top-level collection. Restoring is much faster than onboarding again. */
export type DatabaseSnapshot = { path: string; data: DocumentData }[];

export async function takeDatabaseSnapshot(db: Firestore): Promise<DatabaseSnapshot> {
  const collections = await db.listCollections();
  const results = await Promise.all(collections.map((collection) => collection.get()));
  return results
    .flatMap((result) => result.docs)
    .map((document) => ({ path: document.ref.path, data: document.data() }));
}

export async function restoreDatabaseSnapshot(
  db: Firestore,
  snapshot: DatabaseSnapshot,
): Promise<void> {
  const batch = db.batch();
  snapshot.forEach(({ path, data }) => batch.set(db.doc(path), data));
  await batch.commit();
}
