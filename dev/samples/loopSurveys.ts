import type { Survey } from '../../src/survey/types';
import { createSampleSurvey } from './sampleSurvey';
import { buildShots, buildSurvey, type ShotRow } from './surveyBuilder';

/** Closes a second, good loop from the sample's side branch. */
const SECOND_LOOP_ROWS: ShotRow[] = [
  ['B2', 'B3', 7.4, 71, -8],
  ['B3', 'A3', 12.05, 138.5, -31],
];

/** The sample cave with two loops. The azimuth of A5–A6 is 187, but was entered as 178. */
export function createMistakenSurvey(): Survey {
  const survey = createSampleSurvey();
  const addedShots = buildShots(SECOND_LOOP_ROWS).map((shot) => {
    const order = survey.shots.length + shot.order;
    return { ...shot, id: `s${order}`, order };
  });
  const shots = survey.shots.map((shot) =>
    shot.fromName === 'A5' ? { ...shot, azimuth: 178 } : shot,
  );
  return { ...survey, shots: [...shots, ...addedShots] };
}

/** One loop in feet and grads: down a deep spiral and up again, with the longest names allowed. */
export function createHugeLoopSurvey(): Survey {
  const legCount = 60;
  const getName = (index: number): string =>
    `lower-streamway.beyond-the-second-sump${index % legCount}`;
  const rows = Array.from({ length: legCount }, (_, index): ShotRow => {
    const inclination = index < legCount / 2 ? -8 : 8;
    const azimuth = (index * 400) / legCount;
    return [
      getName(index),
      getName(index + 1),
      1600,
      index === 20 ? azimuth + 200 : azimuth,
      inclination,
    ];
  });
  return buildSurvey(rows, { lengthUnit: 'ft', angleUnit: 'grad' });
}
