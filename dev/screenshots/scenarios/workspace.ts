import { tapMap } from '../../browser/sketchTouches';
import { createSampleSurvey } from '../../samples/sampleSurvey';
import { buildSurvey } from '../../samples/surveyBuilder';
import type { Scenario } from '../scenario';

const surveys = [createSampleSurvey()];

export const SCENARIOS: Scenario[] = [
  {
    name: 'workspace-plan',
    surveys,
    hasWideLayout: true,
    reach: (app) => app.openSurvey('Upper series'),
  },
  {
    name: 'workspace-elevation',
    surveys,
    async reach(app) {
      await app.openSurvey('Upper series');
      await app.tap('Elevation');
    },
  },
  {
    name: 'workspace-station',
    surveys,
    async reach(app) {
      await app.openSurvey('Upper series');
      await app.waitUntilSettled();
      await tapMap(app, (await app.getPathPoints('map-stations'))[6]);
      await app.waitForText('Continue from here');
    },
  },
  {
    name: 'workspace-leg-direction',
    surveys,
    hasWideLayout: true,
    async reach(app) {
      await app.openSurvey('Upper series');
      await app.tap('Elevation');
      await app.waitUntilSettled();
      await tapMap(app, (await app.getPathPoints('map-stations'))[3]);
      await app.waitForText('Vertical');
    },
  },
  {
    name: 'workspace-station-long-name',
    surveys: [buildSurvey([['upper_series.far_eastern_streamway.no_12', 'A1', 12, 90, -40]])],
    async reach(app) {
      await app.openSurvey('Upper series');
      await app.tap('Elevation');
      await app.waitUntilSettled();
      await tapMap(app, (await app.getPathPoints('map-stations'))[0]);
      await app.waitForText('Vertical');
    },
  },
  {
    name: 'workspace-menu',
    surveys,
    async reach(app) {
      await app.openSurvey('Upper series');
      await app.tap('Menu');
    },
  },
];
