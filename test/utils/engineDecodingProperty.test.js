import fc from 'fast-check';
import isEqual from 'fast-deep-equal';

import { BUTTON_IDS, GESTURES } from '../../src/utils/configuration/buttons';
import { serializeConfig } from '../../src/utils/configuration/configText';
import { configArbitrary } from '../support/configArbitrary';
import { runLiveSimulator } from '../support/liveSimulator';
import { PROPERTY_OPTIONS } from '../support/propertyOptions';

// The arbitrary generates no package name with a segment this long.
const NEUTRAL_PACKAGE = 'com.example.unconfigured';
const DEFAULT_TAP_OUTPUTS = {
  volume_up: 'volume up',
  volume_down: 'volume down',
  headset: 'headset_hook',
  back: 'back',
  home: 'home',
  recents: 'recents',
};
// What these print depends on the state that earlier probes left behind.
const HISTORY_ACTION_TYPES = ['previous_app', 'kill_foreground'];
const MIN_DOUBLE_TAP_MS = 100;
const TOGGLE_STATE = / (on|off|normal|vibrate|silent|portrait|landscape)$/;

function listExpectedRuns(buttonId, { actionType, param, shortcut }) {
  if (actionType === 'none') return [];
  if (actionType === 'default') return [`run ${DEFAULT_TAP_OUTPUTS[buttonId]}`];
  return [['run', actionType, param ?? shortcut?.packageName].filter(Boolean).join(' ')];
}

/** Returns the input that taps a button in an app, and the output that the rules require. */
function createProbe({ settings, buttons }, buttonId, packageName, deviceFlag) {
  const button = buttons[buttonId];
  const bindings = { ...button, ...button.appBindings.find((entry) => entry.packageName === packageName) };
  const isRemapped = button.debounceMs > 0 || GESTURES.some((gesture) => bindings[gesture].actionType !== 'default');
  const isPaused =
    !settings.mappingEnabled ||
    settings.excludedPackages.includes(packageName) ||
    { callActive: settings.pauseOnCall, cameraOpen: settings.pauseInCamera }[deviceFlag];
  const [keyDown, keyUp, keyCancel] = ['key_down', 'key_up', 'key_cancel'].map((type) => `${type} ${buttonId}`);
  const createResult = (keyLines, expectedLines) => ({
    inputLines: [
      ...['callActive', 'cameraOpen'].map((flag) => `set_device_state ${flag} ${flag === deviceFlag}`),
      `change_window ${packageName} activity`,
      ...keyLines,
      // Ends the gesture, so that the simulator answers `sync` at once.
      'turn_screen_off',
    ],
    expectedLines,
  });

  if (isPaused || !isRemapped) return createResult([keyDown, keyUp], [`pass ${keyDown}`, `pass ${keyUp}`]);
  const isDoubleTap = bindings.double.actionType !== 'default';
  const binding = isDoubleTap ? bindings.double : bindings.single;
  // A debounced press takes effect only after real time has passed, so only its consumption is checked.
  if (button.debounceMs > 0 || HISTORY_ACTION_TYPES.includes(binding.actionType)) {
    return createResult([keyDown, keyCancel], []);
  }
  const tap = [keyDown, keyUp];
  return createResult(isDoubleTap ? [...tap, ...tap] : tap, listExpectedRuns(buttonId, binding));
}

function listProbes(config) {
  return BUTTON_IDS.flatMap((buttonId) => {
    const appPackages = config.buttons[buttonId].appBindings.map(({ packageName }) => packageName);
    const packageNames = [NEUTRAL_PACKAGE, ...appPackages, ...config.settings.excludedPackages];
    return [
      ...packageNames.map((packageName) => createProbe(config, buttonId, packageName)),
      ...['callActive', 'cameraOpen'].map((flag) => createProbe(config, buttonId, NEUTRAL_PACKAGE, flag)),
    ];
  });
}

/** Splits the output at the answers to `sync`, into the lines and the duration of each probe. */
function groupByProbe(outputs) {
  const results = [];
  let lines = [];
  let startMs = 0;
  for (const { timeMs, text } of outputs) {
    if (text === 'idle probe') {
      results.push({ lines, durationMs: timeMs - startMs });
      lines = [];
      startMs = timeMs;
    } else if (text !== 'vibrate') {
      lines.push(text.replace(TOGGLE_STATE, ''));
    }
  }
  return results;
}

test('the engine acts on the bindings and pause settings of every valid configuration', () => {
  const probes = fc
    .sample(configArbitrary, PROPERTY_OPTIONS)
    .flatMap((config) => [
      { inputLines: [`set_config ${serializeConfig(config)}`], expectedLines: [] },
      ...listProbes(config),
    ]);

  const results = groupByProbe(runLiveSimulator(probes.flatMap(({ inputLines }) => [...inputLines, 'sync probe'])));

  expect(results).toHaveLength(probes.length);
  expect(results.flatMap(({ lines }) => lines).filter((line) => line.startsWith('error'))).toEqual([]);
  // The simulator runs on the real clock, so a probe during which the JVM was suspended was another gesture.
  const uninterruptedProbes = probes
    .map((probe, index) => ({ ...probe, ...results[index] }))
    .filter(({ durationMs }) => durationMs < MIN_DOUBLE_TAP_MS);
  expect(uninterruptedProbes.length).toBeGreaterThan(probes.length / 2);
  expect(uninterruptedProbes.find(({ lines, expectedLines }) => !isEqual(lines, expectedLines))).toBeUndefined();
});
