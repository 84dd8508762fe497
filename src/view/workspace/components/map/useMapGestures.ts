import { useMemo } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { panViewport, toMapPoint, zoomViewport } from '../../../../drawing/viewport';
import type { Point } from '../../../../survey/types';
import type { MapCamera } from './useCamera';

const DOUBLE_TAP_ZOOM = 2;
const DOUBLE_TAP_MAX_DELAY_MS = 250;
/** A gloved finger slides this far, in points, during a tap. */
const TAP_MAX_DISTANCE = 12;

/** Every gesture of the map. `onTap` receives the tapped point in map metres. */
export function useMapGestures(
  { liveViewport, commitViewport }: MapCamera,
  onTap: (point: Point) => void,
): ComposedGesture {
  return useMemo(() => {
    const commit = (): void => {
      'worklet';
      scheduleOnRN(commitViewport, liveViewport.get());
    };

    const pan = Gesture.Pan()
      .withTestId('map-pan')
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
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

    const doubleTap = Gesture.Tap()
      .withTestId('map-double-tap')
      .numberOfTaps(2)
      .maxDelay(DOUBLE_TAP_MAX_DELAY_MS)
      .maxDistance(3 * TAP_MAX_DISTANCE)
      .onStart(({ x, y }) => {
        liveViewport.set(zoomViewport(liveViewport.get(), DOUBLE_TAP_ZOOM, { x, y }));
        commit();
      });

    const tap = Gesture.Tap()
      .withTestId('map-tap')
      .maxDistance(TAP_MAX_DISTANCE)
      .onStart(({ x, y }) => {
        scheduleOnRN(onTap, toMapPoint({ x, y }, liveViewport.get()));
      });

    return Gesture.Race(Gesture.Simultaneous(pan, pinch), Gesture.Exclusive(doubleTap, tap));
  }, [commitViewport, liveViewport, onTap]);
}
