import path from 'node:path';

import type { NightMode } from '../../src/survey/types';
import { buildPreview } from '../browser/buildPreview';
import { launchBrowser, type ScreenName } from '../browser/launch';
import { loadScenarios } from './loadScenarios';
import { openScenario } from './scenario';

// Usage: npm run screenshots -- [PATTERN]
// Writes SCENARIO.THEME.SCREEN.png for each such name that the regular expression matches.

const OUTPUT_DIRECTORY = 'artifacts/screenshots';
const NIGHT_MODES: NightMode[] = ['dark', 'off', 'red'];

async function captureScreenshots(pattern: RegExp): Promise<void> {
  buildPreview();
  const browser = await launchBrowser();
  try {
    for (const scenario of await loadScenarios()) {
      const screens: ScreenName[] = ['small', 'phone'];
      if (scenario.hasWideLayout) screens.push('landscape', 'tablet');
      for (const screen of screens) {
        for (const nightMode of NIGHT_MODES) {
          const name = `${scenario.name}.${nightMode}.${screen}`;
          if (!pattern.test(name)) continue;
          const app = await openScenario(browser, scenario, nightMode, screen);
          const outputPath = path.join(OUTPUT_DIRECTORY, `${name}.png`);
          await app.page.screenshot({ path: outputPath });
          console.log(outputPath, ...app.errors);
          await app.close();
        }
      }
    }
  } finally {
    await browser.close();
  }
}

void captureScreenshots(new RegExp(process.argv[2] ?? ''));
