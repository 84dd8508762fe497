import { once } from 'node:events';
import { createReadStream } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { PREVIEW_DIRECTORY } from './buildPreview';

interface PreviewServer {
  url: string;
  close(): void;
}

/** Serves the built preview on a free loopback port. Request interception loads it more slowly. */
export async function startPreviewServer(): Promise<PreviewServer> {
  const server = createServer((request, response) => {
    const { pathname } = new URL(request.url ?? '', 'http://127.0.0.1');
    if (pathname.endsWith('.bundle')) response.setHeader('Content-Type', 'text/javascript');
    createReadStream(path.join(PREVIEW_DIRECTORY, pathname))
      .on('error', () => response.writeHead(404).end())
      .pipe(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}/index.html`, close: () => server.close() };
}
