// Usage: npm run screenshots -- [--scenes=<regex>] [--states=data,empty] [--themes=light] [--sizes=small] [--locale=hi-IN]
import { mkdirSync } from 'node:fs';
import { parseArgs } from 'node:util';
import {
  launchChromium,
  removePageListeners,
  updatePagePreferences,
  VIEWPORTS,
  waitForIdle,
} from '../browser/previewPage.js';
import { listSceneStates, loadScenes, openScene, STATES } from '../browser/scenes.js';

const { values: options } = parseArgs({
  options: {
    scenes: { type: 'string', default: '.' },
    states: { type: 'string', default: STATES.join() },
    themes: { type: 'string', default: 'light,dark' },
    sizes: { type: 'string', default: Object.keys(VIEWPORTS).join() },
    locale: { type: 'string', default: 'en-IN' },
    output: { type: 'string', default: 'screenshots' },
  },
});

async function captureScene(browser, scene, state) {
  const sizes = options.sizes.split(',');
  const themes = options.themes.split(',');
  const { page, consoleErrors } = await openScene(browser, scene, {
    state,
    locale: options.locale,
    viewport: VIEWPORTS[sizes[0]],
    colorScheme: themes[0],
  });

  for (const size of sizes) {
    for (const theme of themes) {
      if (size !== sizes[0] || theme !== themes[0]) {
        await page.setViewportSize(VIEWPORTS[size]);
        await updatePagePreferences(page, { theme });
        await waitForIdle(page);
      }
      await page.screenshot({ path: `${options.output}/${scene.name}.${state}.${theme}.${size}.png` });
    }
  }
  console.log(
    `${scene.name} (${state})`,
    ...[...new Set(consoleErrors)].map((message) => `\n  error: ${message.slice(0, 400)}`),
  );
  await removePageListeners(page);
  await page.close();
}

mkdirSync(options.output, { recursive: true });
const selectedScenes = (await loadScenes()).filter(({ name }) => new RegExp(options.scenes).test(name));
const browser = await launchChromium();
try {
  for (const scene of selectedScenes) {
    for (const state of listSceneStates(scene).filter((candidate) => options.states.split(',').includes(candidate))) {
      await captureScene(browser, scene, state);
    }
  }
} finally {
  await browser.close();
}
