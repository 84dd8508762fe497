import { type Bounds, includePoint, isEmptyBounds } from '../../drawing/bounds';
import { measureLabelReach } from '../../drawing/labels';
import { getContentBounds, type MapContent } from '../../drawing/scene';
import type { Frame } from '../../drawing/viewport';
import { memoizeWeakly } from '../../survey/memoize';
import { projectSplayEnds } from '../../survey/projection';
import type { SurveyInfo } from '../../survey/types';
import { type Heading, getHeading, LEGEND_FOOTER_HEIGHT, LEGEND_HEADER_HEIGHT } from './legend';

/** One view of a whole survey on paper. Lengths are points of 1/96 inch, the SVG user unit. */
export interface Sheet {
  content: MapContent;
  /** The map scale is 1:`scaleDenominator`. */
  scaleDenominator: number;
  frame: Frame;
  heading: Heading;
}

export const POINTS_PER_METRE = 96 / 0.0254;

/** Clears the symbols, and the curves where they swing outside their nodes. */
const MIN_MARGIN = 44;

/** Returns the bounds of everything drawn, splays included. An empty survey has its origin. */
const getDrawingBounds = memoizeWeakly((content: MapContent): Bounds => {
  const { network, view } = content;
  const bounds = getContentBounds(content);
  for (const station of network.connectedStations) {
    for (const { x, y } of projectSplayEnds(network, station, view)) includePoint(bounds, x, y);
  }
  if (isEmptyBounds(bounds)) includePoint(bounds, 0, 0);
  return bounds;
});

const getSideMargin = memoizeWeakly(({ network }: MapContent): number =>
  network.connectedStations.reduce(
    (margin, station) => Math.max(margin, measureLabelReach(station)),
    MIN_MARGIN,
  ),
);

export function layOutSheet(
  content: MapContent,
  info: SurveyInfo,
  scaleDenominator: number,
): Sheet {
  const { minX, minY, maxX, maxY } = getDrawingBounds(content);
  const scale = POINTS_PER_METRE / scaleDenominator;
  const heading = getHeading(info, content.view, scaleDenominator);
  const drawingWidth = (maxX - minX) * scale + 2 * getSideMargin(content);
  const drawingHeight = (maxY - minY) * scale + 2 * MIN_MARGIN;
  const width = Math.ceil(Math.max(drawingWidth, heading.minSheetWidth));
  const frame = {
    left: (minX + maxX) / 2 - width / 2 / scale,
    top: maxY + (LEGEND_HEADER_HEIGHT + MIN_MARGIN) / scale,
    scale,
    width,
    height: Math.ceil(LEGEND_HEADER_HEIGHT + drawingHeight + LEGEND_FOOTER_HEIGHT),
  };
  return { content, scaleDenominator, frame, heading };
}

/** Returns the denominator after `denominator` in the series 100, 200, 500, 1,000 and so on. */
export function getNextScaleDenominator(denominator: number): number {
  return denominator * (String(denominator).startsWith('2') ? 2.5 : 2);
}
