import { readFileSync } from 'node:fs';

import type { ExportFault } from '../standIns/browserFileExporter';
import type { PreviewApp } from './previewApp';

export type FormatLabel = 'App transfer file' | 'PNG' | 'SVG' | 'CSV' | 'Therion';

export interface DownloadedFile {
  name: string;
  bytes: Buffer;
}

/** Taps "Share" or "Save to device", and returns the file that the stand-in downloads. */
export async function downloadFile(app: PreviewApp, button = 'Share'): Promise<DownloadedFile> {
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.tap(button)]);
  return { name: download.suggestedFilename(), bytes: readFileSync(await download.path()) };
}

/** Shares one format from the Export screen, which must be open. */
export async function exportFile(app: PreviewApp, format: FormatLabel): Promise<DownloadedFile> {
  await app.tap(format);
  return downloadFile(app);
}

export async function injectExportFault(app: PreviewApp, fault: ExportFault): Promise<void> {
  await app.page.evaluate(`window.exportFault = '${fault}'`);
}
