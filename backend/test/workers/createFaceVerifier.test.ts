import { describe, expect, it, vi } from 'vitest';
import { createFaceVerifier } from '../../src/workers/face/createFaceVerifier';
import MEAN_FEATURES from '../../src/workers/face/meanFeatures.json';
import { createMemoryFeatureStore } from '../support/memoryFeatureStore';

const UNREADABLE_PATH = 'unreadable.jpg';
const FACELESS_PATH = 'faceless.jpg';

/** The embedding of a photo in directory `N/` is the unit vector on axis N. */
function createVerifierWithFakeAnalyzer(featureStore = createMemoryFeatureStore()) {
  const analyzePhoto = vi.fn(async (photoPath: string) => {
    if (photoPath === UNREADABLE_PATH) throw new Error('decode error');
    if (photoPath === FACELESS_PATH) return { problem: 'no_face' as const };
    const axis = parseInt(photoPath);
    return {
      features: Float32Array.from(MEAN_FEATURES, (mean, index) => (index === axis ? mean + 1 : mean)),
    };
  });
  return { verifier: createFaceVerifier(featureStore, { analyzePhoto, close: vi.fn() }), analyzePhoto };
}

function createEnrolment(driverId: string, photoPaths = [`${driverId}/a.jpg`, `${driverId}/b.jpg`]) {
  return { driverId, photoPaths };
}

function createRequest(enrolments = [createEnrolment('0')]) {
  return { selfiePath: '0/selfie.jpg', claimedDriverId: '0', enrolments };
}

describe('verifySelfie', () => {
  it('measures the distance to the average of the enrolment photos', async () => {
    const { verifier } = createVerifierWithFakeAnalyzer();
    const expectedDistance = Math.hypot(1 - Math.SQRT1_2, Math.SQRT1_2);

    const result = await verifier.verifySelfie(createRequest([createEnrolment('0', ['0/a.jpg', '1/a.jpg'])]));

    expect(result.distance).toBeCloseTo(expectedDistance);
  });

  it('analyzes only the selfie once 100 drivers are prepared', async () => {
    const { verifier, analyzePhoto } = createVerifierWithFakeAnalyzer();
    const enrolments = Array.from({ length: 100 }, (_, index) => createEnrolment(String(index)));
    await verifier.prepareEnrolments(enrolments);
    analyzePhoto.mockClear();

    await verifier.verifySelfie(createRequest(enrolments));

    expect(analyzePhoto).toHaveBeenCalledExactlyOnceWith('0/selfie.jpg');
  });

  it.each([UNREADABLE_PATH, FACELESS_PATH])(
    'passes when a colleague is enrolled with %s',
    async (photoPath) => {
      const { verifier } = createVerifierWithFakeAnalyzer();
      const enrolments = [createEnrolment('1', [photoPath]), createEnrolment('0')];

      const result = await verifier.verifySelfie(createRequest(enrolments));

      expect(result.status).toBe('passed');
    },
  );

  it("uses the claimed driver's other photos when one is unreadable", async () => {
    const { verifier } = createVerifierWithFakeAnalyzer();
    const enrolments = [createEnrolment('0', [UNREADABLE_PATH, '0/a.jpg'])];

    const result = await verifier.verifySelfie(createRequest(enrolments));

    expect(result.status).toBe('passed');
  });

  it('rejects when the claimed driver has no usable photo', async () => {
    const { verifier } = createVerifierWithFakeAnalyzer();

    const result = verifier.verifySelfie(createRequest([createEnrolment('0', [UNREADABLE_PATH])]));

    await expect(result).rejects.toThrow('Driver 0 has no usable enrolment photo');
  });

  it('keeps the enrolment cache after a worker crash', async () => {
    const { verifier, analyzePhoto } = createVerifierWithFakeAnalyzer();
    await verifier.verifySelfie(createRequest());
    analyzePhoto.mockRejectedValueOnce(new Error('worker exited'));
    await expect(verifier.verifySelfie(createRequest())).rejects.toThrow('worker exited');
    analyzePhoto.mockClear();

    await verifier.verifySelfie(createRequest());

    expect(analyzePhoto).toHaveBeenCalledExactlyOnceWith('0/selfie.jpg');
  });

  it('analyzes only the selfie after a restart', async () => {
    const featureStore = createMemoryFeatureStore();
    await createVerifierWithFakeAnalyzer(featureStore).verifier.verifySelfie(createRequest());
    const { verifier, analyzePhoto } = createVerifierWithFakeAnalyzer(featureStore);

    await verifier.verifySelfie(createRequest());

    expect(analyzePhoto).toHaveBeenCalledExactlyOnceWith('0/selfie.jpg');
  });

  it('retries an enrolment photo whose analysis failed', async () => {
    const { verifier, analyzePhoto } = createVerifierWithFakeAnalyzer();
    const enrolments = [createEnrolment('0', ['0/a.jpg'])];
    analyzePhoto.mockRejectedValueOnce(new Error('worker exited'));
    await expect(verifier.prepareEnrolments(enrolments)).rejects.toThrow('worker exited');

    const result = await verifier.verifySelfie(createRequest(enrolments));

    expect(result.status).toBe('passed');
  });
});

describe('prepareEnrolments', () => {
  it('queues at most one photo ahead of a selfie', async () => {
    const { verifier, analyzePhoto } = createVerifierWithFakeAnalyzer();
    const enrolments = [createEnrolment('0'), createEnrolment('1')];
    analyzePhoto.mockReturnValue(new Promise(() => undefined));
    void verifier.prepareEnrolments(enrolments);
    await new Promise(setImmediate);

    void verifier.verifySelfie(createRequest(enrolments));

    expect(analyzePhoto.mock.calls.flat()).toEqual(['0/a.jpg', '0/selfie.jpg']);
  });

  it('rejects with the path and cause of every unusable photo', async () => {
    const { verifier } = createVerifierWithFakeAnalyzer();

    const result = verifier.prepareEnrolments([
      createEnrolment('0', [UNREADABLE_PATH, '0/a.jpg', FACELESS_PATH]),
    ]);

    await expect(result).rejects.toThrow('unreadable.jpg (decode error), faceless.jpg (no_face)');
  });
});
