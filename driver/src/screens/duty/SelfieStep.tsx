import { formatCount } from '@amberlane/contracts';
import { Image } from 'expo-image';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PhotoCameraHandle } from '../../adapters/camera';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CallOfficeButton } from '../../components/CallOfficeButton';
import { CameraGuard } from '../../components/CameraGuard';
import { Icon } from '../../components/Icon';
import { RequestErrorBanner } from '../../components/RequestErrorBanner';
import { ScreenBody, ScreenFooter } from '../../components/Screen';
import { useAdapters } from '../../context/ServicesContext';
import { useCameraAvailability } from '../../hooks/useCameraAvailability';
import type { FaceCheckController, FaceCheckState } from '../../hooks/useFaceCheck';
import { ContactOfficePrompt } from './ContactOfficePrompt';
import { PrivacyNote } from './PrivacyNote';
import { SelfieFrame } from './SelfieFrame';
import { getSelfieHeading } from './selfieHeadings';
import { StepHeading } from './StepHeading';
import { useHapticFeedback } from './useHapticFeedback';
import { WizardHeader } from './WizardHeader';

// The front camera's preview is mirrored and its photo is not, so the photo would appear to flip.
const MIRRORED_PHOTO_STYLE = [StyleSheet.absoluteFill, { transform: [{ scaleX: -1 }] }];

interface SelfieStepProps {
  faceCheck: FaceCheckController;
}

export function SelfieStep({ faceCheck }: SelfieStepProps): ReactElement {
  const { phase } = faceCheck.state;
  useHapticFeedback(
    'error',
    phase === 'failed' || phase === 'approval_required' || phase === 'upload_failed',
  );
  return (
    <>
      <WizardHeader stepLabel="Selfie" />
      <SelfieContent faceCheck={faceCheck} />
    </>
  );
}

function SelfieContent({ faceCheck }: SelfieStepProps): ReactElement {
  const camera = useCameraAvailability();
  switch (faceCheck.state.phase) {
    case 'approval_required':
      return <ContactOfficePrompt failure={faceCheck.state} onRetake={faceCheck.discardSelfie} />;
    case 'uploading':
    case 'upload_failed':
    case 'pending':
      return <SubmittedSelfie faceCheck={faceCheck} />;
    default:
      return (
        <CameraGuard
          camera={camera}
          purpose="take a selfie"
          fallbackAction={<CallOfficeButton variant="tonal" />}
        >
          <SelfieCamera faceCheck={faceCheck} onError={camera.reportError} />
        </CameraGuard>
      );
  }
}

function SelfieCamera({ faceCheck, onError }: SelfieStepProps & { onError(): void }): ReactElement {
  const { PhotoCamera } = useAdapters().camera;
  const cameraRef = useRef<PhotoCameraHandle>(null);
  const [isReady, setIsReady] = useState(false);
  return (
    <>
      <SelfieBody state={faceCheck.state}>
        <PhotoCamera ref={cameraRef} facing="front" onReady={() => setIsReady(true)} onError={onError} />
      </SelfieBody>
      <ScreenFooter>
        <Button
          label="Take selfie"
          icon="camera"
          hasDoubleTapGuard
          isLoading={!isReady || faceCheck.isCapturing}
          onPress={() => cameraRef.current && faceCheck.submitSelfie(cameraRef.current)}
        />
      </ScreenFooter>
    </>
  );
}

function SubmittedSelfie({ faceCheck }: SelfieStepProps): ReactElement {
  const { state, selfie } = faceCheck;
  const progressLabel =
    state.phase === 'uploading' ? `Sending… ${Math.floor(state.progress * 100)}%` : 'Checking…';
  return (
    <>
      <SelfieBody state={state}>
        {selfie ? (
          <Image source={{ uri: selfie.uri }} accessibilityLabel="Your selfie" style={MIRRORED_PHOTO_STYLE} />
        ) : (
          <Icon name="person" size={120} color="muted" />
        )}
      </SelfieBody>
      <ScreenFooter>
        {state.phase === 'upload_failed' ? (
          <View className="flex-row gap-2.5">
            <Button
              label="Retake"
              icon="camera"
              variant="tonal"
              hasDoubleTapGuard
              className="flex-1"
              onPress={faceCheck.discardSelfie}
            />
            <Button label="Retry" icon="refresh" className="flex-1" onPress={faceCheck.retryUpload} />
          </View>
        ) : (
          <Button label={progressLabel} isDisabled onPress={faceCheck.retryUpload} />
        )}
      </ScreenFooter>
    </>
  );
}

function SelfieBody({ state, children }: { state: FaceCheckState; children: ReactElement }): ReactElement {
  return (
    <ScreenBody>
      <StepHeading {...getSelfieHeading(state)} />
      <View className="grow items-center justify-center">
        <SelfieFrame state={state}>{children}</SelfieFrame>
      </View>
      <SelfieNote state={state} />
    </ScreenBody>
  );
}

function SelfieNote({ state }: { state: FaceCheckState }): ReactElement {
  if (state.phase === 'upload_failed') {
    return <RequestErrorBanner error={state.error} detail="This did not use one of your tries." />;
  }
  if (state.phase === 'pending' && state.pollError) {
    return (
      <RequestErrorBanner error={state.pollError} detail="Your selfie was sent. Waiting for the result." />
    );
  }
  if (state.phase === 'failed') {
    return (
      <Banner
        tone="error"
        title={`${formatCount(state.remainingAttemptCount, 'try', 'tries')} left`}
        detail="After that, the office checks your selfie."
      />
    );
  }
  return <PrivacyNote message="Your selfie is compared with your staff photo and stays with the salon." />;
}
