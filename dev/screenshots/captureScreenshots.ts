import path from 'node:path';
import type { Browser } from 'playwright-core';

import type { NightMode } from '../../src/survey/types';
import { buildPreview } from '../browser/buildPreview';
import { enlargeText } from '../browser/enlargeText';
import { launchBrowser, type ScreenName } from '../browser/launch';
import { loadScenarios } from './loadScenarios';
import { getScreenNames, openScenario, type Scenario } from './scenario';

// Usage: npm run screenshots -- [PATTERN]
// Writes SCENARIO.THEME.SCREEN.png for each such name that the regular expression matches. The dark
// theme on the small screen is also captured with large text.

const OUTPUT_DIRECTORY = 'artifacts/screenshots';
const NIGHT_MODES: NightMode[] = ['dark', 'off', 'red'];
const PARALLEL_PAGE_COUNT = 4;

interface Capture {
  name: string;
  scenario: Scenario;
  nightMode: NightMode;
  screen: ScreenName;
}

function listCaptures(scenario: Scenario): Capture[] {
  return getScreenNames(scenario).flatMap((screen) =>
    NIGHT_MODES.map((nightMode) => {
      return { name: `${scenario.name}.${nightMode}.${screen}`, scenario, nightMode, screen };
    }),
  );
}

async function saveCapture(browser: Browser, capture: Capture): Promise<void> {
  const { name, scenario, nightMode, screen } = capture;
  const app = await openScenario(browser, scenario, { nightMode, screen });
  const basePath = path.join(OUTPUT_DIRECTORY, name);
  await app.page.screenshot({ path: `${basePath}.png` });
  if (nightMode === 'dark' && screen === 'small') {
    await enlargeText(app.page);
    await app.waitUntilSettled();
    await app.page.screenshot({ path: `${basePath}-large-text.png` });
  }
  console.log(`${basePath}.png`, ...app.errors);
  await app.close();
}

async function captureScreenshots(pattern: RegExp): Promise<void> {
  buildPreview();
  const browser = await launchBrowser();
  const captures = loadScenarios().flatMap(listCaptures);
  // The workers share one iterator, so each capture is taken once.
  const queue = captures.filter(({ name }) => pattern.test(name)).values();
  async function runWorker(): Promise<void> {
    for (const capture of queue) await saveCapture(browser, capture);
  }
  try {
    await Promise.all(Array.from({ length: PARALLEL_PAGE_COUNT }, runWorker));
  } finally {
    await browser.close();
  }
}

void captureScreenshots(new RegExp(process.argv[2] ?? ''));
