import { TEST_PIN } from '../../dev/samples/testPins';
import { enterPin } from '../support/enterPin';
import { completeQuestionnaire, startQuestionnaire } from '../support/questionnaire';
import { expect, test } from '../support/test';

test('a first run during an emergency reaches the dialler in two taps', async ({ app }) => {
  await app.launchApp({ isFreshInstall: true });

  await app.pressControl('Llamar al 123');
  await app.pressControl('Llamar');

  expect((await app.getDeviceState()).openedUrls).toEqual(['tel:123']);
});

test('the morning after an assault, offline, she finds the 72 hours and a hospital', async ({
  app,
}) => {
  await app.launchApp({ device: { isConnected: false } });

  await app.pressControl('Mis derechos');
  await app.pressControl(/Me obligaron/);
  await expect(app.getText('72 horas')).toBeVisible();
  await app.pressControl('Ver qué puedes hacer');
  await app.pressControl('A dónde ir');
  await app.pressControl('Ir a urgencias');

  await expect(app.getText('30 lugares')).toBeVisible();
});

test('a migrant without papers finds what to say at the counter', async ({ app }) => {
  await app.launchApp();

  await app.pressControl('Mis derechos');
  await app.pressControl(/Vengo de/);
  await app.pressControl('Ver qué puedes hacer');

  await expect(app.getText('Puedes decir')).toBeVisible();
});

test('an attack by a stranger leads to the Fiscalía, not to a Comisaría', async ({ app }) => {
  await app.launchApp();

  await completeQuestionnaire(app, 'public', 'public_physical_attack');

  await expect(app.getControl(app.t('helpLinks.non_family.description'))).toBeVisible();
  await expect(app.getControl('Comisarías de Familia')).toHaveCount(0);
});

test('a partner who takes the phone in a questionnaire finds only the lock', async ({ app }) => {
  await app.launchApp({ pin: TEST_PIN, device: { operatingSystem: 'ios' } });
  await enterPin(app, TEST_PIN);
  await startQuestionnaire(app, 'private');
  await app.pressControl(app.t('assessment:question.why'));

  await app.pressControl('Salir');
  await app.longPressButton('Pantalla en blanco');

  await expect(app.getText('Escribe tu PIN')).toBeVisible();
  await expect(app.page.getByText('Pregunta 1')).toHaveCount(0);
});
