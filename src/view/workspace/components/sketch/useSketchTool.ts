import { useMemo } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import type { MapContent } from '../../../../drawing/scene';
import { EMPTY_FEEDBACK, type ToolFeedback } from '../../../../drawing/toolFeedback';
import { toMapPoint, type Viewport } from '../../../../drawing/viewport';
import { useAppStore } from '../../../../hook/useStore';
import { selectMapContent } from '../../../../redux/selectors';
import type { AppStore } from '../../../../redux/store';
import type { Point } from '../../../../survey/types';
import type { TouchTool } from '../map/useMapGestures';
import { startToolSession, type ToolSession } from './toolSessions';

interface ActiveTouch {
  session: ToolSession;
  /** The content and the viewport at touch-down. */
  content: MapContent;
  viewport: Viewport;
  path: Point[];
}

function createTouchTool(store: AppStore, feedback: SharedValue<ToolFeedback>): TouchTool {
  let touch: ActiveTouch | null = null;

  function moveTouch(point: Point): void {
    if (!touch) return;
    const { session, viewport, path } = touch;
    path.push(toMapPoint(point, viewport));
    if (session.buildFeedback) feedback.set({ ...EMPTY_FEEDBACK, ...session.buildFeedback(path) });
  }

  function beginTouch(point: Point, viewport: Viewport): boolean {
    const state = store.getState();
    const session = startToolSession(state, viewport, toMapPoint(point, viewport));
    touch = { session, content: selectMapContent(state), viewport, path: [] };
    moveTouch(point);
    return session.buildFeedback !== undefined;
  }

  function endTouch(isCompleted: boolean): void {
    // Another finger may have pressed Undo or changed the view, and so voided the touch.
    if (isCompleted && touch?.content === selectMapContent(store.getState())) {
      const result = touch.session.planResult(touch.path);
      if (result) store.dispatch(result);
    }
    touch = null;
    // The feedback stays for a frame, until the scene shows the result.
    requestAnimationFrame(() => {
      if (!touch?.session.buildFeedback) feedback.set(EMPTY_FEEDBACK);
    });
  }

  return { beginTouch, moveTouch, endTouch };
}

/** Runs the current sketch tool. The store changes only when the finger lifts. */
export function useSketchTool(): { touchTool: TouchTool; feedback: SharedValue<ToolFeedback> } {
  const store = useAppStore();
  const feedback = useSharedValue(EMPTY_FEEDBACK);
  const touchTool = useMemo(() => createTouchTool(store, feedback), [feedback, store]);
  return { touchTool, feedback };
}
