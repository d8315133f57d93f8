import path from 'node:path';

import { getFirestore } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/https';

import { getSignInRecordRef } from '../../functions/src/accounts/signInRecord';
import { createContextProvider, createFunctions } from '../../functions/src/createFunctions';
import { runSweeps } from '../../functions/src/sweeps';
import type { DevRequest, DevState, MailboxMessage, SentNotification } from '../devActions';
import { createLedgerGateway, type LedgerEntry } from './ledgerGateway';
import { createMailbox } from './mailbox';
import { createMediaFiles } from './mediaFiles';
import { createMediaFunction } from './mediaFunction';
import { createMovableClock } from './movableClock';
import { createRecordingNotifier } from './recordingNotifier';
import { createFirestoreRecordStore } from './recordStore';
import { ensureActiveWalk } from './walkSetup';

if (!process.env.FUNCTIONS_EMULATOR) {
  throw new Error('The dev functions entry requires FUNCTIONS_EMULATOR and must not be deployed');
}

// The emulator runs this bundle in `<state directory>/functions`.
const stateDirectory = path.dirname(process.cwd());
const clock = createMovableClock(stateDirectory);
const mediaFiles = createMediaFiles(stateDirectory);

function getRecordStores() {
  const db = getFirestore();
  return {
    mailbox: createFirestoreRecordStore<MailboxMessage>(db, 'devMailbox'),
    notifications: createFirestoreRecordStore<SentNotification>(db, 'devNotifications'),
    ledger: createFirestoreRecordStore<LedgerEntry>(db, 'devLedger'),
  };
}

export const getContext = createContextProvider(() => {
  const stores = getRecordStores();
  const mailbox = createMailbox(stores.mailbox);
  return {
    clock,
    mailer: mailbox,
    smsSender: mailbox,
    paymentGateway: createLedgerGateway(stores.ledger),
    notifier: createRecordingNotifier(stores.notifications),
    mediaAdmin: mediaFiles,
  };
});

async function handleDevRequest(request: DevRequest): Promise<DevState> {
  if (request.action === 'clearSignInLimits') {
    await getSignInRecordRef(getFirestore(), request.address).delete();
  }
  if (request.action === 'resetClock') clock.setOffsetMs(0);
  if (request.action === 'advanceClock') {
    clock.setOffsetMs(clock.getOffsetMs() + request.durationMs);
    // The emulator never fires scheduled functions.
    await runSweeps(getContext());
  }

  const stores = getRecordStores();
  const [mailbox, notifications] = await Promise.all([
    stores.mailbox.list(),
    stores.notifications.list(),
  ]);
  return { serverTime: clock.now(), mailbox, notifications };
}

export const devFunctions = {
  ...createFunctions(getContext),
  devTools: onCall<DevRequest>((request) => handleDevRequest(request.data)),
  devWalk: onCall(() => ensureActiveWalk(getContext())),
  devMedia: createMediaFunction(getContext, mediaFiles),
};
