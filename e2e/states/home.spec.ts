import { SAMPLE_CONTACTS } from '../../dev/samples/contacts';
import { defineState } from '../support/defineState';

defineState('home-without-contacts', async (app) => {
  await app.launchApp();
  await app.getText(app.t('home:standard.alertEmpty')).waitFor();
});

defineState('home-with-contacts', async (app) => {
  await app.launchApp({ contacts: SAMPLE_CONTACTS });
  await app.getText(app.t('home:contactCount', { count: 3 })).waitFor();
});

defineState('home-discreet', async (app) => {
  await app.launchApp({ settings: { discreetMode: true } });
  await app.getText(app.t('discreetAppName')).waitFor();
});

defineState('home-custom-number', (app) =>
  app.launchApp({ settings: { emergencyNumber: '018000112137' } }),
);

defineState('call-confirm', async (app) => {
  await app.launchApp();
  await app.pressControl(app.t('call.buttonLabel', { phone: '123' }));
});

defineState('call-confirm-custom-number', async (app) => {
  await app.launchApp({ settings: { emergencyNumber: '018000112137' } });
  await app.pressControl(app.t('call.buttonLabel', { phone: '01 8000 112 137' }));
});

defineState('call-unavailable', async (app) => {
  await app.launchApp({ device: { canOpenUrls: false } });
  await app.longPressButton(app.t('call.buttonLabel', { phone: '123' }));
  await app.getText(app.t('call.manualTitle')).waitFor();
});

defineState('exit-blank-screen', async (app) => {
  await app.launchApp();
  await app.pressControl(app.t('quickExit.label'));
});

defineState('exit-app-switcher', async (app) => {
  await app.launchApp();
  await app.setDeviceState({ lifecycleState: 'inactive' });
});
