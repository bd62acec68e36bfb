const path = require('node:path');
const { ROOT_DIRECTORY } = require('../../dev/scripts/environment');
const { createAppContext } = require('../support/appContext');
const { AppPage } = require('./AppPage');
const { resolveTargets } = require('./records');
const { createRoleSession } = require('./sessions');

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
const REGULAR_VIEWPORT = { width: 390, height: 844 };
const NARROW_VIEWPORT = { width: 320, height: 568 };
const MAX_VIEWPORT_HEIGHT = 1700;

async function loadState(appPage, state, targets) {
  if (state === 'loading') await appPage.suspendApiRequests();
  if (state === 'error') await appPage.failApiRequests();
  await appPage.page.goto('/');
  await appPage.waitUntilIdle();
  if (state !== 'offline') return;

  // Offline screens show cached data, so each one is opened online first.
  for (const { url } of targets) await appPage.navigateTo(url);
  await appPage.page.context().setOffline(true);
}

async function captureTarget(appPage, { routeName, url }, { role, state, theme }) {
  const directoryName = routeName.replace(/\/index$|[[\]+]/g, '').replaceAll('/', '-');
  const filePrefix = path.join(OUTPUT_DIRECTORY, directoryName, `${role}-${state}-${theme}`);

  await appPage.page.setViewportSize(REGULAR_VIEWPORT);
  await appPage.navigateTo(url);
  if (state === 'error') await appPage.waitUntilLoaded();
  await appPage.saveScreenshot(`${filePrefix}-${REGULAR_VIEWPORT.width}.png`);
  await appPage.checkAccessibility();

  await appPage.resizeViewport(NARROW_VIEWPORT);
  // Text clips first at the narrow width, so that image includes the content below the fold.
  if (state === 'loaded') await appPage.expandViewport(MAX_VIEWPORT_HEIGHT);
  await appPage.saveScreenshot(`${filePrefix}-${NARROW_VIEWPORT.width}.png`);
}

/** Captures one role, state and theme in one page load. Returns `{ message, location }` problems. */
async function captureScenario(browser, scenario) {
  const { role, state, theme, routeNames } = scenario;
  const member = await createRoleSession(role, state);
  const targets = await resolveTargets(routeNames, member?.api);
  const context = await createAppContext(browser, {
    appUrl: process.env.E2E_APP_URL,
    apiUrl: process.env.E2E_API_URL,
    session: member?.session,
    colorScheme: theme,
  });
  const appPage = new AppPage(await context.newPage());
  await loadState(appPage, state, targets);

  const problems = [];
  for (const target of targets) {
    await captureTarget(appPage, target, scenario).catch((error) =>
      appPage.problems.push(`capture failed: ${error.message}`),
    );
    const location = `${target.routeName} (${role}, ${state}, ${theme})`;
    problems.push(...appPage.problems.splice(0).map((message) => ({ message, location })));
  }
  await context.close();
  console.log(`${role}, ${state}, ${theme}: ${targets.length} routes, ${problems.length} problems`);
  return problems;
}

module.exports = { captureScenario };
