import { DISPATCHER_LOGIN, DRIVER_LOGINS, TEST_PASSWORD } from '../common/testLogins';
import { SEED_CODES } from './seed/buildTrip';

const SEED_LINES = [
  `Test logins (password: ${TEST_PASSWORD})`,
  ...Object.values(DRIVER_LOGINS).map(
    ({ staffId, fullName, description }) => `  ${staffId}  ${fullName.padEnd(14)}${description}`,
  ),
  `  ${DISPATCHER_LOGIN.username}   ${DISPATCHER_LOGIN.fullName.padEnd(14)}Dispatcher, for the office console`,
  '',
  `Handover codes of every sample trip: start ${SEED_CODES.startCode}, finish ${SEED_CODES.finishCode}`,
];

const UNSEEDED_LINES = ['The database holds other data, so no sample data or test logins were added.'];

export function formatBanner(urlsByName: Record<string, string>, isSeeded: boolean): string {
  return [
    '',
    'Amberlane is running. Press Ctrl-C to stop.',
    '',
    ...Object.entries(urlsByName).map(([name, url]) => `  ${name.padEnd(9)}${url}`),
    '',
    ...(isSeeded ? SEED_LINES : UNSEEDED_LINES),
    '',
  ].join('\n');
}
