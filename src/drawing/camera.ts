import type { Station } from '../survey/networkTypes';
import { projectStation } from '../survey/projection';
import type { MapView } from '../survey/types';
import { getPointBounds } from './bounds';
import { getHighlightShape, type MapHighlight } from './highlight';
import { getContentBounds, type MapContent } from './scene';
import { fitViewport, type Padding, revealPoint, type Size, type Viewport } from './viewport';

/** What the map should show. */
export interface CameraTarget {
  content: MapContent;
  size: Size;
  highlight: MapHighlight | null;
  /** The last shot entered, and the station that it reached. */
  lastShotId: string | undefined;
  newestStation: Station | undefined;
}

export interface Camera extends Pick<CameraTarget, 'highlight' | 'lastShotId'> {
  view: MapView;
  viewport: Viewport;
  /** Where the other view was left. */
  otherViewport: Viewport | null;
  /** `gesture`: the screen already shows `viewport`. `pan`: it glides there. `jump`: it cuts. */
  transition: 'gesture' | 'pan' | 'jump';
}

/** Keeps content clear of the controls that float over the map. */
const CONTROL_PADDING: Padding = { top: 72, right: 40, bottom: 72, left: 40 };

/** A loop's card is taller than the buttons that it replaces. */
const LOOP_PADDING: Padding = { ...CONTROL_PADDING, bottom: 100 };

/** Below this scale a new leg is too short to check, so adding a shot zooms in to `WORKING_SCALE`. */
const MIN_WORKING_SCALE = 1.5;
export const WORKING_SCALE = 8;
const MAX_HIGHLIGHT_SCALE = 40;

export function fitContent({ content, size }: Pick<CameraTarget, 'content' | 'size'>): Viewport {
  return fitViewport(getContentBounds(content), size, CONTROL_PADDING);
}

function fitHighlight({ content, size, highlight }: CameraTarget): Viewport | null {
  const shape = highlight && getHighlightShape(highlight, content.network, content.view);
  if (!shape) return null;
  const padding = shape.loop ? LOOP_PADDING : CONTROL_PADDING;
  return fitViewport(getPointBounds(shape.points), size, padding, MAX_HIGHLIGHT_SCALE);
}

function revealNewestStation(viewport: Viewport, target: CameraTarget): Viewport {
  if (!target.newestStation) return viewport;
  const position = projectStation(target.newestStation, target.content.view);
  return viewport.scale < MIN_WORKING_SCALE
    ? fitViewport(getPointBounds([position]), target.size, CONTROL_PADDING, WORKING_SCALE)
    : revealPoint(viewport, target.size, CONTROL_PADDING, position);
}

export function createCamera(target: CameraTarget): Camera {
  return {
    view: target.content.view,
    viewport: fitHighlight(target) ?? fitContent(target),
    otherViewport: null,
    highlight: target.highlight,
    lastShotId: target.lastShotId,
    transition: 'jump',
  };
}

/** Follows a change of view, highlight or last shot. Returns `camera` itself if none changed. */
export function updateCamera(camera: Camera, target: CameraTarget): Camera {
  const { highlight, lastShotId } = target;
  const { view } = target.content;

  if (view !== camera.view) {
    const viewport = fitHighlight(target) ?? camera.otherViewport ?? fitContent(target);
    return { ...camera, view, viewport, otherViewport: camera.viewport, transition: 'jump' };
  }
  if (highlight !== camera.highlight) {
    const viewport = fitHighlight(target) ?? camera.viewport;
    return { ...camera, highlight, viewport, transition: 'jump' };
  }
  if (lastShotId !== camera.lastShotId) {
    const viewport = revealNewestStation(camera.viewport, target);
    const transition = viewport.scale === camera.viewport.scale ? 'pan' : 'jump';
    // The other view is fitted again when it is next shown, so that it includes the new station.
    return { ...camera, lastShotId, viewport, otherViewport: null, transition };
  }
  return camera;
}
