import { createDevConfig } from './devConfig';
import { formatBanner } from './formatBanner';
import { findFreePort, getLanAddress } from './network';
import { runSupervised } from './runSupervised';
import { startDevBackend } from './startDevBackend';
import { FIRST_METRO_PORT, startMetro } from './startMetro';

await runSupervised(async (supervisor) => {
  const lanAddress = getLanAddress();
  const backend = await startDevBackend(await createDevConfig(lanAddress));
  supervisor.addCleanup(backend.stop);

  const metroPort = await findFreePort(FIRST_METRO_PORT);
  console.log(
    formatBanner({ Metro: `http://${lanAddress}:${metroPort}`, API: backend.url }, backend.isSeeded),
  );
  startMetro(supervisor, {
    workspace: 'driver',
    cliArguments: ['--dev-client', '--lan', '--port', String(metroPort)],
    environment: { EXPO_PUBLIC_API_URL: backend.url, REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress },
    isInteractive: true,
  });
});
