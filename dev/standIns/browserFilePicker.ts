import type { FilePicker } from '../../src/device/filePicker';

export const browserFilePicker: FilePicker = {
  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const [file] = input.files ?? [];
        resolve({
          sizeBytes: file.size,
          readBytes: async () => new Uint8Array(await file.arrayBuffer()),
          discard() {},
        });
      };
      input.click();
    }),
};
