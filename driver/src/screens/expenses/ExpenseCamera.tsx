import { type ReactElement, useRef, useState } from 'react';
import { View } from 'react-native';
import type { PhotoCameraHandle } from '../../adapters/camera';
import { Button } from '../../components/Button';
import { CameraGuard } from '../../components/CameraGuard';
import { ErrorPill } from '../../components/ErrorPill';
import { StackHeader } from '../../components/Header';
import { ScreenBody, ScreenFooter } from '../../components/Screen';
import { Text } from '../../components/Text';
import { TorchButton } from '../../components/TorchButton';
import { useAdapters } from '../../context/ServicesContext';
import { useCameraAvailability } from '../../hooks/useCameraAvailability';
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

  function takePhoto(): void {
    pick.reset();
    if (cameraRef.current) capture.mutate(cameraRef.current.takePhoto, { onSuccess: onPhotoStored });
  }

  function pickPhoto(): void {
    capture.reset();
    pick.mutate(undefined, { onSuccess: (isPicked) => isPicked && onPhotoStored() });
  }

  const pickAction = (
    <>
      {pick.isError && <ErrorPill message="Could not open that photo. Choose another." />}
      <Button
        label="Choose from photos"
        icon="images"
        variant="tonal"
        isLoading={pick.isPending}
        onPress={pickPhoto}
      />
    </>
  );

  return (
    <>
      <StackHeader
        title="Scan bill"
        trailing={camera.status === 'available' && <TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />}
      />
      <CameraGuard camera={camera} purpose="take a photo of the bill" fallbackAction={pickAction}>
        <ScreenBody>
          <View className="min-h-48 grow overflow-hidden rounded-hero bg-surface">
            <PhotoCamera
              ref={cameraRef}
              facing="back"
              isTorchOn={isTorchOn}
              onReady={() => setIsReady(true)}
              onError={() => {
                setIsReady(false);
                camera.reportError();
              }}
            />
          </View>
          <Text color="muted" className="text-center">
            Fit the whole bill, with its total and date.
          </Text>
        </ScreenBody>
        <ScreenFooter>
          {capture.isError && <ErrorPill message="Could not save the photo. Try again." />}
          {pickAction}
          <Button
            label="Take photo"
            icon="camera"
            isLoading={!isReady || capture.isPending}
            onPress={takePhoto}
          />
        </ScreenFooter>
      </CameraGuard>
    </>
  );
}
