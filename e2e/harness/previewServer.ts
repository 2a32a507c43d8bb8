import { once } from 'node:events';
import { createReadStream, statSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { REPOSITORY_ROOT } from '../../scripts/paths';
import { PREVIEW_DIRECTORY } from './exportPreview';

const ASSETS_DIRECTORY = path.join(REPOSITORY_ROOT, 'assets');

// Browsers detect the type of images, fonts and media from their content.
const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.svg': 'image/svg+xml',
};

/** Returns the exported file or map tile for `url`, or index.html for a route of the app. */
function resolvePreviewFile(url: string): string {
  const { pathname } = new URL(url, 'http://127.0.0.1');
  const rootDirectory = pathname.startsWith('/map-tiles/') ? ASSETS_DIRECTORY : PREVIEW_DIRECTORY;
  const filePath = path.join(rootDirectory, path.normalize(decodeURIComponent(pathname)));
  const isFile = statSync(filePath, { throwIfNoEntry: false })?.isFile();
  return isFile ? filePath : path.join(PREVIEW_DIRECTORY, 'index.html');
}

export async function startPreviewServer() {
  const server = createServer((request, response) => {
    const filePath = resolvePreviewFile(request.url ?? '/');
    const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
    response.setHeader('Content-Type', contentType);
    createReadStream(filePath).pipe(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, stop: () => server.close() };
}
