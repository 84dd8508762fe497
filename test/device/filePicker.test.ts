import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { deviceFilePicker } from '../../src/device/filePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));

const COPY_URI = 'file:///cache/DocumentPicker/copy.json';

/** Makes the picker resolve to a three-byte copy in the cache, and returns that copy. */
function mockCachedCopy() {
  const copy = { size: 3, bytes: async () => Uint8Array.of(1, 2, 3), delete: jest.fn() };
  jest.mocked(File).mockImplementation(() => copy as unknown as File);
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: COPY_URI, name: 'cave.json', lastModified: 0 }],
  });
  return copy;
}

test('offers every file type, and asks for a copy in the cache', async () => {
  mockCachedCopy();

  await deviceFilePicker.pickFile();

  expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: true });
});

test('reads the size and the bytes of the copy', async () => {
  mockCachedCopy();

  const file = await deviceFilePicker.pickFile();

  expect(File).toHaveBeenLastCalledWith(COPY_URI);
  expect(file?.sizeBytes).toBe(3);
  expect(await file?.readBytes()).toEqual(Uint8Array.of(1, 2, 3));
});

test('deletes the copy on discard', async () => {
  const copy = mockCachedCopy();

  (await deviceFilePicker.pickFile())?.discard();

  expect(copy.delete).toHaveBeenCalledTimes(1);
});

test('ignores a copy that the system has already deleted', async () => {
  mockCachedCopy().delete.mockImplementation(() => {
    throw new Error('The path does not exist');
  });

  const file = await deviceFilePicker.pickFile();

  expect(() => file!.discard()).not.toThrow();
});

test('resolves to null on cancel', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceFilePicker.pickFile()).toBeNull();
});

test('rejects if the picker cannot copy the file', async () => {
  jest.mocked(getDocumentAsync).mockRejectedValue(new Error('Failed to read the document'));

  await expect(deviceFilePicker.pickFile()).rejects.toThrow('Failed to read the document');
});
