import { screen } from '@testing-library/react-native';

import { createSampleSurvey } from '../../dev/samples/sampleSurvey';
import { addSketch } from '../../dev/samples/sketchBuilder';
import { buildSurvey, type ShotRow, STRAIGHT_PASSAGE } from '../support/builders';
import { enterShot, getFormControl } from '../support/enterShot';
import {
  createDragEvents,
  fireGesture,
  fireUnfinishedPan,
  getPathPoints,
  getStationSpacing,
  pinch,
  trace,
} from '../support/mapGestures';
import { MAP_SIZE, openMenuItem, press, renderWorkspace } from '../support/renderApp';
import { buildPolygonPath, matchPoint, offsetPoint } from '../support/sketchShapes';

const SURVEY = buildSurvey(STRAIGHT_PASSAGE);
const CENTER = { x: MAP_SIZE.width / 2, y: MAP_SIZE.height / 2 };
const DOWNWARD_DRAG = buildPolygonPath(
  [
    [200, 100],
    [200, 180],
  ],
  4,
);

const getStations = () => getPathPoints('map-stations');

/** 1,200 stations in 30 parallel passages, each with a wall and symbols. */
function buildLargeSurvey() {
  const rows: ShotRow[] = [];
  for (let index = 1; index < 1200; index++) {
    const isNewPassage = index % 40 === 0;
    rows.push([`S${index - (isNewPassage ? 40 : 1)}`, `S${index}`, 5, isNewPassage ? 0 : 90, 0]);
  }
  const offsets = Array.from({ length: 30 }, (_, index) => 5 * index + 2);
  return addSketch(buildSurvey(rows), 'plan', [
    ...offsets.map((y) => ['wall', `0,${y} 100,${y} 200,${y}`]),
    ['boulder', offsets.map((y) => `100,${y}`).join(' ')],
  ]);
}

test('shows the station count and the length', async () => {
  await renderWorkspace(SURVEY);

  expect(screen.getByText('4 stations · 30.0 m')).toBeOnTheScreen();
});

test('opens a screen from the drawer', async () => {
  await renderWorkspace(SURVEY);

  await openMenuItem('Loops');

  expect(screen.getByRole('heading', { name: 'Loops' })).toBeOnTheScreen();
});

describe('moving the map', () => {
  beforeEach(() => renderWorkspace(SURVEY));

  test('pans with one finger', async () => {
    const [before] = getStations();

    await trace(DOWNWARD_DRAG);

    expect(getStations()[0]).toEqual(matchPoint(offsetPoint(before, 0, 80)));
  });

  test('does not render during a pan', async () => {
    const mapProps = screen.getByLabelText('Plan of the survey').props;

    await fireUnfinishedPan(createDragEvents(DOWNWARD_DRAG));

    expect(screen.getByLabelText('Plan of the survey').props).toBe(mapProps);
  });

  test('zooms about the fingers', async () => {
    const [first, second] = getStations();

    await pinch(first, 1.5);

    const expectedSecond = offsetPoint(first, 1.5 * (second.x - first.x), 0);
    expect(getStations().slice(0, 2)).toEqual([first, expectedSecond].map(matchPoint));
  });

  test('zooms in on a double tap', async () => {
    const spacing = getStationSpacing();

    await fireGesture('map-double-tap', [CENTER, CENTER, CENTER]);

    expect(getStationSpacing()).toBeCloseTo(2 * spacing, 0);
  });

  test('fits the cave again', async () => {
    const fitted = getStations();
    await pinch(CENTER, 4);

    await press('Fit to screen');

    expect(getStations()).toEqual(fitted);
  });

  test('keeps the newest station in sight', async () => {
    await enterShot({ length: 80, azimuth: 90, inclination: 0 });

    expect(getStations()).toEqual([matchPoint(CENTER)]);
  });
});

describe('stations', () => {
  const tapStation = (index: number) => fireGesture('map-tap', Array(3).fill(getStations()[index]));

  test('continues from a tapped station', async () => {
    await renderWorkspace(SURVEY);

    await tapStation(1);
    await press('Continue from here');

    expect(getFormControl('From')).toHaveDisplayValue('A1');
  });

  test('offers no direction in plan', async () => {
    await renderWorkspace(SURVEY);

    await tapStation(1);

    expect(screen.queryByRole('radio', { name: 'Left' })).toBeNull();
  });

  test('draws a leg of the elevation to the left, and the legs beyond it', async () => {
    await renderWorkspace(SURVEY);
    await press('Elevation');
    const [a0, a1, a2] = getStations();

    await tapStation(2);
    await press('Left');

    expect(getStations().slice(0, 3)).toEqual(
      [a0, a1, offsetPoint(a1, a1.x - a2.x, 0)].map(matchPoint),
    );
  });
});

test('shows a sketch of its own in each view', async () => {
  await renderWorkspace(createSampleSurvey());
  const planWalls = getPathPoints('map-walls');

  await press('Elevation');

  expect(screen.getByLabelText('Elevation of the survey')).toBeOnTheScreen();
  expect(getPathPoints('map-walls')).not.toHaveLength(planWalls.length);
});

test('draws fewer than 300 SVG elements at any zoom', async () => {
  await renderWorkspace(buildLargeSurvey());
  await press('Sketch');
  await pinch(CENTER, 0.001);

  const elementCounts = [];
  for (let step = 0; step < 16; step++) {
    await pinch(CENTER, 2);
    elementCounts.push(
      screen.getByTestId('map').queryAll(({ type }) => type.startsWith('RNSVG')).length,
    );
  }

  expect(Math.max(...elementCounts)).toBeGreaterThan(100);
  expect(Math.max(...elementCounts)).toBeLessThan(300);
});
