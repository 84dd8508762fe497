import type { PreviewApp } from '../../dev/browser/previewApp';
import { loadScenarios } from '../../dev/screenshots/loadScenarios';
import { getScreenNames } from '../../dev/screenshots/scenario';
import { inspectScenario } from './support/startApp';

const MAX_GREEN_OR_BLUE = 48;

const CASES = loadScenarios().flatMap((scenario) =>
  getScreenNames(scenario).map((screen) => [scenario.name, screen, scenario] as const),
);

/** Runs in the page, which decodes a PNG many times faster than a library does under Jest. */
async function findBrightPixel({ pngBase64, limit }: { pngBase64: string; limit: number }) {
  const response = await fetch(`data:image/png;base64,${pngBase64}`);
  const image = await createImageBitmap(await response.blob());
  const { width, height } = image;
  const context = new OffscreenCanvas(width, height).getContext('2d')!;
  context.drawImage(image, 0, 0);
  const { data } = context.getImageData(0, 0, width, height);
  for (let offset = 0; offset < data.length; offset += 4) {
    const green = data[offset + 1];
    const blue = data[offset + 2];
    if (green > limit || blue > limit) {
      return { x: (offset / 4) % width, y: Math.floor(offset / 4 / width), green, blue };
    }
  }
  return null;
}

async function inspectPixels({ page }: PreviewApp) {
  const pngBase64 = (await page.screenshot()).toString('base64');
  return page.evaluate(findBrightPixel, { pngBase64, limit: MAX_GREEN_OR_BLUE });
}

test.concurrent('finds a bright pixel in the dark theme', async () => {
  const [scenario] = loadScenarios();

  const pixel = await inspectScenario(
    scenario,
    { nightMode: 'dark', screen: 'small' },
    inspectPixels,
  );

  expect(pixel).not.toBeNull();
});

test.concurrent.each(CASES)(
  '%s on the %s screen has only red pixels',
  async (_name, screen, scenario) => {
    const pixel = await inspectScenario(scenario, { nightMode: 'red', screen }, inspectPixels);

    expect(pixel).toBeNull();
  },
);
