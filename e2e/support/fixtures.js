const { expect, test: baseTest } = require('@playwright/test');
const { createAppContext } = require('./appContext');
const { Workshop } = require('./workshop');

const test = baseTest.extend({
  /** A new company that only this test uses. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  workshop: async ({}, use) => {
    await use(await Workshop.create());
  },

  /**
   * `openApp(member, { path, preparePage, ...contextOptions })` returns a page in its own browser context,
   * signed in as `member`, or signed out without one. An uncaught page error fails the test.
   */
  openApp: async ({ browser }, use) => {
    const contexts = [];
    const pageErrors = [];

    await use(async (member, { path = '/', preparePage, ...contextOptions } = {}) => {
      const context = await createAppContext(browser, {
        appUrl: process.env.E2E_APP_URL,
        apiUrl: process.env.E2E_API_URL,
        session: member?.session,
        ...contextOptions,
      });
      contexts.push(context);
      context.on('weberror', (webError) => pageErrors.push(webError.error()));

      const page = await context.newPage();
      await preparePage?.(page);
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors, 'uncaught page errors').toEqual([]);
  },

  /** The app as after a fresh install. */
  page: async ({ openApp }, use) => {
    await use(await openApp());
  },
});

module.exports = { expect, test };
