import { getNetwork } from '../../survey/network';
import type { Network } from '../../survey/networkTypes';
import type { BacksightTolerances, MapView, Survey, SurveyInfo } from '../../survey/types';
import { createSlug } from '../fileNames';
import { removeDiacritics, toSingleLine } from '../text';
import { writeCentreline } from './centreline';
import { PROJECTIONS, type Scrap, writeScraps } from './scraps';
import { getSketchPieces, type SketchPiece } from './sketchPieces';
import { getTherionNames, type TherionNames } from './stationNames';
import { escapeCommandWord, quoteString, writeBlock, writeComment } from './syntax';

/** How the Therion file differs from the survey. */
export interface TherionDifferences {
  /** These shots are written as comments. */
  disconnectedShotCount: number;
  nameChanges: TherionNames['changes'];
  /** Sketch lines and points whose anchor is disconnected, or that lie far from every station. */
  omittedElementCount: number;
}

const VIEWS: MapView[] = ['plan', 'elevation'];

function getPiecesByElement(survey: Survey, network: Network): SketchPiece[][] {
  const elements = [...survey.sketchLines, ...survey.sketchPoints];
  return elements.map((element) => getSketchPieces(element, network));
}

export function findTherionDifferences(
  survey: Survey,
  tolerances: BacksightTolerances,
): TherionDifferences {
  const network = getNetwork(survey, tolerances);
  return {
    disconnectedShotCount: survey.shots.filter(
      ({ fromName }) => !network.stationsByName.get(fromName)?.isConnected,
    ).length,
    nameChanges: getTherionNames(network).changes,
    omittedElementCount: getPiecesByElement(survey, network).filter((pieces) => pieces.length === 0)
      .length,
  };
}

function getSurveyId({ name }: SurveyInfo): string {
  return createSlug(removeDiacritics(name).replace(/[^A-Za-z0-9]+/g, ' '));
}

function writeNotes({ caveName, notes }: SurveyInfo): string[] {
  const paragraphs = [caveName ? `Cave: ${caveName}` : '', ...(notes ?? '').split('\n')];
  return paragraphs.flatMap(writeComment);
}

/**
 * Where a projection has scraps, Therion draws only the legs inside them. These maps add the whole
 * centreline. They follow the survey block, because a survey cannot refer to itself.
 */
function writeMaps(surveyId: string, view: MapView, scraps: readonly Scrap[]): string[] {
  if (scraps.length === 0) return [];
  const projection = `-projection ${PROJECTIONS[view]}`;
  const sketchMapId = `${surveyId}-${view}-sketch`;
  const scrapReferences = scraps.map(({ id }) => `${id}@${surveyId}`);
  return [
    '',
    ...writeBlock('map', `${sketchMapId} ${projection}`, scrapReferences),
    ...writeBlock('map', `${surveyId}-${view} ${projection}`, [
      escapeCommandWord(surveyId),
      sketchMapId,
    ]),
  ];
}

/** Writes the centreline and both sketches as one file that Therion compiles to a map. */
export function writeTherion(survey: Survey, tolerances: BacksightTolerances): string {
  const { info } = survey;
  const network = getNetwork(survey, tolerances);
  const surveyId = getSurveyId(info);
  const pieces = getPiecesByElement(survey, network).flat();
  const scrapsByView = VIEWS.map((view) => writeScraps(pieces, view, network));
  const body = [
    writeNotes(info),
    writeCentreline(survey, network),
    scrapsByView.flat().flatMap(({ lines }) => [''].concat(lines)),
  ];
  const title = quoteString(toSingleLine(info.name) || surveyId);
  const sections = [
    ['encoding utf-8'],
    writeBlock('survey', `${surveyId} -title ${title}`, body.flat()),
    VIEWS.flatMap((view, index) => writeMaps(surveyId, view, scrapsByView[index])),
  ];
  return `${sections.flat().join('\n')}\n`;
}
