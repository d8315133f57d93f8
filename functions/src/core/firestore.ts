import type {
  CollectionReference,
  DocumentReference,
  Firestore,
  Query,
  QueryDocumentSnapshot,
  Transaction,
} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import type { CollectionName, Collections } from '../../../domain/collections';

// Above the default of 5, which simultaneous acceptances for one caregiver can exhaust.
const MAX_TRANSACTION_ATTEMPTS = 25;
const DEFAULT_PAGE_SIZE = 200;

export function getCollection<Name extends CollectionName>(db: Firestore, name: Name) {
  return db.collection(name) as CollectionReference<Collections[Name], Collections[Name]>;
}

export function getDocumentRef<Name extends CollectionName>(
  db: Firestore,
  name: Name,
  id: string,
): DocumentReference<Collections[Name], Collections[Name]> {
  return getCollection(db, name).doc(id);
}

/** Reads one document, inside `transaction` if one is given. Returns null if it does not exist. */
export async function readDocument<Name extends CollectionName>(
  db: Firestore,
  name: Name,
  id: string,
  transaction?: Transaction,
): Promise<Collections[Name] | null> {
  const ref = getDocumentRef(db, name, id);
  const snapshot = await (transaction ? transaction.get(ref) : ref.get());
  return snapshot.data() ?? null;
}

export async function readQuery<Data>(
  query: Query<Data>,
  transaction?: Transaction,
): Promise<Data[]> {
  const snapshot = await (transaction ? transaction.get(query) : query.get());
  return snapshot.docs.map((document) => document.data());
}

/** `update` may run more than once, so gateway calls and notifications stay outside it. */
export function runTransaction<Result>(
  db: Firestore,
  update: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return db.runTransaction(update, { maxAttempts: MAX_TRANSACTION_ATTEMPTS });
}

/** Yields the results of `query` a page at a time, in bounded memory. */
export async function* readPages<Data>(
  query: Query<Data>,
  pageSize = DEFAULT_PAGE_SIZE,
): AsyncGenerator<QueryDocumentSnapshot<Data>[]> {
  let pageQuery = query.limit(pageSize);
  while (true) {
    const { docs } = await pageQuery.get();
    if (docs.length > 0) yield docs;
    if (docs.length < pageSize) return;
    pageQuery = query.startAfter(docs.at(-1)).limit(pageSize);
  }
}

/** Processes every result of `query`. A document that fails is logged and the rest continue. */
export async function sweepQuery<Data>(
  query: Query<Data>,
  processDocument: (data: Data, ref: DocumentReference<Data>) => Promise<unknown>,
): Promise<void> {
  for await (const page of readPages(query)) {
    for (const document of page) {
      try {
        await processDocument(document.data(), document.ref);
      } catch (error) {
        logger.error(`Sweep failed for path=${document.ref.path}`, error);
      }
    }
  }
}

/** Deletes every result of `query`, a page at a time. */
export async function deleteQueryResults<Data>(query: Query<Data>): Promise<void> {
  for await (const page of readPages(query)) {
    const batch = query.firestore.batch();
    page.forEach((document) => batch.delete(document.ref));
    await batch.commit();
  }
}
