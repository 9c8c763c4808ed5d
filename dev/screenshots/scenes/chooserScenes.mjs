import { clickButtons, clickChoice, findControl, openTab } from '../../browser/appSteps.mjs';
import { createScene, LAUNCH_MAPS } from './createScene.mjs';

const EXCLUDED = { config: { settings: { excludedPackages: ['com.example.maps', 'com.example.removed'] } } };

function createChooserScene(action, options, prepare) {
  return createScene(options, async (session) => {
    await clickButtons(session, 'Volume Up', 'Long press');
    await clickChoice(session, action);
    await prepare?.(session);
  });
}

function createExcludedAppsScene(prepare) {
  return createScene(EXCLUDED, async (session) => {
    await openTab(session, 'Advanced');
    await clickButtons(session, 'Excluded apps');
    await prepare?.(session);
  });
}

export const CHOOSER_SCENES = {
  'apps-loading': createChooserScene('Launch app', { device: { pendingCalls: ['packageService.listApps'] } }),
  'apps-load-failed': createChooserScene('Launch app', { device: { failingCalls: ['packageService.listApps'] } }),
  'apps-single-selection': createChooserScene('Launch app', {
    config: { buttons: { volume_up: { long: LAUNCH_MAPS } } },
    height: 1900,
  }),
  'apps-multiple-selection': createExcludedAppsScene(),
  'apps-no-match': createExcludedAppsScene((session) => findControl(session, 'searchbox', 'Search apps').fill('mpas')),
  'apps-discard-confirmation': createExcludedAppsScene(async (session) => {
    await findControl(session, 'checkbox', 'Maps').click();
    await clickButtons(session, 'Navigate up');
  }),

  'shortcuts-loading': createChooserScene('Launch shortcut', {
    device: { pendingCalls: ['packageService.listShortcutProviders'] },
  }),
  'shortcuts-list': createChooserScene('Launch shortcut', {}),
  'shortcuts-waiting': createChooserScene(
    'Launch shortcut',
    { device: { pendingCalls: ['packageService.createShortcut'] } },
    (session) => clickButtons(session, 'Bookmark'),
  ),
  'shortcuts-empty': createChooserScene('Launch shortcut', { device: { shortcutProviders: [] } }),
  'shortcuts-canceled': createChooserScene('Launch shortcut', {}, (session) => clickButtons(session, 'Bookmark')),
  'shortcuts-returned-nothing': createChooserScene('Launch shortcut', {}, (session) => clickButtons(session, 'Folder')),
};
