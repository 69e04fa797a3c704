import { expect, test } from '../support/consoleFixtures';
import { seedAlerts } from '../support/consoleScenarios';

test('each alert is cleared by its own fix', async ({ admin, office, page }) => {
  await seedAlerts(office);
  await admin.signIn();
  const alertList = page.getByRole('list', { name: 'Needs attention' });
  await admin.getButton('Show 4 more').click();

  for (const name of ['Unlock', 'Review selfie', 'Settle', 'End duty']) {
    await alertList.getByRole('button', { name }).click();
    await admin.submitDialog({ Reason: 'Spoke to the driver' });
  }
  for (const alertText of ['min late', 'needs another driver']) {
    const alert = alertList.getByRole('listitem').filter({ hasText: alertText });
    await alert.getByRole('button', { name: 'Reassign' }).click();
    await admin.getField('New driver').selectOption({ index: 1 });
    await admin.submitDialog({ Reason: 'Driver not available' });
  }
  await admin.getButton('Change time').click();
  await admin.submitDialog({ Time: '18:00' });
  await admin.getButton('Update').click();
  await admin.submitDialog({ 'Expiry date': '2099-01-01' });

  await expect(alertList).toBeHidden();
});

test('a name that looks like HTML stays text on the map', async ({ admin, office }) => {
  const { session } = await office.createOnDutyDriver({}, { fullName: '<b>Sam</b> Dias' });
  await office.createLocationPoint({ sessionId: session.id });

  await admin.signIn();

  await expect(admin.getField('Map')).toContainText('<b>Sam</b>');
});

test('a dispatcher who is disabled returns to Sign in', async ({ admin, office }) => {
  await admin.signIn();

  await office.runSql('update dispatchers set active = false');

  await expect(admin.getButton('Sign in')).toBeVisible();
});
