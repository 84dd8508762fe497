import { fireEvent, screen } from '@testing-library/react-native';

import type { FormatLabel } from '../../dev/browser/exportFile';
import type { ExportFile } from '../../src/device/fileExporter';
import type { createFakeDevice } from './fakeDevice';
import { advanceTime, press } from './renderApp';

/** Lays out the hidden view that is captured for a PNG, which the test renderer does not do. */
export async function layOutPngCanvas() {
  await fireEvent(screen.getByTestId('png-canvas', { includeHiddenElements: true }), 'layout');
  await advanceTime();
}

/** Shares one format from the Export screen, and returns the file given to the share sheet. */
export async function exportFile(
  device: ReturnType<typeof createFakeDevice>,
  format: FormatLabel,
): Promise<ExportFile> {
  await press(format);
  await press('Share');
  if (format === 'PNG') await layOutPngCanvas();
  return device.fileExporter.shareFile.mock.lastCall?.[0];
}
