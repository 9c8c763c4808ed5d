import isEqual from 'fast-deep-equal';

import { getLaunchedPackage } from '../configuration/bindings';
import { getButtonIcon, GESTURES, listGestureBindings } from '../configuration/buttons';
import { formatAppCount, getBindingLabel } from './bindingTexts';

const MAX_DETAIL_COUNT = 5;
const SETTING_ICONS = {
  mappingEnabled: 'toggle-switch-outline',
  longPressMs: 'gesture-tap-hold',
  doubleTapMs: 'gesture-double-tap',
  pauseInCamera: 'camera-outline',
  pauseOnCall: 'phone-outline',
  excludedPackages: 'apps',
  vibrationEnabled: 'vibrate',
};

function formatValue(t, field, value) {
  if (GESTURES.includes(field)) return getBindingLabel(t, value);
  if (Array.isArray(value)) return formatAppCount(t, value.length);
  if (typeof value === 'boolean' || field === 'debounceMs') return t(value ? 'common.on' : 'common.off');
  return t('common.milliseconds', { value });
}

// A label in a backup is untrusted, so the package that a binding really opens is shown with it.
function describeBinding(t, binding) {
  const packageName = getLaunchedPackage(binding);
  const label = getBindingLabel(t, binding);
  return packageName ? t('changes.labelWithPackage', { label, packageName }) : label;
}

function truncateLines(t, lines) {
  const hiddenCount = lines.length - MAX_DETAIL_COUNT;
  return hiddenCount > 0 ? [...lines.slice(0, MAX_DETAIL_COUNT), t('changes.more', { count: hiddenCount })] : lines;
}

function describeAppBinding(t, appBinding) {
  const actions = listGestureBindings(appBinding)
    .map((binding) => describeBinding(t, binding))
    .join(', ');
  return t('changes.appActions', { app: appBinding.condition.label, actions });
}

function listMissingEntries(entries, otherEntries, getKey) {
  const otherKeys = new Set(otherEntries.map(getKey));
  return entries.filter((entry) => !otherKeys.has(getKey(entry)));
}

function describeExclusions(t, before, after) {
  return truncateLines(t, [
    ...listMissingEntries(after, before, String).map((name) => t('changes.added', { name })),
    ...listMissingEntries(before, after, String).map((name) => t('changes.removed', { name })),
  ]);
}

// An app that gets a shortcut is always listed, however long the list is.
function describeAppBindings(t, before, after) {
  const previousEntries = new Map(before.map((entry) => [entry.condition.packageName, entry]));
  const changedEntries = after.filter((entry) => !isEqual(entry, previousEntries.get(entry.condition.packageName)));
  const removedEntries = listMissingEntries(before, after, (entry) => entry.condition.packageName);
  const hasShortcut = (entry) => listGestureBindings(entry).some((binding) => binding.shortcut);
  return [
    ...changedEntries.filter(hasShortcut).map((entry) => describeAppBinding(t, entry)),
    ...truncateLines(t, [
      ...changedEntries.filter((entry) => !hasShortcut(entry)).map((entry) => describeAppBinding(t, entry)),
      ...removedEntries.map(({ condition: { label } }) => t('changes.removed', { name: label })),
    ]),
  ];
}

function listDetails(t, { field, before, after }) {
  if (field === 'excludedPackages') return describeExclusions(t, before, after);
  if (field === 'overrides') return describeAppBindings(t, before, after);
  const packageName = GESTURES.includes(field) ? getLaunchedPackage(after) : null;
  return packageName ? [t('changes.opensPackage', { packageName })] : [];
}

/** Returns the icon and the texts that present `change` to the user. */
export function describeChange(t, change) {
  const { buttonId, field, before, after } = change;
  const fieldName = GESTURES.includes(field) ? t(`gestures.${field}.name`) : t(`fields.${field}`);

  return {
    icon: buttonId ? getButtonIcon(buttonId) : SETTING_ICONS[field],
    title: buttonId ? t('changes.buttonField', { button: t(`buttons.${buttonId}.name`), field: fieldName }) : fieldName,
    before: formatValue(t, field, before),
    after: formatValue(t, field, after),
    details: listDetails(t, change),
  };
}
