import type { ExportFile, FileExporter } from '../../src/device/fileExporter';

function downloadFile({ name, mimeType, content, encoding }: ExportFile): void {
  const link = document.createElement('a');
  link.download = name;
  link.href =
    encoding === 'base64'
      ? `data:${mimeType};base64,${content}`
      : URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.click();
}

/** Both sharing and saving download the file. */
export const browserFileExporter: FileExporter = {
  async shareFile(file) {
    downloadFile(file);
    return 'opened';
  },
  async saveFile(file) {
    downloadFile(file);
    return 'saved';
  },
};
