import { AccessibilityInfo } from 'react-native';

import type { DraftSource } from '../../../../components/shotForm/useShotForm';
import { addShot, editDraft } from '../../../../redux/editThunks';
import { selectDraft, selectNetwork } from '../../../../redux/selectors';
import type { AppStore } from '../../../../redux/store';
import { parseDraft, type ShotDraft } from '../../../../survey/draft';
import { updateSuggestedName } from '../../../../survey/draftInput';
import type { Network } from '../../../../survey/networkTypes';
import { describeShot } from '../../../../survey/shotEdits';

/** Connects the shot form to the stored draft of the active survey. */
export function createEntrySource(store: AppStore): DraftSource {
  const getDraft = (): ShotDraft => selectDraft(store.getState());
  const getNetwork = (): Network => selectNetwork(store.getState());
  let draftAfterAdd: ShotDraft | null = null;

  return {
    getDraft,
    setDraft(draft) {
      store.dispatch(editDraft(updateSuggestedName(getDraft(), draft, getNetwork())));
    },
    parseDraft: (draft) => parseDraft(draft, getNetwork().options, getNetwork()),
    submitValues(values) {
      store.dispatch(addShot(values));
      draftAfterAdd = getDraft();
      AccessibilityInfo.announceForAccessibility(`Added ${describeShot(values)}`);
    },
    isSubmissionRedundant: () => getDraft() === draftAfterAdd,
  };
}
