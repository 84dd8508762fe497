import { buildLegsPath, buildSplaysPath, buildTreePath } from '../drawing/centerline';
import { LABEL_FONT_SIZE } from '../drawing/labels';
import { PATH_TRANSFORM, PATH_UNITS_PER_POINT } from '../drawing/pathBuilder';
import { getSymbolRadiusPoints, type MapContent } from '../drawing/scene';
import { getPositionedLines, findPointsInBounds, UNBOUNDED } from '../drawing/sketchLayout';
import { buildCurvesPath, buildSymbolsPath } from '../drawing/sketchPaths';
import { toScreenPoint } from '../drawing/viewport';
import { getNetwork } from '../survey/network';
import { projectStation } from '../survey/projection';
import type {
  BacksightTolerances,
  MapView,
  Point,
  SketchLineType,
  Survey,
  SurveyInfo,
} from '../survey/types';
import { buildLegend, type LegendText } from './sheet/legend';
import {
  LEGEND_STROKE_WIDTH,
  LIGHT_PRINT_COLORS as COLORS,
  PRINT_STROKES,
  type StrokeName,
} from './sheet/printStyle';
import { layOutSheetLabels } from './sheet/sheetLabels';
import {
  getNextScaleDenominator,
  layOutSheet,
  POINTS_PER_METRE,
  type Sheet,
} from './sheet/sheetLayout';
import { formatRounded, toSingleLine } from './text';

const PREFERRED_SCALE_DENOMINATOR = 200;
/** Names crowd each other beyond this scale, so the paper grows before the scale shrinks further. */
const LEGIBLE_SCALE_DENOMINATOR = 1000;
const A0_LENGTH_METRES = 1.189;
/** The longest page that a PDF can have. */
const MAX_PAGE_LENGTH_METRES = 5;
const DASH_PATTERN = [4, 6].map((points) => points * PATH_UNITS_PER_POINT).join(' ');

/** Lays the survey out at the most detailed standard scale that fits on paper. */
function layOutSvgSheet(content: MapContent, info: SurveyInfo): Sheet {
  let denominator = PREFERRED_SCALE_DENOMINATOR;
  for (;;) {
    const sheet = layOutSheet(content, info, denominator);
    const lengthMetres = Math.max(sheet.frame.width, sheet.frame.height) / POINTS_PER_METRE;
    const maxLengthMetres =
      denominator < LEGIBLE_SCALE_DENOMINATOR ? A0_LENGTH_METRES : MAX_PAGE_LENGTH_METRES;
    if (lengthMetres <= maxLengthMetres) return sheet;
    denominator = getNextScaleDenominator(denominator);
  }
}

function escapeXml(text: string): string {
  return toSingleLine(text).replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;');
}

function formatMillimetres(points: number): string {
  return `${formatRounded((points / POINTS_PER_METRE) * 1000, 4)}mm`;
}

function formatPosition({ x, y }: Point, prefix = ''): string {
  return `${prefix}x="${formatRounded(x, 2)}" ${prefix}y="${formatRounded(y, 2)}"`;
}

function formatStroke(color: string, widthPoints: number): string {
  const width = formatRounded(widthPoints * PATH_UNITS_PER_POINT, 1);
  return `transform="${PATH_TRANSFORM}" fill="none" stroke="${color}" stroke-width="${width}"`;
}

function writePath(data: string, attributes = ''): string {
  return data === '' ? '' : `<path d="${data}"${attributes && ` ${attributes}`}/>\n`;
}

function writeLayer(name: string, attributes: string, elements: readonly string[]): string {
  const layer = `id="${name}" inkscape:groupmode="layer" inkscape:label="${name}"`;
  return `<g ${layer} ${attributes}>\n${elements.join('')}</g>\n`;
}

function writeStrokeLayer(name: string, strokeName: StrokeName, paths: readonly string[]): string {
  const { color, width } = PRINT_STROKES[strokeName];
  return writeLayer(name, formatStroke(COLORS[color], width), paths);
}

function writeSplaysLayer({ content: { network, view }, frame }: Sheet): string {
  const paths = network.connectedStations.map((station) =>
    writePath(buildSplaysPath(network, [station], view, frame)),
  );
  return writeStrokeLayer('splays', 'splays', paths);
}

