// Fails if a release bundle contains development or test code.
// Usage: node checkReleaseSources.js <output directory of `expo export --source-maps`>
const fs = require('node:fs');
const path = require('node:path');
const { exitWithError } = require('./environment');

// Source paths start at the project root.
const APP_SOURCE = '/src/App.js';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|e2e|test)\//;

function readSources(outputDirectory, platform) {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  return fs
    .readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => fs.readFileSync(path.join(bundleDirectory, fileName), 'utf8'))
    .flatMap((sourceMap) => JSON.parse(sourceMap).sources);
}

for (const platform of ['ios', 'android']) {
  const sources = readSources(process.argv[2], platform);
  if (!sources.includes(APP_SOURCE)) {
    exitWithError(`The ${platform} source map lacks ${APP_SOURCE}; its path format is unknown.`);
  }

  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    exitWithError(`The ${platform} bundle contains ${developmentSources.join(', ')}.`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/, e2e/ or test/`);
}
