import { enterShot, tapKeys, typeShot } from '../../browser/enterShot';
import type { PreviewApp } from '../../browser/previewApp';
import { createSampleSurvey } from '../../samples/sampleSurvey';
import { buildSurvey } from '../../samples/surveyBuilder';
import type { Scenario } from '../scenario';

const LONG_PREFIX = 'upper_series.far_eastern_streamway.no_';

function createScenario(
  name: string,
  type: (app: PreviewApp) => Promise<void>,
  survey = createSampleSurvey(),
): Scenario {
  return {
    name: `entry-${name}`,
    surveys: [survey],
    async reach(app) {
      await app.openSurvey(survey.info.name);
      await type(app);
    },
  };
}

export const SCENARIOS: Scenario[] = [
  createScenario('empty', (app) => app.waitForText('First shot'), buildSurvey()),
  createScenario('typing', (app) => typeShot(app, { length: 6.1, azimuth: 35, inclination: -7.5 })),
  {
    ...createScenario('backsight', (app) =>
      typeShot(app, {
        length: 6,
        azimuth: 35,
        inclination: -7.5,
        backAzimuth: 220,
        backInclination: 7,
      }),
    ),
    hasWideLayout: true,
  },
  createScenario('error', (app) => enterShot(app, { length: 6, azimuth: 35, inclination: 95 })),
  createScenario('name-error', (app) => enterShot(app, { to: '' })),
  createScenario('letters', async (app) => {
    await app.getField('To').tap();
    await tapKeys(app, ['Letters', 'B']);
  }),
  createScenario('loop', async (app) => {
    await typeShot(app, { length: 22, azimuth: 250, inclination: 40 });
    await app.getField('To').tap();
    await app.tap('8');
  }),
  createScenario('splay', (app) => app.tap('Splay')),
  createScenario(
    'long-names',
    async (app) => {
      await typeShot(app, { length: 1640.25, backAzimuth: 399.75 });
      await app.getField('To').tap();
    },
    buildSurvey([[`${LONG_PREFIX}10`, `${LONG_PREFIX}11`, 30, 100, 0]], {
      lengthUnit: 'ft',
      angleUnit: 'grad',
    }),
  ),
];
