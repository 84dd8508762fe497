import type { SurveyHeader, SurveyRepository } from '../../../src/db/repository';
import { getSummary } from '../../../src/db/summary';
import { applyChange, type SurveyChange } from '../../../src/survey/change';
import { createDraft } from '../../../src/survey/draft';
import { getNetwork } from '../../../src/survey/network';
import { DEFAULT_SETTINGS } from '../../../src/survey/settings';
import type { Survey } from '../../../src/survey/types';
import {
  buildSketchLine,
  buildSketchPoint,
  buildSurvey,
  SQUARE_LOOP,
} from '../../support/builders';
import { createMemoryRepository } from '../../support/memoryRepository';
import { createSqlRepository } from '../../support/sqlRepository';

const SURVEY: Survey = {
  ...buildSurvey(SQUARE_LOOP),
  sketchLines: [buildSketchLine()],
  sketchPoints: [buildSketchPoint()],
};
const SURVEY_ID = SURVEY.info.id;

function buildHeader(survey: Survey): SurveyHeader {
  const network = getNetwork(survey, DEFAULT_SETTINGS);
  const draft = createDraft(survey.shots, network);
  return { info: survey.info, draft, summary: getSummary(network), exportedVersion: null };
}

describe.each([
  ['in memory', async () => createMemoryRepository()],
  ['SQLite', async () => (await createSqlRepository()).repository],
])('%s', (_name, createRepository) => {
  let repository: SurveyRepository;

  const putSurvey = (survey: Survey) => repository.putSurvey(buildHeader(survey), survey);
  const loadSurvey = async (surveyId = SURVEY_ID) =>
    (await repository.loadSurvey(surveyId))?.survey;

  beforeEach(async () => {
    repository = await createRepository();
    await repository.open();
    await putSurvey(SURVEY);
  });

  test('has no settings until they are saved', async () => {
    expect(await repository.loadSettings()).toBeNull();
  });

  test('returns the settings saved last', async () => {
    await repository.saveSettings(DEFAULT_SETTINGS);
    await repository.saveSettings({ ...DEFAULT_SETTINGS, azTol: 1.5 });

    expect(await repository.loadSettings()).toEqual({ ...DEFAULT_SETTINGS, azTol: 1.5 });
  });

  test('returns a stored survey with its draft', async () => {
    const { draft } = buildHeader(SURVEY);

    expect(await repository.loadSurvey(SURVEY_ID)).toEqual({ survey: SURVEY, draft });
  });

  test('returns null for an unknown survey', async () => {
    expect(await repository.loadSurvey('unknown')).toBeNull();
  });

  test('lists each survey with its summary', async () => {
    const { info, summary } = buildHeader(SURVEY);

    expect(await repository.listSurveys()).toEqual([{ info, summary, exportedVersion: null }]);
  });

  test('keeps text and numbers exactly', async () => {
    const text = `Żabia'); DROP TABLE shots; -- "\\\n\u0000 🦇 \ud800`;
    const survey = buildSurvey([[text, 'A1', 0.1 + 0.2, 359.99999999999994, 1e-7]], { name: text });

    await putSurvey(survey);

    expect(await loadSurvey()).toEqual(survey);
  });

  test('keeps sketch nodes exactly, whether or not they are whole millimetres', async () => {
    const points = [1.005, -0.001, 0.1 + 0.2, 1e-9, 999_999.999].map((dx) => ({ dx, dy: dx / 3 }));
    const survey = { ...SURVEY, sketchLines: [buildSketchLine({ points })] };

    await putSurvey(survey);

    expect(await loadSurvey()).toEqual(survey);
  });

  test('replaces every row of a survey with the same id', async () => {
    const replacement = buildSurvey([['B0', 'B1', 1, 2, 3]]);

    await putSurvey(replacement);

    expect(await loadSurvey()).toEqual(replacement);
  });

  describe('a change that inserts, updates and removes rows', () => {
    const [first, second] = SURVEY.shots;
    const change: SurveyChange = {
      label: 'test',
      shots: {
        before: [first, second],
        after: [
          { ...second, length: 7 },
          { ...first, id: 'new', order: 10 },
        ],
      },
      sketchLines: { before: SURVEY.sketchLines, after: [] },
    };
    const changed = applyChange(SURVEY, change);

    test('is stored', async () => {
      await repository.saveChange(buildHeader(changed), change);

      expect(await loadSurvey()).toEqual(changed);
    });

    test('has no further effect when repeated', async () => {
      await repository.saveChange(buildHeader(changed), change);
      await repository.saveChange(buildHeader(changed), change);

      expect(await loadSurvey()).toEqual(changed);
    });

    test('leaves another survey with the same row ids alone', async () => {
      const other = { ...SURVEY, info: { ...SURVEY.info, id: 'other' } };
      await putSurvey(other);

      await repository.saveChange(buildHeader(changed), change);

      expect(await loadSurvey('other')).toEqual(other);
    });
  });

  test('updates only the given header fields', async () => {
    const header = buildHeader(SURVEY);

    await repository.updateHeader(SURVEY_ID, { exportedVersion: 'version' });

    expect(await repository.listSurveys()).toMatchObject([
      { summary: header.summary, exportedVersion: 'version' },
    ]);
    expect(await repository.loadSurvey(SURVEY_ID)).toMatchObject({ draft: header.draft });
  });

  test('does not bring a deleted survey back through a late draft', async () => {
    await repository.deleteSurvey(SURVEY_ID);

    await repository.updateHeader(SURVEY_ID, { draft: buildHeader(SURVEY).draft });

    expect(await repository.listSurveys()).toEqual([]);
  });

  test('runs overlapping calls in order', async () => {
    const [, survey] = await Promise.all([putSurvey(buildSurvey()), loadSurvey()]);

    expect(survey).toEqual(buildSurvey());
  });
});
