import * as fc from 'fast-check';

import { addSketch } from '../../../dev/samples/sketchBuilder';
import { readTransferFile } from '../../../src/formats/transferReader';
import { writeTransferFile } from '../../../src/formats/transferWriter';
import { redo, undo } from '../../../src/redux/editThunks';
import { MAX_UNDO_STEP_COUNT } from '../../../src/redux/history';
import { selectHistory, selectSurvey } from '../../../src/redux/selectors';
import { flushWrites } from '../../../src/redux/storageThunks';
import { DEFAULT_SETTINGS } from '../../../src/survey/settings';
import type { Survey } from '../../../src/survey/types';
import { buildSurvey, SQUARE_LOOP } from '../../support/builders';
import { openStore } from '../../support/openStore';
import { type Edit, edits } from '../../support/randomEdits';
import { createSqlRepository } from '../../support/sqlRepository';

const PLAN_SURVEY = addSketch(buildSurvey(SQUARE_LOOP), 'plan', [
  ['wall', '-2,0 -2,12 12,12'],
  ['water', '9,2'],
]);
const SURVEY = addSketch(PLAN_SURVEY, 'elevation', [['wall', '0,2 12,3 24,2']]);

/** Undo and redo are edits too, so they advance `updatedAt`. */
const omitEditTime = (survey: Survey) => ({ ...survey, info: { ...survey.info, updatedAt: '' } });

/** Surveys are compared as files, since an import numbers its rows afresh. */
const writeFile = (survey: Survey) => writeTransferFile(survey, DEFAULT_SETTINGS);

async function checkEdits(sequence: Edit[]) {
  const { repository, database } = await createSqlRepository();
  const store = await openStore(SURVEY, repository);
  const getSurvey = () => selectSurvey(store.getState());

  async function runStep(thunk: Edit['thunk']) {
    store.dispatch(thunk);
    await store.dispatch(flushWrites());
    const survey = getSurvey();
    expect((await repository.loadSurvey(SURVEY.info.id))?.survey).toEqual(survey);
    const imported = readTransferFile(new TextEncoder().encode(writeFile(survey)));
    expect(imported.isValid ? writeFile(imported.survey) : imported.cause).toBe(writeFile(survey));
  }

  for (const { thunk } of sequence) await runStep(thunk);
  const result = getSurvey();
  const stepCount = selectHistory(store.getState()).undoSteps.length;

  for (let step = 0; step < stepCount; step++) await runStep(undo());
  expect(omitEditTime(getSurvey())).toEqual(omitEditTime(SURVEY));

  for (let step = 0; step < stepCount; step++) await runStep(redo());
  expect(omitEditTime(getSurvey())).toEqual(omitEditTime(result));
  database.close();
}

test('random shot and sketch edits are stored, import again, undo and redo', async () => {
  const sequences = fc.array(edits, { maxLength: MAX_UNDO_STEP_COUNT, size: 'max' });

  await fc.assert(fc.asyncProperty(sequences, checkEdits), { seed: 20270109, numRuns: 40 });
});
