import type { SurveyRepository } from '../src/db/repository';
import { getSummary } from '../src/db/summary';
import { createDraft } from '../src/survey/draft';
import { getNetwork } from '../src/survey/network';
import { DEFAULT_SETTINGS } from '../src/survey/settings';
import type { Survey } from '../src/survey/types';

/** Writes `surveys` to an open repository, as if the user had recorded them. */
export async function seedRepository(
  repository: SurveyRepository,
  surveys: readonly Survey[],
): Promise<void> {
  for (const survey of surveys) {
    const network = getNetwork(survey, DEFAULT_SETTINGS);
    const draft = createDraft(survey.shots, network);
    const header = {
      info: survey.info,
      draft,
      summary: getSummary(network),
      exportedVersion: null,
    };
    await repository.putSurvey(header, survey);
  }
}
