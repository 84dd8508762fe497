import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export interface PickedFile {
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
  /** Deletes the app's temporary copy, never the user's file. Does not throw. */
  discard(): void;
}

export interface FilePicker {
  /** Resolves to null if the user cancels. Rejects if the file cannot be copied to the cache. */
  pickFile(): Promise<PickedFile | null>;
}

export const deviceFilePicker: FilePicker = {
  async pickFile() {
    // Messengers label JSON as octet-stream, so every type is offered and the content is validated.
    const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    if (result.canceled) return null;
    const copy = new File(result.assets[0].uri);
    return {
      sizeBytes: copy.size,
      readBytes: () => copy.bytes(),
      discard() {
        try {
          copy.delete();
        } catch {
          // The system evicts cache files itself, and may already have removed this one.
        }
      },
    };
  },
};
