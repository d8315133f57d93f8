import { LIMITS } from '../limits';
import type { Party } from '../party';
import type { Instant } from '../time';
import type { Thread } from './thread';

export type SendRefusal = 'blocked' | 'caregiverInactive' | 'awaitingReply';

interface ContactState {
  /** Null if the pair has no thread yet. */
  thread: Thread | null;
  sender: Party;
  /** Whether either party has blocked the other. */
  isBlocked: boolean;
  isCaregiverActive: boolean;
  now: Instant;
}

/** While a dog is booked in or may still be in care, nothing cuts contact. */
export function isDogInCare(thread: Thread | null, now: Instant): boolean {
  return Boolean(thread?.paidBookingIds?.length) || now < (thread?.careEndsAt ?? 0);
}

/** Counts the owner's messages in a thread that has neither a reply nor a booking. */
export function countUnansweredMessages(thread: Thread | null): number {
  const sentCounts = thread?.activity?.sentCounts;
  return !sentCounts || thread.hasBooking || sentCounts.caregiver > 0 ? 0 : sentCounts.owner;
}

/** Returns why `sender` may not write. `firestore.rules` enforces the same conditions. */
export function findSendRefusal(state: ContactState): SendRefusal | null {
  const { thread, sender, isBlocked, isCaregiverActive, now } = state;
  if (isDogInCare(thread, now)) return null;
  if (isBlocked) return 'blocked';
  if (!isCaregiverActive) return 'caregiverInactive';

  const isAtLimit = countUnansweredMessages(thread) >= LIMITS.unansweredMessages;
  return sender === 'owner' && isAtLimit ? 'awaitingReply' : null;
}
