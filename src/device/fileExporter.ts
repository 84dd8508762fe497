import { Directory, File, Paths } from 'expo-file-system';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

export interface ExportFile {
  name: string;
  mimeType: string;
  content: string;
  encoding: 'utf8' | 'base64';
}

export interface FileExporter {
  /** Writes the file to the cache and opens the share sheet. The file stays in the cache. */
  shareFile(file: ExportFile): Promise<'opened' | 'unavailable'>;
  /** Writes the file to a directory that the user picks. */
  saveFile(file: ExportFile): Promise<'saved' | 'cancelled'>;
}

export const deviceFileExporter: FileExporter = {
  async shareFile({ name, mimeType, content, encoding }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(content, { encoding });
    if (!(await isAvailableAsync())) return 'unavailable';
    await shareAsync(file.uri, Platform.OS === 'android' ? { mimeType } : {});
    return 'opened';
  },

  async saveFile({ name, mimeType, content, encoding }) {
    const directory = await Directory.pickDirectoryAsync().catch(() => null);
    if (!directory) return 'cancelled';
    directory.createFile(name, mimeType).write(content, { encoding });
    return 'saved';
  },
};
