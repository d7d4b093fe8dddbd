import {
  SAMPLE_ALERT_EVENTS,
  SAMPLE_CONTACTS,
  SAMPLE_FULL_CONTACT_LIST,
} from '../../dev/samples/contacts';
import { TEST_PIN } from '../../dev/samples/testPins';
import type { Scenario } from '../../dev/scenario';
import { defineState } from '../support/defineState';
import type { PreviewApp } from '../support/PreviewApp';

function launchWithContacts(app: PreviewApp, scenario: Scenario) {
  return app.launchApp({
    contacts: SAMPLE_CONTACTS,
    ...scenario,
    device: { locationPermission: 'granted', ...scenario.device },
  });
}

async function openAlert(app: PreviewApp, scenario: Scenario = {}) {
  await launchWithContacts(app, scenario);
  await app.pressControl(app.t('home:standard.alertTitle'));
}

async function sendAlert(app: PreviewApp, scenario: Scenario) {
  await openAlert(app, scenario);
  await app.pressControl(app.t('alert:send'));
}

async function openHistory(app: PreviewApp, scenario: Scenario) {
  await launchWithContacts(app, scenario);
  await app.pressControl(app.t('home:standard.contacts.title'));
  await app.pressControl(app.t('alert:history.title'));
}

defineState('alert-no-contacts', (app) => openAlert(app, { contacts: [] }));

defineState('alert-ten-contacts', (app) =>
  openAlert(app, { contacts: SAMPLE_FULL_CONTACT_LIST, alertEvents: SAMPLE_ALERT_EVENTS }),
);

defineState('alert-locating', (app) => openAlert(app, { device: { currentFix: 'hangs' } }));

defineState('alert-waiting', (app) => sendAlert(app, { device: { currentFix: 'hangs' } }));

defineState('alert-location-fresh', (app) => openAlert(app));

defineState('alert-location-approximate', (app) => openAlert(app, { device: { accuracyM: 2000 } }));

defineState('alert-location-last-known', (app) =>
  openAlert(app, { device: { currentFix: 'rejects', lastKnownFixAgeMs: 390_000 } }),
);

defineState('alert-location-not-found', (app) =>
  openAlert(app, { device: { currentFix: 'rejects' } }),
);

defineState('alert-location-denied', (app) =>
  openAlert(app, { device: { locationPermission: 'denied' } }),
);

defineState('alert-location-services-off', (app) =>
  openAlert(app, { device: { hasLocationServices: false } }),
);

for (const [status, smsOutcome] of [
  ['composed', 'unknown'],
  ['sent', 'sent'],
  ['cancelled', 'cancelled'],
  ['failed', 'missing'],
] as const) {
  defineState(`alert-outcome-${status}`, async (app) => {
    await sendAlert(app, { device: { smsOutcome } });
    await app.getText(app.t(`alert:status.${status}`)).waitFor();
  });
}

defineState('alert-outcome-per-contact', async (app) => {
  await sendAlert(app, { contacts: SAMPLE_FULL_CONTACT_LIST });
  await app.pressControl(app.t('alert:outcome.textContact', { name: 'Paola' }));
  await app.scrollToText('Abuela Inés');
});

defineState('alert-outcome-not-stored', async (app) => {
  await sendAlert(app, { device: { storageFault: 'writeFails' } });
  await app.scrollToText(app.t('alert:outcome.notStored'));
});

defineState('alert-history', (app) => openHistory(app, { alertEvents: SAMPLE_ALERT_EVENTS }));

defineState('alert-history-empty', (app) => openHistory(app, {}));

defineState('alert-history-clear-confirmation', async (app) => {
  await openHistory(app, { alertEvents: SAMPLE_ALERT_EVENTS });
  await app.pressControl(app.t('alert:history.clear'));
});

async function openLockScreenAlert(app: PreviewApp, discreetMode: boolean) {
  await launchWithContacts(app, {
    pin: TEST_PIN,
    settings: { alertOnLockScreen: true, discreetMode },
  });
  await app.pressControl(app.t(discreetMode ? 'lock:discreetAlert' : 'lock:alert'));
}

defineState('alert-lock-screen', (app) => openLockScreenAlert(app, false));

defineState('alert-lock-screen-discreet', (app) => openLockScreenAlert(app, true));

defineState('alert-lock-screen-discreet-outcome', async (app) => {
  await openLockScreenAlert(app, true);
  await app.pressControl(app.t('alert:discreetSend'));
  await app.getText(app.t('alert:status.composed')).waitFor();
});
