import type { Browser } from 'playwright-core';

import { type AppOptions, launchBrowser, openApp } from '../../../dev/browser/launch';
import type { PreviewApp } from '../../../dev/browser/previewApp';
import {
  openScenario,
  type Scenario,
  type ScenarioOptions,
} from '../../../dev/screenshots/scenario';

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

/**
 * Returns what `inspect` finds in the state of `scenario`, and fails if the page logs an error. It
 * closes its own page, so concurrent tests can call it.
 */
export async function inspectScenario<Result>(
  scenario: Scenario,
  options: ScenarioOptions,
  inspect: (app: PreviewApp) => Promise<Result>,
) {
  const app = await openScenario(browser, scenario, options);
  try {
    const result = await inspect(app);
    expect(app.errors).toEqual([]);
    return result;
  } finally {
    await app.close();
  }
}

/** Opens a new install. The test fails if the page logs an error. */
export async function startApp(options?: AppOptions) {
  const app = await openApp(browser, options);
  openApps.push(app);
  return app;
}