/** Each line and each symbol is an object of its own, so that it can be selected and edited. */
function writeSketchLayers({ content, frame }: Sheet): string {
  const { network, view, sketchPoints } = content;
  const lines = getPositionedLines(content);
  const writeLines = (type: SketchLineType): string[] =>
    lines
      .filter(({ line }) => line.type === type)
      .map((line) => writePath(buildCurvesPath([line], frame)));
  const radius = getSymbolRadiusPoints(frame.scale);
  const symbols = findPointsInBounds(sketchPoints, network, view, UNBOUNDED).map((positioned) => {
    const { kind } = positioned.point;
    const color = kind === 'water' ? ` stroke="${COLORS.water}"` : '';
    return writePath(buildSymbolsPath([positioned], frame, radius), `class="${kind}"${color}`);
  });
  return (
    writeStrokeLayer('lines', 'genericLines', writeLines('generic')) +
    writeStrokeLayer('walls', 'walls', writeLines('wall')) +
    writeStrokeLayer('points', 'symbols', symbols)
  );
}

function writeCenterlineLayer({ content: { network, view }, frame }: Sheet): string {
  const closingLegs = network.legs.filter((leg) => leg.isClosing && leg.from.isConnected);
  const dashes = view === 'elevation' ? `stroke-dasharray="${DASH_PATTERN}"` : '';
  return writeStrokeLayer('centerline', 'centerline', [
    writePath(buildTreePath(network, view, frame, 0)),
    writePath(buildLegsPath(closingLegs, view, frame), dashes),
  ]);
}

function writeStationsLayer({ content: { network, view }, frame }: Sheet): string {
  const { color, width } = PRINT_STROKES.stations;
  const circles = network.connectedStations.map((station) => {
    const center = toScreenPoint(projectStation(station, view), frame);
    return `<circle ${formatPosition(center, 'c')} r="${width / 2}"/>\n`;
  });
  return writeLayer('stations', `fill="${COLORS[color]}"`, circles);
}

function writeLabelsLayer(sheet: Sheet): string {
  const texts = layOutSheetLabels(sheet.content.network.connectedStations, sheet).map(
    (label) => `<text ${formatPosition(label)}>${escapeXml(label.name)}</text>\n`,
  );
  return writeLayer('labels', `fill="${COLORS.ink}" font-size="${LABEL_FONT_SIZE}"`, texts);
}

function writeLegendText({ text, fontSize, fontWeight, textAnchor, x, y }: LegendText): string {
  const font = `font-size="${fontSize}" font-weight="${fontWeight}" text-anchor="${textAnchor}"`;
  return `<text ${formatPosition({ x, y })} ${font}>${escapeXml(text)}</text>\n`;
}

function writeLegendLayer(sheet: Sheet): string {
  const stroke = formatStroke(COLORS.ink, LEGEND_STROKE_WIDTH);
  const groups = buildLegend(sheet).map(
    ({ id, path, texts }) =>
      `<g id="${id}">\n${writePath(path, stroke)}${texts.map(writeLegendText).join('')}</g>\n`,
  );
  return writeLayer('legend', `fill="${COLORS.ink}"`, groups);
}

/** Writes the whole of `view` to scale, in layers, in print colours. */
export function writeSvg(survey: Survey, tolerances: BacksightTolerances, view: MapView): string {
  const { info, sketchLines, sketchPoints } = survey;
  const network = getNetwork(survey, tolerances);
  const sheet = layOutSvgSheet({ network, view, sketchLines, sketchPoints }, info);
  const { width, height } = sheet.frame;
  return [
    '<?xml version="1.0" encoding="UTF-8"?>\n',
    '<svg xmlns="http://www.w3.org/2000/svg"',
    ' xmlns:inkscape="http://www.inkscape.org/namespaces/inkscape"',
    ` width="${formatMillimetres(width)}" height="${formatMillimetres(height)}"`,
    ` viewBox="0 0 ${width} ${height}"`,
    ' font-family="sans-serif" stroke-linecap="round" stroke-linejoin="round">\n',
    `<title>${escapeXml(info.name)}</title>\n`,
    `<desc>${escapeXml(sheet.heading.subtitle)}</desc>\n`,
    writeLayer('background', `fill="${COLORS.paper}"`, [
      `<rect width="${width}" height="${height}"/>\n`,
    ]),
    writeSplaysLayer(sheet),
    writeSketchLayers(sheet),
    writeCenterlineLayer(sheet),
    writeStationsLayer(sheet),
    writeLabelsLayer(sheet),
    writeLegendLayer(sheet),
    '</svg>\n',
  ].join('');
}
