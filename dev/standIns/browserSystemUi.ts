import { version } from '../../package.json';
import type { SystemUi } from '../../src/device/systemUi';

/** The page has no splash, and the Escape key stands in for Android's Back button. */
export function createBrowserSystemUi(): SystemUi {
  const backHandlers = new Set<() => void>();
  window.addEventListener('keydown', ({ key }) => {
    if (key === 'Escape') Array.from(backHandlers).at(-1)?.();
  });
  return {
    appVersion: version,
    applyAppearance(colorScheme, backgroundColor) {
      Object.assign(document.body.style, { colorScheme, backgroundColor });
    },
    hideSplash() {},
    interceptBack(onBack) {
      backHandlers.add(onBack);
      return () => backHandlers.delete(onBack);
    },
  };
}
