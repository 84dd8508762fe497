import { PNG } from 'pngjs';

import { createSurvey } from '../../dev/browser/createSurvey';
import { enterShot, tapKeys, typeShot } from '../../dev/browser/enterShot';
import { exportFile } from '../../dev/browser/exportFile';
import { importFile } from '../../dev/browser/importFile';
import type { PreviewApp } from '../../dev/browser/previewApp';
import { getKeyNames } from '../../dev/browser/shotKeys';
import { tapMap } from '../../dev/browser/sketchTouches';
import { startApp } from './support/startApp';

const SURVEY_NAME = 'Sunday trip';

/** Types each shot as a book-keeper does: its readings with Next between them, then Add. */
async function enterReadings(app: PreviewApp, ...shots: string[]) {
  for (const shot of shots) {
    const keysByReading = shot.split(' ').map(getKeyNames);
    await tapKeys(app, [
      ...keysByReading.reduce((keys, next) => [...keys, 'Next', ...next]),
      'Add',
    ]);
  }
}

async function enterWithSwitch(app: PreviewApp, switchName: string, ...shots: string[]) {
  await app.tap(switchName);
  await enterReadings(app, ...shots);
  await app.tap(switchName);
}

async function surveyCave(app: PreviewApp) {
  await enterWithSwitch(app, 'Back', '9.1 10 -15 191 15', '7.6 355 -9 175 8', '5.5 24 -4 204 4');
  await enterWithSwitch(app, 'Splay', '1.8 290 0', '2.2 110 0', '3.1 0 90', '0.9 0 -90');

  // A loop from A3. The tape read 7.85 on its second leg.
  await enterReadings(app, '6.4 20 -5', '5.87 48 -12', '5.3 95 3', '8.1 131 8');
  await enterWithSwitch(app, 'Splay', '2.5 45 0', '1.4 225 0', '4.2 90 20');
  await enterWithSwitch(app, 'Back', '4.75 176 -6 356 6', '6.9 214 4 34 -4');
  await enterReadings(app, '7.2 251 10');
  await typeShot(app, { to: 'A3', length: 11.6, azimuth: 309, inclination: -2 });
  await app.waitForText(/^Closes a loop: 56.1 m/);
  await app.tap('Add');

  // A branch from A6, down a pitch.
  await enterShot(app, { from: 'A6', to: 'B1', length: 6.2, azimuth: 30, inclination: -8 });
  await enterReadings(app, '4.8 62 -3', '14.5  -90');
  await enterWithSwitch(app, 'Splay', '2 0 0', '2.4 90 0', '1.7 180 0', '2.1 270 0');
  await enterReadings(app, '7 80 -20', '5.6 105 -11', '8.3 71 -6', '4.4 40 -2', '6.1 12 -9');
  await enterReadings(app, '9.4 345 -4', '3.9 310 2', '5.2 332 -7', '7.7 8 -12', '6.6 35 -3');
  await enterReadings(app, '4.1 58 0', '5.9 84 -5', '3.6 120 -18', '8.8 97 -4', '6.3 66 1');
}

async function sketchBothViews(app: PreviewApp) {
  await app.tap('Sketch');
  for (const view of ['Elevation', 'Plan']) {
    await app.tap(view);
    await app.tap('Fit to screen');
    await app.tap('Wall');
    await app.waitUntilSettled();
    const stations = (await app.getPathPoints('map-stations')).slice(0, 5);
    await app.trace(stations.map(({ x, y }) => ({ x: x - 14, y: y - 14 })));
    await app.tap('Point');
    await app.tap('Boulder');
    await tapMap(app, stations[2]);
  }
  await app.tap('Done');
}

async function correctLoop(app: PreviewApp) {
  await app.openMenuItem('Loops');
  await app.waitForText('1 loop, above your 1% tolerance');
  await app.waitForText('A4 → A5 · length 5.87 m');
  await app.tap('Open shot');
  await app.waitUntilSettled();
  await typeShot(app, { length: 7.85 });
  await app.tap('Save');
  await app.waitForText('1 loop, within your 1% tolerance');
}

async function deleteSurvey(app: PreviewApp) {
  await app.tap('Edit');
  await app.tap(`Delete ${SURVEY_NAME}`);
  await app.tap('Delete');
  await app.waitForText('No surveys yet');
}

async function openExport(app: PreviewApp) {
  await app.openSurvey(SURVEY_NAME);
  await app.openMenuItem('Export');
}

test('a whole trip survives a restart, every export, a delete and an import', async () => {
  const app = await startApp();
  await createSurvey(app, SURVEY_NAME);
  await surveyCave(app);
  await sketchBothViews(app);
  await correctLoop(app);

  await app.restart();
  await openExport(app);
  const transferFile = (await exportFile(app, 'App transfer file')).bytes;
  const survey = JSON.parse(transferFile.toString());
  expect(survey.shots).toHaveLength(40);
  expect(survey.sketchLines).toMatchObject([{ view: 'elevation' }, { view: 'plan' }]);
  expect(survey.sketchPoints).toMatchObject([{ view: 'elevation' }, { view: 'plan' }]);
  const csv = (await exportFile(app, 'CSV')).bytes.toString();
  expect(csv).toContain('A4,A5,7.85,48,-12,,');
  expect(csv).toContain('B2,B3,14.5,0,-90,,');
  expect((await exportFile(app, 'SVG')).bytes.toString()).toContain('>B18</text>');
  expect((await exportFile(app, 'Therion')).bytes.toString()).toContain('A0 A1 9.1 10.5 -15');
  expect(PNG.sync.read((await exportFile(app, 'PNG')).bytes).width).toBeGreaterThan(1000);

  await app.restart();
  await deleteSurvey(app);
  await importFile(app, transferFile);
  await openExport(app);
  expect((await exportFile(app, 'App transfer file')).bytes).toEqual(transferFile);
}, 600_000);
