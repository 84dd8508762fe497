import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useMemo, useRef, useState } from 'react';
import { shallowEqual } from 'react-redux';

import {
  type DraftSource,
  type ShotFormState,
  useShotForm,
} from '../../components/shotForm/useShotForm';
import { useLatestState } from '../../hook/useLatestState';
import { useAppDispatch, useAppStore } from '../../hook/useStore';
import { commitChange } from '../../redux/editThunks';
import { noticeShown } from '../../redux/noticeSlice';
import { selectNetwork, selectSurveyInfo } from '../../redux/selectors';
import type { SurveyChange } from '../../survey/change';
import { areShotValuesEqual, createEditorDraft, parseEditorDraft } from '../../survey/editorDraft';
import { describeShot, isReversal, planEditShot } from '../../survey/shotEdits';
import { getNameChanges } from '../../survey/stationRename';
import type { Shot, ShotValues } from '../../survey/types';

export type EditorDialog =
  | { kind: 'delete' | 'reverse' }
  | { kind: 'rename'; values: ShotValues }
  | { kind: 'discard'; blockedAction: NavigationAction };

export interface ShotEditor {
  form: ShotFormState;
  isEdited: boolean;
  dialog: EditorDialog | null;
  setDialog(dialog: EditorDialog | null): void;
  /** Saves `values` to this shot alone, and closes the editor. */
  saveShot(values: ShotValues): void;
  /** Commits `change` with a notice that offers Undo, and closes the editor. */
  saveChange(change: SurveyChange, noticeMessage: string): void;
  /** Goes back without the question about unsaved edits. */
  close(): void;
}

export function useShotEditor(shot: Shot): ShotEditor {
  const navigation = useNavigation();
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const [initialDraft] = useState(() =>
    createEditorDraft(shot, selectSurveyInfo(store.getState()).angleUnit),
  );
  const [draft, getDraft, setDraft] = useLatestState(() => initialDraft);
  const [dialog, setDialog] = useState<EditorDialog | null>(null);
  const isClosing = useRef(false);
  const isEdited = !shallowEqual(draft, initialDraft);

  usePreventRemove(isEdited, ({ data: { action } }) => {
    if (isClosing.current) navigation.dispatch(action);
    else setDialog({ kind: 'discard', blockedAction: action });
  });

  const close = useCallback(() => {
    isClosing.current = true;
    setDialog(null);
    navigation.goBack();
  }, [navigation]);

  const saveChange = useCallback(
    (change: SurveyChange, message: string) => {
      if (isClosing.current) return;
      dispatch(commitChange(change));
      dispatch(noticeShown({ message, action: 'undo' }));
      close();
    },
    [close, dispatch],
  );

  const saveShot = useCallback(
    (values: ShotValues) => {
      const verb = isReversal(shot, values) ? 'Reversed' : 'Saved';
      const subject = describeShot(isReversal(shot, values) ? shot : values);
      saveChange(planEditShot(shot, values), `${verb} ${subject}`);
    },
    [saveChange, shot],
  );

  const source = useMemo(
    (): DraftSource => ({
      getDraft,
      setDraft,
      parseDraft: (text) => parseEditorDraft(text, shot, selectNetwork(store.getState())),
      submitValues(values) {
        if (areShotValuesEqual(shot, values)) close();
        else if (getNameChanges(shot, values).length > 0) setDialog({ kind: 'rename', values });
        else saveShot(values);
      },
      isSubmissionRedundant: () => isClosing.current,
    }),
    [close, getDraft, saveShot, setDraft, shot, store],
  );

  const form = useShotForm(draft, source);
  return { form, isEdited, dialog, setDialog, saveShot, saveChange, close };
}
