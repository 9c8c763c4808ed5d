import { createBinding } from '../../src/utils/configuration/bindings';
import { resetButton, setBinding, setButtonFields, setSettings } from '../../src/utils/configuration/configUpdates';
import { createAppOverride, createConfig } from '../support/createConfig';
import { MAPS } from '../support/sampleApps';
import { startStores } from '../support/startStores';

const RESET_CONFIRMATION = { icon: 'restore', title: 'Reset?', message: 'All is cleared.', confirmLabel: 'Reset' };
const resetVolumeDown = (config) => resetButton(config, 'volume_down');

/** Starts `update` on a phone whose broken Back is replaced by holding Volume Down. */
async function startUpdate(update, confirmation) {
  const stores = await startStores({
    config: createConfig({ back: { isBroken: true }, volume_down: { long: 'back' } }),
  });
  await stores.packages.getState().loadApps();
  const result = stores.commands.saveUpdate(update, confirmation);
  return { ...stores.feedback.getState(), result, configStore: stores.services.configStore };
}

test('a safe update is saved without a question', async () => {
  const { result } = await startUpdate((config) =>
    setBinding(config, { buttonId: 'volume_up', gesture: 'long' }, createBinding('search')),
  );

  expect(await result).toBe(true);
});

test('the warning names the lost job', async () => {
  const { dialog } = await startUpdate(resetVolumeDown);

  expect(dialog).toMatchObject({ title: 'Remove your last Back button?', confirmLabel: 'Remove anyway' });
});

test('the warning for an exclusion names the app', async () => {
  const { dialog } = await startUpdate((config) => setSettings(config, { excludedPackages: [MAPS.packageName] }));

  expect(dialog).toMatchObject({ title: 'Exclude these apps?', message: expect.stringContaining('In Maps.') });
});

test('the warning does not blame the master switch for a binding that the same update removes', async () => {
  const { dialog } = await startUpdate((config) => setSettings(resetVolumeDown(config), { mappingEnabled: false }));

  expect(dialog.title).toBe('Remove your last Back button?');
});

test('declining the warning saves nothing', async () => {
  const { closeDialog, result, configStore } = await startUpdate(resetVolumeDown);

  closeDialog(false);

  expect(await result).toBe(false);
  expect(configStore.savedTexts).toEqual([]);
});

test('the warning goes into the confirmation of a reset', async () => {
  const { dialog } = await startUpdate(resetVolumeDown, RESET_CONFIRMATION);

  expect(dialog).toMatchObject({
    title: 'Reset?',
    message: 'You would have no button to go back.\n\nAll is cleared.',
  });
});

test('one answer confirms both the reset and the warning', async () => {
  const { closeDialog, result } = await startUpdate(resetVolumeDown, RESET_CONFIRMATION);

  closeDialog(true);

  expect(await result).toBe(true);
});

test('turning remapping off has its own question', async () => {
  const { dialog } = await startUpdate((config) => setSettings(config, { mappingEnabled: false }));

  expect(dialog).toMatchObject({ title: 'Turn remapping off?', confirmLabel: 'Turn off anyway' });
});

test('the warning names three apps and counts the rest', async () => {
  const overrides = ['A', 'B', 'C', 'D', 'E'].map((label) =>
    createAppOverride({ packageName: `com.example.${label}`, label }, { long: 'search' }),
  );

  const { dialog } = await startUpdate((config) => setButtonFields(config, 'volume_down', { overrides }));

  expect(dialog.message).toContain('to go back at these times: In A, In B, In C, 2 more.');
});

test('turning remapping on has its own question', async () => {
  const stores = await startStores({
    config: createConfig({ home: { single: 'none' }, settings: { mappingEnabled: false } }),
  });

  stores.commands.saveUpdate((config) => setSettings(config, { mappingEnabled: true }));

  expect(stores.feedback.getState().dialog.title).toBe('Turn remapping on?');
});
