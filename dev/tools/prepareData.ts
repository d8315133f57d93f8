import { MINUTE_MS } from '../../domain/time';
import type { ServerContext } from '../../functions/src/core/context';
import { createCallableClient } from '../callableClient';
import type { DevRequest } from '../devActions';
import { LOOPBACK_HOST } from '../environment';
import { ensureSeeded } from '../seed/ensureSeeded';
import { createLocalActionCaller } from '../server/localActionCaller';
import { createLocalServer } from '../server/localServer';
import { createMovableClock } from '../server/movableClock';
import { ensureActiveWalk } from '../server/walkSetup';
import { playWalk } from '../walk/playWalk';
import type { Stack } from './stack';

/** Keeps the seeded walk moving until its booked end, so that its map is live on a first visit. */
async function playSeededWalk(context: ServerContext): Promise<void> {
  const booking = await ensureActiveWalk(context);
  await playWalk({
    booking,
    callAsCaregiver: createLocalActionCaller(context, booking.caregiverId),
    getServerTime: context.clock.now,
    signal: AbortSignal.timeout(booking.endAt - context.clock.now()),
  });
}

/** Seeds an empty database, and runs the sweeps that the emulator never schedules. */
export async function prepareData(stack: Stack): Promise<void> {
  const clock = createMovableClock(stack.stateDirectory);
  const { context } = createLocalServer({ ...stack, clock });

  if (await ensureSeeded(stack, context.db)) {
    clock.setOffsetMs(0);
    playSeededWalk(context).catch(console.error);
  }

  const { callOverHttp } = createCallableClient(LOOPBACK_HOST, stack.ports.app);
  const request: DevRequest = { action: 'advanceClock', durationMs: 0 };
  const triggerSweeps = () => callOverHttp('devTools', request, null).catch(console.error);
  await triggerSweeps();
  setInterval(triggerSweeps, MINUTE_MS);
}
