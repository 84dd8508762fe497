import { typeShot } from '../../dev/browser/enterShot';
import type { PreviewApp } from '../../dev/browser/previewApp';
import { openSketchMode, tapMap } from '../../dev/browser/sketchTouches';
import type { Point } from '../../src/survey/types';
import { buildSurvey, STRAIGHT_PASSAGE } from '../support/builders';
import {
  buildCirclePath,
  buildCornerStroke,
  matchPoint,
  offsetPoint,
} from '../support/sketchShapes';
import { startCountingCommits } from './support/countCommits';
import { startApp } from './support/startApp';

let app: PreviewApp;
/** The page position of station A1, and a stroke that passes above it. */
let a1: Point;
let stroke: ReturnType<typeof buildCornerStroke>;

async function openSketch() {
  await openSketchMode(app, 'Upper series');
  await app.waitUntilSettled();
  a1 = (await app.getPathPoints('map-stations'))[1];
  stroke = buildCornerStroke(a1);
}

async function getWalls() {
  await app.waitUntilSettled();
  return (await app.page.getByTestId('map-walls').count()) ? app.getPathPoints('map-walls') : [];
}

async function getLivePath(testId: string) {
  await app.waitUntilSettled();
  return (await app.page.getByTestId(testId).getAttribute('d')) ?? '';
}

/** Moves one finger along `path` and leaves it down. */
async function startTrace(path: readonly Point[]) {
  await app.sendTouch('touchStart', [path[0]]);
  for (const point of path.slice(1)) await app.sendTouch('touchMove', [point]);
}

async function selectWall() {
  await app.tap('Select');
  await tapMap(app, stroke.nodes[1]);
  await app.waitForText('Wall · follows A1');
}

beforeEach(async () => {
  app = await startApp({ surveys: [buildSurvey(STRAIGHT_PASSAGE)] });
  await openSketch();
});

test('draws a wall under the finger, from touch-down', async () => {
  await app.trace(stroke.path);

  expect(await getWalls()).toEqual(stroke.nodes.map(matchPoint));
});

test('shows ink from touch-down until the wall is saved', async () => {
  await startTrace(stroke.path.slice(0, 1));
  expect(await getLivePath('live-ink')).toMatch(/^M/);

  await app.sendTouch('touchEnd', []);
  expect(await getLivePath('live-ink')).toBe('');
});

test('snaps to the end of a wall', async () => {
  const end = stroke.nodes[2];
  await app.trace(stroke.path);

  await app.drag([offsetPoint(end, 8, 6), offsetPoint(end, 130, 6)]);

  expect((await getWalls())[3]).toEqual(matchPoint(end));
});

test('closes a pillar', async () => {
  await app.trace(buildCirclePath(a1, 45, 0.97, 30));

  expect(await app.page.getByTestId('map-walls').getAttribute('d')).toMatch(/Z$/);
});

test('zooms and leaves no mark when a second finger lands in mid-stroke', async () => {
  const finger = stroke.nodes[2];
  const [a0Before] = await app.getPathPoints('map-stations');
  await startTrace(stroke.path);

  await app.drag(
    [finger, offsetPoint(finger, 20, 0)],
    [offsetPoint(finger, -80, 0), offsetPoint(finger, -120, 0)],
  );

  expect(await getWalls()).toEqual([]);
  expect(await getLivePath('live-ink')).toBe('');
  const [first, second] = await app.getPathPoints('map-stations');
  expect(second.x - first.x).toBeGreaterThan(1.1 * (a1.x - a0Before.x));
});

test('pans with two fingers, and then draws under the finger again', async () => {
  const createFinger = (x: number): [Point, Point] => [
    { x, y: 250 },
    { x, y: 370 },
  ];
  await app.drag(createFinger(150), createFinger(240));
  await app.waitUntilSettled();

  await app.trace(stroke.path);

  expect(await getWalls()).toEqual(stroke.nodes.map(matchPoint));
  expect((await app.getPathPoints('map-stations'))[1].y).toBeGreaterThan(a1.y + 80);
});

describe('with a wall', () => {
  beforeEach(() => app.trace(stroke.path));

  test('drags a node', async () => {
    const [start, corner, end] = stroke.nodes;
    await selectWall();

    await app.drag([offsetPoint(corner, 10, -10), offsetPoint(corner, 10, -70)]);

    expect(await getWalls()).toEqual([start, offsetPoint(corner, 0, -60), end].map(matchPoint));
  });

  test('erases across it, then undoes and redoes that', async () => {
    await app.tap('Erase');

    await app.drag([offsetPoint(a1, -100, -60), offsetPoint(a1, 100, -60)]);
    const pieces = await getWalls();
    expect(pieces).toHaveLength(7);

    await app.tap('Undo');
    await app.waitForText('Undid: erase wall');
    expect(await getWalls()).toEqual(stroke.nodes.map(matchPoint));

    await app.tap('Redo');
    expect(await getWalls()).toEqual(pieces);
  });

  test('keeps its undo step after the survey is left and opened again', async () => {
    await app.tap('Go back');
    await app.waitUntilSettled();
    await app.openSurvey('Upper series');

    await app.tap('Undo');

    expect(await getWalls()).toEqual([]);
  });

  test('acceptance 7: it moves with A1 when shot A0-A1 becomes 20 m long', async () => {
    const tenMetres = a1.x - (await app.getPathPoints('map-stations'))[0].x;
    await app.tap('Done');

    await app.openMenuItem('Shot list');
    await app.tap(/^A0 to A1/);
    await app.waitForText('Reverse shot');
    await typeShot(app, { length: 20 });
    await app.tap('Save');
    await app.waitUntilSettled();
    await app.tap('Go back');

    expect(await getWalls()).toEqual(
      stroke.nodes.map((node) => matchPoint(offsetPoint(node, tenMetres, 0))),
    );
    expect((await app.getPathPoints('map-stations'))[1]).toEqual(
      matchPoint(offsetPoint(a1, tenMetres, 0)),
    );
  });
});

test.each([
  ['a stroke', () => app.tap('Wall'), 'live-ink'],
  ['the eraser', () => app.tap('Erase'), 'live-erased'],
  ['a dragged node', selectWall, 'live-line'],
])('%s follows the finger with no React render', async (_, chooseTool, liveTestId) => {
  const getCommitCount = await startCountingCommits(app);
  await openSketch();
  await app.trace(stroke.path);
  await chooseTool();
  await app.waitUntilSettled();
  const commitCount = await getCommitCount();

  await startTrace(stroke.path);
  expect(await getLivePath(liveTestId)).not.toBe('');
  expect(await getCommitCount()).toBe(commitCount);

  await app.sendTouch('touchEnd', []);
  await app.waitUntilSettled();
  expect(await getCommitCount()).toBeGreaterThan(commitCount);
});
