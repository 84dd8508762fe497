import type { Browser } from 'playwright-core';

import {
  type AppOptions,
  launchBrowser,
  openApp,
  type ScreenName,
} from '../../../dev/browser/launch';
import type { PreviewApp } from '../../../dev/browser/previewApp';
import { openScenario, type Scenario } from '../../../dev/screenshots/scenario';
import type { NightMode } from '../../../src/survey/types';

let browser: Browser;
const openApps: PreviewApp[] = [];

beforeAll(async () => {
  browser = await launchBrowser();
});

afterEach(async () => {
  const apps = openApps.splice(0);
  for (const app of apps) await app.close();
  expect(apps.flatMap((app) => app.errors)).toEqual([]);
});

afterAll(() => browser.close());

/** Opens the app in the state of `scenario`. The test fails if the page logs an error. */
export async function startScenario(scenario: Scenario, nightMode: NightMode, screen: ScreenName) {
  const app = await openScenario(browser, scenario, nightMode, screen);
  openApps.push(app);
  return app;
}

/** Opens a new install. The test fails if the page logs an error. */
export async function startApp(options?: AppOptions) {
  const app = await openApp(browser, options);
  openApps.push(app);
  return app;
}
