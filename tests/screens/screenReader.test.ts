import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { openFindHelp, submitAddress } from '../support/findHelp';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';

const ORIGIN_ANNOUNCEMENT = 'Near Carrera 24 # 18-90 Sur';
const announceMessage = jest.mocked(AccessibilityInfo.announceForAccessibility);

async function renderWithFocusMock() {
  const moveScreenReaderFocus = jest.fn();
  await renderApp({}, { services: { moveScreenReaderFocus } });
  return () => moveScreenReaderFocus.mock.calls.map(([element]) => element.props.children);
}

beforeEach(() => announceMessage.mockClear());

test('announces a found address', async () => {
  await openFindHelp();

  await submitAddress('cra 24 # 18-90 sur');

  expect(announceMessage).toHaveBeenCalledWith(ORIGIN_ANNOUNCEMENT);
});

test('an unfocused screen announces nothing when the app resumes', async () => {
  const { setDeviceState } = await openFindHelp();
  await submitAddress('cra 24 # 18-90 sur');
  await pressControl('Home', 'tab');
  announceMessage.mockClear();

  await setDeviceState({ lifecycleState: 'background' });
  await setDeviceState({ lifecycleState: 'active' });

  expect(announceMessage).not.toHaveBeenCalled();
});

test('the call sheet moves the focus to its title when it opens', async () => {
  const getFocusedTexts = await renderWithFocusMock();

  await pressControl('Emergency Call');
  await advanceTime(1000);

  expect(getFocusedTexts()).toEqual(['Emergency Call']);
});

test('a dialog moves the focus to its title', async () => {
  const getFocusedTexts = await renderWithFocusMock();
  await pressControl('Settings');

  await pressControl('Delete all my data');
  await advanceTime(1000);

  expect(getFocusedTexts()).toEqual(['Delete all your data?']);
});

test('the action that leaves the blank screen has a label', async () => {
  await renderApp({ device: { operatingSystem: 'ios' } });

  await pressControl('Exit');
  await advanceTime(100);

  expect(screen.getByLabelText('Blank screen')).toHaveProp('accessibilityActions', [
    { name: 'longpress', label: 'Continue' },
  ]);
});
