import { enterShot, tapKeys, typeShot } from '../../dev/browser/enterShot';
import type { AppOptions } from '../../dev/browser/launch';
import { buildSurvey, type ShotRow, STRAIGHT_PASSAGE } from '../support/builders';
import { startApp } from './support/startApp';

async function openWorkspace(rows: ShotRow[] = [], options?: AppOptions) {
  const app = await startApp({ surveys: [buildSurvey(rows)], ...options });
  await app.openSurvey('Upper series');
  return app;
}

test('acceptance 2: the first shot is drawn east, and the names move on', async () => {
  const app = await openWorkspace();

  await enterShot(app, { from: 'A0', to: 'A1', length: 10, azimuth: 90, inclination: 0 });

  await app.waitForText('2 stations · 10.0 m');
  await app.waitUntilSettled();
  const [start, end] = await app.getPathPoints('map-legs');
  expect(end.x).toBeGreaterThan(start.x);
  expect(end.y).toBeCloseTo(start.y);
  expect(await app.getField('From').inputValue()).toBe('A1');
  expect(await app.getField('To').inputValue()).toBe('A2');
});

test('acceptance 3: a backsight that agrees is averaged, with no warning', async () => {
  const app = await openWorkspace();
  await typeShot(app, { length: 10, azimuth: 45, inclination: 5 });
  await enterShot(app, { backAzimuth: 226, backInclination: -5 });

  await app.openMenuItem('Shot list');

  expect(await app.getControl(/^A0 to A1/).innerText()).toContain('45.5');
  expect(await app.getControl(/^Warnings/).innerText()).toBe('Warnings 0');
});

test('acceptance 4: a backsight that disagrees is highlighted with a warning', async () => {
  const app = await openWorkspace();
  await enterShot(app, { length: 10, azimuth: 45, inclination: 0, backAzimuth: 230 });

  await app.openMenuItem('Shot list');

  expect(await app.getControl(/^A0 to A1/).innerText()).toContain('Back azimuth is 5.0° off');
});

test('acceptance 5: inclination 95 is not saved, and a message appears beside it', async () => {
  const app = await openWorkspace();

  await enterShot(app, { length: 10, azimuth: 90, inclination: 95 });

  const message = (await app.page.getByRole('alert', { name: /^Inclination must/ }).boundingBox())!;
  const field = (await app.getField('Inclination').boundingBox())!;
  expect(Math.abs(field.y - message.y)).toBeLessThan(10);
  expect(message.x + message.width).toBeGreaterThan(field.x + field.width / 2);
  expect(await app.getText('0 stations').isVisible()).toBe(true);
});

test('Back, hints, checks and errors move no number key and do not resize the map', async () => {
  const app = await openWorkspace(STRAIGHT_PASSAGE, { screen: 'small' });
  const measureLayout = () =>
    Promise.all([app.getControl('5').boundingBox(), app.page.getByTestId('map').boundingBox()]);
  const expectedLayout = await measureLayout();

  await tapKeys(app, ['Back', 'Add']);
  await typeShot(app, { to: 'A1' });

  await app.waitForText('Closes a loop');
  expect(await measureLayout()).toEqual(expectedLayout);
});

test('a hardware keyboard enters shots, with Enter between the fields', async () => {
  const app = await openWorkspace();
  await app.getField('To').tap();

  await app.page.keyboard.type('B1\n12,5\n90\n-3\n4\n180\n0\n');

  await app.waitForText('3 stations · 16.5 m');
  expect(await app.getField('From').inputValue()).toBe('B2');
});

test('taps with no pause between them are all applied', async () => {
  const app = await openWorkspace();
  const boxes = await Promise.all([...'112233'].map((name) => app.getControl(name).boundingBox()));

  for (const box of boxes) await app.page.touchscreen.tap(box!.x + 20, box!.y + 20);

  expect(await app.getField('Length').inputValue()).toBe('112233');
});
