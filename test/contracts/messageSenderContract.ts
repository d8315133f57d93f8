import { describe, expect, it } from 'vitest';

import type { Mail, Mailer } from '../../functions/src/ports/mailer';
import type { Sms, SmsSender } from '../../functions/src/ports/smsSender';

/** Connects an adapter to a sandbox of its vendor. */
interface SenderHarness<Sender> {
  sender: Sender;
  /** An address that the sandbox accepts. */
  recipient: string;
  listDeliveredTexts(recipient: string): Promise<string[]>;
  /** Makes the sandbox refuse every later message. */
  refuseMessages(): void;
}

type HarnessFactory<Sender> = () => Promise<SenderHarness<Sender>>;

const SPANISH_TEXT = 'Tu código es 012345. ¿No lo pediste? Ignóralo.';

function describeSenderContract<Message>(
  title: string,
  createHarness: HarnessFactory<{ send(message: Message): Promise<void> }>,
  buildMessage: (to: string, text: string) => Message,
) {
  describe(title, () => {
    it('delivers the text once, with its accents', async () => {
      const { sender, recipient, listDeliveredTexts } = await createHarness();
      await sender.send(buildMessage(recipient, SPANISH_TEXT));
      await expect.poll(() => listDeliveredTexts(recipient)).toEqual([SPANISH_TEXT]);
    });

    it('delivers each of several simultaneous messages', async () => {
      const { sender, recipient, listDeliveredTexts } = await createHarness();
      const texts = ['111111', '222222', '333333'];
      await Promise.all(texts.map((text) => sender.send(buildMessage(recipient, text))));
      await expect.poll(async () => (await listDeliveredTexts(recipient)).sort()).toEqual(texts);
    });

    it('rejects when the message is refused', async () => {
      const { sender, recipient, refuseMessages } = await createHarness();
      refuseMessages();
      await expect(sender.send(buildMessage(recipient, SPANISH_TEXT))).rejects.toThrow();
    });
  });
}

export function describeMailerContract(name: string, createHarness: HarnessFactory<Mailer>) {
  describeSenderContract<Mail>(`Mailer contract: ${name}`, createHarness, (to, text) => ({
    to,
    subject: 'Tu código',
    text,
  }));
}

export function describeSmsSenderContract(name: string, createHarness: HarnessFactory<SmsSender>) {
  describeSenderContract<Sms>(`SmsSender contract: ${name}`, createHarness, (to, text) => ({
    to,
    text,
  }));
}
