import { screen } from '@testing-library/react-native';

import { buildSurvey, type ShotRow, SQUARE_LOOP, STRAIGHT_PASSAGE } from '../support/builders';
import {
  getFormControl,
  loadShots,
  pressKeys,
  pressKeysInOneFrame,
  typeShot,
} from '../support/enterShot';
import { advanceTime, openMenuItem, press, renderWorkspace } from '../support/renderApp';

const { shots: SAVED_SHOTS } = buildSurvey(STRAIGHT_PASSAGE);

/** Opens the editor on the shot from A0 to A1. */
async function openEditor(rows: ShotRow[] = STRAIGHT_PASSAGE) {
  const app = await renderWorkspace(buildSurvey(rows));
  await openMenuItem('Shot list');
  await press(/^A0 to A1/);
  return app;
}

async function saveName(toName: string) {
  await typeShot({ to: toName });
  await press('Save');
}

test('saves an edit, and the list shows it', async () => {
  await openEditor();

  await typeShot({ length: 20 });
  await press('Save');

  expect(screen.getByRole('button', { name: /^A0 to A1, length 20.00 m/ })).toBeOnTheScreen();
});

test('a double tap on Save is one undo step, and goes back one screen', async () => {
  const { repository } = await openEditor();
  await typeShot({ length: 20 });

  await pressKeysInOneFrame('Save', 'Save');
  await advanceTime();
  await press('Undo');

  expect(await loadShots(repository)).toEqual(SAVED_SHOTS);
  expect(screen.getByRole('heading', { name: 'Shot list' })).toBeOnTheScreen();
});

test('shows the raw readings of an averaged shot', async () => {
  await openEditor([['A0', 'A1', 10, 45, 5, { backAzimuth: 226 }]]);

  expect(getFormControl('Azimuth')).toHaveDisplayValue('45');
  expect(getFormControl('Back azimuth')).toHaveDisplayValue('226');
});

test('an untouched reading keeps its full precision', async () => {
  const { repository } = await openEditor([['A0', 'A1', 10 / 3, 45, 5]]);

  await typeShot({ azimuth: 50 });
  await press('Save');

  expect(await loadShots(repository)).toMatchObject([{ length: 10 / 3, azimuth: 50 }]);
});

test('a vertical shot made non-vertical asks for its azimuth', async () => {
  await openEditor([['A0', 'A1', 10, 0, -90]]);

  await typeShot({ inclination: -80 });
  await press('Save');

  expect(screen.getByRole('alert', { name: 'Azimuth is required' })).toBeOnTheScreen();
});

test('shows the closure that an edit would give its loop', async () => {
  await openEditor(SQUARE_LOOP);

  await typeShot({ length: 11 });

  expect(screen.getByText('Loop would close to 3.54% (now 2.56%)')).toBeOnTheScreen();
});

test('leaves the half-typed shot of the entry panel alone', async () => {
  await renderWorkspace(buildSurvey(STRAIGHT_PASSAGE));
  await pressKeys('7');
  await openMenuItem('Shot list');
  await press(/^A0 to A1/);

  await typeShot({ length: 20 });
  await press('Save');
  await press('Go back');

  expect(getFormControl('Length')).toHaveDisplayValue('7');
});

describe('going back with edits', () => {
  test('Keep editing keeps the typed text', async () => {
    await openEditor();
    await typeShot({ length: 20 });

    await press('Go back');
    await press('Keep editing');

    expect(getFormControl('Length')).toHaveDisplayValue('20');
  });

  test('Discard leaves the shot as it was', async () => {
    await openEditor();
    await typeShot({ length: 20 });

    await press('Go back');
    await press('Discard');

    expect(screen.getByRole('button', { name: /^A0 to A1, length 10.00 m/ })).toBeOnTheScreen();
  });
});

describe('changing a name', () => {
  test('renames the station everywhere', async () => {
    const { repository } = await openEditor();
    await saveName('B1');

    await press('Rename everywhere');

    expect(await loadShots(repository)).toMatchObject([{ toName: 'B1' }, { fromName: 'B1' }, {}]);
  });

  test('says how many stations a change to this shot alone would disconnect', async () => {
    await openEditor();

    await saveName('B1');

    expect(screen.getByText(/would disconnect 3 stations/)).toBeOnTheScreen();
  });

  test('changes only this shot', async () => {
    const { repository } = await openEditor();
    await saveName('B1');

    await press('Only this shot');

    expect(await loadShots(repository)).toMatchObject([{ toName: 'B1' }, { fromName: 'A1' }, {}]);
  });

  test('merges two stations only after a warning', async () => {
    const { repository } = await openEditor();
    await saveName('A3');

    await press('Rename everywhere');
    expect(await loadShots(repository)).toEqual(SAVED_SHOTS);
    await press('Merge');

    expect(await loadShots(repository)).toMatchObject([{ toName: 'A3' }, { fromName: 'A3' }, {}]);
  });

  test('refuses to merge the two ends of a shot', async () => {
    const { repository } = await openEditor();
    await saveName('A2');

    await press('Rename everywhere');

    expect(screen.getByText(/shot A1–A2 would start and end at the same/)).toBeOnTheScreen();
    expect(await loadShots(repository)).toEqual(SAVED_SHOTS);
  });
});

test('Reverse shot exchanges the names and keeps the readings', async () => {
  const { repository } = await openEditor();

  await press('Reverse shot');
  await press('Reverse');

  expect((await loadShots(repository))[0]).toEqual({
    ...SAVED_SHOTS[0],
    fromName: 'A1',
    toName: 'A0',
  });
});

test('Show on map highlights the shot in the workspace', async () => {
  await openEditor();

  await press('Show on map');

  expect(screen.getByTestId('map-highlight')).toBeOnTheScreen();
});

test('Delete returns to the list with an offer to undo', async () => {
  const { repository } = await openEditor();
  await typeShot({ length: 20 });

  await press('Delete shot');
  await press('Delete');

  expect(await loadShots(repository)).toEqual(SAVED_SHOTS.slice(1));
  expect(screen.getByText('Deleted shot A0–A1')).toBeOnTheScreen();
});
