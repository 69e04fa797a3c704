import { describe, expect, it } from 'vitest';
import { matchFace, MAX_MATCH_DISTANCE } from '../../src/workers/face/matchFace';

const SELFIE = Float32Array.of(1, 0);

/** Returns, for each driver, a unit vector at the given distance from SELFIE. */
function createTemplates(distancesByDriverId: Record<string, number>) {
  return new Map(
    Object.entries(distancesByDriverId).map(([driverId, distance]) => {
      const angle = 2 * Math.asin(distance / 2);
      return [driverId, Float32Array.of(Math.cos(angle), Math.sin(angle))];
    }),
  );
}

describe('matchFace', () => {
  it('passes the nearest driver just inside the threshold', () => {
    const distance = MAX_MATCH_DISTANCE - 0.01;
    const templates = createTemplates({ claimed: distance, colleague: 1.4 });

    const result = matchFace(SELFIE, 'claimed', templates);

    expect(result).toEqual({ status: 'passed', distance: expect.closeTo(distance) });
  });

  it('fails the nearest driver just outside the threshold', () => {
    const distance = MAX_MATCH_DISTANCE + 0.01;
    const templates = createTemplates({ claimed: distance, colleague: 1.4 });

    const result = matchFace(SELFIE, 'claimed', templates);

    expect(result).toEqual({ status: 'failed', reason: 'no_match', distance: expect.closeTo(distance) });
  });

  it('fails inside the threshold when a colleague is nearer', () => {
    const templates = createTemplates({ claimed: 0.7, colleague: 0.6 });

    const result = matchFace(SELFIE, 'claimed', templates);

    expect(result).toEqual({ status: 'failed', reason: 'no_match', distance: expect.closeTo(0.7) });
  });

  it('passes when a colleague is inside the threshold but farther', () => {
    const templates = createTemplates({ claimed: 0.6, colleague: 0.7 });

    const result = matchFace(SELFIE, 'claimed', templates);

    expect(result.status).toBe('passed');
  });

  it('fails when a colleague has an identical template', () => {
    const templates = createTemplates({ claimed: 0.6, colleague: 0.6 });

    const result = matchFace(SELFIE, 'claimed', templates);

    expect(result.status).toBe('failed');
  });
});
