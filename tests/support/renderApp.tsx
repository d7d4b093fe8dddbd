import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { createFakeServices, type FakeServices } from '../../dev/fakes/createFakeServices';
import type { DeviceState, FakeDevice } from '../../dev/fakes/fakeDevice';
import { createScenarioDevice, type Scenario } from '../../dev/scenario';
import { App } from '../../src/App';

/** Wednesday 13 January 2027, 9:41 a.m. in Bogotá. */
export const TEST_TIME = '2027-01-13T14:41:00.000Z';
const STARTUP_DURATION_MS = 200;

type RenderOptions = { now?: string; services?: Partial<FakeServices> };

/** Advances the fake clock and flushes the promises that it settles. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function launchApp(device: FakeDevice, overrides: RenderOptions['services']) {
  const services = { ...createFakeServices(device), ...overrides };
  render(<App services={services} />);
  await advanceTime();
  await advanceTime(STARTUP_DURATION_MS);
  return services;
}

/** Launches the app in English on a fake Android phone, under fake timers. */
export async function renderApp(scenario: Scenario = {}, options: RenderOptions = {}) {
  jest.useFakeTimers({ now: new Date(options.now ?? TEST_TIME) });
  const device = await createScenarioDevice({
    ...scenario,
    device: { deviceLanguageCode: 'en', ...scenario.device },
  });
  let services = await launchApp(device, options.services);

  return {
    device,
    /** Kills the process and launches the app again on the same phone. */
    async restartApp() {
      screen.unmount();
      services = await launchApp(device, options.services);
    },
    async setDeviceState(state: Partial<DeviceState>) {
      act(() => device.setState(state));
      await advanceTime();
    },
    async pressBack() {
      act(() => {
        if (!services.backButton.pressBack()) DeviceEventEmitter.emit('hardwareBackPress');
      });
      await advanceTime();
    },
  };
}

/** Presses the first control with this accessible name that a screen reader can reach. */
export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name })[0]!);
  await advanceTime();
}

export async function longPressButton(name: string | RegExp) {
  fireEvent(screen.getAllByRole('button', { name })[0]!, 'longPress');
  await advanceTime();
}

export async function typeText(label: string | RegExp, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}
