import { parseThreadId } from '../../../domain/chat/thread';
import { AppError } from '../../../domain/errors';
import { findParty, type Party, type PartyIds } from '../../../domain/party';

interface Membership extends PartyIds {
  party: Party;
}

/** Returns the pair that `threadId` names and the user's side in it, or refuses a third party. */
export function requireMembership(threadId: string, userId: string): Membership {
  const partyIds = parseThreadId(threadId);
  const party = partyIds && findParty(partyIds, userId);
  if (!partyIds || !party) throw new AppError('forbidden');
  if (partyIds.ownerId === partyIds.caregiverId) throw new AppError('selfMessage');
  return { ...partyIds, party };
}
