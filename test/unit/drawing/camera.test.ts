import {
  type CameraTarget,
  createCamera,
  updateCamera,
  WORKING_SCALE,
} from '../../../src/drawing/camera';
import { toScreenPoint } from '../../../src/drawing/viewport';
import type { MapView } from '../../../src/survey/types';
import { buildSurvey, type ShotRow, STRAIGHT_PASSAGE } from '../../support/builders';
import { buildContent } from '../../support/sketchShapes';

const SIZE = { width: 390, height: 440 };

function buildTarget(rows: ShotRow[], view: MapView = 'plan'): CameraTarget {
  const content = buildContent(buildSurvey(rows), view);
  const newestStation = content.network.stations.at(-1);
  return { content, size: SIZE, highlight: null, lastShotId: `s${rows.length}`, newestStation };
}

const CAMERA = createCamera(buildTarget(STRAIGHT_PASSAGE));

test('stays still when a new station is in sight', () => {
  const target = buildTarget([...STRAIGHT_PASSAGE, ['A3', 'A4', 5, 300, 0]]);

  expect(updateCamera(CAMERA, target).viewport).toBe(CAMERA.viewport);
});

test('centres a new station that is out of sight, at the same zoom', () => {
  const { viewport } = updateCamera(
    CAMERA,
    buildTarget([...STRAIGHT_PASSAGE, ['A3', 'A4', 40, 90, 0]]),
  );

  expect(toScreenPoint({ x: 70, y: 0 }, viewport).x).toBeCloseTo(SIZE.width / 2);
  expect(viewport.scale).toBe(CAMERA.viewport.scale);
});

test('zooms in from an overview when a shot is added', () => {
  const rows: ShotRow[] = [['A0', 'A1', 500, 90, 0]];
  const target = buildTarget([...rows, ['A1', 'A2', 5, 0, 0]]);

  expect(updateCamera(createCamera(buildTarget(rows)), target).viewport.scale).toBe(WORKING_SCALE);
});

test('returns to where each view was left', () => {
  const panned = { ...CAMERA, viewport: { left: 100, top: 100, scale: 3 } };

  const inElevation = updateCamera(panned, buildTarget(STRAIGHT_PASSAGE, 'elevation'));

  expect(updateCamera(inElevation, buildTarget(STRAIGHT_PASSAGE)).viewport).toBe(panned.viewport);
});
