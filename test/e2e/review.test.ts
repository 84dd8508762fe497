import { enterShot, typeShot } from '../../dev/browser/enterShot';
import type { PreviewApp } from '../../dev/browser/previewApp';
import type { ShotText } from '../../dev/browser/shotKeys';
import { buildSurvey, type ShotRow, SQUARE_LOOP } from '../support/builders';
import { SQUARE_LOOP_TEXT } from '../support/squareLoopText';
import { startApp } from './support/startApp';

const AMBER = 'rgb(255, 176, 32)';
const GREEN = 'rgb(54, 185, 124)';

/** A loop whose second length, 5.8, is typed with its digits swapped. */
const MISTAKEN_LOOP_TEXT: ShotText[] = [
  { length: 12.4, azimuth: 21, inclination: 14 },
  { length: 8.5, azimuth: 83, inclination: -31 },
  { length: 14.3, azimuth: 147, inclination: 6 },
  { length: 7.15, azimuth: 236, inclination: -22 },
  { to: 'A0', length: 12.2, azimuth: 288, inclination: 5.5 },
];

async function openSurvey(rows: ShotRow[] = []) {
  const app = await startApp({ surveys: [buildSurvey(rows)] });
  await app.openSurvey('Upper series');
  return app;
}

async function enterShots(shots: ShotText[]) {
  const app = await openSurvey();
  for (const shot of shots) await enterShot(app, shot);
  return app;
}

function getLoopButtons(app: PreviewApp) {
  return app.page.getByRole('button', { name: /Show on map$/ });
}

test('acceptance 6: lists one amber loop of 39 m that misses by 1 m', async () => {
  const app = await enterShots(SQUARE_LOOP_TEXT);

  await app.openMenuItem('Loops');

  const loop = getLoopButtons(app);
  expect(await loop.count()).toBe(1);
  expect(await loop.textContent()).toMatch(/1\.00 m in 39\.0\sm/);
  expect(await loop.getByText('2.56%').evaluate((text) => getComputedStyle(text).color)).toBe(
    AMBER,
  );
});

test('acceptance 8: shows a length of 39 m, 4 stations and a depth range of 0', async () => {
  const app = await enterShots(SQUARE_LOOP_TEXT);

  await app.openMenuItem('Statistics');

  expect(await app.page.getByLabel(/^Surveyed length/).textContent()).toContain('39.0 m');
  expect(await app.getText('4 stations · 4 shots').isVisible()).toBe(true);
  expect(await app.page.getByLabel(/^Depth range/).textContent()).toContain('0.0 m');
});

test('leads from an amber loop through its suspect to a good loop', async () => {
  const app = await enterShots(MISTAKEN_LOOP_TEXT);
  await app.openMenuItem('Loops');
  await app.waitForText('1 loop, above your 1% tolerance');
  await app.waitForText('A1 → A2 · length 8.50 m');
  const prediction = await app.getText(/swapped and it is 5\.80 m/).textContent();

  await app.tap('Open shot');
  await app.waitUntilSettled();
  await typeShot(app, { length: 5.8 });
  await app.tap('Save');

  await app.waitForText('1 loop, within your 1% tolerance');
  const percent = await getLoopButtons(app).getByText(/%$/).textContent();
  expect(prediction).toContain(`this loop closes to ${percent}.`);
});

test('undoes a correction from the Loops screen', async () => {
  const app = await openSurvey(SQUARE_LOOP);
  await app.openMenuItem('Loops');
  await app.tap('Open shot');
  await app.waitUntilSettled();
  await typeShot(app, { length: 9 });
  await app.tap('Save');
  await app.waitForText('1 loop, within your 1% tolerance');

  await app.tap('Undo');

  await app.waitForText('1 loop, above your 1% tolerance');
  expect(await getLoopButtons(app).textContent()).toContain('2.56%');
});

test('draws the gap of a tapped loop to scale on the map', async () => {
  const app = await openSurvey(SQUARE_LOOP);
  await app.openMenuItem('Loops');

  await app.tap(/Show on map$/);
  await app.waitUntilSettled();

  const [a0, , , a3] = await app.getPathPoints('map-highlight');
  const [gapStart, gapEnd] = await app.getPathPoints('map-gap');
  expect((gapStart.x - gapEnd.x) / (a3.x - a0.x)).toBeCloseTo(0.1, 2);
});

test('mounts only the loops near the screen', async () => {
  const rows = Array.from({ length: 200 }, (_, index): ShotRow[] => [
    ['A0', `B${index}`, 10, 0, 0],
    [`B${index}`, `C${index}`, 10, 90, 0],
    [`C${index}`, 'A0', 15, 225, 0],
  ]).flat();
  const app = await openSurvey(rows);

  await app.openMenuItem('Loops');

  await app.waitForText('200 of 200 loops');
  expect(await getLoopButtons(app).count()).toBeLessThan(10);
});

test('draws each depth bar to scale, level with its label', async () => {
  const app = await openSurvey([['A0', 'A1', 3, 0, -30]]);

  await app.openMenuItem('Statistics');

  const bars = await app.page.getByTestId('depth-bars').evaluate((chart, color) => {
    const views = [...chart.querySelectorAll('div')];
    return views
      .filter((view) => getComputedStyle(view).backgroundColor === color)
      .map((view) => view.getBoundingClientRect().toJSON());
  }, GREEN);
  const label = (await app.page.getByLabel('−1 to −2 m: 1.0 m').boundingBox())!;
  const [first, last] = [bars[0], bars.at(-1)];
  expect(last.width / first.width).toBeCloseTo(0.5, 1);
  expect(last.y + last.height / 2).toBeCloseTo(label.y + label.height / 2, 0);
});
