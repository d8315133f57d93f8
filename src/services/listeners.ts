import { onSnapshot, query, type QueryConstraint } from 'firebase/firestore';

import type { CollectionName, Collections } from '../../domain/collections';
import type { AppError } from '../../domain/errors';
import { getCollection, getDocumentRef, toAppError } from './firestore';

export interface ListenerObserver<Data> {
  /** Receives only data that the server has confirmed as current. */
  onData(data: Data): void;
  /** The listener is not in sync with the server, but is still subscribed. */
  onOutOfSync(): void;
  /** The listener has failed and ended. */
  onError(error: AppError): void;
}

export interface ListenerSource<Data> {
  /** Identifies the subscription: `useListener` subscribes again when it changes. */
  key: string;
  /** Where the data is saved on the device. Defaults to `key`. Null saves nothing. */
  cacheKey?: string | null;
  subscribe(observer: ListenerObserver<Data>): () => void;
}

// Offline, Firestore emits an empty `fromCache` snapshot and no error. That must not replace data.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

/** The data is null if the document does not exist. */
export function createDocumentSource<Name extends CollectionName>(
  name: Name,
  id: string,
): ListenerSource<Collections[Name] | null> {
  return {
    key: `${name}/${id}`,
    subscribe: ({ onData, onOutOfSync, onError }) =>
      // An id can come from a link, where a slash would otherwise change the document path.
      onSnapshot(getDocumentRef(name, encodeURIComponent(id)), LISTEN_OPTIONS, {
        next: (snapshot) =>
          snapshot.metadata.fromCache ? onOutOfSync() : onData(snapshot.data() ?? null),
        error: (error) => onError(toAppError(error)),
      }),
  };
}

/** `queryKey` must name every value in `constraints`, which must include a `limit`. */
export function createQuerySource<Name extends CollectionName>(
  name: Name,
  queryKey: string,
  constraints: QueryConstraint[],
): ListenerSource<Collections[Name][]> {
  return {
    key: `${name}?${queryKey}`,
    subscribe: ({ onData, onOutOfSync, onError }) =>
      onSnapshot(query(getCollection(name), ...constraints), LISTEN_OPTIONS, {
        next: ({ metadata, docs }) =>
          metadata.fromCache ? onOutOfSync() : onData(docs.map((document) => document.data())),
        error: (error) => onError(toAppError(error)),
      }),
  };
}
