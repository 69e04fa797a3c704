import path from 'node:path';
import type { Page } from '@playwright/test';
import { expectAccessible } from './accessibility';
import { SCREENSHOT_DIRECTORY } from './settings';

async function waitUntilPainted(page: Page) {
  await page.evaluate(async () => {
    await document.fonts.ready;
    await Promise.allSettled(
      [...document.images].filter((image) => image.checkVisibility()).map((image) => image.decode()),
    );
    // The next frame delivers the color scheme change, and the page is idle once React has rendered it.
    await new Promise(requestAnimationFrame);
    await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 1000 }));
    await new Promise(requestAnimationFrame);
  });
}

/** Writes `<name>-dark.png` and `<name>-light.png`, and checks both color schemes with axe. */
export async function captureScreen(page: Page, name: string) {
  for (const colorScheme of ['dark', 'light'] as const) {
    const screenName = `${name}-${colorScheme}`;
    await page.emulateMedia({ colorScheme });
    await waitUntilPainted(page);
    await page.screenshot({
      path: path.join(SCREENSHOT_DIRECTORY, `${screenName}.png`),
      animations: 'disabled',
    });
    await expectAccessible(page, screenName);
  }
}
