const { AxeBuilder } = require('@axe-core/playwright');
const { expect } = require('@playwright/test');

const IDLE_TIMEOUT_MS = 20_000;
const STABLE_FRAME_COUNT = 4;
const BLOCKING_IMPACTS = ['serious', 'critical'];
// Chromium logs these itself for the requests that the error and offline states fail.
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

/** Runs in the page. Resolves to whether its text is non-empty and constant for `frameCount` frames. */
async function isTextStable(frameCount) {
  const { document, requestAnimationFrame } = globalThis;
  const root = document.getElementById('root');
  const initialText = root.textContent;
  for (let index = 0; index < frameCount; index += 1) await new Promise(requestAnimationFrame);
  return initialText !== '' && root.textContent === initialText;
}

/** Runs in the page. Returns the greatest height that a scroll view hides. */
function measureScrollOverflow() {
  const { document, getComputedStyle } = globalThis;
  const overflows = [...document.querySelectorAll('div')]
    .filter((element) => getComputedStyle(element).overflowY === 'auto')
    .map((element) => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...overflows);
}

/** Drives the app in a Playwright page, and collects its warnings and errors in `problems`. */
class AppPage {
  problems = [];
  pendingRequests = new Set();

  constructor(page) {
    this.page = page;
    page.on('request', (request) => this.pendingRequests.add(request));
    page.on('requestfinished', (request) => this.pendingRequests.delete(request));
    page.on('requestfailed', (request) => this.pendingRequests.delete(request));
    page.on('pageerror', (error) => this.problems.push(`uncaught error: ${error.message}`));
    page.on('console', (message) => {
      if (!['warning', 'error'].includes(message.type())) return;
      if (NETWORK_LOG_PATTERN.test(message.text())) return;
      this.problems.push(`console ${message.type()}: ${message.text()}`);
    });
  }

  /** Leaves every API request unanswered; `waitUntilIdle` ignores them. */
  suspendApiRequests() {
    return this.page.route(`${process.env.E2E_API_URL}/**`, (route) =>
      this.pendingRequests.delete(route.request()),
    );
  }

  failApiRequests() {
    return this.page.route(`${process.env.E2E_API_URL}/**`, (route) =>
      route.fulfill({ status: 500 }),
    );
  }

  /** Opens `url` without a page load: the router follows popstate events. */
  async navigateTo(url) {
    await this.page.evaluate((nextUrl) => {
      globalThis.history.pushState(null, '', nextUrl);
      globalThis.dispatchEvent(new Event('popstate'));
    }, url);
    await this.waitUntilIdle();
  }

  async resizeViewport(viewport) {
    await this.page.setViewportSize(viewport);
    await this.waitUntilIdle();
  }

  /** Grows the viewport to fit the scrollable content, up to `maxHeight`. */
  async expandViewport(maxHeight) {
    const overflow = await this.page.evaluate(measureScrollOverflow);
    if (overflow === 0) return;
    const { width, height } = this.page.viewportSize();
    await this.resizeViewport({ width, height: Math.min(height + overflow, maxHeight) });
  }

  waitUntilIdle() {
    const isIdle = async () =>
      this.pendingRequests.size === 0 &&
      (await this.page.evaluate(isTextStable, STABLE_FRAME_COUNT)) &&
      this.pendingRequests.size === 0;
    const message = `${this.page.url()} was not idle within ${IDLE_TIMEOUT_MS} ms`;
    return expect.poll(isIdle, { message, intervals: [20], timeout: IDLE_TIMEOUT_MS }).toBe(true);
  }

  /** A failed query retries after a delay, during which no request is pending. */
  waitUntilLoaded() {
    const skeletons = this.page.getByTestId('skeleton').filter({ visible: true });
    return expect(skeletons).toHaveCount(0, { timeout: IDLE_TIMEOUT_MS });
  }

  saveScreenshot(filePath) {
    return this.page.screenshot({ path: filePath, animations: 'disabled' });
  }

  async checkAccessibility() {
    // Legacy mode runs in this page, whereas the default opens another page for each analysis.
    const { violations } = await new AxeBuilder({ page: this.page })
      .setLegacyMode()
      .options({ resultTypes: ['violations'] })
      .analyze();
    for (const { id, impact, nodes } of violations) {
      if (BLOCKING_IMPACTS.includes(impact)) this.problems.push(`axe ${id}: ${nodes[0].html}`);
    }
  }
}

module.exports = { AppPage };
