import { type Embedding, getEuclideanDistance } from './embeddings';
import type { VerificationResult } from './faceVerifier';

/** Run bench/faces.ts after changing this value. */
export const MAX_MATCH_DISTANCE = 1.08;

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

  const distance = getEuclideanDistance(selfie, claimedTemplate);
  const isMatch =
    distance <= MAX_MATCH_DISTANCE &&
    [...templatesByDriverId].every(
      ([driverId, template]) =>
        driverId === claimedDriverId || getEuclideanDistance(selfie, template) > distance,
    );
  return isMatch ? { status: 'passed', distance } : { status: 'failed', reason: 'no_match', distance };
}
