import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

interface StoredDocument {
  path: string;
  data: unknown;
}

/** Reads every document under `parent`, in subcollections too. */
export async function readAllDocuments(
  parent: Firestore | DocumentReference,
): Promise<StoredDocument[]> {
  const collections = await parent.listCollections();
  const refs = await Promise.all(collections.map((collection) => collection.listDocuments()));
  const documents = await Promise.all(
    refs.flat().map(async (ref) => {
      const data = (await ref.get()).data();
      return [...(data ? [{ path: ref.path, data }] : []), ...(await readAllDocuments(ref))];
    }),
  );
  return documents.flat();
}

export async function findTextOccurrences(db: Firestore, texts: string[]) {
  return (await readAllDocuments(db)).flatMap(({ path, data }) =>
    texts.filter((text) => JSON.stringify(data).includes(text)).map((text) => ({ path, text })),
  );
}
