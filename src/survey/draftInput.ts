import { parseDraft, type ShotDraft, swapDraftNames } from './draft';
import type { Network } from './networkTypes';
import { resolveStationName, suggestStationName } from './stationNames';
import type { Readings } from './types';
import type { ShotErrors, ShotField } from './validation';

export type KeyLayer = 'digits' | 'upperCase' | 'lowerCase';

/** Where and how the next key acts. */
export interface Cursor {
  field: ShotField;
  /** The field's text after the last key. Any other text is selected, so a key replaces it. */
  typedText: string | null;
  /** True after ± on a selected reading: the digits that replace it are negative. */
  isSignPending: boolean;
  layer: KeyLayer;
}

export interface InputState {
  draft: ShotDraft;
  cursor: Cursor;
}

export type InputAction =
  | { type: 'typeCharacter'; character: string }
  | { type: 'setText'; field: ShotField; text: string }
  | { type: 'chooseHint'; name: string }
  | { type: 'focusField'; field: ShotField }
  | { type: 'setLayer'; layer: KeyLayer }
  | { type: 'deleteCharacter' | 'clearField' | 'toggleSign' | 'focusNext' }
  | { type: 'swapNames' | 'toggleSplay' | 'toggleBacksight' };

const FORWARD_FIELDS = ['length', 'azimuth', 'inclination'] as const;
const READING_FIELDS = [...FORWARD_FIELDS, 'backAzimuth', 'backInclination'] as const;

export function isNameField(field: ShotField): field is 'fromName' | 'toName' {
  return field === 'fromName' || field === 'toName';
}

export function getReadingFields(hasBacksight: boolean): readonly (keyof Readings)[] {
  return hasBacksight ? READING_FIELDS : FORWARD_FIELDS;
}

/** Returns the fields that are part of the shot, in entry order. */
function getActiveFields({ isSplay, hasBacksight }: ShotDraft): ShotField[] {
  const nameFields: ShotField[] = isSplay ? ['fromName'] : ['fromName', 'toName'];
  return nameFields.concat(getReadingFields(hasBacksight));
}

export function createCursor(field: ShotField): Cursor {
  return { field, typedText: null, isSignPending: false, layer: 'digits' };
}

/** Returns a cursor at the first blank forward reading, or at Length if none is blank. */
export function createInitialCursor(draft: ShotDraft): Cursor {
  return createCursor(FORWARD_FIELDS.find((field) => draft[field] === '') ?? 'length');
}

/** Returns `cursor`, or a new one if `draft` no longer has its field. */
export function getValidCursor(draft: ShotDraft, cursor: Cursor): Cursor {
  return getActiveFields(draft).includes(cursor.field) ? cursor : createInitialCursor(draft);
}

export function isTextSelected({ draft, cursor }: InputState): boolean {
  return draft[cursor.field] !== cursor.typedText;
}

/** Returns the field after the cursor's, or undefined at the last one. */
export function findNextField({ draft, cursor }: InputState): ShotField | undefined {
  const fields = getActiveFields(draft);
  return fields[fields.indexOf(cursor.field) + 1];
}

export function findFirstInvalidField(errors: ShotErrors): ShotField | undefined {
  return (['fromName', 'toName', ...READING_FIELDS] as const).find((field) => field in errors);
}

/** Returns the part of a name before its number, such as "A" of "A12", if that part has a letter. */
export function getSeriesPrefix(name: string): string {
  const prefix = name.replace(/\d+$/, '');
  return prefix !== name && prefix.toLowerCase() !== prefix.toUpperCase() ? prefix : '';
}

/** Returns the text that `character` is appended to. A digit keeps a selected name's series. */
function getRetainedText(state: InputState, character: string): string {
  const { draft, cursor } = state;
  const text = draft[cursor.field];
  if (!isTextSelected(state)) return text;
  if (isNameField(cursor.field)) return /\d/.test(character) ? getSeriesPrefix(text) : '';
  return cursor.isSignPending ? '−' : '';
}

