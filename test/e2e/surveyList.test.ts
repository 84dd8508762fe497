import { PNG } from 'pngjs';

import { createSurvey } from '../../dev/browser/createSurvey';
import { importFile } from '../../dev/browser/importFile';
import type { PreviewApp } from '../../dev/browser/previewApp';
import { writeTransferFile } from '../../src/formats/transferWriter';
import { DEFAULT_SETTINGS } from '../../src/survey/settings';
import { buildSurvey, SQUARE_LOOP, STRAIGHT_PASSAGE } from '../support/builders';
import { startApp } from './support/startApp';

const surveys = [buildSurvey(SQUARE_LOOP)];

function buildSurveys(surveyCount: number) {
  return Array.from({ length: surveyCount }, (_, index) =>
    buildSurvey(STRAIGHT_PASSAGE, { id: `survey-${index}`, name: `Passage ${index}` }),
  );
}

async function swipeRow(app: PreviewApp, name: string, distance: number) {
  const { y } = (await app.getText(name).boundingBox())!;
  await app.drag([
    { x: 330, y },
    { x: 330 - distance, y },
  ]);
  await app.waitUntilSettled();
}

/** Returns the largest value of each channel on the screen, from 0 to 255. */
async function getChannelMaxima(app: PreviewApp) {
  const { data } = PNG.sync.read(await app.page.screenshot());
  const maxima = [0, 0, 0, 0];
  data.forEach((value, index) => (maxima[index % 4] = Math.max(maxima[index % 4], value)));
  return { red: maxima[0], greenOrBlue: Math.max(maxima[1], maxima[2]) };
}

async function expectRedScreen(app: PreviewApp) {
  await app.waitUntilSettled();
  const { red, greenOrBlue } = await getChannelMaxima(app);
  expect(red).toBeGreaterThan(240);
  expect(greenOrBlue).toBeLessThanOrEqual(48);
}

test('acceptance 1: a fresh install shows "No surveys yet" and Create', async () => {
  const app = await startApp();

  await app.waitForText('No surveys yet');

  expect(await app.getControl('Create').isVisible()).toBe(true);
});

test('acceptance 10: a text file is refused and the list is unchanged', async () => {
  const app = await startApp({ surveys });

  await importFile(app, Buffer.from('Bring spare batteries.'));
  await app.waitForText('Not a valid survey file');
  await app.tap('OK');
  await app.restart();

  await app.waitForText('Upper series');
  expect(await app.page.getByRole('button', { name: /station/ }).count()).toBe(1);
});

test('acceptance 12: red mode has red text on a dark background on every screen', async () => {
  const app = await startApp({ surveys, pixelRatio: 1 });

  await app.tap('Settings');
  await app.tap('Red');

  await app.tap('Go back');
  await expectRedScreen(app);
  await app.openSurvey('Upper series');
  await expectRedScreen(app);
  for (const label of ['Info', 'Shot list', 'Loops', 'Statistics', 'Export', 'Settings']) {
    await app.openMenuItem(label);
    await expectRedScreen(app);
  }
});

test('lists a created survey after a restart', async () => {
  const app = await startApp();

  await createSurvey(app, 'Inlet');
  await app.restart();

  expect(await app.getControl(/^Inlet/).innerText()).toContain('0 stations');
});

test('deletes a survey with a swipe and a confirmation', async () => {
  const app = await startApp({ surveys });

  await swipeRow(app, 'Upper series', 180);
  await app.tap('Delete');
  await app.restart();

  expect(await app.getText('No surveys yet').innerText()).toBe('No surveys yet');
});

test('returns a swiped row to its position on Cancel', async () => {
  const app = await startApp({ surveys });
  const boxBefore = (await app.getText('Upper series').boundingBox())!;

  await swipeRow(app, 'Upper series', 180);
  await app.tap('Cancel');
  await app.waitUntilSettled();

  expect((await app.getText('Upper series').boundingBox())!.x).toBeCloseTo(boxBefore.x, -1);
});

test('mounts few rows of a long list, and scrolls to an import that sorts last', async () => {
  const app = await startApp({ surveys: buildSurveys(100) });
  const oldSurvey = buildSurvey([], {
    id: 'old',
    name: 'Old dig',
    updatedAt: '2001-01-01T00:00:00Z',
  });

  await importFile(app, Buffer.from(writeTransferFile(oldSurvey, DEFAULT_SETTINGS)));
  await app.waitForText('Just imported');
  await app.waitUntilSettled();

  const { y } = (await app.getText('Old dig').boundingBox())!;
  expect(y).toBeGreaterThan(170);
  expect(y).toBeLessThan(720);
  expect(await app.page.getByRole('button', { name: /station/ }).count()).toBeLessThan(30);
});

test('mounts few rows of a long list while a survey covers it', async () => {
  const app = await startApp({ surveys: buildSurveys(100) });

  await app.openSurvey('Passage');
  await app.openMenuItem('Statistics');

  expect(await app.page.getByLabel(/^Passage \d/).count()).toBeLessThan(30);
});

test('shows the first matches of a search begun far down the list', async () => {
  const app = await startApp({ surveys: buildSurveys(100) });
  await app.getText('Passage').hover();
  await app.page.mouse.wheel(0, 8000);
  await app.waitUntilSettled();

  await app.getField('Search surveys').fill('passage 7');
  await app.waitUntilSettled();

  const cards = await app.page.getByRole('button', { name: /station/ }).all();
  const boxes = await Promise.all(cards.map((card) => card.boundingBox()));
  expect(boxes.length).toBeGreaterThan(0);
  expect(Math.min(...boxes.map((box) => box!.y))).toBeGreaterThan(150);
});

test('keeps the focused field of the form above the keyboard', async () => {
  const app = await startApp();
  await app.tap('Create');
  await app.getField('Instruments').tap();

  // A keyboard takes the same space from the screen.
  await app.page.setViewportSize({ width: 390, height: 420 });
  await app.waitUntilSettled();

  const field = (await app.getField('Instruments').boundingBox())!;
  const saveButton = (await app.getControl('Save').boundingBox())!;
  expect(field.y).toBeGreaterThan(100);
  expect(field.y + field.height).toBeLessThan(saveButton.y);
});
