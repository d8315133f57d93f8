import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase-admin/app';

import type { ActionInput, ActionName } from '../../domain/contract';
import { createServerContext, type ServerAdapters } from '../../functions/src/core/context';
import type { Clock } from '../../functions/src/ports/clock';
import type { MailboxMessage, SentNotification } from '../devActions';
import { createLedgerGateway, type LedgerEntry } from './ledgerGateway';
import { createLocalActionCaller } from './localActionCaller';
import { createMailbox } from './mailbox';
import { createMediaFiles } from './mediaFiles';
import { createRecordingNotifier } from './recordingNotifier';
import { createMemoryRecordStore } from './recordStore';

interface LocalServerOptions {
  projectId: string;
  stateDirectory: string;
  clock: Clock;
  /** Replaces individual stand-ins. */
  adapters?: Partial<ServerAdapters>;
}

export type LocalServer = ReturnType<typeof createLocalServer>;

/** Runs the product's handlers in this process against the emulators, for the seed and tests. */
export function createLocalServer({
  projectId,
  stateDirectory,
  clock,
  adapters,
}: LocalServerOptions) {
  const mailbox = createMemoryRecordStore<MailboxMessage>();
  const notifications = createMemoryRecordStore<SentNotification>();
  const ledger = createMemoryRecordStore<LedgerEntry>();
  const mediaFiles = createMediaFiles(stateDirectory);

  const app = initializeApp({ projectId }, randomUUID());
  const context = createServerContext(app, {
    clock,
    mailer: createMailbox(mailbox),
    smsSender: createMailbox(mailbox),
    paymentGateway: createLedgerGateway(ledger),
    notifier: createRecordingNotifier(notifications),
    mediaAdmin: mediaFiles,
    ...adapters,
  });

  /** Calls an action as `userId`, or signed out if it is null. */
  function callAction<Name extends ActionName>(
    userId: string | null,
    action: Name,
    input: ActionInput<Name>,
  ) {
    return createLocalActionCaller(context, userId)(action, input);
  }

  async function close(): Promise<void> {
    await context.db.terminate();
    await deleteApp(app);
  }

  return { projectId, context, mailbox, notifications, ledger, mediaFiles, callAction, close };
}
