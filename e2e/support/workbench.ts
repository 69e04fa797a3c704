import { seedDatabase } from '@amberlane/dev/server/seed/seedDatabase';
import type { Page } from '@playwright/test';
import type { Office } from './office';
import { loadPreview } from './phone';

/** Opens the desktop preview page on the development seed. Resolves to the app's frame. */
export async function openWorkbench(page: Page, office: Office) {
  await seedDatabase(office, new Date());
  await page.setViewportSize({ width: 1440, height: 900 });
  await loadPreview(page, office);
  return page.getByTitle('Amberlane app').contentFrame();
}
