import type { DeviceState } from '../../dev/fakes/fakeDevice';
import { OTHER_TEST_PIN, TEST_PIN } from '../../dev/samples/testPins';
import { defineState } from '../support/defineState';
import { enterPin, pressDigits } from '../support/enterPin';
import type { PreviewApp } from '../support/PreviewApp';

async function openQuickExitStep(app: PreviewApp, device: Partial<DeviceState> = {}) {
  await app.launchApp({ isFreshInstall: true, device });
  await app.pressControl(app.t('actions.continue'));
}

async function openPinStep(app: PreviewApp) {
  await openQuickExitStep(app);
  await app.pressControl(app.t('actions.continue'));
}

async function openPinEntry(app: PreviewApp) {
  await openPinStep(app);
  await app.pressControl(app.t('lock:offer.accept'));
}

async function openPinConfirmation(app: PreviewApp) {
  await openPinEntry(app);
  await enterPin(app, TEST_PIN);
}

async function openAppearanceStep(app: PreviewApp) {
  await openPinStep(app);
  await app.pressControl(app.t('actions.notNow'));
}

defineState('onboarding-privacy', async (app) => {
  await app.launchApp({ isFreshInstall: true });
  await app.getText(app.t('onboarding:privacy.title')).waitFor();
});

defineState('onboarding-quick-exit', (app) => openQuickExitStep(app));

defineState('onboarding-quick-exit-ios', async (app) => {
  await openQuickExitStep(app, { operatingSystem: 'ios' });
  await app.scrollToText(app.t('onboarding:quickExit.resume.title'));
});

defineState('onboarding-pin-offer', openPinStep);

defineState('onboarding-pin-enter', openPinEntry);

defineState('onboarding-pin-confirm', async (app) => {
  await openPinConfirmation(app);
  await pressDigits(app, TEST_PIN);
});

defineState('onboarding-pin-mismatch', async (app) => {
  await openPinConfirmation(app);
  await enterPin(app, OTHER_TEST_PIN);
});

defineState('onboarding-pin-save-failed', async (app) => {
  await openPinConfirmation(app);
  await app.setDeviceState({ storageFault: 'writeFails' });
  await enterPin(app, TEST_PIN);
});

defineState('onboarding-pin-saved', async (app) => {
  await openPinConfirmation(app);
  await enterPin(app, TEST_PIN);
});

defineState('onboarding-appearance', openAppearanceStep);

defineState('onboarding-appearance-discreet', async (app) => {
  await openAppearanceStep(app);
  await app.pressControl(app.t('onboarding:appearance.discreet'), 'radio');
});

defineState('onboarding-save-failed', async (app) => {
  await app.launchApp({ isFreshInstall: true, device: { storageFault: 'writeFails' } });
  await app.pressControl(app.t('onboarding:skip'));
});
