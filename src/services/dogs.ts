import { limit, orderBy, setDoc, updateDoc, where } from 'firebase/firestore';

import type { Dog } from '../../domain/dog';
import { getDocumentRef, runFirestoreRequest } from './firestore';
import { createQuerySource } from './listeners';

// The most that rules allow. They cannot count documents, so two devices can add dogs past
// `MAX_DOGS_PER_OWNER`, and those must still be listed.
const DOG_QUERY_LIMIT = 500;

export function createDogsSource(ownerId: string) {
  return createQuerySource('dogs', ownerId, [
    where('ownerId', '==', ownerId),
    where('archived', '==', false),
    orderBy('name'),
    limit(DOG_QUERY_LIMIT),
  ]);
}

/** Repeating it with the same `dog.id` stores one dog. */
export function createDog(dog: Dog): Promise<void> {
  return runFirestoreRequest(() => setDoc(getDocumentRef('dogs', dog.id), dog));
}

export function updateDog(dogId: string, changes: Partial<Dog>): Promise<void> {
  return runFirestoreRequest(() => updateDoc(getDocumentRef('dogs', dogId), changes));
}
