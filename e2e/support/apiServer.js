const { spawn } = require('node:child_process');
const { once } = require('node:events');
const net = require('node:net');
const { setTimeout: delay } = require('node:timers/promises');
const { SERVER_DIRECTORY, requirePythonPath } = require('../../dev/scripts/environment');

const HOST = '127.0.0.1';
const START_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 200;

async function findFreePort() {
  const server = net.createServer().listen(0, HOST);
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

function isHealthy(url) {
  return fetch(`${url}/health`).then(
    (response) => response.ok,
    () => false,
  );
}

async function waitUntilHealthy(url, apiProcess) {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await isHealthy(url))) {
    // The API has printed the cause, such as an unreachable MySQL.
    if (apiProcess.exitCode !== null) process.exit(1);
    if (Date.now() > deadline) {
      throw new Error(`${url}/health did not answer within ${START_TIMEOUT_MS} ms`);
    }
    await delay(POLL_INTERVAL_MS);
  }
}

/** Starts the API on a free port. Without `databaseUrl`, it uses a temporary database. */
async function startApiServer(databaseUrl, { withDemo = false } = {}) {
  const port = await findFreePort();
  const url = `http://${HOST}:${port}`;
  const databaseArguments = databaseUrl ? [] : ['--temporary-database'];
  const demoArguments = withDemo ? [] : ['--no-demo'];
  const apiProcess = spawn(
    requirePythonPath(),
    ['-m', 'dev', ...databaseArguments, ...demoArguments, '--host', HOST, '--port', String(port)],
    {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, DATABASE_URL: databaseUrl },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  const exitPromise = once(apiProcess, 'exit');

  function stop() {
    apiProcess.kill('SIGTERM');
    return exitPromise;
  }

  // Playwright skips the global teardown when the set-up is interrupted.
  process.once('exit', stop);
  await waitUntilHealthy(url, apiProcess);
  return { url, stop };
}

module.exports = { startApiServer };
