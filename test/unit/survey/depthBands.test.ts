import { createSampleSurvey } from '../../../dev/samples/sampleSurvey';
import { computeDepthBands } from '../../../src/survey/depthBands';
import { getNetwork } from '../../../src/survey/network';
import { DEFAULT_SETTINGS } from '../../../src/survey/settings';
import { getTotalLength } from '../../../src/survey/statistics';
import type { SurveyInfo } from '../../../src/survey/types';
import { buildNetwork, type ShotRow, SQUARE_LOOP } from '../../support/builders';

function listBands(rows: ShotRow[], info?: Partial<SurveyInfo>) {
  return computeDepthBands(buildNetwork(rows, info)).map(({ top, bottom, passageLength }) =>
    [top, bottom, passageLength].map((value) => Number(value.toFixed(6)) + 0),
  );
}

test('gives a level cave one band with no height', () => {
  expect(listBands(SQUARE_LOOP)).toEqual([[0, 0, 39]]);
});

test('shares a sloping leg between the bands that it crosses', () => {
  expect(listBands([['A0', 'A1', 5, 0, -30]])).toEqual([
    [0, -1, 2],
    [-1, -2, 2],
    [-2, -3, 1],
  ]);
});

test('counts passage above the first station', () => {
  const rows: ShotRow[] = [
    ['A0', 'A1', 0.5, 0, 90],
    ['A0', 'A2', 1, 0, -90],
  ];

  expect(listBands(rows)).toEqual([
    [1, 0, 0.5],
    [0, -1, 1],
  ]);
});

test('puts a level leg on a boundary in the band below, or else in the last band', () => {
  const rows: ShotRow[] = [
    ['A0', 'A1', 1, 0, -90],
    ['A1', 'A2', 10, 0, 0],
    ['A2', 'A3', 1, 0, -90],
    ['A3', 'A4', 100, 0, 0],
  ];

  expect(listBands(rows)).toEqual([
    [0, -1, 1],
    [-1, -2, 111],
  ]);
});

test('divides a cave 1 km deep into ten bands of 100 m', () => {
  const bands = listBands([
    ['A0', 'A1', 500, 0, -90],
    ['A1', 'A2', 500, 0, -90],
  ]);

  expect(bands).toHaveLength(10);
  expect(bands[9]).toEqual([-900, -1000, 100]);
});

test('uses round numbers of feet', () => {
  expect(listBands([['A0', 'A1', 100, 0, -90]], { lengthUnit: 'ft' })[1]).toEqual([-10, -20, 10]);
});

test('leaves out disconnected legs', () => {
  expect(listBands([...SQUARE_LOOP, ['C1', 'C2', 5, 0, -90]])).toEqual([[0, 0, 39]]);
});

test('has no band for a survey of splays', () => {
  expect(listBands([['A0', null, 5, 0, -90]])).toEqual([]);
});

test('adds up to the surveyed length', () => {
  const network = getNetwork(createSampleSurvey(), DEFAULT_SETTINGS);

  const sum = computeDepthBands(network).reduce((total, band) => total + band.passageLength, 0);

  expect(sum).toBeCloseTo(getTotalLength(network));
});
