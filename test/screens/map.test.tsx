import { screen } from '@testing-library/react-native';

import { buildSurvey, STRAIGHT_PASSAGE } from '../support/builders';
import { openMenuItem, renderWorkspace } from '../support/renderApp';

test('shows the station count and the length', async () => {
  await renderWorkspace(buildSurvey(STRAIGHT_PASSAGE));

  expect(screen.getByText('4 stations · 30.0 m')).toBeOnTheScreen();
});

test('opens a screen from the drawer', async () => {
  await renderWorkspace(buildSurvey(STRAIGHT_PASSAGE));

  await openMenuItem('Loops');

  expect(screen.getByRole('heading', { name: 'Loops' })).toBeOnTheScreen();
});
