// Usage: npm run screenshots -- [--role ROLE] [--state STATE] [--theme THEME] [--route SUBSTRING]
// Each filter can be repeated. E2E_API_URL and E2E_APP_URL select servers that are already running.
const { parseArgs } = require('node:util');
const { chromium } = require('@playwright/test');
const { exitWithError, loadEnvironmentFile } = require('../../dev/scripts/environment');
const { startApiServer } = require('../support/apiServer');
const { startAppServer } = require('../support/appServer');
const { getLaunchOptions } = require('../support/browser');
const { captureScenario } = require('./captureScenario');
const { MEMBERS, ROLES, ROUTES, listUnregisteredRoutes } = require('./routes');

const WORKER_COUNT = 2;
const MAX_PRINTED_LOCATIONS = 4;
const FILTER_VALUES = {
  role: ROLES,
  state: ['loaded', 'empty', 'error', 'loading', 'offline'],
  theme: ['light', 'dark'],
};

function parseFilters() {
  const options = Object.entries({ ...FILTER_VALUES, route: [''] }).map(([name, values]) => [
    name,
    { type: 'string', multiple: true, default: values },
  ]);
  const { values: filters } = parseArgs({ options: Object.fromEntries(options) });
  for (const [name, validValues] of Object.entries(FILTER_VALUES)) {
    const invalidValue = filters[name].find((value) => !validValues.includes(value));
    if (invalidValue) exitWithError(`--${name}=${invalidValue} is not one of ${validValues}.`);
  }
  return filters;
}

function isApplicable(route, role, state) {
  if (!route.roles.includes(role)) return false;
  if (state === 'loaded' || state === 'offline') return true;
  return !route.isStatic && (state !== 'empty' || MEMBERS.includes(role));
}

function listScenarios(filters) {
  const matchingNames = Object.keys(ROUTES).filter((routeName) =>
    filters.route.some((substring) => routeName.includes(substring)),
  );
  return filters.state.flatMap((state) =>
    filters.role.flatMap((role) => {
      const routeNames = matchingNames.filter((name) => isApplicable(ROUTES[name], role, state));
      if (routeNames.length === 0) return [];
      return filters.theme.map((theme) => ({ role, state, theme, routeNames }));
    }),
  );
}

async function captureScenarios(scenarios) {
  const browser = await chromium.launch(getLaunchOptions());
  const queue = [...scenarios];
  const problems = [];

  async function runWorker() {
    while (queue.length > 0) problems.push(...(await captureScenario(browser, queue.shift())));
  }

  await Promise.all(Array.from({ length: WORKER_COUNT }, runWorker));
  await browser.close();
  return problems;
}

function printProblems(problems) {
  for (const message of new Set(problems.map((problem) => problem.message))) {
    const occurrences = problems.filter((problem) => problem.message === message);
    console.error(`\n${occurrences.length} × ${message}`);
    for (const { location } of occurrences.slice(0, MAX_PRINTED_LOCATIONS)) {
      console.error(`  at ${location}`);
    }
  }
}

async function main() {
  loadEnvironmentFile();
  const unregisteredRoutes = listUnregisteredRoutes();
  if (unregisteredRoutes.length > 0) {
    exitWithError(`e2e/screenshots/routes.js has no entry for ${unregisteredRoutes.join(', ')}.`);
  }
  const scenarios = listScenarios(parseFilters());
  if (scenarios.length === 0) exitWithError('No route matches --route, --role and --state.');

  const apiServer = process.env.E2E_API_URL
    ? null
    : await startApiServer(undefined, { withDemo: true });
  const appServer = process.env.E2E_APP_URL ? null : await startAppServer();
  process.env.E2E_API_URL ||= apiServer.url;
  process.env.E2E_APP_URL ||= appServer.url;

  const problems = await captureScenarios(scenarios);
  await Promise.all([apiServer?.stop(), appServer?.stop()]);
  printProblems(problems);
  if (problems.length > 0) process.exitCode = 1;
}

main();
