import { limit, orderBy, setDoc, where } from 'firebase/firestore';

import type { Dog } from '../../domain/dog';
import { getDocumentRef, runFirestoreRequest } from './firestore';
import { createQuerySource } from './listeners';

const MAX_LISTED_DOGS = 50;

export function createDogsSource(ownerId: string) {
  return createQuerySource('dogs', ownerId, [
    where('ownerId', '==', ownerId),
    where('archived', '==', false),
    orderBy('name'),
    limit(MAX_LISTED_DOGS),
  ]);
}

export function saveDog(dog: Dog): Promise<void> {
  return runFirestoreRequest(() => setDoc(getDocumentRef('dogs', dog.id), dog));
}
