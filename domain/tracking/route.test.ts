import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildRoute } from './route';

const METERS_PER_DEGREE = 111_195;

function buildPoint(seconds, northM, accuracyM = 8) {
  const lat = 19.41 + northM / METERS_PER_DEGREE;
  return { lat, lng: -99.17, accuracyM, recordedAt: seconds * 1000 };
}

/** One point every 30 s, at each of `northOffsetsM`. */
function buildPoints(northOffsetsM) {
  return northOffsetsM.map((northM, index) => buildPoint(index * 30, northM));
}

describe('buildRoute', () => {
  it('is empty without points', () => {
    expect(buildRoute([], 'walk')).toEqual({
      segments: [],
      gaps: [],
      distanceM: 0,
      lastPoint: null,
    });
  });

  it('measures an uninterrupted walk as one segment', () => {
    const points = buildPoints([0, 40, 80, 120]);
    expect(buildRoute(points, 'walk')).toEqual({
      segments: [points],
      gaps: [],
      distanceM: expect.closeTo(120, 0),
      lastPoint: points[3],
    });
  });

  it.each([
    ['as the first point', [3000, 0, 40, 80, 120]],
    ['as the second point', [0, 3000, 40, 80, 120]],
    ['in the middle', [0, 20, 40, 3000, 80, 100, 120]],
    ['that lasts two points', [0, 20, 40, 400, 410, 100, 120]],
    ['that repeats', [0, 20, 40, 3000, 80, 3000, 120]],
    ['as the last point', [0, 40, 80, 120, 3000]],
  ])('leaves out a jump %s', (_name, northOffsetsM) => {
    const route = buildRoute(buildPoints(northOffsetsM), 'walk');
    expect(route.distanceM).toBeCloseTo(120, 0);
    expect(route.gaps).toEqual([]);
    expect(route.lastPoint.lat).toBe(buildPoint(0, 120).lat);
  });

  it('follows a lasting relocation across a gap that adds no distance', () => {
    const points = buildPoints([0, 40, 80, 3000, 3040, 3080]);
    const route = buildRoute(points, 'walk');
    expect(route.gaps).toEqual([[points[2], points[3]]]);
    expect(route.distanceM).toBeCloseTo(160, 0);
  });

  it('accepts driving speed during a stay', () => {
    const points = buildPoints([0, 500, 1000]);
    expect(buildRoute(points, 'boarding').segments).toEqual([points]);
  });

  it('draws more than two minutes without points as a gap', () => {
    const points = [
      buildPoint(0, 0),
      buildPoint(30, 40),
      buildPoint(151, 200),
      buildPoint(181, 240),
    ];
    const route = buildRoute(points, 'walk');
    expect(route.gaps).toEqual([[points[1], points[2]]]);
    expect(route.distanceM).toBeCloseTo(80, 0);
  });

  it('draws no gap when recording resumes at the same position', () => {
    expect(buildRoute([buildPoint(0, 0), buildPoint(7200, 5)], 'boarding').gaps).toEqual([]);
  });

  it('shows an inexact point as the last position but keeps it out of the trail', () => {
    const exactPoints = buildPoints([0, 40]);
    const inexactPoint = buildPoint(60, 600, 900);
    const route = buildRoute([...exactPoints, inexactPoint], 'walk');
    expect(route.segments).toEqual([exactPoints]);
    expect(route.lastPoint).toEqual(inexactPoint);
  });

  it('adds no distance while standing still, and still advances the last point', () => {
    const points = buildPoints([0, 5, -4, 6, -5, 3]);
    expect(buildRoute(points, 'walk')).toMatchObject({
      distanceM: 0,
      gaps: [],
      lastPoint: points[5],
    });
  });

  it('gives the same route for any order of arrival', () => {
    const points = buildPoints([0, 40, 3000, 120, 160, 200, 900, 940, 980]);
    fc.assert(
      fc.property(fc.shuffledSubarray(points, { minLength: points.length }), (shuffledPoints) => {
        expect(buildRoute(shuffledPoints, 'walk')).toEqual(buildRoute(points, 'walk'));
      }),
    );
  });
});
