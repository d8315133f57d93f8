import type { Instant } from '../../domain/time';
import type { Clock } from '../../functions/src/ports/clock';

export interface ManualClock extends Clock {
  setTime(instant: Instant): void;
  advanceTime(durationMs: number): void;
}

/** A clock that stands still until it is set. */
export function createManualClock(initialTime: Instant): ManualClock {
  let time = initialTime;
  return {
    now: () => time,
    setTime(instant) {
      time = instant;
    },
    advanceTime(durationMs) {
      time += durationMs;
    },
  };
}
