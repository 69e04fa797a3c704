import { type ErrorCode, formatKilometres, MAX_SESSION_DISTANCE_KM } from '@amberlane/contracts';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useAdapters } from '../../context/ServicesContext';

interface OdometerFormOptions {
  /** The reading that the entered one is compared with. */
  previousKm: number;
  initialKm?: number | null;
  /** A reading more than this far above `previousKm` needs a confirmation. */
  unusualDistanceKm: number;
  validateReading(previousKm: number, odometerKm: number): ErrorCode | null;
  onSubmit(odometerKm: number): void;
}

export interface OdometerForm {
  digits: string;
  /** The distance from `previousKm`, or null while the reading is missing or invalid. */
  distanceKm: number | null;
  errorMessage: string | undefined;
  isConfirming: boolean;
  setDigits(digits: string): void;
  submitReading(): void;
  confirmReading(): void;
  cancelConfirmation(): void;
}

/** True when further digits can turn `digits` into a likely reading, as "48" can after 48,210 km. */
function isPartialReading(digits: string, previousKm: number): boolean {
  const digitCount = String(previousKm).length;
  const minCompletionKm = Number(digits.padEnd(digitCount, '0'));
  const maxCompletionKm = Number(digits.padEnd(digitCount, '9'));
  return (
    digits.length < digitCount &&
    maxCompletionKm >= previousKm &&
    minCompletionKm <= previousKm + MAX_SESSION_DISTANCE_KM
  );
}

export function useOdometerForm(options: OdometerFormOptions): OdometerForm {
  const { previousKm, initialKm, unusualDistanceKm, validateReading, onSubmit } = options;
  const { haptics } = useAdapters();
  const [isConfirming, setIsConfirming] = useState(false);

  function validateDigits(digits: string): string | undefined {
    if (digits === '') return 'Enter the reading on the dashboard';
    const errorCode = validateReading(previousKm, Number(digits));
    if (errorCode === null) return undefined;
    return errorCode === 'odometer_above_limit'
      ? `Must be at most ${formatKilometres(previousKm + MAX_SESSION_DISTANCE_KM)}`
      : `Must be at least ${formatKilometres(previousKm)}`;
  }

  const { control, handleSubmit, clearErrors } = useForm({
    defaultValues: { digits: String(initialKm ?? '') },
    reValidateMode: 'onSubmit',
  });
  const { field, fieldState } = useController({
    control,
    name: 'digits',
    rules: { validate: validateDigits },
  });
  const digits = field.value;
  const odometerKm = Number(digits);
  const distanceKm = odometerKm - previousKm;
  const validationMessage = validateDigits(digits);

  return {
    digits,
    distanceKm: validationMessage ? null : distanceKm,
    // A partial reading is reported only when the driver submits it.
    errorMessage: isPartialReading(digits, previousKm) ? fieldState.error?.message : validationMessage,
    isConfirming,
    setDigits(nextDigits) {
      clearErrors();
      // Many dashboards pad the reading with zeros.
      field.onChange(nextDigits.replace(/^0+(?=\d)/, ''));
    },
    submitReading: handleSubmit(
      () => (distanceKm > unusualDistanceKm ? setIsConfirming(true) : onSubmit(odometerKm)),
      () => haptics.play('error'),
    ),
    confirmReading() {
      setIsConfirming(false);
      onSubmit(odometerKm);
    },
    cancelConfirmation: () => setIsConfirming(false),
  };
}
