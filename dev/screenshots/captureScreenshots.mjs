// Usage: npm run capture-screenshots [-- NAME_PATTERN]
import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { startHarness } from '../browser/startHarness.mjs';
import { ACTIVITY_SCENES } from './scenes/activityScenes.mjs';
import { BINDING_SCENES } from './scenes/bindingScenes.mjs';
import { CHOOSER_SCENES } from './scenes/chooserScenes.mjs';
import { GUIDE_SCENES } from './scenes/guideScenes.mjs';
import { KEY_DETECTION_SCENES } from './scenes/keyDetectionScenes.mjs';
import { listLanguageScenes } from './scenes/languageScenes.mjs';
import { listLayoutScenes } from './scenes/layoutScenes.mjs';
import { MORE_BUTTONS_SCENES } from './scenes/moreButtonsScenes.mjs';
import { OVERRIDE_SCENES } from './scenes/overrideScenes.mjs';
import { PICKER_SCENES } from './scenes/pickerScenes.mjs';
import { PRESET_SCENES } from './scenes/presetScenes.mjs';
import { SETTINGS_SCENES } from './scenes/settingsScenes.mjs';
import { STARTUP_SCENES } from './scenes/startupScenes.mjs';
import { TEST_PAD_SCENES } from './scenes/testPadScenes.mjs';

const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, '../../build/screenshots');
const ANIMATION_TIMEOUT_MS = 700;
const STATE_SCENES = {
  ...STARTUP_SCENES,
  ...BINDING_SCENES,
  ...OVERRIDE_SCENES,
  ...MORE_BUTTONS_SCENES,
  ...PICKER_SCENES,
  ...CHOOSER_SCENES,
  ...ACTIVITY_SCENES,
  ...SETTINGS_SCENES,
  ...GUIDE_SCENES,
  ...PRESET_SCENES,
  ...KEY_DETECTION_SCENES,
  ...TEST_PAD_SCENES,
};

/** Runs in the app's frame, so that a toast or a key detection check lasts through both captures. */
function cancelTimeouts() {
  const lastTimeoutId = globalThis.setTimeout(() => {});
  for (let timeoutId = 1; timeoutId <= lastTimeoutId; timeoutId++) clearTimeout(timeoutId);
}

/** A scene holds the options of a session, and `prepare(session)`, which drives the app to the state. */
async function captureScene(harness, name, { prepare, ...options }) {
  const session = await harness.openSession({ deviceScaleFactor: 2, shouldStartEngine: false, ...options });
  try {
    await prepare?.(session);
    await session.page.mouse.move(0, 0);
    for (const colorScheme of ['light', 'dark']) {
      await session.page.emulateMedia({ colorScheme });
      await setTimeout(ANIMATION_TIMEOUT_MS);
      await session.app.locator('body').evaluate(cancelTimeouts);
      await session.capturePhone(path.join(OUTPUT_DIRECTORY, `${name}-${colorScheme}.png`));
    }
  } finally {
    await session.close();
  }
}

const namePattern = process.argv[2];
if (!namePattern) await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await mkdir(OUTPUT_DIRECTORY, { recursive: true });

const layoutScenes = listLayoutScenes(STATE_SCENES);
const scenes = Object.entries({ ...STATE_SCENES, ...layoutScenes, ...listLanguageScenes(layoutScenes) });
const remainingScenes = scenes.filter(([name]) => new RegExp(namePattern ?? '').test(name));
const harness = await startHarness({ shouldReusePages: true });

async function captureRemainingScenes() {
  while (remainingScenes.length > 0) {
    const [name, scene] = remainingScenes.shift();
    try {
      await captureScene(harness, name, scene);
      console.log(`Captured ${name}`);
    } catch (error) {
      console.error(`Scene "${name}" failed: ${error.message}`);
      process.exitCode = 1;
    }
  }
}

// A scene mostly waits for animations, so two run at a time.
await Promise.all([captureRemainingScenes(), captureRemainingScenes()]);
await harness.close();
