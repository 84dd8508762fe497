import type { createFakeDevice } from './fakeDevice';
import { press } from './renderApp';

export function createPickedFile(content: string | Uint8Array) {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return {
    sizeBytes: bytes.length,
    readBytes: jest.fn().mockResolvedValue(bytes),
    discard: jest.fn(),
  };
}

/** From the survey list, imports a file with this content. `fields` overrides the picked file's. */
export async function importFile(
  device: ReturnType<typeof createFakeDevice>,
  content: string | Uint8Array,
  fields?: Partial<ReturnType<typeof createPickedFile>>,
) {
  const file = { ...createPickedFile(content), ...fields };
  device.filePicker.pickFile.mockResolvedValueOnce(file);
  await press('Import file');
  return file;
}
