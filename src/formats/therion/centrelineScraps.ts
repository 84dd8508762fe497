import type { Leg, Network, Station } from '../../survey/networkTypes';
import { projectDisplacement, projectStation } from '../../survey/projection';
import type { MapView } from '../../survey/types';
import { canDrawLegsInCell } from './scrapLimits';
import type { Scrap } from './scraps';
import { getCellKey } from './sketchPieces';
import { formatPoint, writeBlock } from './syntax';

type ScrapContent = Pick<Scrap, 'stations' | 'body'>;

function listDrawnStations(scraps: readonly ScrapContent[]): Station[] {
  return scraps.flatMap(({ stations }) =>
    stations.flatMap(({ station, usesProxy }) => (usesProxy ? [] : [station])),
  );
}

/**
 * Returns scraps of station points alone, for the stations outside `drawnStations` whose legs fit.
 * Each is one connected passage within a grid cell, since loop adjustment can pull passages apart.
 */
function groupStations(
  drawnStations: ReadonlySet<Station>,
  view: MapView,
  network: Network,
): ScrapContent[] {
  const getStationCell = (station: Station): string => getCellKey(projectStation(station, view));
  const scrapsByStation = new Map<Station, ScrapContent>();
  for (const station of network.connectedStations) {
    const { parent } = station;
    const isInParentCell = parent && getStationCell(parent) === getStationCell(station);
    const scrap = (isInParentCell && scrapsByStation.get(parent)) || { stations: [], body: [] };
    scrapsByStation.set(station, scrap);
    if (drawnStations.has(station)) continue;
    if (canDrawLegsInCell(station, view, network)) {
      scrap.stations.push({ station, usesProxy: false });
    }
  }
  return Array.from(new Set(scrapsByStation.values())).filter(
    ({ stations }) => stations.length > 0,
  );
}

/** Draws a leg as a survey line. It is at most 500 m long, so it fits in a scrap of its own. */
function buildLegScrap({ from, to, vector, isClosing }: Leg, view: MapView): ScrapContent {
  const end = isClosing ? projectDisplacement(from, vector, view) : projectStation(to, view);
  const points = [projectStation(from, view), end].map(formatPoint);
  return {
    stations: [{ station: from, usesProxy: true }],
    body: writeBlock('line', 'survey -clip off', points),
  };
}

/**
 * Once a projection has a scrap, Therion draws only the legs at stations that a scrap names.
 * Returns the scraps that add the rest of the centreline to `sketchScraps`.
 */
export function buildCentrelineScraps(
  sketchScraps: readonly Scrap[],
  view: MapView,
  network: Network,
): Scrap[] {
  if (sketchScraps.length === 0) return [];
  const drawnStations = new Set(listDrawnStations(sketchScraps));
  const stationScraps = groupStations(drawnStations, view, network);
  for (const station of listDrawnStations(stationScraps)) drawnStations.add(station);
  const legScraps = network.legs
    .filter(
      ({ from, to }) => from.isConnected && !drawnStations.has(from) && !drawnStations.has(to),
    )
    .map((leg) => buildLegScrap(leg, view));
  return stationScraps
    .concat(legScraps)
    .map((content, index) => ({ id: `${view}-centreline-${index + 1}`, view, ...content }));
}
