import {
  ERROR_MESSAGES,
  formatDuration,
  formatKilometres,
  getWorkedDurationMs,
  UNUSUAL_SESSION_DISTANCE_KM,
  validateEndOdometer,
} from '@amberlane/contracts';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { CallOfficeButton } from '../../components/CallOfficeButton';
import { Card } from '../../components/Card';
import { ErrorPill } from '../../components/ErrorPill';
import { StackHeader } from '../../components/Header';
import { Prompt } from '../../components/Prompt';
import { Screen, ScreenBody } from '../../components/Screen';
import { StatRow } from '../../components/StatRow';
import { Text } from '../../components/Text';
import { useClockValue } from '../../hooks/useClock';
import { useEndBreak } from '../../hooks/useDuty';
import { useTripInProgress } from '../../hooks/useTrips';
import type { RootScreenProps } from '../../navigation/types';
import { getErrorMessage } from '../../utils/appError';
import { OdometerControls, OdometerDisplay } from './OdometerInput';
import { type EndDutyFlow, useEndDutyFlow } from './useEndDutyFlow';
import { useOdometerForm } from './useOdometerForm';

export function EndDutyScreen(props: RootScreenProps<'EndDuty'>): ReactElement {
  return (
    <Screen isDark>
      <StackHeader title="End duty" />
      <EndDutyContent {...props} />
    </Screen>
  );
}

function EndDutyContent({ navigation }: RootScreenProps<'EndDuty'>): ReactElement {
  const flow = useEndDutyFlow((summary) => navigation.replace('DutySummary', summary));
  const tripInProgress = useTripInProgress();

  if (!flow) {
    return (
      <Prompt
        icon="power"
        title="Your duty has already ended"
        message="The office ended it, and your location is no longer shared. You can give them the closing reading by phone."
      >
        <CallOfficeButton variant="tonal" />
        <Button label="Back to Home" onPress={() => navigation.popTo('Tabs')} />
      </Prompt>
    );
  }
  if (flow.session.state === 'break') return <BreakPrompt />;
  if (tripInProgress) {
    return (
      <Prompt icon="car-sport" title="A trip is in progress" message={ERROR_MESSAGES.trip_in_progress}>
        <Button
          label="Open trip"
          onPress={() => navigation.replace('TripDetail', { tripId: tripInProgress.id })}
        />
      </Prompt>
    );
  }
  return <ClosingOdometerForm {...flow} />;
}

function BreakPrompt(): ReactElement {
  const endBreak = useEndBreak();
  return (
    <Prompt
      icon="cafe"
      title="You're on a break"
      message={ERROR_MESSAGES.on_break}
      note={endBreak.error && <ErrorPill message={getErrorMessage(endBreak.error)} />}
    >
      <Button label="Resume" icon="play" isLoading={endBreak.isPending} onPress={endBreak.mutate} />
    </Prompt>
  );
}

function ClosingOdometerForm({ session, tripCount, isEnding, endDuty }: EndDutyFlow): ReactElement {
  const workedDuration = useClockValue((nowMs) => formatDuration(getWorkedDurationMs(session, nowMs)));
  const form = useOdometerForm({
    previousKm: session.startOdometerKm,
    unusualDistanceKm: UNUSUAL_SESSION_DISTANCE_KM,
    validateReading: validateEndOdometer,
    onSubmit: endDuty,
  });

  return (
    <>
      <ScreenBody className="justify-center">
        <OdometerDisplay form={form} label="Closing odometer">
          <Text color="muted">Started at {formatKilometres(session.startOdometerKm)}</Text>
        </OdometerDisplay>
        <Card>
          <StatRow
            stats={[
              form.distanceKm === null
                ? { label: 'Distance', value: '– km', color: 'muted' }
                : { label: 'Distance', value: formatKilometres(form.distanceKm), color: 'primary' },
              { label: 'Worked', value: workedDuration },
              { label: 'Trips', value: String(tripCount) },
            ]}
          />
        </Card>
      </ScreenBody>
      <OdometerControls
        form={form}
        label="End duty"
        icon="power"
        isLoading={isEnding}
        distanceDescription="in one duty"
      />
    </>
  );
}
