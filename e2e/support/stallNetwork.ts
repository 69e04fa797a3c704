import { expect } from '@playwright/test';
import type { Phone } from './phone';

/** Waits until `expectedText` is in the stored read cache, then leaves every API request unanswered. */
export async function stallNetwork({ page }: Phone, expectedText: string) {
  const readCache = () =>
    Object.entries(sessionStorage).find(([key]) => key.endsWith('/query-cache'))?.[1] ?? '';
  await expect.poll(() => page.evaluate(readCache)).toContain(expectedText);
  await page.route(/\/(duty|trips|profile|stats|expenses|location|clips)\b/, () => {});
  await page.routeWebSocket(/socket\.io/, () => {});
}
