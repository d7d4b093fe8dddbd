import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { SAMPLE_CONTACTS } from '../../dev/samples/contacts';
import { TEST_PIN } from '../../dev/samples/testPins';
import { enterPin } from '../support/enterPin';
import { advanceTime, longPressButton, pressControl, renderApp } from '../support/renderApp';

const FRAME_DURATION_MS = 17;

function getRenderedTexts() {
  return screen.queryAllByText(/./, { includeHiddenElements: true });
}

test.each([
  ['a screen', ['Support Network']],
  ['a sheet', ['Emergency Call']],
  ['a dialog', ['Settings', 'Delete all my data']],
])('one tap leaves no text of %s', async (_, buttonNames) => {
  await renderApp({ contacts: SAMPLE_CONTACTS });
  for (const name of buttonNames) await pressControl(name);

  await pressControl('Exit');

  expect(getRenderedTexts()).toHaveLength(0);
});

test('closes the keyboard', async () => {
  await renderApp();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

  await pressControl('Exit');

  expect(dismissKeyboard).toHaveBeenCalled();
});

test('the screen is blank before Android goes to the background', async () => {
  const { device } = await renderApp();
  let textCountAtBackground = null;
  device.subscribe(({ lifecycleState }) => {
    if (lifecycleState === 'background') textCountAtBackground = getRenderedTexts().length;
  });

  await pressControl('Exit');
  await advanceTime(FRAME_DURATION_MS);

  expect(textCountAtBackground).toBe(0);
});

test('Back restores nothing', async () => {
  const { pressBack } = await renderApp({ contacts: SAMPLE_CONTACTS });
  await pressControl('Support Network');
  await pressControl('Exit');

  await pressBack();

  expect(getRenderedTexts()).toHaveLength(0);
});

test('a return from the background opens Home, without the previous screen', async () => {
  const { setDeviceState } = await renderApp({ contacts: SAMPLE_CONTACTS });
  await pressControl('Support Network');
  await pressControl('Exit');
  await advanceTime(FRAME_DURATION_MS);

  await setDeviceState({ lifecycleState: 'active' });

  expect(screen.getByRole('button', { name: 'Alert My Network' })).toBeOnTheScreen();
  expect(screen.queryByText('Paola', { includeHiddenElements: true })).toBeNull();
});

test('on iOS, a long press on the blank screen leads to the lock', async () => {
  await renderApp({ pin: TEST_PIN, device: { operatingSystem: 'ios' } });
  await enterPin(TEST_PIN);
  await pressControl('Exit');

  await longPressButton('Blank screen');

  expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
});

test('on iOS, the screen stays blank after a look at the app switcher', async () => {
  const { setDeviceState } = await renderApp({ device: { operatingSystem: 'ios' } });
  await pressControl('Exit');

  await setDeviceState({ lifecycleState: 'inactive' });
  await setDeviceState({ lifecycleState: 'active' });

  expect(getRenderedTexts()).toHaveLength(0);
});
