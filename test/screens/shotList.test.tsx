import { fireEvent, screen } from '@testing-library/react-native';

import { buildSurvey, type ShotRow, STRAIGHT_PASSAGE } from '../support/builders';
import { enterShot, loadShots } from '../support/enterShot';
import { advanceTime, openMenuItem, press, renderWorkspace } from '../support/renderApp';

const MIXED_ROWS: ShotRow[] = [
  ['A0', 'A1', 10, 359.97, 0],
  ['A1', null, 2, 90, 0],
  ['C1', 'C2', 5, 0, -90],
];

async function openShotList(rows: ShotRow[]) {
  const app = await renderWorkspace(buildSurvey(rows));
  await openMenuItem('Shot list');
  return app;
}

function getRowLabels() {
  return screen
    .queryAllByRole('button', { name: /, length / })
    .map((row) => row.props.accessibilityLabel);
}

test('acceptance 3: a backsight that agrees is averaged, with no warning', async () => {
  await renderWorkspace(buildSurvey());
  await enterShot({
    length: 10,
    azimuth: 45,
    inclination: 5,
    backAzimuth: 226,
    backInclination: -5,
  });

  await openMenuItem('Shot list');

  expect(screen.getByText('45.5')).toBeOnTheScreen();
  expect(screen.getByText('Average of forward and back')).toBeOnTheScreen();
  expect(screen.getByText('Warnings 0')).toBeOnTheScreen();
});

test('acceptance 4: a backsight that disagrees is highlighted with a warning', async () => {
  await renderWorkspace(buildSurvey());
  await enterShot({ length: 10, azimuth: 45, inclination: 0, backAzimuth: 230 });

  await openMenuItem('Shot list');

  expect(screen.getByText('Back azimuth is 5.0° off. Forward readings used.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^A0 to A1/ })).toHaveStyle({ borderLeftWidth: 4 });
});

test('lists the shots in entry order', async () => {
  await openShotList(MIXED_ROWS);

  expect(getRowLabels()).toEqual([
    'A0 to A1, length 10.00 m, azimuth 0.0, inclination 0.0',
    'A1 to splay, length 2.00 m, azimuth 90.0, inclination 0.0',
    'C1 to C2, length 5.00 m, azimuth –, inclination −90.0, disconnected',
  ]);
});

test('lists the newest shot first on request', async () => {
  await openShotList(STRAIGHT_PASSAGE);

  await press('Newest first');

  expect(getRowLabels()[0]).toMatch(/^A2 to A3/);
});

test('filters to the shots with warnings', async () => {
  await openShotList(MIXED_ROWS);

  await press('Warnings 1');

  expect(getRowLabels()).toEqual([expect.stringMatching(/^C1 to C2/)]);
});

test('searches by station', async () => {
  await openShotList(STRAIGHT_PASSAGE);

  await fireEvent.changeText(screen.getByLabelText('Find a station'), 'a3');
  await advanceTime();

  expect(getRowLabels()).toEqual([expect.stringMatching(/^A2 to A3/)]);
});

test('says so when no shot matches', async () => {
  await openShotList(STRAIGHT_PASSAGE);

  await fireEvent.changeText(screen.getByLabelText('Find a station'), 'Z');

  expect(screen.getByText('No matching shots')).toBeOnTheScreen();
});

test('an empty list leads back to the entry panel', async () => {
  await openShotList([]);

  await press('Add a shot');

  expect(screen.getByRole('button', { name: 'Add' })).toBeOnTheScreen();
});

test('a long press deletes after a warning, and Undo restores the shot', async () => {
  const { repository } = await openShotList(STRAIGHT_PASSAGE);

  await fireEvent(screen.getByRole('button', { name: /^A1 to A2/ }), 'longPress');
  expect(screen.getByText(/^2 stations would be disconnected/)).toBeOnTheScreen();
  await press('Delete');
  expect(await loadShots(repository)).toHaveLength(2);
  await press('Undo');

  expect(await loadShots(repository)).toEqual(buildSurvey(STRAIGHT_PASSAGE).shots);
});
