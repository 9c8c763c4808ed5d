import { SHUTTER_DEVICE } from './keys';

const DEVICE_FLAGS = [
  'callActive',
  'callRinging',
  'alarmActive',
  'cameraOpen',
  'keyguardLocked',
  'screenPinned',
  'torchOn',
  'deviceAdmin',
  'notificationPolicy',
  'writeSettings',
];

/** What a simulator that has just started knows about the device. */
export const INITIAL_ENGINE_STATE = {
  configText: null,
  mappingEnabled: null,
  uninstalledPackages: [],
  isScreenOn: true,
  isTestPadOpen: false,
  keyDetectionButtonId: null,
};

export const START_LINES = [
  `connect_device ${SHUTTER_DEVICE.deviceId} ${SHUTTER_DEVICE.descriptor} ${SHUTTER_DEVICE.name}`,
];

function subtractList(list, excludedItems) {
  return list.filter((item) => !excludedItems.includes(item));
}

/** Lists the simulator input lines that describe the change from `previous` to `state`. */
export function listChangeLines(state, previous) {
  const hasChanged = (key) => state[key] !== previous[key];
  const lines = [
    ...DEVICE_FLAGS.filter(hasChanged).map((flag) => `set_device_state ${flag} ${state[flag]}`),
    ...subtractList(state.uninstalledPackages, previous.uninstalledPackages).map((name) => `uninstall_package ${name}`),
    ...subtractList(previous.uninstalledPackages, state.uninstalledPackages).map((name) => `install_package ${name}`),
  ];
  // The protocol is line-based, and JSON allows a line break only where it also allows a space.
  if (hasChanged('configText')) lines.push(`set_config ${String(state.configText).replace(/[\r\n]/g, ' ')}`);
  if ((hasChanged('configText') || hasChanged('mappingEnabled')) && state.mappingEnabled !== null) {
    lines.push(`set_setting mappingEnabled ${state.mappingEnabled}`);
  }
  if (hasChanged('foregroundPackage')) lines.push(`change_window ${state.foregroundPackage} activity`);
  if (hasChanged('isPlaying')) lines.push(`set_device_state mediaPlaying ${state.isPlaying}`);
  if (hasChanged('isScreenOn')) lines.push(state.isScreenOn ? 'turn_screen_on' : 'turn_screen_off');
  if (hasChanged('isTestPadOpen')) lines.push(state.isTestPadOpen ? 'open_test_pad' : 'close_test_pad');
  if (hasChanged('keyDetectionButtonId')) {
    lines.push(state.keyDetectionButtonId ? `start_key_detection ${state.keyDetectionButtonId}` : 'stop_key_detection');
  }
  return lines;
}
