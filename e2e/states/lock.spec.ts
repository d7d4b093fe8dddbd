import { createCompleteDraft } from '../../dev/samples/assessments';
import { SAMPLE_CONTACTS } from '../../dev/samples/contacts';
import { OTHER_TEST_PIN, TEST_PIN } from '../../dev/samples/testPins';
import type { Settings } from '../../src/domain/settings';
import { defineState } from '../support/defineState';
import { enterPin, pressDigits } from '../support/enterPin';
import type { PreviewApp } from '../support/PreviewApp';

async function launchLockedApp(app: PreviewApp, settings: Partial<Settings> = {}) {
  await app.launchApp({ pin: TEST_PIN, contacts: SAMPLE_CONTACTS, settings });
  await app.getText(app.t('lock:title')).waitFor();
}

defineState('lock-entry', async (app) => {
  await launchLockedApp(app);
  await pressDigits(app, '25');
});

defineState('lock-wrong-pin', async (app) => {
  await launchLockedApp(app);
  await enterPin(app, OTHER_TEST_PIN);
});

defineState('lock-countdown', async (app) => {
  await launchLockedApp(app, { failedAttempts: 4 });
  await enterPin(app, OTHER_TEST_PIN);
});

defineState('lock-forgotten-pin', async (app) => {
  await launchLockedApp(app);
  await app.pressControl(app.t('lock:forgotten.action'));
});

defineState('lock-discreet', (app) =>
  launchLockedApp(app, { discreetMode: true, alertOnLockScreen: true }),
);

defineState('lock-with-alert', (app) => launchLockedApp(app, { alertOnLockScreen: true }));

defineState('lock-with-alert-long-number', (app) =>
  launchLockedApp(app, { alertOnLockScreen: true, emergencyNumber: '3000000001' }),
);

defineState('lock-pin-offer', async (app) => {
  await app.launchApp({ assessmentDraft: createCompleteDraft('private') });
  await app.pressControl(app.t('home:standard.tabs.AssessmentList'), 'tab');
  await app.pressControl(app.t('assessment:draft.resume'));
  await app.pressControl(app.t('assessment:question.finish'));
  await app.pressControl(app.t('actions.save'));
  await app.getText(app.t('lock:offer.title')).waitFor();
});
