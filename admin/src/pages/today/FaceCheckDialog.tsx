import type { FaceFailureReason } from '@amberlane/contracts';
import type { Alert } from '@amberlane/contracts/admin';
import type { ReactElement } from 'react';
import { OverrideDialog } from '../../components/OverrideDialog';
import { Photo } from '../../components/Photo';
import { approveFaceCheck } from '../../services/mutations';

const FAILURE_TEXTS: Record<FaceFailureReason, string> = {
  no_face: 'No face was found in the selfie.',
  several_faces: 'The selfie shows more than one face.',
  too_dark: 'The selfie is too dark.',
  no_match: 'The selfie did not match the staff photo.',
  not_enrolled: "There is no staff photo to compare with. Add one on the driver's page.",
  timeout: 'The check took too long.',
  verifier_error: 'The check could not run.',
};

function PhotoFigure({ caption, mediaUrl }: { caption: string; mediaUrl?: string | null }): ReactElement {
  return (
    <figure>
      <figcaption className="mb-1.5 overline-label">{caption}</figcaption>
      {mediaUrl ? (
        <Photo mediaUrl={mediaUrl} alt={caption} className="aspect-square object-cover" />
      ) : (
        <p className="grid aspect-square place-items-center rounded-control bg-raised text-muted">No photo</p>
      )}
    </figure>
  );
}

export function FaceCheckDialog({
  alert,
}: {
  alert: Extract<Alert, { type: 'failed_face_check' }>;
}): ReactElement {
  return (
    <OverrideDialog
      title={`Is this ${alert.driverName}?`}
      description={`${FAILURE_TEXTS[alert.failureReason ?? 'no_match']} If you approve it, the driver can start duty.`}
      submitLabel="Approve selfie"
      successMessage="Selfie approved"
      suggestedReasons={['I recognise the driver', 'Confirmed by phone']}
      onSubmit={(request) => approveFaceCheck(alert.faceCheckId, request)}
    >
      <div className="grid grid-cols-2 gap-3">
        <PhotoFigure caption="Selfie" mediaUrl={alert.selfieUrl} />
        <PhotoFigure caption="Staff photo" mediaUrl={alert.enrolmentPhotoUrls.at(-1)} />
      </div>
    </OverrideDialog>
  );
}
