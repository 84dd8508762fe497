import { getScaleBar } from '../../drawing/mapScale';
import { PathBuilder } from '../../drawing/pathBuilder';
import { formatNumber } from '../../survey/numberText';
import type { MapView, Point, SurveyInfo } from '../../survey/types';
import { formatRounded, toSingleLine, truncateText } from '../text';
import type { Sheet } from './sheetLayout';

export interface Heading {
  title: string;
  subtitle: string;
  /** The narrowest sheet that holds both lines and the north arrow, in points. */
  minSheetWidth: number;
}

/** A line of text and the position of its baseline, in points. */
export interface LegendText extends Point {
  text: string;
  fontSize: number;
  fontWeight: 'normal' | 'bold';
  textAnchor: 'start' | 'middle';
}

/** A part of the legend: text, and strokes in `PathBuilder` units. */
export interface LegendItem {
  id: 'title' | 'scale-bar' | 'north-arrow';
  path: string;
  texts: LegendText[];
}

export const LEGEND_HEADER_HEIGHT = 64;
export const LEGEND_FOOTER_HEIGHT = 48;

const INSET = 28;
const TITLE_FONT_SIZE = 20;
const CAPTION_FONT_SIZE = 12;
/** A generous mean character width, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.66;
/** Even in characters of double width, the heading then fits within the largest PNG. */
const MAX_NAME_LENGTH = 64;
const NORTH_ARROW_WIDTH = 48;
const MAX_SCALE_BAR_WIDTH = 220;
const SCALE_BAR_DIVISION_COUNT = 5;
const VIEW_NAMES: Record<MapView, string> = { plan: 'Plan', elevation: 'Extended elevation' };

/** For example "1:2000" or "1:20,000". */
export function formatMapScale(scaleDenominator: number): string {
  return `1:${scaleDenominator < 10_000 ? scaleDenominator : formatNumber(scaleDenominator, 0)}`;
}

export function getHeading(info: SurveyInfo, view: MapView, scaleDenominator: number): Heading {
  const [title, caveName] = [info.name, info.caveName ?? ''].map((name) =>
    truncateText(toSingleLine(name), MAX_NAME_LENGTH),
  );
  const subtitle = [caveName, VIEW_NAMES[view], formatMapScale(scaleDenominator), info.date]
    .filter((part) => part !== '')
    .join(' · ');
  const textWidth =
    Math.max(title.length * TITLE_FONT_SIZE, subtitle.length * CAPTION_FONT_SIZE) *
    CHARACTER_WIDTH_RATIO;
  return { title, subtitle, minSheetWidth: textWidth + NORTH_ARROW_WIDTH + 2 * INSET };
}

/** Builds a polyline whose coordinates are points on the sheet, with y down. */
function buildPolyline(...nodes: [x: number, y: number][]): string {
  const path = new PathBuilder({ left: 0, top: 0, scale: 1 });
  path.addPolyline(nodes.map(([x, y]) => ({ x, y: -y })));
  return path.build();
}

function createCaption(text: string, x: number, y: number): LegendText {
  return { text, x, y, fontSize: CAPTION_FONT_SIZE, fontWeight: 'normal', textAnchor: 'middle' };
}

function buildTitle({ title, subtitle }: Heading): LegendItem {
  const texts: LegendText[] = [
    {
      text: title,
      x: INSET,
      y: 42,
      fontSize: TITLE_FONT_SIZE,
      fontWeight: 'bold',
      textAnchor: 'start',
    },
    { ...createCaption(subtitle, INSET, 62), textAnchor: 'start' },
  ];
  return { id: 'title', path: '', texts };
}

function buildScaleBar({ content, frame }: Sheet): LegendItem {
  const { lengthUnit } = content.network.options;
  const { length, widthPoints } = getScaleBar(frame.scale, lengthUnit, MAX_SCALE_BAR_WIDTH);
  const y = frame.height - INSET;
  const right = INSET + widthPoints;
  const ticks = Array.from({ length: SCALE_BAR_DIVISION_COUNT + 1 }, (_, index) => {
    const x = INSET + (widthPoints * index) / SCALE_BAR_DIVISION_COUNT;
    const height = index % SCALE_BAR_DIVISION_COUNT === 0 ? 8 : 4;
    return buildPolyline([x, y], [x, y - height]);
  });
  return {
    id: 'scale-bar',
    path: buildPolyline([INSET, y], [right, y]) + ticks.join(''),
    texts: [
      createCaption('0', INSET, y - 13),
      createCaption(`${formatRounded(length, 2)} ${lengthUnit}`, right, y - 13),
    ],
  };
}

function buildNorthArrow({ frame }: Sheet): LegendItem {
  const x = frame.width - INSET - 8;
  const path = buildPolyline([x, 22], [x + 8, 48], [x, 41], [x - 8, 48], [x, 22], [x, 41]);
  return { id: 'north-arrow', path, texts: [createCaption('N', x, 62)] };
}

/** Returns the title, the scale bar and, in plan, the north arrow. */
export function buildLegend(sheet: Sheet): LegendItem[] {
  const items = [buildTitle(sheet.heading), buildScaleBar(sheet)];
  return sheet.content.view === 'plan' ? [...items, buildNorthArrow(sheet)] : items;
}
