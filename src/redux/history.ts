import type { SurveyChange } from '../survey/change';
import type { ShotDraft } from '../survey/draft';

export const MAX_UNDO_STEP_COUNT = 50;

export interface HistoryStep {
  change: SurveyChange;
  /** The entry draft on each side of the change. */
  draftBefore: ShotDraft;
  draftAfter: ShotDraft;
  /** True for an Add: undoing it returns the shot to the draft, whatever has been typed since. */
  isShotEntry: boolean;
}

/** The next step to undo or redo is the last of its list. */
export interface History {
  undoSteps: readonly HistoryStep[];
  redoSteps: readonly HistoryStep[];
}

export const EMPTY_HISTORY: History = { undoSteps: [], redoSteps: [] };

export function recordStep({ undoSteps }: History, step: HistoryStep): History {
  return { undoSteps: [...undoSteps, step].slice(-MAX_UNDO_STEP_COUNT), redoSteps: [] };
}

export function recordUndo({ undoSteps, redoSteps }: History, step: HistoryStep): History {
  return { undoSteps: undoSteps.slice(0, -1), redoSteps: [...redoSteps, step] };
}

export function recordRedo({ undoSteps, redoSteps }: History, step: HistoryStep): History {
  return { undoSteps: [...undoSteps, step], redoSteps: redoSteps.slice(0, -1) };
}
