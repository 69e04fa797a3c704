import path from 'node:path';
import { expect, test } from '../support/fixtures';
import { expectAccessible } from '../support/accessibility';
import { SCREENSHOT_DIRECTORY } from '../support/settings';
import { openWorkbench } from '../support/workbench';

test('preview page', async ({ page, office }) => {
  const app = await openWorkbench(page, office);

  await page.getByRole('button', { name: 'Rashid Malik' }).click();

  await expect(app.getByText('Dubai Marina')).toBeVisible();
  await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, 'preview.png'), animations: 'disabled' });
  await expectAccessible(page);
});
