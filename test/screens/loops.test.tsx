import { screen } from '@testing-library/react-native';

import { createHugeLoopSurvey, createMistakenSurvey } from '../../dev/samples/loopSurveys';
import { THEMES } from '../../src/assets/theme';
import type { Settings, Survey } from '../../src/survey/types';
import { changeRow } from '../support/blunders';
import { buildSurvey, SQUARE_LOOP, STRAIGHT_PASSAGE } from '../support/builders';
import { enterShot } from '../support/enterShot';
import { openMenuItem, press, renderWorkspace } from '../support/renderApp';
import { SQUARE_LOOP_TEXT } from '../support/squareLoopText';

async function renderLoops(survey: Survey, settings?: Partial<Settings>) {
  await renderWorkspace(survey, settings);
  await openMenuItem('Loops');
}

function listLoopPercents() {
  return screen.getAllByText(/^[\d.]+%$/).map((text) => text.props.children);
}

test('acceptance 6: lists one amber loop of 39 m that misses by 1 m', async () => {
  await renderWorkspace(buildSurvey());
  for (const shot of SQUARE_LOOP_TEXT) await enterShot(shot);

  await openMenuItem('Loops');

  expect(listLoopPercents()).toEqual(['2.56%']);
  expect(screen.getByText('2.56%')).toHaveStyle({ color: THEMES.dark.colors.warning });
  expect(screen.getByText('1.00 m in 39.0 m')).toBeOnTheScreen();
  expect(screen.getByText('A0 A1 A2 A3')).toBeOnTheScreen();
});

test("shows the misclosure along each axis in the survey's unit", async () => {
  await renderLoops(buildSurvey(SQUARE_LOOP, { lengthUnit: 'ft' }));

  expect(screen.getByLabelText('dx east +1.00 ft')).toBeOnTheScreen();
  expect(screen.getByLabelText('dy north 0.00 ft')).toBeOnTheScreen();
  expect(screen.getByLabelText('dz up 0.00 ft')).toBeOnTheScreen();
});

test('lists the worst loop first', async () => {
  await renderLoops(buildSurvey([...SQUARE_LOOP, ['A2', 'A0', 10, 225, 0]]));

  expect(listLoopPercents()).toEqual(['13.81%', '2.56%']);
});

test('names no suspect in a loop within the chosen tolerance', async () => {
  await renderLoops(buildSurvey(SQUARE_LOOP), { closureTolPct: 3 });

  expect(screen.getByText('2.56%')).toHaveStyle({ color: THEMES.dark.colors.accent });
  expect(screen.queryByText('Worth checking')).not.toBeOnTheScreen();
});

test('names the likely mistake and the closure that its correction gives', async () => {
  await renderLoops(createMistakenSurvey());

  expect(screen.getByText('A5 → A6 · azimuth 178.0°')).toBeOnTheScreen();
  expect(screen.getByText(/^If two digits were swapped and it is 187.0°/)).toBeOnTheScreen();
});

test('says so if no single mistake explains the gap', async () => {
  await renderLoops(
    buildSurvey(changeRow(SQUARE_LOOP, 3, { length: 24, azimuth: 215, inclination: 40 })),
  );

  expect(screen.getByText('No single mistake explains this gap')).toBeOnTheScreen();
});

test('opens the suspect in the editor', async () => {
  await renderLoops(createMistakenSurvey());

  await press('Open shot');

  expect(screen.getByRole('heading', { name: 'Edit shot' })).toBeOnTheScreen();
});

test('highlights a tapped loop on the map, with its gap', async () => {
  await renderLoops(buildSurvey(SQUARE_LOOP));

  await press(/Show on map$/);

  expect(screen.getByText('Gap of 1.00 m at A3–A0')).toBeOnTheScreen();
  expect(screen.getByTestId('map-gap')).toBeOnTheScreen();
});

test('shows every station of a long loop on request', async () => {
  await renderLoops(createHugeLoopSurvey());

  await press('Show all 60 stations');

  expect(screen.getByText(/sump58 → .*sump59 → .*sump0$/)).toBeOnTheScreen();
});

test('says how to close a loop if there is none', async () => {
  await renderLoops(buildSurvey(STRAIGHT_PASSAGE));

  expect(screen.getByText('No loops yet')).toBeOnTheScreen();
});
