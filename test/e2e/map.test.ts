import type { ScreenName } from '../../dev/browser/launch';
import { tapMap } from '../../dev/browser/sketchTouches';
import { buildSurvey, STRAIGHT_PASSAGE } from '../support/builders';
import { matchPoint } from '../support/sketchShapes';
import { startCountingCommits } from './support/countCommits';
import { startApp } from './support/startApp';

async function openMap(screen?: ScreenName) {
  const app = await startApp({ surveys: [buildSurvey(STRAIGHT_PASSAGE)], screen });
  await app.openSurvey('Upper series');
  await app.waitUntilSettled();
  return app;
}

test('pans with one finger', async () => {
  const app = await openMap();
  const [before] = await app.getPathPoints('map-stations');

  await app.drag([
    { x: 200, y: 200 },
    { x: 200, y: 320 },
  ]);
  await app.waitUntilSettled();

  const [after] = await app.getPathPoints('map-stations');
  expect(after.x).toBeCloseTo(before.x, 0);
  expect(after.y - before.y).toBeGreaterThan(90);
});

test('keeps the map under both fingers during a pinch', async () => {
  const app = await openMap();
  const getFingers = (gap: number) =>
    [-1, 1].map((sign) => ({ x: 195 + (sign * gap) / 2, y: 300 }));
  const getDistanceToNearestStation = async () =>
    Math.min(...(await app.getPathPoints('map-stations')).map(({ x }) => Math.abs(x - 195)));
  await app.sendTouch('touchStart', getFingers(60));
  // The first moves only activate the gesture.
  for (let gap = 70; gap <= 160; gap += 10) await app.sendTouch('touchMove', getFingers(gap));
  await app.waitUntilSettled();
  const before = await getDistanceToNearestStation();

  for (let gap = 170; gap <= 240; gap += 10) await app.sendTouch('touchMove', getFingers(gap));
  await app.sendTouch('touchEnd', []);
  await app.waitUntilSettled();

  expect((await getDistanceToNearestStation()) / before).toBeCloseTo(240 / 160, 1);
});

test('pans and zooms with no React render until the fingers lift', async () => {
  const app = await startApp({ surveys: [buildSurvey(STRAIGHT_PASSAGE)] });
  const getCommitCount = await startCountingCommits(app);
  await app.openSurvey('Upper series');
  await app.waitUntilSettled();
  await app.waitUntilSettled();
  const commitCount = await getCommitCount();

  for (let step = 0; step < 10; step++) {
    const fingers = [-1, 1].map((sign) => ({ x: 195 + sign * (30 + 8 * step), y: 250 + 8 * step }));
    await app.sendTouch(step === 0 ? 'touchStart' : 'touchMove', fingers);
  }
  expect(await getCommitCount()).toBe(commitCount);

  await app.sendTouch('touchEnd', []);
  await app.waitUntilSettled();
  expect(await getCommitCount()).toBeGreaterThan(commitCount);
});

test('pans with one finger again after sketch mode', async () => {
  const app = await openMap();
  const [before] = await app.getPathPoints('map-stations');
  await app.tap('Sketch');
  await app.tap('Done');

  await app.drag([
    { x: 200, y: 200 },
    { x: 200, y: 320 },
  ]);
  await app.waitUntilSettled();

  expect((await app.getPathPoints('map-stations'))[0].y - before.y).toBeGreaterThan(90);
});

test('continues from a tapped station', async () => {
  const app = await openMap();

  await tapMap(app, (await app.getPathPoints('map-stations'))[1]);
  await app.tap('Continue from here');

  expect(await app.getField('From').inputValue()).toBe('A1');
});

test('draws a tapped leg of the elevation vertically', async () => {
  const app = await openMap();
  await app.tap('Elevation');
  await app.waitUntilSettled();
  const [a0, a1, a2] = await app.getPathPoints('map-stations');

  await tapMap(app, { x: (a1.x + a2.x) / 2, y: a1.y });
  await app.tap('Vertical');

  expect(await app.getPathPoints('map-stations')).toEqual([a0, a1, a1, a2].map(matchPoint));
});

test('shows the leg directions above the survey on a small screen', async () => {
  const app = await openMap('small');
  await app.tap('Elevation');
  await app.waitUntilSettled();
  const [, a1] = await app.getPathPoints('map-stations');

  await tapMap(app, a1);

  const { y, height } = (await app.getControl('Vertical').boundingBox())!;
  expect(y + height).toBeLessThan(a1.y);
});
