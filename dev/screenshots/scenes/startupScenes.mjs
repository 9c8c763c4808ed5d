import { clickButtons, clickChoice, clickSwitch, openTab } from '../../browser/appSteps.mjs';
import { createScene } from './createScene.mjs';

const ALL_PERMISSIONS = { notifications: true, deviceAdmin: true, notificationPolicy: true, writeSettings: true };

export const STARTUP_SCENES = {
  'startup-loading': { deviceState: { pendingCalls: ['configStore.load'] } },
  'startup-settings-reset': { configText: '{"settings":', deviceState: { accessibility: 'running' } },
  'startup-load-failed': { deviceState: { failingCalls: ['configStore.load'] } },
  'startup-save-failed': createScene({ device: { failingCalls: ['configStore.save'] } }, (session) =>
    clickSwitch(session, 'Remapping'),
  ),
  // An object is not a valid React child, so this label makes the list throw while it renders.
  'startup-unexpected-error': createScene(
    { device: { shortcutProviders: [{ providerId: 'invalid', label: { text: 'Invalid' } }] } },
    async (session) => {
      await clickButtons(session, 'Volume Up', 'Long press');
      await clickChoice(session, 'Launch shortcut');
    },
  ),

  'about-privacy-policy': createScene({ height: 1900 }, (session) => openTab(session, 'About')),

  'onboarding-off': {},
  'onboarding-running': { deviceState: { accessibility: 'running', notifications: true } },
  'onboarding-all-allowed': { deviceState: { accessibility: 'running', ...ALL_PERMISSIONS } },
  'onboarding-stalled': {
    deviceState: { accessibility: 'stalled' },
    prepare: (session) => clickButtons(session, 'Does it keep stopping?'),
  },
  'onboarding-restricted-settings': { prepare: (session) => clickButtons(session, 'Is the switch greyed out?') },
  'onboarding-advanced-protection': { deviceState: { apiLevel: 37, isAdvancedProtectionOn: true } },
  'onboarding-return-visit': createScene({ device: { accessibility: 'off' } }),
  'onboarding-requested-permission': createScene({}, async (session) => {
    await openTab(session, 'About');
    await clickButtons(session, 'Device admin');
  }),
};
