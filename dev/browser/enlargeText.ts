import type { Page } from 'playwright-core';

import { MAX_FONT_SCALE } from '../../src/assets/theme';

/** Scales the text now on the page as a phone's font setting would. The browser build has none. */
export function enlargeText(page: Page): Promise<void> {
  return page.evaluate((scale) => {
    const sizes = Array.from(document.querySelectorAll<HTMLElement>('[dir], input, textarea'))
      .map((element) => {
        const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontFamily, fontSize, lineHeight };
      })
      .filter(({ fontFamily }) => fontFamily.startsWith('Inter'));
    for (const { element, fontSize, lineHeight } of sizes) {
      element.style.fontSize = `calc(${fontSize} * ${scale})`;
      element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
    }
  }, MAX_FONT_SCALE);
}
