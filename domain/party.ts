/** The two sides of a booking or thread, and the roles that a user may ask for. */
export const PARTIES = ['owner', 'caregiver'] as const;
export type Party = (typeof PARTIES)[number];

export interface PartyIds {
  ownerId: string;
  caregiverId: string;
}

/** All that one user sees of another's identity. */
export interface PublicIdentity {
  displayName: string;
  photoUrl: string | null;
}

export function findParty({ ownerId, caregiverId }: PartyIds, userId: string): Party | null {
  if (userId === ownerId) return 'owner';
  return userId === caregiverId ? 'caregiver' : null;
}

export function getOtherParty(party: Party): Party {
  return party === 'owner' ? 'caregiver' : 'owner';
}

export function getPartyId({ ownerId, caregiverId }: PartyIds, party: Party): string {
  return party === 'owner' ? ownerId : caregiverId;
}
