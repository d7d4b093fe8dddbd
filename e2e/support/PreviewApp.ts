import type { Page } from '@playwright/test';

import type { DeviceState } from '../../dev/fakes/fakeDevice';
import type {} from '../../dev/preview/previewGlobals';
import type { Scenario } from '../../dev/scenario';
import type { Language } from '../../src/domain/language';
import { createI18n } from '../../src/i18n/createI18n';
import { API_URL } from './addresses';

type Role = Parameters<Page['getByRole']>[0];
type LaunchOptions = { usesServer?: boolean; now?: string };

/** Wednesday 13 January 2027, 9:41 a.m. in Bogotá. */
const DEFAULT_TIME = '2027-01-13T14:41:00.000Z';
const STARTUP_DURATION_MS = 150;
const LONG_PRESS_DURATION_MS = 900;

/** Drives the app in the preview as a user would, by role and accessible name. */
export class PreviewApp {
  /** Translates a key such as `common:actions.save` into the project's language. */
  readonly t: (key: string, values?: Record<string, unknown>) => string;

  private scrollTarget: string | RegExp | null = null;

  constructor(
    readonly page: Page,
    readonly language: Language,
  ) {
    const i18n = createI18n(language);
    this.t = (key, values) => i18n.t(key as never, values as never) as unknown as string;
  }

  async launchApp(scenario: Scenario = {}, { usesServer, now = DEFAULT_TIME }: LaunchOptions = {}) {
    const device = { deviceLanguageCode: this.language, ...scenario.device };
    await this.page.clock.setSystemTime(now);
    await this.page.evaluate((options) => window.launchScenario(options.scenario, options.apiUrl), {
      scenario: { ...scenario, device },
      apiUrl: usesServer ? API_URL : null,
    });
    await this.page.waitForTimeout(STARTUP_DURATION_MS);
  }

  /** Kills the process and launches the app again on the same phone. */
  async restartApp() {
    await this.page.evaluate(() => window.restartApp());
    await this.page.waitForTimeout(STARTUP_DURATION_MS);
  }

  /** Finds a control by its accessible name, or by one line of its text. */
  getControl(name: string | RegExp, role: Role = 'button') {
    const line = this.page.getByText(name, { exact: true });
    return this.page
      .getByRole(role, { name, exact: true })
      .or(this.page.getByRole(role).filter({ has: line }))
      .first();
  }

  async pressControl(name: string | RegExp, role: Role = 'button') {
    await this.getControl(name, role).click();
  }

  async longPressButton(name: string | RegExp) {
    await this.getControl(name).click({ delay: LONG_PRESS_DURATION_MS });
  }

  async typeText(label: string, text: string) {
    await this.getControl(label, 'textbox').or(this.getControl(label, 'searchbox')).fill(text);
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  /** Waits for `text` and scrolls it to the middle of its screen. */
  async scrollToText(text: string | RegExp) {
    this.scrollTarget = text;
    await this.getText(text).evaluate((element) => element.scrollIntoView({ block: 'center' }));
  }

  async restoreScrollTarget() {
    if (this.scrollTarget !== null) await this.scrollToText(this.scrollTarget);
  }

  getDeviceState() {
    return this.page.evaluate(() => window.fakeDevice.getState());
  }

  async setDeviceState(state: Partial<DeviceState>) {
    await this.page.evaluate((value) => window.fakeDevice.setState(value), state);
  }
}
