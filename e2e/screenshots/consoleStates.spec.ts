import { startTestServer } from '@amberlane/backend/test/support/testServer';
import { captureScreen } from '../support/captureScreen';
import { createAdmin, test } from '../support/consoleFixtures';
import { blockNextAutoplay, seedSalon } from '../support/consoleScenarios';

const TILE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256">
  <path d="M0 0h256v256H0z" fill="#f2efe9"/><path d="M90 100h90v70H90z" fill="#cdebb0"/>
  <path d="M0 80h256M0 190h256M70 0v256M200 0v256" stroke="#fff" stroke-width="9"/></svg>`;

test.use({ deviceScaleFactor: 1 });

test('Sign in', async ({ admin }) => {
  await admin.openPath('/');
  await admin.getButton('Sign in').waitFor();
  await admin.captureScreen('sign-in');
  await admin.fillFields({ Username: 'huda', Password: 'incorrect' });
  await admin.getButton('Sign in').click();
  await admin.getText('Invalid credentials').waitFor();
  await admin.captureScreen('sign-in-refused');
});

test('a new salon', async ({ admin }) => {
  await admin.signIn('/unknown');
  await admin.captureScreen('not-found');
  for (const name of ['Today', 'Trips', 'Bills', 'Drivers', 'Vehicles', 'Reports', 'Log']) {
    await admin.openPage(name);
    await admin.captureScreen(`${name.toLowerCase()}-empty`);
  }
});

test('a slow and then unreachable server', async ({ admin, page, consoleErrors }) => {
  consoleErrors.allowPattern(/ERR_FAILED|Failed to fetch dynamically imported module/);
  await admin.signIn();
  await page.route('**/admin/api/drivers*', () => {});
  await admin.openPage('Drivers');
  await captureScreen(page, 'console-loading');

  await page.route('**/admin/api/**', (route) => route.abort());
  await admin.openPage('Bills');
  await admin.getText('The server is not answering').waitFor();
  await admin.captureScreen('error');

  await page.route('**/admin/assets/**', (route) => route.abort());
  await page.getByRole('link', { name: 'Reports' }).click();
  await admin.getButton('Reload').waitFor();
  await admin.captureScreen('page-error');
});

test('Talk', async ({ admin, office, page, consoleErrors }) => {
  consoleErrors.allowPattern(/ERR_FAILED/);
  const { joseph } = await seedSalon(office);
  await admin.signIn('/drivers');
  await admin.getButton('Talk history').click();
  await admin.captureScreen('talk-history');
  await page.keyboard.press('Escape');
  await admin.holdTalkButton();
  await admin.captureScreen('talk-recording');

  await page.route('**/media', (route) => route.abort());
  await page.mouse.up();
  await admin.getButton('Retry').waitFor();
  await admin.captureScreen('talk-not-sent');
  await admin.getButton('Discard').click();

  await blockNextAutoplay(page);
  await office.createVoiceClip({ senderId: joseph, senderName: 'Joseph Dias' });
  await admin.getButton('Listen now').waitFor();
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
  });
  await admin.getButton('Hold to talk').click();
  await admin.getText('The microphone is blocked').waitFor();
  await admin.captureScreen('talk-blocked');
});

test('the map with tiles', async ({ admin: { page }, office }) => {
  const environment = {
    ...office.environment,
    MAP_TILE_URL: `${office.url}/tiles/{z}/{x}/{y}.svg`,
    MAP_TILE_ATTRIBUTION: '© Sample tiles',
  };
  const server = await startTestServer({ environment });
  await page.route('**/tiles/**', (route) => route.fulfill({ contentType: 'image/svg+xml', body: TILE_SVG }));

  try {
    await seedSalon(server);
    const admin = createAdmin(page, server);
    await admin.signIn();
    await page.locator('.leaflet-tile-loaded').first().waitFor();
    await admin.captureScreen('today-tiles');
  } finally {
    await page.close();
    await server.close();
  }
});
