import {
  canRemoveNode,
  canToggleClosed,
  planAddLine,
  planAddPoint,
  planErase,
  planReplaceNodes,
} from '../../../src/survey/sketchEdits';
import { MAX_SKETCH_OFFSET_METRES } from '../../../src/survey/validation';
import {
  buildSketchLine,
  buildSketchPoint,
  buildSurvey,
  createIdSequence,
  STRAIGHT_PASSAGE,
} from '../../support/builders';
import { buildContent } from '../../support/sketchShapes';

const LINE = buildSketchLine({ order: 7 });
const CONTEXT = buildContent({ ...buildSurvey(STRAIGHT_PASSAGE), sketchLines: [LINE] });

const buildNodes = (...xs: number[]) => xs.map((x) => ({ x, y: 2 }));

test('anchors a new line to the station nearest to its midpoint', () => {
  const change = planAddLine(CONTEXT, { nodes: buildNodes(8, 30), isClosed: false }, 'wall', 'new');

  expect(change.sketchLines?.after).toEqual([
    buildSketchLine({
      id: 'new',
      order: 8,
      anchorStation: 'A2',
      points: [
        { dx: -12, dy: 2 },
        { dx: 10, dy: 2 },
      ],
    }),
  ]);
});

test('anchors by the positions of its own view', () => {
  const survey = buildSurvey([['A0', 'A1', 10, 0, 0]]);

  const change = planAddPoint(buildContent(survey, 'elevation'), { x: 9, y: 1 }, 'pitch', 'new');

  expect(change.sketchPoints?.after).toMatchObject([
    { view: 'elevation', anchorStation: 'A1', dx: -1, dy: 1 },
  ]);
});

test('stores absolute offsets while the survey has no station', () => {
  const change = planAddPoint(buildContent(buildSurvey()), { x: 4, y: 5 }, 'water', 'new');

  expect(change.sketchPoints?.after).toMatchObject([{ anchorStation: null, dx: 4, dy: 5 }]);
});

test('stores only offsets that a transfer file can hold', () => {
  const change = planAddPoint(buildContent(buildSurvey()), { x: -0.0001, y: 5e9 }, 'water', 'new');

  expect(change.sketchPoints?.after).toMatchObject([{ dx: 0, dy: MAX_SKETCH_OFFSET_METRES }]);
});

test('re-anchors a moved line, which keeps its id and order', () => {
  const change = planReplaceNodes(CONTEXT, LINE, buildNodes(28, 32), 'move wall');

  expect(change.sketchLines?.after).toMatchObject([{ id: LINE.id, order: 7, anchorStation: 'A3' }]);
});

test('re-anchors a moved point', () => {
  const change = planReplaceNodes(CONTEXT, buildSketchPoint(), buildNodes(21), 'move boulder');

  expect(change.sketchPoints?.after).toMatchObject([
    { id: 'p0', anchorStation: 'A2', dx: 1, dy: 2 },
  ]);
});

test('gives each piece of an erased line a row and an anchor of its own', () => {
  const split = {
    line: { ...LINE, closed: true },
    pieces: [buildNodes(0, 4), buildNodes(18, 22), buildNodes(28, 32)],
  };

  expect(planErase(CONTEXT, [split], [], createIdSequence()).sketchLines?.after).toMatchObject([
    { id: LINE.id, order: 7, anchorStation: 'A0', closed: false },
    { id: 'id-1', order: 8, anchorStation: 'A2', closed: false },
    { id: 'id-2', order: 9, anchorStation: 'A3', closed: false },
  ]);
});

test('a line of two nodes can neither close nor lose a node', () => {
  expect([canToggleClosed(LINE), canRemoveNode(LINE)]).toEqual([false, false]);
});

test('a closed line keeps three nodes', () => {
  const triangle = buildSketchLine({ closed: true, points: [...LINE.points, { dx: 0, dy: 5 }] });

  expect(canRemoveNode(triangle)).toBe(false);
});
