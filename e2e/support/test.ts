import { test as base, expect, type Page } from '@playwright/test';

import type { Language } from '../../src/domain/language';
import type { Display } from './displays';
import { PREVIEW_URL } from './addresses';
import { PreviewApp } from './PreviewApp';

export type ProjectOptions = {
  language: Language;
  /** Where each state is captured. Without any, it gets the accessibility check. */
  displays: Display[];
};

export const test = base.extend<ProjectOptions & { app: PreviewApp }, { previewPage: Page }>({
  language: ['es', { option: true }],
  displays: [[], { option: true }],

  // Loading the bundle takes seconds, so a worker loads it once and relaunches the app in it.
  previewPage: [
    async ({ browser }, provideFixture) => {
      const context = await browser.newContext({ reducedMotion: 'reduce' });
      context.setDefaultTimeout(30_000);
      const page = await context.newPage();
      await page.clock.install();
      await page.goto(PREVIEW_URL, { timeout: 0 });
      await provideFixture(page);
      await context.close();
    },
    { scope: 'worker', timeout: 300_000 },
  ],

  async app({ previewPage, language }, provideFixture) {
    const pageErrors: Error[] = [];
    const recordError = (error: Error) => pageErrors.push(error);
    previewPage.on('pageerror', recordError);
    await previewPage.setViewportSize({ width: 390, height: 844 });
    await previewPage.emulateMedia({ colorScheme: 'light' });
    await provideFixture(new PreviewApp(previewPage, language));
    previewPage.off('pageerror', recordError);
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
