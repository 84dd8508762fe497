import { randomUUID } from 'node:crypto';
import { writeSync } from 'node:fs';

import { openFileConnection } from '../../../dev/standIns/fileConnection';
import { createSqliteRepository } from '../../../src/db/sqliteRepository';
import { addShot, commitChange, undo } from '../../../src/redux/editThunks';
import type { RootState } from '../../../src/redux/rootReducer';
import { selectDraft, selectSurvey } from '../../../src/redux/selectors';
import { flushWrites, openStorage } from '../../../src/redux/storageThunks';
import { createAppStore } from '../../../src/redux/store';
import { openSurvey } from '../../../src/redux/surveyThunks';
import { getNextOrder } from '../../../src/survey/change';
import { planEditInfo } from '../../../src/survey/infoEdits';
import { planDeleteShot, planEditShot } from '../../../src/survey/shotEdits';
import { buildSketchLine } from '../../support/builders';
import { hashSurvey } from './hashSurvey';

// A child process that changes the survey in the database at argv[2] until it is killed. It prints
// "pending HASH" before each write starts, and "saved HASH" once that write has completed.

function addLeg(state: RootState) {
  const { fromName, toName } = selectDraft(state);
  return addShot({ fromName, toName, length: 5.5, azimuth: 40, inclination: -3 });
}

function drawWall(state: RootState) {
  const order = getNextOrder(selectSurvey(state).sketchLines);
  const line = buildSketchLine({
    id: randomUUID(),
    order,
    anchorStation: selectDraft(state).fromName,
  });
  return commitChange({ label: 'draw wall', sketchLines: { before: [], after: [line] } });
}

function editFirstShot(state: RootState) {
  const [shot] = selectSurvey(state).shots;
  return commitChange(planEditShot(shot, { ...shot, azimuth: (shot.azimuth + 1) % 360 }));
}

function deleteLastShot(state: RootState) {
  return commitChange(planDeleteShot(selectSurvey(state).shots.at(-1)!));
}

function changeUnit(state: RootState) {
  const survey = selectSurvey(state);
  const lengthUnit = survey.info.lengthUnit === 'm' ? 'ft' : 'm';
  return commitChange(planEditInfo(survey, { ...survey.info, lengthUnit }, 'convert'));
}

const STEPS = [addLeg, drawWall, deleteLastShot, undo, editFirstShot, addLeg, changeUnit];

async function runTrip(databasePath: string) {
  const repository = createSqliteRepository(() => openFileConnection(databasePath));
  const store = createAppStore({ repository, createId: randomUUID });
  await store.dispatch(openStorage());
  await store.dispatch(openSurvey('survey-1'));
  for (;;) {
    for (const getAction of STEPS) {
      store.dispatch(getAction(store.getState()));
      const hash = hashSurvey(store.getState().surveys.loaded['survey-1']);
      writeSync(1, `pending ${hash}\n`);
      writeSync(1, `${await store.dispatch(flushWrites())} ${hash}\n`);
    }
  }
}

void runTrip(process.argv[2]);
