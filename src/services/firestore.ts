import {
  collection,
  doc,
  FirestoreError,
  getFirestore,
  type CollectionReference,
  type Firestore,
} from 'firebase/firestore';

import type { CollectionName, Collections } from '../../domain/collections';
import { AppError } from '../../domain/errors';
import { SECOND_MS } from '../../domain/time';
import { assertOnline } from './connectivity';
import { getFirebaseClients } from './firebase';
import { raceTimeout } from './timeout';

const REQUEST_TIMEOUT_MS = 20 * SECOND_MS;

export function getDatabase(): Firestore {
  return getFirestore(getFirebaseClients().app);
}

export function getCollection<Name extends CollectionName>(name: Name) {
  return collection(getDatabase(), name) as CollectionReference<
    Collections[Name],
    Collections[Name]
  >;
}

export function getDocumentRef<Name extends CollectionName>(name: Name, id: string) {
  return doc(getCollection(name), id);
}

export function toAppError(error: FirestoreError): AppError {
  return new AppError(error.code === 'permission-denied' ? 'forbidden' : 'unreachable');
}

/** Runs a read or write that needs the server. Offline, a write would stay pending forever. */
export async function runFirestoreRequest<Result>(request: () => Promise<Result>): Promise<Result> {
  assertOnline();
  const response = request().catch((error: FirestoreError) => Promise.reject(toAppError(error)));
  return raceTimeout(response, REQUEST_TIMEOUT_MS);
}
