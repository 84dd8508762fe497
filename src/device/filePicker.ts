import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export interface PickedFile {
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface FilePicker {
  /** Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export const deviceFilePicker: FilePicker = {
  async pickFile() {
    // Messengers label JSON as octet-stream, so every type is offered and the content is validated.
    const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    if (result.canceled) return null;
    const file = new File(result.assets[0].uri);
    return { sizeBytes: file.size, readBytes: () => file.bytes() };
  },
};
