import { OTHER_TEST_PIN, TEST_PIN } from '../../dev/samples/testPins';
import type { Scenario } from '../../dev/scenario';
import { defineState } from '../support/defineState';
import { enterPin, pressDigits } from '../support/enterPin';
import type { PreviewApp } from '../support/PreviewApp';

async function openSettings(app: PreviewApp, scenario: Scenario = {}) {
  await app.launchApp(scenario);
  if (scenario.pin) await enterPin(app, scenario.pin);
  await app.pressControl(app.t('features.settings'));
}

async function openRow(app: PreviewApp, titleKey: string, scenario: Scenario = {}) {
  await openSettings(app, scenario);
  await app.pressControl(app.t(titleKey));
}

defineState('settings-main', (app) => openSettings(app));

defineState('settings-main-end', async (app) => {
  await openSettings(app);
  await app.scrollToText(app.t('deleteAll.action'));
});

defineState('settings-with-pin', (app) =>
  openSettings(app, { pin: TEST_PIN, settings: { alertOnLockScreen: true, discreetMode: true } }),
);

defineState('settings-lock-alert-confirmation', async (app) => {
  await openSettings(app, { pin: TEST_PIN });
  await app.pressControl(app.t('settings:lockScreenAlert.title'), 'switch');
});

defineState('settings-pin-create', (app) => openRow(app, 'settings:pin.create'));

defineState('settings-pin-change-current', (app) =>
  openRow(app, 'settings:pin.change', { pin: TEST_PIN }),
);

defineState('settings-pin-change-new', async (app) => {
  await openRow(app, 'settings:pin.change', { pin: TEST_PIN });
  await enterPin(app, TEST_PIN);
  await pressDigits(app, OTHER_TEST_PIN);
});

defineState('settings-pin-remove', (app) => openRow(app, 'settings:pin.remove', { pin: TEST_PIN }));

defineState('settings-number', (app) => openRow(app, 'settings:emergencyNumber.title'));

defineState('settings-number-custom', (app) =>
  openRow(app, 'settings:emergencyNumber.title', { settings: { emergencyNumber: '3000000001' } }),
);

defineState('settings-number-invalid', async (app) => {
  await openRow(app, 'settings:emergencyNumber.title');
  await app.typeText(app.t('settings:emergencyNumber.label'), '12');
  await app.pressControl(app.t('actions.save'));
});

defineState('settings-number-unsaved', async (app) => {
  await openRow(app, 'settings:emergencyNumber.title');
  await app.typeText(app.t('settings:emergencyNumber.label'), '155');
  await app.pressControl(app.t('actions.goBack'));
});

defineState('settings-language', (app) => openRow(app, 'settings:language.title'));

defineState('settings-privacy', (app) => openRow(app, 'privacy:title'));

defineState('settings-privacy-traces', async (app) => {
  await openRow(app, 'privacy:title');
  await app.scrollToText(app.t('privacy:sections.traces'));
});

defineState('settings-privacy-end', async (app) => {
  await openRow(app, 'privacy:title');
  await app.scrollToText(app.t('privacy:monitoring.title'));
});

defineState('settings-about', (app) => openRow(app, 'settings:about.title'));

defineState('settings-about-end', async (app) => {
  await openRow(app, 'settings:about.title');
  await app.scrollToText(app.t('settings:about.note'));
});

defineState('settings-delete-confirmation', (app) => openRow(app, 'deleteAll.action'));
