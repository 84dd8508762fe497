import { enlargeText } from '../../dev/browser/enlargeText';
import { loadScenarios } from '../../dev/screenshots/loadScenarios';
import { MIN_TOUCH_SIZE } from '../../src/assets/theme';
import { inspectScenario } from './support/startApp';

// These functions run in the page, so they can use nothing from this module.

function findControlFaults(minSize: number) {
  const controls = document.querySelectorAll<HTMLElement>(
    '[tabindex="0"], button, input, textarea',
  );
  return Array.from(controls)
    .filter((control) => control.offsetHeight > 0 && !control.closest('[aria-hidden="true"]'))
    .flatMap((control) => {
      const name = control.ariaLabel ?? control.innerText;
      const hasRole = control.role !== null || control.tagName !== 'DIV';
      const { offsetWidth, offsetHeight } = control;
      return [
        !hasRole && `"${name}" has no role`,
        // Icons are glyphs of the private use area, which a screen reader cannot speak.
        (name === '' || /[\ue000-\uf8ff]/.test(name)) && `"${name}" has no readable name`,
        Math.min(offsetWidth, offsetHeight) < minSize &&
          `"${name}" is ${offsetWidth}×${offsetHeight}`,
      ].filter(Boolean);
    });
}

function findCutText() {
  return Array.from(document.querySelectorAll<HTMLElement>('div[dir]'))
    .filter((text) => text.offsetWidth > 0 && !text.closest('[aria-hidden="true"]'))
    .filter((text) => {
      const box = text.getBoundingClientRect();
      const container = (text.closest('button, [role]') ?? text).getBoundingClientRect();
      const isOutside =
        box.left < container.left - 1 ||
        box.right > container.right + 1 ||
        box.top < container.top - 1 ||
        box.bottom > container.bottom + 1;
      return (
        isOutside ||
        text.scrollWidth > text.clientWidth + 1 ||
        text.scrollHeight > text.clientHeight + 2
      );
    })
    .map((text) => `"${text.innerText}" is cut off`);
}

// Layout does not depend on the pixel ratio, and a ratio of 1 has the fewest pixels to paint.
const OPTIONS = { nightMode: 'dark', screen: 'small', pixelRatio: 1 } as const;

describe('controls have a role, a name and a 48 pt target, and text fits at 130%', () => {
  test.concurrent.each(loadScenarios())('$name', async (scenario) => {
    const faults = await inspectScenario(scenario, OPTIONS, async (app) => {
      const controlFaults = await app.page.evaluate(findControlFaults, MIN_TOUCH_SIZE);
      // Very long names end in an ellipsis by design.
      if (scenario.name.includes('long')) return controlFaults;
      await enlargeText(app.page);
      await app.waitUntilSettled();
      return [...controlFaults, ...(await app.page.evaluate(findCutText))];
    });

    expect(faults).toEqual([]);
  });
});
