import { clickButtons, openTab } from '../../browser/appSteps.mjs';
import { createScene, SKIPPED_ACCESSIBILITY } from './createScene.mjs';

const ENTRY_INTERVAL_MS = 47_000;
const EMPTY_FIELDS = { secondButtonId: null, gesture: null, actionType: null, direction: null, permissionId: null };

const ENTRIES = [
  { buttonId: 'volume_down', gesture: 'long', outcome: 'ran', actionType: 'flashlight' },
  { buttonId: 'volume_up', outcome: 'paused_camera' },
  {
    buttonId: 'back',
    gesture: 'double',
    outcome: 'permission_missing',
    actionType: 'screen_off',
    permissionId: 'deviceAdmin',
  },
  { buttonId: 'volume_up', secondButtonId: 'volume_down', gesture: 'chord', outcome: 'ran', actionType: 'play_pause' },
  { buttonId: 'home', outcome: 'contact_bounce', count: 14 },
  { buttonId: 'volume_up', gesture: 'single', outcome: 'ran', actionType: 'default' },
  { buttonId: 'headset', gesture: 'triple', outcome: 'not_installed', actionType: 'launch_app' },
  { buttonId: 'key_removed', gesture: 'single', outcome: 'refused', actionType: 'screenshot' },
  { buttonId: 'back', gesture: 'long', outcome: 'no_action', actionType: 'none' },
  { buttonId: 'recents', outcome: 'button_disabled', count: 3 },
  { buttonId: 'volume_up', outcome: 'paused_call' },
  { buttonId: 'volume_down', outcome: 'paused_alarm' },
  { buttonId: 'volume_down', outcome: 'paused_excluded_app' },
  { buttonId: 'back', outcome: 'paused_pinned' },
  { buttonId: 'volume_up', outcome: 'remapping_off', timestamp: Date.UTC(2026, 0, 2, 18, 30) },
].map((fields, id) => ({ id, ...EMPTY_FIELDS, count: 1, timestamp: Date.now() - id * ENTRY_INTERVAL_MS, ...fields }));

function createActivityScene(options) {
  return createScene(options, async (session) => {
    await openTab(session, 'Advanced');
    await clickButtons(session, 'Recent activity');
  });
}

export const ACTIVITY_SCENES = {
  'activity-entries': createActivityScene({ device: { recentActivity: ENTRIES }, height: 1400 }),
  'activity-empty': createActivityScene({}),
  'activity-remapping-off': createActivityScene({ device: { mappingEnabled: false } }),
  'activity-loading': createActivityScene({ device: { pendingCalls: ['remapService.listRecentActivity'] } }),
  'activity-load-failed': createActivityScene({ device: { failingCalls: ['remapService.listRecentActivity'] } }),
  'activity-not-running': createActivityScene(SKIPPED_ACCESSIBILITY),
};
