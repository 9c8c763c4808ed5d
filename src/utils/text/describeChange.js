import { getButtonIcon } from '../configuration/buttons';
import { CHORD_ICON } from '../configuration/chords';
import { parseIntentUri } from '../configuration/shortcutIntent';
import { formatTarget, getBindingLabel, getButtonName, getConditionName } from './bindingTexts';

const SETTING_ICONS = {
  mappingEnabled: 'toggle-switch-outline',
  longPressMs: 'gesture-tap-hold',
  doubleTapMs: 'gesture-double-tap',
  pauseInCamera: 'camera-outline',
  pauseOnCall: 'phone-outline',
  vibrationEnabled: 'vibrate',
};

// A stored label is unverified once `appNames` lacks its app, so the package name goes with it.
function formatAppName({ t, appNames }, packageName, label) {
  if (!appNames) return label || packageName;
  return appNames.get(packageName) ?? (label ? t('changes.labelWithPackage', { label, packageName }) : packageName);
}

export function formatBinding(context, binding) {
  const { t } = context;
  if (!binding) return t('changes.notSet');
  if (binding.actionType === 'launch_app') {
    return t('changes.launchApp', { app: formatAppName(context, binding.param, binding.label) });
  }
  if (binding.shortcut && binding.label) return t('changes.launchShortcut', { label: binding.label });
  if (binding.shortcut || ['open_link', 'send_broadcast'].includes(binding.actionType)) {
    return t(`actions.${binding.actionType}.name`);
  }
  return getBindingLabel(t, binding);
}

/** Returns the texts that say where `binding` leads. */
function getDestination(context, binding) {
  if (binding?.actionType === 'open_link') return { address: binding.param };
  if (binding?.actionType === 'send_broadcast') return { broadcast: binding.param };
  if (!binding?.shortcut) return {};
  return { app: formatAppName(context, binding.shortcut.packageName), ...parseIntentUri(binding.shortcut.intentUri) };
}

/** Returns a line for each part of the new destination, and for each part of the old one that differs. */
function listDestinationLines(context, beforeBinding, afterBinding) {
  const [before, after] = [beforeBinding, afterBinding].map((binding) => getDestination(context, binding));
  const formatLine = (side, [part, value]) => context.t(`changes.${side}.${part}`, { [part]: value });
  return [
    ...Object.entries(after)
      .filter(([, value]) => value)
      .map((entry) => formatLine('after', entry)),
    ...Object.entries(before)
      .filter(([part, value]) => value && value !== after[part])
      .map((entry) => formatLine('before', entry)),
  ];
}

function describeButtonField(t, button, field) {
  return {
    icon: getButtonIcon(button.buttonId),
    title: t('changes.buttonField', { button: getButtonName(t, button), field }),
  };
}

/** Returns the `icon`, the `title` and, for an override, the `condition` that name `target`. */
export function describeTarget(context, buttons, target) {
  const { t } = context;
  if (target.buttonIds) return { icon: CHORD_ICON, title: formatTarget(t, buttons, target) };
  const description = describeButtonField(t, buttons[target.buttonId], t(`gestures.${target.gesture}.name`));
  if (!target.condition) return description;
  const { type, packageName, label } = target.condition;
  const appName = packageName && formatAppName(context, packageName, label);
  return { ...description, condition: getConditionName(t, { type, label: appName }) };
}

function describeBindingChange(context, { buttons, target, before, after }) {
  return {
    ...describeTarget(context, buttons, target),
    before: formatBinding(context, before),
    after: formatBinding(context, after),
    details: listDestinationLines(context, before, after),
  };
}

function formatKey(t, { keyCode, scanCode, deviceDescriptor }, previousKey) {
  const code = keyCode === 0 ? `0/${scanCode}` : keyCode;
  if (!deviceDescriptor) return t('changes.builtInKey', { code });
  const isOtherDevice = previousKey?.deviceDescriptor && previousKey.deviceDescriptor !== deviceDescriptor;
  return t(isOtherDevice ? 'changes.otherExternalKey' : 'changes.externalKey', { code });
}

function formatFieldValue(t, field, value, previousValue) {
  if (field === 'label') return value || t('common.none');
  if (field === 'key') return formatKey(t, value, previousValue);
  if (field === 'isBroken') return t(value ? 'changes.yes' : 'changes.no');
  if (typeof value === 'boolean' || value === 0) return t(value ? 'common.on' : 'common.off');
  return t('common.milliseconds', { value });
}

function describeFieldChange({ t }, { buttons, buttonId, field, before, after }) {
  const fieldName = t(`fields.${field}`);
  return {
    ...(buttonId
      ? describeButtonField(t, buttons[buttonId], fieldName)
      : { icon: SETTING_ICONS[field], title: fieldName }),
    before: formatFieldValue(t, field, before),
    after: formatFieldValue(t, field, after, before),
  };
}

function describeLearnedKeyChange({ t }, { buttons, buttonId, before, after }) {
  return {
    icon: getButtonIcon(buttonId),
    title: getButtonName(t, buttons[buttonId]),
    before: t(before ? 'changes.added' : 'changes.notAdded'),
    after: t(after ? 'changes.added' : 'changes.removed'),
    details: after ? [formatKey(t, after.key)] : [],
  };
}

function describeExclusionChange(context, { packageName, before, after }) {
  const formatValue = (isExcluded) => context.t(isExcluded ? 'changes.excluded' : 'changes.notExcluded');
  return {
    icon: 'apps',
    title: formatAppName(context, packageName),
    before: formatValue(before),
    after: formatValue(after),
  };
}

const DESCRIBERS = {
  binding: describeBindingChange,
  buttonField: describeFieldChange,
  learnedKey: describeLearnedKeyChange,
  exclusion: describeExclusionChange,
  setting: describeFieldChange,
};

/**
 * Returns { icon, title, condition?, before, after, details } to present `change` to the user.
 * `context` is { t, appNames? }. `appNames` maps the installed packages to their names; without it, labels are trusted.
 */
export function describeChange(context, change) {
  return { details: [], ...DESCRIBERS[change.type](context, change) };
}
