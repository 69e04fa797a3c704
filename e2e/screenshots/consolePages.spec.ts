import { createJpeg } from '@amberlane/backend/test/support/mediaSamples';
import { getMinutesAgo } from '@amberlane/backend/test/support/times';
import { formatTime } from '@amberlane/contracts';
import { type Admin, test } from '../support/consoleFixtures';
import { seedAlerts, seedSalon } from '../support/consoleScenarios';

test.use({ deviceScaleFactor: 1 });

async function captureDialog(admin: Admin, buttonName: string, screenName: string) {
  await admin.getButton(buttonName).first().click();
  await admin.captureScreen(screenName);
  await admin.getButton('Close').click();
}

test('Today', async ({ admin, office }) => {
  const { joseph } = await seedSalon(office);
  await office.createTrip({ driverId: joseph, status: 'in_progress', scheduledAt: getMinutesAgo(10) });
  await admin.signIn();
  await admin.getButton(/Joseph Dias/).click();
  await admin.captureScreen('today');
});

test('alerts', async ({ admin, office }) => {
  await seedAlerts(office);
  await admin.signIn();
  await admin.getButton('Show 4 more').click();
  await admin.captureScreen('today-alerts');
  await captureDialog(admin, 'Unlock', 'trip-unlock');
  await captureDialog(admin, 'Review selfie', 'face-check');
  await captureDialog(admin, 'Settle', 'conflict');
  await captureDialog(admin, 'End duty', 'end-duty');
  await captureDialog(admin, 'Update', 'document');

  for (const buttonName of ['Unlock', 'Review selfie', 'End duty']) {
    await admin.getButton(buttonName).first().click();
    await admin.submitDialog({ Reason: 'Confirmed by phone' });
  }
  await admin.openPath('/log');
  await admin.getText('Unlocked a trip').waitFor();
  await admin.captureScreen('log');
});

test('Trips', async ({ admin, office, page }) => {
  const { joseph } = await seedSalon(office);
  const { scheduledAt } = await office.createTrip({ driverId: joseph });
  await admin.signIn('/trips');
  await admin.captureScreen('trips');

  await admin.getButton('New trip').click();
  await admin.getField('Passenger').click();
  await admin.captureScreen('trip-new');
  await admin.getPositionField('Pickup').fill('https://maps.app.goo.gl/Xk3pQ9');
  await admin.getButton('Book trip').click();
  await admin.captureScreen('trip-new-errors');
  await admin.getField('Passenger').fill('Mariam');
  await page.getByRole('option', { name: 'Mariam' }).first().click();
  await admin.getField('Driver').selectOption(joseph);
  await admin.getField('Time').fill(formatTime(scheduledAt, office.config.salon.timeZone));
  await admin.getText('Joseph may be double-booked').waitFor();
  await admin.captureScreen('trip-double-booked');
  await admin.getButton('Cancel').click();
  await admin.captureScreen('discard');
  await admin.getButton('Keep editing').click();
  await admin.submitDialog();

  await admin.captureScreen('trip');
  await captureDialog(admin, 'Edit', 'trip-edit');
  await captureDialog(admin, 'Add return trip', 'trip-return');
  await captureDialog(admin, 'Reassign', 'trip-reassign');
  await captureDialog(admin, 'Complete', 'trip-complete');
  await captureDialog(admin, 'Cancel trip', 'trip-cancel');
  await admin.getButton('Cancel trip').click();
  await admin.submitDialog({ Reason: 'Appointment cancelled' });
  await admin.captureScreen('trip-cancelled');
});

test('Bills', async ({ admin, office }) => {
  await seedSalon(office);
  await office.runSql(`
    insert into expenses (driver_id, type, amount, currency, bill_date, photo_url)
    select driver_id, type, amount, currency, bill_date, photo_url
    from expenses where status = 'submitted' order by created_at limit 1`);
  await admin.signIn('/bills');
  await admin.captureScreen('bills');
  await captureDialog(admin, 'Reject', 'bill-reject');
  await office.runSql(
    "update expenses set amount = amount + 10, edited_at = now() where status = 'submitted'",
  );
  await admin.getButton('Show new figures').waitFor();
  await admin.captureScreen('bill-edited');
  await admin.getField('Rejected').click();
  await admin.captureScreen('bills-rejected');
});

test('Drivers', async ({ admin, office, page }) => {
  await seedSalon(office);
  await admin.signIn('/drivers');
  await admin.captureScreen('drivers');
  await captureDialog(admin, 'Add driver', 'driver-new');
  await admin.getLink('Rashid Malik').click();
  await admin.captureScreen('driver');
  await captureDialog(admin, 'Reset password', 'driver-password');
  await captureDialog(admin, 'Disable', 'driver-disable');
  await captureDialog(admin, 'Remove visa', 'document-remove');

  office.faceVerifier.setPhotoProblem('several_faces');
  await page
    .locator('[type=file]')
    .setInputFiles({ name: 'team.jpg', mimeType: 'image/jpeg', buffer: await createJpeg() });
  await page.getByRole('alert').waitFor();
  office.faceVerifier.setPhotoProblem(null);
  await admin.captureScreen('driver-photo-refused');

  await admin.getButton('Edit').click();
  await admin.getField('Staff ID').fill('DRV-021');
  await admin.getButton('Save changes').click();
  await admin.getText('Another driver has this staff ID').waitFor();
  await admin.captureScreen('driver-edit-refused');
});

test('Vehicles and Reports', async ({ admin, office, page }) => {
  await seedSalon(office);
  await admin.signIn('/vehicles');
  await admin.captureScreen('vehicles');
  await captureDialog(admin, 'Add vehicle', 'vehicle-new');
  await admin.getLink('K 40217').click();
  await admin.getButton('Print sticker').waitFor();
  await admin.captureScreen('vehicle');
  await captureDialog(admin, 'Correct', 'session-odometer');
  await captureDialog(admin, 'Set odometer', 'vehicle-odometer');
  await page.emulateMedia({ media: 'print' });
  await admin.captureScreen('sticker-print');
  await page.emulateMedia({ media: 'screen' });
  await admin.openPage('Reports');
  await admin.getButton('Previous month').click();
  await admin.captureScreen('reports');
});

const VIEWPORTS = {
  laptop: { width: 1024, height: 700 },
  tablet: { width: 768, height: 1024 },
  phone: { width: 360, height: 740 },
};

for (const [sizeName, viewport] of Object.entries(VIEWPORTS)) {
  test(`on a ${sizeName}, with long names`, async ({ admin, office, page }) => {
    const { anil } = await seedSalon(office);
    await office.updateDriver(anil, { fullName: 'Anantharamakrishnan Venkata Subramaniam Kumar' });
    await office.createTrip({
      driverId: anil,
      passengerName: 'Sheikha Maryam bint Abdulrahman Al Suwaidi',
      dropArea: 'Mohammed Bin Rashid Al Maktoum City, District One',
    });
    await page.setViewportSize(viewport);
    await admin.signIn();
    await admin.captureScreen(`${sizeName}-today`);
    await admin.openPage('Trips');
    await admin.captureScreen(`${sizeName}-trips`);
    await admin.getLink('Sheikha').click();
    await captureDialog(admin, 'Book again', `${sizeName}-trip-new`);
    await admin.captureScreen(`${sizeName}-trip`);
    for (const name of ['Bills', 'Reports']) {
      await admin.openPage(name);
      await admin.captureScreen(`${sizeName}-${name.toLowerCase()}`);
    }
  });
}
