import type { ServerAdapters } from '../core/context';

/** The system clock and no vendor. Each null makes its feature report that it is unavailable. */
export const DEFAULT_ADAPTERS: ServerAdapters = {
  clock: { now: () => Date.now() },
  mailer: null,
  smsSender: null,
  paymentGateway: null,
  notifier: null,
  mediaAdmin: null,
};
