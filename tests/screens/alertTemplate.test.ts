import { screen } from '@testing-library/react-native';

import { SAMPLE_CONTACTS } from '../../dev/samples/contacts';
import type { Scenario } from '../../dev/scenario';
import { pressControl, renderApp, typeText } from '../support/renderApp';

async function openTemplateEditor(scenario?: Scenario) {
  const app = await renderApp({ contacts: SAMPLE_CONTACTS, ...scenario });
  await pressControl('Support Network');
  await pressControl('Alert message');
  return app;
}

test('previews the typed text with the time and a link', async () => {
  await openTemplateEditor();

  await typeText('Your text', 'Come now');

  expect(screen.getByText(/^Come now\s9:41 a\.m\. I am at https/)).toBeOnTheScreen();
});

test('counts the typed characters', async () => {
  await openTemplateEditor();

  await typeText('Your text', 'Come 🙂');

  expect(screen.getByText('6 of 300')).toBeOnTheScreen();
});

test('refuses to save 301 characters', async () => {
  await openTemplateEditor();

  await typeText('Your text', 'a'.repeat(301));
  await pressControl('Save');

  expect(screen.getByText('The text can have up to 300 characters.')).toBeOnTheScreen();
});

test('the alert uses the saved template', async () => {
  const { device, restartApp } = await openTemplateEditor();
  await typeText('Your text', 'Come now');
  await pressControl('Save');

  await restartApp();
  await pressControl('Alert My Network');
  await pressControl('Send alert');

  expect(device.getState().composedMessages[0]?.message).toBe('Come now\n9:41 a.m.');
});

test('after a reset, the template follows the language', async () => {
  const { setDeviceState, restartApp } = await openTemplateEditor({
    settings: { alertTemplate: 'Come now' },
  });
  await pressControl('Use the original text');
  await pressControl('Save');

  await setDeviceState({ deviceLanguageCode: 'es' });
  await restartApp();
  await pressControl('Red de apoyo');

  expect(screen.getByText('Necesito ayuda. Llama al 123. No me llames.')).toBeOnTheScreen();
});

test('a failed save is reported and keeps the typed text', async () => {
  await openTemplateEditor({ device: { storageFault: 'writeFails' } });

  await typeText('Your text', 'Come now');
  await pressControl('Save');

  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your text')).toHaveDisplayValue('Come now');
});

test('Back asks before it discards an edited text', async () => {
  await openTemplateEditor();
  await typeText('Your text', 'Come now');

  await pressControl('Go back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
