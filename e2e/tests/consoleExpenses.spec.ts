import { expect, test } from '../support/consoleFixtures';

test.beforeEach(async ({ admin, office }) => {
  const { id: driverId } = await office.createDriver();
  await office.createExpense({ driverId, amount: '120.50' });
  await office.createExpense({ driverId, amount: '15.00' });
  await admin.signIn('/bills');
  await admin.getButton('Approve').waitFor();
});

test('an edit does not replace the figures under review until the dispatcher asks', async ({
  admin,
  office,
  page,
}) => {
  const amountHeading = page.getByRole('heading', { name: 'AED' });

  await office.runSql('update expenses set amount = 920.50, edited_at = now() where amount = 120.50');

  await expect(admin.getButton('Approve')).toBeHidden();
  await expect(amountHeading).toHaveText('AED 120.50');
  await admin.getButton('Show new figures').click();
  await expect(amountHeading).toHaveText('AED 920.50');
});

test('the second click of a double click does not approve the next bill', async ({ admin, office, page }) => {
  await admin.getButton('Approve').click();
  await page.getByRole('heading', { name: 'AED 15.00' }).waitFor();

  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });
  await admin.getButton('Reject').click();
  await admin.submitDialog({ Reason: 'Blurry' });

  expect(await office.runSql('select status from expenses order by amount desc')).toEqual([
    { status: 'approved' },
    { status: 'rejected' },
  ]);
});
