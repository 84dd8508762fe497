import { writeSvg } from '../../../src/formats/svgWriter';
import { DEFAULT_SETTINGS } from '../../../src/survey/settings';
import type { MapView, Survey } from '../../../src/survey/types';
import {
  buildSketchLine,
  buildSketchPoint,
  buildSurvey,
  type ShotRow,
  SQUARE_LOOP,
  STRAIGHT_PASSAGE,
} from '../../support/builders';
import { getChildren, parseXml, type XmlElement } from '../../support/parseXml';

function parseSvg(survey: Survey, view: MapView = 'plan') {
  return parseXml(writeSvg(survey, DEFAULT_SETTINGS, view));
}

function getTexts(elements: XmlElement[], id: string) {
  return getChildren(elements, id)!
    .filter(({ name }) => name === 'text')
    .map(({ text }) => text);
}

function toMillimetres([root]: XmlElement[], userUnits: number) {
  const viewBoxWidth = Number(root.attributes.viewBox.split(' ')[2]);
  return (userUnits * Number(root.attributes.width.replace(/mm$/, ''))) / viewBoxWidth;
}

function buildPassage(legCount: number, length: number) {
  return buildSurvey(
    Array.from({ length: legCount }, (_, index): ShotRow => [
      `A${index}`,
      `A${index + 1}`,
      length,
      90,
      0,
    ]),
  );
}

test.each([
  [10, '1:200', 50],
  [300, '1:1000', 300],
])('draws a leg of %d m at the stated scale of %s', (length, scale, expectedMillimetres) => {
  const svg = parseSvg(buildPassage(3, length));

  const [first, second] = getChildren(svg, 'stations')!.map(({ attributes }) =>
    Number(attributes.cx),
  );
  expect(getTexts(svg, 'title')[1]).toContain(scale);
  expect(toMillimetres(svg, second - first)).toBeCloseTo(expectedMillimetres, 1);
});

test('draws the scale bar in the unit of the survey', () => {
  const svg = parseSvg(buildSurvey(STRAIGHT_PASSAGE, { lengthUnit: 'ft' }));

  const [, start, end] = getChildren(svg, 'scale-bar')!;
  expect(end.text).toBe('20 ft');
  expect(toMillimetres(svg, Number(end.attributes.x) - Number(start.attributes.x))).toBeCloseTo(
    30.48,
    1,
  );
});

test('names its Inkscape layers', () => {
  const layers = parseSvg(buildSurvey(STRAIGHT_PASSAGE))
    .filter(({ attributes }) => attributes['inkscape:groupmode'] === 'layer')
    .map(({ attributes }) => attributes['inkscape:label']);

  expect(layers).toEqual(
    expect.arrayContaining([
      'centerline',
      'splays',
      'stations',
      'labels',
      'walls',
      'lines',
      'points',
    ]),
  );
});

test('labels every station, however crowded', () => {
  const svg = parseSvg(buildPassage(200, 0.01));

  expect(new Set(getTexts(svg, 'labels')).size).toBe(201);
});

test('has a north arrow in plan only', () => {
  const survey = buildSurvey(STRAIGHT_PASSAGE);

  expect(getTexts(parseSvg(survey), 'north-arrow')).toEqual(['N']);
  expect(getChildren(parseSvg(survey, 'elevation'), 'north-arrow')).toBeUndefined();
});

test('dashes a closing leg in the elevation', () => {
  const [, closingLegs] = getChildren(
    parseSvg(buildSurvey(SQUARE_LOOP), 'elevation'),
    'centerline',
  )!;

  expect(closingLegs.attributes).toHaveProperty('stroke-dasharray');
});

test('writes each element of the view as an object in its layer', () => {
  const svg = parseSvg({
    ...buildSurvey(STRAIGHT_PASSAGE),
    sketchLines: [
      buildSketchLine(),
      buildSketchLine({ anchorStation: null }),
      buildSketchLine({ type: 'generic' }),
      buildSketchLine({ view: 'elevation' }),
    ],
    sketchPoints: [buildSketchPoint()],
  });

  expect(['walls', 'lines', 'points'].map((id) => getChildren(svg, id)!.length)).toEqual([2, 1, 1]);
});

test('leaves out disconnected stations and their sketch', () => {
  const survey = buildSurvey([
    ['A0', 'A1', 10, 0, 0],
    ['B0', 'B1', 5, 0, 0],
  ]);

  const svg = parseSvg({ ...survey, sketchLines: [buildSketchLine({ anchorStation: 'B1' })] });

  expect(getTexts(svg, 'labels')).toEqual(['A0', 'A1']);
  expect(getChildren(svg, 'walls')).toEqual([]);
});

test('keeps a long splay on the sheet', () => {
  const svg = parseSvg(buildSurvey([['A0', null, 60, 90, 0]]));

  expect(parseFloat(svg[0].attributes.width)).toBeGreaterThan(300);
});

test('keeps markup in names as text', () => {
  const svg = parseSvg(buildSurvey([['<a>&amp;', ']]>', 10, 0, 0]], { name: '</svg>' }));

  expect(getTexts(svg, 'labels')).toEqual(['<a>&amp;', ']]>']);
  expect(getTexts(svg, 'title')[0]).toBe('</svg>');
});

test('writes a titled sheet of finite size for an empty survey', () => {
  const svg = parseSvg(buildSurvey());

  expect(svg[0].attributes.viewBox).toMatch(/^0 0 [1-9]\d* [1-9]\d*$/);
  expect(getTexts(svg, 'title')).toEqual(['Upper series', 'Plan · 1:200 · 2027-01-09']);
});
