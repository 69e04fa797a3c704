import { type ReactElement, useRef, useState } from 'react';
import { View } from 'react-native';
import type { PhotoCameraHandle } from '../../adapters/camera';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorPill } from '../../components/ErrorPill';
import { StackHeader } from '../../components/Header';
import { PermissionDeniedState } from '../../components/PermissionDeniedState';
import { ScreenBody, ScreenFooter } from '../../components/Screen';
import { Text } from '../../components/Text';
import { TorchButton } from '../../components/TorchButton';
import { useAdapters } from '../../context/ServicesContext';
import { type CameraAvailability, useCameraAvailability } from '../../hooks/useCameraAvailability';
import { useCapturePhoto, usePickPhoto } from '../../hooks/useExpenseDrafts';

interface ExpenseCameraProps {
  draftId: string;
  onPhotoStored(): void;
}

export function ExpenseCamera({ draftId, onPhotoStored }: ExpenseCameraProps): ReactElement {
  const { PhotoCamera } = useAdapters().camera;
  const camera = useCameraAvailability();
  const cameraRef = useRef<PhotoCameraHandle>(null);
  const capture = useCapturePhoto(draftId);
  const pick = usePickPhoto(draftId);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const isAvailable = camera.status === 'available';

  function takePhoto(): void {
    pick.reset();
    if (cameraRef.current) capture.mutate(cameraRef.current.takePhoto, { onSuccess: onPhotoStored });
  }

  function pickPhoto(): void {
    capture.reset();
    pick.mutate(undefined, { onSuccess: (isPicked) => isPicked && onPhotoStored() });
  }

  return (
    <>
      <StackHeader
        title="Scan bill"
        trailing={isAvailable && <TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />}
      />
      <ScreenBody>
        {isAvailable ? (
          <>
            <View className="min-h-48 grow overflow-hidden rounded-hero bg-surface">
              <PhotoCamera
                ref={cameraRef}
                facing="back"
                isTorchOn={isTorchOn}
                onReady={() => setIsReady(true)}
                onError={camera.reportError}
              />
            </View>
            <Text color="muted" className="text-center">
              Fit the whole bill, with its total and date.
            </Text>
          </>
        ) : (
          <CameraPrompt camera={camera} />
        )}
      </ScreenBody>
      <ScreenFooter>
        {capture.isError && <ErrorPill message="Could not save the photo. Try again." />}
        {pick.isError && <ErrorPill message="Could not open that photo. Choose another." />}
        <Button
          label="Choose from photos"
          icon="images"
          variant="tonal"
          isLoading={pick.isPending}
          onPress={pickPhoto}
        />
        {isAvailable && (
          <Button
            label="Take photo"
            icon="camera"
            isLoading={!isReady || capture.isPending}
            onPress={takePhoto}
          />
        )}
      </ScreenFooter>
    </>
  );
}

function CameraPrompt({ camera }: { camera: CameraAvailability }): ReactElement | null {
  switch (camera.status) {
    case 'undetermined':
      return (
        <EmptyState icon="camera" title="Allow the camera" message="You need it to take a photo of the bill.">
          <Button label="Allow camera" onPress={camera.requestPermission} />
        </EmptyState>
      );
    case 'denied':
      return (
        <PermissionDeniedState
          icon="camera"
          title="Camera is not allowed"
          message="Turn on Camera in Settings, or choose a photo that you already have."
        />
      );
    case 'failed':
      return (
        <EmptyState
          icon="camera"
          tone="error"
          title="The camera did not start"
          message="Try again, or choose a photo that you already have."
        >
          <Button label="Try again" icon="refresh" onPress={camera.clearError} />
        </EmptyState>
      );
    default:
      return null;
  }
}
