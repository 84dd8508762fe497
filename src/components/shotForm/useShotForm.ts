import { useCallback, useState } from 'react';

import { useDevice } from '../../hook/useDevice';
import { useLatestState } from '../../hook/useLatestState';
import { useAppStore } from '../../hook/useStore';
import { selectNetwork } from '../../redux/selectors';
import type { DraftResult, ShotDraft } from '../../survey/draft';
import {
  applyInput,
  createCursor,
  createInitialCursor,
  findFirstInvalidField,
  findNextField,
  getDueErrors,
  getValidCursor,
  type InputAction,
  type InputState,
} from '../../survey/draftInput';
import type { ShotValues } from '../../survey/types';
import type { ShotErrors } from '../../survey/validation';

/** Where a form keeps its draft. The object must keep its identity, or every key renders again. */
export interface DraftSource {
  getDraft(): ShotDraft;
  setDraft(draft: ShotDraft): void;
  parseDraft(draft: ShotDraft): DraftResult;
  submitValues(values: ShotValues): void;
  /** True if a submission would only repeat the last one, as in a double tap. */
  isSubmissionRedundant?(): boolean;
}

export interface ShotFormState extends InputState {
  errors: ShotErrors;
  /** Applies `action` with no feedback, for input that has its own. */
  sendInput(action: InputAction): void;
  /** Applies `action` with haptic feedback. */
  pressKey(action: InputAction): void;
  /** Moves to the next field, or submits at the last one. */
  pressEnter(): void;
  submit(): void;
}

/** Holds the cursor and the errors of a shot form. `draft` is the draft that `source` holds now. */
export function useShotForm(draft: ShotDraft, source: DraftSource): ShotFormState {
  const store = useAppStore();
  const { haptics } = useDevice();
  const [lastCursor, getCursor, setCursor] = useLatestState(() => createInitialCursor(draft));
  const [wasRejected, setWasRejected] = useState(false);

  const getInputState = useCallback((): InputState => {
    const latestDraft = source.getDraft();
    return { draft: latestDraft, cursor: getValidCursor(latestDraft, getCursor()) };
  }, [getCursor, source]);

  const sendInput = useCallback(
    (action: InputAction) => {
      const before = getInputState();
      const after = applyInput(before, action, selectNetwork(store.getState()));
      setCursor(getValidCursor(after.draft, after.cursor));
      if (after.draft !== before.draft) source.setDraft(after.draft);
    },
    [getInputState, setCursor, source, store],
  );

  const pressKey = useCallback(
    (action: InputAction) => {
      haptics.play('key');
      sendInput(action);
    },
    [haptics, sendInput],
  );

  const submit = useCallback(() => {
    if (source.isSubmissionRedundant?.()) return;
    const result = source.parseDraft(source.getDraft());
    haptics.play(result.isValid ? 'success' : 'error');
    setWasRejected(!result.isValid);
    setCursor(createCursor(findFirstInvalidField(getErrors(result)) ?? 'length'));
    if (result.isValid) source.submitValues(result.values);
  }, [haptics, setCursor, source]);

  const pressEnter = useCallback(() => {
    if (findNextField(getInputState())) sendInput({ type: 'focusNext' });
    else submit();
  }, [getInputState, sendInput, submit]);

  const state = { draft, cursor: getValidCursor(draft, lastCursor) };
  const errors = getDueErrors(state, getErrors(source.parseDraft(draft)), wasRejected);
  return { ...state, errors, sendInput, pressKey, pressEnter, submit };
}

function getErrors(result: DraftResult): ShotErrors {
  return result.isValid ? {} : result.errors;
}
