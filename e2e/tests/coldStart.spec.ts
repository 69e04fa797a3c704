import { expect, test } from '../support/fixtures';
import { stallNetwork } from '../support/stallNetwork';

test('Home renders from the cache before any request completes', async ({ office, phone, onDutyDriver }) => {
  await office.createTrip({ driverId: onDutyDriver.driver.id, dropArea: 'The Springs' });
  await stallNetwork(phone, 'The Springs');

  await phone.page.reload();

  await expect(phone.getText('The Springs')).toBeVisible();
  await expect(phone.getButton('End duty')).toBeVisible();
});
