import type { PartyIds } from '../party';

/** Written by the owner, under `firestore.rules`. */
export type Favorite = PartyIds;

export function buildFavoriteId({ ownerId, caregiverId }: Favorite): string {
  return `${ownerId}_${caregiverId}`;
}
