import { readFileSync } from 'node:fs';
import path from 'node:path';

import { readTransferFile } from '../../../src/formats/transferReader';
import { writeTransferFile } from '../../../src/formats/transferWriter';
import { addShot } from '../../../src/redux/editThunks';
import { selectDraft, selectListings, selectSurvey } from '../../../src/redux/selectors';
import { flushWrites, openStorage } from '../../../src/redux/storageThunks';
import { createAppStore } from '../../../src/redux/store';
import { openSurvey } from '../../../src/redux/surveyThunks';
import { DEFAULT_SETTINGS } from '../../../src/survey/settings';
import type { Survey } from '../../../src/survey/types';
import { createIdSequence } from '../../support/builders';
import { createSqlRepository } from '../../support/sqlRepository';

// The fixtures are files as a release wrote them. They must never be regenerated or edited.
const readFixture = (name: string) => readFileSync(path.join(__dirname, '../../fixtures', name));

const TRANSFER_FILE = readFixture('version1.survey.json');
const { survey: info, shots, sketchLines, sketchPoints } = JSON.parse(TRANSFER_FILE.toString());

function expectWholeSurvey(survey: Survey) {
  const file = JSON.parse(writeTransferFile(survey, DEFAULT_SETTINGS));
  expect(file).toMatchObject({ survey: info, shots, sketchLines, sketchPoints });
}

test('a version 1 transfer file opens whole', () => {
  const result = readTransferFile(TRANSFER_FILE);

  if (!result.isValid) throw new Error(result.cause);
  expectWholeSurvey(result.survey);
});

describe('a version 1 database', () => {
  async function openDatabase() {
    const { repository } = await createSqlRepository(readFixture('version1.db'));
    const store = createAppStore({ repository, createId: createIdSequence() });
    await store.dispatch(openStorage());
    await store.dispatch(openSurvey(info.id));
    return store;
  }

  test('opens its survey whole', async () => {
    expectWholeSurvey(selectSurvey((await openDatabase()).getState()));
  });

  test('keeps the half-typed shot', async () => {
    expect(selectDraft((await openDatabase()).getState())).toMatchObject({
      fromName: 'B2',
      length: '12.5',
      hasBacksight: true,
    });
  });

  test('keeps the settings', async () => {
    expect((await openDatabase()).getState().settings).toMatchObject({
      nightMode: 'red',
      azTol: 1.5,
      defaultLengthUnit: 'ft',
    });
  });

  test('lists its survey', async () => {
    expect(selectListings((await openDatabase()).getState())).toMatchObject([
      { info, summary: { stationCount: 6 }, exportedVersion: info.updatedAt },
    ]);
  });

  test('accepts a new shot', async () => {
    const store = await openDatabase();

    store.dispatch(
      addShot({ fromName: 'A1', toName: 'C1', length: 1, azimuth: 0, inclination: 0 }),
    );

    expect(await store.dispatch(flushWrites())).toBe('saved');
  });
});
