const { PHONE_CONTEXT_OPTIONS } = require('./browser');

// The keys of src/services/sessionStorage.js, as the browser stand-ins store them.
const TOKEN_KEY = 'secureStore.rimsmith.token';
const PROFILE_KEY = 'rimsmith.profile';
const METRO_SOCKET_PATTERN = /\/(hot|message)(\?|$)/;

function createStorageState(appUrl, { token, ...profile }) {
  const localStorage = [
    { name: TOKEN_KEY, value: token },
    { name: PROFILE_KEY, value: JSON.stringify(profile) },
  ];
  return { cookies: [], origins: [{ origin: new URL(appUrl).origin, localStorage }] };
}

/** Returns a browser context that emulates one phone, signed in if `session` is given. */
async function createAppContext(browser, { appUrl, apiUrl, session, ...contextOptions }) {
  const context = await browser.newContext({
    ...PHONE_CONTEXT_OPTIONS,
    baseURL: appUrl,
    storageState: session && createStorageState(appUrl, session),
    ...contextOptions,
  });
  await context.addInitScript((url) => {
    globalThis.RIMSMITH_API_URL = url;
  }, apiUrl);
  // When appUrl is a running Metro, a source edit must not reload the page during a test.
  await context.routeWebSocket(METRO_SOCKET_PATTERN, () => {});
  return context;
}

/** Cold-starts an offline page on Home. Only the app's own files are served, as on a phone. */
async function restartOffline(page) {
  const { origin } = new URL(page.url());
  await page.route(`${origin}/**`, async (route) =>
    route.fulfill({ response: await route.fetch() }),
  );

  // Chromium treats a fulfilled page as public, so it needs this permission for the loopback API.
  await page.context().grantPermissions(['local-network-access'], { origin });
  await page.goto('/');
}

module.exports = { createAppContext, restartOffline };
