import { readdirSync } from 'node:fs';
import { openPreview, setPageOutcome, updatePagePreferences, waitForContent, waitForIdle } from './previewPage.js';

const SCENE_DIRECTORY = new URL('./scenes/', import.meta.url);
const ENGLISH_LOCALE = 'en-IN';
const FORCED_READ_STATES = ['loading', 'empty', 'error'];
const BATCH_TAB_PATTERN = /^\/batches\/[\w-]+\?tab=/;

export const STATES = ['data', ...FORCED_READ_STATES, 'offline'];

/**
 * Returns the scenes of every file in scenes/. A scene is `{ name, userId, path, outcomes, preparePage }`,
 * where the optional `preparePage(page)` opens a sheet or fills in a form. If it navigates, `finalPath` names the route.
 */
export async function loadScenes() {
  const sceneModules = await Promise.all(
    readdirSync(SCENE_DIRECTORY).map((fileName) => import(new URL(fileName, SCENE_DIRECTORY))),
  );
  return sceneModules.flatMap(({ scenes }) => scenes);
}

/** A scene that is signed out or needs interaction has no forced read states. */
export function listSceneStates(scene) {
  return scene.userId && !scene.preparePage ? STATES : ['data', 'offline'];
}

function getReadsOutcome(path, state) {
  if (state === 'empty' && BATCH_TAB_PATTERN.test(path)) {
    return 'emptyBatch';
  }
  return FORCED_READ_STATES.includes(state) ? state : 'normal';
}

/** `preparePage` taps English labels, so a scene that has it changes to the language of `locale` afterwards. */
export async function openScene(browser, scene, { state = 'data', locale = ENGLISH_LOCALE, ...options } = {}) {
  const { userId, path, outcomes, preparePage } = scene;
  const reads = getReadsOutcome(path, state);
  const preview = await openPreview(browser, {
    userId,
    path,
    outcomes: { ...outcomes, reads },
    locale: preparePage ? ENGLISH_LOCALE : locale,
    ...options,
  });
  const { page, consoleErrors } = preview;

  try {
    await (state === 'loading' ? waitForIdle(page) : waitForContent(page));
    if (preparePage) {
      await preparePage(page);
      await updatePagePreferences(page, { language: new Intl.Locale(locale).language });
      await waitForIdle(page);
    }
    if (state === 'offline') {
      await setPageOutcome(page, 'network', 'offline');
      await waitForIdle(page);
    }
  } catch (error) {
    consoleErrors.push(`The scene did not reach its state: ${error.message}`);
  }
  return preview;
}
