import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { useToast } from '../../components/Toast';
import { useOpenLink } from '../../components/useOpenLink';
import { useAdapters } from '../../context/ServicesContext';
import { useLocationAccess } from '../../hooks/useLocationAccess';
import { useRestartTracking, useTrackingProblems } from '../../hooks/useTracking';

function AccessWarning(): ReactElement | null {
  const { problem, fixProblem } = useLocationAccess();
  if (!problem) return null;
  return (
    <Banner
      tone="error"
      icon={problem.icon}
      title={problem.title}
      detail={problem.message}
      onPress={fixProblem}
    />
  );
}

function StartFailureWarning(): ReactElement {
  const restartTracking = useRestartTracking();
  const showToast = useToast();

  async function handleRetry(): Promise<void> {
    if (!(await restartTracking())) showToast('It still did not start. Restart your phone.');
  }

  return (
    <Banner
      tone="error"
      icon="navigate"
      title="Sharing did not start"
      detail="The office cannot see you."
      action={{ label: 'Retry', onPress: handleRetry }}
    />
  );
}

function BatteryWarning(): ReactElement {
  const openBatterySettings = useOpenLink(
    useAdapters().notifier.openBatterySettings,
    "Open your phone's Settings, then Battery.",
  );
  return (
    <Banner
      tone="warning"
      icon="battery-half"
      title="Battery optimisation is on"
      detail="It can stop location sharing. Turn it off for Amberlane."
      onPress={openBatterySettings}
    />
  );
}

/** Shows only the most serious problem, so that the next trip stays in view on a small screen. */
export function TrackingWarnings(): ReactElement | null {
  const { access, hasStartFailed, hasWriteFailed, isBatteryOptimizationEnabled } = useTrackingProblems();
  // The key makes the warning read the access again when the tracker has seen it change.
  if (access !== 'granted') return <AccessWarning key={access} />;
  if (hasStartFailed) return <StartFailureWarning />;
  if (hasWriteFailed) {
    return (
      <Banner
        tone="error"
        icon="save"
        title="Your location cannot be saved"
        detail="The phone may be full. Delete some photos or apps."
      />
    );
  }
  return isBatteryOptimizationEnabled ? <BatteryWarning /> : null;
}
