const fs = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');

/** Reports a problem that the developer must fix, without a stack trace. */
function exitWithError(message) {
  console.error(message);
  process.exit(1);
}

/** Loads the optional root .env file. Variables that are already set keep their values. */
function loadEnvironmentFile() {
  const filePath = path.join(ROOT_DIRECTORY, '.env');
  if (fs.existsSync(filePath)) process.loadEnvFile(filePath);
}

function requirePythonPath() {
  const pythonPath = path.join(SERVER_DIRECTORY, '.venv/bin/python');
  if (!fs.existsSync(pythonPath)) {
    exitWithError(
      'server/.venv is missing. Run: python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.lock',
    );
  }
  return pythonPath;
}

module.exports = {
  ROOT_DIRECTORY,
  SERVER_DIRECTORY,
  exitWithError,
  loadEnvironmentFile,
  requirePythonPath,
};
