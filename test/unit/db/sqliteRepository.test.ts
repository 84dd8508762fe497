import { seedRepository } from '../../../dev/seedRepository';
import { NewerDatabaseError } from '../../../src/db/repository';
import { surveyDeleted } from '../../../src/redux/actions';
import { addShot } from '../../../src/redux/editThunks';
import { flushWrites } from '../../../src/redux/storageThunks';
import { importSurvey } from '../../../src/redux/surveyThunks';
import { buildSketchLine, buildSurvey, type ShotRow, SQUARE_LOOP } from '../../support/builders';
import { openStore } from '../../support/openStore';
import { createSqlRepository } from '../../support/sqlRepository';

test('refuses a database from a newer version and leaves it untouched', async () => {
  const { database, repository } = await createSqlRepository();
  database.exec('CREATE TABLE future (value); PRAGMA user_version = 99');
  const bytesBefore = database.export();

  await expect(repository.open()).rejects.toBeInstanceOf(NewerDatabaseError);

  expect(database.export()).toEqual(bytesBefore);
});

test('refuses a file that is not a database', async () => {
  const { repository } = await createSqlRepository(new TextEncoder().encode('text'.repeat(500)));

  await expect(repository.open()).rejects.toThrow('not a database');
});

test('rolls back a migration that fails', async () => {
  const { database, repository } = await createSqlRepository();
  database.exec('CREATE TABLE sketch_points (value)');

  await expect(repository.open()).rejects.toThrow('already exists');

  expect(database.exec('SELECT name FROM sqlite_schema')[0].values).toEqual([['sketch_points']]);
});

test('deletes the rows of a deleted survey', async () => {
  const { database, repository } = await createSqlRepository();
  await repository.open();
  await seedRepository(repository, [
    { ...buildSurvey(SQUARE_LOOP), sketchLines: [buildSketchLine()] },
  ]);

  await repository.deleteSurvey('survey-1');

  expect(database.exec('SELECT 1 FROM shots UNION ALL SELECT 1 FROM sketch_lines')).toEqual([]);
});

test.each([1, 5000])('writes two rows to add a shot to a survey of %d', async (shotCount) => {
  const rows = Array.from({ length: shotCount }, (_, index): ShotRow => [
    `${index}`,
    `${index + 1}`,
    1,
    0,
    0,
  ]);
  const { database, repository } = await createSqlRepository();
  const store = await openStore(
    { ...buildSurvey(rows), sketchLines: [buildSketchLine({ anchorStation: '1' })] },
    repository,
  );
  const countWrittenRows = () => Number(database.exec('SELECT total_changes()')[0].values[0][0]);
  const countBefore = countWrittenRows();

  store.dispatch(addShot({ fromName: '1', toName: 'B', length: 1, azimuth: 0, inclination: 0 }));
  await store.dispatch(flushWrites());

  expect(countWrittenRows() - countBefore).toBe(2);
});

test('saves a pending shot once another survey is deleted from a full disk', async () => {
  const { database, repository } = await createSqlRepository();
  const store = await openStore(buildSurvey(), repository);
  store.dispatch(importSurvey(buildSurvey(Array(500).fill(SQUARE_LOOP[0]), { id: 'large' })));
  await store.dispatch(flushWrites());
  // SQLite raises a limit below the current size to that size.
  database.exec('PRAGMA max_page_count = 1');
  for (let count = 0; count < 60; count++) {
    store.dispatch(
      addShot({ fromName: 'A0', toName: null, length: 1, azimuth: 0, inclination: 0 }),
    );
  }
  expect(await store.dispatch(flushWrites())).toBe('failed');

  store.dispatch(surveyDeleted('large'));

  expect(await store.dispatch(flushWrites())).toBe('saved');
  expect((await repository.loadSurvey('survey-1'))?.survey.shots).toHaveLength(60);
});
