// Writes server/openapi.json from the server's routes. With --check, fails if the file differs.
const { spawnSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { SERVER_DIRECTORY, exitWithError, requirePythonPath } = require('./environment');

const schemaPath = path.join(SERVER_DIRECTORY, 'openapi.json');

const { status, stdout: schema } = spawnSync(
  requirePythonPath(),
  ['-m', 'rimsmith.export_openapi'],
  {
    cwd: SERVER_DIRECTORY,
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio: ['ignore', 'pipe', 'inherit'],
  },
);
if (status !== 0) exitWithError(`rimsmith.export_openapi exited with status ${status}.`);

if (!process.argv.includes('--check')) {
  fs.writeFileSync(schemaPath, schema);
} else if (fs.readFileSync(schemaPath, 'utf8') !== schema) {
  exitWithError('server/openapi.json is out of date. Run: npm run api:generate');
}
