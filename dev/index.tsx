import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';

import { App, type Services } from '../App';
import { createSqliteRepository } from '../src/db/sqliteRepository';
import { DEFAULT_SETTINGS } from '../src/survey/settings';
import type { Settings, Survey } from '../src/survey/types';
import { createSampleSurvey } from './samples/sampleSurvey';
import { seedRepository } from './seedRepository';
import { openBrowserDatabase } from './standIns/browserDatabase';
import { BrowserDatePicker } from './standIns/browserDatePicker';
import { browserFileExporter } from './standIns/browserFileExporter';
import { browserFilePicker } from './standIns/browserFilePicker';
import { createBrowserSystemUi } from './standIns/browserSystemUi';
import { browserViewCapture } from './standIns/browserViewCapture';
import { addRepositoryFaults } from './standIns/faultyRepository';

declare global {
  interface Window {
    /** Set by a test before the page loads: what a new database starts with. */
    previewSeed?: { surveys?: Survey[]; settings?: Partial<Settings> };
    /** Set by a test, or in the console: the repository methods that fail. */
    failingRepositoryMethods?: string[];
  }
}

// The sample address has a database of its own, so the plain address stays a fresh install.
const isSample = new URLSearchParams(location.search).has('sample');
const repository = createSqliteRepository(() => openBrowserDatabase(isSample ? 'sample' : 'fresh'));

const services: Services = {
  repository: addRepositoryFaults(
    repository,
    (methodName) => window.failingRepositoryMethods?.includes(methodName) ?? false,
  ),
  createId: randomUUID,
  device: {
    DatePicker: BrowserDatePicker,
    fileExporter: browserFileExporter,
    filePicker: browserFilePicker,
    haptics: { play() {} },
    systemUi: createBrowserSystemUi(),
    viewCapture: browserViewCapture,
  },
};

/** Stored settings mark a database as seeded, so a deleted sample stays deleted. */
async function seedNewDatabase(): Promise<void> {
  const seed = isSample ? { surveys: [createSampleSurvey()] } : window.previewSeed;
  if (!seed) return;
  await repository.open();
  if (await repository.loadSettings()) return;
  await seedRepository(repository, seed.surveys ?? []);
  await repository.saveSettings({ ...DEFAULT_SETTINGS, ...window.previewSeed?.settings });
}

void seedNewDatabase().then(() => registerRootComponent(() => <App services={services} />));
