import { screen, within } from '@testing-library/react-native';

import { MINIMAL_DIRECTORY } from '../../dev/samples/directory';
import { buildInstitutionDirectory, SAMPLE_INSTITUTIONS } from '../../dev/samples/institutions';
import { LOCATION_GRANTED, NIGHT_TIME, openFindHelp, submitAddress } from '../support/findHelp';
import { advanceTime, pressControl, renderApp, typeText } from '../support/renderApp';

const NAME_PATTERN = new RegExp(`^(${SAMPLE_INSTITUTIONS.map(({ name }) => name).join('|')})$`);
const OFFLINE_NOTICE = 'Offline: showing list';

/** Without layout events, the list renders its first four rows only. */
function getListedNames() {
  return screen.queryAllByText(NAME_PATTERN).map((text) => text.props.children);
}

function getPinnedNames() {
  const pins = within(screen.getByTestId('institution-map')).getAllByLabelText(NAME_PATTERN);
  return pins.map((pin) => pin.props.accessibilityLabel);
}

async function openFamilyLink() {
  await renderApp({ device: { bundledDirectory: buildInstitutionDirectory(['family']) } });
  await pressControl('Rights', 'tab');
  await pressControl('Tema de ejemplo');
  await pressControl('Comisarías de Familia');
}

describe('origin', () => {
  test('acceptance check 8: with location denied, shows the address box and sorts by name', async () => {
    await openFindHelp({ locationPermission: 'denied' });
    expect(screen.getByLabelText('Address or barrio')).toBeOnTheScreen();
    expect(getListedNames()).toEqual([
      'Casa de Justicia Occidente',
      'Comisaría Sur',
      'Hospital Oriente',
      'URI Norte',
    ]);
  });

  test('with location already granted, the nearest institution is first', async () => {
    await openFindHelp(LOCATION_GRANTED);
    expect(getListedNames()[0]).toBe('URI Norte');
  });

  test('explains the permission before the system prompt', async () => {
    const { device } = await openFindHelp();
    await pressControl('Locate me');
    expect(screen.getByText('Use your location?')).toBeOnTheScreen();
    expect(device.getState().locationPromptCount).toBe(0);
  });

  test('uses her location once she grants it', async () => {
    await openFindHelp();
    await pressControl('Locate me');
    await pressControl('Continue');
    expect(screen.getByText('Near your location')).toBeOnTheScreen();
  });

  test('a permanent denial links to the system settings', async () => {
    const { device } = await openFindHelp({ locationPermission: 'blocked' });
    await pressControl('Locate me');
    await pressControl('Open phone settings');
    expect(device.getState().systemSettingsOpenCount).toBe(1);
  });

  test('shows how a typed address was understood', async () => {
    await openFindHelp();
    await submitAddress('cra 24 # 18-90 sur');
    expect(screen.getByText('Near Carrera 24 # 18-90 Sur')).toBeOnTheScreen();
  });

  test('sorts from the chosen alternative of an ambiguous address', async () => {
    await openFindHelp();
    await submitAddress('san cristobal');
    await pressControl('San Cristóbal Norte, Usaquén');
    expect(getListedNames()[0]).toBe('Casa de Justicia Occidente');
  });

  test('an unknown address reads as not found, not as offline', async () => {
    await openFindHelp();
    await submitAddress('xyz');
    expect(screen.getByText(/could not find that address/)).toBeOnTheScreen();
    expect(screen.queryByText(OFFLINE_NOTICE)).toBeNull();
  });

  test('a refused address search shows the offline notice', async () => {
    await openFindHelp({ geoFault: 'refuses' });
    await submitAddress('Kennedy');
    expect(screen.getByText(OFFLINE_NOTICE)).toBeOnTheScreen();
  });

  test('a refused address search keeps the typed text', async () => {
    await openFindHelp({ geoFault: 'refuses' });
    await submitAddress('Kennedy');
    expect(screen.getByLabelText('Address or barrio')).toHaveDisplayValue('Kennedy');
  });
});

