import { initializeApp } from 'firebase-admin/app';
import { setGlobalOptions, type GlobalOptions } from 'firebase-functions/options';
import { onSchedule } from 'firebase-functions/scheduler';

import { FUNCTIONS_REGION } from '../../domain/contract/endpoint';
import { createBookingTriggers } from './bookings/triggers';
import { createCallable } from './callable';
import { createChatTriggers } from './chat/triggers';
import { createServerContext, type ServerAdapters, type ServerContext } from './core/context';
import { runSweeps } from './sweeps';

// The gazetteer of a city data pack alone nearly fills the default of 256 MiB.
const IN_MEMORY_INDEX_OPTIONS = { memory: '1GiB' } as const;

/** Defers `createAdapters` to the first invocation, because secrets are unreadable before it. */
export function createContextProvider(createAdapters: () => ServerAdapters): () => ServerContext {
  const app = initializeApp();
  let context: ServerContext | undefined;
  return () => (context ??= createServerContext(app, createAdapters()));
}

/** Builds every Cloud Function. An entry point exports the result. */
export function createFunctions(getContext: () => ServerContext, options: GlobalOptions = {}) {
  setGlobalOptions({ region: FUNCTIONS_REGION, ...options });

  return {
    accounts: createCallable(getContext),
    places: createCallable(getContext, IN_MEMORY_INDEX_OPTIONS),
    caregivers: createCallable(getContext),
    search: createCallable(getContext, IN_MEMORY_INDEX_OPTIONS),
    bookings: createCallable(getContext),
    chat: createCallable(getContext),
    tracking: createCallable(getContext),
    admin: createCallable(getContext),
    sweep: onSchedule({ schedule: 'every 5 minutes', timeoutSeconds: 280 }, () =>
      runSweeps(getContext()),
    ),
    ...createBookingTriggers(getContext),
    ...createChatTriggers(getContext),
  };
}
