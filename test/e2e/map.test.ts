import { buildSurvey, STRAIGHT_PASSAGE } from '../support/builders';
import { startApp } from './support/startApp';

async function openMap() {
  const app = await startApp({ surveys: [buildSurvey(STRAIGHT_PASSAGE)] });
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
