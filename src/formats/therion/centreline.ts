import { getFarStation, getLegExtend } from '../../survey/elevation';
import type { Leg, Network, Station } from '../../survey/networkTypes';
import type { Survey, SurveyInfo } from '../../survey/types';
import { formatRounded, toSingleLine, truncateText } from '../text';
import { writeShotLines } from './shotLines';
import { getProxyName, getTherionNames } from './stationNames';
import { escapeCommandWord, quoteString, writeBlock, writeComment } from './syntax';

/** The station that is fixed in a survey with no shots. */
const EMPTY_SURVEY_ORIGIN = 'A0';
/** Shorter than the limit of `quoteString`, which would cut off the slash. */
const MAX_MEMBER_LENGTH = 100;
const LENGTH_UNIT_NAMES = { m: 'meters', ft: 'feet' };
const ANGLE_UNIT_NAMES = { deg: 'degrees', grad: 'grads' };

export function getOriginName(network: Network): string {
  return getTherionNames(network).names[0] ?? EMPTY_SURVEY_ORIGIN;
}

/** Therion takes a person as "GIVEN NAMES/SURNAME", with exactly one slash. */
function writeTeamMember(member: string): string[] {
  const words = truncateText(toSingleLine(member), MAX_MEMBER_LENGTH).match(/[^\s/]+/g);
  if (!words) return [];
  return [`team ${quoteString(`${words.slice(0, -1).join(' ')}/${words[words.length - 1]}`)}`];
}

function writeInfo(info: SurveyInfo): string[] {
  const instruments = toSingleLine(info.instruments ?? '');
  return [
    `date ${info.date.replace(/-/g, '.')}`,
    ...info.team.flatMap(writeTeamMember),
    ...(instruments === '' ? [] : [`instrument instruments ${quoteString(instruments)}`]),
    `declination ${formatRounded(info.declination, 6)} degrees`,
    `units length ${LENGTH_UNIT_NAMES[info.lengthUnit]}`,
    `units compass clino ${ANGLE_UNIT_NAMES[info.angleUnit]}`,
  ];
}

/**
 * A direction is set on the far station, from which Therion inherits it as the app does, whichever
 * way the shot was read. Ignoring the closing legs makes Therion unroll the app's spanning tree.
 */
function writeExtend(leg: Leg, names: readonly string[]): string[] {
  const from = names[leg.from.index];
  const to = names[leg.to.index];
  if (!leg.from.isConnected) return [];
  if (leg.isClosing) return [`extend ignore ${from} ${to}`, `extend ignore ${to} ${from}`];
  const { index, extendSign, parent } = getFarStation(leg);
  if (getLegExtend(leg) === 'vertical') {
    // Therion applies this only if the stations are named in the order in which it walks them.
    return [
      index === leg.to.index ? `extend vertical ${from} ${to}` : `extend vertical ${to} ${from}`,
    ];
  }
  if (extendSign === parent?.extendSign) return [];
  return [`extend ${extendSign === 1 ? 'right' : 'left'} ${names[index]}`];
}

function writeProxyLegs(stations: readonly Station[], network: Network): string[] {
  if (stations.length === 0) return [];
  const { names } = getTherionNames(network);
  const legLines = stations.map(
    (station) =>
      `${escapeCommandWord(names[station.index])} ${getProxyName(station, network)} 0 0 0`,
  );
  return [
    '# Not surveyed: these stations position scraps that cannot hold the legs of the real ones.',
  ].concat(writeBlock('group', '', ['flags duplicate'].concat(legLines)));
}

export function writeCentreline(
  { info, shots }: Survey,
  network: Network,
  proxiedStations: readonly Station[],
): string[] {
  const { names, changes } = getTherionNames(network);
  const originName = getOriginName(network);
  const sections = [
    writeInfo(info),
    changes.flatMap(({ oldName, newName }) => writeComment(`renamed: "${oldName}" to ${newName}`)),
    [`fix ${originName} 0 0 0`, 'data normal from to length compass clino'],
    writeShotLines(shots, network),
    writeProxyLegs(proxiedStations, network),
    [`extend start ${originName}`],
    network.legs.flatMap((leg) => writeExtend(leg, names)),
  ];
  return writeBlock('centreline', '', sections.flat());
}
