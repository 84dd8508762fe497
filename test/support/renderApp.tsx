import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../../App';
import { seedRepository } from '../../dev/seedRepository';
import { addRepositoryFaults } from '../../dev/standIns/faultyRepository';
import type { SurveyRepository } from '../../src/db/repository';
import { DEFAULT_SETTINGS } from '../../src/survey/settings';
import type { Settings, Survey } from '../../src/survey/types';
import { createIdSequence } from './builders';
import { createFakeDevice } from './fakeDevice';
import { createMemoryRepository } from './memoryRepository';

interface AppOptions {
  surveys?: Survey[];
  settings?: Partial<Settings>;
  /** Pass the repository of an earlier render to restart the app. */
  repository?: SurveyRepository;
}

export const MAP_SIZE = { width: 390, height: 440 };

/** Lets timers, animations and queued writes finish. */
export function advanceTime(milliseconds = 1000) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Renders the whole app. Add a method's name to `failingMethods` to make the repository reject it. */
export async function renderApp(options: AppOptions = {}) {
  const { surveys = [], settings, repository = createMemoryRepository() } = options;
  await seedRepository(repository, surveys);
  if (settings) await repository.saveSettings({ ...DEFAULT_SETTINGS, ...settings });

  const device = createFakeDevice();
  const failingMethods = new Set<string>();
  const services = {
    repository: addRepositoryFaults(repository, (methodName) => failingMethods.has(methodName)),
    createId: createIdSequence(),
    device,
  };
  await render(<App services={services} />);
  await advanceTime();
  return { repository, device, failingMethods };
}

/** Presses the topmost button, radio or switch with this accessible name. */
export async function press(name: string | RegExp) {
  await fireEvent.press(screen.getAllByRole(/^(button|radio|switch)$/, { name }).at(-1)!);
  await advanceTime();
}

/** Gives the map its size, which the test renderer does not compute. */
export async function layOutMap() {
  await fireEvent(screen.getByTestId('map'), 'layout', { nativeEvent: { layout: MAP_SIZE } });
}

/** Renders the app and opens `survey` from the list. */
export async function renderWorkspace(survey: Survey, settings?: Partial<Settings>) {
  const app = await renderApp({ surveys: [survey], settings });
  await fireEvent.press(screen.getByText(survey.info.name));
  await advanceTime();
  await layOutMap();
  return app;
}

export async function openMenuItem(label: string) {
  await press('Menu');
  // The drawer reveals itself through animated props, which the test renderer does not apply.
  await fireEvent.press(screen.getAllByLabelText(label, { includeHiddenElements: true }).at(-1)!);
  await advanceTime();
}
