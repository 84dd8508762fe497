import type { PreviewApp } from './previewApp';

/** From the survey list, picks a file to import. `file` is a path, or the file's content. */
export async function importFile(app: PreviewApp, file: string | Uint8Array): Promise<void> {
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.tap('Import file'),
  ]);
  await chooser.setFiles(
    typeof file === 'string'
      ? file
      : { name: 'survey.json', mimeType: 'application/octet-stream', buffer: Buffer.from(file) },
  );
}
