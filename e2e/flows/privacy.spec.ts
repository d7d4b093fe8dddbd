import type { ConsoleMessage, Request } from '@playwright/test';

import { API_URL, PREVIEW_URL } from '../support/addresses';
import { applyDisplay } from '../support/displays';
import { submitAddress } from '../support/findHelp';
import type { PreviewApp } from '../support/PreviewApp';
import { completeQuestionnaire } from '../support/questionnaire';
import { expect, test } from '../support/test';

const MARKERS = { name: 'MarkerName', phone: '3000000077', template: 'MarkerTemplate' };
const ANSWERED_QUESTION_ID = 'private_strangulation';

async function runEveryFlow(app: PreviewApp) {
  await app.launchApp(
    { settings: { pinOfferShown: true }, device: { locationPermission: 'granted' } },
    { usesServer: true },
  );
  await app.pressControl('Red de apoyo');
  await app.pressControl(app.t('contacts:add'));
  await app.typeText(app.t('contacts:form.name'), MARKERS.name);
  await app.typeText(app.t('contacts:form.phone'), MARKERS.phone);
  await app.pressControl('Guardar');
  await app.pressControl(app.t('alert:template.title'));
  await app.typeText(app.t('alert:template.label'), MARKERS.template);
  await app.pressControl('Guardar');
  await app.getText(app.t('alert:template.saved')).waitFor();

  await app.restartApp();
  await app.pressControl('Alertar a mi red');
  await app.pressControl('Enviar alerta');
  await app.getText('Mensaje preparado').waitFor();

  await app.restartApp();
  await completeQuestionnaire(app, 'private', ANSWERED_QUESTION_ID);
  await app.pressControl('Guardar');

  await app.restartApp();
  await app.pressControl('Buscar ayuda');
  await app.pressControl(app.t('findHelp:origin.change'));
  await submitAddress(app, 'Kennedy');
  await app.getText(/Cerca de .*Kennedy/).waitFor();
}

test('no record reaches a request, a log or raw storage, and no other host is called', async ({
  app,
}) => {
  const requests: Request[] = [];
  const logLines: string[] = [];
  const recordRequest = (request: Request) => requests.push(request);
  const recordLogLine = (message: ConsoleMessage) => logLines.push(message.text());
  app.page.on('request', recordRequest).on('console', recordLogLine);

  await runEveryFlow(app);

  app.page.off('request', recordRequest).off('console', recordLogLine);
  const { storedValues, composedMessages } = await app.getDeviceState();
  const sentData = requests.map((request) => [
    request.url(),
    request.headers(),
    request.postData(),
  ]);
  const observableText = JSON.stringify([sentData, logLines, storedValues]);
  const origins = new Set(requests.map((request) => new URL(request.url()).origin));
  origins.delete(PREVIEW_URL);

  expect(composedMessages[0]?.message).toContain(MARKERS.template);
  for (const marker of [...Object.values(MARKERS), ANSWERED_QUESTION_ID]) {
    expect(observableText).not.toContain(marker);
  }
  expect([...origins]).toEqual([API_URL]);
});

test('Quick Exit takes one tap when scrolled down, on a small phone with 200% text', async ({
  app,
}) => {
  await app.launchApp();
  await app.pressControl('Líneas de ayuda');
  await applyDisplay(app, { name: 'small', width: 320, height: 568, fontScale: 2 });
  await app.scrollToText('Línea 155');

  await expect(app.getControl('Salir')).toBeInViewport({ ratio: 1 });
  await app.pressControl('Salir');

  await expect(app.page.getByTestId('phone')).toHaveText('');
});
