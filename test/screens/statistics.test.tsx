import { fireEvent, screen } from '@testing-library/react-native';

import type { SurveyInfo } from '../../src/survey/types';
import { buildSurvey, type ShotRow, SQUARE_LOOP, STRAIGHT_PASSAGE } from '../support/builders';
import { enterShot } from '../support/enterShot';
import { advanceTime, openMenuItem, renderWorkspace } from '../support/renderApp';
import { SQUARE_LOOP_TEXT } from '../support/squareLoopText';

async function renderStatistics(rows: ShotRow[], info?: Partial<SurveyInfo>) {
  await renderWorkspace(buildSurvey(rows, info));
  await openMenuItem('Statistics');
}

test('acceptance 8: shows a length of 39 m, 4 stations and a depth range of 0', async () => {
  await renderWorkspace(buildSurvey());
  for (const shot of SQUARE_LOOP_TEXT) await enterShot(shot);

  await openMenuItem('Statistics');

  expect(screen.getByLabelText('Surveyed length: 39.0 m')).toHaveTextContent(/39\.0 m/);
  expect(screen.getByText('4 stations · 4 shots, no splays')).toBeOnTheScreen();
  expect(screen.getByLabelText('Depth range: 0.0 m')).toHaveTextContent(/0\.0 m/);
});

test("shows distances in the survey's unit", async () => {
  await renderStatistics([...STRAIGHT_PASSAGE, ['A3', 'A4', 8, 0, -30]], { lengthUnit: 'ft' });

  expect(screen.getByLabelText('Surveyed length: 38.0 ft')).toBeOnTheScreen();
  expect(screen.getByLabelText('Depth range: 4.0 ft')).toBeOnTheScreen();
  expect(screen.getByLabelText('Extent E–W: 30.0 ft')).toBeOnTheScreen();
  expect(screen.getByLabelText('Extent N–S: 6.9 ft')).toBeOnTheScreen();
});

test('counts splays as shots, but not in the length', async () => {
  await renderStatistics([...STRAIGHT_PASSAGE, ['A3', null, 2, 0, 0], ['A3', null, 2, 180, 0]]);

  expect(screen.getByText('4 stations · 5 shots, 2 of them splays')).toBeOnTheScreen();
  expect(screen.getByLabelText('Surveyed length: 30.0 m')).toBeOnTheScreen();
});

test('shows the mean and the worst closure', async () => {
  await renderStatistics([...SQUARE_LOOP, ['A2', 'A0', 10, 225, 0]]);

  expect(screen.getByLabelText('Loops: 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Mean closure: 8.19 %')).toBeOnTheScreen();
  expect(screen.getByLabelText('Worst closure: 13.81 % above tolerance')).toBeOnTheScreen();
});

test('shows dashes for the closures without a loop', async () => {
  await renderStatistics(STRAIGHT_PASSAGE);

  expect(screen.getByLabelText('Mean closure: none')).toHaveTextContent(/–$/);
  expect(screen.getByLabelText('Worst closure: none')).toHaveTextContent(/–$/);
});

test('notes disconnected stations', async () => {
  await renderStatistics([...STRAIGHT_PASSAGE, ['C1', 'C2', 5, 0, 0]]);

  expect(screen.getByText(/^2 disconnected stations/)).toBeOnTheScreen();
});

test('gives a screen reader each band of the chart', async () => {
  await renderStatistics([['A0', 'A1', 3, 0, -30]]);
  const bars = screen.getByTestId('depth-bars', { includeHiddenElements: true });

  await fireEvent(bars, 'layout', { nativeEvent: { layout: { width: 180, height: 64 } } });
  await advanceTime(2000);

  expect(screen.getByLabelText('0 to −1 m: 2.0 m')).toBeOnTheScreen();
  expect(screen.getByLabelText('−1 to −2 m: 1.0 m')).toBeOnTheScreen();
});

test('says how to begin in a survey with no shots', async () => {
  await renderStatistics([]);

  expect(screen.getByText('No shots yet')).toBeOnTheScreen();
});
