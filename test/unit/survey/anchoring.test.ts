import {
  applyChangeWithAnchoring,
  findMidpoint,
  getAbsolutePoints,
  getAnchorPosition,
} from '../../../src/survey/anchoring';
import { applyChange, invertChange, type SurveyChange } from '../../../src/survey/change';
import { getNetwork } from '../../../src/survey/network';
import { DEFAULT_SETTINGS } from '../../../src/survey/settings';
import { planAddShot, planDeleteShot, planEditShot } from '../../../src/survey/shotEdits';
import type { Shot, SketchLine, Survey } from '../../../src/survey/types';
import { buildShots, buildSketchLine, buildSurvey, STRAIGHT_PASSAGE } from '../../support/builders';

/** The line starts 1 m west and 2 m north of its anchor. */
function buildSketchedSurvey(fields: Partial<SketchLine>, rows = STRAIGHT_PASSAGE): Survey {
  return { ...buildSurvey(rows), sketchLines: [buildSketchLine(fields)] };
}

function commit(survey: Survey, change: SurveyChange) {
  return applyChangeWithAnchoring(survey, change, DEFAULT_SETTINGS).survey;
}

function deleteShot(survey: Survey, index: number) {
  return commit(survey, planDeleteShot(survey.shots[index]));
}

function addShot(survey: Survey, shot: Shot) {
  return commit(survey, planAddShot(survey, shot, shot));
}

function getLineStart(survey: Survey) {
  const [line] = survey.sketchLines;
  const position = getAnchorPosition(line, getNetwork(survey, DEFAULT_SETTINGS));
  return position && getAbsolutePoints(line, position)[0];
}

function expectLineStart(survey: Survey, x: number, y: number) {
  expect(getLineStart(survey)).toEqual({ x: expect.closeTo(x), y: expect.closeTo(y) });
}

test('acceptance 7: moves a line with its anchor when a shot is edited', () => {
  const survey = buildSketchedSurvey({ anchorStation: 'A1' });
  const [shot] = survey.shots;

  expectLineStart(commit(survey, planEditShot(shot, { ...shot, length: 20 })), 19, 2);
});

test('re-anchors to the nearest station, without moving, when the anchor is deleted', () => {
  const survey = deleteShot(buildSketchedSurvey({ anchorStation: 'A3' }), 2);

  expect(survey.sketchLines[0].anchorStation).toBe('A2');
  expectLineStart(survey, 29, 2);
});

test('stays in place in the cave when deleting the first shot moves the origin', () => {
  const survey = deleteShot(buildSketchedSurvey({ anchorStation: 'A0' }), 0);

  expectLineStart(survey, -11, 2);
});

test('keeps the absolute position when no station remains', () => {
  const survey = deleteShot(buildSketchedSurvey({}, STRAIGHT_PASSAGE.slice(0, 1)), 0);

  expect(survey.sketchLines[0].anchorStation).toBeNull();
  expectLineStart(survey, 9, 2);
});

test('hides a line whose anchor is disconnected', () => {
  expect(getLineStart(deleteShot(buildSketchedSurvey({ anchorStation: 'A3' }), 1))).toBeNull();
});

test('restores a hidden line when its anchor reconnects', () => {
  const original = buildSketchedSurvey({ anchorStation: 'A3' });

  const survey = addShot(deleteShot(original, 1), original.shots[1]);

  expect(survey.sketchLines).toEqual(original.sketchLines);
});

test('shows a hidden line where it last was when its anchor is deleted', () => {
  const disconnected = deleteShot(buildSketchedSurvey({ anchorStation: 'A3' }), 1);

  expectLineStart(deleteShot(disconnected, 1), 29, 2);
});

test('mirrors an elevation line when its passage is flipped', () => {
  const survey = buildSketchedSurvey({ view: 'elevation', anchorStation: 'A2' });
  const [shot] = survey.shots;
  const flip = { before: [shot], after: [{ ...shot, extend: 'left' as const }] };

  expectLineStart(commit(survey, { label: 'flip', shots: flip }), -19, 2);
});

test('includes the re-anchoring in the change, so that its inverse restores the survey', () => {
  const original = buildSketchedSurvey({ anchorStation: 'A3' });
  const deletion = planDeleteShot(original.shots[2]);

  const { survey, change } = applyChangeWithAnchoring(original, deletion, DEFAULT_SETTINGS);

  expect(applyChange(survey, invertChange(change))).toEqual(original);
});

test('finds the midpoint by length, not by node count', () => {
  const points = [0, 1, 2, 20].map((x) => ({ x, y: 0 }));

  expect(findMidpoint(points)).toEqual({ x: 10, y: 0 });
});

test('mirrors a hidden elevation line that reconnects in the other direction', () => {
  const rows = [...STRAIGHT_PASSAGE];
  rows[1] = ['A1', 'A2', 10, 90, 0, { extend: 'left' }];
  const disconnected = deleteShot(
    buildSketchedSurvey({ view: 'elevation', anchorStation: 'A3' }, rows),
    1,
  );

  expectLineStart(addShot(disconnected, buildShots(STRAIGHT_PASSAGE)[1]), 31, 2);
});

test('anchors a line that was drawn before the first shot', () => {
  const points = [9, 12].map((dx) => ({ dx, dy: 2 }));
  const empty = buildSketchedSurvey({ anchorStation: null, points }, []);

  const survey = addShot(empty, buildShots(STRAIGHT_PASSAGE)[0]);

  expect(survey.sketchLines[0].anchorStation).toBe('A1');
  expectLineStart(survey, 9, 2);
});
