import { MINIMAL_DIRECTORY } from '../../dev/samples/directory';
import type { Scenario } from '../../dev/scenario';
import { defineState } from '../support/defineState';
import type { PreviewApp } from '../support/PreviewApp';

const OUTDATED_TEXT = /desactualizado|out of date/;

async function openSettings(app: PreviewApp, scenario: Scenario, expectedTextKey: string) {
  await app.launchApp(scenario);
  await app.pressControl(app.t('features.settings'));
  await app.scrollToText(app.t(expectedTextKey));
}

async function openHelplines(app: PreviewApp, scenario?: Scenario) {
  await app.launchApp(scenario);
  await app.pressControl(app.t('features.helplines'));
  await app.getControl(app.t('actions.goBack')).waitFor();
}

defineState('directory-home-outdated', async (app) => {
  await app.launchApp({ device: { isConnected: false } });
  await app.scrollToText(OUTDATED_TEXT);
});

defineState('directory-home-outdated-discreet', async (app) => {
  await app.launchApp({ settings: { discreetMode: true }, device: { isConnected: false } });
  await app.scrollToText(OUTDATED_TEXT);
});

defineState('directory-home-retrying', async (app) => {
  await app.launchApp({ device: { directoryFault: 'fails' } });
  await app.scrollToText(OUTDATED_TEXT);
  await app.setDeviceState({ directoryFault: 'hangs' });
  await app.pressControl(app.t('directory:refresh.action'));
});

defineState('directory-home-toast', async (app) => {
  await app.launchApp({ device: { directoryFault: 'fails' } });
  await app.pressControl(app.t('directory:refresh.action'));
  await app.scrollToText(app.t('call.longPressHint'));
});

defineState('directory-settings-refreshing', async (app) => {
  await openSettings(app, { device: { directoryFault: 'hangs' } }, 'directory:refresh.refreshing');
});

defineState('directory-settings-current', async (app) => {
  await openSettings(app, {}, 'directory:refresh.current');
});

defineState('directory-settings-failed', async (app) => {
  await openSettings(app, { device: { isConnected: false } }, 'directory:refresh.failed');
});

defineState('helplines-list', (app) => openHelplines(app));

defineState('helplines-list-end', async (app) => {
  await openHelplines(app);
  await app.scrollToText(/^(Línea|Line) 155$/);
});

defineState('helplines-sources', async (app) => {
  await openHelplines(app);
  await app.getText(/^(Línea|Line) 155$/).waitFor();
  await app.scrollToText(app.t('directory:helplines.sources'));
});

defineState('helplines-empty', async (app) => {
  await openHelplines(app, { device: { bundledDirectory: MINIMAL_DIRECTORY } });
});
