import type { Survey } from '../../../src/survey/types';
import { typeShot } from '../../browser/enterShot';
import type { PreviewApp } from '../../browser/previewApp';
import { createHugeLoopSurvey, createMistakenSurvey } from '../../samples/loopSurveys';
import { buildSurvey } from '../../samples/surveyBuilder';
import type { Scenario } from '../scenario';

const mistakenSurvey = createMistakenSurvey();
const hugeLoopSurvey = createHugeLoopSurvey();

/** The closing shot has more than one wrong reading. */
const unexplainedSurvey = buildSurvey([
  ['A0', 'A1', 10, 0, 0],
  ['A1', 'A2', 10, 90, 0],
  ['A2', 'A3', 10, 180, 0],
  ['A3', 'A0', 24, 215, 40],
]);

const disconnectedSurvey = buildSurvey([
  ['A0', 'A1', 10, 30, 0],
  ['A1', 'A2', 12.4, 75, 0],
  ['C1', 'C2', 4.4, 12, 0],
]);

function createScenario(
  name: string,
  menuLabel: 'Loops' | 'Statistics',
  survey: Survey,
  continueFromScreen?: (app: PreviewApp) => Promise<void>,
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

function scrollToChartEnd(app: PreviewApp): Promise<void> {
  return app.page.getByTestId('depth-bars').evaluate((element) => element.scrollIntoView());
}

export const SCENARIOS: Scenario[] = [
  { ...createScenario('loops', 'Loops', mistakenSurvey), hasWideLayout: true },
  createScenario('loops-corrected', 'Loops', mistakenSurvey, async (app) => {
    await app.tap('Open shot');
    await app.waitUntilSettled();
    await typeShot(app, { azimuth: 187 });
    await app.tap('Save');
  }),
  createScenario('loops-empty', 'Loops', buildSurvey()),
  createScenario('loops-unexplained', 'Loops', unexplainedSurvey),
  createScenario('loops-long-names', 'Loops', hugeLoopSurvey),
  createScenario('loops-long-names-dialog', 'Loops', hugeLoopSurvey, (app) => app.tap(/^Show all/)),
  createScenario('loops-map-plan', 'Loops', mistakenSurvey, (app) => app.tap(/above tolerance/)),
  createScenario('loops-map-elevation', 'Loops', mistakenSurvey, async (app) => {
    await app.tap(/above tolerance/);
    await app.tap('Elevation');
  }),
  { ...createScenario('statistics', 'Statistics', mistakenSurvey), hasWideLayout: true },
  createScenario('statistics-empty', 'Statistics', buildSurvey()),
  createScenario('statistics-disconnected', 'Statistics', disconnectedSurvey),
  createScenario('statistics-huge', 'Statistics', hugeLoopSurvey),
  createScenario('statistics-huge-chart', 'Statistics', hugeLoopSurvey, scrollToChartEnd),
];
