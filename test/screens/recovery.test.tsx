import { screen } from '@testing-library/react-native';

import { parseTransferText } from '../../src/formats/transferReader';
import { buildSurvey, STRAIGHT_PASSAGE } from '../support/builders';
import { enterShot } from '../support/enterShot';
import { openMenuItem, press, renderApp, renderWorkspace } from '../support/renderApp';

const survey = buildSurvey(STRAIGHT_PASSAGE);

/** Makes the Settings screen throw while it renders, when it reads the app's version. */
function breakSettingsScreen({ device }: Awaited<ReturnType<typeof renderApp>>) {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  Object.defineProperty(device.systemUi, 'appVersion', {
    get() {
      throw new Error('Injected render fault');
    },
  });
}

afterEach(() => jest.restoreAllMocks());

test('says that nothing is lost after a render error', async () => {
  breakSettingsScreen(await renderWorkspace(survey));

  await openMenuItem('Settings');

  expect(screen.getByText(/Nothing is lost/)).toBeOnTheScreen();
});

test('goes back to the survey list', async () => {
  breakSettingsScreen(await renderWorkspace(survey));
  await openMenuItem('Settings');

  await press('Back to surveys');

  expect(screen.getByRole('heading', { name: 'Surveys' })).toBeOnTheScreen();
});

test.each([
  ['Share', 'shareFile'],
  ['Save to device', 'saveFile'],
] as const)('exports an unsaved shot from memory with %s', async (button, methodName) => {
  const app = await renderWorkspace(survey);
  for (const name of Object.keys(app.repository)) app.failingMethods.add(name);
  await enterShot({ length: '7', azimuth: '10', inclination: '0' });
  breakSettingsScreen(app);
  await openMenuItem('Settings');

  await press(button);

  const [{ content }] = app.device.fileExporter[methodName].mock.lastCall;
  expect(parseTransferText(content)).toMatchObject({
    survey: { shots: [{}, {}, {}, { length: 7 }] },
  });
});

test('offers no export when no survey is open', async () => {
  breakSettingsScreen(await renderApp({ surveys: [survey] }));

  await press('Settings');

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
});
