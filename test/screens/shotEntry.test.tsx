import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildSurvey, SQUARE_LOOP, STRAIGHT_PASSAGE } from '../support/builders';
import {
  enterShot,
  focusField,
  getFormControl,
  loadShots,
  pressKeys,
  pressKeysInOneFrame,
  typeShot,
} from '../support/enterShot';
import { press, renderWorkspace } from '../support/renderApp';

const READINGS = { length: 5, azimuth: 9, inclination: 0 };
const openEmptySurvey = () => renderWorkspace(buildSurvey());
const openPassage = () => renderWorkspace(buildSurvey(STRAIGHT_PASSAGE));

beforeEach(() => jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear());

describe('adding', () => {
  test('acceptance 2: the first shot is drawn east, and the names move on', async () => {
    await openEmptySurvey();

    await enterShot({ from: 'A0', to: 'A1', length: 10, azimuth: 90, inclination: 0 });

    const [startX, startY, endX, endY] = screen.getByTestId('map-legs').props.d.match(/-?\d+/g);
    expect(Number(endX)).toBeGreaterThan(Number(startX));
    expect(endY).toBe(startY);
    expect(screen.getByText('2 stations · 10.0 m')).toBeOnTheScreen();
    expect(getFormControl('From')).toHaveDisplayValue('A1');
    expect(getFormControl('To')).toHaveDisplayValue('A2');
  });

  test('an empty survey says how to begin', async () => {
    await openEmptySurvey();

    expect(screen.getByText(/^First shot: type the length/)).toBeOnTheScreen();
  });

  test('each shot costs its digits, two Nexts and Add', async () => {
    const { repository } = await openEmptySurvey();

    await pressKeys('1', 'Next', '2', 'Next', '3', 'Add', '4', 'Next', '5', 'Next', '6', 'Add');

    expect(await loadShots(repository)).toMatchObject([
      { toName: 'A1', length: 1, azimuth: 2, inclination: 3 },
      { toName: 'A2', length: 4, azimuth: 5, inclination: 6 },
    ]);
  });

  test('a double tap on Add saves one shot and shows no error', async () => {
    const { repository } = await openEmptySurvey();
    await typeShot(READINGS);

    await pressKeys('Add', 'Add');

    expect(await loadShots(repository)).toHaveLength(1);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('keys that arrive before a render are all applied', async () => {
    const { repository } = await openEmptySurvey();

    await pressKeysInOneFrame('1', '2', 'Next', '3', 'Next', '4', 'Add');

    expect(await loadShots(repository)).toMatchObject([{ length: 12, azimuth: 3, inclination: 4 }]);
  });

  test('a vertical shot needs no azimuth', async () => {
    const { repository } = await openEmptySurvey();

    await pressKeys('8', 'Next', 'Next', 'Change sign', '9', '0', 'Add');

    expect(await loadShots(repository)).toMatchObject([{ azimuth: 0, inclination: -90 }]);
  });

  test('a splay keeps From and the pending To', async () => {
    const { repository } = await openPassage();
    await pressKeys('Splay');

    await enterShot(READINGS);
    await pressKeys('Splay');

    expect((await loadShots(repository))[3]).toMatchObject({ fromName: 'A3', toName: null });
    expect(getFormControl('To')).toHaveDisplayValue('A4');
  });

  test('a swapped shot is stored as read, and entry continues from the new station', async () => {
    const { repository } = await openPassage();
    await pressKeys('Swap From and To');

    await enterShot(READINGS);

    expect((await loadShots(repository))[3]).toMatchObject({ fromName: 'A4', toName: 'A3' });
    expect(getFormControl('From')).toHaveDisplayValue('A4');
  });

  test('Undo returns the shot, and a key replaces its length', async () => {
    await openPassage();
    await enterShot(READINGS);

    await press('Undo');
    await pressKeys('7');

    expect(getFormControl('Length')).toHaveDisplayValue('7');
    expect(getFormControl('Azimuth')).toHaveDisplayValue('9');
  });

  test('an added shot is announced', async () => {
    await openPassage();

    await enterShot(READINGS);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Added shot A3–A4');
  });
});

describe('errors', () => {
  test('acceptance 5: inclination 95 is not saved, and its field says why', async () => {
    const { repository } = await openEmptySurvey();

    await enterShot({ ...READINGS, inclination: 95 });

    expect(await loadShots(repository)).toEqual([]);
    expect(screen.getByRole('alert')).toHaveTextContent(/Inclination must be from −90 to 90/);
    expect(screen.getByHintText('Inclination must be from −90 to 90')).toHaveDisplayValue('95');
  });

  test('the next key replaces the rejected reading and removes the error', async () => {
    await openEmptySurvey();
    await enterShot({ ...READINGS, azimuth: 400 });

    await pressKeys('4');

    expect(getFormControl('Azimuth')).toHaveDisplayValue('4');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('an error is announced', async () => {
    await openEmptySurvey();

    await pressKeys('Add');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Length is required');
  });
});

describe('keys', () => {
  test('a key, a refused Add and a saved shot each have their haptic', async () => {
    const { device } = await openEmptySurvey();

    await pressKeys('1', 'Add', '2', 'Next', '3', 'Add');

    const kinds = device.haptics.play.mock.calls.flat();
    expect(kinds).toEqual(['key', 'error', 'key', 'key', 'key', 'success']);
  });

  test('a long press on Backspace clears the field', async () => {
    await openEmptySurvey();
    await pressKeys('1', '2', '3');

    await fireEvent(getFormControl('Backspace'), 'longPress');

    expect(getFormControl('Length')).toHaveDisplayValue('');
  });

  test('the letter layer types both cases', async () => {
    await openEmptySurvey();
    await focusField('To');

    await pressKeys('Letters', 'B', 'Lower case', 'x', 'Digits', '1');

    expect(getFormControl('To')).toHaveDisplayValue('Bx1');
  });

  test('Enter on a hardware keyboard advances, and adds at the last field', async () => {
    const { repository } = await openEmptySurvey();

    for (const [label, text] of Object.entries({
      Length: '2,5',
      Azimuth: '9',
      Inclination: '-3',
    })) {
      await fireEvent.changeText(getFormControl(label), text);
      await fireEvent(getFormControl(label), 'submitEditing');
    }

    expect(await loadShots(repository)).toMatchObject([{ length: 2.5, inclination: -3 }]);
  });

  test('no field opens the system keyboard', async () => {
    await openEmptySurvey();

    for (const label of ['From', 'To', 'Length', 'Azimuth', 'Inclination']) {
      expect(getFormControl(label)).toHaveProp('showSoftInputOnFocus', false);
    }
  });
});

describe('hints and checks', () => {
  test('typing a name filters the hints', async () => {
    await renderWorkspace(buildSurvey([['B1', 'A0', 5, 0, 0], ...STRAIGHT_PASSAGE]));

    await typeShot({ to: 'B' });

    expect(screen.getAllByLabelText(/^Station /)).toEqual([getFormControl('Station B1')]);
  });

  test('a complete name is not offered as its own hint', async () => {
    await renderWorkspace(buildSurvey(STRAIGHT_PASSAGE));

    await typeShot({ to: 'A1' });

    expect(screen.queryByLabelText(/^Station /)).toBeNull();
  });

  test('a hint that closes a loop shows the closure before Add', async () => {
    await renderWorkspace(buildSurvey(SQUARE_LOOP.slice(0, 3)));
    await focusField('To');

    await pressKeys('Station A0', '9', 'Next', '2', '7', '0', 'Next', '0');

    expect(screen.getByText('Closes a loop: 39 m, 2.56%')).toBeOnTheScreen();
  });

  test('a backsight that disagrees shows before Add', async () => {
    await openEmptySurvey();

    await typeShot({ azimuth: 45, backAzimuth: 230 });

    expect(screen.getByText('Back azimuth is 5.0° off (limit 2°)')).toBeOnTheScreen();
  });

  test('hidden back readings get a warning and are not saved', async () => {
    const { repository } = await openEmptySurvey();
    await typeShot({ ...READINGS, backAzimuth: 190 });

    await pressKeys('Back');
    expect(screen.getByText(/back readings will not be saved/)).toBeOnTheScreen();
    await pressKeys('Add');

    expect((await loadShots(repository))[0]).not.toHaveProperty('backAzimuth');
  });
});

describe('renders', () => {
  // A render creates new props for the host element, even if their values are equal.
  async function countRenders(getElement: () => { props: object }, keyNames: string[]) {
    const renderedProps = new Set([getElement().props]);
    for (const keyName of keyNames) {
      await pressKeys(keyName);
      renderedProps.add(getElement().props);
    }
    return renderedProps.size - 1;
  }
  const SHOT_KEYS = ['5', 'Next', '9', 'Next', '0'];

  test("only Add renders the map's main layer", async () => {
    await openPassage();
    const getScene = () => screen.getByTestId('map-scene');

    expect(await countRenders(getScene, SHOT_KEYS)).toBe(0);
    expect(await countRenders(getScene, ['Add'])).toBe(1);
  });

  test("typing another From does not render the map's main layer", async () => {
    await openPassage();
    await focusField('From');

    expect(await countRenders(() => screen.getByTestId('map-scene'), ['1'])).toBe(0);
  });

  test('a key press does not render the other keys', async () => {
    await openPassage();

    expect(await countRenders(() => getFormControl('7'), SHOT_KEYS)).toBe(0);
  });
});

test('a focus event that arrives after Next does not move the cursor back', async () => {
  await openEmptySurvey();
  await pressKeys('5', 'Next', '1');

  await fireEvent(getFormControl('Length'), 'focus');
  await pressKeys('2');

  expect(getFormControl('Azimuth')).toHaveDisplayValue('12');
});
