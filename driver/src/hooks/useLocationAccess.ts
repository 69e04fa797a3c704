import { useMutation } from '@tanstack/react-query';
import type { LocationAccess } from '../adapters/locationProvider';
import type { IconName } from '../components/Icon';
import { useOpenAppSettings } from '../components/OpenSettingsButton';
import { useOpenLink } from '../components/useOpenLink';
import { useAdapters } from '../context/ServicesContext';
import { useSystemSetting } from './usePermission';

type LocationFix = 'request_foreground' | 'request_background' | 'app_settings' | 'location_settings';

/** An obstacle to tracking. Its text applies both before and during a duty. */
export interface LocationProblem {
  icon: IconName;
  title: string;
  message: string;
  actionLabel: string;
  fix: LocationFix;
}

const LOCATION_PROBLEMS: Record<LocationAccess | 'background_refused', LocationProblem | null> = {
  services_disabled: {
    icon: 'location',
    title: 'Location is switched off',
    message: "Switch on Location in your phone's settings, so the office can see where you are.",
    actionLabel: 'Open Settings',
    fix: 'location_settings',
  },
  undetermined: {
    icon: 'navigate',
    title: 'Share your location',
    message: 'The office uses it to send you trips. When your phone asks, allow it while using the app.',
    actionLabel: 'Allow location',
    fix: 'request_foreground',
  },
  denied: {
    icon: 'location',
    title: 'Location is not allowed',
    message: 'Duty needs your location. In Settings, set Location to "Always" or "Allow all the time".',
    actionLabel: 'Open Settings',
    fix: 'app_settings',
  },
  approximate: {
    icon: 'locate',
    title: 'Precise location is off',
    message: 'The office would only see your rough area. In Settings, open Location and turn on Precise.',
    actionLabel: 'Open Settings',
    fix: 'app_settings',
  },
  foreground_only: {
    icon: 'phone-portrait',
    title: 'Allow location all the time',
    message: 'Sharing must work with the screen locked. Choose "Always" or "Allow all the time".',
    actionLabel: 'Allow always',
    fix: 'request_background',
  },
  background_refused: {
    icon: 'phone-portrait',
    title: 'Set location to "Always"',
    message:
      'Sharing would stop when the screen locks. In Settings, choose "Always" or "Allow all the time".',
    actionLabel: 'Open Settings',
    fix: 'app_settings',
  },
  granted: null,
};

export interface LocationAccessState {
  /** Undefined until the system has answered. It is read again whenever the app becomes active. */
  access: LocationAccess | undefined;
  /** Null while `access` is granted or undefined. */
  problem: LocationProblem | null;
  /** Shows the system prompt or opens the settings page that resolves `problem`. */
  fixProblem(): void;
}

export function useLocationAccess(): LocationAccessState {
  const { locationProvider } = useAdapters();
  const [access, setAccess] = useSystemSetting(locationProvider.getAccess);
  const openAppSettings = useOpenAppSettings();
  const openLocationSettings = useOpenLink(
    (links) => links.openLocationSettings(),
    "Open your phone's Settings, then Location.",
  );
  const callbacks = { onSuccess: (result: LocationAccess) => setAccess(result), onError: openAppSettings };
  const foregroundRequest = useMutation({
    mutationFn: () => locationProvider.requestForegroundAccess(),
    ...callbacks,
  });
  const backgroundRequest = useMutation({
    mutationFn: () => locationProvider.requestBackgroundAccess(),
    ...callbacks,
  });

  const fixes: Record<LocationFix, () => void> = {
    request_foreground: foregroundRequest.mutate,
    request_background: backgroundRequest.mutate,
    app_settings: openAppSettings,
    location_settings: openLocationSettings,
  };
  // iOS shows the background prompt once, and not at all after "Allow Once", so only Settings remains.
  const isBackgroundRefused = access === 'foreground_only' && backgroundRequest.data === 'foreground_only';
  const problem = access ? LOCATION_PROBLEMS[isBackgroundRefused ? 'background_refused' : access] : null;

  return {
    access,
    problem,
    fixProblem() {
      if (problem) fixes[problem.fix]();
    },
  };
}
