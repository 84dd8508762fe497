import type { PreviewApp } from '../../browser/previewApp';
import { createSampleSurvey } from '../../samples/sampleSurvey';
import type { Scenario } from '../scenario';

const surveys = [createSampleSurvey()];

/** Raises `user_version`, at byte 60 of the SQLite header, in the preview's stored database. */
async function markDatabaseAsNewer(app: PreviewApp): Promise<void> {
  await app.page.evaluate(`new Promise((resolve) => {
    indexedDB.open('keyval-store').onsuccess = ({ target }) => {
      const store = target.result.transaction('keyval', 'readwrite').objectStore('keyval');
      store.get('fresh').onsuccess = ({ target: { result: bytes } }) => {
        new DataView(bytes.buffer, bytes.byteOffset).setUint32(60, 1000);
        store.put(bytes, 'fresh').onsuccess = () => resolve();
      };
    };
  })`);
}

export const SCENARIOS: Scenario[] = [
  {
    name: 'storage-newer-version',
    async reach(app) {
      await app.waitForText('No surveys yet');
      await markDatabaseAsNewer(app);
      // Seeding would meet the newer database before the app does.
      await app.page.addInitScript('delete window.previewSeed');
      await app.restart();
      await app.waitForText('Update Karstline');
    },
  },
  {
    name: 'storage-loading',
    surveys,
    async reach(app) {
      await app.waitForText('Upper series');
      // The failed read reopens the database, and that request never completes.
      await app.failRepositoryMethods(['loadSurvey']);
      await app.page.evaluate('void (IDBObjectStore.prototype.get = () => ({}))');
      await app.getText('Upper series').tap();
      await app.waitForText('Opening survey');
    },
  },
  {
    name: 'storage-open-failed',
    async reach(app) {
      await app.waitForText('No surveys yet');
      await app.page.addInitScript("window.failingRepositoryMethods = ['listSurveys']");
      await app.restart();
      await app.waitForText('Could not open your surveys');
    },
  },
  {
    name: 'storage-load-failed',
    surveys,
    async reach(app) {
      await app.waitForText('Upper series');
      await app.failRepositoryMethods(['loadSurvey']);
      await app.getText('Upper series').tap();
      await app.waitForText('Could not open this survey');
    },
  },
];
