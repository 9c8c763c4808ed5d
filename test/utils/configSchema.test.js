import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createDefaultConfig } from '../../src/utils/configuration/configDefaults';
import { parseConfig, serializeConfig } from '../../src/utils/configuration/configText';
import { createAppBinding, createConfig } from '../support/createConfig';
import { MUSIC, ROUTE_SHORTCUT } from '../support/sampleApps';

const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures/config');
const readFixture = (fileName) => readFileSync(path.join(FIXTURE_DIRECTORY, fileName), 'utf8');
const parseOverrides = (overrides) => parseConfig(JSON.stringify(createConfig(overrides)));

describe('defaults', () => {
  test('the settings are those of a first launch', () => {
    expect(createDefaultConfig().settings).toEqual({
      schemaVersion: 1,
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
      brokenButtonIds: [],
    });
  });

  test.each(['back', 'home', 'recents', 'volume_up', 'volume_down', 'headset'])('%s is all Default', (buttonId) => {
    const binding = { actionType: 'default', label: '' };

    expect(createDefaultConfig().buttons[buttonId]).toEqual({
      buttonId,
      single: binding,
      double: binding,
      long: binding,
      updatedAt: 0,
      debounceMs: 0,
      appBindings: [],
    });
  });
});

describe('limits', () => {
  test.each([
    ['longPressMs', 200],
    ['longPressMs', 2000],
    ['doubleTapMs', 100],
    ['doubleTapMs', 1000],
  ])('%s accepts %p', (name, value) => {
    expect(parseOverrides({ settings: { [name]: value } }).settings[name]).toBe(value);
  });

  test.each([
    ['longPressMs', 150],
    ['longPressMs', 2050],
    ['longPressMs', 525],
    ['longPressMs', '500'],
    ['doubleTapMs', 50],
    ['doubleTapMs', 1050],
    ['doubleTapMs', 301],
    ['schemaVersion', 2],
    ['excludedPackages', ['not a package']],
  ])('%s rejects %p', (name, value) => {
    expect(parseOverrides({ settings: { [name]: value } })).toBeNull();
  });

  test.each([
    ['an unknown action', { single: 'teleport' }],
    ['the engine-internal headset_hook', { single: 'headset_hook' }],
    ['a volume action without a direction', { single: 'volume' }],
    ['a launch without a package', { single: 'launch_app' }],
    [
      'a shortcut that is no intent',
      {
        single: { actionType: 'launch_shortcut', label: '', shortcut: { ...ROUTE_SHORTCUT, intentUri: 'file:///a' } },
      },
    ],
    ['a negative debounce', { debounceMs: -1 }],
    ['one app twice', { appBindings: [createAppBinding(MUSIC), createAppBinding(MUSIC)] }],
  ])('a button with %s is rejected', (_, button) => {
    expect(parseOverrides({ back: button })).toBeNull();
  });

  test('an invalid configuration is not serialized', () => {
    expect(serializeConfig(createConfig({ settings: { longPressMs: 0 } }))).toBeNull();
  });
});

describe('stored fixtures', () => {
  test.each(readdirSync(FIXTURE_DIRECTORY))('%s opens whole', (fileName) => {
    const text = readFixture(fileName);

    expect(parseConfig(text)).toMatchObject(JSON.parse(text));
  });

  test('fields that an older configuration lacks get their defaults', () => {
    expect(parseConfig(readFixture('v1-minimal.json'))).toMatchObject({
      settings: { vibrationEnabled: true, accessibilitySkipped: false },
      buttons: { back: { debounceMs: 0, appBindings: [] } },
      keyDetection: { back: 'unknown', home: 'unknown', recents: 'unknown' },
    });
  });
});
