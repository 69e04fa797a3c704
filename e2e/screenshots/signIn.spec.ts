import { test } from '../support/fixtures';

test('Sign-in and its errors', async ({ phone, page, office }) => {
  const { login } = await office.createOffDutyDriver({ staffId: 'DRV-014', active: false });
  const passwordField = page.getByLabel('Password', { exact: true });
  await passwordField.waitFor();
  await phone.captureScreen('sign-in');

  await phone.getButton('Sign in').click();
  await phone.getText('Enter your password').waitFor();
  await phone.captureScreen('sign-in-empty-fields');

  await page.getByLabel('Phone number or staff ID').fill(login.identifier);
  await passwordField.fill('incorrect');
  await phone.getButton('Sign in').click();
  await phone.getText('Invalid credentials').waitFor();
  await phone.captureScreen('sign-in-invalid');

  await passwordField.fill(login.password);
  await phone.getButton('Sign in').click();
  await phone.getButton('Call office').waitFor();
  await phone.captureScreen('sign-in-inactive');
});

test('Sign-in after the token is revoked', async ({ phone, office, offDutyDriver }) => {
  await office.updateDriver(offDutyDriver.driver.id, { active: false });

  await phone.getText('You were signed out').waitFor();
  await phone.captureScreen('sign-in-revoked');
});
