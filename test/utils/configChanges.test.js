import { createAppLaunchBinding, createBinding } from '../../src/utils/configuration/bindings';
import { addLearnedKey, removeLearnedKey, setSettings } from '../../src/utils/configuration/configUpdates';
import { applyChanges } from '../../src/utils/plans/applyChanges';
import { invertChanges, listChanges } from '../../src/utils/plans/configChanges';
import { createAppOverride, createChord, createConfig, createStateOverride } from '../support/createConfig';
import { MAPS, MUSIC } from '../support/sampleApps';

const SEARCH = createBinding('search');
const SIDE_KEY = { label: 'Side key', key: { keyCode: 1015 } };

test.each([
  [
    'a general binding',
    { back: { triple: 'search' } },
    { target: { buttonId: 'back', gesture: 'triple' }, after: SEARCH },
  ],
  [
    'a binding of an override',
    { back: { overrides: [createStateOverride('call', { long: 'search' })] } },
    { target: { gesture: 'long', condition: { type: 'call' } }, before: undefined, after: SEARCH },
  ],
  ['a chord', { chords: [createChord(['back', 'home'], 'search')] }, { target: { buttonIds: ['back', 'home'] } }],
  ['a broken mark', { back: { isBroken: true } }, { buttonId: 'back', field: 'isBroken', after: true }],
  ['a filter', { back: { debounceMs: 40 } }, { buttonId: 'back', field: 'debounceMs', before: 0, after: 40 }],
  ['a learned key', { key_side: {} }, { type: 'learnedKey', before: undefined, after: SIDE_KEY }],
  ['a setting', { settings: { longPressMs: 800 } }, { field: 'longPressMs', before: 500, after: 800 }],
  ['an excluded app', { settings: { excludedPackages: ['a.b'] } }, { packageName: 'a.b', before: false, after: true }],
])('%s is one change', (_, fields, expectedChange) => {
  expect(listChanges(createConfig(), createConfig(fields))).toMatchObject([expectedChange]);
});

test('each gesture of an override is its own change', () => {
  const nextConfig = createConfig({
    back: { overrides: [createAppOverride(MUSIC, { single: 'none', long: 'home' })] },
  });

  expect(listChanges(createConfig(), nextConfig).map(({ target }) => target.gesture)).toEqual(['single', 'long']);
});

test('the order of apps and of a chord’s buttons is no change', () => {
  const createOrderedConfig = (apps, buttonIds) =>
    createConfig({
      settings: { excludedPackages: apps.map(({ packageName }) => packageName) },
      back: { overrides: apps.map((app) => createAppOverride(app)) },
      chords: [createChord(buttonIds, 'search')],
    });
  const config = createOrderedConfig([MAPS, MUSIC], ['back', 'home']);

  expect(listChanges(config, createOrderedConfig([MUSIC, MAPS], ['home', 'back']))).toEqual([]);
});

test('another name for the same app is no change', () => {
  const createLaunchConfig = (label) => createConfig({ back: { long: createAppLaunchBinding({ ...MAPS, label }) } });

  expect(listChanges(createLaunchConfig('Maps'), createLaunchConfig('Karten'))).toEqual([]);
});

test('a button without changes keeps its identity', () => {
  const config = createConfig();

  const changedConfig = applyChanges(config, listChanges(config, createConfig({ back: { long: 'search' } })));

  expect(changedConfig.buttons.home).toBe(config.buttons.home);
});

describe('Undo', () => {
  function undoAfterEdit(config, nextConfig, edit) {
    const changes = listChanges(config, nextConfig);
    return applyChanges(edit(applyChanges(config, changes)), invertChanges(changes));
  }

  test('keeps a later edit of another value', () => {
    const nextConfig = createConfig({ settings: { longPressMs: 800 } });

    const { settings } = undoAfterEdit(createConfig(), nextConfig, (config) =>
      setSettings(config, { pauseOnCall: false }),
    );

    expect(settings).toMatchObject({ longPressMs: 500, pauseOnCall: false });
  });

  test('brings back a removed key with its name, bindings and chords', () => {
    const config = createConfig({ key_side: { long: 'search' }, chords: [createChord(['key_side', 'back'], 'home')] });

    const { buttons, chords } = undoAfterEdit(config, createConfig(), (changedConfig) => changedConfig);

    expect({ ...buttons.key_side, chords }).toMatchObject({ ...SIDE_KEY, long: SEARCH, chords: config.chords });
  });

  test('does not bring back a key that the user removed since', () => {
    const config = createConfig({ key_side: { long: 'search' } });
    const removeKey = (changedConfig) => removeLearnedKey(changedConfig, 'key_side');

    expect(undoAfterEdit(config, createConfig({ key_side: {} }), removeKey).buttons).not.toHaveProperty('key_side');
  });

  test('keeps a key that the user learned again since', () => {
    const learnKey = (changedConfig) => addLearnedKey(changedConfig, 'key_new', SIDE_KEY);

    const { buttons } = undoAfterEdit(createConfig({ key_side: {} }), createConfig(), learnKey);

    expect(Object.keys(buttons).slice(6)).toEqual(['key_new']);
  });
});
