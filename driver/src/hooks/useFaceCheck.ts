import {
  FACE_CHECK_TIMEOUT_MS,
  type FaceCheck,
  faceCheckSchema,
  type FaceFailureReason,
  latestFaceCheckSchema,
} from '@amberlane/contracts';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { PhotoCameraHandle } from '../adapters/camera';
import type { LocalFile } from '../adapters/types';
import { useAccount } from '../context/ServicesContext';

export const FACE_CHECK_KEY = 'face-check';
const RESULT_POLL_INTERVAL_MS = 1000;
const APPROVAL_POLL_INTERVAL_MS = 3000;

export interface FaceCheckFailure {
  reason: FaceFailureReason;
  remainingAttemptCount: number;
}

export type FaceCheckState =
  | { phase: 'ready' | 'expired' | 'capture_failed' }
  | { phase: 'uploading'; progress: number }
  | { phase: 'upload_failed'; error: Error }
  | { phase: 'pending'; pollError: Error | null }
  | ({ phase: 'failed' } & FaceCheckFailure)
  | ({ phase: 'approval_required' } & FaceCheckFailure)
  | { phase: 'passed'; faceCheckId: string };

export interface FaceCheckController {
  state: FaceCheckState;
  /** Undefined when the current check was uploaded before this hook mounted. */
  selfie: LocalFile | undefined;
  isCapturing: boolean;
  /** Takes a photo and uploads it. */
  submitSelfie(camera: PhotoCameraHandle): void;
  retryUpload(): void;
  /** Returns to the camera from `upload_failed`, or from `approval_required` while attempts remain. */
  discardSelfie(): void;
}

function isApprovalRequired({ status, failureReason, remainingAttemptCount }: FaceCheck): boolean {
  return status === 'failed' && (remainingAttemptCount === 0 || failureReason === 'not_enrolled');
}

function getPollIntervalMs(faceCheck: FaceCheck | null | undefined): number | false {
  if (faceCheck?.status === 'pending') return RESULT_POLL_INTERVAL_MS;
  return faceCheck && isApprovalRequired(faceCheck) ? APPROVAL_POLL_INTERVAL_MS : false;
}

/** Applies the server's timeout on the phone too, so that polls which never arrive do not block a retry. */
function usePendingTimeout(faceCheck: FaceCheck | null): FaceCheck | null {
  const [timedOutId, setTimedOutId] = useState<string>();
  const pendingId = faceCheck?.status === 'pending' ? faceCheck.id : null;
  useEffect(() => {
    if (pendingId === null) return;
    const timer = setTimeout(() => setTimedOutId(pendingId), FACE_CHECK_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [pendingId]);

  if (!faceCheck || pendingId !== timedOutId) return faceCheck;
  return { ...faceCheck, status: 'failed', failureReason: 'timeout' };
}

/** Follows the driver's latest check on the server, so a result, lock or approval outlives the screen. */
export function useFaceCheck(): FaceCheckController {
  const { api, queryCache } = useAccount();
  const queryKey = [FACE_CHECK_KEY];
  const query = useQuery({
    queryKey,
    queryFn: ({ signal }) => api.get('/duty/face/latest', latestFaceCheckSchema, { signal }),
    refetchInterval: ({ state }) => getPollIntervalMs(state.data?.faceCheck),
    gcTime: 0,
    meta: { isPersisted: false },
  });
  const faceCheck = usePendingTimeout(query.data?.faceCheck ?? null);

  const [progress, setProgress] = useState(0);
  const [discardedId, setDiscardedId] = useState<string>();
  const [hasPassedBefore, setHasPassedBefore] = useState(false);
  if (faceCheck?.status === 'passed' && !hasPassedBefore) setHasPassedBefore(true);

  const upload = useMutation({
    mutationFn: (selfie: LocalFile) =>
      api.upload('/duty/face', faceCheckSchema, selfie, { onProgress: setProgress }),
    onMutate() {
      setProgress(0);
      return { previousId: faceCheck?.id };
    },
    async onSuccess(createdCheck) {
      // A poll that started before the upload would restore the previous check.
      await queryCache.client.cancelQueries({ queryKey });
      queryCache.client.setQueriesData({ queryKey }, { faceCheck: createdCheck });
    },
    onError: () => void queryCache.refresh(queryKey),
  });
  const capture = useMutation({
    mutationFn: (camera: PhotoCameraHandle) => camera.takePhoto(),
    onSuccess: (selfie) => upload.mutate(selfie),
  });

  function getState(): FaceCheckState {
    if (upload.isPending) {
      return progress < 1 ? { phase: 'uploading', progress } : { phase: 'pending', pollError: null };
    }
    if (faceCheck?.status === 'passed') return { phase: 'passed', faceCheckId: faceCheck.id };
    // A newer check means that only the response was lost. Uploading again would use up an attempt.
    const hasNewerCheck = faceCheck !== null && faceCheck.id !== upload.context?.previousId;
    if (upload.isError && !hasNewerCheck) return { phase: 'upload_failed', error: upload.error };
    if (capture.isError) return { phase: 'capture_failed' };
    if (!faceCheck) return { phase: hasPassedBefore ? 'expired' : 'ready' };
    if (faceCheck.status === 'pending') return { phase: 'pending', pollError: query.error };
    if (faceCheck.id === discardedId) return { phase: 'ready' };
    return {
      phase: isApprovalRequired(faceCheck) ? 'approval_required' : 'failed',
      reason: faceCheck.failureReason ?? 'no_match',
      remainingAttemptCount: faceCheck.remainingAttemptCount,
    };
  }

  return {
    state: getState(),
    selfie: upload.variables,
    isCapturing: capture.isPending,
    submitSelfie: capture.mutate,
    retryUpload() {
      if (upload.isError) upload.mutate(upload.variables);
    },
    discardSelfie() {
      upload.reset();
      setDiscardedId(faceCheck?.id);
    },
  };
}
