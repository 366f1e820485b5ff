import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import axe from 'axe-core';
import {
  launchChromium,
  removePageListeners,
  updatePagePreferences,
  VIEWPORTS,
  waitForIdle,
} from '../../dev/browser/previewPage.js';
import { loadScenes, openScene } from '../../dev/browser/scenes.js';

const AXE_RULES = [
  'color-contrast',
  'button-name',
  'link-name',
  'label',
  'image-alt',
  'role-img-alt',
  'aria-command-name',
  'aria-dialog-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
];

const scenes = (await loadScenes()).filter(({ name }) => new RegExp(process.env.SCENES ?? '.').test(name));
const browser = await launchChromium();
after(() => browser.close());

async function listAxeViolations(page) {
  const { violations } = await page.evaluate(
    (runOnly) => window.axe.run({ runOnly, iframes: false, resultTypes: ['violations'] }),
    AXE_RULES,
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(
      (node) => `${id}: ${node.any[0]?.message} ${node.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`,
    ),
  );
}

/** Returns the texts that extend past the viewport, except inside a horizontal scroller or a hidden subtree. */
function listOverflowingTexts(page) {
  return page.evaluate(() => {
    function isExempt(element) {
      return (
        Boolean(element) &&
        (element.ariaHidden === 'true' ||
          ['auto', 'scroll'].includes(getComputedStyle(element).overflowX) ||
          isExempt(element.parentElement))
      );
    }
    const overflowingElements = [...document.querySelectorAll('#root [dir="auto"], #root [role="button"]')].filter(
      (element) => {
        const { left, right, width } = element.getBoundingClientRect();
        return width > 0 && (left < -1 || right > window.innerWidth + 1) && !isExempt(element);
      },
    );
    const isPageWider = document.documentElement.scrollWidth > window.innerWidth;
    return [...overflowingElements.map((element) => element.textContent), ...(isPageWider ? ['(the page)'] : [])];
  });
}

async function listSceneProblems(scene) {
  const { page, consoleErrors } = await openScene(browser, scene, { viewport: VIEWPORTS.small });
  try {
    await page.evaluate(axe.source);
    const overflows = (await listOverflowingTexts(page)).map((text) => `overflow: ${text}`);
    const lightViolations = await listAxeViolations(page);
    await updatePagePreferences(page, { theme: 'dark' });
    await waitForIdle(page);
    const darkViolations = await listAxeViolations(page);
    return [...consoleErrors, ...overflows, ...lightViolations, ...darkViolations];
  } finally {
    await removePageListeners(page);
    await page.close();
  }
}

describe('at 360×640 in both themes', { concurrency: 2 }, () => {
  for (const scene of scenes) {
    test(`${scene.name} has no console error, overflow or accessibility violation`, async () => {
      assert.deepEqual(await listSceneProblems(scene), []);
    });
  }
});
