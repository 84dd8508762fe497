import { Directory, File, Paths } from 'expo-file-system';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { deviceFileExporter, type ExportFile } from '../../src/device/fileExporter';

// expo-file-system runs on the in-memory file system that it ships for Jest.
jest.mock('expo-sharing', () => ({ isAvailableAsync: jest.fn(), shareAsync: jest.fn() }));

const csv: ExportFile = {
  name: 'cave.csv',
  mimeType: 'text/csv',
  content: 'Żabia,A1',
  encoding: 'utf8',
};
const png: ExportFile = {
  name: 'cave.png',
  mimeType: 'image/png',
  content: 'iVBORw==',
  encoding: 'base64',
};
const directory = new Directory(Paths.document, 'picked');

function rejectPicker(code: string) {
  jest
    .spyOn(Directory, 'pickDirectoryAsync')
    .mockRejectedValue(Object.assign(new Error(code), { code }));
}

beforeEach(() => {
  directory.create();
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);
  jest.mocked(isAvailableAsync).mockResolvedValue(true);
  jest.mocked(shareAsync).mockReset();
});

afterEach(() => {
  jest.restoreAllMocks();
  directory.delete();
});

describe('shareFile', () => {
  test('shares the cached file, with its MIME type on Android only', async () => {
    await deviceFileExporter.shareFile(csv);

    const expectedOptions = Platform.OS === 'android' ? { mimeType: 'text/csv' } : {};
    expect(shareAsync).toHaveBeenCalledWith(new File(Paths.cache, 'cave.csv').uri, expectedOptions);
  });

  test('replaces the cached file of an earlier export', async () => {
    await deviceFileExporter.shareFile({ ...csv, content: 'An older and longer file' });

    await deviceFileExporter.shareFile(csv);

    expect(await new File(Paths.cache, 'cave.csv').text()).toBe('Żabia,A1');
  });

  test('keeps the file when sharing is unavailable', async () => {
    jest.mocked(isAvailableAsync).mockResolvedValue(false);

    expect(await deviceFileExporter.shareFile(png)).toBe('unavailable');
    expect(new File(Paths.cache, 'cave.png').exists).toBe(true);
  });

  test('rejects when the share sheet fails', async () => {
    jest.mocked(shareAsync).mockRejectedValue(new Error('Failed to share the file'));

    await expect(deviceFileExporter.shareFile(csv)).rejects.toThrow('Failed to share');
  });
});

describe('saveFile', () => {
  test('writes base64 content as bytes', async () => {
    expect(await deviceFileExporter.saveFile(png)).toBe('saved');

    expect([...(await new File(directory, 'cave.png').bytes())]).toEqual([0x89, 0x50, 0x4e, 0x47]);
  });

  test('reports a cancelled picker', async () => {
    rejectPicker(Platform.OS === 'android' ? 'ERR_PICKER_CANCELLED' : 'ERR_FILE_PICKING_CANCELLED');

    expect(await deviceFileExporter.saveFile(csv)).toBe('cancelled');
  });

  test('rejects when the picker fails', async () => {
    rejectPicker('ERR_MISSING_VIEW_CONTROLLER');

    await expect(deviceFileExporter.saveFile(csv)).rejects.toThrow('ERR_MISSING_VIEW_CONTROLLER');
  });

  test('numbers a name that is taken on iOS, and leaves that to the system on Android', async () => {
    for (const name of ['cave.survey.json', 'cave (1).survey.json'])
      new File(directory, name).create();
    const createFile = jest
      .spyOn(directory, 'createFile')
      .mockReturnValue(new File(directory, 'new'));

    await deviceFileExporter.saveFile({ ...csv, name: 'cave.survey.json' });

    const expectedName = Platform.OS === 'ios' ? 'cave (2).survey.json' : 'cave.survey.json';
    expect(createFile).toHaveBeenCalledWith(expectedName, csv.mimeType);
  });

  test('leaves no partial file after a failed write', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementation(() => {
      throw new Error('No space left on device');
    });

    await expect(deviceFileExporter.saveFile(csv)).rejects.toThrow('No space left');
    expect(directory.list()).toEqual([]);
  });
});
