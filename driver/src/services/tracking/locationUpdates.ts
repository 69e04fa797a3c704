import { DUTY_STATE_LABELS, type DutyState } from '@amberlane/contracts';
import type { Adapters } from '../../adapters';
import type { LocationAccess } from '../../adapters/locationProvider';
import type { NotificationContent } from '../../adapters/notifier';

/** True when the system delivers positions at least in the foreground or approximately. */
export function canReadLocation(access: LocationAccess): boolean {
  return access === 'granted' || access === 'foreground_only' || access === 'approximate';
}

function createDutyNotification(dutyState: DutyState): NotificationContent {
  return {
    title: DUTY_STATE_LABELS[dutyState],
    body: 'Your location is shared with the office until you end duty.',
  };
}

/** Starts or restarts the location task, with one foreground service if the app is active. */
export async function startLocationUpdates(
  { appLifecycle, locationProvider, notifier }: Adapters,
  dutyState: DutyState,
  access: LocationAccess,
): Promise<void> {
  // Android forbids starting a service from the background. The next activation adds it.
  if (!appLifecycle.isActive()) return locationProvider.startUpdates();

  const notification = createDutyNotification(dutyState);
  // Without the background permission, Android starts the task only in the location library's own service.
  const hasNotifierService =
    access === 'granted' &&
    (await notifier.showDutyNotification(notification).then(
      () => true,
      () => false,
    ));
  if (hasNotifierService) return locationProvider.startUpdates();

  // The notifier's service may still be running, and only one service may run.
  await notifier.removeDutyNotification().catch(() => undefined);
  await locationProvider.startUpdates(appLifecycle.isActive() ? notification : undefined);
}

export async function stopLocationUpdates({ locationProvider, notifier }: Adapters): Promise<void> {
  try {
    await locationProvider.stopUpdates();
  } finally {
    await notifier.removeDutyNotification();
  }
}
