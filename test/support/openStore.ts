import { seedRepository } from '../../dev/seedRepository';
import { openStorage } from '../../src/redux/storageThunks';
import { createAppStore } from '../../src/redux/store';
import { openSurvey } from '../../src/redux/surveyThunks';
import type { Survey } from '../../src/survey/types';
import { createIdSequence } from './builders';
import { createMemoryRepository } from './memoryRepository';

/** Returns the app's store with `survey` stored and active. */
export async function openStore(survey: Survey, repository = createMemoryRepository()) {
  await repository.open();
  await seedRepository(repository, [survey]);
  const store = createAppStore({ repository, createId: createIdSequence() });
  await store.dispatch(openStorage());
  await store.dispatch(openSurvey(survey.info.id));
  return store;
}
