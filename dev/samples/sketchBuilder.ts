import { applyChange } from '../../src/survey/change';
import { getNetwork } from '../../src/survey/network';
import { DEFAULT_SETTINGS } from '../../src/survey/settings';
import { planAddLine, planAddPoint } from '../../src/survey/sketchEdits';
import type {
  MapView,
  Point,
  SketchLineType,
  SketchPointKind,
  Survey,
} from '../../src/survey/types';

/**
 * An element and its "x,y x,y …" in map metres. A line that ends with its first point is closed.
 * A symbol is drawn at each of its points.
 */
export type SketchRow = [kind: SketchLineType | SketchPointKind, coordinates: string];

/** The largest sideways shift of a bump in a wall, as a fraction of the distance that it spans. */
const ROUGHNESS = 0.11;

function parseCoordinates(coordinates: string): Point[] {
  return coordinates.split(' ').map((pair) => {
    const [x, y] = pair.split(',').map(Number);
    return { x, y };
  });
}

/** Adds a bump between each two points, whose size depends only on their position. */
function roughenWall(points: readonly Point[]): Point[] {
  return points.flatMap((end, index) => {
    if (index === 0) return [end];
    const start = points[index - 1];
    const shift = ROUGHNESS * Math.sin(37 * start.x + 91 * start.y);
    const x = (start.x + end.x) / 2 - (end.y - start.y) * shift;
    const y = (start.y + end.y) / 2 + (end.x - start.x) * shift;
    return [{ x, y }, end];
  });
}

/** Draws `rows` in one view of `survey`, anchored as the editor would anchor them. */
export function addSketch(survey: Survey, view: MapView, rows: readonly SketchRow[]): Survey {
  const network = getNetwork(survey, DEFAULT_SETTINGS);
  let result = survey;
  for (const [kind, coordinates] of rows) {
    const points = parseCoordinates(coordinates);
    if (kind === 'wall' || kind === 'generic') {
      const isClosed = coordinates.endsWith(` ${coordinates.split(' ')[0]}`);
      const outline = kind === 'wall' ? roughenWall(points) : points;
      const shape = { nodes: isClosed ? outline.slice(0, -1) : outline, isClosed };
      const id = `l${result.sketchLines.length}`;
      result = applyChange(result, planAddLine({ ...result, network, view }, shape, kind, id));
    } else {
      for (const point of points) {
        const id = `p${result.sketchPoints.length}`;
        result = applyChange(result, planAddPoint({ ...result, network, view }, point, kind, id));
      }
    }
  }
  return result;
}
