import { getLoops } from '../../src/survey/loops';
import { findConnectedStation, getNetwork } from '../../src/survey/network';
import { DEFAULT_SETTINGS } from '../../src/survey/settings';
import { getStatistics } from '../../src/survey/statistics';
import { countBacksightWarnings } from '../scripts/backsightWarnings';
import type { Cave } from './loadCaves';

/** In metres. Counts are integers, so they must match exactly. */
const TOLERANCE = 0.02;

const TOTAL_NAMES = [
  'shotCount',
  'splayCount',
  'backsightWarningCount',
  'totalLength',
  'stationCount',
  'loopCount',
  'depthRange',
  'extentEastWest',
  'extentNorthSouth',
] as const;

type Comparison = [name: string, actual: number | undefined, expected: number];

function getLoopKey(stationNames: readonly string[]): string {
  return [...stationNames].sort().join(' ');
}

function listComparisons({ survey, expected }: Cave): Comparison[] {
  const network = getNetwork(survey, DEFAULT_SETTINGS);
  const backsightWarningCount = countBacksightWarnings(survey, DEFAULT_SETTINGS);
  const totals = { ...getStatistics(network), backsightWarningCount };
  const comparisons: Comparison[] = [];

  for (const name of TOTAL_NAMES) {
    const expectedTotal = expected[name];
    if (expectedTotal !== undefined) comparisons.push([name, totals[name], expectedTotal]);
  }
  for (const [name, [x, y, z]] of Object.entries(expected.stations ?? {})) {
    const station = findConnectedStation(network, name);
    comparisons.push([`${name}.x`, station?.x, x]);
    comparisons.push([`${name}.y`, station?.y, y]);
    comparisons.push([`${name}.z`, station?.z, z]);
  }
  for (const expectedLoop of expected.isolatedLoops) {
    const key = getLoopKey(expectedLoop.stationNames);
    const loop = getLoops(network).find(
      ({ stations }) => getLoopKey(stations.map(({ name }) => name)) === key,
    );
    comparisons.push([`length of loop ${key}`, loop?.length, expectedLoop.length]);
    comparisons.push([`misTotal of loop ${key}`, loop?.misTotal, expectedLoop.misTotal]);
  }
  return comparisons;
}

/** Compares each cave with the values that Survex computed. Returns the failure messages. */
export function checkExpectedValues(caves: Cave[]): string[] {
  return caves.flatMap((cave) => {
    const comparisons = listComparisons(cave);
    const failures = comparisons
      .filter(([, actual = NaN, expected]) => !(Math.abs(actual - expected) <= TOLERANCE))
      .map(
        ([name, actual, expected]) => `${cave.name}: ${name} is ${actual}, expected ${expected}`,
      );
    const matchCount = comparisons.length - failures.length;
    console.log(`${cave.name}: ${matchCount} of ${comparisons.length} values match Survex`);
    return failures;
  });
}
