import { hasCustomBinding, VOLUME_BUTTON_IDS } from './buttons';
import { isTypingKey } from './learnedKeys';

/** The conditions other than an app, in the order of the screens. `buttonIds` limits one to those buttons. */
const STATE_CONDITIONS = {
  screen_off: { icon: 'cellphone-off', buttonIds: VOLUME_BUTTON_IDS, minApiLevel: 26 },
  lock_screen: { icon: 'lock-outline' },
  media_playing: { icon: 'music-note' },
  call: { icon: 'phone-outline' },
};

export const STATE_CONDITION_TYPES = Object.keys(STATE_CONDITIONS);

export function createAppCondition({ packageName, label }) {
  return { type: 'app', packageName, label };
}

/** Returns a string that is equal for two conditions that describe the same situation. */
export function getConditionKey({ type, packageName }) {
  return type === 'app' ? `app:${packageName}` : type;
}

export function getConditionIcon({ type }) {
  return type === 'app' ? 'apps' : STATE_CONDITIONS[type].icon;
}

export function canButtonHaveCondition(buttonId, conditionType) {
  return STATE_CONDITIONS[conditionType]?.buttonIds?.includes(buttonId) ?? true;
}

export function isConditionSupported(conditionType, status) {
  return status.apiLevel >= (STATE_CONDITIONS[conditionType]?.minApiLevel ?? 0);
}

/** Returns false if no binding of `button` can ever run under `conditionType` on this phone. */
export function canConditionApply(button, conditionType, status) {
  return isConditionSupported(conditionType, status) && !(conditionType === 'lock_screen' && isTypingKey(button));
}

export function findOverride(button, condition) {
  const conditionKey = getConditionKey(condition);
  return button.overrides.find((override) => getConditionKey(override.condition) === conditionKey);
}

export function listAppOverrides(button) {
  return button.overrides.filter(({ condition }) => condition.type === 'app');
}

/** Returns the overrides of `button` for conditions other than an app, in the order of the screens. */
export function listStateOverrides(button) {
  return STATE_CONDITION_TYPES.map((type) => findOverride(button, { type })).filter(Boolean);
}

export function hasScreenOffBinding(config) {
  return VOLUME_BUTTON_IDS.some((buttonId) => {
    const override = findOverride(config.buttons[buttonId], { type: 'screen_off' });
    return override !== undefined && hasCustomBinding(override);
  });
}
