import { screen } from '@testing-library/react-native';

import type { DeviceState } from '../../dev/fakes/fakeDevice';
import { LOCATION_GRANTED, openFindHelp, submitAddress } from '../support/findHelp';
import { pressControl } from '../support/renderApp';

const OFFLINE_NOTICE = 'Offline: showing list';

async function openInstitution(name: string, device?: Partial<DeviceState>, now?: string) {
  const app = await openFindHelp({ ...LOCATION_GRANTED, ...device }, now);
  await pressControl(name);
  return app;
}

async function openRoute(device?: Partial<DeviceState>) {
  const app = await openInstitution('Comisaría Sur', device);
  await pressControl('Route');
  return app;
}

describe('detail', () => {
  test('shows every field of the record in her language', async () => {
    await openInstitution('Comisaría Sur');
    for (const text of [
      /^It can order measures to protect you/,
      'Protection measures',
      'Calle 1 # 2-3',
      'Kennedy · 2.4 km away in a straight line',
      'Open now',
      'Monday to Friday',
      '300 000 0001',
      'On the call: option 4, ext. 100',
      'Request protection',
      /^Source: Entidad de ejemplo, 30 Jun 2025/,
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('on a holiday, says when the institution opens', async () => {
    await openInstitution('Comisaría Sur', {}, '2027-01-11T10:00:00-05:00');
    expect(
      screen.getByText('Today is a public holiday. Opens tomorrow at 7:00 a.m.'),
    ).toBeOnTheScreen();
  });

  test('Call dials the number without its extension', async () => {
    const { device } = await openInstitution('Comisaría Sur');
    await pressControl('Call');
    expect(device.getState().openedUrls).toEqual(['tel:3000000001']);
  });

  test('a record without a phone offers a helpline under its own name', async () => {
    const { device } = await openInstitution('URI Norte');
    await pressControl(/Línea de la Fiscalía/);
    expect(device.getState().openedUrls).toEqual(['tel:3000000012']);
  });

  test('a record without coordinates offers no route', async () => {
    await openFindHelp();
    await pressControl('Information', 'checkbox');
    await pressControl('Área de Orientación');
    expect(screen.getByText(/cannot draw a route/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Route' })).toBeNull();
  });

  test('Open in maps app sends only the destination', async () => {
    const { device } = await openInstitution('Comisaría Sur');
    await pressControl('Open in maps app');
    expect(device.getState().openedUrls).toEqual(['geo:0,0?q=4.62000,-74.07600']);
  });

  test('reports a missing maps app', async () => {
    await openInstitution('Comisaría Sur', { canOpenUrls: false });
    await pressControl('Open in maps app');
    expect(screen.getByText(/No maps app could be opened/)).toBeOnTheScreen();
  });
});

describe('route', () => {
  test('acceptance check 10: Route draws a walking line with its duration and distance', async () => {
    await openRoute();
    expect(screen.getByTestId('route-line')).toBeOnTheScreen();
    expect(screen.getByText('About 32 min')).toBeOnTheScreen();
    expect(screen.getByText('2.4 km on foot')).toBeOnTheScreen();
  });

  test('acceptance check 10: with networking off, Route shows the offline notice', async () => {
    await openRoute({ isConnected: false });
    expect(screen.getByText(OFFLINE_NOTICE)).toBeOnTheScreen();
    expect(screen.queryByTestId('route-line')).toBeNull();
  });

  test('Drive shows the duration by car', async () => {
    await openRoute();
    await pressControl('Drive', 'radio');
    expect(screen.getByText('About 8 min')).toBeOnTheScreen();
  });

  test('a transit step names the line and both stops', async () => {
    await openRoute();
    await pressControl('Bus', 'radio');
    expect(screen.getAllByRole('listitem')[1]).toHaveTextContent(
      /Line X00.*Estación Ejemplo Sur.*Estación Ejemplo Norte/,
    );
  });

  test('a transit route credits both data publishers', async () => {
    await openRoute();
    await pressControl('Bus', 'radio');
    expect(screen.getByText(/© OpenStreetMap/)).toBeOnTheScreen();
    expect(screen.getByText(/TransMilenio S\.A\./)).toBeOnTheScreen();
  });

  test('a transit route without a ride is presented as a walk', async () => {
    await openRoute({ hasBusService: false });
    await pressControl('Bus', 'radio');
    expect(screen.getByText(/This route is all on foot/)).toBeOnTheScreen();
  });

  test("does not show the previous mode's route while the next one loads", async () => {
    const { setDeviceState } = await openRoute();
    await setDeviceState({ geoFault: 'hangs' });
    await pressControl('Drive', 'radio');
    expect(screen.queryByText('About 32 min')).toBeNull();
  });

  test('with location denied, starts from a typed address', async () => {
    await openRoute({ locationPermission: 'denied' });
    await submitAddress('cra 24 # 18-90 sur');
    expect(screen.getByText('From Carrera 24 # 18-90 Sur')).toBeOnTheScreen();
    expect(screen.getByTestId('route-line')).toBeOnTheScreen();
  });

  test('a missing route reads as not found, not as offline', async () => {
    await openRoute({ routeFault: 'outside_coverage' });
    expect(screen.getByText('No route found')).toBeOnTheScreen();
    expect(screen.queryByText(OFFLINE_NOTICE)).toBeNull();
  });

  test('Try again repeats a refused request', async () => {
    const { setDeviceState } = await openRoute({ geoFault: 'refuses' });
    await setDeviceState({ geoFault: null });
    await pressControl('Try again');
    expect(screen.getByTestId('route-line')).toBeOnTheScreen();
  });

  test('loads the route when the connection returns', async () => {
    const { setDeviceState } = await openRoute({ isConnected: false });
    await setDeviceState({ isConnected: true });
    expect(screen.getByTestId('route-line')).toBeOnTheScreen();
  });

  test('keeps the steps when she resumes the app on the way, offline', async () => {
    const { setDeviceState } = await openRoute();
    await setDeviceState({ lifecycleState: 'background', isConnected: false });
    await setDeviceState({ lifecycleState: 'active', position: { lat: 4.61, lon: -74.076 } });
    expect(screen.getByText('Step by step')).toBeOnTheScreen();
  });

  test('the offline state leads back to the list', async () => {
    await openRoute({ isConnected: false });
    await pressControl('Back to the list');
    expect(screen.getByText('5 places')).toBeOnTheScreen();
  });
});
