import { memoizeWeakly } from '../../survey/memoize';
import type { Network, Station } from '../../survey/networkTypes';
import { removeDiacritics } from '../text';

export interface TherionNames {
  /** The name to write for each station, by `Station.index`. */
  names: string[];
  changes: { oldName: string; newName: string }[];
}

const LEGAL_NAME_PATTERN = /^[A-Za-z0-9_/-][A-Za-z0-9_/+*.,'-]*$/;

/** A lone hyphen is the far end of a splay. */
function isLegalName(name: string): boolean {
  return name !== '-' && LEGAL_NAME_PATTERN.test(name);
}

function createLegalName(name: string): string {
  const asciiName = removeDiacritics(name).replace(/[^A-Za-z0-9_/+*.,'-]+/g, '_');
  return isLegalName(asciiName) ? asciiName : `_${asciiName}`;
}

/** Keeps each legal name, and gives every other station a legal name that no station has. */
export const getTherionNames = memoizeWeakly((network: Network): TherionNames => {
  const usedNames = new Set(network.stationsByName.keys());
  const lastSuffixes = new Map<string, number>();
  const changes: TherionNames['changes'] = [];

  const names = network.stations.map(({ name: oldName }) => {
    if (isLegalName(oldName)) return oldName;
    const baseName = createLegalName(oldName);
    let suffix = lastSuffixes.get(baseName) ?? 1;
    let newName = baseName;
    while (usedNames.has(newName)) newName = `${baseName}_${++suffix}`;
    lastSuffixes.set(baseName, suffix);
    usedNames.add(newName);
    changes.push({ oldName, newName });
    return newName;
  });
  return { names, changes };
});

const getUsedNames = memoizeWeakly((network: Network) => new Set(getTherionNames(network).names));

/** Returns an unused name for the coincident station that replaces `station` in a scrap. */
export function getProxyName(station: Station, network: Network): string {
  let name = `${getTherionNames(network).names[station.index]}_proxy`;
  while (getUsedNames(network).has(name)) name += '_';
  return name;
}
