import { DEFAULT_SETTINGS } from '../../../src/survey/settings';
import {
  countDisconnectedStations,
  planDeleteShot,
  planEditShot,
} from '../../../src/survey/shotEdits';
import { buildSurvey, type ShotRow, SQUARE_LOOP, STRAIGHT_PASSAGE } from '../../support/builders';

test.each<[string, ShotRow[], number, number]>([
  ['a leg in the middle of a passage', STRAIGHT_PASSAGE, 1, 2],
  ['the last leg', STRAIGHT_PASSAGE, 2, 0],
  ['the first leg', STRAIGHT_PASSAGE, 0, 0],
  ['a leg of a loop', SQUARE_LOOP, 1, 0],
  ['a repeated leg', [...STRAIGHT_PASSAGE, ['A2', 'A1', 10, 270, 0]], 1, 0],
  ['the leg to a station that has a splay', [...STRAIGHT_PASSAGE, ['A3', null, 1, 0, 0]], 2, 1],
])('counts the stations disconnected by deleting %s', (_name, rows, index, expectedCount) => {
  const survey = buildSurvey(rows);
  const change = planDeleteShot(survey.shots[index]);

  const count = countDisconnectedStations(survey, change, DEFAULT_SETTINGS);

  expect(count).toBe(expectedCount);
});

test('an edit removes a back reading that the new values lack', () => {
  const [shot] = buildSurvey([['A0', 'A1', 10, 0, 0, { backAzimuth: 180 }]]).shots;
  const values = { fromName: 'A0', toName: 'A1', length: 10, azimuth: 0, inclination: 0 };

  expect(planEditShot(shot, values).shots?.after[0]).not.toHaveProperty('backAzimuth');
});
