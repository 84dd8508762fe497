import { findSuspects } from '../../src/survey/blunders/findSuspects';
import { getLoops } from '../../src/survey/loops';
import { getNetwork } from '../../src/survey/network';
import { getStatistics } from '../../src/survey/statistics';
import type { Settings, Survey } from '../../src/survey/types';
import { countBacksightWarnings } from './backsightWarnings';

/** Writes the survey's totals, station positions and loops as JSON, in unrounded metres. */
export function writeSurveyReport(survey: Survey, settings: Settings): string {
  const network = getNetwork(survey, settings);
  const statistics = getStatistics(network);
  const report = {
    totalLength: statistics.totalLength,
    shotCount: statistics.shotCount,
    splayCount: statistics.splayCount,
    stationCount: statistics.stationCount,
    loopCount: statistics.loopCount,
    backsightWarningCount: countBacksightWarnings(survey, settings),
    depthRange: statistics.depthRange,
    extentEastWest: statistics.extentEastWest,
    extentNorthSouth: statistics.extentNorthSouth,
    stations: Object.fromEntries(
      network.connectedStations.map(({ name, x, y, z }) => [name, [x, y, z]]),
    ),
    loops: getLoops(network).map((loop) => ({
      stationNames: loop.stations.map(({ name }) => name),
      length: loop.length,
      misX: loop.misX,
      misY: loop.misY,
      misZ: loop.misZ,
      misTotal: loop.misTotal,
      errorPct: loop.errorPct,
      suspectShotIds: findSuspects(loop, network, settings.closureTolPct).map(
        ({ shot }) => shot.id,
      ),
    })),
  };
  return `${JSON.stringify(report, null, 2)}\n`;
}
