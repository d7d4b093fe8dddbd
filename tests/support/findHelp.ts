import type { DeviceState } from '../../dev/fakes/fakeDevice';
import { buildInstitutionDirectory } from '../../dev/samples/institutions';
import { pressControl, renderApp, typeText } from './renderApp';

export const LOCATION_GRANTED = { locationPermission: 'granted' } as const;
/** Wednesday 13 January 2027, 2 a.m. in Bogotá. */
export const NIGHT_TIME = '2027-01-13T07:00:00.000Z';

/** Opens the Find Help tab on a directory of `SAMPLE_INSTITUTIONS`. */
export async function openFindHelp(device?: Partial<DeviceState>, now?: string) {
  const bundledDirectory = buildInstitutionDirectory();
  const app = await renderApp({ device: { bundledDirectory, ...device } }, { now });
  await pressControl('Help', 'tab');
  return app;
}

export async function submitAddress(address: string) {
  await typeText('Address or barrio', address);
  await pressControl('Find this address');
}
