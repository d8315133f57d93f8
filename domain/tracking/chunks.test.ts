import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { DAY_MS } from '../time';
import {
  appendToChunks,
  decodeChunk,
  encodeChunk,
  excludeStoredPoints,
  POINTS_PER_CHUNK,
} from './chunks';
import { MAX_ACCURACY_M, sortPoints } from './trail';

const START_TIME = Date.UTC(2030, 2, 4);

function buildPoints(count, firstIndex = 0) {
  return Array.from({ length: count }, (_, index) => ({
    lat: 19.41,
    lng: -99.17,
    accuracyM: 8,
    recordedAt: START_TIME + (firstIndex + index) * 30_000,
  }));
}

function buildChunk(points, index = 0) {
  return encodeChunk({ bookingId: 'booking', index }, points);
}

describe('encodeChunk', () => {
  it('round-trips any points, also months apart', () => {
    const pointArbitrary = fc.record({
      lat: fc.integer({ min: -90e5, max: 90e5 }).map((value) => value / 1e5),
      lng: fc.integer({ min: -180e5, max: 180e5 }).map((value) => value / 1e5),
      accuracyM: fc.integer({ min: 0, max: MAX_ACCURACY_M }),
      recordedAt: fc.integer({ min: START_TIME, max: START_TIME + 730 * DAY_MS }),
    });
    fc.assert(
      fc.property(fc.array(pointArbitrary, { minLength: 1 }), (points) => {
        expect(decodeChunk(buildChunk(points))).toEqual(sortPoints(points));
      }),
    );
  });
});

describe('excludeStoredPoints', () => {
  it('drops stored points and duplicates within the batch', () => {
    const [storedPoint, newPoint] = buildPoints(2);
    expect(excludeStoredPoints([newPoint, storedPoint, newPoint], [storedPoint])).toEqual([
      newPoint,
    ]);
  });
});

describe('appendToChunks', () => {
  it('fills the last chunk before it starts another', () => {
    const lastChunk = buildChunk(buildPoints(POINTS_PER_CHUNK - 1), 3);
    expect(appendToChunks('booking', lastChunk, buildPoints(3, POINTS_PER_CHUNK - 1))).toEqual([
      buildChunk(buildPoints(POINTS_PER_CHUNK), 3),
      buildChunk(buildPoints(2, POINTS_PER_CHUNK), 4),
    ]);
  });

  it('does not rewrite a full chunk', () => {
    const newPoints = buildPoints(1, POINTS_PER_CHUNK);
    expect(appendToChunks('booking', buildChunk(buildPoints(POINTS_PER_CHUNK)), newPoints)).toEqual(
      [buildChunk(newPoints, 1)],
    );
  });

  it('widens the time range of a chunk that receives a late point', () => {
    const [chunk] = appendToChunks('booking', buildChunk(buildPoints(2, 10)), buildPoints(1));
    expect(chunk.firstRecordedAt).toBe(START_TIME);
  });
});
