import { useEffect, useMemo } from 'react';
import { type ComposedGesture, Gesture, type PanGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import { TAP_MAX_DISTANCE_POINTS } from '../../../../drawing/stroke';
import { panViewport, toMapPoint, type Viewport, zoomViewport } from '../../../../drawing/viewport';
import type { Point } from '../../../../survey/types';
import type { MapCamera } from './useCamera';

/** Receives one finger's touches, in screen points, on the JavaScript thread. */
export interface TouchTool {
  /** Returns false if the finger should pan the map as well. */
  beginTouch(point: Point, viewport: Viewport): boolean;
  moveTouch(point: Point): void;
  /** `isCompleted` is false if a second finger or the system interrupted the touch. */
  endTouch(isCompleted: boolean): void;
}

interface MapGestures {
  gesture: ComposedGesture;
  /** SVG path data of the tool's touch so far, in screen points. It grows on the UI thread. */
  inkPath: SharedValue<string>;
}

interface ToolTouchState {
  liveViewport: SharedValue<Viewport>;
  inkPath: SharedValue<string>;
  /** True from the first finger's touch-down until it lifts or is interrupted. */
  isTracking: SharedValue<boolean>;
  isPanLocked: SharedValue<boolean>;
}

const DOUBLE_TAP_ZOOM = 2;
const DOUBLE_TAP_MAX_DELAY_MS = 250;

/**
 * Sends the pan's raw touches to `tool`. They start at touch-down, whereas the pan activates only
 * after the finger has moved. The pan stays alive until the last finger lifts, on every platform.
 */
function attachTool(pan: PanGesture, tool: TouchTool, state: ToolTouchState): PanGesture {
  const { liveViewport, inkPath, isTracking, isPanLocked } = state;
  const { moveTouch } = tool;

  const clearInk = (): void => {
    'worklet';
    // The next stroke may have begun in the meantime.
    if (!isTracking.get()) inkPath.set('');
  };
  const beginTouch = (point: Point, viewport: Viewport): void => {
    if (!tool.beginTouch(point, viewport)) isPanLocked.set(false);
  };
  const endTouch = (isCompleted: boolean): void => {
    tool.endTouch(isCompleted);
    // The ink stays for a frame, until the scene shows the saved line.
    requestAnimationFrame(() => scheduleOnUI(clearInk));
  };
  const stopTracking = (isCompleted: boolean): void => {
    'worklet';
    if (!isTracking.get()) return;
    isTracking.set(false);
    scheduleOnRN(endTouch, isCompleted);
  };

  return pan
    .onTouchesDown(({ numberOfTouches, changedTouches }) => {
      'worklet';
      isPanLocked.set(numberOfTouches === 1);
      if (numberOfTouches > 1) {
        stopTracking(false);
        clearInk();
        return;
      }
      const { x, y } = changedTouches[0];
      isTracking.set(true);
      inkPath.set(`M${x.toFixed(1)} ${y.toFixed(1)}h0.1`);
      scheduleOnRN(beginTouch, { x, y }, liveViewport.get());
    })
    .onTouchesMove(({ changedTouches }) => {
      'worklet';
      if (!isTracking.get()) return;
      const { x, y } = changedTouches[0];
      inkPath.set(`${inkPath.get()}L${x.toFixed(1)} ${y.toFixed(1)}`);
      scheduleOnRN(moveTouch, { x, y });
    })
    .onTouchesUp(() => {
      'worklet';
      stopTracking(true);
    })
    .onTouchesCancelled(() => {
      'worklet';
      stopTracking(false);
    })
    .onFinalize(() => {
      'worklet';
      isPanLocked.set(false);
    });
}

/**
 * Every gesture of the map. Two fingers always pan and zoom. One finger works `tool`; with no tool
 * it pans, double-taps to zoom, or taps, and `onTap` receives the point in map metres.
 */
export function useMapGestures(
  { liveViewport, commitViewport }: MapCamera,
  tool: TouchTool | null,
  onTap: (point: Point, scale: number) => void,
): MapGestures {
  const inkPath = useSharedValue('');
  const isTracking = useSharedValue(false);
  const isPanLocked = useSharedValue(false);

  // A gesture that is detached in mid-stroke reports no end.
  useEffect(
    () => () => {
      isTracking.set(false);
      isPanLocked.set(false);
      inkPath.set('');
      tool?.endTouch(false);
    },
    [inkPath, isPanLocked, isTracking, tool],
  );

  const gesture = useMemo(() => {
    const commit = (): void => {
      'worklet';
      scheduleOnRN(commitViewport, liveViewport.get());
    };

    const pan = Gesture.Pan()
      .withTestId('map-pan')
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        if (isPanLocked.get()) return;
        liveViewport.set(panViewport(liveViewport.get(), changeX, changeY));
      })
      .onEnd(commit);

    const pinch = Gesture.Pinch()
      .withTestId('map-pinch')
      .onChange(({ scaleChange, focalX, focalY, numberOfPointers }) => {
        // A pinch outlives the first lifted finger, and its focal point then jumps.
        if (numberOfPointers < 2) return;
        liveViewport.set(zoomViewport(liveViewport.get(), scaleChange, { x: focalX, y: focalY }));
      })
      .onEnd(commit);

    if (tool) {
      const state = { liveViewport, inkPath, isTracking, isPanLocked };
      return Gesture.Simultaneous(attachTool(pan, tool, state), pinch);
    }

    const doubleTap = Gesture.Tap()
      .withTestId('map-double-tap')
      .numberOfTaps(2)
      .maxDelay(DOUBLE_TAP_MAX_DELAY_MS)
      .maxDistance(3 * TAP_MAX_DISTANCE_POINTS)
      .onStart(({ x, y }) => {
        liveViewport.set(zoomViewport(liveViewport.get(), DOUBLE_TAP_ZOOM, { x, y }));
        commit();
      });

    const tap = Gesture.Tap()
      .withTestId('map-tap')
      .maxDistance(TAP_MAX_DISTANCE_POINTS)
      .onStart(({ x, y }) => {
        const viewport = liveViewport.get();
        scheduleOnRN(onTap, toMapPoint({ x, y }, viewport), viewport.scale);
      });

    return Gesture.Race(Gesture.Simultaneous(pan, pinch), Gesture.Exclusive(doubleTap, tap));
  }, [commitViewport, inkPath, isPanLocked, isTracking, liveViewport, onTap, tool]);

  return { gesture, inkPath };
}
