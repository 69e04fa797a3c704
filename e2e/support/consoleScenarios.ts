import { getMinutesAgo } from '@amberlane/backend/test/support/times';
import { MAX_CODE_ATTEMPT_COUNT } from '@amberlane/contracts';
import { seedDatabase } from '@amberlane/dev/server/seed/seedDatabase';
import { DRIVER_LOGINS } from '@amberlane/dev/common/testLogins';
import type { Page } from '@playwright/test';
import type { Office } from './office';

/** Creates the development salon and resolves to the ids of its drivers. */
export async function seedSalon(office: Office) {
  await seedDatabase(office, new Date());
  const rows = await office.runSql('select id, staff_id from drivers');
  const entries = Object.entries(DRIVER_LOGINS).map(([name, { staffId }]) => [
    name,
    rows.find((row) => row.staff_id === staffId).id,
  ]);
  return Object.fromEntries(entries) as Record<keyof typeof DRIVER_LOGINS, string>;
}

/** The development salon with one alert of each type. The seed itself has the expiring document. */
export async function seedAlerts(office: Office) {
  const { rashid, joseph, anil } = await seedSalon(office);
  await office.createTrip({ driverId: joseph, codeAttempts: MAX_CODE_ATTEMPT_COUNT });
  await office.createTrip({ driverId: anil, scheduledAt: getMinutesAgo(25), passengerName: 'Hana Aziz' });
  const disabledDriver = await office.createDriver({ fullName: 'Tariq Noor', active: false });
  await office.createTrip({ driverId: disabledDriver.id, scheduledAt: getMinutesAgo(-24 * 60) });

  const [photo] = await office.runSql('select media_file_id from enrolment_photos where driver_id = $1', [
    rashid,
  ]);
  await office.createFaceCheck({
    driverId: rashid,
    status: 'failed',
    failureReason: 'no_match',
    attemptNumber: 4,
    selfieUrl: `/media/${photo.media_file_id}`,
  });

  const cancelledTrip = await office.createTrip({
    driverId: joseph,
    status: 'cancelled',
    scheduledAt: getMinutesAgo(50),
  });
  await office.runSql(
    "insert into trip_code_attempts (trip_id, driver_id, action, outcome) values ($1, $2, 'start', 'trip_cancelled')",
    [cancelledTrip.id, joseph],
  );

  const [session] = await office.runSql(
    "update duty_sessions set started_at = now() - interval '13 hours' where driver_id = $1 and ended_at is null returning id",
    [anil],
  );
  await office.runSql(
    "delete from location_points where session_id = $1 and recorded_at > now() - interval '12 minutes'",
    [session.id],
  );
}

/** Chromium runs with autoplay allowed, so this simulates one refusal. */
export function blockNextAutoplay(page: Page) {
  return page.evaluate(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = () => {
      HTMLMediaElement.prototype.play = play;
      return Promise.reject(new DOMException('Autoplay is blocked', 'NotAllowedError'));
    };
  });
}
