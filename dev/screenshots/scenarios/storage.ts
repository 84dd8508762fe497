import { createSampleSurvey } from '../../samples/sampleSurvey';
import type { Scenario } from '../scenario';

const surveys = [createSampleSurvey()];

export const SCENARIOS: Scenario[] = [
  {
    name: 'storage-open-failed',
    async reach(app) {
      await app.waitForText('No surveys yet');
      await app.page.addInitScript("window.failingRepositoryMethods = ['listSurveys']");
      await app.restart();
      await app.waitForText('Could not open your surveys');
    },
  },
  {
    name: 'storage-load-failed',
    surveys,
    async reach(app) {
      await app.waitForText('Upper series');
      await app.failRepositoryMethods(['loadSurvey']);
      await app.getText('Upper series').tap();
      await app.waitForText('Could not open this survey');
    },
  },
];
