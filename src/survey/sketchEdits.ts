import { findAnchor, findMidpoint, type SketchElement } from './anchoring';
import { getNextOrder, type SurveyChange } from './change';
import type { Network } from './networkTypes';
import type {
  MapView,
  Offset,
  Point,
  SketchLine,
  SketchLineType,
  SketchPoint,
  SketchPointKind,
  Survey,
} from './types';
import { MAX_SKETCH_OFFSET_METRES } from './validation';

/** The sketch that an edit applies to, and the view that it is made in. */
export interface SketchContext extends Pick<Survey, 'sketchLines' | 'sketchPoints'> {
  network: Network;
  view: MapView;
}

export interface LineShape {
  /** In map metres. */
  nodes: readonly Point[];
  isClosed: boolean;
}

/** A line that the eraser crossed, and the nodes of each open line that remains of it. */
export interface LineSplit {
  line: SketchLine;
  pieces: readonly (readonly Point[])[];
}

export function getMinNodeCount(isClosed: boolean): number {
  return isClosed ? 3 : 2;
}

/** For example "wall", "line" or "boulder". */
export function describeElement(element: SketchElement): string {
  if ('kind' in element) return element.kind;
  return element.type === 'wall' ? 'wall' : 'line';
}

/** Rounds to the millimetre, within what a transfer file accepts. */
function normalizeOffset(metres: number): number {
  const clamped = Math.max(-MAX_SKETCH_OFFSET_METRES, Math.min(MAX_SKETCH_OFFSET_METRES, metres));
  // Adding 0 turns -0, which JSON cannot hold, into 0.
  return Math.round(clamped * 1000) / 1000 + 0;
}

/** Returns `nodes` as offsets from the station nearest to their midpoint. */
function anchorNodes(
  { network, view }: SketchContext,
  nodes: readonly Point[],
): { anchorStation: string | null; points: Offset[] } {
  const { anchorStation, position } = findAnchor(
    network.connectedStations,
    view,
    findMidpoint(nodes),
  );
  const points = nodes.map(({ x, y }) => ({
    dx: normalizeOffset(x - position.x),
    dy: normalizeOffset(y - position.y),
  }));
  return { anchorStation, points };
}

function anchorPoint(
  context: SketchContext,
  position: Point,
): Offset & Pick<SketchPoint, 'anchorStation'> {
  const { anchorStation, points } = anchorNodes(context, [position]);
  return { anchorStation, ...points[0] };
}

function planLineUpdate(
  label: string,
  line: SketchLine,
  fields: Partial<SketchLine>,
): SurveyChange {
  return { label, sketchLines: { before: [line], after: [{ ...line, ...fields }] } };
}

export function planAddLine(
  context: SketchContext,
  { nodes, isClosed }: LineShape,
  type: SketchLineType,
  id: string,
): SurveyChange {
  const line: SketchLine = {
    id,
    order: getNextOrder(context.sketchLines),
    view: context.view,
    type,
    closed: isClosed,
    ...anchorNodes(context, nodes),
  };
  return { label: `draw ${describeElement(line)}`, sketchLines: { before: [], after: [line] } };
}

export function planAddPoint(
  context: SketchContext,
  position: Point,
  kind: SketchPointKind,
  id: string,
): SurveyChange {
  const order = getNextOrder(context.sketchPoints);
  const point: SketchPoint = {
    id,
    order,
    view: context.view,
    kind,
    ...anchorPoint(context, position),
  };
  return { label: `add ${kind}`, sketchPoints: { before: [], after: [point] } };
}

/** Gives `element` new nodes in map metres, and the anchor that is nearest to them. */
export function planReplaceNodes(
  context: SketchContext,
  element: SketchElement,
  nodes: readonly Point[],
  label: string,
): SurveyChange {
  if ('points' in element) return planLineUpdate(label, element, anchorNodes(context, nodes));
  const moved = { ...element, ...anchorPoint(context, nodes[0]) };
  return { label, sketchPoints: { before: [element], after: [moved] } };
}

export function planToggleLineType(line: SketchLine): SurveyChange {
  return line.type === 'wall'
    ? planLineUpdate('change wall to line', line, { type: 'generic' })
    : planLineUpdate('change line to wall', line, { type: 'wall' });
}

export function canToggleClosed(line: SketchLine): boolean {
  return line.points.length >= getMinNodeCount(!line.closed);
}

export function canRemoveNode(line: SketchLine): boolean {
  return line.points.length > getMinNodeCount(line.closed);
}

export function planToggleClosed(line: SketchLine): SurveyChange {
  const label = `${line.closed ? 'open' : 'close'} ${describeElement(line)}`;
  return planLineUpdate(label, line, { closed: !line.closed });
}

export function planDeleteElement(element: SketchElement): SurveyChange {
  const label = `delete ${describeElement(element)}`;
  return 'points' in element
    ? { label, sketchLines: { before: [element], after: [] } }
    : { label, sketchPoints: { before: [element], after: [] } };
}

/** The first piece of a line keeps its row. Every piece takes the anchor that is nearest to it. */
export function planErase(
  context: SketchContext,
  splits: readonly LineSplit[],
  points: readonly SketchPoint[],
  createId: () => string,
): SurveyChange {
  let nextOrder = getNextOrder(context.sketchLines);
  const before = splits.map(({ line }) => line);
  const after = splits.flatMap(({ line, pieces }) =>
    pieces.map((nodes, index) => ({
      ...line,
      ...(index > 0 && { id: createId(), order: nextOrder++ }),
      closed: false,
      ...anchorNodes(context, nodes),
    })),
  );
  const elements = [...before, ...points];
  const subject = elements.length === 1 ? describeElement(elements[0]) : `${elements.length} items`;
  return {
    label: `erase ${subject}`,
    sketchLines: { before, after },
    sketchPoints: { before: points, after: [] },
  };
}
