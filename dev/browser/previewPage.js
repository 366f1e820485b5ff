import { chromium } from 'playwright-core';
import { ENVIRONMENTS } from '../environments.js';
import { findExecutable } from '../scripts/prerequisites.js';

export const VIEWPORTS = { regular: { width: 390, height: 844 }, small: { width: 360, height: 640 } };

/** `MARIGOLD_ENVIRONMENT=development` targets a running `npm run dev`. */
export const previewEnvironment = ENVIRONMENTS[process.env.MARIGOLD_ENVIRONMENT ?? 'test'];
export const PREVIEW_URL = `http://localhost:${previewEnvironment.ports.preview}`;

const ACTION_TIMEOUT_MS = 45_000;
// These features start extra renderer processes per window or make background network requests.
const UNUSED_FEATURES = [
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'WebUIReloadButton',
  'MediaRouter',
  'DialMediaRouteProvider',
  'OptimizationHints',
  'Translate',
];
const IDLE_INTERVAL_MS = 400;
const MAX_IDLE_WAIT_MS = 4000;

export function launchChromium(extraArgs = []) {
  return chromium.launch({
    executablePath:
      process.env.CHROMIUM_PATH ??
      findExecutable(['chromium', 'chromium-browser', 'google-chrome'], 'Chromium or set CHROMIUM_PATH'),
    args: [
      '--disable-gpu',
      '--font-render-hinting=none',
      '--disable-quic',
      `--disable-features=${UNUSED_FEATURES}`,
      ...extraArgs,
    ],
  });
}

/** Waits until the DOM has not changed for a short interval. A continuous animation ends the wait after a limit. */
export function waitForIdle(page) {
  return page.evaluate(
    ([idleIntervalMs, maxWaitMs]) =>
      new Promise((resolve) => {
        let idleTimer = setTimeout(finishWait, idleIntervalMs);
        const observer = new MutationObserver(() => {
          clearTimeout(idleTimer);
          idleTimer = setTimeout(finishWait, idleIntervalMs);
        });
        function finishWait() {
          observer.disconnect();
          resolve();
        }
        observer.observe(document.body, { subtree: true, childList: true, attributes: true });
        setTimeout(finishWait, maxWaitMs);
      }),
    [IDLE_INTERVAL_MS, MAX_IDLE_WAIT_MS],
  );
}

/** Waits until no skeleton or pending button is visible and the DOM is idle. */
export async function waitForContent(page) {
  await waitForIdle(page);
  const busyElements = page.locator('[aria-busy="true"]:visible');
  if ((await busyElements.count()) > 0) {
    await busyElements.first().waitFor({ state: 'detached' });
    await waitForIdle(page);
  }
}

/** Without this, the development bundler reloads the page whenever a file changes. */
export function disableHotReload(page) {
  return page.routeWebSocket(/\/(hot|message)\b/, () => {});
}

export function removePageListeners(page) {
  return page.evaluate(() => window.marigold.removeListeners());
}

export function updatePagePreferences(page, changes) {
  return page.evaluate((preferences) => window.marigold.updatePreferences(preferences), changes);
}

export function setPageOutcome(page, name, outcome) {
  return page.evaluate((args) => window.marigold.setOutcome(...args), [name, outcome]);
}

/**
 * Opens `path` as `userId`, or signed out, in a new browser context. `consoleErrors` collects the page's errors.
 * `environment` (`{ ports, projectId }`) connects the page to another emulator project.
 */
export async function openPreview(
  browser,
  { userId, path = '/', outcomes = {}, environment, locale = 'en-IN', ...contextOptions },
) {
  const page = await browser.newPage({
    viewport: VIEWPORTS.regular,
    reducedMotion: 'reduce',
    locale,
    ...contextOptions,
  });
  const consoleErrors = [];
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.on('pageerror', (error) => consoleErrors.push(error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') {
      consoleErrors.push(`${message.text()} (${message.location().url.split('?')[0]})`);
    }
  });

  await disableHotReload(page);
  await page.addInitScript((options) => Object.assign(window, { automationOptions: options }), {
    outcomes,
    userId,
    environment,
  });
  await page.goto(PREVIEW_URL + path, { timeout: 4 * ACTION_TIMEOUT_MS });
  try {
    await page.waitForFunction(
      (status) => window.marigold.getSessionStatus() === status,
      userId ? 'signedIn' : 'signedOut',
    );
  } catch (error) {
    await page.close();
    throw new Error(`The preview did not start: ${consoleErrors.join('\n')}`, { cause: error });
  }
  return { page, consoleErrors };
}
