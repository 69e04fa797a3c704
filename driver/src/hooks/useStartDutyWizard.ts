import { type StartDutyRequest, validateStartOdometer, type Vehicle } from '@amberlane/contracts';
import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useAccount } from '../context/ServicesContext';
import { getRejection } from '../utils/appError';
import { type Resource, toResource } from './resource';
import { FACE_CHECK_KEY, type FaceCheckController, useFaceCheck } from './useFaceCheck';

const VEHICLE_LOOKUP_KEY = 'vehicle-lookup';

/** The results of the first three steps. */
export interface DutyDraft {
  vehicle: Vehicle;
  startOdometerKm: number;
  faceCheckId: string;
}

export type WizardStep =
  | { name: 'vehicle' }
  | { name: 'odometer'; vehicle: Vehicle; startOdometerKm: number | null }
  | { name: 'selfie' }
  | { name: 'location'; draft: DutyDraft };

export interface StartDutyWizard {
  step: WizardStep;
  /** The vehicle of the scanned code. The data is undefined while the server refuses that vehicle. */
  vehicleLookup: Resource<Vehicle>;
  faceCheck: FaceCheckController;
  isStarting: boolean;
  startError: Error | null;
  /** Safe to call for every camera frame: a repeated `qrCode` starts no request. */
  submitQrCode(qrCode: string): void;
  confirmVehicle(): void;
  submitOdometer(startOdometerKm: number): void;
  startDuty(draft: DutyDraft): void;
  goToPreviousStep(): void;
}

/**
 * The current step is the first one without a valid result, unless the driver went back. A result that
 * the server later refuses therefore reopens its own step, and the other results are kept.
 */
export function useStartDutyWizard(): StartDutyWizard {
  const { adapters, duty, queryCache } = useAccount();
  // One id for every attempt makes a retry after a lost response idempotent.
  const [sessionId] = useState(adapters.createUuid);
  const [qrCode, setQrCode] = useState<string | null>(null);
  const [startOdometerKm, setStartOdometerKm] = useState<number | null>(null);
  const [reopenedStep, setReopenedStep] = useState<'vehicle' | 'odometer' | null>(null);
  const faceCheck = useFaceCheck();

  const lookup = useQuery({
    queryKey: [VEHICLE_LOOKUP_KEY, qrCode],
    queryFn: qrCode === null ? skipToken : () => duty.lookUpVehicle(qrCode),
    gcTime: 0,
    meta: { isPersisted: false },
  });
  const vehicle = getRejection(lookup.error) ? undefined : lookup.data;

  const start = useMutation({
    async mutationFn(request: StartDutyRequest) {
      // Android hides the duty notification unless it is allowed before tracking starts.
      await adapters.notifier.requestPermission();
      await duty.startDuty(request);
    },
    async onError(error) {
      adapters.haptics.play('error');
      if (!getRejection(error)) return;
      await Promise.all([VEHICLE_LOOKUP_KEY, FACE_CHECK_KEY].map((key) => queryCache.refresh([key])));
    },
  });

  function getStep(): WizardStep {
    if (!vehicle || reopenedStep === 'vehicle') return { name: 'vehicle' };
    const hasValidReading =
      startOdometerKm !== null && validateStartOdometer(vehicle.lastOdometerKm, startOdometerKm) === null;
    if (!hasValidReading || reopenedStep === 'odometer')
      return { name: 'odometer', vehicle, startOdometerKm };
    if (faceCheck.state.phase !== 'passed') return { name: 'selfie' };
    return {
      name: 'location',
      draft: { vehicle, startOdometerKm, faceCheckId: faceCheck.state.faceCheckId },
    };
  }
  const step = getStep();

  return {
    step,
    vehicleLookup: toResource(lookup, vehicle),
    faceCheck,
    isStarting: start.isPending,
    startError: start.error,
    submitQrCode(scannedQrCode) {
      if (scannedQrCode === qrCode || lookup.isLoading) return;
      setQrCode(scannedQrCode);
      setStartOdometerKm(null);
      setReopenedStep(null);
    },
    confirmVehicle: () => setReopenedStep('odometer'),
    submitOdometer(odometerKm) {
      setStartOdometerKm(odometerKm);
      setReopenedStep(null);
    },
    startDuty: ({ vehicle: { qrCode }, ...results }) => start.mutate({ id: sessionId, qrCode, ...results }),
    goToPreviousStep() {
      // A request in flight cannot be recalled. A passed selfie has nothing to edit, so it is skipped.
      if (!start.isPending) setReopenedStep(step.name === 'odometer' ? 'vehicle' : 'odometer');
    },
  };
}
