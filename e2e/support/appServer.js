const { execFileSync } = require('node:child_process');
const { once } = require('node:events');
const fs = require('node:fs');
const http = require('node:http');
const os = require('node:os');
const path = require('node:path');
const { ROOT_DIRECTORY } = require('../../dev/scripts/environment');

// The browser detects images and fonts from their content.
const CONTENT_TYPES = {
  '.css': 'text/css; charset=utf-8',
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
};

function exportDevEntry(outputDirectory) {
  execFileSync(
    'npx',
    ['expo', 'export', '--platform', 'web', '--output-dir', outputDirectory, 'dev'],
    {
      cwd: ROOT_DIRECTORY,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}

/** Returns the exported file for `requestUrl`, or index.html for a route of the app. */
function resolveFilePath(outputDirectory, requestUrl) {
  const { pathname } = new URL(requestUrl, 'http://localhost');
  const filePath = path.join(outputDirectory, path.normalize(decodeURIComponent(pathname)));
  const isFile = fs.statSync(filePath, { throwIfNoEntry: false })?.isFile();
  return isFile ? filePath : path.join(outputDirectory, 'index.html');
}

/** Exports the dev entry for web and serves it on a free port. */
async function startAppServer() {
  const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'rimsmith-web-'));
  process.once('exit', () => fs.rmSync(outputDirectory, { recursive: true, force: true }));
  console.log('Exporting the app for web…');
  exportDevEntry(outputDirectory);

  const server = http.createServer((request, response) => {
    const filePath = resolveFilePath(outputDirectory, request.url);
    const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
    response.setHeader('Content-Type', contentType);
    fs.createReadStream(filePath).pipe(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    stop: () => once(server.close(), 'close'),
  };
}

module.exports = { startAppServer };
