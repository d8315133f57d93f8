import { HOUR_MS, SECOND_MS } from '../../domain/time';
import { bookingSweeps } from '../../functions/src/bookings/sweeps';
import { getCollection, readQuery } from '../../functions/src/core/firestore';
import { buildFixture, createModelServer, type Fixture, type ModelServer } from './fixture';
import { findViolations, type Records } from './invariants';
import { moveClock, runStep, type SequenceState } from './runStep';
import { generateSequences, type Step } from './steps';

const CONCURRENT_SEQUENCE_COUNT = 5;

async function readRecords({ context: { db }, ledger }: ModelServer): Promise<Records> {
  const availabilities = await readQuery(getCollection(db, 'availability'));
  return {
    ledger: await ledger.list(),
    bookings: await readQuery(getCollection(db, 'bookings')),
    payments: await readQuery(getCollection(db, 'payments')),
    auditLog: await readQuery(getCollection(db, 'auditLog')),
    heldBookingIds: availabilities.flatMap(({ holds }) => Object.keys(holds)),
  };
}

async function runSequence(fixture: Fixture, steps: Step[]) {
  const server = await createModelServer(fixture);
  const state: SequenceState = {
    ...fixture,
    server,
    delayedCharges: [],
    crashCount: 0,
  };
  try {
    for (const step of steps) {
      // Gives each step its own instant, by which the invariants order the records.
      server.clock.advanceTime(SECOND_MS);
      await runStep(state, step);
    }
    await moveClock(state, server.clock.now() + HOUR_MS);
    for (const runSweep of Object.values(bookingSweeps)) await runSweep(server.context);
    return { ...(await readRecords(server)), crashCount: state.crashCount };
  } finally {
    await server.close();
  }
}

function countValues(values: string[]): Record<string, number> {
  const counts: Record<string, number> = {};
  for (const value of values) counts[value] = (counts[value] ?? 0) + 1;
  return counts;
}

/**
 * Runs random command sequences through the real handlers, with gateway faults and crashes. After
 * one fault-free sweep, compares the gateway's ledger with the stored records.
 */
export async function runMoneyModel(sequenceCount: number, seed: number) {
  const fixture = await buildFixture();
  const sequences = generateSequences(sequenceCount, seed);
  const results: Awaited<ReturnType<typeof runSequence>>[] = [];
  for (let index = 0; index < sequences.length; index += CONCURRENT_SEQUENCE_COUNT) {
    const batch = sequences.slice(index, index + CONCURRENT_SEQUENCE_COUNT);
    results.push(...(await Promise.all(batch.map((steps) => runSequence(fixture, steps)))));
  }

  const bookings = results.flatMap((result) => result.bookings);
  const payments = results.flatMap((result) => result.payments);
  return {
    violations: results.flatMap((records, index) =>
      findViolations(records).map((violation) => `${violation} in sequenceIndex=${index}`),
    ),
    coverage: {
      sequences: results.length,
      steps: sequences.flat().length,
      crashes: results.reduce((total, result) => total + result.crashCount, 0),
      bookings: countValues(bookings.map(({ status }) => status)),
      payments: countValues(payments.map(({ status }) => status)),
      refunds: countValues(payments.flatMap(({ refunds }) => refunds.map(({ cause }) => cause))),
    },
  };
}
