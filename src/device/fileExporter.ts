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
  /**
   * Writes the file to the cache, where it stays, and opens the share sheet. Resolves when the sheet
   * closes, whether or not the user sent the file. Android rejects a second call before then.
   */
  shareFile(file: ExportFile): Promise<'opened' | 'unavailable'>;
  /** Writes the file to a directory that the user picks. It never replaces an existing file. */
  saveFile(file: ExportFile): Promise<'saved' | 'cancelled'>;
}

/** The codes with which the directory picker rejects on cancel: Android's, then iOS's. */
const CANCEL_ERROR_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (CANCEL_ERROR_CODES.includes((error as { code: string }).code)) return null;
    throw error;
  }
}

/** Numbers `name` if it is taken, for example "cave (1).csv". Android does so itself; iOS throws. */
function findUnusedName(directory: Directory, name: string): string {
  if (Platform.OS === 'android') return name;
  let candidate = name;
  for (let number = 1; new File(directory, candidate).exists; number++) {
    candidate = name.replace(/^[^.]*/, (stem) => `${stem} (${number})`);
  }
  return candidate;
}

export const deviceFileExporter: FileExporter = {
  async shareFile({ name, mimeType, content, encoding }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(content, { encoding });
    if (!(await isAvailableAsync())) return 'unavailable';
    // iOS takes the type from the file's extension.
    await shareAsync(file.uri, Platform.OS === 'android' ? { mimeType } : {});
    return 'opened';
  },

  async saveFile({ name, mimeType, content, encoding }) {
    const directory = await pickDirectory();
    if (!directory) return 'cancelled';
    const file = directory.createFile(findUnusedName(directory, name), mimeType);
    try {
      file.write(content, { encoding });
    } catch (error) {
      // A truncated file could be taken for a good copy of the survey.
      file.delete();
      throw error;
    }
    return 'saved';
  },
};
