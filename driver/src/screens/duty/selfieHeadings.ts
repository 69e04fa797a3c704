import { FACE_CHECK_VALIDITY_MS, type FaceFailureReason, MINUTE_MS } from '@amberlane/contracts';
import type { FaceCheckState } from '../../hooks/useFaceCheck';
import type { StepHeadingProps } from './StepHeading';

export const FAILURE_HEADINGS: Record<FaceFailureReason, StepHeadingProps> = {
  no_face: { title: 'No face found', message: 'Hold the phone at eye level and fill the circle.' },
  several_faces: { title: 'More than one face', message: 'Turn so that nobody else is in the picture.' },
  too_dark: { title: 'Too dark to see you', message: 'Face a light, or switch on the cabin light.' },
  no_match: { title: "That didn't match", message: 'Take off sunglasses, a cap or a mask.' },
  not_enrolled: {
    title: 'No staff photo yet',
    message: 'The office has no staff photo to compare you with.',
  },
  timeout: { title: 'That took too long', message: 'No result came back. Take another selfie.' },
  verifier_error: {
    title: "The check didn't run",
    message: 'The fault is on our side. Take another selfie.',
  },
};

export function getSelfieHeading(state: FaceCheckState): StepHeadingProps {
  switch (state.phase) {
    case 'ready':
      return { title: 'Take a selfie', message: 'Fit your face in the circle.' };
    case 'expired':
      return {
        title: 'Take a new selfie',
        message: `The last one is over ${FACE_CHECK_VALIDITY_MS / MINUTE_MS} minutes old.`,
      };
    case 'capture_failed':
      return { title: 'No photo was taken', message: 'The camera did not respond. Try again.' };
    case 'uploading':
      return { title: 'Sending your selfie', message: 'Stay where you have signal.' };
    case 'upload_failed':
      return { title: 'Selfie not sent', message: 'Your vehicle and reading are kept.' };
    case 'pending':
    case 'passed':
      return { title: "Checking it's you", message: 'This usually takes a moment.' };
    case 'failed':
    case 'approval_required':
      return FAILURE_HEADINGS[state.reason];
  }
}
