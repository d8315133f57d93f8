import type { Instant } from '../domain/time';
import type { Notification } from '../functions/src/ports/notifier';

export interface MailboxMessage {
  to: string;
  text: string;
}

export interface SentNotification extends Notification {
  userId: string;
}

/** Requests to the `devTools` callable. Each one is answered with the resulting `DevState`. */
export type DevRequest =
  | { action: 'getState' }
  | { action: 'advanceClock'; durationMs: number }
  | { action: 'resetClock' }
  | { action: 'clearSignInLimits'; address: string };

export interface DevState {
  serverTime: Instant;
  /** Newest first. */
  mailbox: MailboxMessage[];
  /** Newest first. */
  notifications: SentNotification[];
}

/** Returns the newest sign-in code that was sent to `address`. */
export function findSignInCode(mailbox: MailboxMessage[], address: string): string {
  const code = mailbox.find((message) => message.to === address)?.text.match(/\b\d{6}\b/)?.[0];
  if (!code) throw new Error(`No sign-in code in the mailbox for address=${address}`);
  return code;
}
