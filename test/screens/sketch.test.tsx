import { act, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { Point } from '../../src/survey/types';
import { buildSurvey, STRAIGHT_PASSAGE } from '../support/builders';
import { getFormControl, typeShot } from '../support/enterShot';
import {
  createDragEvents,
  createTouchEvent,
  firePan,
  fireUnfinishedPan,
  getPathPoints,
  getStationSpacing,
  pinch,
  trace,
} from '../support/mapGestures';
import { advanceTime, openMenuItem, press, renderWorkspace } from '../support/renderApp';
import {
  buildCirclePath,
  buildCornerStroke,
  matchPoint,
  offsetPoint,
} from '../support/sketchShapes';

const SURVEY = buildSurvey(STRAIGHT_PASSAGE);

let app: Awaited<ReturnType<typeof renderWorkspace>>;
/** The screen position of station A1, and a stroke that passes above it. */
let a1: Point;
let stroke: ReturnType<typeof buildCornerStroke>;

const getWalls = () => getPathPoints('map-walls');
const loadSurvey = async () => (await app.repository.loadSurvey(SURVEY.info.id))!.survey;
const pressBack = () => act(() => app.device.pressBack());

beforeEach(async () => {
  app = await renderWorkspace(SURVEY);
  a1 = getPathPoints('map-stations')[1];
  stroke = buildCornerStroke(a1);
  await press('Sketch');
});

describe('sketch mode', () => {
  test('keeps the view and the half-typed shot', async () => {
    await press('Done');
    await typeShot({ length: 6.5 });

    await press('Sketch');
    await trace(stroke.path);
    await press('Done');

    expect(getPathPoints('map-stations')[1]).toEqual(a1);
    expect(getFormControl('Length')).toHaveDisplayValue('6.5');
  });

  test('Back closes the picker, and then sketch mode', async () => {
    await press('Point');

    await pressBack();
    expect(screen.queryByLabelText('Point symbol')).toBeNull();
    expect(screen.getByText('Sketch · plan')).toBeOnTheScreen();

    await pressBack();
    expect(screen.queryByText('Sketch · plan')).toBeNull();
  });

  test.each(['map-pan', 'map-pinch'])('every callback of %s is a worklet', (testId) => {
    expect(getByGestureTestId(testId).handlers.isWorklet).not.toContain(false);
  });
});

describe('drawing', () => {
  test('draws a wall under the finger, and does not pan', async () => {
    await trace(stroke.path);

    expect(getWalls()).toEqual(stroke.nodes.map(matchPoint));
    expect(getPathPoints('map-stations')[1]).toEqual(a1);
  });

  test('does not render the map until the finger lifts', async () => {
    const mapProps = screen.getByLabelText('Plan of the survey').props;

    await fireUnfinishedPan(createDragEvents(stroke.path));

    expect(screen.getByLabelText('Plan of the survey').props).toBe(mapProps);
  });

  test('draws a closed generic line in the elevation', async () => {
    await press('Elevation');
    await press('Line');

    await trace(buildCirclePath(a1, 40));

    expect((await loadSurvey()).sketchLines).toMatchObject([
      { view: 'elevation', type: 'generic', closed: true },
    ]);
  });

  test('leaves nothing after a tap', async () => {
    await trace([a1, offsetPoint(a1, 3, 2)]);

    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  test('zooms and leaves no mark when a second finger lands in mid-stroke', async () => {
    const spacing = getStationSpacing();
    const end = stroke.path.at(-1)!;

    await fireUnfinishedPan([...createDragEvents(stroke.path), createTouchEvent('down', a1, 2)]);
    await pinch(a1, 1.5);
    await firePan([
      createTouchEvent('up', a1, 1),
      createTouchEvent('move', offsetPoint(end, 50, 50)),
      createTouchEvent('up', end, 0),
    ]);

    expect(getStationSpacing()).toBeCloseTo(1.5 * spacing, 0);
    expect(getWalls()).toEqual([]);
  });

  test('discards a stroke that the system cancels', async () => {
    await firePan([...createDragEvents(stroke.path), createTouchEvent('cancel', a1, 0)]);

    expect(getWalls()).toEqual([]);
  });

  test('adds the symbol chosen in the picker', async () => {
    await press('Point');
    await press('Water');

    await trace([offsetPoint(a1, 10, 30)]);

    expect((await loadSurvey()).sketchPoints).toMatchObject([
      { kind: 'water', anchorStation: 'A1' },
    ]);
  });
});

describe('with a wall', () => {
  beforeEach(() => trace(stroke.path));

  test('undo removes it and says so', async () => {
    await press('Undo');

    expect(getWalls()).toEqual([]);
    expect(screen.getByText('Undid: draw wall')).toBeOnTheScreen();
  });

  test('redo brings it back', async () => {
    await press('Undo');

    await press('Redo');

    expect(getWalls()).toEqual(stroke.nodes.map(matchPoint));
  });

  test('one swipe across it splits it, in one undo step', async () => {
    await press('Erase');

    await trace([offsetPoint(a1, -100, -60), offsetPoint(a1, 100, -60)]);
    expect((await loadSurvey()).sketchLines).toHaveLength(3);

    await press('Undo');
    expect(getWalls()).toEqual(stroke.nodes.map(matchPoint));
  });

  test('acceptance 7: it moves with A1 when shot A0-A1 becomes 20 m long', async () => {
    const tenMetres = getStationSpacing();
    await press('Done');

    await openMenuItem('Shot list');
    await press(/^A0 to A1/);
    await typeShot({ length: 20 });
    await press('Save');
    await press('Go back');
    await advanceTime();

    expect(getPathPoints('map-stations')[1]).toEqual(matchPoint(offsetPoint(a1, tenMetres, 0)));
    expect(getWalls()).toEqual(
      stroke.nodes.map((node) => matchPoint(offsetPoint(node, tenMetres, 0))),
    );
  });
});

describe('with a selected wall', () => {
  beforeEach(async () => {
    await trace(stroke.path);
    await press('Select');
    await trace([stroke.nodes[1]]);
  });

  test('shows its nodes and its anchor station', () => {
    expect(getPathPoints('selection-handles')).toHaveLength(3);
    expect(screen.getByText('Wall · follows A1')).toBeOnTheScreen();
  });

  test('drags a node that is gripped off centre', async () => {
    const [start, corner, end] = stroke.nodes;

    await trace([offsetPoint(corner, 15, -15), offsetPoint(corner, 15, -55)]);

    expect(getWalls()).toEqual([start, offsetPoint(corner, 0, -40), end].map(matchPoint));
  });

  test('pans when a drag starts away from it', async () => {
    const start = offsetPoint(a1, 100, 100);
    await fireUnfinishedPan([createTouchEvent('down', start)]);

    await firePan([
      { translationX: 0, translationY: 50 },
      createTouchEvent('move', offsetPoint(start, 0, 50)),
      createTouchEvent('up', start, 0),
    ]);

    expect(getPathPoints('map-stations')[1]).toEqual(matchPoint(offsetPoint(a1, 0, 50)));
  });

  test('moves it whole, to a new anchor', async () => {
    await press('Move');

    await trace([a1, offsetPoint(a1, 100, 0)]);

    expect(getWalls()).toEqual(stroke.nodes.map((node) => matchPoint(offsetPoint(node, 100, 0))));
    expect((await loadSurvey()).sketchLines).toMatchObject([{ anchorStation: 'A2' }]);
  });

  test.each([
    ['Add node', [{ points: { length: 4 } }]],
    ['Remove node', [{ points: { length: 2 } }]],
    ['To line', [{ type: 'generic' }]],
    ['Close line', [{ closed: true }]],
    ['Delete', []],
  ])('"%s" is saved', async (label, expectedLines) => {
    await press(label);

    expect((await loadSurvey()).sketchLines).toMatchObject(expectedLines);
  });

  test('Back deselects it and stays in sketch mode', async () => {
    await pressBack();

    expect(getPathPoints('selection-handles')).toEqual([]);
    expect(screen.getByText('Sketch · plan')).toBeOnTheScreen();
  });
});
