import { spawnSync } from 'node:child_process';
import { type Browser, chromium } from 'playwright-core';

import type { Settings, Survey } from '../../src/survey/types';
import { PreviewApp } from './previewApp';
import { startPreviewServer } from './previewServer';

export const SCREENS = {
  small: { width: 360, height: 640, insets: { top: 24 } },
  phone: { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  landscape: { width: 844, height: 390, insets: { left: 47, right: 47, bottom: 21 } },
  tablet: { width: 1180, height: 820, insets: { top: 24, bottom: 20 } },
};

export type ScreenName = keyof typeof SCREENS;

export interface AppOptions {
  surveys?: Survey[];
  settings?: Partial<Settings>;
  screen?: ScreenName;
  pixelRatio?: number;
}

/** Returns `CHROMIUM_PATH`, or else a Chromium on `PATH`. The headless shell opens pages faster. */
function findChromium(): string {
  const { stdout } = spawnSync('which', ['chromium-headless-shell', 'chromium'], {
    encoding: 'utf8',
  });
  const executablePath = process.env.CHROMIUM_PATH ?? stdout?.split('\n')[0];
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}

export function launchBrowser(): Promise<Browser> {
  const executablePath = findChromium();
  // Subpixel text has coloured fringes that a phone does not draw.
  return chromium.launch({ executablePath, args: ['--disable-lcd-text', '--disable-gpu'] });
}

/** Opens the built preview as a new install on a touch screen. */
export async function openApp(browser: Browser, options: AppOptions = {}): Promise<PreviewApp> {
  const { surveys, settings, screen = 'phone', pixelRatio = 2 } = options;
  const { width, height, insets } = SCREENS[screen];
  const context = await browser.newContext({
    viewport: { width, height },
    deviceScaleFactor: pixelRatio,
    hasTouch: true,
    isMobile: true,
  });
  context.setDefaultTimeout(30_000);
  const server = await startPreviewServer();
  context.on('close', server.close);
  const seedJson = JSON.stringify(JSON.stringify({ surveys, settings }));
  await context.addInitScript(`window.previewSeed = JSON.parse(${seedJson});`);

  const page = await context.newPage();
  const session = await context.newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  const app = new PreviewApp(page, session);
  await page.goto(server.url);
  return app;
}
