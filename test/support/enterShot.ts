import { act, fireEvent, screen } from '@testing-library/react-native';

import { getFieldKeys, type ShotText } from '../../dev/browser/shotKeys';
import type { SurveyRepository } from '../../src/db/repository';
import { advanceTime } from './renderApp';

/** Returns the topmost field or key with this accessible name. */
export function getFormControl(name: string) {
  return screen.getAllByLabelText(name).at(-1)!;
}

/** Presses the keys with no time between them. */
export async function pressKeys(...keyNames: string[]) {
  for (const name of keyNames) await fireEvent.press(getFormControl(name));
}

/** Presses keys that are on screen now, with no render between the presses. */
export async function pressKeysInOneFrame(...keyNames: string[]) {
  const keys = keyNames.map(getFormControl);
  // One `act` holds back every render until its callback returns.
  await act(async () => {
    for (const key of keys) await fireEvent.press(key);
  });
}

/** Taps a field. The touch selects a field that has the focus already. */
export async function focusField(label: string) {
  await fireEvent(getFormControl(label), 'touchEnd');
  await fireEvent(getFormControl(label), 'focus');
}

/** Types `shot` on the keypad of the entry panel or the editor. Turns Back on if `shot` needs it. */
export async function typeShot(shot: ShotText) {
  for (const { label, keyNames } of getFieldKeys(shot)) {
    if (screen.queryAllByLabelText(label).length === 0) await pressKeys('Back');
    await focusField(label);
    await pressKeys(...keyNames);
  }
}

export async function enterShot(shot: ShotText) {
  await typeShot(shot);
  await pressKeys('Add');
  await advanceTime();
}

/** Returns the stored shots of the survey that `buildSurvey` made, once pending writes are done. */
export async function loadShots(repository: SurveyRepository) {
  await advanceTime();
  return (await repository.loadSurvey('survey-1'))!.survey.shots;
}
