import type { ExportFile, FileExporter } from '../../src/device/fileExporter';

export type ExportFault = 'rejected' | 'unavailable' | 'pending';

declare global {
  interface Window {
    /** Set by a test, or in the console: how sharing and saving go wrong. */
    exportFault?: ExportFault;
  }
}

async function downloadFile({ name, mimeType, content, encoding }: ExportFile): Promise<void> {
  if (window.exportFault === 'rejected') throw new Error(`Injected fault in the export of ${name}`);
  if (window.exportFault === 'pending') await new Promise(() => {});
  const data =
    encoding === 'base64' ? Uint8Array.from(atob(content), (byte) => byte.charCodeAt(0)) : content;
  const link = document.createElement('a');
  link.download = name;
  link.href = URL.createObjectURL(new Blob([data], { type: mimeType }));
  link.click();
}

/** Both sharing and saving download the file. */
export const browserFileExporter: FileExporter = {
  async shareFile(file) {
    if (window.exportFault === 'unavailable') return 'unavailable';
    await downloadFile(file);
    return 'opened';
  },
  async saveFile(file) {
    await downloadFile(file);
    return 'saved';
  },
};
