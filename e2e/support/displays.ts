import { expect } from '@playwright/test';

import type { PreviewApp } from './PreviewApp';

export type Display = {
  name: string;
  width: number;
  height: number;
  colorScheme?: 'dark';
  fontScale?: number;
};

export const SPANISH_DISPLAYS: Display[] = [
  { name: '390-es', width: 390, height: 844 },
  { name: '390-dark', width: 390, height: 844, colorScheme: 'dark' },
  { name: '320-es', width: 320, height: 568 },
  { name: '390-large-text', width: 390, height: 844, fontScale: 2 },
];

export const ENGLISH_DISPLAYS: Display[] = [{ name: '430-en', width: 430, height: 932 }];

export async function applyDisplay(app: PreviewApp, display: Display) {
  const { width, height, colorScheme = 'light', fontScale = 1 } = display;
  await app.page.setViewportSize({ width, height });
  await app.page.emulateMedia({ colorScheme });
  await app.setDeviceState({ fontScale });
  await expect(app.page.getByTestId('safe-area-frame')).toHaveCSS('height', `${height}px`);
}
