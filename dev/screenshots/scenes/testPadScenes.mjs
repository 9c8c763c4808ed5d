import { clickButtons, openTab, waitForText } from '../../browser/appSteps.mjs';
import { createScene, SKIPPED_ACCESSIBILITY } from './createScene.mjs';

const CONFIG = { buttons: { key_side: { label: 'Side key', key: { keyCode: 1015 } } } };
const PRESS_SPACING_MS = 3000;

const createPresses = (buttonId, gesture, durationsMs) =>
  durationsMs.map((durationMs) => ({ buttonId, gesture, durationMs }));
const QUICK_DOUBLE_TAPS = createPresses('volume_up', 'double', [92, 104, 96, 110, 95]);

async function openTestPad(session) {
  await openTab(session, 'Advanced');
  await clickButtons(session, 'Test Pad');
}

function createTestPadScene(presses, ...labels) {
  return createScene({ config: CONFIG }, async (session) => {
    await openTestPad(session);
    await waitForText(session, 'Press any button');
    for (const [index, press] of presses.entries()) {
      const timestamp = index * PRESS_SPACING_MS;
      await session.emitEvent('press', { ...press, foregroundPackage: 'app.rebutton', timestamp });
    }
    await clickButtons(session, ...labels);
  });
}

export const TEST_PAD_SCENES = {
  'test-pad-waiting': createTestPadScene([]),
  'test-pad-shorter-window': createTestPadScene([...QUICK_DOUBLE_TAPS, ...createPresses('key_side', 'long', [612])]),
  'test-pad-longer-window': createTestPadScene(createPresses('volume_up', 'double', [280, 295, 270, 290, 285])),
  'test-pad-suggestion-applied': createTestPadScene(QUICK_DOUBLE_TAPS, 'Use it'),
  'test-pad-bounce': createTestPadScene(createPresses('volume_down', 'double', [10, 14, 9])),
  'test-pad-filter-applied': createTestPadScene(createPresses('volume_down', 'double', [10, 14, 9]), 'Turn on'),
  'test-pad-slow-taps': createTestPadScene(createPresses('back', 'long', [640, 615, 650])),
  'test-pad-not-running': createScene(SKIPPED_ACCESSIBILITY, openTestPad),
};
