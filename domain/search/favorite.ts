import type { PartyIds } from '../party';

export const MAX_FAVORITE_COUNT = 200;

/** Written by the owner, under `firestore.rules`. */
export type Favorite = PartyIds;

export function buildFavoriteId({ ownerId, caregiverId }: Favorite): string {
  return `${ownerId}_${caregiverId}`;
}
