import {
  formatKilometres,
  UNUSUAL_START_GAP_KM,
  validateStartOdometer,
  type Vehicle,
} from '@amberlane/contracts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { PlateBadge } from '../../components/PlateBadge';
import { ScreenBody } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useIsShortScreen } from '../../components/useIsShortScreen';
import { VehicleRow } from '../../components/VehicleRow';
import { OdometerControls, OdometerDisplay } from './OdometerInput';
import { useOdometerForm } from './useOdometerForm';
import { WizardHeader } from './WizardHeader';

interface OdometerStepProps {
  vehicle: Vehicle;
  initialKm: number | null;
  onSubmit(startOdometerKm: number): void;
}

export function OdometerStep({ vehicle, initialKm, onSubmit }: OdometerStepProps): ReactElement {
  const { lastOdometerKm } = vehicle;
  const form = useOdometerForm({
    previousKm: lastOdometerKm,
    initialKm,
    unusualDistanceKm: UNUSUAL_START_GAP_KM,
    validateReading: validateStartOdometer,
    onSubmit,
  });

  return (
    <>
      <WizardHeader stepLabel="Odometer" />
      <ScreenBody>
        <VehicleSummary vehicle={vehicle} />
        <View className="grow justify-center">
          <OdometerDisplay form={form} label="Odometer now">
            {form.digits === '' && (
              <Button
                label="Same as last reading"
                variant="outlined"
                isCompact
                onPress={() => form.setDigits(String(lastOdometerKm))}
              />
            )}
            {form.distanceKm !== null && (
              <Text color="muted">{formatKilometres(form.distanceKm)} since the last reading</Text>
            )}
          </OdometerDisplay>
        </View>
      </ScreenBody>
      <OdometerControls form={form} label="Continue" distanceDescription="more than the last reading" />
    </>
  );
}

/** A single line on short screens, where a wrapped name would push the error behind the keypad. */
function VehicleSummary({ vehicle }: { vehicle: Vehicle }): ReactElement {
  return useIsShortScreen() ? (
    <View className="flex-row items-center justify-center gap-2.5">
      <PlateBadge plate={vehicle.plate} />
      <Text variant="caption" color="muted" className="shrink">
        Last reading {formatKilometres(vehicle.lastOdometerKm)}
      </Text>
    </View>
  ) : (
    <Card>
      <VehicleRow vehicle={vehicle} />
    </Card>
  );
}
