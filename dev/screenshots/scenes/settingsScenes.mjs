import { clickButtons, dragSlider, openTab, pickBackupFile } from '../../browser/appSteps.mjs';
import { createBackupText, createBinding } from '../../browser/configText.mjs';
import { createScene, REMAPPED_CONFIG } from './createScene.mjs';

const ADMIN_ACTIVE = { device: { deviceAdmin: true }, height: 1250 };
const SHORTCUT = {
  packageName: 'com.example.maps',
  shortcutId: 'route',
  label: 'Way home',
  intentUri: 'intent://route/home#Intent;scheme=maps;end',
};
const BACKUP_TEXT = createBackupText({
  settings: { doubleTapMs: 200, excludedPackages: ['com.example.maps'] },
  buttons: {
    ...REMAPPED_CONFIG.buttons,
    volume_down: { long: createBinding('launch_shortcut', { label: SHORTCUT.label, shortcut: SHORTCUT }) },
    headset: {
      isBroken: true,
      double: createBinding('dnd_on'),
      overrides: [
        {
          condition: { type: 'app', packageName: 'com.example.music', label: 'Music' },
          triple: createBinding('launch_app', { label: 'Podcasts', param: 'org.example.podcasts' }),
        },
      ],
    },
    key_side: {
      label: 'Side key',
      key: { keyCode: 1015 },
      debounceMs: 60,
      single: createBinding('open_link', { param: 'https://example.org/tickets/2027/season?seat=14&row=F' }),
    },
  },
  chords: [
    { buttonIds: ['volume_up', 'key_side'], binding: createBinding('send_broadcast', { param: 'org.example.LIGHTS' }) },
  ],
});
const MARKS_ONLY_TEXT = createBackupText({ buttons: { ...REMAPPED_CONFIG.buttons, headset: { isBroken: true } } });

function createTabScene(tab, options, prepare) {
  return createScene(options, async (session) => {
    await openTab(session, tab);
    await prepare?.(session);
  });
}

function createRestoreScene(content, options, prepare) {
  return createTabScene('Advanced', options, async (session) => {
    await pickBackupFile(session, content);
    await prepare?.(session);
  });
}

const confirmRestore = (session) => session.app.getByRole('button', { name: 'Restore', exact: true }).click();
const excludePackages = (...excludedPackages) => ({ config: { settings: { excludedPackages } } });

export const SETTINGS_SCENES = {
  'advanced-default': createTabScene('Advanced', excludePackages('com.example.maps', 'com.example.music')),
  'advanced-full-page': createTabScene('Advanced', { ...excludePackages('com.example.maps'), height: 1450 }),
  'advanced-slider-limits': createTabScene('Advanced', {}, async (session) => {
    await dragSlider(session, 'Long press', 1.05);
    await dragSlider(session, 'Double tap', -0.05);
  }),

  'advanced-damaged-settings': createTabScene('Advanced', { device: { rejectedConfigText: '{"settings":' } }),
  'advanced-discard-confirmation': createTabScene(
    'Advanced',
    { device: { rejectedConfigText: '{"settings":' } },
    (session) => clickButtons(session, 'Discard the original'),
  ),
  'damaged-settings-toast': createScene({ config: { ...REMAPPED_CONFIG, settings: { longPressMs: 525 } } }),

  'restore-preview': createRestoreScene(BACKUP_TEXT),
  'restore-every-kind': createRestoreScene(BACKUP_TEXT, { height: 1400 }),
  'restore-applied': createRestoreScene(BACKUP_TEXT, {}, confirmRestore),
  'restore-marks-left-out': createRestoreScene(MARKS_ONLY_TEXT, {}, (session) =>
    session.app.getByRole('switch', { name: 'Restore broken marks' }).click(),
  ),
  'restore-identical': createRestoreScene(createBackupText(REMAPPED_CONFIG)),
  'restore-truncated': createRestoreScene(BACKUP_TEXT.slice(0, 300)),
  'restore-invalid-value': createRestoreScene(BACKUP_TEXT.replace('next_track', 'teleport')),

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
