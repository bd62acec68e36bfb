const fs = require('node:fs');
const path = require('node:path');
const { exitWithError } = require('../../dev/scripts/environment');

const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: 'en-GB',
  timezoneId: 'Europe/London',
};

function listCandidatePaths() {
  if (process.env.CHROMIUM_PATH) return [process.env.CHROMIUM_PATH];
  const directories = process.env.PATH.split(path.delimiter);
  return EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
}

function getLaunchOptions() {
  const executablePath = listCandidatePaths().find((candidate) => fs.existsSync(candidate));
  if (!executablePath) {
    exitWithError('Chromium was not found. Put it on PATH or set CHROMIUM_PATH to its executable.');
  }
  return {
    executablePath,
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-quic',
      // A generated camera and microphone, granted without a prompt.
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
      // The TURN server of the tests listens on 127.0.0.1.
      '--allow-loopback-in-peer-connection',
    ],
  };
}

module.exports = { PHONE_CONTEXT_OPTIONS, getLaunchOptions };
