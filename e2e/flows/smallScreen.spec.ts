import type { Locator } from '@playwright/test';

import { SAMPLE_CONTACTS } from '../../dev/samples/contacts';
import { MINIMAL_DIRECTORY } from '../../dev/samples/directory';
import { openFindHelp, searchInstitutions } from '../support/findHelp';
import { expect, test } from '../support/test';

/** True when a tap on the centre of `control` reaches it without scrolling. */
function isTappable(control: Locator) {
  return control.evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
  });
}

test.beforeEach(({ app }) => app.page.setViewportSize({ width: 320, height: 568 }));

test("a selected pin's card does not cover the pin", async ({ app }) => {
  await openFindHelp(app, { bundledDirectory: MINIMAL_DIRECTORY });
  await app.pressControl('Mapa', 'radio');
  const pin = app.page.getByTestId('institution-map').getByLabel('Comisaría de ejemplo');

  await pin.click();

  await expect(app.getText('Comisaría de ejemplo')).toBeInViewport();
  await expect.poll(() => isTappable(pin)).toBe(true);
});

test('the last filter chip is whole once selected', async ({ app }) => {
  await openFindHelp(app);

  await app.pressControl('Policía', 'checkbox');

  await expect(app.getControl('Policía', 'checkbox')).toBeInViewport({ ratio: 1 });
});

test('the alert offers the location permission without scrolling', async ({ app }) => {
  await app.launchApp({ contacts: SAMPLE_CONTACTS });

  await app.pressControl('Alertar a mi red');

  await expect.poll(() => isTappable(app.getControl('Permitir ubicación'))).toBe(true);
});

test('a search without results offers its action without scrolling', async ({ app }) => {
  await openFindHelp(app);

  await searchInstitutions(app, 'zzz');

  await expect.poll(() => isTappable(app.getControl('Ver todos los lugares'))).toBe(true);
});

test('the call sheet stays usable when the window is resized', async ({ app }) => {
  await app.launchApp();
  await app.pressControl('Llamar al 123');

  await app.page.setViewportSize({ width: 390, height: 844 });

  await expect(app.page.getByRole('dialog')).toHaveCSS('width', '390px');
  await expect.poll(() => isTappable(app.getControl('Llamar'))).toBe(true);
});