function setText({ draft, cursor }: InputState, text: string): InputState {
  return {
    draft: { ...draft, [cursor.field]: text },
    cursor: { ...cursor, typedText: text, isSignPending: false },
  };
}

function toggleSign(state: InputState): InputState {
  const { draft, cursor } = state;
  const text = draft[cursor.field];
  const negatedText = /^[-−]/.test(text) ? text.slice(1) : `−${text.replace(/^\+/, '')}`;
  if (text === '' || !isTextSelected(state)) return setText(state, negatedText);
  return {
    draft: { ...draft, [cursor.field]: negatedText },
    cursor: { ...cursor, typedText: null, isSignPending: !cursor.isSignPending },
  };
}

/** After the last field, the cursor returns to the first invalid one, or stays. */
function focusNext(state: InputState, network: Network): InputState {
  const { draft } = state;
  const result = parseDraft(draft, network.options, network);
  const field = findNextField(state) ?? findFirstInvalidField(result.isValid ? {} : result.errors);
  return field ? { draft, cursor: createCursor(field) } : state;
}

function toggleBacksight({ draft, cursor }: InputState): InputState {
  const hasBacksight = !draft.hasBacksight;
  const isForwardComplete = FORWARD_FIELDS.every((field) => draft[field] !== '');
  return {
    draft: { ...draft, hasBacksight },
    cursor: hasBacksight && isForwardComplete ? createCursor('backAzimuth') : cursor,
  };
}

/** Returns the state after `action`. A draft that `action` leaves unchanged keeps its identity. */
export function applyInput(state: InputState, action: InputAction, network: Network): InputState {
  const { draft, cursor } = state;
  switch (action.type) {
    case 'typeCharacter':
      return setText(state, getRetainedText(state, action.character) + action.character);
    case 'setText': {
      const fieldCursor = action.field === cursor.field ? cursor : createCursor(action.field);
      return setText({ draft, cursor: fieldCursor }, action.text);
    }
    case 'chooseHint':
      return focusNext(setText(state, action.name), network);
    case 'focusField':
      return { draft, cursor: createCursor(action.field) };
    case 'setLayer':
      return { draft, cursor: { ...cursor, layer: action.layer } };
    case 'deleteCharacter':
      // `Array.from` splits by code point, so that no half of a surrogate pair remains.
      return setText(
        state,
        isTextSelected(state) ? '' : Array.from(draft[cursor.field]).slice(0, -1).join(''),
      );
    case 'clearField':
      return setText(state, '');
    case 'toggleSign':
      return toggleSign(state);
    case 'focusNext':
      return focusNext(state, network);
    case 'swapNames':
      return { draft: swapDraftNames(draft), cursor };
    case 'toggleSplay':
      return { draft: { ...draft, isSplay: !draft.isSplay }, cursor };
    case 'toggleBacksight':
      return toggleBacksight(state);
  }
}

/**
 * Returns the entries of `errors` that are due: not for a field that is being typed, and not for a
 * blank one unless `wasRejected`.
 */
export function getDueErrors(
  state: InputState,
  errors: ShotErrors,
  wasRejected: boolean,
): ShotErrors {
  const { draft, cursor } = state;
  const dueErrors: ShotErrors = {};
  for (const field of getActiveFields(draft)) {
    // Each name's validity depends on the other name.
    const isRelated = field === cursor.field || (isNameField(field) && isNameField(cursor.field));
    const isBeingTyped = isRelated && !isTextSelected(state);
    const isDue = !isBeingTyped && (wasRejected || draft[field] !== '');
    if (isDue && errors[field] !== undefined) dueErrors[field] = errors[field];
  }
  return dueErrors;
}

/** Returns `after` with a To that follows its edited From, if the To of `before` was the suggestion. */
export function updateSuggestedName(
  before: ShotDraft,
  after: ShotDraft,
  network: Network,
): ShotDraft {
  if (after.fromName === before.fromName || after.toName !== before.toName) return after;
  const suggestName = ({ fromName }: ShotDraft): string =>
    suggestStationName(resolveStationName(fromName, network), network);
  return before.toName === suggestName(before) ? { ...after, toName: suggestName(after) } : after;
}
