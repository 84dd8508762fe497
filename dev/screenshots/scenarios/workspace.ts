import { createSampleSurvey } from '../../samples/sampleSurvey';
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
      const { x, y } = (await app.getPathPoints('map-stations'))[6];
      await app.page.touchscreen.tap(x, y);
      await app.waitForText('Continue from here');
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
