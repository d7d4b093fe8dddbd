import { useLayoutEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { MAX_CHROME_FONT_SCALE } from '../../src/theme';
import type { FakeDevice } from '../fakes/fakeDevice';

const SCALED_TEXT_RULE = `[data-scaled] {
  font-size: var(--font-size) !important;
  line-height: var(--line-height) !important;
}`;

function findElements(selector: string): HTMLElement[] {
  return Array.from(document.querySelectorAll(selector));
}

function scaleLength(length: string, factor: number): string {
  return length.endsWith('px') ? `${parseFloat(length) * factor}px` : length;
}

function resetText(): void {
  for (const element of findElements('[data-scaled]')) {
    element.removeAttribute('data-scaled');
  }
}

function scaleText(fontScale: number): void {
  resetText();
  // Everything is measured first, because nested text inherits its size. Icons do not scale.
  const measurements = findElements('[data-testid=phone] *')
    .map((element) => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontFamily, fontSize, lineHeight };
    })
    .filter(({ fontFamily }) => fontFamily.includes('Figtree'));

  for (const { element, fontSize, lineHeight } of measurements) {
    // react-native-web drops `maxFontSizeMultiplier`, so `testID="chrome"` marks the capped text.
    const isCapped = element.closest('[data-testid=chrome]') !== null;
    const factor = isCapped ? Math.min(fontScale, MAX_CHROME_FONT_SCALE) : fontScale;
    element.style.setProperty('--font-size', scaleLength(fontSize, factor));
    element.style.setProperty('--line-height', scaleLength(lineHeight, factor));
    element.setAttribute('data-scaled', '');
  }
}

/** Draws the app's text at the fake phone's `fontScale`, as a phone's system does. */
export function TextScaler({ device }: { device: FakeDevice }): ReactNode {
  const fontScale = useStore(device, (state) => state.fontScale);
  useLayoutEffect(() => {
    if (fontScale === 1) return;
    const observer = new MutationObserver(() => scaleText(fontScale));
    observer.observe(document.body, { subtree: true, childList: true, attributeFilter: ['class'] });
    scaleText(fontScale);
    return () => {
      observer.disconnect();
      resetText();
    };
  }, [fontScale]);
  return <style>{SCALED_TEXT_RULE}</style>;
}
