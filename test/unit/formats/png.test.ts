import { PNG } from 'pngjs';
import { gzipSync } from 'node:zlib';

import { PNG_PIXELS_PER_METRE, setPngResolution } from '../../../src/formats/pngResolution';
import { buildPngScene, listPngLayouts } from '../../../src/formats/sheet/pngSheet';
import { buildNetwork, buildSurvey, type ShotRow, STRAIGHT_PASSAGE } from '../../support/builders';

function listLayouts(rows: ShotRow[], pixelRatio = 3, name = 'Upper series') {
  const content = {
    network: buildNetwork(rows),
    view: 'plan',
    sketchLines: [],
    sketchPoints: [],
  } as const;
  return listPngLayouts(content, buildSurvey([], { name }).info, pixelRatio);
}

/** 50 km of passage that winds about a square of a few kilometres. */
const LONG_PASSAGE = Array.from({ length: 5000 }, (_, index): ShotRow => [
  `A${index}`,
  `A${index + 1}`,
  10,
  (Math.sqrt(index) * 20) % 360,
  0,
]);

test.each([1, 2, 2.625, 3, 3.5])('is true to scale at a pixel ratio of %d', (pixelRatio) => {
  const [{ sheet, viewSize, viewBoxSize }] = listLayouts(STRAIGHT_PASSAGE, pixelRatio);

  const pixelsPerCaveMetre = (sheet.frame.scale * viewSize.width * pixelRatio) / viewBoxSize.width;
  expect(pixelsPerCaveMetre).toBeCloseTo(PNG_PIXELS_PER_METRE / sheet.scaleDenominator);
  expect([viewSize.width % 1, viewSize.height % 1]).toEqual([0, 0]);
});

test('offers scales that fit after the two nearest that do not', () => {
  const limits = listLayouts(LONG_PASSAGE).map(({ exceededLimit }) => exceededLimit !== null);

  expect(limits).toEqual([true, true, false, false, false]);
});

test('refuses more than 12 megapixels even if both sides fit', () => {
  const [layout] = listLayouts([['A0', 'A1', 62, 45, 0]]);

  expect(layout.exceededLimit).toBe('area');
});

test('has a scale that fits under the widest title', () => {
  const [layout] = listLayouts(STRAIGHT_PASSAGE, 3, '🦇'.repeat(200));

  expect(layout.exceededLimit).toBeNull();
});

test('draws a bounded number of labels on a large survey', () => {
  const { labels } = buildPngScene(listLayouts(LONG_PASSAGE)[2].sheet);

  expect(labels.length).toBeGreaterThan(100);
  expect(labels.length).toBeLessThanOrEqual(400);
});

test('labels both ends of a vertical shot in plan', () => {
  const { labels } = buildPngScene(listLayouts([['A0', 'A1', 20, 0, -90]])[0].sheet);

  expect(labels.map(({ name }) => name)).toEqual(['A0', 'A1']);
});

describe('setPngResolution', () => {
  const image = PNG.sync.write(new PNG({ width: 3, height: 2 })).toString('base64');

  test('adds a valid pHYs chunk', () => {
    const bytes = Buffer.from(setPngResolution(image), 'base64');

    const start = bytes.indexOf('pHYs');
    // A gzip stream ends with the CRC-32 and the length of its content.
    const gzip = gzipSync(bytes.subarray(start, start + 13));
    expect(bytes.readUInt32BE(start + 4)).toBe(PNG_PIXELS_PER_METRE);
    expect(bytes.readUInt32BE(start + 13)).toBe(gzip.readUInt32LE(gzip.length - 8));
  });

  test('keeps the image readable', () => {
    const png = PNG.sync.read(Buffer.from(setPngResolution(image), 'base64'));

    expect([png.width, png.height]).toEqual([3, 2]);
  });

  test('replaces a resolution that is already there', () => {
    const once = setPngResolution(image);

    expect(setPngResolution(once)).toBe(once);
  });
});
