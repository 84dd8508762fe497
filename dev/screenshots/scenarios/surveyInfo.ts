import type { PreviewApp } from '../../browser/previewApp';
import { createSampleSurvey } from '../../samples/sampleSurvey';
import type { Scenario } from '../scenario';

const sample = createSampleSurvey();
const team = ['Instrument reader', 'Book keeper'];
const surveys = [{ ...sample, info: { ...sample.info, team, declination: -1.25 } }];

async function openInfo(app: PreviewApp): Promise<void> {
  await app.openSurvey('Upper series');
  await app.openMenuItem('Info');
}

export const SCENARIOS: Scenario[] = [
  { name: 'info-new', hasWideLayout: true, reach: (app) => app.tap('Create') },
  {
    name: 'info-name-error',
    async reach(app) {
      await app.tap('Create');
      await app.tap('Save');
    },
  },
  {
    name: 'info-declination-error',
    surveys,
    async reach(app) {
      await openInfo(app);
      await app.getField('Declination (°)').fill('200');
      await app.tap('Save');
    },
  },
  {
    name: 'info-date',
    surveys,
    async reach(app) {
      await openInfo(app);
      await app.tap(/^Date/);
    },
  },
  {
    name: 'info-trip',
    surveys,
    async reach(app) {
      await openInfo(app);
      await app.getField('Notes').tap();
    },
  },
  {
    name: 'info-unit-change',
    surveys,
    async reach(app) {
      await openInfo(app);
      await app.tap('Feet');
      await app.tap('Save');
    },
  },
  {
    name: 'info-discard',
    async reach(app) {
      await app.tap('Create');
      await app.getField('Survey name').fill('Upper series');
      await app.tap('Go back');
    },
  },
];
