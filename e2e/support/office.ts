import { TEST_SALON } from '@amberlane/backend/test/support/testSalon';
import { startTestServer, type TestServer } from '@amberlane/backend/test/support/testServer';
import { toLocalMoment } from '@amberlane/contracts';
import { createDevRouter } from '@amberlane/dev/server/devRouter';
import { DEV_SALON } from '@amberlane/dev/common/devSalon';
import express, { Router } from 'express';
import { EXPORT_DIRECTORY } from './settings';

const MORNING_HOUR = 9;

/** The backend, with factories that play the office by direct database writes. */
export type Office = TestServer;

/**
 * Returns a zone in which it is now morning on the factories' current date. No test then crosses
 * midnight, and screenshots show working hours, without a fake clock in browser, server or database.
 */
function getMorningTimeZone() {
  const salonTime = toLocalMoment(Date.now(), TEST_SALON.timeZone);
  const offsetHours = salonTime.utcOffset() / 60 + MORNING_HOUR - salonTime.hour();
  // The sign in these zone names is the opposite of the offset's.
  return `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
}

/** Serves the exported preview and the API from one origin. */
export async function startOffice(): Promise<Office> {
  const router = Router().use(express.static(EXPORT_DIRECTORY));
  const server = await startTestServer({
    middleware: [router],
    environment: { SALON_NAME: DEV_SALON.name, SALON_TIME_ZONE: getMorningTimeZone() },
  });
  router.use('/dev', createDevRouter(server));
  return server;
}

export async function resetOffice(office: Office) {
  office.faceVerifier.setResult('passed');
  office.receiptReader.setResult({});
  await office.runSql('truncate drivers, dispatchers, vehicles, media_files, voice_clips cascade');
}
