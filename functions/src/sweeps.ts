import * as logger from 'firebase-functions/logger';

import { accountSweeps } from './accounts/sweeps';
import { bookingSweeps } from './bookings/sweeps';
import type { ServerContext } from './core/context';
import type { Sweep } from './core/handlers';
import { trackingSweeps } from './tracking/sweeps';

export const SWEEPS: Record<string, Sweep> = {
  ...bookingSweeps,
  ...accountSweeps,
  ...trackingSweeps,
};

/** Runs the sweeps concurrently, so that one that fails or waits on a vendor delays no other. */
export async function runSweeps(context: ServerContext): Promise<void> {
  await Promise.all(
    Object.entries(SWEEPS).map(async ([name, runSweep]) => {
      try {
        await runSweep(context);
      } catch (error) {
        logger.error(`Sweep failed for name=${name}`, error);
      }
    }),
  );
}
