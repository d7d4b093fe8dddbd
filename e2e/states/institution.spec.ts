import type { DeviceState } from '../../dev/fakes/fakeDevice';
import { defineState } from '../support/defineState';
import {
  LOCATION_GRANTED,
  NIGHT_TIME,
  openFindHelp,
  searchInstitutions,
} from '../support/findHelp';
import type { PreviewApp } from '../support/PreviewApp';

const COMISARIA_NAME = 'Comisaría de Familia Antonio Nariño';
const HOLIDAY_TIME = '2027-01-11T15:00:00.000Z';

type Options = { name?: string; device?: Partial<DeviceState>; now?: string };

async function openInstitution(
  app: PreviewApp,
  { name = COMISARIA_NAME, device, now }: Options = {},
) {
  await openFindHelp(app, { ...LOCATION_GRANTED, ...device }, now);
  await searchInstitutions(app, name);
  await app.pressControl(name);
  await app.getText(app.t('institution:mapsApp.title')).waitFor();
}

async function openRoute(app: PreviewApp, mode: string, device?: Partial<DeviceState>) {
  await openInstitution(app, { device });
  await app.pressControl(app.t('institution:route.title'));
  await app.pressControl(app.t(`institution:route.modes.${mode}`), 'radio');
}

defineState('institution-open', (app) => openInstitution(app));

defineState('institution-services', async (app) => {
  await openInstitution(app);
  await app.scrollToText(app.t('institution:mapsApp.title'));
});

defineState('institution-closed', (app) => openInstitution(app, { now: NIGHT_TIME }));

defineState('institution-holiday', (app) => openInstitution(app, { now: HOLIDAY_TIME }));

defineState('institution-no-phone-or-hours', (app) =>
  openInstitution(app, { name: 'Casa de Igualdad de Oportunidades Antonio Nariño' }),
);

defineState('institution-no-coordinates', (app) =>
  openInstitution(app, { name: 'Personería de Bogotá' }),
);

for (const mode of ['walk', 'drive', 'transit']) {
  defineState(`route-${mode}`, (app) => openRoute(app, mode));
}

defineState('route-transit-steps', async (app) => {
  await openRoute(app, 'transit');
  await app.scrollToText(app.t('institution:route.ride.alight'));
});

defineState('route-transit-on-foot', (app) => openRoute(app, 'transit', { hasBusService: false }));

defineState('route-loading', (app) => openRoute(app, 'walk', { geoFault: 'hangs' }));

defineState('route-not-found', (app) => openRoute(app, 'walk', { routeFault: 'no_route' }));

defineState('route-no-origin', async (app) => {
  await openInstitution(app, { device: { locationPermission: 'denied' } });
  await app.pressControl(app.t('institution:route.title'));
});

defineState('route-offline', (app) => openRoute(app, 'walk', { isConnected: false }));

defineState('route-offline-with-steps', async (app) => {
  await openRoute(app, 'walk');
  await app.getText(app.t('institution:route.steps')).waitFor();
  await app.setDeviceState({ isConnected: false });
});

defineState('route-no-map-key', (app) => openRoute(app, 'walk', { hasMapsKey: false }));
