import { test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { createSampleDay } from './sampleDay';

async function captureWarning(phone: Phone, name: string, title: string) {
  await phone.device.setAppActive(false);
  await phone.device.setAppActive(true);
  await phone.getText(title).waitFor();
  await phone.captureScreen(`tracking-${name}`);
}

test.beforeEach(async ({ phone, office }) => {
  const { login, startSession } = await createSampleDay(office);
  await startSession();
  await phone.signIn(login);
  await phone.getText('Sharing your location with the office').waitFor();
});

test('device settings', async ({ phone }) => {
  await phone.device.setBatteryOptimizationEnabled(true);
  await captureWarning(phone, 'battery', 'Battery optimisation is on');

  await phone.device.setLocationPermission('foreground_only');
  await captureWarning(phone, 'foreground-only', 'Allow location all the time');

  await phone.device.setLocationPermission('approximate');
  await captureWarning(phone, 'approximate', 'Precise location is off');

  await phone.device.setLocationPermission('denied');
  await captureWarning(phone, 'denied', 'Location is not allowed');

  await phone.device.setLocationServicesEnabled(false);
  await captureWarning(phone, 'location-off', 'Location is switched off');
});

test('failed start', async ({ phone }) => {
  await phone.device.setLocationStartBroken(true);
  await captureWarning(phone, 'start-failed', 'Sharing did not start');
});

test('full storage', async ({ phone, page }) => {
  await page.evaluate(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = function (key, value) {
      if (key.includes('/points')) throw new Error('Storage is full');
      setItem.call(this, key, value);
    };
  });
  await phone.device.deliverPositions([{ lat: 25.3, lon: 55.4 }]);
  await captureWarning(phone, 'storage-full', 'Your location cannot be saved');
});
