import type { Transaction } from 'firebase-admin/firestore';

import { dropExpiredHolds } from '../../../domain/availability';
import type { Caregiver } from '../../../domain/caregiver';
import type { CollectionName, Collections } from '../../../domain/collections';
import type { Instant } from '../../../domain/time';
import { readCaregiver, writeCaregiver } from '../caregivers/store';
import type { ServerContext } from '../core/context';
import { getDocumentRef, readDocument, runTransaction } from '../core/firestore';

/**
 * A transaction whose writes wait until its last read, as Firestore requires, so that steps that
 * both read and write can follow one another.
 */
export interface UnitOfWork {
  context: ServerContext;
  transaction: Transaction;
  now: Instant;
  /** The documents read or saved so far, by path, so that none is read twice. */
  documents: Map<string, unknown>;
  /** The caregivers read so far, by id, with their deferred changes. */
  caregivers: Map<string, Caregiver | null>;
  deferWrite(write: () => void): void;
  /** For gateway calls and notifications, which must not repeat when the transaction does. */
  runAfterCommit(task: () => Promise<void>): void;
}

export async function runUnitOfWork<Result>(
  context: ServerContext,
  work: (unit: UnitOfWork) => Promise<Result>,
): Promise<Result> {
  const committed = await runTransaction(context.db, async (transaction) => {
    const writes: (() => void)[] = [];
    const tasks: (() => Promise<void>)[] = [];
    const result = await work({
      context,
      transaction,
      now: context.clock.now(),
      documents: new Map(),
      caregivers: new Map(),
      deferWrite: (write) => writes.push(write),
      runAfterCommit: (task) => tasks.push(task),
    });
    writes.forEach((write) => write());
    return { result, tasks };
  });

  await Promise.all(committed.tasks.map((runTask) => runTask()));
  return committed.result;
}

export async function loadDocument<Name extends CollectionName>(
  unit: UnitOfWork,
  name: Name,
  id: string,
): Promise<Collections[Name] | null> {
  const { path } = getDocumentRef(unit.context.db, name, id);
  if (!unit.documents.has(path)) {
    unit.documents.set(path, await readDocument(unit.context.db, name, id, unit.transaction));
  }
  return unit.documents.get(path) as Collections[Name] | null;
}

/** Loads a document that an invariant guarantees. Its absence is a bug, not a refusal. */
export async function loadRequiredDocument<Name extends CollectionName>(
  unit: UnitOfWork,
  name: Name,
  id: string,
): Promise<Collections[Name]> {
  const document = await loadDocument(unit, name, id);
  if (!document) throw new Error(`No document exists for collection=${name}, id=${id}`);
  return document;
}

export function saveDocument<Name extends CollectionName>(
  unit: UnitOfWork,
  name: Name,
  id: string,
  document: Collections[Name],
): void {
  const ref: FirebaseFirestore.DocumentReference = getDocumentRef(unit.context.db, name, id);
  unit.documents.set(ref.path, document);
  unit.deferWrite(() => unit.transaction.set(ref, document));
}

export function deleteDocument(unit: UnitOfWork, name: CollectionName, id: string): void {
  const ref = getDocumentRef(unit.context.db, name, id);
  unit.documents.set(ref.path, null);
  unit.deferWrite(() => unit.transaction.delete(ref));
}

/** Leaves out expired holds. Returns null once the caregiver's account has been deleted. */
export async function loadCaregiver(
  unit: UnitOfWork,
  caregiverId: string,
): Promise<Caregiver | null> {
  if (!unit.caregivers.has(caregiverId)) {
    const stored = await readCaregiver(unit.context.db, caregiverId, unit.transaction);
    unit.caregivers.set(caregiverId, stored && dropExpiredHolds(stored, unit.now));
  }
  return unit.caregivers.get(caregiverId) ?? null;
}

export function saveCaregiver(
  unit: UnitOfWork,
  caregiver: Caregiver,
  changes: Partial<Caregiver>,
): void {
  unit.caregivers.set(caregiver.profile.userId, { ...caregiver, ...changes });
  unit.deferWrite(() => writeCaregiver(unit.context, unit.transaction, caregiver, changes));
}
