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

/** Runs every sweep in order. One that fails is logged and the rest continue. */
export async function runSweeps(context: ServerContext): Promise<void> {
  for (const [name, runSweep] of Object.entries(SWEEPS)) {
    try {
      await runSweep(context);
    } catch (error) {
      logger.error(`Sweep failed for name=${name}`, error);
    }
  }
}
