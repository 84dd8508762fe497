import { getTherionNames } from '../../src/formats/therion/stationNames';
import { writeTherion } from '../../src/formats/therion/therionWriter';
import { getNetwork } from '../../src/survey/network';
import type { Network } from '../../src/survey/networkTypes';
import { DEFAULT_SETTINGS } from '../../src/survey/settings';
import type { ExtendDirection, Shot, Survey } from '../../src/survey/types';
import { FULL_TURN, normalizeAzimuth } from '../../src/survey/units';
import { createRandom } from '../samples/random';
import type { Cave } from './loadCaves';
import { runTherion, type TherionResult } from './runTherion';

const TOLERANCE_METRES = 0.02;
const SEED = 5;
const DIRECTIONS: ExtendDirection[] = ['left', 'right', 'vertical'];
/** A 50 km cave needs a small scale to fit a page, and its station symbols exhaust TeX's memory. */
const PDF_LAYOUT = 'scale 1 5000\nsymbol-hide point station';
const MAX_REPORTED_STATION_COUNT = 5;

function compareStations(network: Network, result: TherionResult): string[] {
  const { names } = getTherionNames(network);
  const origin = result.extendedPositions.get(names[0]) ?? { x: NaN, y: NaN };
  const failures = network.connectedStations.flatMap((station) => {
    const position = result.positions.get(names[station.index]);
    const extended = result.extendedPositions.get(names[station.index]);
    if (!position || !extended) return [`station ${station.name} is missing`];
    const differences = {
      x: position.x - station.x,
      y: position.y - station.y,
      z: position.z - station.z,
      extendedX: extended.x - origin.x - station.extendedX,
      extendedY: extended.y - origin.y - station.z,
    };
    return Object.entries(differences)
      .filter(([, metres]) => !(Math.abs(metres) <= TOLERANCE_METRES))
      .map(([axis, metres]) => `${station.name}.${axis} differs by ${metres.toFixed(3)} m`);
  });
  return failures.slice(0, MAX_REPORTED_STATION_COUNT);
}

/**
 * Compiles the survey's Therion export, and returns each problem and each difference from the app.
 * Therion adjusts loops, so positions are compared only in a survey that has none.
 */
export function compareWithTherion(survey: Survey, pdfLayout?: string): string[] {
  const network = getNetwork(survey, DEFAULT_SETTINGS);
  const result = runTherion(writeTherion(survey, DEFAULT_SETTINGS), pdfLayout);
  if (result.problems.length > 0) return result.problems;

  const legs = network.legs.filter((leg) => leg.from.isConnected);
  const expectedLength = legs.reduce((sum, leg) => sum + leg.lengthMetres, 0);
  if (Math.abs(result.totalLength - expectedLength) > TOLERANCE_METRES) {
    return [`length is ${result.totalLength} m, expected ${expectedLength.toFixed(2)} m`];
  }
  return legs.some((leg) => leg.isClosing) ? [] : compareStations(network, result);
}

/** Returns the same leg as read from its other end. */
function reverseShot(shot: Shot, fullTurn: number): Shot {
  if (shot.toName === null) return shot;
  const turnAround = (azimuth: number): number =>
    normalizeAzimuth(azimuth + fullTurn / 2, fullTurn);
  return {
    ...shot,
    fromName: shot.toName,
    toName: shot.fromName,
    azimuth: turnAround(shot.azimuth),
    inclination: -shot.inclination,
    backAzimuth: shot.backAzimuth === undefined ? undefined : turnAround(shot.backAzimuth),
    backInclination: shot.backInclination === undefined ? undefined : -shot.backInclination,
  };
}

/** Returns the survey without its closing legs, with seeded flips and reversed shots. */
function createLoopFreeVariant(survey: Survey): Survey {
  const { legs } = getNetwork(survey, DEFAULT_SETTINGS);
  const closingShots = new Set(legs.flatMap((leg) => (leg.isClosing ? leg.shots : [])));
  const treeShots = survey.shots.filter((shot) => !closingShots.has(shot));
  const random = createRandom(SEED);
  const shots = treeShots.map((shot) => ({
    ...(random() < 0.5 ? reverseShot(shot, FULL_TURN[survey.info.angleUnit]) : shot),
    extend: random() < 0.2 ? DIRECTIONS[Math.floor(random() * DIRECTIONS.length)] : undefined,
  }));
  return { ...survey, shots };
}

/** Checks each cave, and a loop-free variant of it, with the real Therion. Returns the failures. */
export function checkWithTherion(caves: Cave[]): string[] {
  return caves.flatMap(({ name, survey }) => {
    const failures = [
      ...compareWithTherion(survey, PDF_LAYOUT).map((failure) => `${name}: ${failure}`),
      ...compareWithTherion(createLoopFreeVariant(survey)).map(
        (failure) => `${name} with flips and reversed shots: ${failure}`,
      ),
    ];
    console.log(`${name}: Therion ${failures.length === 0 ? 'agrees' : 'disagrees'}`);
    return failures;
  });
}
