import { formatKilometres, formatNumber, MAX_ODOMETER_KM } from '@amberlane/contracts';
import { clsx } from 'clsx';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ErrorPill } from '../../components/ErrorPill';
import { Keypad } from '../../components/Keypad';
import { LiveRegion } from '../../components/LiveRegion';
import { ScreenFooter } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useIsShortScreen } from '../../components/useIsShortScreen';
import type { OdometerForm } from './useOdometerForm';

const MAX_DIGIT_COUNT = String(MAX_ODOMETER_KM).length;

interface OdometerDisplayProps extends PropsWithChildren {
  form: OdometerForm;
  label: string;
}

/** The entered reading. `children` is a hint below it, which an error replaces. */
export function OdometerDisplay({ form, label, children }: OdometerDisplayProps): ReactElement {
  const isShortScreen = useIsShortScreen();
  const isEmpty = form.digits === '';
  const description = `${label}: ${isEmpty ? 'empty' : formatKilometres(Number(form.digits))}`;
  return (
    <View className={clsx('items-center', !isShortScreen && 'gap-1')}>
      <LiveRegion
        accessible
        role="group"
        aria-label={description}
        announcement={description}
        className="items-center"
      >
        <Text variant="label" color="muted">
          {label}
        </Text>
        <View className="flex-row items-baseline gap-2">
          <Text variant={isShortScreen ? 'figure' : 'figureLarge'} color={isEmpty ? 'muted' : 'text'}>
            {formatNumber(Number(form.digits))}
          </Text>
          <Text variant="heading" color="muted">
            km
          </Text>
        </View>
      </LiveRegion>
      <View className="min-h-target max-w-full justify-center">
        {form.errorMessage ? <ErrorPill message={form.errorMessage} /> : children}
      </View>
    </View>
  );
}

interface OdometerControlsProps extends Pick<ButtonProps, 'label' | 'icon' | 'isLoading'> {
  form: OdometerForm;
  /** Completes "That is 450 km …" in the confirmation of an unusual reading. */
  distanceDescription: string;
}

/** The keypad, the submit button and the confirmation dialog. */
export function OdometerControls({
  form,
  distanceDescription,
  ...buttonProps
}: OdometerControlsProps): ReactElement {
  const distance = formatKilometres(form.distanceKm ?? 0);
  return (
    <ScreenFooter>
      <Keypad
        value={form.digits}
        maxLength={MAX_DIGIT_COUNT}
        isDisabled={buttonProps.isLoading}
        onChange={form.setDigits}
      />
      <Button isDisabled={form.errorMessage !== undefined} onPress={form.submitReading} {...buttonProps} />
      <ConfirmDialog
        isVisible={form.isConfirming}
        icon="speedometer"
        title={`Is ${formatKilometres(Number(form.digits))} right?`}
        message={`That is ${distance} ${distanceDescription}. Check the dashboard: a wrong reading blocks the next driver.`}
        confirmLabel="Yes, it's right"
        cancelLabel="Change reading"
        onConfirm={form.confirmReading}
        onCancel={form.cancelConfirmation}
      />
    </ScreenFooter>
  );
}
