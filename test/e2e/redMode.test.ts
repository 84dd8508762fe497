import { PNG } from 'pngjs';

import { loadScenarios } from '../../dev/screenshots/loadScenarios';
import { getScreenNames } from '../../dev/screenshots/scenario';
import { inspectScenario } from './support/startApp';

const MAX_GREEN_OR_BLUE = 48;

const CASES = loadScenarios().flatMap((scenario) =>
  getScreenNames(scenario).map((screen) => [scenario.name, screen, scenario] as const),
);

function findBrightPixel({ data, width }: PNG) {
  for (let offset = 0; offset < data.length; offset += 4) {
    const [green, blue] = [data[offset + 1], data[offset + 2]];
    if (green > MAX_GREEN_OR_BLUE || blue > MAX_GREEN_OR_BLUE) {
      return { x: (offset / 4) % width, y: Math.floor(offset / 4 / width), green, blue };
    }
  }
  return null;
}

test.concurrent.each(CASES)(
  '%s on the %s screen has only red pixels',
  async (_name, screen, scenario) => {
    const image = await inspectScenario(scenario, { nightMode: 'red', screen }, (app) =>
      app.page.screenshot(),
    );

    expect(findBrightPixel(PNG.sync.read(image))).toBeNull();
  },
);
