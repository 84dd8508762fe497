import { useCallback, useLayoutEffect, useState } from 'react';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { shallowEqual } from 'react-redux';

import {
  type CameraTarget,
  createCamera,
  fitContent,
  updateCamera,
} from '../../../../drawing/camera';
import type { Viewport } from '../../../../drawing/viewport';

export interface MapCamera {
  /** The viewport that the scene is built for. It changes when a gesture ends. */
  viewport: Viewport;
  /** The viewport on screen. Gestures change it on the UI thread, with no React render. */
  liveViewport: SharedValue<Viewport>;
  commitViewport(viewport: Viewport): void;
  fitAll(): void;
}

const PAN_DURATION_MS = 220;

export function useCamera(target: CameraTarget): MapCamera {
  const [storedCamera, setCamera] = useState(() => createCamera(target));
  // Derived during render, so that a new shot and the viewport that follows it share one scene.
  const camera = updateCamera(storedCamera, target);
  if (camera !== storedCamera) setCamera(camera);

  const { viewport, transition } = camera;
  const liveViewport = useSharedValue(viewport);
  useLayoutEffect(() => {
    if (transition === 'jump') liveViewport.set(viewport);
    if (transition === 'pan') {
      liveViewport.set(withTiming({ ...viewport }, { duration: PAN_DURATION_MS }));
    }
  }, [liveViewport, transition, viewport]);

  const commitViewport = useCallback((committed: Viewport) => {
    // A stroke ends a pan that moved nothing, which must not rebuild the scene.
    setCamera((current) =>
      shallowEqual(current.viewport, committed)
        ? current
        : { ...current, viewport: committed, transition: 'gesture' },
    );
  }, []);

  function fitAll(): void {
    setCamera({ ...camera, viewport: fitContent(target), transition: 'jump' });
  }

  return { viewport, liveViewport, commitViewport, fitAll };
}
