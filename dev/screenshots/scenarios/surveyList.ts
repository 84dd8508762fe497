import { writeTransferFile } from '../../../src/formats/transferWriter';
import { DEFAULT_SETTINGS } from '../../../src/survey/settings';
import type { Survey } from '../../../src/survey/types';
import { importFile } from '../../browser/importFile';
import type { PreviewApp } from '../../browser/previewApp';
import { buildSurvey, type ShotRow } from '../../samples/surveyBuilder';
import { buildWindingSurvey, createSurveyLibrary } from '../../samples/surveyLibrary';
import type { Scenario } from '../scenario';

const surveys = createSurveyLibrary();
const LONG_NAME = 'Far upstream extensions beyond the third sump, north-eastern inlet series';

const badLoopRows = Array.from({ length: 1200 }, (_, index): ShotRow[] => [
  [`A${index}`, `B${index}`, 480, Math.round(180 + 120 * Math.sin(index / 90)), 0],
  [`B${index}`, `A${index + 1}`, 20, 0, 0],
  [`A${index}`, `A${index + 1}`, 200, 0, 0],
]).flat();

const extremeSurveys = [
  buildSurvey(badLoopRows, {
    name: LONG_NAME,
    caveName: 'Grand Hall of the Seven Underground Rivers and Lakes',
    lengthUnit: 'ft',
  }),
  buildSurvey([], { id: 'empty', name: 'Dig' }),
];

function importSurvey(app: PreviewApp, survey: Survey): Promise<void> {
  return importFile(app, Buffer.from(writeTransferFile(survey, DEFAULT_SETTINGS)));
}

async function requestDelete(app: PreviewApp, name: string): Promise<void> {
  await app.tap('Edit');
  await app.tap(`Delete ${name}`);
}

export const SCENARIOS: Scenario[] = [
  { name: 'list-empty', hasWideLayout: true, reach: (app) => app.waitForText('No surveys yet') },
  {
    name: 'list-surveys',
    surveys,
    hasWideLayout: true,
    reach: (app) => app.waitForText('Upper series'),
  },
  { name: 'list-long-names', surveys: extremeSurveys, reach: (app) => app.waitForText('Dig') },
  { name: 'list-no-match', surveys, reach: (app) => app.getField('Search surveys').fill('sump') },
  { name: 'list-editing', surveys, reach: (app) => app.tap('Edit') },
  { name: 'list-delete', surveys, reach: (app) => requestDelete(app, 'Upper series') },
  {
    name: 'list-delete-long-name',
    surveys: extremeSurveys,
    reach: (app) => requestDelete(app, LONG_NAME),
  },
  {
    name: 'list-save-failed',
    surveys,
    async reach(app) {
      await requestDelete(app, 'Upper series');
      await app.failRepositoryMethods(['deleteSurvey']);
      await app.tap('Delete');
      await app.waitForText('Could not save');
    },
  },
  {
    name: 'import-refused',
    surveys,
    async reach(app) {
      await importSurvey(app, buildSurvey([['A0', 'A1', 10, 90, 95]]));
      await app.waitForText('Not a valid survey file');
    },
  },
  {
    name: 'import-conflict',
    surveys,
    async reach(app) {
      const info = { ...surveys[0].info, updatedAt: '2027-01-10T18:45:00.000Z' };
      await importSurvey(app, buildWindingSurvey(31, 3, info));
      await app.waitForText('Keep both');
    },
  },
  {
    name: 'import-progress',
    surveys,
    async reach(app) {
      // A read that never ends holds the dialog on its first step.
      await app.page.evaluate('void (File.prototype.arrayBuffer = () => new Promise(() => {}))');
      await importFile(app, new Uint8Array(1_000_000));
      await app.waitForText('Reading the file');
    },
  },
  {
    name: 'import-done',
    surveys,
    async reach(app) {
      const info = { name: 'Old workings', date: '2019-05-04', updatedAt: '2019-05-04T12:00:00Z' };
      await importSurvey(app, buildWindingSurvey(20, 3, info));
      await app.waitForText('Just imported');
    },
  },
];
