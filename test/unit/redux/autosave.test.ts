import { addRepositoryFaults } from '../../../dev/standIns/faultyRepository';
import type { SurveyRepository } from '../../../src/db/repository';
import { surveyDeleted } from '../../../src/redux/actions';
import { DRAFT_SAVE_DELAY_MS } from '../../../src/redux/autosave';
import { addShot, editDraft } from '../../../src/redux/editThunks';
import { selectListings, selectSurvey } from '../../../src/redux/selectors';
import { settingsChanged } from '../../../src/redux/settingsSlice';
import { flushWrites } from '../../../src/redux/storageThunks';
import type { AppStore } from '../../../src/redux/store';
import {
  createSurvey,
  importSurvey,
  openSurvey,
  rebuildStaleSummaries,
} from '../../../src/redux/surveyThunks';
import { buildSurvey, SQUARE_LOOP } from '../../support/builders';
import { createMemoryRepository } from '../../support/memoryRepository';
import { openStore } from '../../support/openStore';

const SURVEY = buildSurvey();
const SURVEY_ID = SURVEY.info.id;

let repository: SurveyRepository;
let store: AppStore;
let isStorageFailing: boolean;

const waitForWrites = (milliseconds = 0) => jest.advanceTimersByTimeAsync(milliseconds);
const loadStored = async () => (await repository.loadSurvey(SURVEY_ID))!;

function addLeg(fromName: string, toName: string) {
  store.dispatch(addShot({ fromName, toName, length: 5, azimuth: 10, inclination: 0 }));
}

async function failToSaveLeg() {
  isStorageFailing = true;
  addLeg('A0', 'A1');
  await waitForWrites();
}

beforeEach(async () => {
  jest.useFakeTimers();
  isStorageFailing = false;
  repository = createMemoryRepository();
  store = await openStore(
    SURVEY,
    addRepositoryFaults(repository, () => isStorageFailing),
  );
});

test('saves a shot together with the draft that follows it', async () => {
  addLeg('A0', 'A1');
  await waitForWrites();

  expect(await loadStored()).toMatchObject({
    survey: { shots: [{ toName: 'A1' }] },
    draft: { fromName: 'A1', toName: 'A2' },
  });
});

test('saves a burst of key presses once', async () => {
  const updateHeader = jest.spyOn(repository, 'updateHeader');
  const burstStore = await openStore(SURVEY, repository);

  for (const length of ['1', '12', '12.5']) burstStore.dispatch(editDraft({ length }));
  await waitForWrites(DRAFT_SAVE_DELAY_MS);

  expect(updateHeader).toHaveBeenCalledTimes(1);
  expect((await loadStored()).draft.length).toBe('12.5');
});

test('saves the draft before another survey opens', async () => {
  store.dispatch(editDraft({ length: '12.5' }));

  store.dispatch(createSurvey(SURVEY.info));
  await waitForWrites();

  expect((await loadStored()).draft.length).toBe('12.5');
});

test('saves the settings', async () => {
  store.dispatch(settingsChanged({ nightMode: 'red' }));
  await waitForWrites();

  expect(await repository.loadSettings()).toMatchObject({ nightMode: 'red' });
});

test('writes everything pending, in order, on the next change', async () => {
  await failToSaveLeg();
  isStorageFailing = false;

  addLeg('A1', 'A2');
  await waitForWrites();

  expect((await loadStored()).survey).toEqual(selectSurvey(store.getState()));
});

test('keeps an unsaved survey in memory after the user leaves it', async () => {
  await failToSaveLeg();
  store.dispatch(createSurvey(SURVEY.info));
  await waitForWrites();

  await store.dispatch(openSurvey(SURVEY_ID));

  expect(selectSurvey(store.getState()).shots).toHaveLength(1);
});

test('frees a saved survey after the user leaves it', async () => {
  store.dispatch(createSurvey(SURVEY.info));
  await waitForWrites();

  expect(store.getState().surveys.loaded).not.toHaveProperty(SURVEY_ID);
});

test('drops the pending writes of a deleted survey', async () => {
  await failToSaveLeg();
  store.dispatch(surveyDeleted(SURVEY_ID));
  isStorageFailing = false;

  expect(await store.dispatch(flushWrites())).toBe('saved');
  expect(await repository.listSurveys()).toEqual([]);
});

test('lists the survey edited last first', () => {
  store.dispatch(importSurvey(buildSurvey([], { id: 'other', updatedAt: '2020-01-01T00:00:00Z' })));
  jest.setSystemTime(new Date('2030-01-01'));

  addLeg('A0', 'A1');

  expect(selectListings(store.getState()).map(({ info }) => info.id)).toEqual([SURVEY_ID, 'other']);
});

test('rebuilds a stored summary after a backsight tolerance changes', async () => {
  const rows = [...SQUARE_LOOP];
  rows[3] = ['A3', 'A0', 10, 266, 0, { backAzimuth: 94 }];
  store.dispatch(importSurvey(buildSurvey(rows, { id: 'looped' })));
  await waitForWrites();
  store.dispatch(settingsChanged({ azTol: 10 }));

  await store.dispatch(rebuildStaleSummaries());
  await waitForWrites();

  const [, listing] = await repository.listSurveys();
  expect(listing.summary.loopErrorPcts).toEqual([expect.closeTo(0)]);
});
