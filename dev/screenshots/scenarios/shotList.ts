import { typeShot } from '../../browser/enterShot';
import type { PreviewApp } from '../../browser/previewApp';
import { buildSurvey, type ShotRow } from '../../samples/surveyBuilder';
import { createMenuScenario, type Scenario } from '../scenario';

const ROWS: ShotRow[] = [
  ['A0', 'A1', 8.96, 26.5, -4],
  ['A1', 'A2', 8.14, 349, -2.5, { backAzimuth: 170, backInclination: 2 }],
  ['A2', 'A3', 8.2, 42.5, 6],
  ['A3', null, 3.18, 314, 0],
  ['A3', 'A4', 8.25, 76, 1, { backAzimuth: 260.5 }],
  ['A4', 'A1', 21.5, 216, -1],
  ['A4', 'A5', 11.4, 0, -90],
  ['C1', 'C2', 4.4, 12, 0],
];

const LONG_PREFIX = 'upper_series.far_eastern_streamway.no_';
const LONG_ROWS = Array.from({ length: 1200 }, (_, index): ShotRow => {
  const [fromName, toName] = [index, index + 1].map((number) =>
    number < 2 ? `${LONG_PREFIX}${number}` : `B${number}`,
  );
  return [fromName, toName, 1640.25, 399.5, -99.5];
});

function createScenario(
  name: string,
  act?: (app: PreviewApp) => Promise<void>,
  survey = buildSurvey(ROWS),
): Scenario {
  return createMenuScenario(name, 'Shot list', survey, act);
}

function createEditorScenario(name: string, act: (app: PreviewApp) => Promise<void>): Scenario {
  return createScenario(`editor-${name}`, async (app) => {
    await app.tap(/^A2 to A3/);
    await act(app);
  });
}

function createMergeScenario(name: string, to: string): Scenario {
  return createEditorScenario(name, async (app) => {
    await typeShot(app, { to });
    await app.tap('Save');
    await app.tap('Rename everywhere');
  });
}

export const SCENARIOS: Scenario[] = [
  createScenario('shots-list'),
  createScenario('shots-empty', undefined, buildSurvey()),
  createScenario('shots-no-match', (app) => app.getField('Find a station').fill('Z')),
  createScenario('shots-no-warnings', (app) => app.tap(/^Warnings/), buildSurvey(ROWS.slice(0, 3))),
  createScenario(
    'shots-long',
    undefined,
    buildSurvey(LONG_ROWS, { lengthUnit: 'ft', angleUnit: 'grad' }),
  ),
  { ...createEditorScenario('edited', (app) => typeShot(app, { length: 6 })), hasWideLayout: true },
  createScenario('editor-disconnected', (app) => app.tap(/^C1 to C2/)),
  createEditorScenario('error', async (app) => {
    await typeShot(app, { azimuth: 400 });
    await app.tap('Save');
  }),
  createScenario('shots-newest-first', (app) => app.tap('Newest first')),
  createEditorScenario('reverse', (app) => app.tap('Reverse shot')),
  createScenario('editor-delete', async (app) => {
    await app.tap(/^A0 to A1/);
    await app.tap('Delete shot');
  }),
  createScenario('editor-delete-link', async (app) => {
    await app.tap(/^A1 to A2/);
    await app.tap('Delete shot');
    await app.tap('Delete');
    await app.tap(/^A4 to A1/);
    await app.tap('Delete shot');
  }),
  createEditorScenario('discard', async (app) => {
    await app.tap('7');
    await app.tap('Go back');
  }),
  createScenario('editor-rename', async (app) => {
    await app.tap(/^A0 to A1/);
    await typeShot(app, { to: 'B1' });
    await app.tap('Save');
  }),
  createMergeScenario('merge', 'C1'),
  createMergeScenario('merge-refused', 'A4'),
  createEditorScenario('both-names', async (app) => {
    await typeShot(app, { from: '1', to: '2' });
    await app.tap('Save');
  }),
];
