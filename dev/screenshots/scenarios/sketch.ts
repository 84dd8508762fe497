import type { PreviewApp } from '../../browser/previewApp';
import { openSketchMode, tapMap } from '../../browser/sketchTouches';
import { createSampleSurvey } from '../../samples/sampleSurvey';
import { addSketch } from '../../samples/sketchBuilder';
import { buildSurvey } from '../../samples/surveyBuilder';
import type { Scenario } from '../scenario';

const surveys = [createSampleSurvey()];
const LONG_NAME = 'entrance-series.upper-oxbow.station-1024';
const longNameSurvey = addSketch(buildSurvey([[LONG_NAME, 'A1', 12, 70, 0]]), 'plan', [
  ['wall', '-2,2 2,3.5 7,4.5'],
]);

/** Selects what is drawn at one node of a map path. A negative `nodeIndex` counts from the end. */
async function selectNode(app: PreviewApp, testId: string, nodeIndex: number): Promise<void> {
  await openSketchMode(app, 'Upper series');
  await app.tap('Select');
  await tapMap(app, (await app.getPathPoints(testId)).slice(nodeIndex)[0]);
  await app.waitForText(/ · follows /);
}

export const SCENARIOS: Scenario[] = [
  {
    name: 'sketch-plan',
    surveys,
    hasWideLayout: true,
    reach: (app) => openSketchMode(app, 'Upper series'),
  },
  {
    name: 'sketch-elevation',
    surveys,
    async reach(app) {
      await openSketchMode(app, 'Upper series');
      await app.tap('Elevation');
    },
  },
  {
    name: 'sketch-empty',
    surveys: [{ ...surveys[0], sketchLines: [], sketchPoints: [] }],
    reach: (app) => openSketchMode(app, 'Upper series'),
  },
  {
    name: 'sketch-point-picker',
    surveys,
    async reach(app) {
      await openSketchMode(app, 'Upper series');
      await app.tap('Point');
    },
  },
  {
    name: 'sketch-line-selected',
    surveys,
    hasWideLayout: true,
    reach: (app) => selectNode(app, 'map-walls', -5),
  },
  {
    name: 'sketch-line-moving',
    surveys,
    async reach(app) {
      await selectNode(app, 'map-walls', -5);
      await app.tap('Move');
    },
  },
  { name: 'sketch-point-selected', surveys, reach: (app) => selectNode(app, 'map-water', 2) },
  {
    name: 'sketch-undone',
    surveys,
    async reach(app) {
      await selectNode(app, 'map-walls', -5);
      await app.tap('To line');
      await app.tap('Undo');
    },
  },
  {
    name: 'sketch-erasing',
    surveys,
    async reach(app) {
      await openSketchMode(app, 'Upper series');
      await app.tap('Erase');
      const [start, ...rest] = (await app.getPathPoints('map-walls')).slice(-12, -7);
      await app.sendTouch('touchStart', [start]);
      for (const point of rest) await app.sendTouch('touchMove', [point]);
    },
  },
  {
    name: 'sketch-long-names',
    surveys: [longNameSurvey],
    reach: (app) => selectNode(app, 'map-walls', 1),
  },
];
