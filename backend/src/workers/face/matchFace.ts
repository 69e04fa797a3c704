import type { VerificationResult } from './faceVerifier';

/** A vector of unit length. */
export type Embedding = Float32Array;

export const MAX_MATCH_DISTANCE = 0.85;

/** Returns the mean direction of one or more vectors of equal length. */
export function averageEmbeddings(vectors: Float32Array[]): Embedding {
  const sum = vectors.reduce((total, vector) => total.map((value, index) => value + (vector[index] ?? 0)));
  const norm = Math.hypot(...sum);
  return sum.map((value) => value / norm);
}

function getDistance(first: Embedding, second: Embedding): number {
  return Math.sqrt(first.reduce((sum, value, index) => sum + (value - (second[index] ?? 0)) ** 2, 0));
}

/**
 * Passes when the claimed driver's template is within MAX_MATCH_DISTANCE of the selfie and nearer than every
 * other template. The threshold alone would accept a colleague who looks similar.
 */
export function matchFace(
  selfie: Embedding,
  claimedDriverId: string,
  templatesByDriverId: Map<string, Embedding>,
): VerificationResult {
  const claimedTemplate = templatesByDriverId.get(claimedDriverId);
  if (!claimedTemplate) throw new Error(`Driver ${claimedDriverId} has no usable enrolment photo`);

  const distance = getDistance(selfie, claimedTemplate);
  const isMatch =
    distance <= MAX_MATCH_DISTANCE &&
    [...templatesByDriverId].every(
      ([driverId, template]) => driverId === claimedDriverId || getDistance(selfie, template) > distance,
    );
  return isMatch ? { status: 'passed', distance } : { status: 'failed', reason: 'no_match', distance };
}
