import { createBinding, createTextBinding } from '../../src/utils/configuration/bindings';
import { createDefaultConfig } from '../../src/utils/configuration/configDefaults';
import { parseConfig, serializeConfig } from '../../src/utils/configuration/configText';
import { setSettings } from '../../src/utils/configuration/configUpdates';
import { createAppOverride, createChord, createConfig, createStateOverride } from '../support/createConfig';
import { readFixture } from '../support/fixtures';
import { MAPS, MUSIC, ROUTE_SHORTCUT } from '../support/sampleApps';

const FORMAT_1_CONFIG = parseConfig(readFixture('config/v1-complete.json')).config;

const parseFields = (fields) => parseConfig(JSON.stringify(createConfig(fields)));

test('a first launch has the default settings', () => {
  expect(createDefaultConfig().settings).toEqual({
    schemaVersion: 2,
    mappingEnabled: true,
    longPressMs: 500,
    doubleTapMs: 300,
    pauseInCamera: true,
    pauseOnCall: true,
    excludedPackages: [],
    vibrationEnabled: true,
    telemetryOptIn: false,
    onboardingDone: false,
    accessibilitySkipped: false,
    notificationsOffered: false,
  });
});

describe('a fixture', () => {
  test('of format 2 opens whole', () => {
    const text = readFixture('config/v2-complete.json');

    expect(parseConfig(text)).toEqual({
      config: setSettings(JSON.parse(text), { mappingEnabled: true }),
      invalidPaths: [],
    });
  });

  test('of format 1 opens whole, with overrides for its per-app bindings and a mark on its broken button', () => {
    const text = readFixture('config/v1-complete.json');
    const { settings, buttons, keyDetection } = JSON.parse(text);
    const expected = createConfig({
      settings: { ...settings, schemaVersion: 2, brokenButtonIds: undefined },
      keyDetection,
    });
    for (const button of Object.values(buttons)) {
      Object.assign(expected.buttons[button.buttonId], button, { appBindings: undefined });
    }
    expected.buttons.volume_up.overrides = [createAppOverride(MUSIC, { single: 'next_track', long: 'default' })];
    expected.buttons.back.isBroken = true;

    expect(parseConfig(text)).toEqual({ config: expected, invalidPaths: [] });
  });

  test('of format 1 gets the defaults of the fields that it lacks', () => {
    expect(parseConfig(readFixture('config/v1-minimal.json'))).toMatchObject({
      config: {
        settings: { vibrationEnabled: true, accessibilitySkipped: false },
        buttons: { back: { triple: createBinding('default'), debounceMs: 0, isBroken: false, overrides: [] } },
        chords: [],
        keyDetection: { back: 'unknown', home: 'unknown', recents: 'unknown' },
      },
      invalidPaths: [],
    });
  });

  test.each([
    ['invalid-key-detection', ['keyDetection.back'], { ...FORMAT_1_CONFIG, keyDetection: createConfig().keyDetection }],
    ['missing-label', ['buttons.home.double.label'], FORMAT_1_CONFIG],
    ['timing-as-float', [], FORMAT_1_CONFIG],
    ['timing-off-step', ['settings.longPressMs'], setSettings(FORMAT_1_CONFIG, { longPressMs: 500 })],
    ['unknown-button', ['buttons.power'], FORMAT_1_CONFIG],
  ])('with the damage %s loses only %j', (name, expectedPaths, expectedConfig) => {
    const { config, invalidPaths } = parseConfig(readFixture(`damaged-config/${name}.json`));

    expect([config, invalidPaths.map((path) => path.join('.'))]).toEqual([expectedConfig, expectedPaths]);
  });
});

test.each(['', 'null', '[]', '{}', '{"settings":1}', '{"settings":{}'])('%j is not a configuration', (text) => {
  expect(parseConfig(text)).toBeNull();
});

