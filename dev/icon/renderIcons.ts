import { readFileSync } from 'node:fs';
import path from 'node:path';

import { launchBrowser } from '../browser/launch';

// Usage: npm run icons
// Renders icon.svg to the PNG files that app.config.ts names.

const OUTPUT_DIRECTORY = 'src/assets';
const SIZE_PIXELS = 1024;

const MARK_ONLY = '#background { display: none }';
/** Android masks an adaptive icon, and keeps only a central circle of 61% of its side. */
const SAFE_ZONE = '#mark { transform: scale(0.6); transform-origin: 50% 45% }';
/** Android tints a monochrome icon, and reads only its alpha channel. */
const ALPHA_ONLY =
  '#near-wall { fill: none; stroke: #000; stroke-width: 40px } #far-walls { display: none }';

/** The style sheet that turns the drawing into each file. */
const VARIANTS: Record<string, string[]> = {
  'icon.png': [],
  'adaptiveIcon.png': [MARK_ONLY, SAFE_ZONE],
  'monochromeIcon.png': [MARK_ONLY, SAFE_ZONE, ALPHA_ONLY],
};

async function renderIcons(): Promise<void> {
  const svg = readFileSync(path.join(__dirname, 'icon.svg'), 'utf8');
  const browser = await launchBrowser();
  try {
    const page = await browser.newPage({ viewport: { width: SIZE_PIXELS, height: SIZE_PIXELS } });
    for (const [fileName, rules] of Object.entries(VARIANTS)) {
      await page.setContent(`<style>body { margin: 0 } ${rules.join(' ')}</style>${svg}`);
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
