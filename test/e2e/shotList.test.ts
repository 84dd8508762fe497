import { tapKeys, typeShot } from '../../dev/browser/enterShot';
import { buildSurvey, type ShotRow, STRAIGHT_PASSAGE } from '../support/builders';
import { startApp } from './support/startApp';

async function openShotList(rows: ShotRow[]) {
  const app = await startApp({ surveys: [buildSurvey(rows)] });
  await app.openSurvey('Upper series');
  await app.openMenuItem('Shot list');
  return app;
}

test('edits the last of 25,000 shots while it mounts only a few rows', async () => {
  const app = await openShotList(
    Array.from({ length: 25_000 }, (_, index) => [`${index}`, `${index + 1}`, 5, index % 360, 0]),
  );

  await app.tap('Newest first');
  await app.tap(/^24999 to 25000/);
  await tapKeys(app, ['7', 'Save']);

  await app.getControl(/^24999 to 25000, length 7.00/).waitFor();
  expect(await app.page.getByRole('button', { name: /, length / }).count()).toBeLessThan(80);
});

test('an edited shot survives a restart', async () => {
  const app = await openShotList(STRAIGHT_PASSAGE);
  await app.tap(/^A0 to A1/);

  await typeShot(app, { length: 20 });
  await app.tap('Save');
  await app.restart();

  await app.openSurvey('Upper series');
  await app.openMenuItem('Shot list');
  expect(await app.getControl(/^A0 to A1/).innerText()).toContain('20.00');
});

test('a long press on a row asks before it deletes', async () => {
  const app = await openShotList(STRAIGHT_PASSAGE);
  const { x, y } = (await app.getControl(/^A1 to A2/).boundingBox())!;

  await app.sendTouch('touchStart', [{ x: x + 100, y: y + 20 }]);
  await app.waitForText('2 stations would be disconnected');
  await app.sendTouch('touchEnd', []);
  await app.tap('Delete');

  expect(await app.getControl(/^A2 to A3/).innerText()).toContain('disconnected');
});