test.each([
  { settings: { longPressMs: 200, doubleTapMs: 100 } },
  { settings: { longPressMs: 2000, doubleTapMs: 1000 } },
  { back: { debounceMs: 500 }, volume_up: { debounceMs: 200 } },
  { key_shutter: { key: { keyCode: 24, deviceDescriptor: 'shutter' } } },
])('%j is within the limits', (fields) => {
  expect(parseFields(fields)).toEqual({ config: createConfig(fields), invalidPaths: [] });
});

describe('only the invalid part is reset', () => {
  const VALID_FIELDS = { home: { long: 'search' } };

  function expectReset(fields, expectedFields) {
    const { config, invalidPaths } = parseFields({ ...VALID_FIELDS, ...fields });
    expect(config).toEqual(createConfig({ ...VALID_FIELDS, ...expectedFields }));
    expect(invalidPaths).toHaveLength(1);
  }

  test.each([
    ['longPressMs', 150],
    ['longPressMs', 2050],
    ['longPressMs', '650'],
    ['doubleTapMs', 50],
    ['doubleTapMs', 1050],
    ['doubleTapMs', 301],
    ['pauseOnCall', 'false'],
    ['schemaVersion', 3],
    ['excludedPackages', null],
  ])('for %s %p', (name, value) => {
    expectReset({ settings: { [name]: value } });
  });

  test.each([
    ['an unknown action', 'teleport'],
    ['the engine-internal headset_hook', 'headset_hook'],
    ['a volume action without a direction', 'volume'],
    ['a launch without a package', 'launch_app'],
    ['answer_or_end_call outside a call', 'answer_or_end_call'],
    ['a link with user information', createTextBinding('open_link', 'https://bank.example@phish.example')],
    ['a system broadcast', createTextBinding('send_broadcast', 'android.intent.action.REBOOT')],
    [
      'a shortcut that is no intent',
      { ...createBinding('launch_shortcut'), shortcut: { ...ROUTE_SHORTCUT, intentUri: 'file:///a' } },
    ],
  ])('for %s', (_, single) => {
    expectReset({ back: { single, long: 'none' } }, { back: { long: 'none' } });
  });

  test.each([
    ['a package name', { settings: { excludedPackages: ['a.a', 'a b'] } }, { settings: { excludedPackages: ['a.a'] } }],
    ['a filter', { volume_up: { debounceMs: 201, long: 'none' } }, { volume_up: { long: 'none' } }],
    [
      'a second override of one app',
      { back: { overrides: [MUSIC, MAPS, MUSIC].map((app) => createAppOverride(app)) } },
      { back: { overrides: [MUSIC, MAPS].map((app) => createAppOverride(app)) } },
    ],
    [
      'a screen-off override of Back',
      { back: { overrides: [createStateOverride('screen_off', { long: 'none' })] } },
      {},
    ],
    [
      'an action that needs the screen',
      { volume_up: { overrides: [createStateOverride('screen_off', { single: 'home', long: 'none' })] } },
      { volume_up: { overrides: [createStateOverride('screen_off', { long: 'none' })] } },
    ],
    ['a learned typing key', { key_digit: { key: { keyCode: 7 } } }, {}],
    ['a key that is learned twice', { key_1: {}, key_2: {} }, { key_1: {} }],
    ['a chord with an unknown button', { chords: [createChord(['back', 'key_1'], 'none')] }, {}],
  ])('for %s', (_, fields, expectedFields) => {
    expectReset(fields, expectedFields);
  });
});

test.each([
  ['a bidi control', 'Maps\u202e\u2067 app', 'Maps app'],
  ['a line break', 'Maps\r\nOpens Bank', 'Maps Opens Bank'],
  ['81 code points', '😀'.repeat(81), `${'😀'.repeat(79)}…`],
])('a label with %s is cleaned', (_, label, expectedLabel) => {
  expect(parseFields({ key_side: { label } }).config.buttons.key_side.label).toBe(expectedLabel);
});

test('an invalid configuration is not serialized', () => {
  expect(serializeConfig(createConfig({ settings: { longPressMs: 0 } }))).toBeNull();
});

test('the master switch is not in the serialized text', () => {
  expect(serializeConfig(createConfig())).not.toContain('mappingEnabled');
});
