import type { Page } from '@playwright/test';
import axe from 'axe-core';

import { applyDisplay } from './displays';
import type { PreviewApp } from './PreviewApp';
import { expect, test } from './test';

const LAYOUT_DURATION_MS = 250;

async function waitForLayout(page: Page) {
  await page.waitForTimeout(LAYOUT_DURATION_MS);
  // A sheet measures itself off screen before it opens, and again after a resize.
  for (const dialog of await page.getByRole('dialog').all()) {
    await expect(dialog).toBeInViewport({ ratio: 0.99 });
  }
}

async function findSeriousViolations(page: Page) {
  if (await page.evaluate(() => !('axe' in window))) await page.evaluate(axe.source);
  const { violations }: axe.AxeResults = await page.evaluate(
    `axe.run({ resultTypes: ['violations'] })`,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Declares a screen state. It is checked with axe, and saved as a PNG for each display. */
export function defineState(name: string, reachState: (app: PreviewApp) => Promise<void>) {
  test(name, async ({ app, displays }) => {
    const { page } = app;
    await reachState(app);
    await page.mouse.move(0, 0);

    if (displays.length === 0) {
      await waitForLayout(page);
      expect(await findSeriousViolations(page)).toEqual([]);
    }
    for (const display of displays) {
      await applyDisplay(app, display);
      await waitForLayout(page);
      await app.restoreScrollTarget();
      await page.screenshot({
        path: `screenshots/${display.name}/${name}.png`,
        animations: 'disabled',
      });
    }
  });
}
