import { screen } from '@testing-library/react-native';

import { MINIMAL_DIRECTORY } from '../../dev/samples/directory';
import type { Scenario } from '../../dev/scenario';
import { pressControl, renderApp } from '../support/renderApp';

const BANNER_TEXT = 'Directory may be out of date (5 Mar 2099)';
const UNREACHABLE_SERVER: Scenario = {
  device: { bundledDirectory: MINIMAL_DIRECTORY, directoryFault: 'fails' },
};

async function openHelplines(device?: Scenario['device']) {
  const app = await renderApp({ device });
  await pressControl('Helplines');
  return app;
}

describe('the out-of-date banner', () => {
  test.each([
    ['Home', 'Helplines'],
    ['Rights', 'Tema de ejemplo'],
    ['Help', 'Comisaría de ejemplo'],
  ])('acceptance check 11: the %s tab stays usable and shows the date', async (tab, content) => {
    await renderApp(UNREACHABLE_SERVER);

    await pressControl(tab, 'tab');

    expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
    expect(screen.getByText(content)).toBeOnTheScreen();
  });

  test('is absent while the first refresh is pending', async () => {
    await renderApp({ device: { directoryFault: 'hangs' } });

    await pressControl('Rights', 'tab');

    expect(screen.getByText('Types of violence')).toBeOnTheScreen();
    expect(screen.queryByText(/out of date/)).toBeNull();
  });

  test('disappears after a successful retry', async () => {
    const { setDeviceState } = await renderApp(UNREACHABLE_SERVER);
    await setDeviceState({ directoryFault: null });

    await pressControl('Refresh directory');

    expect(screen.queryByText(BANNER_TEXT)).toBeNull();
  });

  test('reports a failed retry', async () => {
    await renderApp(UNREACHABLE_SERVER);

    await pressControl('Refresh directory');

    expect(screen.getByText('Could not refresh. Try again when you are online.')).toBeOnTheScreen();
  });
});

test.each([
  [null, 'Up to date'],
  ['hangs', 'Refreshing…'],
  ['fails', 'Could not refresh'],
] as const)('a manual refresh with fault %s shows "%s"', async (directoryFault, expectedStatus) => {
  await renderApp({
    settings: { directoryFetchedAt: '2027-01-12T00:00:00.000Z' },
    device: { directoryFault },
  });
  await pressControl('Settings');

  await pressControl('Refresh directory');

  expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
});

describe('Helplines', () => {
  test('dials in one tap', async () => {
    const { device } = await openHelplines();

    await pressControl('Call 01 8000 112 137');

    expect(device.getState().openedUrls).toEqual(['tel:018000112137']);
  });

  test('shows the grouped number when the phone cannot call', async () => {
    await openHelplines({ canOpenUrls: false });

    await pressControl('Call 01 8000 112 137');

    expect(screen.getByText('01 8000 112 137')).toBeOnTheScreen();
  });

  test('opens WhatsApp in one tap', async () => {
    const { device } = await openHelplines();

    await pressControl('Chat on WhatsApp: Línea Púrpura');

    expect(device.getState().openedUrls).toEqual(['https://wa.me/573007551846']);
  });

  test('shows the number when WhatsApp does not open', async () => {
    await openHelplines({ canOpenUrls: false });

    await pressControl('Chat on WhatsApp: Línea Púrpura');

    expect(screen.getByText(/300 755 1846/)).toBeOnTheScreen();
  });

  test('says that calls and chats stay on the phone', async () => {
    await openHelplines();

    expect(screen.getByText(/WhatsApp chats stay on your phone/)).toBeOnTheScreen();
  });

  test('joins no publishers with a Spanish word in English', async () => {
    await openHelplines();

    expect(screen.getByText(/^Alcaldía de Bogotá .+ Radio/)).not.toHaveTextContent(/ y /);
  });

  test('lists the bundled lines after a download without any', async () => {
    await openHelplines({ publishedDirectory: MINIMAL_DIRECTORY });

    expect(screen.getByRole('heading', { name: 'Línea Púrpura' })).toBeOnTheScreen();
  });
});
