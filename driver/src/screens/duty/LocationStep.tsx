import { formatKilometres } from '@amberlane/contracts';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Prompt } from '../../components/Prompt';
import { RequestErrorBanner } from '../../components/RequestErrorBanner';
import { ScreenBody, ScreenFooter } from '../../components/Screen';
import { useLocationAccess } from '../../hooks/useLocationAccess';
import type { DutyDraft } from '../../hooks/useStartDutyWizard';
import { PrivacyNote } from './PrivacyNote';
import { StepHeading } from './StepHeading';
import { WizardHeader } from './WizardHeader';

interface LocationStepProps {
  draft: DutyDraft;
  startError: Error | null;
  /** Called without a press as soon as location access is granted, and again for each retry. */
  onStart(): void;
}

export function LocationStep(props: LocationStepProps): ReactElement {
  const { access, problem, fixProblem } = useLocationAccess();
  return (
    <>
      <WizardHeader stepLabel="Location" />
      {problem && (
        <Prompt
          icon={problem.icon}
          title={problem.title}
          message={problem.message}
          note={
            <PrivacyNote message="Duty cannot start without it. It is shared in the background too, until you end duty." />
          }
        >
          <Button label={problem.actionLabel} onPress={fixProblem} />
        </Prompt>
      )}
      {access === 'granted' && <StartProgress {...props} />}
    </>
  );
}

function StartProgress({ draft, startError, onStart }: LocationStepProps): ReactElement {
  const { vehicle, startOdometerKm } = draft;
  const startDuty = useEffectEvent(onStart);
  useEffect(() => {
    startDuty();
  }, []);

  return (
    <>
      <ScreenBody>
        <StepHeading
          title={startError ? 'Duty has not started' : 'Starting your duty'}
          message="All four steps are done."
        />
        <ListCard>
          <CompletedStep
            icon="car-sport"
            title={`${vehicle.make} ${vehicle.model}`}
            subtitle={vehicle.plate}
          />
          <CompletedStep icon="speedometer" title={formatKilometres(startOdometerKm)} subtitle="Odometer" />
          <CompletedStep icon="person" title="It's you" subtitle="Selfie accepted" />
          <CompletedStep icon="navigate" title="Location allowed" subtitle="Shared only on duty" />
        </ListCard>
      </ScreenBody>
      <ScreenFooter>
        {startError && <RequestErrorBanner error={startError} detail="Your steps are kept for the retry." />}
        <Button
          label={startError ? 'Retry' : 'Starting…'}
          icon="refresh"
          isLoading={!startError}
          onPress={onStart}
        />
      </ScreenFooter>
    </>
  );
}

function CompletedStep({
  icon,
  ...rowProps
}: {
  icon: IconName;
  title: string;
  subtitle: string;
}): ReactElement {
  return (
    <ListRow
      leading={<IconTile icon={icon} />}
      trailing={<Icon name="checkmark-circle" size={24} color="success" />}
      {...rowProps}
    />
  );
}
