import type { DeviceState } from '../../dev/fakes/fakeDevice';
import type { PreviewApp } from './PreviewApp';

export const LOCATION_GRANTED = { locationPermission: 'granted' } as const;
/** Wednesday 13 January 2027, 2 a.m. in Bogotá. */
export const NIGHT_TIME = '2027-01-13T07:00:00.000Z';

export async function openFindHelp(app: PreviewApp, device?: Partial<DeviceState>, now?: string) {
  await app.launchApp({ device }, { now });
  await app.pressControl(app.t('home:standard.tabs.FindHelp'), 'tab');
  await app.getControl(app.t('findHelp:views.list'), 'radio').waitFor();
}

export async function searchInstitutions(app: PreviewApp, query: string) {
  await app.pressControl(app.t('findHelp:search.label'));
  await app.typeText(app.t('findHelp:search.label'), query);
}

export async function submitAddress(app: PreviewApp, address: string) {
  await app.typeText(app.t('findHelp:origin.addressLabel'), address);
  await app.pressControl(app.t('findHelp:origin.submit'));
}
