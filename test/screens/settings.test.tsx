import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { THEMES } from '../../src/assets/theme';
import { buildSurvey, SQUARE_LOOP } from '../support/builders';
import { advanceTime, layOutMap, openMenuItem, press, renderApp } from '../support/renderApp';

async function openSettings() {
  const app = await renderApp({ surveys: [buildSurvey(SQUARE_LOOP)] });
  await press('Settings');
  return app;
}

/** Types `text` one character at a time, in place of the field's content. */
async function typeInField(label: string, text: string) {
  await fireEvent(screen.getByLabelText(label), 'focus');
  for (let length = 0; length <= text.length; length++) {
    await fireEvent.changeText(screen.getByLabelText(label), text.slice(0, length));
  }
  await advanceTime();
}

/** Returns the text and background colours of the mounted screens that red mode does not have. */
function getForeignColors() {
  const allowedColors = [...Object.values(THEMES.red.colors), 'transparent', undefined];
  return screen.container
    .queryAll((element) => element.props.style !== undefined)
    .map((element) => StyleSheet.flatten(element.props.style))
    .flatMap((style) => [style?.color, style?.backgroundColor])
    .filter((color) => !allowedColors.includes(color));
}

test('acceptance 12: red mode has red text on a dark background on every screen', async () => {
  await openSettings();

  await press('Red');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#FF2A1A' });
  await press('Go back');
  await press(/^Upper series/);
  await layOutMap();
  for (const label of ['Info', 'Shot list', 'Loops', 'Statistics', 'Export', 'Settings']) {
    await openMenuItem(label);
    expect([label, getForeignColors()]).toEqual([label, []]);
  }
});

test('keeps the night mode after a restart', async () => {
  const { repository } = await openSettings();
  await press('Off');
  await screen.unmount();

  const { device } = await renderApp({ repository });

  expect(device.systemUi.applyAppearance.mock.calls).toEqual([['light', '#EEF2F4']]);
});

test.each([
  ['Azimuth tolerance (°)', 'azTol'],
  ['Inclination tolerance (°)', 'incTol'],
  ['Closure tolerance (%)', 'closureTolPct'],
])('stores %s as it is typed', async (label, setting) => {
  const { repository } = await openSettings();

  await typeInField(label, '3,5');

  expect(await repository.loadSettings()).toMatchObject({ [setting]: 3.5 });
});

test.each(['', '-1', '400', '1.5.1'])('refuses a tolerance of "%s"', async (text) => {
  const { repository } = await openSettings();

  await typeInField('Azimuth tolerance (°)', text);

  expect(screen.getByText('Enter 0 to 45. Still using 2°.')).toBeOnTheScreen();
  expect(await repository.loadSettings()).toMatchObject({ azTol: 2 });
});

test('stores the default units', async () => {
  const { repository } = await openSettings();

  await press('Feet');
  await press('Grads');

  expect(await repository.loadSettings()).toMatchObject({
    defaultLengthUnit: 'ft',
    defaultAngleUnit: 'grad',
  });
});

test('shows the version', async () => {
  await openSettings();

  expect(screen.getByText('Karstline 1.2.3')).toBeOnTheScreen();
});

test('has no survey menu when opened from the list', async () => {
  await openSettings();

  expect(screen.queryByRole('button', { name: 'Menu' })).toBeNull();
});
