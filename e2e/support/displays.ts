import type { Page } from '@playwright/test';

import { MAX_CHROME_FONT_SCALE } from '../../src/theme/metrics';

export type Display = {
  name: string;
  width: number;
  height: number;
  colorScheme?: 'dark';
  fontScale?: number;
};

// Scaled text stays scaled until the next launch, so that display comes last.
export const SPANISH_DISPLAYS: Display[] = [
  { name: '390-es', width: 390, height: 844 },
  { name: '390-dark', width: 390, height: 844, colorScheme: 'dark' },
  { name: '320-es', width: 320, height: 568 },
  { name: '390-large-text', width: 390, height: 844, fontScale: 2 },
];

export const ENGLISH_DISPLAYS: Display[] = [{ name: '430-en', width: 430, height: 932 }];

/** Imitates the system's font size setting, which a browser does not have. */
function scaleText([fontScale, chromeFontScale]: readonly [number, number]) {
  const elements = [...document.querySelectorAll<HTMLElement>('#root *')];
  const measurements = elements.map((element) => {
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontFamily, fontSize, lineHeight };
  });
  for (const { element, fontFamily, fontSize, lineHeight } of measurements) {
    if (!fontFamily.includes('Figtree')) continue;
    const factor = element.closest('[data-testid=chrome]') ? chromeFontScale : fontScale;
    element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
  }
}

export async function applyDisplay(page: Page, { width, height, colorScheme, fontScale }: Display) {
  await page.setViewportSize({ width, height });
  await page.emulateMedia({ colorScheme: colorScheme ?? 'light' });
  if (fontScale === undefined) return;
  await page.waitForTimeout(200);
  await page.evaluate(scaleText, [fontScale, MAX_CHROME_FONT_SCALE] as const);
}
