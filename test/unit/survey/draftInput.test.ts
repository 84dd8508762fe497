import { createDraft, type ShotDraft } from '../../../src/survey/draft';
import {
  applyInput,
  createCursor,
  createInitialCursor,
  getDueErrors,
  getValidCursor,
  type InputAction,
  updateSuggestedName,
} from '../../../src/survey/draftInput';
import type { ShotField } from '../../../src/survey/validation';
import { buildNetwork, buildShots, STRAIGHT_PASSAGE } from '../../support/builders';

const network = buildNetwork(STRAIGHT_PASSAGE);
const BLANK_DRAFT = createDraft(buildShots(STRAIGHT_PASSAGE), network);
const FORWARD_READINGS = { length: '5', azimuth: '10', inclination: '0' };
const COMMAND_KEYS: Record<string, InputAction> = {
  '±': { type: 'toggleSign' },
  '⌫': { type: 'deleteCharacter' },
  '→': { type: 'focusNext' },
};

function pressKeys(field: ShotField, fields: Partial<ShotDraft>, keys: string) {
  return Array.from(keys).reduce(
    (state, character) =>
      applyInput(state, COMMAND_KEYS[character] ?? { type: 'typeCharacter', character }, network),
    { draft: { ...BLANK_DRAFT, ...fields }, cursor: createCursor(field) },
  );
}

test.each([
  ['', '12.5', '12.5'],
  ['', '±7', '−7'],
  ['', '7±', '−7'],
  ['', '7±±', '7'],
  ['', '12⌫', '1'],
  ['95', '9', '9'],
  ['95', '⌫', ''],
  ['5', '±', '−5'],
  ['-5', '±', '5'],
  ['5', '±12', '−12'],
  ['−5', '±12', '−12'],
  ['−5', '12', '12'],
])('a selected reading "%s" becomes, after the keys %s, "%s"', (inclination, keys, expected) => {
  expect(pressKeys('inclination', { inclination }, keys).draft.inclination).toBe(expected);
});

test.each([
  ['A10', '3', 'A3'],
  ['east.10', '25', 'east.25'],
  ['A10', 'B1', 'B1'],
  ['A10', '⌫7', '7'],
  ['1.10', '2.0', '2.0'],
  ['Entrance', '1', '1'],
  ['', 'A🦇⌫', 'A'],
])('a selected name "%s" becomes, after the keys %s, "%s"', (toName, keys, expected) => {
  expect(pressKeys('toName', { toName }, keys).draft.toName).toBe(expected);
});

test('a key replaces text that changed since the last key, as after an undo', () => {
  const { draft, cursor } = pressKeys('length', {}, '4');
  const state = { draft: { ...draft, length: '12' }, cursor };

  const next = applyInput(state, { type: 'typeCharacter', character: '7' }, network);

  expect(next.draft.length).toBe('7');
});

test.each<[string, ShotField, Partial<ShotDraft>, ShotField]>([
  ['moves from From to To', 'fromName', {}, 'toName'],
  ['skips the To of a splay', 'fromName', { isSplay: true }, 'length'],
  ['passes a blank azimuth', 'azimuth', {}, 'inclination'],
  ['reaches the back readings', 'inclination', { hasBacksight: true }, 'backAzimuth'],
  ['returns to a missing reading', 'inclination', { length: '5', inclination: '0' }, 'azimuth'],
  ['stays at the end of a valid shot', 'inclination', FORWARD_READINGS, 'inclination'],
])('Next %s', (_name, field, fields, expectedField) => {
  expect(pressKeys(field, fields, '→').cursor.field).toBe(expectedField);
});

test('Back moves to the back azimuth once the forward readings are typed', () => {
  const state = pressKeys('inclination', FORWARD_READINGS, '');

  expect(applyInput(state, { type: 'toggleBacksight' }, network).cursor.field).toBe('backAzimuth');
});

test('the cursor leaves a field that is hidden', () => {
  expect(getValidCursor(BLANK_DRAFT, createCursor('backAzimuth')).field).toBe('length');
});

test('a half-typed shot resumes at its first blank reading', () => {
  expect(createInitialCursor({ ...BLANK_DRAFT, length: '5' }).field).toBe('azimuth');
});

describe('getDueErrors', () => {
  const errors = { length: 'Length is invalid', azimuth: 'Azimuth is required' };

  test('waits while the field is being typed', () => {
    expect(getDueErrors(pressKeys('length', {}, '0'), errors, false)).toEqual({});
  });

  test('reports a field once it is left', () => {
    expect(getDueErrors(pressKeys('length', {}, '0→'), errors, false)).toEqual({
      length: errors.length,
    });
  });

  test('reports a blank field after a rejected submission', () => {
    expect(getDueErrors(pressKeys('length', {}, '0→'), errors, true)).toEqual(errors);
  });
});

describe('updateSuggestedName', () => {
  test('moves a suggested To to the series of a new From', () => {
    const edited = { ...BLANK_DRAFT, fromName: 'B1' };

    expect(updateSuggestedName(BLANK_DRAFT, edited, network).toName).toBe('B2');
  });

  test('keeps a To that the user chose', () => {
    const before = { ...BLANK_DRAFT, toName: 'A0' };

    expect(updateSuggestedName(before, { ...before, fromName: 'A2' }, network).toName).toBe('A0');
  });
});
