import { resolveReadings } from '../../src/survey/backsights';
import type { BacksightTolerances, Survey } from '../../src/survey/types';

export function countBacksightWarnings(survey: Survey, tolerances: BacksightTolerances): number {
  return survey.shots.filter(
    (shot) => resolveReadings(shot, survey.info.angleUnit, tolerances).status === 'warning',
  ).length;
}
