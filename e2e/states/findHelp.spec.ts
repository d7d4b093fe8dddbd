import { buildInstitutionDirectory } from '../../dev/samples/institutions';
import { defineState } from '../support/defineState';
import {
  LOCATION_GRANTED,
  NIGHT_TIME,
  openFindHelp,
  searchInstitutions,
  submitAddress,
} from '../support/findHelp';
import type { PreviewApp } from '../support/PreviewApp';

function pressChip(app: PreviewApp, key: string) {
  return app.pressControl(app.t(`findHelp:${key}`), 'checkbox');
}

function openMap(app: PreviewApp) {
  return app.pressControl(app.t('findHelp:views.map'), 'radio');
}

defineState('help-by-name', (app) => openFindHelp(app, { locationPermission: 'denied' }));

defineState('help-by-distance', (app) => openFindHelp(app, LOCATION_GRANTED));

for (const group of ['information', 'health', 'protection', 'justice', 'police']) {
  defineState(`help-group-${group}`, async (app) => {
    await openFindHelp(app, LOCATION_GRANTED);
    await pressChip(app, `groups.${group}`);
  });
}

defineState('help-scrolled', async (app) => {
  await openFindHelp(app, LOCATION_GRANTED);
  await pressChip(app, 'groups.protection');
  await app.scrollToText('Comisaría de Familia Los Mártires');
});

defineState('help-open-at-night', async (app) => {
  await openFindHelp(app, LOCATION_GRANTED, NIGHT_TIME);
  await pressChip(app, 'groups.protection');
  await pressChip(app, 'opening.open');
});

defineState('help-none-open', async (app) => {
  await openFindHelp(app, LOCATION_GRANTED, NIGHT_TIME);
  await pressChip(app, 'groups.information');
  await pressChip(app, 'opening.open');
  await app.scrollToText(app.t('findHelp:emptyOpenNow.title'));
});

defineState('help-linked-scope', async (app) => {
  const bundledDirectory = buildInstitutionDirectory(['non_family']);
  await app.launchApp({ device: { ...LOCATION_GRANTED, bundledDirectory } });
  await app.pressControl(app.t('home:standard.tabs.Rights'), 'tab');
  await app.pressControl('Tema de ejemplo');
  await app.pressControl(app.t('helpLinks.non_family.title'));
  await app.getText('URI Norte').waitFor();
});

defineState('help-location-explanation', async (app) => {
  await openFindHelp(app);
  await app.pressControl(app.t('findHelp:origin.locate'));
});

defineState('help-location-denied', async (app) => {
  await openFindHelp(app, { locationPromptAnswer: 'denied' });
  await app.pressControl(app.t('findHelp:origin.locate'));
  await app.pressControl(app.t('actions.continue'));
});

defineState('help-location-blocked', async (app) => {
  await openFindHelp(app, { locationPermission: 'blocked' });
  await app.pressControl(app.t('findHelp:origin.locate'));
});

defineState('help-location-pending', (app) =>
  openFindHelp(app, { ...LOCATION_GRANTED, currentFix: 'hangs' }),
);

defineState('help-location-failed', (app) =>
  openFindHelp(app, { ...LOCATION_GRANTED, hasLocationServices: false }),
);

const ADDRESSES = { found: 'cra 24 # 18-90 sur', ambiguous: 'san cristobal', 'not-found': 'xyz' };
for (const [name, address] of Object.entries(ADDRESSES)) {
  defineState(`help-address-${name}`, async (app) => {
    await openFindHelp(app);
    await submitAddress(app, address);
  });
}

defineState('help-address-offline', async (app) => {
  await openFindHelp(app);
  await app.setDeviceState({ isConnected: false });
  await submitAddress(app, 'Kennedy');
});

defineState('help-search', async (app) => {
  await openFindHelp(app);
  await searchInstitutions(app, 'comisaria kenedy');
});

defineState('help-search-no-match', async (app) => {
  await openFindHelp(app);
  await searchInstitutions(app, 'zzz');
});

defineState('help-map', async (app) => {
  await openFindHelp(app, LOCATION_GRANTED);
  await openMap(app);
});

defineState('help-map-clusters', async (app) => {
  await openFindHelp(app);
  await openMap(app);
});

defineState('help-map-selected-pin', async (app) => {
  await openFindHelp(app, LOCATION_GRANTED);
  await pressChip(app, 'groups.protection');
  await openMap(app);
  await app.pressControl(/^Comisaría de Familia/);
});

defineState('help-map-offline', async (app) => {
  await openFindHelp(app, { ...LOCATION_GRANTED, isConnected: false });
  await openMap(app);
});

defineState('help-map-no-key', async (app) => {
  await openFindHelp(app, { hasMapsKey: false });
  await openMap(app);
});
