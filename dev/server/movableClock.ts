import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Clock } from '../../functions/src/ports/clock';

export interface MovableClock extends Clock {
  getOffsetMs(): number;
  setOffsetMs(offsetMs: number): void;
}

/** Keeps its offset in a file, because each emulated function runs in its own process. */
export function createMovableClock(stateDirectory: string): MovableClock {
  const offsetPath = path.join(stateDirectory, 'clock-offset');

  function getOffsetMs(): number {
    return existsSync(offsetPath) ? Number(readFileSync(offsetPath, 'utf8')) : 0;
  }

  return {
    now: () => Date.now() + getOffsetMs(),
    getOffsetMs,
    setOffsetMs(offsetMs) {
      // Renaming is atomic, so another process never reads an empty file.
      writeFileSync(`${offsetPath}.tmp`, String(offsetMs));
      renameSync(`${offsetPath}.tmp`, offsetPath);
    },
  };
}
