import {
  findStationHints,
  resolveStationName,
  suggestStationName,
} from '../../../src/survey/stationNames';
import { buildNetwork, SQUARE_LOOP } from '../../support/builders';

const EMPTY_NETWORK = buildNetwork([]);

test.each([
  ['A12', 'A13'],
  ['A09', 'A10'],
  ['A007', 'A008'],
  ['A99', 'A100'],
  ['1.9', '1.10'],
  ['sump', 'sump1'],
  ['9007199254740993', '9007199254740994'],
])('suggests after %s the name %s', (lastName, expected) => {
  expect(suggestStationName(lastName, EMPTY_NETWORK)).toBe(expected);
});

test('skips names in use', () => {
  expect(suggestStationName('A0', buildNetwork(SQUARE_LOOP))).toBe('A4');
});

test('skips a name that would be taken for a station in another case', () => {
  expect(suggestStationName('a0', buildNetwork(SQUARE_LOOP))).toBe('a4');
});

test('suggests nothing rather than a name that is too long', () => {
  expect(suggestStationName('x'.repeat(40), EMPTY_NETWORK)).toBe('');
});

test('resolves a name that differs only in case from one station', () => {
  expect(resolveStationName(' a2 ', buildNetwork(SQUARE_LOOP))).toBe('A2');
});

test('keeps a name that differs only in case from two stations', () => {
  expect(resolveStationName('ab', buildNetwork([['Ab', 'aB', 1, 0, 0]]))).toBe('ab');
});

test('hints an exact match first, then the newest names', () => {
  const network = buildNetwork([
    ['B1', 'B10', 1, 0, 0],
    ['B10', 'C1', 1, 0, 0],
    ['C1', 'B11', 1, 0, 0],
  ]);

  expect(findStationHints('b1', network, 5)).toEqual(['B1', 'B11', 'B10']);
});
