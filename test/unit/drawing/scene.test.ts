import { addGeneratedSketch } from '../../../dev/bench/generatedCaves';
import { intersectsBounds } from '../../../src/drawing/bounds';
import { LABEL_FONT_SIZE } from '../../../src/drawing/labels';
import { buildScene, getCanvasFrame } from '../../../src/drawing/scene';
import { MAX_SCALE, MIN_SCALE } from '../../../src/drawing/viewport';
import { getNetwork } from '../../../src/survey/network';
import { DEFAULT_SETTINGS } from '../../../src/survey/settings';
import type { MapView, Survey } from '../../../src/survey/types';
import {
  buildSketchLine,
  buildSurvey,
  type ShotRow,
  SQUARE_LOOP,
  STRAIGHT_PASSAGE,
} from '../../support/builders';

/** Draws a frame of 600 by 1,200 points with the origin at its centre. */
function draw(survey: Survey, scale: number, view: MapView = 'plan', currentStationName = '') {
  const content = { ...survey, network: getNetwork(survey, DEFAULT_SETTINGS), view };
  const frame = { left: -300 / scale, top: 600 / scale, scale, width: 600, height: 1200 };
  return buildScene(content, frame, currentStationName);
}

/** A spiral of 8,000 legs with two splays at each station, and 100,000 sketch nodes. */
const LARGE_SURVEY = addGeneratedSketch(
  buildSurvey(
    Array.from({ length: 8000 }, (_, index): ShotRow[] => [
      [`S${index}`, `S${index + 1}`, 6, (Math.sqrt(index) * 90) % 360, 0],
      [`S${index}`, null, 2, 0, 0],
      [`S${index}`, null, 2, 180, 0],
    ]).flat(),
  ),
  100_000,
);

const SCALES = [MIN_SCALE, 0.1, 0.3, 0.6, 1, 1.5, 2.5, 4, 8, 16, 50, MAX_SCALE];

test('draws a passage as one run of segments', () => {
  expect(draw(buildSurvey(STRAIGHT_PASSAGE), 5).paths.centerline).toBe(
    'M3000 6000L3500 6000L4000 6000L4500 6000',
  );
});

test('draws the closing leg between its two stations', () => {
  expect(draw(buildSurvey(SQUARE_LOOP), 5).paths.closingLegs).toBe('M3500 6000L3000 6000');
});

test('draws a leg that crosses the frame with both ends outside it', () => {
  const survey = buildSurvey([
    ['A0', 'A1', 100, 270, 0],
    ['A1', 'A2', 200, 90, 0],
  ]);

  expect(draw(survey, 10).paths.centerline).toContain('L13000 6000');
});

test('leaves out disconnected stations', () => {
  const survey = buildSurvey([...STRAIGHT_PASSAGE, ['B0', 'B1', 5, 0, 0]]);

  expect(draw(survey, 5).labels.map(({ name }) => name)).toEqual(['A0', 'A1', 'A2', 'A3']);
});

test('draws a sketch line only in its own view', () => {
  const survey = { ...buildSurvey(STRAIGHT_PASSAGE), sketchLines: [buildSketchLine()] };

  expect(draw(survey, 5, 'plan').paths.walls).toMatch(/^M3450 5900C/);
  expect(draw(survey, 5, 'elevation').paths.walls).toBe('');
});

test('always labels the current station', () => {
  expect(draw(LARGE_SURVEY, 0.3, 'plan', 'S4321').labels[0].name).toBe('S4321');
});

test.each(SCALES)('holds a large cave to 12,000 vertices at scale %d', (scale) => {
  const data = Object.values(draw(LARGE_SURVEY, scale).paths).join('');

  expect(data.match(/[MLC]/g)!.length).toBeLessThanOrEqual(12_000);
});

test.each(SCALES)('overlaps no labels at scale %d', (scale) => {
  const boxes = draw(LARGE_SURVEY, scale).labels.map(({ name, x, y }) => ({
    minX: x,
    maxX: x + name.length * LABEL_FONT_SIZE * 0.6,
    minY: y - LABEL_FONT_SIZE * 0.8,
    maxY: y,
  }));

  const overlapping = boxes.filter((box) =>
    boxes.some((other) => other !== box && intersectsBounds(box, other)),
  );

  expect(overlapping).toEqual([]);
});

test('keeps the canvas of a tablet under 8 megapixels', () => {
  const frame = getCanvasFrame({ left: 0, top: 0, scale: 1 }, { width: 1366, height: 960 }, 2);

  expect(frame.width * frame.height * 2 ** 2).toBeLessThanOrEqual(8_000_000);
});

test('leaves out station dots that would cover their legs', () => {
  const survey = buildSurvey([['A0', 'A1', 2, 90, 0]]);

  expect([4, 8].map((scale) => draw(survey, scale).paths.stations !== '')).toEqual([false, true]);
});
