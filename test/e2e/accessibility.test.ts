import { enlargeText } from '../../dev/browser/enlargeText';
import { loadScenarios } from '../../dev/screenshots/loadScenarios';
import { MIN_TOUCH_SIZE } from '../../src/assets/theme';
import { startScenario } from './support/startApp';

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
    .map((text) => text.innerText);
}

describe.each(loadScenarios())('$name on the small screen', (scenario) => {
  test('gives every control a role, a name and a 48 pt target', async () => {
    const app = await startScenario(scenario, 'dark', 'small');

    expect(await app.page.evaluate(findControlFaults, MIN_TOUCH_SIZE)).toEqual([]);
  });

  // Very long names end in an ellipsis by design.
  if (!scenario.name.includes('long')) {
    test('cuts off no text at 130% font size', async () => {
      const app = await startScenario(scenario, 'dark', 'small');

      await enlargeText(app.page);
      await app.waitUntilSettled();

      expect(await app.page.evaluate(findCutText)).toEqual([]);
    });
  }
});
