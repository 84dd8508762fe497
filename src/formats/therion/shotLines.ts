import { hasBacksight, resolveReadings } from '../../survey/backsights';
import type { Leg, Network } from '../../survey/networkTypes';
import type { Readings, Shot } from '../../survey/types';
import {
  convertAngle,
  convertLength,
  FULL_TURN,
  normalizeAzimuth,
  RADIANS_PER_DEGREE,
} from '../../survey/units';
import { getHorizontalLength, type ReductionOptions } from '../../survey/vectors';
import { formatRounded } from '../text';
import { findParallelSplays } from './parallelSplays';
import { getTherionNames } from './stationNames';
import { escapeCommandWord, writeBlock } from './syntax';

const DECIMAL_COUNT = 6;

function formatValue(value: number | undefined): string {
  return value === undefined ? '-' : formatRounded(value, DECIMAL_COUNT);
}

function formatReadings({ length, azimuth, inclination }: Readings): string {
  return `${formatValue(length)} ${formatValue(azimuth)} ${formatValue(inclination)}`;
}

/** Returns the readings that would give the mean vector of a repeated leg. */
function getMeanReadings({ vector, lengthMetres }: Leg, options: ReductionOptions): Readings {
  const { lengthUnit, angleUnit, declination } = options;
  const azimuthDegrees = Math.atan2(vector.x, vector.y) / RADIANS_PER_DEGREE - declination;
  const inclinationDegrees = Math.atan2(vector.z, getHorizontalLength(vector)) / RADIANS_PER_DEGREE;
  return {
    length: convertLength(lengthMetres, 'm', lengthUnit),
    azimuth: normalizeAzimuth(convertAngle(azimuthDegrees, 'deg', angleUnit), FULL_TURN[angleUnit]),
    inclination: convertAngle(inclinationDegrees, 'deg', angleUnit),
  };
}

function describeRawReadings(shot: Shot): string {
  const back = `, back ${formatValue(shot.backAzimuth)} ${formatValue(shot.backInclination)}`;
  return formatReadings(shot) + (hasBacksight(shot) ? back : '');
}

/**
 * Writes the shots in entry order, with one data line for each leg and each splay. Therion would
 * count a repeat twice and average a bad backsight, so the raw readings are comments.
 */
export function writeShotLines(shots: readonly Shot[], network: Network): string[] {
  const { options, stationsByName } = network;
  const { names } = getTherionNames(network);
  const legsByShot = new Map<Shot, Leg>();
  for (const leg of network.legs) for (const shot of leg.shots) legsByShot.set(shot, leg);
  const getName = (name: string | null): string => {
    const station = name === null ? undefined : stationsByName.get(name);
    return station ? names[station.index] : '-';
  };

  function writeShot(shot: Shot): string {
    const ends = `${getName(shot.fromName)} ${getName(shot.toName)}`;
    if (!stationsByName.get(shot.fromName)?.isConnected) {
      return `# disconnected: ${ends} ${describeRawReadings(shot)}`;
    }
    const leg = legsByShot.get(shot);
    if (leg && leg.shots[0] !== shot) return `# repeat: ${ends} ${describeRawReadings(shot)}`;

    const start = `${escapeCommandWord(getName(shot.fromName))} ${getName(shot.toName)}`;
    if (leg && leg.shots.length > 1) {
      const comment = `mean of ${leg.shots.length} shots; first read ${describeRawReadings(shot)}`;
      return `${start} ${formatReadings(getMeanReadings(leg, options))} # ${comment}`;
    }
    if (!hasBacksight(shot)) return `${start} ${formatReadings(shot)}`;
    const { azimuth, inclination, status } = resolveReadings(shot, options.angleUnit, options);
    const readings = formatReadings({ length: shot.length, azimuth, inclination });
    const remark = status === 'warning' ? '; backsight disagrees and is not used' : '';
    return `${start} ${readings} # read ${describeRawReadings(shot)}${remark}`;
  }

  const parallelSplays = findParallelSplays(network);
  const lines = shots.filter((shot) => !parallelSplays.has(shot)).map(writeShot);
  if (parallelSplays.size === 0) return lines;
  return lines.concat(
    '# Therion cannot project these splays in the extended elevation, as each lies along a leg.',
    writeBlock('group', '', ['extend hide'].concat(Array.from(parallelSplays, writeShot))),
  );
}
