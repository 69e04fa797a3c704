import { setTimeout as sleep } from 'node:timers/promises';
import { createDevConfig } from './devConfig';
import { formatBanner } from './formatBanner';
import { findFreePort } from './network';
import { runSupervised } from './runSupervised';
import { startConsole } from './startConsole';
import { startDevBackend } from './startDevBackend';
import { FIRST_METRO_PORT, startMetro } from './startMetro';

const POLL_INTERVAL_MS = 250;

async function fetchWhenListening(url: string): Promise<Response> {
  for (;;) {
    const response = await fetch(url).catch(() => null);
    if (response) return response;
    await sleep(POLL_INTERVAL_MS);
  }
}

/** Metro bundles on the first request, during which a browser would show a blank page. */
async function waitForBundle(previewUrl: string): Promise<void> {
  const html = await (await fetchWhenListening(previewUrl)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (bundlePath) await (await fetch(new URL(bundlePath, previewUrl))).arrayBuffer();
}

await runSupervised(async (supervisor) => {
  const metroPort = await findFreePort(FIRST_METRO_PORT);
  const previewUrl = `http://localhost:${metroPort}`;
  const backend = await startDevBackend(await createDevConfig('127.0.0.1'), [
    previewUrl,
    `http://127.0.0.1:${metroPort}`,
  ]);
  supervisor.addCleanup(backend.stop);
  const consoleUrl = await startConsole(supervisor, backend.url);

  console.log('Bundling the preview. The first run takes about a minute.');
  startMetro(supervisor, {
    workspace: 'dev',
    cliArguments: ['--localhost', '--port', String(metroPort)],
    environment: { EXPO_PUBLIC_API_URL: backend.url },
    isInteractive: false,
  });
  await waitForBundle(previewUrl);
  console.log(formatBanner({ Preview: previewUrl, Office: consoleUrl, API: backend.url }, backend.isSeeded));
});
