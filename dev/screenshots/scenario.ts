import type { Browser } from 'playwright-core';

import type { NightMode, Survey } from '../../src/survey/types';
import { openApp, type ScreenName } from '../browser/launch';
import type { PreviewApp } from '../browser/previewApp';

/** One screen in one state, and the touches that reach it from a fresh start. */
export interface Scenario {
  name: string;
  surveys?: Survey[];
  /** Captured in landscape and on a tablet too. */
  hasWideLayout?: boolean;
  reach(app: PreviewApp): Promise<void>;
}

export interface ScenarioOptions {
  nightMode: NightMode;
  screen: ScreenName;
  pixelRatio?: number;
}

/** A scenario that opens `survey` and then the screen that the drawer lists as `menuLabel`. */
export function createMenuScenario(
  name: string,
  menuLabel: string,
  survey: Survey,
  continueFromScreen?: Scenario['reach'],
): Scenario {
  return {
    name,
    surveys: [survey],
    async reach(app) {
      await app.openSurvey(survey.info.name);
      await app.openMenuItem(menuLabel);
      await continueFromScreen?.(app);
    },
  };
}

export function getScreenNames({ hasWideLayout }: Scenario): ScreenName[] {
  return hasWideLayout ? ['small', 'phone', 'landscape', 'tablet'] : ['small', 'phone'];
}

export async function openScenario(
  browser: Browser,
  scenario: Scenario,
  { nightMode, screen, pixelRatio }: ScenarioOptions,
): Promise<PreviewApp> {
  const app = await openApp(browser, {
    surveys: scenario.surveys,
    settings: { nightMode },
    screen,
    pixelRatio,
  });
  await scenario.reach(app);
  await app.waitUntilSettled();
  return app;
}
