import { isBounce } from '../plans/timingSuggestion';
import { getButtonName } from './bindingTexts';

/** Returns the `name` of the pressed buttons, and as `detail` the gesture or the number of merged presses, or null. */
export function describePress(t, buttons, { buttonId, secondButtonId, gesture, count }) {
  // An entry can outlive its learned key.
  const getName = (id) => (buttons[id] ? getButtonName(t, buttons[id]) : t('recentActivity.removedButton'));

  if (gesture === 'chord') {
    const name = t('chords.name', { first: getName(buttonId), second: getName(secondButtonId) });
    return { name, detail: t('recentActivity.chord') };
  }
  const name = getName(buttonId);
  if (count > 1) return { name, detail: t('recentActivity.pressCount', { count }) };
  return { name, detail: gesture && t(`gestures.${gesture}.name`) };
}

function getActionName(t, { actionType, direction }) {
  return t(direction ? `volumeDirections.${direction}` : `actions.${actionType}.name`);
}

/** Returns what ran, or why nothing did. */
export function describeOutcome(t, entry) {
  const { outcome, actionType, permissionId } = entry;
  if (actionType === 'default') {
    // A Default hold of Home or the headset button opens the assistant, which can be missing.
    return t([`recentActivity.defaultOutcomes.${outcome}`, `recentActivity.outcomes.${outcome}`]);
  }
  if (outcome === 'no_action' && actionType === 'previous_app') return t('recentActivity.noPreviousApp');
  // The engine refuses at key-down, before any action is known, only while Android blocks its volume changes.
  if (outcome === 'refused' && !actionType) return t('recentActivity.volumeBlocked');
  return t(`recentActivity.outcomes.${outcome}`, {
    action: actionType && getActionName(t, entry),
    permission: permissionId && t(`permissions.${permissionId}.name`),
  });
}

/** Returns a function that formats a timestamp as a time of day, with its date unless that is the date of `now`. */
export function createTimeFormatter(languageTag, now) {
  const timeOptions = { hour: 'numeric', minute: '2-digit' };
  const timeFormat = new Intl.DateTimeFormat(languageTag, { ...timeOptions, second: '2-digit' });
  const dateFormat = new Intl.DateTimeFormat(languageTag, { ...timeOptions, month: 'short', day: 'numeric' });
  return (timestamp) => {
    const date = new Date(timestamp);
    return (date.toDateString() === now.toDateString() ? timeFormat : dateFormat).format(date);
  };
}

/** Names the gesture of a Test Pad press. */
export function getPressName(t, press) {
  return isBounce(press) ? t('testPad.bounce') : t(`gestures.${press.gesture}.name`);
}
