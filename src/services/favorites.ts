import { deleteDoc, limit, setDoc, where } from 'firebase/firestore';

import { buildFavoriteId, MAX_FAVORITE_COUNT, type Favorite } from '../../domain/search/favorite';
import { getDocumentRef, runFirestoreRequest } from './firestore';
import { createQuerySource } from './listeners';

export function createFavoritesSource(ownerId: string) {
  return createQuerySource('favorites', ownerId, [
    where('ownerId', '==', ownerId),
    limit(MAX_FAVORITE_COUNT),
  ]);
}

export function addFavorite(favorite: Favorite): Promise<void> {
  const ref = getDocumentRef('favorites', buildFavoriteId(favorite));
  return runFirestoreRequest(() => setDoc(ref, favorite));
}

export function removeFavorite(favorite: Favorite): Promise<void> {
  const ref = getDocumentRef('favorites', buildFavoriteId(favorite));
  return runFirestoreRequest(() => deleteDoc(ref));
}
