import { typeShot } from '../../browser/enterShot';
import type { PreviewApp } from '../../browser/previewApp';
import { createHugeLoopSurvey, createMistakenSurvey } from '../../samples/loopSurveys';
import { buildSurvey } from '../../samples/surveyBuilder';
import { createMenuScenario, type Scenario } from '../scenario';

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

function scrollToChartEnd(app: PreviewApp): Promise<void> {
  return app.page.getByTestId('depth-bars').evaluate((element) => element.scrollIntoView());
}

export const SCENARIOS: Scenario[] = [
  { ...createMenuScenario('loops', 'Loops', mistakenSurvey), hasWideLayout: true },
  createMenuScenario('loops-corrected', 'Loops', mistakenSurvey, async (app) => {
    await app.tap('Open shot');
    await app.waitUntilSettled();
    await typeShot(app, { azimuth: 187 });
    await app.tap('Save');
  }),
  createMenuScenario('loops-empty', 'Loops', buildSurvey()),
  createMenuScenario('loops-unexplained', 'Loops', unexplainedSurvey),
  createMenuScenario('loops-long-names', 'Loops', hugeLoopSurvey),
  createMenuScenario('loops-long-names-dialog', 'Loops', hugeLoopSurvey, (app) =>
    app.tap(/^Show all/),
  ),
  createMenuScenario('loops-map-plan', 'Loops', mistakenSurvey, (app) =>
    app.tap(/above tolerance/),
  ),
  createMenuScenario('loops-map-elevation', 'Loops', mistakenSurvey, async (app) => {
    await app.tap(/above tolerance/);
    await app.tap('Elevation');
  }),
  { ...createMenuScenario('statistics', 'Statistics', mistakenSurvey), hasWideLayout: true },
  createMenuScenario('statistics-empty', 'Statistics', buildSurvey()),
  createMenuScenario('statistics-disconnected', 'Statistics', disconnectedSurvey),
  createMenuScenario('statistics-huge', 'Statistics', hugeLoopSurvey),
  createMenuScenario('statistics-huge-chart', 'Statistics', hugeLoopSurvey, scrollToChartEnd),
];
