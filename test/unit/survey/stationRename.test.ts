import { applyChangeWithAnchoring } from '../../../src/survey/anchoring';
import { applyChange, invertChange } from '../../../src/survey/change';
import { DEFAULT_SETTINGS } from '../../../src/survey/settings';
import { getNameChanges, planStationRename } from '../../../src/survey/stationRename';
import {
  buildSketchLine,
  buildSketchPoint,
  buildSurvey,
  STRAIGHT_PASSAGE,
} from '../../support/builders';

const survey = {
  ...buildSurvey([...STRAIGHT_PASSAGE, ['A1', null, 2, 0, 0]]),
  sketchLines: [buildSketchLine()],
  sketchPoints: [buildSketchPoint()],
};
const [firstShot] = survey.shots;

function planRename(toName: string, length = firstShot.length) {
  const values = { ...firstShot, toName, length };
  return planStationRename(survey, firstShot, values, { before: 'A1', after: toName });
}

function applyRename(toName: string, length?: number) {
  const plan = planRename(toName, length);
  if (plan.outcome === 'refused') throw new Error(`The rename to ${toName} was refused`);
  return applyChangeWithAnchoring(survey, plan.change, DEFAULT_SETTINGS);
}

test('renames the station in every shot', () => {
  const names = applyRename('B1').survey.shots.map((shot) => `${shot.fromName} ${shot.toName}`);

  expect(names).toEqual(['A0 B1', 'B1 A2', 'A2 A3', 'B1 null']);
});

test('renames sketch anchors and keeps their offsets', () => {
  expect(applyRename('B1').survey).toMatchObject({
    sketchLines: [buildSketchLine({ anchorStation: 'B1' })],
    sketchPoints: [buildSketchPoint({ anchorStation: 'B1' })],
  });
});

test('saves the edited readings in the same change', () => {
  expect(applyRename('B1', 20).survey.shots[0].length).toBe(20);
});

test('one inverse change restores the survey after a merge', () => {
  const result = applyRename('A3');

  expect(applyChange(result.survey, invertChange(result.change))).toEqual(survey);
});

test.each([
  ['B1', 'rename'],
  ['A3', 'merge'],
  ['A2', 'refused'],
])('renaming A1 to %s has the outcome "%s"', (toName, outcome) => {
  expect(planRename(toName).outcome).toBe(outcome);
});

test.each([
  ['a reversal', { fromName: 'A1', toName: 'A0' }, []],
  ['a leg made a splay', { toName: null }, []],
  ['a new From', { fromName: 'B0' }, [{ before: 'A0', after: 'B0' }]],
])('finds the name changes of %s', (_name, fields, expectedChanges) => {
  expect(getNameChanges(firstShot, { ...firstShot, ...fields })).toEqual(expectedChanges);
});
