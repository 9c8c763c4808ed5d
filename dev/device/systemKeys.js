import { applyAction } from './actionEffects';
import { getVolumeDirection, KEYS } from './keys';

const KEY_UP_ACTIONS = { back: 'back', home: 'home', recents: 'recents', headset: 'headset_hook' };

function handleVolumeKey(device, direction) {
  const { callRinging, callActive, alarmActive, isScreenOn, isPlaying } = device.store.getState();
  if (callRinging) device.store.setState({ isRingtoneSilenced: true });
  else if (alarmActive) device.store.setState({ alarmActive: false });
  else if (isScreenOn || isPlaying || callActive) applyAction(device, 'volume', direction);
}

/** Does what Android itself does with a key event that nothing consumed. */
export function applySystemKey(device, keyEvent, keyName) {
  const direction = getVolumeDirection(keyName);
  if (direction && keyEvent === 'key_down') handleVolumeKey(device, direction);

  const actionType = KEY_UP_ACTIONS[KEYS[keyName].systemButtonId];
  const isHandled = device.store.getState().isScreenOn || actionType === 'headset_hook';
  if (actionType && keyEvent === 'key_up' && isHandled) applyAction(device, actionType);
}
