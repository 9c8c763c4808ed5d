import { createBinding } from '../../src/utils/configuration/bindings';
import { parseConfig, serializeConfig } from '../../src/utils/configuration/configText';
import { setBinding, setSettings } from '../../src/utils/configuration/configUpdates';
import { applyChanges, invertChanges, listChanges } from '../../src/utils/plans/configChanges';
import { createAppBinding, createConfig } from '../support/createConfig';
import { MAPS, MUSIC } from '../support/sampleApps';

const TARGET_CONFIG = createConfig({ settings: { longPressMs: 800 }, back: { long: 'search', debounceMs: 40 } });

test('each field that differs is one change', () => {
  expect(listChanges(createConfig(), TARGET_CONFIG)).toEqual([
    { buttonId: 'back', field: 'long', before: createBinding('default'), after: createBinding('search') },
    { buttonId: 'back', field: 'debounceMs', before: 0, after: 40 },
    { field: 'longPressMs', before: 500, after: 800 },
  ]);
});

test('the inverse restores the changed fields and keeps later edits of others', () => {
  const changes = listChanges(createConfig(), TARGET_CONFIG);
  const editedConfig = setSettings(applyChanges(createConfig(), changes), { pauseOnCall: false });

  const undoneConfig = applyChanges(editedConfig, invertChanges(changes));

  expect(listChanges(createConfig(), undoneConfig)).toEqual([{ field: 'pauseOnCall', before: true, after: false }]);
});

test('a configuration with a cleared per-app gesture equals its stored copy', () => {
  const bindings = { single: createBinding('next_track'), long: createBinding('search') };
  const initialConfig = createConfig({ back: { appBindings: [createAppBinding(MUSIC, bindings)] } });

  const config = setBinding(initialConfig, { buttonId: 'back', gesture: 'long', app: MUSIC }, undefined);

  expect(listChanges(config, parseConfig(serializeConfig(config)))).toEqual([]);
});

test('the order of apps is no change', () => {
  const createWithApps = (apps) =>
    createConfig({
      settings: { excludedPackages: apps.map(({ packageName }) => packageName) },
      back: { appBindings: apps.map((app) => createAppBinding(app)) },
    });

  expect(listChanges(createWithApps([MAPS, MUSIC]), createWithApps([MUSIC, MAPS]))).toEqual([]);
});
