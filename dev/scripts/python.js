// Runs the Python of server/.venv in server/, with the given arguments and the root .env file.
const { spawn } = require('node:child_process');
const { SERVER_DIRECTORY, loadEnvironmentFile, requirePythonPath } = require('./environment');

loadEnvironmentFile();

const pythonProcess = spawn(requirePythonPath(), process.argv.slice(2), {
  cwd: SERVER_DIRECTORY,
  stdio: 'inherit',
});

// The terminal sends SIGINT to Python too; forwarding a second one would interrupt its clean-up.
process.on('SIGINT', () => {});
process.on('SIGTERM', () => pythonProcess.kill('SIGTERM'));
pythonProcess.on('exit', (exitCode) => process.exit(exitCode ?? 1));
