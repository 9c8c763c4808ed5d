import { clickButtons, dragSlider, openTab, pickBackupFile, waitForText } from '../../browser/appSteps.mjs';
import { createBackupText, createBinding } from '../../browser/configText.mjs';
import { createScene, REMAPPED_CONFIG, SKIPPED_ACCESSIBILITY } from './createScene.mjs';

const ADMIN_ACTIVE = { device: { deviceAdmin: true }, height: 1250 };
const SHORTCUT = {
  packageName: 'com.example.maps',
  shortcutId: 'route',
  label: 'Way home',
  intentUri: 'intent:#Intent;end',
};
const BACKUP_TEXT = createBackupText({
  settings: { doubleTapMs: 200, excludedPackages: ['com.example.maps'] },
  buttons: {
    ...REMAPPED_CONFIG.buttons,
    volume_down: { long: createBinding('launch_shortcut', { label: SHORTCUT.label, shortcut: SHORTCUT }) },
    headset: { double: createBinding('next_track') },
  },
});

function createTabScene(tab, options, prepare) {
  return createScene(options, async (session) => {
    await openTab(session, tab);
    await prepare?.(session);
  });
}

function createTestPadScene(prepare) {
  return createTabScene('Advanced', {}, async (session) => {
    await clickButtons(session, 'Test Pad');
    await waitForText(session, 'Press any button');
    await prepare?.(session);
  });
}

async function doubleTapRepeatedly(session, intervalMs) {
  for (let index = 0; index < 5; index++) {
    await session.doubleTapButton('volume_up', intervalMs);
    await session.page.waitForTimeout(2 * intervalMs);
  }
}

const createRestoreScene = (content) => createTabScene('Advanced', {}, (session) => pickBackupFile(session, content));
const excludePackages = (...excludedPackages) => ({ config: { settings: { excludedPackages } } });

export const SETTINGS_SCENES = {
  'advanced-default': createTabScene('Advanced', excludePackages('com.example.maps', 'com.example.music')),
  'advanced-full-page': createTabScene('Advanced', { ...excludePackages('com.example.maps'), height: 1300 }),
  'advanced-slider-limits': createTabScene('Advanced', {}, async (session) => {
    await dragSlider(session, 'Long press', 1.05);
    await dragSlider(session, 'Double tap', -0.05);
  }),

  'test-pad-waiting': createTestPadScene(),
  'test-pad-shorter-window': createTestPadScene(async (session) => {
    await doubleTapRepeatedly(session, 95);
    await session.holdButton('volume_down', 610);
  }),
  'test-pad-longer-window': createTestPadScene((session) => doubleTapRepeatedly(session, 380)),
  'test-pad-suggestion-applied': createTestPadScene(async (session) => {
    await doubleTapRepeatedly(session, 95);
    await clickButtons(session, 'Use it');
  }),
  'test-pad-not-running': createTabScene('Advanced', SKIPPED_ACCESSIBILITY, (session) =>
    clickButtons(session, 'Test Pad'),
  ),

  'restore-preview': createRestoreScene(BACKUP_TEXT),
  'restore-applied': createTabScene('Advanced', {}, async (session) => {
    await pickBackupFile(session, BACKUP_TEXT);
    await session.app.getByRole('button', { name: 'Restore', exact: true }).click();
  }),
  'restore-identical': createRestoreScene(createBackupText(REMAPPED_CONFIG)),
  'restore-truncated': createRestoreScene(BACKUP_TEXT.slice(0, 300)),

  'about-admin-inactive': createTabScene('About', {}),
  'about-admin-active': createTabScene('About', ADMIN_ACTIVE),
  'about-admin-confirmation': createTabScene('About', { device: ADMIN_ACTIVE.device }, (session) =>
    clickButtons(session, 'Deactivate device admin'),
  ),
  'about-license-text': createTabScene('About', {}, (session) =>
    clickButtons(session, 'Open-source licenses', 'Read the license'),
  ),
  'about-licenses': createTabScene('About', {}, (session) => clickButtons(session, 'Open-source licenses')),
};
