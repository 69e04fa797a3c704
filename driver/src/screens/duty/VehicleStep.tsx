import type { Vehicle } from '@amberlane/contracts';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { CallOfficeButton } from '../../components/CallOfficeButton';
import { CameraGuard } from '../../components/CameraGuard';
import { Card } from '../../components/Card';
import { ConnectionNeededBanner, RequestErrorBanner } from '../../components/RequestErrorBanner';
import { ScreenBody, ScreenFooter } from '../../components/Screen';
import { TorchButton } from '../../components/TorchButton';
import { VehicleRow } from '../../components/VehicleRow';
import { useAdapters } from '../../context/ServicesContext';
import { useCameraAvailability } from '../../hooks/useCameraAvailability';
import type { Resource } from '../../hooks/resource';
import { useIsOffline } from '../../hooks/useSyncStatus';
import { getRejection } from '../../utils/appError';
import { ScannerFrame } from './ScannerFrame';
import { StepHeading } from './StepHeading';
import { useHapticFeedback } from './useHapticFeedback';
import { WizardHeader } from './WizardHeader';

interface VehicleStepProps {
  lookup: Resource<Vehicle>;
  onScan(qrCode: string): void;
  /** Keeps the vehicle that was scanned before the driver went back. */
  onContinue(): void;
}

export function VehicleStep({ lookup, onScan, onContinue }: VehicleStepProps): ReactElement {
  const { QrScanner } = useAdapters().camera;
  const camera = useCameraAvailability();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const isRejected = getRejection(lookup.error) !== undefined;
  useHapticFeedback('error', isRejected);

  return (
    <>
      <WizardHeader
        stepLabel="Vehicle"
        trailing={camera.status === 'available' && <TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />}
      />
      <CameraGuard
        camera={camera}
        purpose="scan your vehicle and take a selfie"
        fallbackAction={<CallOfficeButton variant="tonal" hasDoubleTapGuard />}
      >
        <ScreenBody>
          <StepHeading title="Scan your vehicle" message="Point the camera at its QR sticker." />
          <ScannerFrame isChecking={lookup.isFetching && !lookup.data} isRejected={isRejected}>
            <QrScanner isTorchOn={isTorchOn} onScan={onScan} onError={camera.reportError} />
          </ScannerFrame>
          <LookupResult lookup={lookup} />
        </ScreenBody>
        <ScreenFooter>
          <LookupActions lookup={lookup} onContinue={onContinue} />
        </ScreenFooter>
      </CameraGuard>
    </>
  );
}

function getLookupAdvice(error: Error): string {
  switch (getRejection(error)?.code) {
    case undefined:
      return 'Your scan is kept. No need to scan again.';
    case 'vehicle_not_assigned':
      return 'Scan your own vehicle, or ask the office to assign this one.';
    case 'vehicle_in_use':
      return 'They need to end duty first. The office can do it for them.';
    default:
      return "Look for the salon's own sticker.";
  }
}

function LookupResult({ lookup }: Pick<VehicleStepProps, 'lookup'>): ReactElement | null {
  const isOffline = useIsOffline();
  if (lookup.data) {
    return (
      <Card>
        <VehicleRow vehicle={lookup.data} />
      </Card>
    );
  }
  if (lookup.error) return <RequestErrorBanner error={lookup.error} detail={getLookupAdvice(lookup.error)} />;
  return isOffline ? (
    <ConnectionNeededBanner detail="You can scan now, then move to where there is signal." />
  ) : null;
}

function LookupActions({ lookup, onContinue }: Omit<VehicleStepProps, 'onScan'>): ReactElement {
  if (lookup.data) return <Button label="Keep this vehicle" onPress={onContinue} />;
  if (!lookup.error)
    return <CallOfficeButton label="Can't scan? Call office" variant="tonal" hasDoubleTapGuard />;
  return (
    <View className="flex-row gap-2.5">
      <CallOfficeButton variant="tonal" className="flex-1" />
      <Button label="Retry" icon="refresh" className="flex-1" onPress={lookup.refetch} />
    </View>
  );
}
