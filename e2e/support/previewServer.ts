import { execFile } from 'node:child_process';
import { createReadStream, existsSync, statSync } from 'node:fs';
import { createServer, type Server } from 'node:http';
import path from 'node:path';
import { promisify } from 'node:util';

const EXPORT_DIRECTORY = path.resolve('.data/e2e/preview');
const CONTENT_TYPES: Record<string, string> = { '.html': 'text/html', '.js': 'text/javascript' };

/** Bundles the dev entry for the browser. */
export async function exportPreview() {
  await promisify(execFile)(
    'npx',
    ['expo', 'export', '--platform', 'web', '--no-minify', '--output-dir', EXPORT_DIRECTORY, 'dev'],
    {
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    },
  );
}

/** Serves the export, with index.html for every route of the app. */
export function createPreviewServer(): Server {
  return createServer((request, response) => {
    const requestedPath = path.join(
      EXPORT_DIRECTORY,
      new URL(request.url ?? '/', 'http://localhost').pathname,
    );
    const isFile = existsSync(requestedPath) && statSync(requestedPath).isFile();
    const filePath = isFile ? requestedPath : path.join(EXPORT_DIRECTORY, 'index.html');
    response.setHeader('Content-Type', CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream');
    createReadStream(filePath).pipe(response);
  });
}
