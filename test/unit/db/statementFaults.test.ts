import { addShot, commitChange, undo } from '../../../src/redux/editThunks';
import { flushWrites } from '../../../src/redux/storageThunks';
import { importSurvey } from '../../../src/redux/surveyThunks';
import { planEditInfo } from '../../../src/survey/infoEdits';
import { planDeleteShot, planEditShot } from '../../../src/survey/shotEdits';
import type { Survey } from '../../../src/survey/types';
import {
  buildSketchLine,
  buildSketchPoint,
  buildSurvey,
  SQUARE_LOOP,
  STRAIGHT_PASSAGE,
} from '../../support/builders';
import { openStore } from '../../support/openStore';
import { createSqlRepository } from '../../support/sqlRepository';

const SURVEY: Survey = {
  ...buildSurvey(STRAIGHT_PASSAGE),
  sketchLines: [buildSketchLine({ anchorStation: 'A3' })],
  sketchPoints: [buildSketchPoint({ anchorStation: 'A3' })],
};
const NEW_SHOT = { fromName: 'A3', toName: 'A4', length: 5, azimuth: 10, inclination: 0 };
const [FIRST_SHOT, , LAST_SHOT] = SURVEY.shots;
const STROKE = { before: [], after: [buildSketchLine({ id: 'l1', order: 1 })] };
const FEET = { ...SURVEY.info, lengthUnit: 'ft' as const };
const REPLACEMENT = { ...buildSurvey(SQUARE_LOOP), sketchLines: [buildSketchLine()] };
const IMPORTED = { ...REPLACEMENT, info: { ...SURVEY.info, id: 'imported' } };

const ACTIONS = {
  add: addShot(NEW_SHOT),
  edit: commitChange(planEditShot(FIRST_SHOT, { ...FIRST_SHOT, length: 3 })),
  delete: commitChange(planDeleteShot(LAST_SHOT)),
  stroke: commitChange({ label: 'draw wall', sketchLines: STROKE }),
  undo: undo(),
  'unit change': commitChange(planEditInfo(SURVEY, FEET, 'convert')),
  import: importSurvey(IMPORTED),
  replace: importSurvey(REPLACEMENT),
};

/**
 * Runs an action while its statement number `faultIndex` fails, either before it takes effect or
 * after. Returns null if the action has fewer statements than that.
 */
async function runWithFault(name: keyof typeof ACTIONS, faultIndex: number, isLate: boolean) {
  const { connection, repository } = await createSqlRepository();
  const store = await openStore(SURVEY, repository);
  if (name === 'undo') store.dispatch(ACTIONS.delete);
  await store.dispatch(flushWrites());
  const surveyId = name === 'import' ? IMPORTED.info.id : SURVEY.info.id;
  const storedBefore = await repository.loadSurvey(surveyId);

  let statementCount = 0;
  for (const methodName of ['execAsync', 'runAsync'] as const) {
    const runStatement = connection[methodName];
    connection[methodName] = async (source, parameters = []) => {
      const isFaulty = statementCount++ === faultIndex;
      if (!isFaulty || isLate) await runStatement(source, parameters);
      if (isFaulty) throw new Error('Injected disk fault');
    };
  }
  store.dispatch(ACTIONS[name]);
  const inMemory = store.getState().surveys.loaded[surveyId];
  await new Promise(setImmediate);
  return statementCount > faultIndex
    ? { store, repository, surveyId, storedBefore, inMemory }
    : null;
}

describe.each(Object.keys(ACTIONS) as (keyof typeof ACTIONS)[])(
  'a failed statement of %s',
  (name) => {
    async function* failEachStatement() {
      for (const isLate of [false, true]) {
        for (let faultIndex = 0; ; faultIndex++) {
          // BEGIN cannot both open a transaction and fail.
          if (isLate && faultIndex === 0) continue;
          const run = await runWithFault(name, faultIndex, isLate);
          if (!run) {
            expect(faultIndex).toBeGreaterThanOrEqual(4);
            break;
          }
          yield run;
        }
      }
    }

    test('leaves the whole change in storage, or none of it', async () => {
      for await (const { repository, surveyId, storedBefore, inMemory } of failEachStatement()) {
        const stored = await repository.loadSurvey(surveyId);

        expect([storedBefore, inMemory]).toContainEqual(stored);
      }
    });

    test('keeps the change in memory and reports the failure', async () => {
      for await (const { store, surveyId, inMemory } of failEachStatement()) {
        expect(store.getState().surveys.loaded[surveyId]).toBe(inMemory);
        expect(store.getState().storage.hasSaveFailed).toBe(true);
      }
    });

    test('is made good by a retry', async () => {
      for await (const { store, repository, surveyId, inMemory } of failEachStatement()) {
        await store.dispatch(flushWrites());

        expect(await repository.loadSurvey(surveyId)).toEqual(inMemory);
        expect(store.getState().storage.hasSaveFailed).toBe(false);
      }
    });
  },
);
