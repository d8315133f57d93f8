import type { App } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';

import type { Clock } from '../ports/clock';
import type { Mailer } from '../ports/mailer';
import type { MediaAdmin } from '../ports/mediaAdmin';
import type { Notifier } from '../ports/notifier';
import type { PaymentGateway } from '../ports/paymentGateway';
import type { SmsSender } from '../ports/smsSender';

/** What an entry point hands in. Where an adapter is null, its feature says it is unavailable. */
export interface ServerAdapters {
  clock: Clock;
  mailer: Mailer | null;
  smsSender: SmsSender | null;
  paymentGateway: PaymentGateway | null;
  notifier: Notifier | null;
  mediaAdmin: MediaAdmin | null;
}

/** Everything that a handler reaches the outside through. There is one per function instance. */
export interface ServerContext extends ServerAdapters {
  db: Firestore;
  auth: Auth;
}

export function createServerContext(app: App, adapters: ServerAdapters): ServerContext {
  return { ...adapters, db: getFirestore(app), auth: getAuth(app) };
}
