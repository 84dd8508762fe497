import { screen } from '@testing-library/react-native';

import { buildSurvey } from '../support/builders';
import { enterShot, getFormControl } from '../support/enterShot';
import { renderWorkspace } from '../support/renderApp';

test('acceptance 2: the first shot moves the names on', async () => {
  await renderWorkspace(buildSurvey());

  await enterShot({ from: 'A0', to: 'A1', length: 10, azimuth: 90, inclination: 0 });

  expect(screen.getByText('2 stations · 10.0 m')).toBeOnTheScreen();
  expect(getFormControl('From')).toHaveDisplayValue('A1');
  expect(getFormControl('To')).toHaveDisplayValue('A2');
});
