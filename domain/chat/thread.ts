import type { PartyIds, PublicIdentity } from '../party';

/** The conversation of one owner and one caregiver. Written by the server alone. */
export interface Thread extends PartyIds {
  id: string;
  participantIds: string[];
  owner: PublicIdentity;
  caregiver: PublicIdentity;
}

/** The id is derived from the pair, so that a thread can be started with no connection. */
export function buildThreadId({ ownerId, caregiverId }: PartyIds): string {
  return `${ownerId}_${caregiverId}`;
}
