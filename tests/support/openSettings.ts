import type { Scenario } from '../../dev/scenario';
import { enterPin } from './enterPin';
import { pressControl, renderApp } from './renderApp';

/** Launches the app, unlocks it if `scenario` has a PIN, and opens Settings. */
export async function openSettings(scenario: Scenario = {}) {
  const app = await renderApp(scenario);
  if (scenario.pin) await enterPin(scenario.pin);
  await pressControl('Settings');
  return app;
}
