import type {
  FaceVerifier,
  PhotoProblem,
  VerificationRequest,
  VerificationResult,
} from '../../src/workers/face/faceVerifier';

/** `pending` does not settle until the next setResult call; `error` rejects like a crashed worker. */
export type FakeFaceResult = 'passed' | 'no_match' | PhotoProblem | 'pending' | 'error';

export interface FakeFaceVerifier extends FaceVerifier {
  requests: VerificationRequest[];
  /** Sets the result for `driverId`, or else the result for every driver who has none of their own. */
  setResult(result: FakeFaceResult, driverId?: string): void;
  setPhotoProblem(problem: PhotoProblem | null): void;
}

export function createFakeFaceVerifier(): FakeFaceVerifier {
  const requests: VerificationRequest[] = [];
  const driverResults = new Map<string, FakeFaceResult>();
  const resultListeners: (() => void)[] = [];
  let defaultResult: FakeFaceResult = 'passed';
  let photoProblem: PhotoProblem | null = null;

  async function getResult(driverId: string): Promise<VerificationResult> {
    const result = driverResults.get(driverId) ?? defaultResult;
    if (result === 'pending') {
      await new Promise<void>((resolve) => resultListeners.push(resolve));
      return getResult(driverId);
    }
    if (result === 'error') throw new Error('The fake FaceVerifier is configured with result "error"');
    if (result === 'passed') return { status: 'passed', distance: 0.4 };
    return { status: 'failed', reason: result, distance: result === 'no_match' ? 1.2 : null };
  }

  return {
    requests,
    setResult(result, driverId) {
      if (driverId) driverResults.set(driverId, result);
      else defaultResult = result;
      for (const listener of resultListeners.splice(0)) listener();
    },
    setPhotoProblem(problem) {
      photoProblem = problem;
    },
    verifySelfie(request) {
      requests.push(request);
      return getResult(request.claimedDriverId);
    },
    findPhotoProblem: async () => photoProblem,
    prepareEnrolments: async () => undefined,
    close: async () => undefined,
  };
}
