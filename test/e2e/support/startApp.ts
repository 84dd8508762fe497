import type { Browser } from 'playwright-core';

import { type AppOptions, launchBrowser, openApp } from '../../../dev/browser/launch';
import type { PreviewApp } from '../../../dev/browser/previewApp';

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

/** Opens a new install. The test fails if the page logs an error. */
export async function startApp(options?: AppOptions) {
  const app = await openApp(browser, options);
  openApps.push(app);
  return app;
}
