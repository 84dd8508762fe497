import { memoizeWeakly } from './memoize';
import type { Network } from './networkTypes';
import { MAX_STATION_NAME_LENGTH } from './validation';

/** Increments the trailing number and keeps its zero padding, or appends "1" if there is none. */
function incrementName(name: string): string {
  const digits = /\d*$/.exec(name)?.[0] ?? '';
  const prefix = name.slice(0, name.length - digits.length);
  const nextDigits = String(BigInt(digits || '0') + 1n).padStart(digits.length, '0');
  return prefix + nextDigits;
}

/** Returns the first unused name after `lastName`, or a blank if that name would be too long. */
export function suggestStationName(lastName: string, network: Network): string {
  let name = incrementName(lastName);
  while (network.stationsByName.has(resolveStationName(name, network))) name = incrementName(name);
  return name.length > MAX_STATION_NAME_LENGTH ? '' : name;
}

const getLowerCaseNames = memoizeWeakly((network: Network): string[] =>
  network.stations.map((station) => station.name.toLowerCase()),
);

/** Trims `text`. A name that differs only in case from exactly one station means that station. */
export function resolveStationName(text: string, network: Network): string {
  const name = text.trim();
  if (network.stationsByName.has(name)) return name;
  const lowerCaseNames = getLowerCaseNames(network);
  const lowerCaseName = name.toLowerCase();
  const index = lowerCaseNames.indexOf(lowerCaseName);
  const isUniqueMatch = index !== -1 && !lowerCaseNames.includes(lowerCaseName, index + 1);
  return isUniqueMatch ? network.stations[index].name : name;
}

/** Returns up to `maxCount` names that start with `text`: an exact match first, then the newest. */
export function findStationHints(text: string, network: Network, maxCount: number): string[] {
  const prefix = text.trim().toLowerCase();
  const lowerCaseNames = getLowerCaseNames(network);
  const exactIndex = lowerCaseNames.indexOf(prefix);
  const hints = exactIndex === -1 ? [] : [network.stations[exactIndex].name];
  for (let index = lowerCaseNames.length - 1; index >= 0 && hints.length < maxCount; index--) {
    if (index !== exactIndex && lowerCaseNames[index].startsWith(prefix)) {
      hints.push(network.stations[index].name);
    }
  }
  return hints;
}
