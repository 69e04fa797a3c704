import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Fails the test, without stopping it, for each serious or critical axe finding. */
export async function expectAccessible(page: Page, screenName = 'the page') {
  // Legacy mode skips the extra page that axe needs only for cross-origin frames.
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));

  expect.soft(findings, `axe findings on ${screenName}`).toEqual([]);
}
