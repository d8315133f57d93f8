import { vi } from 'vitest';

import type { MailboxMessage } from '../../dev/devActions';
import { createMailbox } from '../../dev/server/mailbox';
import { createMemoryRecordStore } from '../../dev/server/recordStore';
import { describeMailerContract, describeSmsSenderContract } from './messageSenderContract';

async function createMailboxHarness(recipient: string) {
  const messages = createMemoryRecordStore<MailboxMessage>();
  return {
    sender: createMailbox(messages),
    recipient,
    listDeliveredTexts: async (address: string) =>
      (await messages.list()).filter(({ to }) => to === address).map(({ text }) => text),
    refuseMessages: () => vi.spyOn(messages, 'set').mockRejectedValue(new Error('Write failed')),
  };
}

describeMailerContract('dev mailbox', () => createMailboxHarness('ana@example.com'));
describeSmsSenderContract('dev mailbox', () => createMailboxHarness('+525512345678'));