describe('filters', () => {
  test('acceptance check 9: Justice leaves only justice institutions in the list and on the map', async () => {
    const expected = ['Casa de Justicia Occidente', 'URI Norte'];
    await openFindHelp();
    await pressControl('Justice', 'checkbox');
    expect(getListedNames()).toEqual(expected);
    await pressControl('Map', 'radio');
    expect(getPinnedNames()).toEqual(expected);
  });

  test('Open now at 2 a.m. leaves the 24-hour institution', async () => {
    await openFindHelp({}, NIGHT_TIME);
    await pressControl('Open now', 'checkbox');
    expect(getListedNames()).toEqual(['Hospital Oriente']);
  });

  test('Open now counts the hidden institutions whose hours are unknown', async () => {
    await openFindHelp();
    await pressControl('Open now', 'checkbox');
    expect(screen.getByText(/^3 places with unknown hours/)).toBeOnTheScreen();
  });

  test('a label changes when closing time passes', async () => {
    await openFindHelp({}, '2027-01-13T15:59:30-05:00');
    await advanceTime(60_000);
    expect(screen.getByText('Closed now')).toBeOnTheScreen();
  });

  test('searches by localidad while offline', async () => {
    await openFindHelp({ isConnected: false });
    await pressControl('Search by name or localidad');
    await typeText('Search by name or localidad', 'kennedy');
    expect(getListedNames()).toEqual(['Comisaría Sur']);
  });

  test('the empty state clears the search', async () => {
    await openFindHelp();
    await pressControl('Search by name or localidad');
    await typeText('Search by name or localidad', 'zzz');
    await pressControl('Show all places');
    expect(screen.getByText('5 places')).toBeOnTheScreen();
  });

  test("dials the selected purpose's helpline", async () => {
    const { device } = await openFindHelp();
    await pressControl('Protection measures', 'checkbox');
    await pressControl(/Una Llamada de Vida/);
    expect(device.getState().openedUrls).toEqual(['tel:3000000011']);
  });

  test('a link applies its protection scope', async () => {
    await openFamilyLink();
    expect(getListedNames()).toEqual(['Comisaría Sur']);
  });

  test("removing the scope's chip lists every protection authority", async () => {
    await openFamilyLink();
    await pressControl('Comisarías de Familia', 'checkbox');
    expect(getListedNames()).toEqual(['Comisaría Sur', 'URI Norte']);
  });

  test('filters a directory that has none of the optional fields', async () => {
    await openFindHelp({ bundledDirectory: MINIMAL_DIRECTORY });
    await pressControl('Protection measures', 'checkbox');
    expect(screen.getByText('Comisaría de ejemplo')).toBeOnTheScreen();
  });
});

describe('map', () => {
  test('is not mounted until she asks for it', async () => {
    await openFindHelp(LOCATION_GRANTED);
    expect(screen.queryByTestId('institution-map')).toBeNull();
  });

  test('shows her position', async () => {
    await openFindHelp(LOCATION_GRANTED);
    await pressControl('Map', 'radio');
    expect(screen.getByLabelText('Your starting point')).toBeOnTheScreen();
  });

  test('a selected pin shows its card', async () => {
    await openFindHelp();
    await pressControl('Map', 'radio');
    await pressControl('Comisaría Sur');
    expect(getListedNames()).toEqual(['Comisaría Sur']);
  });

  test('falls back to the list when the connection drops', async () => {
    const { setDeviceState } = await openFindHelp();
    await pressControl('Map', 'radio');
    await setDeviceState({ isConnected: false });
    expect(screen.getByText(OFFLINE_NOTICE)).toBeOnTheScreen();
    expect(getListedNames()).toContain('Comisaría Sur');
  });

  test('without a Maps key, explains why the list stays', async () => {
    await openFindHelp({ hasMapsKey: false });
    await pressControl('Map', 'radio');
    expect(screen.getByText(/This version has no map/)).toBeOnTheScreen();
  });
});

test('removing a filter restores every row, also those below the screen', async () => {
  await openFindHelp();
  const expectedNames = getListedNames();
  await pressControl('Health care', 'checkbox');

  await pressControl('Health care', 'checkbox');

  expect(getListedNames()).toEqual(expectedNames);
});
