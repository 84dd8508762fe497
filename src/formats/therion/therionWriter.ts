import { getNetwork } from '../../survey/network';
import type { Network, Station } from '../../survey/networkTypes';
import type { BacksightTolerances, MapView, Survey, SurveyInfo } from '../../survey/types';
import { createSlug } from '../fileNames';
import { removeDiacritics } from '../text';
import { writeCentreline } from './centreline';
import { buildCentrelineScraps } from './centrelineScraps';
import { buildSketchScraps, type Scrap, writeScrap } from './scraps';
import { getSketchPieces, type SketchPiece } from './sketchPieces';
import { getTherionNames, type TherionNames } from './stationNames';
import { quoteString, writeBlock, writeComment } from './syntax';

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

function buildScraps(pieces: readonly SketchPiece[], view: MapView, network: Network): Scrap[] {
  const sketchScraps = buildSketchScraps(pieces, view, network);
  return sketchScraps.concat(buildCentrelineScraps(sketchScraps, view, network));
}

function listProxiedStations(scraps: readonly Scrap[]): Station[] {
  const proxied = scraps.flatMap(({ stations }) => stations.filter(({ usesProxy }) => usesProxy));
  return Array.from(new Set(proxied.map(({ station }) => station)));
}

/** Writes the centreline and both sketches as one file that Therion compiles to a map. */
export function writeTherion(survey: Survey, tolerances: BacksightTolerances): string {
  const { info } = survey;
  const network = getNetwork(survey, tolerances);
  const pieces = getPiecesByElement(survey, network).flat();
  const scraps = VIEWS.flatMap((view) => buildScraps(pieces, view, network));
  const body = [
    writeNotes(info),
    writeCentreline(survey, network, listProxiedStations(scraps)),
    ...scraps.map((scrap) => [''].concat(writeScrap(scrap, network))),
  ];
  const options = `${getSurveyId(info)} -title ${quoteString(info.name)}`;
  return `encoding utf-8\n${writeBlock('survey', options, body.flat()).join('\n')}\n`;
}
