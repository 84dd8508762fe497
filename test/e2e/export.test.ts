import { PNG } from 'pngjs';

import { downloadFile, exportFile } from '../../dev/browser/exportFile';
import { importFile } from '../../dev/browser/importFile';
import type { AppOptions } from '../../dev/browser/launch';
import { createSampleSurvey } from '../../dev/samples/sampleSurvey';
import { readTransferFile } from '../../src/formats/transferReader';
import { buildSurvey, STRAIGHT_PASSAGE } from '../support/builders';
import { getChildren, parseXml } from '../support/parseXml';
import { startApp } from './support/startApp';

const sample = createSampleSurvey();

async function openExport(options: AppOptions) {
  const app = await startApp(options);
  await app.openSurvey('Upper series');
  await app.openMenuItem('Export');
  return app;
}

/** Returns the width in pixels of all that is drawn in the centerline's green. */
function measureCenterlineWidth({ width, data }: PNG) {
  let minX = Infinity;
  let maxX = -Infinity;
  for (let offset = 0; offset < data.length; offset += 4) {
    if (data[offset + 1] - data[offset] < 50) continue;
    minX = Math.min(minX, (offset / 4) % width);
    maxX = Math.max(maxX, (offset / 4) % width);
  }
  return maxX - minX + 1;
}

test('acceptance 9: a survey returns unchanged from its transfer file', async () => {
  const app = await openExport({ surveys: [sample] });
  const { bytes } = await exportFile(app, 'App transfer file');
  for (const control of ['Go back', 'Go back', 'Edit', 'Delete Upper series', 'Delete']) {
    await app.tap(control);
    await app.waitUntilSettled();
  }
  await app.waitForText('No surveys yet');

  await importFile(app, bytes);
  await app.waitForText('Upper series');
  await app.restart();
  await app.openSurvey('Upper series');
  await app.openMenuItem('Export');

  const reexported = await exportFile(app, 'App transfer file');
  expect(readTransferFile(reexported.bytes)).toEqual({ isValid: true, survey: sample });
});

test('acceptance 11: shares CSV, SVG, PNG and Therion files', async () => {
  const app = await openExport({ surveys: [sample] });

  const csv = await exportFile(app, 'CSV');
  const svg = await exportFile(app, 'SVG');
  const png = await exportFile(app, 'PNG');
  const therion = await exportFile(app, 'Therion');

  expect([csv, svg, png, therion].map(({ name }) => name)).toEqual([
    'upper-series.csv',
    'upper-series-plan.svg',
    'upper-series-plan.png',
    'upper-series.th',
  ]);
  const [header, ...rows] = csv.bytes.toString().trimEnd().split('\r\n');
  expect(header).toBe('from,to,length,azimuth,inclination,backAzimuth,backInclination');
  expect(rows).toHaveLength(sample.shots.length);
  expect(getChildren(parseXml(svg.bytes.toString()), 'labels')!.map(({ text }) => text)).toContain(
    'A12',
  );
  expect(measureCenterlineWidth(PNG.sync.read(png.bytes))).toBeGreaterThan(1000);
  expect(therion.bytes.toString()).toMatch(/data normal from to length compass clino[^]*line wall/);
});

test.each([1, 2.625, 3])(
  'draws a PNG to scale, at the size shown, at pixel ratio %d',
  async (pixelRatio) => {
    const app = await openExport({ surveys: [buildSurvey(STRAIGHT_PASSAGE)], pixelRatio });

    const png = PNG.sync.read((await exportFile(app, 'PNG')).bytes);

    // 30 m at 1:200 and 200 dpi, plus the width of a station's dot.
    expect(Math.abs(measureCenterlineWidth(png) - (1181 + 9))).toBeLessThanOrEqual(3);
    await app.waitForText(
      `${png.width.toLocaleString('en')} × ${png.height.toLocaleString('en')} px`,
    );
  },
);

test.each([
  ['White', [255, 255, 255, 255]],
  ['Black', [0, 0, 0, 255]],
  ['Transparent', [0, 0, 0, 0]],
])('saves a PNG with the %s background, also in red mode', async (background, expectedPixel) => {
  const app = await openExport({ surveys: [sample], settings: { nightMode: 'red' } });
  for (const control of ['PNG', /^Background/, background]) await app.tap(control);

  const { data } = PNG.sync.read((await downloadFile(app, 'Save to device')).bytes);

  expect([...data.subarray(0, 4)]).toEqual(expectedPixel);
  expect([...data.subarray(-4)]).toEqual(expectedPixel);
});
