import { MINIMAL_DIRECTORY } from '../../dev/samples/directory';
import { completeQuestionnaire } from '../support/questionnaire';
import { expect, test } from '../support/test';

test('a new user goes from first run to calling a Comisaría served by the server', async ({
  app,
}) => {
  // This bundled copy has no Comisaría, so every one on screen came from PostgreSQL.
  const bundledDirectory = { ...MINIMAL_DIRECTORY, updatedAt: '2020-01-01T00:00:00Z' };
  await app.launchApp({ isFreshInstall: true, device: { bundledDirectory } }, { usesServer: true });
  await app.pressControl('Continuar');
  await app.pressControl('Continuar');
  await app.pressControl('Ahora no');
  await app.pressControl('Empezar');

  await completeQuestionnaire(app, 'private', 'private_weapon');
  await expect(app.getText('Riesgo alto')).toBeVisible();
  await app.pressControl('Comisarías de Familia');
  await expect(app.getText('35 lugares')).toBeVisible();
  await app.pressControl('Llamar a Comisaría de Familia Antonio Nariño');

  expect((await app.getDeviceState()).openedUrls).toEqual([
    expect.stringMatching(/^tel:601\d{7}$/),
  ]);
});

test('a manual refresh of an unchanged directory gets a 304', async ({ app }) => {
  const settings = { directoryFetchedAt: '2027-01-13T00:00:00.000Z' };
  await app.launchApp({ settings }, { usesServer: true });
  await app.pressControl('Ajustes');
  const responsePromise = app.page.waitForResponse('**/directory.json');

  await app.pressControl('Actualizar directorio');

  expect((await responsePromise).status()).toBe(304);
  await expect(app.getText('Está al día')).toBeVisible();
});
