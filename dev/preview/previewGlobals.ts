import type { FakeDevice } from '../fakes/fakeDevice';
import type { Scenario } from '../scenario';

/** The interface that the panel and Playwright use. */
declare global {
  interface Window {
    fakeDevice: FakeDevice;
    /** Launches the app on a new fake phone. A null `apiUrl` fakes the server too. */
    launchScenario(scenario: Scenario, apiUrl?: string | null): Promise<void>;
    restartApp(): void;
  }
}
