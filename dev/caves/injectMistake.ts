import type { Loop } from '../../src/survey/loops';
import type { Station } from '../../src/survey/networkTypes';
import type { Shot, Units } from '../../src/survey/types';
import { FULL_TURN } from '../../src/survey/units';

// The mistakes are written independently of the finder's corrections, so that the two can disagree.

export interface InjectionContext {
  loop: Loop;
  units: Units;
  /** Returns a number in [0, 1). */
  getRandom(): number;
}

export interface Injection {
  original: Shot;
  /** May be invalid, or equal to `original`. */
  mistaken: Shot;
}

export type InjectMistake = (context: InjectionContext) => Injection;

const FIELDS = ['length', 'azimuth', 'inclination'] as const;

function pickItem<T>(items: readonly T[], { getRandom }: InjectionContext): T {
  return items[Math.floor(getRandom() * items.length)];
}

/** Returns an injector that applies `getChanges` to a random shot of the loop. */
function createInjector(
  getChanges: (shot: Shot, context: InjectionContext) => Partial<Shot>,
): InjectMistake {
  return (context) => {
    const original = pickItem(pickItem(context.loop.legs, context).shots, context);
    return { original, mistaken: { ...original, ...getChanges(original, context) } };
  };
}

function swapDigits(shot: Shot, context: InjectionContext): Partial<Shot> {
  const field = pickItem(FIELDS, context);
  const characters = [...shot[field].toFixed(field === 'length' ? 2 : 1)];
  const digitIndices = characters.flatMap((character, index) =>
    /\d/.test(character) ? index : [],
  );
  const first = pickItem(digitIndices.slice(0, -1), context);
  const second = digitIndices[digitIndices.indexOf(first) + 1];
  [characters[first], characters[second]] = [characters[second], characters[first]];
  return { [field]: Number(characters.join('')) };
}

function moveDecimalPoint(shot: Shot, context: InjectionContext): Partial<Shot> {
  const field = pickItem(FIELDS, context);
  return { [field]: shot[field] * pickItem([0.1, 10], context) };
}

function replaceReading(shot: Shot, context: InjectionContext): Partial<Shot> {
  const fullTurn = FULL_TURN[context.units.angleUnit];
  const fraction = context.getRandom();
  const values = {
    length: shot.length * 3 * fraction,
    azimuth: fullTurn * fraction,
    inclination: (fullTurn / 2) * (fraction - 0.5),
  };
  const field = pickItem(FIELDS, context);
  return { [field]: Number(values[field].toFixed(1)) };
}

function listNeighbors(station: Station): Station[] {
  return station.legs.map(({ from, to }) => (from === station ? to : from));
}

/** Ties the closing shot to a station one or two legs from the right one. */
function tieToWrongStation(context: InjectionContext): Injection {
  const { from, to, shots } = context.loop.closingLeg;
  const stations = listNeighbors(to)
    .filter((station) => station !== from)
    .flatMap((station) => [station, ...listNeighbors(station)]);
  return {
    original: shots[0],
    mistaken: { ...shots[0], toName: pickItem(stations, context).name },
  };
}

export const COMMON_MISTAKES: Record<string, InjectMistake> = {
  'entered backwards': createInjector(({ fromName, toName }) => ({
    fromName: toName ?? fromName,
    toName: fromName,
  })),
  'wrong end of the compass': createInjector(({ azimuth }, { units }) => {
    const fullTurn = FULL_TURN[units.angleUnit];
    return { azimuth: (azimuth + fullTurn / 2) % fullTurn };
  }),
  'inclination sign': createInjector(({ inclination }) => ({ inclination: -inclination })),
  'swapped digits': createInjector(swapDigits),
  'misplaced decimal point': createInjector(moveDecimalPoint),
};

export const OTHER_MISTAKES: Record<string, InjectMistake> = {
  'arbitrary wrong reading': createInjector(replaceReading),
  'wrong tie': tieToWrongStation,
};
