import { randomUUID } from 'node:crypto';

import type { Mailer } from '../../functions/src/ports/mailer';
import type { SmsSender } from '../../functions/src/ports/smsSender';
import type { MailboxMessage } from '../devActions';
import type { RecordStore } from './recordStore';

/** Stands in for both Mailer and SmsSender. */
export function createMailbox(messages: RecordStore<MailboxMessage>): Mailer & SmsSender {
  return { send: ({ to, text }) => messages.set(randomUUID(), { to, text }) };
}
